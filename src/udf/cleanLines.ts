/* eslint-disable no-control-regex -- control characters are what this module removes */
import type { Run } from '../documents/documentBody';
import { splitIntoLines } from './splitIntoLines';

/** Word pastes its line and page breaks as U+000B and U+000C; dropping them would join two words. */
const LINE_END = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
const CONTROL = /[\0-\x08\x0E-\x1F\x7F-\x84\x86-\x9F]/g;
/** Both halves of a character above U+FFFF, and the invisible marks that an emoji would leave behind. */
const EMOJI_PART = /[\uD800-\uDFFF]|\u200D|\u20E3|\uFE0E|\uFE0F/g;
/** A byte-order mark, the placeholder that iOS dictation leaves, and two code points that XML forbids. */
const NOT_TEXT = /[\uFEFF\uFFFC\uFFFE\uFFFF]/g;

const REFUSED = new RegExp([CONTROL, EMOJI_PART, NOT_TEXT].map(({ source }) => source).join('|'), 'g');

/** Nearly every run is like this: some text, in printable Latin letters and everyday marks, with no `>`. */
const CLEAN_LINE = /^[\t -=?-~\u00A0-\u017F–—‘’“”…₺]+$/;

/** The lines of a paragraph, without anything for which the official editor is reported to refuse a file. */
export function cleanLines(runs: Run[]): Run[][] {
  if (runs.every(({ text }) => CLEAN_LINE.test(text))) return [runs];

  let afterCarriageReturn = false;
  let lastTwo = '';
  const cleanRuns: Run[] = [];

  for (const run of runs) {
    const kept = run.text.replace(REFUSED, '');
    if (kept === '') continue;

    // CRLF and `]]>` can each begin in one run and end in the next.
    const rest = afterCarriageReturn && kept.startsWith('\n') ? kept.slice(1) : kept;
    const joined = (lastTwo + rest.replace(LINE_END, '\n')).replaceAll(']]>', ']] >');
    cleanRuns.push({ ...run, text: joined.slice(lastTwo.length) });

    afterCarriageReturn = kept.endsWith('\r');
    lastTwo = joined.slice(-2);
  }
  return splitIntoLines(cleanRuns);
}
