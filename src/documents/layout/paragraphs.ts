import { upperTr } from '../../domain/turkishText';
import type { Alignment, Block, Paragraph, Run } from '../documentBody';

export const EMPTY_LINE: Paragraph = { type: 'paragraph', runs: [] };

export function paragraph(align: Alignment, ...runs: Run[]): Paragraph {
  return { type: 'paragraph', align, runs };
}

export function titleBlocks(...lines: string[]): Block[] {
  return lines.map((line) => paragraph('center', { text: upperTr(line), bold: true }));
}

/** The sections that hold anything, with an empty line between them. */
export function spaced(sections: readonly (readonly Block[])[]): Block[] {
  return sections
    .filter((section) => section.length > 0)
    .flatMap((section, index) => (index === 0 ? section : [EMPTY_LINE, ...section]));
}
