import { fold, tidyLine } from './turkishText';

/** `2027/41`, ` 2027 / 41`, `2027-41` and `2027/041` are one number. Any other shape is kept as typed. */
export function normaliseFileNo(typed: string): string {
  return tidyLine(typed).replace(/^(\d{4})(?: ?[-–—/\\._] ?| )0*(\d+)$/, '$1/$2');
}

export function fileNoKey(fileNo: string): string {
  return fold(normaliseFileNo(fileNo));
}

/** `İZMİR` and `İzmir Arabuluculuk Bürosu` are one bureau. */
export function bureauKey(bureau: string): string {
  return fold(bureau).replace(/ ?(adliyesi )?arabuluculuk burosu$/, '');
}

/** The words of a search, each of which a file must hold. A file number in it may be half typed. */
export function searchWords(query: string): string[] {
  return fold(query)
    .replace(/\b(\d{4}) ?[-–—/\\] ?0*/g, '$1/')
    .split(' ')
    .filter(Boolean);
}
