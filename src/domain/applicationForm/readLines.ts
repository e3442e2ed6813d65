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

/** A phone or an e-mail address belongs to the name that stands before it. */
function opensField(cell: string): boolean {
  const field = cell.includes(':') ? readLine(cell).field : undefined;
  return field !== undefined && field !== 'phone' && field !== 'email';
}

/** A row of a table can hold two fields, or a label and its value with no colon between them. */
function fieldsIn(row: string): string[] {
  const spaced = row.trim().replace(/\s{2,}/g, '\t');
  const cells = spaced.replaceAll('\t:', ' :').split('\t');
  const lacksColon = cells.length > 1 && !readLine(spaced).field && readLabel(cells[0] ?? '')?.field;
  if (lacksColon) cells[0] += ' :';

  const firstField = cells.findIndex((cell) => cell.includes(':'));
  const fields = [''];
  cells.forEach((cell, index) =>
    fields.push(index > firstField && opensField(cell) ? cell : `${fields.pop()} ${cell}`),
  );
  return fields;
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
      .flatMap(fieldsIn)
      .map(tidyLine)
      .filter(Boolean)
      .join('\n')
      // Text copied from a table has the label on one line and its colon on the next.
      .replaceAll('\n:', ' :')
      // A phone that has wrapped would otherwise be the party's, though it follows a lawyer's name.
      .replace(/\n(?=\(tel)|(?<= cep)\n(?=tel)/gi, ' ')
      .split('\n')
      .map(readLine)
  );
}

/** Clerks fill a required field with `.` or `-`. */
export function isBlank(value: string): boolean {
  return !/[^\s.,;:_*…–—/()[\]-]/.test(value);
}
