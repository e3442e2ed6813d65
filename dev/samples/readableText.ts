import type { Block, DocumentBody } from '../../src/documents/documentBody';
import { paragraphsOf, paragraphText } from '../../src/documents/plainText';

const inOneLine = (blocks: readonly Block[]) =>
  paragraphsOf(blocks).map(paragraphText).filter(Boolean).join(' / ');

/** Plain text that keeps each table row on one line. */
export function readableText({ blocks }: DocumentBody): string {
  const lines = blocks.flatMap((block) =>
    block.type === 'table'
      ? block.rows.map((row) => `| ${row.map((cell) => inOneLine(cell.blocks)).join(' | ')} |`)
      : inOneLine([block]),
  );
  return lines.join('\n');
}
