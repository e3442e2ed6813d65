import type { Instant, Row, Unstamped } from '../domain/row';
import type { Clock } from '../services/clock';
import type { SqlConnection, SqlValue } from './sql';
import { findRow, type Table } from './table';

/** The row was deleted, here or on another phone, while it was being edited. */
export class RowGoneError extends Error {}

export interface Change {
  table: string;
  id: string;
}

/** The one way in which the mediator's rows are written. `run` is for tables that belong to this phone alone. */
export interface Transaction extends Pick<SqlConnection, 'all' | 'run'> {
  /** Adds or replaces a row. `bytes` is for a table that has such a column. */
  save<T extends Row>(table: Table<T>, row: Unstamped<T>, bytes?: Uint8Array): Promise<T>;
  update<T extends Row>(table: Table<T>, id: string, fields: Partial<T>): Promise<T>;
  remove<T extends Row>(table: Table<T>, id: string): Promise<void>;
}

export function createTransaction(
  connection: SqlConnection,
  clock: Clock,
  onChange: (change: Change) => void,
): Transaction {
  /** Later than the row's last stamp even on a wrong clock, so that an edit always beats what it edited. */
  async function stamp(table: string, id: string, deleted: boolean): Promise<Instant> {
    const [last] = await connection.all<{ updatedAt: Instant }>(
      'SELECT updatedAt FROM ledger WHERE tableName = ? AND id = ?',
      [table, id],
    );
    const earliest = last ? Date.parse(last.updatedAt) + 1 : 0;
    const updatedAt = new Date(Math.max(clock.now().getTime(), earliest)).toISOString();
    await connection.run(
      'INSERT OR REPLACE INTO ledger (tableName, id, updatedAt, deleted) VALUES (?, ?, ?, ?)',
      [table, id, updatedAt, Number(deleted)],
    );
    onChange({ table, id });
    return updatedAt;
  }

  async function save<T extends Row>(table: Table<T>, fields: Unstamped<T>, bytes?: Uint8Array): Promise<T> {
    const row = { ...fields, updatedAt: await stamp(table.name, fields.id, false) } as T;
    const columns: Record<string, SqlValue> = {
      id: row.id,
      updatedAt: row.updatedAt,
      data: JSON.stringify(row),
      ...table.indexColumns(row),
      ...(bytes && { bytes }),
    };
    const names = Object.keys(columns);
    await connection.run(
      `INSERT INTO ${table.name} (${names.join(', ')}) VALUES (${names.map(() => '?').join(', ')})
       ON CONFLICT (id) DO UPDATE SET ${names.map((name) => `${name} = excluded.${name}`).join(', ')}`,
      Object.values(columns),
    );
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
      await stamp(table.name, id, true);
      await connection.run(`DELETE FROM ${table.name} WHERE id = ?`, [id]);
    },
  };
}
