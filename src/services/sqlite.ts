import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection } from '../db/sql';

export async function openExpoSqlite(): Promise<SqlConnection> {
  const database = await openDatabaseAsync('mutabik.db');
  return {
    exec: (sql) => database.execAsync(sql),
    all: (sql, params = []) => database.getAllAsync(sql, params),
    run: async (sql, params = []) => {
      await database.runAsync(sql, params);
    },
  };
}
