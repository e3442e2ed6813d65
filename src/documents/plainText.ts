import type { Block, DocumentBody, Paragraph } from './documentBody';

/** In reading order, those in table cells included. */
export function paragraphsOf(blocks: readonly Block[]): Paragraph[] {
  return blocks.flatMap((block) => {
    if (block.type === 'table') return block.rows.flat().flatMap((cell) => paragraphsOf(cell.blocks));
    return block.type === 'paragraph' ? block : [];
  });
}

export function paragraphText({ runs }: Paragraph): string {
  return runs.map((run) => run.text).join('');
}

/** A line for each paragraph: the header, the body with its tables cell by cell, then the footer. */
export function plainText({ header = [], blocks, footer = [] }: DocumentBody): string {
  return paragraphsOf([...header, ...blocks, ...footer])
    .map(paragraphText)
    .join('\n');
}
