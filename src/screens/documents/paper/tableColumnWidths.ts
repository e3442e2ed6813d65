import type { Table } from '../../../documents/documentBody';
import { paragraphsOf } from '../../../documents/plainText';
import { longestWordWidth } from './textWidth';

export const CELL_PADDING = 3;

/** Padding on both sides, a border, and a little for the estimate. */
const CELL_ALLOWANCE = 2 * CELL_PADDING + 3;

/** A longer table is judged by these first rows and by its last, which holds the totals. */
const ROWS_MEASURED = 60;

const sum = (lengths: readonly number[]) => lengths.reduce((total, length) => total + length, 0);

/**
 * Keeps the document's proportions, but widens a column rather than break a sum or a date in the middle. The widths
 * add up to more than `width` when even that cannot be done within it.
 */
export function tableColumnWidths({ columnWidths, rows }: Table, width: number, textScale: number): number[] {
  const measured = [...rows.slice(0, ROWS_MEASURED), ...rows.slice(-1)].filter(
    (row) => row.length === columnWidths.length,
  );
  const statedTotal = sum(columnWidths);
  const columns = columnWidths.map((stated, column) => {
    const runs = paragraphsOf(measured.flatMap((row) => row[column]?.blocks ?? [])).flatMap(
      (each) => each.runs,
    );
    const least = Math.min(longestWordWidth(runs) * textScale + CELL_ALLOWANCE, width / 2);
    return { least, wanted: Math.max((width * stated) / statedTotal - least, 0) };
  });

  const spare = width - sum(columns.map(({ least }) => least));
  const granted = spare > 0 ? spare / sum(columns.map(({ wanted }) => wanted)) : 0;
  return columns.map(({ least, wanted }) => least + wanted * granted);
}
