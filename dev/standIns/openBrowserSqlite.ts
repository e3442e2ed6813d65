import { hexToBytes } from '@noble/hashes/utils.js';
import type { SqlConnection, SqlValue } from '../../src/db/sql';
import { openExpoSqlite } from '../../src/services/sqlite';

const SELECTS_BYTES = /\bbytes\s+FROM\b/;

/**
 * In a browser, expo-sqlite hands a blob back as a view of memory that SQLite has already freed, so a stored document
 * comes back garbled. Here blobs are fetched as hex. This can go once its web worker copies them in `getColumnValue`.
 */
export async function openBrowserSqlite(): Promise<SqlConnection> {
  const connection = await openExpoSqlite();
  return {
    ...connection,
    async all<T>(sql: string, params?: SqlValue[]) {
      if (!SELECTS_BYTES.test(sql)) return connection.all<T>(sql, params);
      const rows = await connection.all<{ bytes: SqlValue; hex: string }>(
        `SELECT *, hex(bytes) AS hex FROM (${sql})`,
        params,
      );
      return rows.map(({ hex, ...row }) => ({ ...row, bytes: row.bytes && hexToBytes(hex) }) as T);
    },
  };
}
