import type {
  Block,
  Cell,
  DocumentBody,
  PageBreak,
  Paragraph,
  Run,
  Table,
} from '../../../documents/documentBody';
import { paragraphsOf } from '../../../documents/plainText';

/** Some neighbouring rows of a table. */
export interface TableRows {
  type: 'tableRows';
  table: Table;
  rows: Cell[][];
}

/** The line under the header or above the footer. */
interface Rule {
  type: 'rule';
}

export type PaperItem = Paragraph | TableRows | PageBreak | Rule;

const RULE: Rule = { type: 'rule' };

// The list draws an item whole, so none may be much longer than a few screens.
const MOST_ROWS = 25;
const MOST_PARAGRAPHS_IN_A_ROW = 100;
const MOST_RUNS = 500;
const MOST_CHARACTERS = 5000;
const RUN_PIECE = /[^]{1,1000}\S{0,100}\s?/g;

function isTooLong({ runs }: Paragraph): boolean {
  return runs.length > MOST_RUNS || runs.reduce((sum, { text }) => sum + text.length, 0) > MOST_CHARACTERS;
}

function cutBetweenWords(run: Run): Run[] {
  return run.text.match(RUN_PIECE)?.map((text) => ({ ...run, text })) ?? [run];
}

function cutParagraph(paragraph: Paragraph): Paragraph[] {
  let runs: Run[] = [];
  let characters = 0;
  const parts = [runs];
  for (const run of paragraph.runs.flatMap(cutBetweenWords)) {
    if (runs.length >= MOST_RUNS || characters >= MOST_CHARACTERS) {
      runs = [];
      characters = 0;
      parts.push(runs);
    }
    runs.push(run);
    characters += run.text.length;
  }
  return parts.map((part) => ({ ...paragraph, runs: part }));
}

/** Some people frame a whole document in one row of a table. */
function isTooTall(row: Cell[]): boolean {
  const paragraphs = paragraphsOf(row.flatMap(({ blocks }) => blocks));
  return Math.max(row.length, paragraphs.length) > MOST_PARAGRAPHS_IN_A_ROW || paragraphs.some(isTooLong);
}

function tableItems(table: Table): PaperItem[] {
  if (table.rows.some(isTooTall)) return table.rows.flat().flatMap(({ blocks }) => itemsOf(blocks));
  return Array.from({ length: Math.ceil(table.rows.length / MOST_ROWS) }, (_, index) => ({
    type: 'tableRows',
    table,
    rows: table.rows.slice(index * MOST_ROWS, (index + 1) * MOST_ROWS),
  }));
}

export function itemsOf(blocks: readonly Block[]): PaperItem[] {
  return blocks.flatMap((block) => {
    if (block.type === 'table') return tableItems(block);
    return block.type === 'paragraph' && isTooLong(block) ? cutParagraph(block) : block;
  });
}

const hasContent = (paragraphs: Paragraph[]) => paragraphs.some(({ runs }) => runs.length > 0);

/** A document as a flat list, so that only what is on the screen has to be drawn. Empty for a blank document. */
export function paperItems({ header = [], blocks, footer = [] }: DocumentBody): PaperItem[] {
  const isBlank = blocks.every((block) => block.type === 'paragraph' && block.runs.length === 0);
  return [
    ...(hasContent(header) ? [...itemsOf(header), RULE] : []),
    ...(isBlank ? [] : itemsOf(blocks)),
    ...(hasContent(footer) ? [RULE, ...itemsOf(footer)] : []),
  ];
}
