import type { Block, Cell, Table } from '../documents/documentBody';

/** Each cell of a row with its part of the table's width, from 0 to 1. */
export function cellShares(
  { columnWidths }: Table,
  row: readonly Cell[],
): { blocks: Block[]; share: number }[] {
  const cells = row.map(({ blocks, width }, column) => ({
    blocks,
    width: width ?? columnWidths[column] ?? 1,
  }));
  const total = cells.reduce((sum, { width }) => sum + width, 0);
  return cells.map(({ blocks, width }) => ({ blocks, share: width / total }));
}
