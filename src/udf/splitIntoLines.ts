import type { Run } from '../documents/documentBody';

/** Cuts runs at their line feeds. As with `String.split`, a final line feed leaves an empty last line. */
export function splitIntoLines(runs: readonly Run[]): Run[][] {
  let line: Run[] = [];
  const lines = [line];
  for (const run of runs) {
    run.text.split('\n').forEach((text, index) => {
      if (index > 0) {
        line = [];
        lines.push(line);
      }
      if (text !== '' || run.picture) line.push(text === run.text ? run : { ...run, text });
    });
  }
  return lines;
}
