import type { Pool } from 'pg';
import { inTransaction } from './pool';

/** Only ever added to. */
const MIGRATIONS = [
  `CREATE TABLE stores (
     id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
     token_hash text NOT NULL UNIQUE,
     size bigint NOT NULL DEFAULT 0,
     uploads bigint NOT NULL DEFAULT 1,
     last_receipt bigint NOT NULL DEFAULT 0
   );

   CREATE TABLE records (
     store_id bigint NOT NULL REFERENCES stores ON DELETE CASCADE,
     table_name text COLLATE "C" NOT NULL,
     id text COLLATE "C" NOT NULL,
     -- Kept as it was spelt, because the payload is bound to that text.
     updated_at text NOT NULL,
     updated_ms bigint NOT NULL,
     receipt bigint NOT NULL,
     position integer NOT NULL,
     size integer NOT NULL,
     payload bytea NOT NULL,
     PRIMARY KEY (store_id, table_name, id)
   );
   CREATE INDEX records_in_order ON records (store_id, receipt, position);
   -- Ciphertext does not compress.
   ALTER TABLE records ALTER payload SET STORAGE EXTERNAL;

   CREATE TABLE checkpoints (
     store_id bigint NOT NULL REFERENCES stores ON DELETE CASCADE,
     upload bigint NOT NULL,
     name text COLLATE "C" NOT NULL UNIQUE DEFAULT gen_random_uuid(),
     PRIMARY KEY (store_id, upload)
   );`,
];

export function migrate(pool: Pool): Promise<void> {
  return inTransaction(pool, async (client) => {
    // Servers that start together take turns.
    await client.query(`SELECT pg_advisory_xact_lock(hashtext('mutabik migrations'))`);
    await client.query('CREATE TABLE IF NOT EXISTS migrations (version integer PRIMARY KEY)');
    const applied = (await client.query('SELECT version FROM migrations')).rows.length;

    for (const [index, sql] of MIGRATIONS.entries()) {
      if (index < applied) continue;
      await client.query(sql);
      await client.query('INSERT INTO migrations VALUES ($1)', [index + 1]);
    }
  });
}
