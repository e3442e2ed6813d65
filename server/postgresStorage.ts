import type { Pool } from 'pg';
import { DEFAULT_STORE_BYTES } from './limits';
import { inTransaction } from './pool';
import { readPage } from './readPage';
import type { RecordStorage } from './recordStorage';
import { writeRecords } from './writeRecords';

export function createPostgresStorage(pool: Pool, storeBytes = DEFAULT_STORE_BYTES): RecordStorage {
  return {
    read: (caller, since) => readPage(pool, caller, since),
    write: (caller, records) =>
      inTransaction(pool, (client) => writeRecords(client, caller, records, storeBytes)),
    async erase(tokenHash) {
      await pool.query('DELETE FROM stores WHERE token_hash = $1', [tokenHash]);
    },
    async check() {
      await pool.query('SELECT FROM stores LIMIT 1');
    },
  };
}
