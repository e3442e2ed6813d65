import { BODY_TEXT_SIZE } from '../documents/documentBody';
import type { Block } from '../documents/documentBody';
import { cellShares } from './cellShares';

// As parts of the text's size. Both err on the high side, so that what is thought to fit a page does.
const CHARACTER_WIDTH = 0.55;
const LINE_HEIGHT = 1.25;

function blockHeight(block: Block, width: number): number {
  if (block.type === 'pageBreak') return 0;
  if (block.type === 'table') {
    return block.rows.reduce((sum, row) => {
      const heights = cellShares(block, row).map(({ blocks, share }) =>
        estimateHeight(blocks, width * share),
      );
      return sum + heights.reduce((tallest, height) => Math.max(tallest, height), 0);
    }, 0);
  }

  const size = block.runs[0]?.size ?? BODY_TEXT_SIZE;
  const length = block.runs.reduce((sum, { text }) => sum + text.length, 0);
  const pictures = block.runs.reduce((sum, { picture }) => sum + (picture?.height ?? 0), 0);
  return Math.max(1, Math.ceil((length * size * CHARACTER_WIDTH) / width)) * size * LINE_HEIGHT + pictures;
}

/** In points. The real height is known only to the phone's web view, which reports nothing back. */
export function estimateHeight(blocks: readonly Block[], width: number): number {
  return blocks.reduce((sum, block) => sum + blockHeight(block, width), 0);
}
