import { tidyLine } from '../../domain/turkishText';
import type { Paragraph } from '../documentBody';

export interface HeaderField {
  label: string;
  /** An empty value drops the line. */
  value: string | null | undefined;
  /** A detail of the line above it, such as a party's address. */
  minor?: true;
}

const COLON_POSITION = 150;
/** The width of ": " in Times New Roman 12, so that a wrapped value lines up under its first word. */
const COLON_WIDTH = 6.3;

function fieldLine({ label, value, minor }: HeaderField): Paragraph[] {
  if (!value) return [];
  return [
    {
      type: 'paragraph',
      tabStops: [COLON_POSITION],
      hangingIndent: COLON_POSITION + COLON_WIDTH,
      runs: [{ text: label, bold: !minor }, { text: `\t: ${tidyLine(value)}` }],
    },
  ];
}

/** Lines of a label, a colon and a value, with the colons aligned. */
export function fieldBlock(fields: readonly HeaderField[]): Paragraph[] {
  return fields.flatMap(fieldLine);
}
