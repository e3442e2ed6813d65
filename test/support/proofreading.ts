/** Each sample whose text matches, by name and with the words around the match. */
export function findIn(samples: readonly { name: string; text: string }[], pattern: RegExp): string[] {
  const withContext = new RegExp(`.{0,25}(?:${pattern.source}).{0,25}`, pattern.flags);
  return samples
    .filter(({ text }) => pattern.test(text))
    .map(({ name, text }) => `${name}: ${withContext.exec(text)?.[0]}`);
}

export const UNPRINTABLE = /\{\{|\}\}|\[\[|\]\]|…… \(|undefined|\bnull\b|(^|\s)nan\b|\[object/;

export const STRAY_MARKS = / {2}| [,.;:]|[,.;:][,;]\s*$|,[,.]|\.\.|\(\)|[ ,]$/m;

export const PRECONDITION_WORDS =
  /18\/[ab]|73\/a|\b5\/a|7036|dava şartı|adalet bakanlığı|arabuluculuk bürosu/;

/** In lower case, each with the only types that may print them. */
export const WORDS_OF_ONE_TYPE: [RegExp, string[]][] = [
  [/işçi(?!lik)|işveren|7036|4857/, ['labour']],
  [/tüketici(?! fiyat)|6502/, ['consumer']],
  [/kiracı|kiraya veren|kiralanan/, ['rent', 'agricultural']],
  [/paydaş|elbirliği/, ['coownership', 'agricultural']],
  [/boşanma|nafaka|nişanlı/, ['family']],
  [/tarımsal|5488/, ['agricultural']],
  [/ticari uyuşmazlık|ticari ilişki|\b5\/a/, ['commercial']],
];
