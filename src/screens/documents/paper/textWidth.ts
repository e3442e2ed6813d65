import { BODY_TEXT_SIZE, type Run } from '../../../documents/documentBody';

/** In Times, as parts of the text's size, to within a twentieth. Figures and the other small letters are half. */
const WIDTH_GROUPS: [width: number, characters: string][] = [
  [0.25, ' \u00A0.,'],
  [0.28, "ıijlt:;/'"],
  [0.33, 'frIİ()-!’'],
  [0.39, 'sşJ'],
  [0.44, 'acçez'],
  [0.56, 'FPSŞ'],
  [0.61, 'ELTZ'],
  [0.67, 'BCÇR'],
  [0.72, 'wADGĞHKNOÖQUÜVXY'],
  [0.8, 'm%&'],
  [0.95, 'MW@…—'],
];
const USUAL_WIDTH = 0.5;
const BOLD_FACTOR = 1.08;

const WIDTHS = new Map(
  WIDTH_GROUPS.flatMap(([width, characters]) => [...characters].map((character) => [character, width])),
);

function runWidth({ text, size = BODY_TEXT_SIZE, bold, picture }: Run): number {
  if (picture) return picture.width;
  let width = 0;
  for (const character of text) width += WIDTHS.get(character) ?? USUAL_WIDTH;
  return width * size * (bold ? BOLD_FACTOR : 1);
}

/** An estimate in points, since React Native measures text only after it has drawn it. */
export function textWidth(runs: readonly Run[]): number {
  return runs.reduce((sum, run) => sum + runWidth(run), 0);
}

export function longestWordWidth(runs: readonly Run[]): number {
  const words = runs.flatMap(({ text, size, bold }) =>
    text.split(/\s/).map((word) => ({ text: word, size, bold })),
  );
  return words.reduce((widest, word) => Math.max(widest, runWidth(word)), 0);
}
