const PLAIN_LETTERS: Record<string, string> = {
  ç: 'c',
  ğ: 'g',
  ı: 'i',
  ö: 'o',
  ş: 's',
  ü: 'u',
  â: 'a',
  î: 'i',
  û: 'u',
};

export function lowerTr(text: string): string {
  return text.replaceAll('İ', 'i').replaceAll('I', 'ı').toLowerCase();
}

export function upperTr(text: string): string {
  return text.replaceAll('i', 'İ').toUpperCase();
}

export function capitalise(text: string): string {
  return upperTr(text.slice(0, 1)) + text.slice(1);
}

/** Whether the word's last vowel is a back one, so that its suffixes take `a` and not `e`. */
export function takesBackVowel(word: string): boolean {
  return /[aıou][^eiöü]*$/.test(word);
}

/** One line with single spaces and composed letters, without the U+FFFC that iOS dictation leaves. */
export function tidyLine(text: string): string {
  return text.normalize('NFC').replaceAll('\uFFFC', '').replace(/\s+/g, ' ').trim();
}

/** The form in which texts are searched and matched: `IŞIK`, `Işık` and `isik` all give `isik`. */
export function fold(text: string): string {
  return lowerTr(tidyLine(text)).replace(/[çğıöşüâîû]/g, (letter) => PLAIN_LETTERS[letter] ?? letter);
}

const collator = new Intl.Collator('tr', { numeric: true });

export function compareTr(a: string, b: string): number {
  return collator.compare(a, b);
}

/** `a`, `a ve b`, `a, b ve c` */
export function joinWithAnd(items: readonly string[]): string {
  return items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} ve ${items.at(-1)}`;
}
