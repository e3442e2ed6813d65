import { Pool, type PoolClient } from 'pg';

/** A phone gives up after this long, so nothing is gained by waiting longer. */
const PATIENCE_MS = 20_000;

export function openPool(databaseUrl: string): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: PATIENCE_MS,
    query_timeout: PATIENCE_MS,
    // A server that vanishes in the middle of an upload would otherwise keep that store locked.
    idle_in_transaction_session_timeout: PATIENCE_MS,
  });

  // A database restart breaks every connection, and an error event that nobody hears ends the process. The pool
  // reports the idle ones. One that is in use also fails its query, and is reported there.
  pool.on('error', (error) => console.error(`A database connection broke: ${error.message}`));
  pool.on('connect', (client) => client.on('error', () => undefined));
  return pool;
}

export async function inTransaction<T>(pool: Pool, work: (client: PoolClient) => Promise<T>): Promise<T> {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    const result = await work(client);
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    // A connection that cannot roll back is closed, so that no later request finds itself in this transaction.
    await client.query('ROLLBACK').then(
      () => client.release(),
      (failure: Error) => client.release(failure),
    );
    throw error;
  }
}
