import type { Attributes } from './parseXml';

const DEEPEST_LEVEL = 9;
const LETTERS = 'abcdefghijklmnopqrstuvwxyz';
const ROMAN_TENS = ['', 'x', 'xx', 'xxx', 'xl', 'l', 'lx', 'lxx', 'lxxx', 'xc'];
const ROMAN_ONES = ['', 'i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix'];

/** A list that outruns its letters or Roman numerals goes on in figures. */
function numeral(count: number, numberType: string): string {
  if (numberType.includes('_CHAR')) return LETTERS[count - 1] ?? String(count);
  if (numberType.includes('_ROMAN') && count < 100) {
    return `${ROMAN_TENS[Math.floor(count / 10)]}${ROMAN_ONES[count % 10]}`;
  }
  return String(count);
}

/** A type's name spells out its form, as in `NUMBER_TYPE_ROMAN_BIG_DOT`. */
function numberLabel(count: number, numberType: string): string {
  const small = numeral(count, numberType);
  const cased = numberType.includes('_BIG') ? small.toUpperCase() : small;
  if (numberType.includes('_D_PARANTHESE')) return `(${cased})`;
  if (numberType.includes('_PARANTHESE')) return `${cased})`;
  return numberType.includes('_TRE') ? `${cased}-` : `${cased}.`;
}

/** A file stores no number or bullet, only which list a paragraph is in. Call the result on each paragraph in turn. */
export function createListLabeller(): (paragraph: Attributes) => string | undefined {
  const countsByList = new Map<string, number[]>();

  return ({ Bulleted, Numbered, NumberType = '', ListId = '', ListLevel = '' }) => {
    if (Numbered !== 'true') return Bulleted === 'true' ? '•' : undefined;

    const level = Math.min(Math.max(parseInt(ListLevel, 10) || 1, 1), DEEPEST_LEVEL);
    // Dropping the deeper counts makes each sub-list start again at one.
    const counts = countsByList.get(ListId)?.slice(0, level) ?? [];
    const count = (counts[level - 1] ?? 0) + 1;
    counts[level - 1] = count;
    countsByList.set(ListId, counts);
    return numberLabel(count, NumberType);
  };
}
