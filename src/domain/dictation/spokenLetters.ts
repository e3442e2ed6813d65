import { wordsOf } from '../amountInWords';
import { lettersOf } from '../similarity';

/** Words as they were said, since a recogniser rewrites `kırk beş bin lira` as `45.000 TL` on second thought. */
export function spokenLetters(words: readonly string[]): string {
  const spoken = words
    .join(' ')
    .replaceAll('.', '')
    .replaceAll('%', 'yüzde')
    .replace(/₺|\bTL\b/g, 'lira')
    .replace(/0|\d{1,9}/g, (figures) => wordsOf(Number(figures)).join('') || 'sıfır');
  return lettersOf(spoken);
}
