import type { SqlConnection, SqlValue } from './sql';

/** One statement for all the rows, since on a phone each call to SQLite costs more than the work that it does. */
export async function upsert(
  connection: Pick<SqlConnection, 'run'>,
  tableName: string,
  rows: Record<string, SqlValue>[],
): Promise<void> {
  if (!rows[0]) return;
  const names = Object.keys(rows[0]);
  const placeholders = `(${names.map(() => '?').join(', ')})`;
  await connection.run(
    `INSERT INTO ${tableName} (${names.join(', ')}) VALUES ${rows.map(() => placeholders).join(', ')}
     ON CONFLICT DO UPDATE SET ${names.map((name) => `${name} = excluded.${name}`).join(', ')}`,
    rows.flatMap((row) => Object.values(row)),
  );
}
