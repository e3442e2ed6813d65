import type { FileRow, Row } from '../domain/row';
import type { Reader, SqlValue } from './sql';

/**
 * A table of things that the mediator made. Each row is stored whole, as JSON in `data`, so that a field which a
 * newer phone added survives an older phone's edit. The other columns exist only to be searched and sorted.
 */
export interface Table<T extends Row> {
  name: string;
  indexColumns(row: T): Record<string, SqlValue>;
  /** It also has a `bytes` column. */
  hasBytes?: boolean;
}

/** The rows that match `clause`, the SQL after the table's name. */
export async function selectRows<T extends Row>(
  reader: Reader,
  table: Table<T>,
  clause: string,
  params: SqlValue[] = [],
): Promise<T[]> {
  const stored = await reader.all<{ data: string }>(`SELECT data FROM ${table.name} ${clause}`, params);
  return stored.map(({ data }) => JSON.parse(data) as T);
}

export async function findRow<T extends Row>(reader: Reader, table: Table<T>, id: string): Promise<T | null> {
  const [row] = await selectRows(reader, table, 'WHERE id = ?', [id]);
  return row ?? null;
}

export function rowsOfFile<T extends FileRow>(reader: Reader, table: Table<T>, fileId: string): Promise<T[]> {
  return selectRows(reader, table, 'WHERE fileId = ?', [fileId]);
}
