import type { Row } from '../domain/row';
import { files } from './files';
import { FILE_TABLES } from './fileTables';
import type { Revision } from './ledger';
import { profile } from './profile';
import { suggestionMarks } from './suggestionMarks';
import type { Table } from './table';

/** In the order in which they are sent and merged: whether a file is purged decides what becomes of its rows. */
export const SYNCED_TABLES: Table<Row>[] = [files, ...FILE_TABLES, profile, suggestionMarks];

/** False for a table or a shape of a later release, which would fail the whole write that it is part of. */
export function fitsItsTable({ table: name, row }: Revision): boolean {
  const table = SYNCED_TABLES.find((known) => known.name === name);
  if (!table) return false;
  return !row || Object.values(table.indexColumns(row)).every((value) => value !== undefined);
}
