import { TEXT_AREA } from '../documents/documentBody';
import type { Block } from '../documents/documentBody';
import { paragraphsOf, paragraphText } from '../documents/plainText';
import { estimateHeight } from './estimateHeight';
import { signaturePageCaption } from './signaturePageCaption';

/** A line this long is the document's text, where a shorter one may be a heading, a name or a date. */
const SENTENCE_LENGTH = 60;

/** How many blocks can part the signatures from the last sentence above them, or from the document's end. */
const NEARBY = 20;

const PAGE_BREAK: Block = { type: 'pageBreak' };

function isBlank(block: Block): boolean {
  return (
    block.type === 'paragraph' && block.runs.every(({ text, picture }) => !picture && text.trim() === '')
  );
}

function isBorderless(block: Block): boolean {
  return block.type === 'table' && !block.bordered;
}

function isSentence(block: Block): boolean {
  const text = block.type === 'paragraph' ? paragraphText(block).trim() : '';
  return text.length >= SENTENCE_LENGTH && !/\t| {4}/.test(text);
}

/** A line or a row in bold, or a bold label before a tab, such as the one that opens a party's details. */
function isHeading(block: Block): boolean {
  const [first, ...rest] = paragraphsOf([block]).flatMap((paragraph) => paragraph.runs);
  return first?.bold === true && (rest[0]?.text.startsWith('\t') || rest.every(({ bold }) => bold));
}

function rowByRow(block: Block): Block[] {
  return block.type === 'table' ? block.rows.map((row) => ({ ...block, rows: [row] })) : [block];
}

function groupWhere(blocks: readonly Block[], joins: (above: Block, block: Block) => boolean): Block[][] {
  const groups: Block[][] = [];
  blocks.forEach((block, index) => {
    const above = blocks[index - 1];
    if (above && joins(above, block)) groups.at(-1)?.push(block);
    else groups.push([block]);
  });
  return groups;
}

/** A heading stays with what follows it. */
function groupText(blocks: readonly Block[]): Block[][] {
  return groupWhere(blocks, (above, block) => isHeading(above) && block.type !== 'pageBreak');
}

/** The last stretch of borderless rows. Signatures typed as plain lines give an empty stretch at the end. */
function findSignatureRows(blocks: readonly Block[]): { start: number; end: number } {
  const end = blocks.findLastIndex(isBorderless) + 1;
  if (end === 0 || blocks.length - end > NEARBY) return { start: blocks.length, end: blocks.length };

  const lastText = blocks.slice(0, end).findLastIndex((block) => !isBorderless(block) && !isBlank(block));
  return { start: blocks.findIndex((block, index) => index > lastText && isBorderless(block)), end };
}

/** Shares the rows evenly among as few pages as hold them, so that no page is left with a single row. */
function fillPages(rows: readonly Block[][], room: number): Block[][] {
  const total = estimateHeight(rows.flat(), TEXT_AREA.width);
  const evenShare = total / Math.ceil(total / room);

  const pages: Block[][][] = [];
  let filled = Infinity;
  for (const row of rows) {
    const height = estimateHeight(row, TEXT_AREA.width);
    if (filled >= evenShare || filled + height > room) {
      pages.push([]);
      filled = 0;
    }
    pages.at(-1)?.push(row);
    filled += height;
  }
  return pages.map((page) => page.flat());
}

/**
 * The blocks in groups that no page may cut. Signatures share a page with the closing text, since a sheet that
 * holds nothing else could be attached to any document. Those that outgrow it go on under a caption.
 */
export function groupForPages(body: readonly Block[]): Block[][] {
  // Empty lines at the end could spill onto a blank page.
  const blocks = body.slice(0, body.findLastIndex((block) => !isBlank(block)) + 1).flatMap(rowByRow);
  const { start, end } = findSignatureRows(blocks);
  const closingStart = Math.max(blocks.slice(0, start).findLastIndex(isSentence), start - NEARBY, 0);

  const [firstRow = [], ...otherRows] = groupWhere(blocks.slice(start, end), isBorderless);
  const caption = signaturePageCaption(blocks);
  const [firstPage = [], ...otherPages] = fillPages(
    [[...blocks.slice(closingStart, start), ...firstRow], ...otherRows],
    TEXT_AREA.height - estimateHeight(caption, TEXT_AREA.width),
  );

  return [
    ...groupText(blocks.slice(0, closingStart)),
    firstPage,
    ...otherPages.flatMap((page) => [[PAGE_BREAK], [...caption, ...page]]),
    ...groupText(blocks.slice(end)),
  ];
}
