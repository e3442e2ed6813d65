import type { FileRow } from '../domain/row';
import type { Reader } from './sql';
import { selectRows, type Table } from './table';

/** A document's clauses, values or versions, in no order. */
export function rowsOfDocument<T extends FileRow & { documentId: string }>(
  reader: Reader,
  table: Table<T>,
  documentId: string,
): Promise<T[]> {
  return selectRows(reader, table, 'WHERE documentId = ?', [documentId]);
}
