import type { Instant, Row } from '../domain/row';
import type { Reader, SqlConnection } from './sql';
import type { Table } from './table';
import { upsert } from './upsert';

// The ledger has a line for every row that the phone has ever held, so that deletions travel too.

/** One state of one row: what sync and backup carry. */
export interface Revision {
  table: string;
  id: string;
  updatedAt: Instant;
  /** Null once the row is deleted or purged. */
  row: (Row & { fileId?: string | null }) | null;
  bytes: Uint8Array | null;
  /** How often a file has been restored from the trash; 0 in every other table. */
  restores: number;
}

export interface LedgerEntry extends Revision {
  /** The server lacks this revision. */
  unsent: boolean;
  /** The `updatedAt` of the record that the server was last seen to hold for this row. */
  serverStamp: Instant | null;
}

/** A purged row is stamped before every edit, so that any copy of it wins should its file be restored elsewhere. */
export const PURGED_STAMP: Instant = new Date(0).toISOString();

interface Past {
  updatedAt: Instant | null;
  data: string | null;
  fileIsPurged: number | null;
}

/** What a write must know about its row, in one query. A file is its own file. */
export async function readPast(
  reader: Reader,
  table: Table<Row>,
  { id, fileId = id }: { id: string; fileId?: string | null },
): Promise<Past> {
  const [past] = await reader.all<Past>(
    `SELECT (SELECT updatedAt FROM ledger WHERE tableName = ? AND id = ?) AS updatedAt,
            (SELECT data FROM ${table.name} WHERE id = ?) AS data,
            (SELECT deleted FROM ledger WHERE tableName = 'files' AND id = ?) AS fileIsPurged`,
    [table.name, id, id, fileId],
  );
  return past as Past;
}

/** For changes made on this phone. */
export function recordChanges(
  connection: Pick<SqlConnection, 'run'>,
  table: Table<Row>,
  change: 'saved' | 'deleted',
  rows: Row[],
): Promise<void> {
  const deleted = Number(change === 'deleted');
  const lines = rows.map(({ id, updatedAt }) => ({
    tableName: table.name,
    id,
    updatedAt,
    deleted,
    unsent: 1,
  }));
  return upsert(connection, 'ledger', lines);
}

type StoredEntry = Omit<LedgerEntry, 'table' | 'row' | 'unsent'> & { data: string | null; unsent: number };

export async function readEntries(reader: Reader, table: Table<Row>, ids: string[]): Promise<LedgerEntry[]> {
  const stored = await reader.all<StoredEntry>(
    `SELECT id, ledger.updatedAt, restores, unsent, serverStamp, data, ${table.hasBytes ? 'bytes' : 'NULL AS bytes'}
     FROM ledger LEFT JOIN ${table.name} USING (id)
     WHERE tableName = ? AND id IN (SELECT value FROM json_each(?)) ORDER BY id`,
    [table.name, JSON.stringify(ids)],
  );
  return stored.map(({ data, unsent, ...entry }) => ({
    ...entry,
    table: table.name,
    row: data === null ? null : (JSON.parse(data) as Row),
    unsent: unsent === 1,
  }));
}

export function writeEntries(connection: Pick<SqlConnection, 'run'>, entries: LedgerEntry[]): Promise<void> {
  const lines = entries.map(({ table, id, updatedAt, row, restores, unsent, serverStamp }) => ({
    tableName: table,
    id,
    updatedAt,
    deleted: Number(!row),
    restores,
    unsent: Number(unsent),
    serverStamp,
  }));
  return upsert(connection, 'ledger', lines);
}

export async function purgedAmong(reader: Reader, fileIds: string[]): Promise<string[]> {
  const purged = await reader.all<{ id: string }>(
    `SELECT id FROM ledger WHERE tableName = 'files' AND deleted AND id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(fileIds)],
  );
  return purged.map(({ id }) => id);
}
