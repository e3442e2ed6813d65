import { tidyLine } from '../turkishText';
import { readLabel } from './labels';
import type { Field, Heading } from './labels';

export interface Line {
  text: string;
  headings: Heading[];
  field?: Field;
  /** What follows a known label's colon, or else the whole text. */
  value: string;
}

// eslint-disable-next-line no-control-regex -- text copied from a PDF can hold control characters
const INVISIBLE = /[\0-\x08\x0E-\x1F\u00AD\u200B-\u200F]/g;
/** No language has them, and composing them takes quadratic time. */
const PILED_ACCENTS = /\p{M}{30,}/gu;

/** Splits only at the first colon, and only after a known label: an address holds `NO:5`. */
function readLine(text: string): Line {
  const [before = ''] = text.split(':', 1);
  const label = readLabel(before);
  return label
    ? { text, ...label, value: text.slice(before.length + 1).trim() }
    : { text, headings: [], value: text };
}

/** The lines that are not blank. */
export function readLines(text: string): Line[] {
  return (
    text
      .replace(INVISIBLE, '')
      .replace(PILED_ACCENTS, '')
      // What lower-casing without Turkish rules makes of `İ`.
      .replaceAll('i\u0307', 'i')
      .split(/[\n\r\v\f\u2028\u2029]/)
      .map(tidyLine)
      .filter(Boolean)
      .join('\n')
      // Text copied from a table has the label on one line and its colon on the next.
      .replaceAll('\n:', ' :')
      .split('\n')
      .map(readLine)
  );
}

/** Clerks fill a required field with `.` or `-`. */
export function isBlank(value: string): boolean {
  return !/[^\s.,;:_*…–—/()[\]-]/.test(value);
}
