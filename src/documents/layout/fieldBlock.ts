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

  const rest = `\t: ${tidyLine(value)}`;
  return [
    {
      type: 'paragraph',
      tabStops: [COLON_POSITION],
      hangingIndent: COLON_POSITION + COLON_WIDTH,
      runs: minor ? [{ text: label + rest }] : [{ text: label, bold: true }, { text: rest }],
    },
  ];
}

/** Lines of a label, a colon and a value, with the colons aligned. */
export function fieldBlock(fields: readonly HeaderField[]): Paragraph[] {
  return fields.flatMap(fieldLine);
}
