export type SqlValue = string | number | null | Uint8Array;

/** The database or a running transaction: a repository's queries work on either. */
export interface Reader {
  all<T>(sql: string, params?: SqlValue[]): Promise<T[]>;
}

export interface SqlConnection extends Reader {
  run(sql: string, params?: SqlValue[]): Promise<void>;
  /** Several statements, with no parameters. */
  exec(sql: string): Promise<void>;
}

export async function inTransaction<T>(connection: SqlConnection, work: () => Promise<T>): Promise<T> {
  await connection.exec('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await connection.exec('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has rolled back already, and its complaint about that would hide the cause.
    await connection.exec('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
