import { wordsOf } from './amountInWords';
import { lowerTr } from './turkishText';

/** In a spelling, `I`, `A` and `D` follow the word's last sounds, and `N` and `Y` stand only after a vowel. */
const SUFFIXES: [typed: RegExp, spelling: string][] = [
  [/^n?[ıiuü]n$/, 'NIn'],
  [/^[yn]?[ae]$/, 'YA'],
  [/^[yn]?[ıiuü]$/, 'YI'],
  [/^n?[dt][ae]$/, 'DA'],
  [/^n?[dt][ae]ki$/, 'DAki'],
  [/^n?[dt][ae]n$/, 'DAn'],
  [/^y?l[ae]$/, 'YlA'],
  [/^[dt][ıiuü]r$/, 'DIr'],
  [/^l[ıiuü]k$/, 'lIk'],
];

const HANGING_SUFFIX = /^(['’])([a-zçğıöşüA-ZÇĞİÖŞÜ]+)/;

/** These take an `n` before a case ending: `Bankası’na`, `Türk lirası’nı`. */
const COMPOUND_ENDING = / \S*(?:[aeı]s[ıi]|l[ıiuü]ğ[ıiuü]|şirketi|şti|kurumu|kooperatifi|vakfı|doları)$/;

/** Names that are spelt with a back vowel and spoken with a front one: `Kemal’in`. */
const SOFT_NAMES = /(?:^| )(?:[kc]emal|celal|[bh]ilal|iclal|ikbal|nihal|zuhal|misal|emsal|timsal)$/;

const HIGH_VOWEL_AFTER: Record<string, string> = { a: 'ı', ı: 'ı', o: 'u', u: 'u', ö: 'ü', ü: 'ü' };

/** How the text ends when it is read aloud: `2027` in `yedi`, `85.000` in `bin`, `14:00` in `dört`, and `A.Ş.` in `şe`. */
function spokenForm(text: string): string {
  return lowerTr(text)
    .replace(/(\d)\.(?=\d{3}\b)/g, '$1')
    .replace(/[^a-zçğıöşüâîû\d]+/g, ' ')
    .trim()
    .replace(/(\d) 00$/, '$1')
    .replace(/\d{1,9}$/, (digits) => wordsOf(Number(digits)).join(' '))
    .replace(/(?:^| )[^aeıioöuüâîû ]+$/, '$&e');
}

/**
 * Refits a suffix at the start of `rest` to the value that it hangs on. `[Kiracı]’ın` was right for Yılmaz, and
 * must print as `Numune’nin`.
 */
export function fitSuffix(value: string, rest: string): string {
  return rest.replace(HANGING_SUFFIX, (asTyped, apostrophe: string, suffix: string) => {
    const spelling = SUFFIXES.find(([typed]) => typed.test(lowerTr(suffix)))?.[1];
    if (!spelling) return asTyped;

    const spoken = spokenForm(value).replaceAll('â', 'a').replaceAll('î', 'i').replaceAll('û', 'u');
    const lastVowel = SOFT_NAMES.test(spoken) ? 'e' : (spoken.match(/[aeıioöuü]/g)?.at(-1) ?? 'e');
    const endsInVowel = /[aeıioöuü]$/.test(spoken);
    const sounds: Record<string, string> = {
      I: HIGH_VOWEL_AFTER[lastVowel] ?? 'i',
      A: 'aıou'.includes(lastVowel) ? 'a' : 'e',
      D: /[çfhkpsşt]$/.test(spoken) ? 't' : 'd',
      N: endsInVowel ? 'n' : '',
      Y: endsInVowel ? 'y' : '',
    };
    const linked = COMPOUND_ENDING.test(spoken) ? spelling.replace(/^Y(?=[AI])|^(?=DA)/, 'n') : spelling;
    return apostrophe + linked.replace(/[IADNY]/g, (sound) => sounds[sound] ?? '');
  });
}
