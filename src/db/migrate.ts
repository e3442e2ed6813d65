import { MIGRATIONS } from './migrations';
import { inTransaction, type SqlConnection } from './sql';

/** A later release wrote this database, and this one could damage it. */
export class NewerDatabaseError extends Error {}

export async function migrate(connection: SqlConnection): Promise<void> {
  const [header] = await connection.all<{ user_version: number }>('PRAGMA user_version');
  const applied = header?.user_version ?? 0;
  if (applied > MIGRATIONS.length) throw new NewerDatabaseError(`The database has version ${applied}`);

  for (const [index, sql] of MIGRATIONS.entries()) {
    if (index < applied) continue;
    await inTransaction(connection, () => connection.exec(`${sql}; PRAGMA user_version = ${index + 1}`));
  }
}
