import Sqlite from 'better-sqlite3';
import type { SqlConnection, SqlValue } from '../../src/db/sql';

/** A real SQLite under Node, in memory unless given a path or a saved database. */
export function openNodeSqlite(
  source: string | Buffer = ':memory:',
): SqlConnection & { native: Sqlite.Database } {
  const native = new Sqlite(source);
  return {
    native,
    exec: async (sql) => void native.exec(sql),
    run: async (sql, params = []) => void native.prepare(sql).run(params),
    all: async <T>(sql: string, params: SqlValue[] = []) => native.prepare(sql).all(params) as T[],
  };
}
