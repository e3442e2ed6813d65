import { joinWithSpace } from '../joinWithSpace';
import { capitalise, lowerTr } from '../turkishText';
import type { Phrases } from './transcript';

/** Where dictated words go, and how that field is written. */
export interface Insertion {
  before: string;
  after: string;
  multiline: boolean;
  /** For names and addresses. */
  capitalisesWords: boolean;
}

/** A field's whole text, in three parts. The cursor stands before `after`. */
export interface DictatedText {
  settled: string;
  unfinished: string;
  after: string;
}

const SPOKEN_MARKS: Record<string, string> = {
  nokta: '.',
  virgül: ',',
  'noktalı virgül': ';',
  'yeni satır': '\n',
};
const CLOSING_MARK = /(?:^| )(nokta|virgül|noktalı virgül|yeni satır)$/;
/** After a figure other than a year, a full stop makes an ordinal: `344. madde`. */
const SENTENCE_END = /(?:^|\n|[!?]|(?:\D|20\d\d)\.)\s*$/;

/** Only at the end of a phrase, since "bu nokta önemlidir" means the word. */
function withMarks(phrase: string): string {
  const [spoken, name = ''] = CLOSING_MARK.exec(lowerTr(phrase)) ?? [];
  return spoken ? withMarks(phrase.slice(0, -spoken.length)) + SPOKEN_MARKS[name] : phrase;
}

function append(text: string, phrase: string, { multiline, capitalisesWords }: Insertion): string {
  let written = withMarks(phrase);
  if (!multiline) written = written.replace(/\s+/g, ' ').trim();
  if (capitalisesWords)
    written = written.replace(/\S+/g, (word) => (word === 've' ? word : capitalise(word)));
  return joinWithSpace(text, SENTENCE_END.test(text) ? capitalise(written) : written);
}

export function writePhrases({ finished, unfinished }: Phrases, insertion: Insertion): DictatedText {
  const settled = finished.reduce((text, phrase) => append(text, phrase, insertion), insertion.before);
  const upToCursor = append(settled, unfinished, insertion);
  return {
    settled,
    unfinished: upToCursor.slice(settled.length),
    after: joinWithSpace(upToCursor, insertion.after).slice(upToCursor.length),
  };
}
