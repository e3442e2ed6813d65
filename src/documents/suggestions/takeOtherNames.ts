import { wordsIn, type Passage, type Span } from './Passage';
import { HONORIFIC, STREET, WORD_END } from './shapes';
import { isCommonNoun, isFamiliar, isOrdinary, isWordName, listedNameIn } from './vocabulary';

/** Not a suffix after its apostrophe, nor one that hangs on a detail. */
const WORD = /(?<![\w¤]'?)[a-z]{2,}/g;
const REST_OF_NAME = /^(?: [A-ZÀ-ÞĞİŞ][a-zß-ÿğış]+)*/;
const SENTENCE_END = /(?:[.!?:]\s|\n|(?:^|\s)\w\))[\s“"(•–-]*$/;

const INTRODUCES_NAME =
  /\b(?:(?:oglu|kizi|esi|annesi|babasi|kardesi|ablasi|abisi|agabeyi|yegeni|torunu|cocugu|arkadasi|komsu(?:su)?|kefili?|tanik|kapici|emlakci|gorevlisi|muduru|yetkilisi|ortagi|sayin|avukat) |(?:av|dr|sn|arb)(?:\. ?| ))$/;
const NAMED_THING = `(?:${STREET}|sokak|cadde|sitesi|apartmani|konutlari|isimli|adli(?= (?!yargi|tip|sicil|tatil))|ltd|a\\.s)`;
const FOLLOWS_NAME = new RegExp(
  `^/[a-z]|^ (?:${NAMED_THING}|${HONORIFIC}|koyu|ilcesi|subesi|bankasi|ailesi|marka|tarafindan|adina)${WORD_END}`,
);
const FOLLOWS_NEXT_WORD = new RegExp(`^ [a-z]+ ${NAMED_THING}${WORD_END}`);

const NEARBY = 40;

const mayBeName = (word: string) => isWordName(word) || !isFamiliar(word);

function opensSentence({ text, opensClause }: Passage, { start }: Span): boolean {
  const from = Math.max(0, start - NEARBY);
  return SENTENCE_END.test((opensClause && from === 0 ? '\n' : '') + text.slice(from, start));
}

/** Any word can open a sentence with a capital, so there a name must show itself by a comma or a surname. */
function isCapitalisedAsName(passage: Passage, word: Span): boolean {
  if (!passage.isCapitalised(word.start)) return false;
  if (!opensSentence(passage, word) || passage.text[word.end] === ',') return true;

  const next = word.end + 1;
  const nextWord = passage.wordAfter(word);
  if (!nextWord || !passage.isCapitalised(next)) return false;
  return passage.details.find(({ start }) => start === next)?.isPart ?? mayBeName(nextWord);
}

function isIntroduced({ plain }: Passage, { start }: Span): boolean {
  return INTRODUCES_NAME.test(plain.slice(Math.max(0, start - NEARBY), start));
}

/** As in `tayfur bey`, or with one more word in `yeşil vadi sitesi`; but not in `eşyayı Defne Sok.` */
function isFollowedLikeName(passage: Passage, { end }: Span): boolean {
  const after = passage.plain.slice(end, end + NEARBY);
  return FOLLOWS_NAME.test(after) || (FOLLOWS_NEXT_WORD.test(after) && !passage.isCapitalised(end + 1));
}

function wasNamedBefore({ details, plain }: Passage, letters: string): boolean {
  return details.some(
    ({ start, end, isPart }) => isPart && wordsIn(plain.slice(start, end)).includes(letters),
  );
}

function looksLikeName(passage: Passage, word: Span): boolean {
  const letters = passage.restOf(word);
  if (passage.hasApostrophe(word)) return isWordName(letters) || !isCommonNoun(letters);
  if (!mayBeName(letters)) return false;
  return (
    isCapitalisedAsName(passage, word) ||
    isIntroduced(passage, word) ||
    wasNamedBefore(passage, letters) ||
    isFollowedLikeName(passage, word)
  );
}

/** With the words after it that may be its surname: any that is capitalised, or one that is unfamiliar. */
function takeName(passage: Passage, first: Span): void {
  const next = passage.wordAfter(first);
  const capitalised = REST_OF_NAME.exec(passage.text.slice(first.end))?.[0] ?? '';
  const surname = capitalised || (next && mayBeName(next) ? ` ${next}` : '');
  const name = { ...first, end: first.end + surname.length };
  passage.take(passage.isOpen(name) ? name : first, { kind: 'name' }, true);
}

/** Takes the names that the file does not know, such as a relative's or a town's. */
export function takeOtherNames(passage: Passage): void {
  for (const word of passage.find(WORD)) {
    const letters = passage.restOf(word);
    if ((isOrdinary(letters) && !isWordName(letters)) || !passage.isOpen(word)) continue;

    const listed = listedNameIn(letters);
    if (listed) takeName(passage, { ...word, end: word.start + listed.length });
    else if (looksLikeName(passage, word)) takeName(passage, word);
  }
}
