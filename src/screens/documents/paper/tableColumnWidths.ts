import { TEXT_AREA, type Table } from '../../../documents/documentBody';
import { paragraphsOf } from '../../../documents/plainText';
import { sum } from '../../../domain/money';
import { longestWordWidth } from './textWidth';

export const CELL_PADDING = 3;

/** Padding on both sides, a border, and a little for the estimate. */
const CELL_ALLOWANCE = 2 * CELL_PADDING + 3;

/** A longer table is judged by these first rows and by its last, which holds the totals. */
const ROWS_MEASURED = 60;

function longestWords({ columnWidths, rows }: Table): number[] {
  const measured = [...rows.slice(0, ROWS_MEASURED), ...rows.slice(-1)].filter(
    (row) => row.length === columnWidths.length,
  );
  return columnWidths.map((_, column) => {
    const paragraphs = paragraphsOf(measured.flatMap((row) => row[column]?.blocks ?? []));
    return longestWordWidth(paragraphs.flatMap(({ runs }) => runs));
  });
}

/** Each column gets its least width, and what is left goes to those that are short of their stated part. */
function shareOut(total: number, stated: readonly number[], least: readonly number[]): number[] {
  const unit = total / sum(stated);
  const shortfalls = least.map((width, column) => Math.max((stated[column] ?? 0) * unit - width, 0));
  const spare = total - sum(least);
  const granted = spare > 0 ? spare / sum(shortfalls) : 0;
  return least.map((width, column) => width + (shortfalls[column] ?? 0) * granted);
}

/**
 * Keeps the document's proportions, but widens a column rather than break a sum or a date in the middle. A table
 * that cannot fit `width` even so gets its printed width.
 */
export function tableColumnWidths(table: Table, width: number, textScale: number): number[] {
  const least = longestWords(table).map((word) => Math.min(word * textScale + CELL_ALLOWANCE, width / 2));
  const total = sum(least) <= width ? width : TEXT_AREA.width * textScale;
  return shareOut(total, table.columnWidths, least);
}
