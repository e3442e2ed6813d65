import { lowerTr } from '../turkishText';

const CAPITAL = '[A-ZÇĞİÖŞÜÂ]';
const PLAIN_FIRST_WORD = new RegExp(`^ ?${CAPITAL}[a-zçğıöşüâîû]*(?=$|[.,\\n]| (?!${CAPITAL}))`);

/**
 * An iPhone opens each phrase with a capital, also after a pause in mid-sentence. What looks like a name keeps it:
 * `Ahmet Yılmaz`, `İzmir'de`, `SGK`.
 */
export function withoutOpeningCapital(phrase: string): string {
  return phrase.replace(PLAIN_FIRST_WORD, lowerTr);
}
