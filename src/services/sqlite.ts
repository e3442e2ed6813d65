import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { SqlConnection } from '../db/sql';

// The app starts again on "Yeniden dene", and when Android rebuilds its window for a new text size. A second
// opening would share the first one's native connection, which Android closes when the first is collected.
let opened: SQLiteDatabase | undefined;

export async function openExpoSqlite(): Promise<SqlConnection> {
  const database = (opened ??= await openDatabaseAsync('mutabik.db'));
  return {
    exec: (sql) => database.execAsync(sql),
    all: (sql, params = []) => database.getAllAsync(sql, params),
    run: async (sql, params = []) => {
      await database.runAsync(sql, params);
    },
  };
}
