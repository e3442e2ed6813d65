import type { FileRow, Instant, Row, Unstamped } from '../domain/row';
import type { Clock } from '../services/clock';
import { PURGED_STAMP, purgedAmong, readEntries, readPast, recordChanges, type Revision } from './ledger';
import type { SqlConnection, SqlValue } from './sql';
import { justAfter, stampAfter } from './stamp';
import { findRow, type Table } from './table';
import { upsert } from './upsert';

/** The row was deleted, here or on another phone, while it was being edited. */
export class RowGoneError extends Error {}

export interface Change {
  table: string;
  id: string;
}

/** The one way in which the mediator's rows are written. `run` is for tables that belong to this phone alone. */
export interface Transaction extends Pick<SqlConnection, 'all' | 'run'> {
  /** Adds or replaces a row, unless it is just as it was. `bytes` is for a table that has such a column. */
  save<T extends Row>(table: Table<T>, row: Unstamped<T>, bytes?: Uint8Array): Promise<T>;
  update<T extends Row>(table: Table<T>, id: string, fields: Partial<T>): Promise<T>;
  remove<T extends Row>(table: Table<T>, id: string): Promise<void>;
  /**
   * `seed` and `unseed` are for what the app does by itself, such as filling a draft from its template. They stamp as
   * early as they can, so that whatever the mediator did to the same rows on another phone wins.
   */
  seed<T extends FileRow>(table: Table<T>, rows: Unstamped<T>[]): Promise<void>;
  unseed(table: Table<Row>, ids: string[]): Promise<void>;
  /** Removes the rows of a file that is being purged. */
  purge(table: Table<Row>, ids: string[]): Promise<void>;
  /** Stores rows as another phone stamped them. The caller writes their lines in the ledger. */
  adopt(table: Table<Row>, revisions: Revision[]): Promise<void>;
}

function columnsOf<T extends Row>(
  table: Table<T>,
  row: T,
  bytes?: Uint8Array | null,
): Record<string, SqlValue> {
  return {
    id: row.id,
    updatedAt: row.updatedAt,
    data: JSON.stringify(row),
    ...table.indexColumns(row),
    ...(bytes && { bytes }),
  };
}

export function createTransaction(
  connection: SqlConnection,
  clock: Clock,
  onChange: (change: Change) => void,
): Transaction {
  /** Later than the row's last stamp even on a wrong clock, so that an edit always beats what it edited. */
  const nextStamp = (last: Instant | null) => stampAfter(last, clock.now().toISOString());

  async function earliestStamps(table: Table<Row>, ids: string[]): Promise<(id: string) => Instant> {
    const entries = await readEntries(connection, table, ids);
    const lastStamps = new Map(entries.map(({ id, updatedAt }) => [id, updatedAt]));
    return (id) => justAfter(lastStamps.get(id) ?? PURGED_STAMP);
  }

  async function deleteRows({ name }: Table<Row>, ids: string[]) {
    if (ids.length === 0) return;
    await connection.run(`DELETE FROM ${name} WHERE id IN (SELECT value FROM json_each(?))`, [
      JSON.stringify(ids),
    ]);
    ids.forEach((id) => onChange({ table: name, id }));
  }

  async function writeRows(table: Table<Row>, rows: { row: Row; bytes?: Uint8Array | null }[]) {
    await upsert(
      connection,
      table.name,
      rows.map(({ row, bytes }) => columnsOf(table, row, bytes)),
    );
    rows.forEach(({ row }) => onChange({ table: table.name, id: row.id }));
  }

  async function save<T extends Row>(table: Table<T>, fields: Unstamped<T>, bytes?: Uint8Array): Promise<T> {
    const past = await readPast(connection, table, fields);
    if (past.fileIsPurged) throw new RowGoneError(`The file of ${fields.id} in ${table.name} is purged`);
    // With a new stamp, a form that was only looked at would undo a real edit on another phone.
    const unchanged = { ...fields, updatedAt: past.updatedAt } as T;
    if (JSON.stringify(unchanged) === past.data && !bytes) return unchanged;

    const row = { ...unchanged, updatedAt: nextStamp(past.updatedAt) };
    await recordChanges(connection, table, 'saved', [row]);
    await writeRows(table, [{ row, bytes }]);
    return row;
  }

  return {
    all: (sql, params) => connection.all(sql, params),
    run: (sql, params) => connection.run(sql, params),
    save,
    async update(table, id, fields) {
      const row = await findRow(connection, table, id);
      if (!row) throw new RowGoneError(`No row ${id} in ${table.name}`);
      return save(table, { ...row, ...fields });
    },
    async remove(table, id) {
      const past = await readPast(connection, table, { id });
      if (past.data === null) return;
      await recordChanges(connection, table, 'deleted', [{ id, updatedAt: nextStamp(past.updatedAt) }]);
      await deleteRows(table, [id]);
    },
    async seed(table, seeds) {
      const ids = seeds.map(({ id }) => id);
      const fileIds = seeds.map(({ fileId }) => fileId);
      const [purgedFileId] = await purgedAmong(connection, fileIds);
      if (purgedFileId) throw new RowGoneError(`The file ${purgedFileId} is purged`);

      const stampOf = await earliestStamps(table, ids);
      const rows = seeds.map((fields) => ({ ...fields, updatedAt: stampOf(fields.id) }));
      await recordChanges(connection, table, 'saved', rows);
      await writeRows(
        table,
        rows.map((row) => ({ row })),
      );
    },
    async unseed(table, ids) {
      const stampOf = await earliestStamps(table, ids);
      const deletions = ids.map((id) => ({ id, updatedAt: stampOf(id) }));
      await recordChanges(connection, table, 'deleted', deletions);
      await deleteRows(table, ids);
    },
    async purge(table, ids) {
      const deletions = ids.map((id) => ({ id, updatedAt: PURGED_STAMP }));
      await recordChanges(connection, table, 'deleted', deletions);
      await deleteRows(table, ids);
    },
    async adopt(table, revisions) {
      const kept = revisions.flatMap(({ row, bytes }) => (row ? { row, bytes } : []));
      const deletedIds = revisions.flatMap(({ row, id }) => (row ? [] : id));
      await writeRows(table, kept);
      await deleteRows(table, deletedIds);
    },
  };
}
