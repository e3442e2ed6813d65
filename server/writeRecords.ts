import type { PoolClient, QueryResultRow } from 'pg';
import type { Receipt, SyncRecord } from '../src/sync/protocol';
import { CHECKPOINTS_KEPT, RECEIPT_BYTES, RECORD_OVERHEAD_BYTES } from './limits';
import { storeFull, unknownCheckpoint, type Caller } from './recordStorage';

// The store's row stays locked until the commit. So its uploads become visible in the order of their receipts, and a
// reader cannot pass one that is still being written. The clock is the database's, which all servers share.
const LOCK_STORE = `
  INSERT INTO stores (token_hash) VALUES ($1)
  ON CONFLICT (token_hash) DO UPDATE SET uploads = stores.uploads + 1
  RETURNING id, size, last_receipt,
    greatest(last_receipt + 1, floor(extract(epoch FROM clock_timestamp()) * 1000)::bigint) AS next_receipt,
    EXISTS (SELECT FROM checkpoints WHERE store_id = stores.id AND name = $2) AS knows_checkpoint`;

interface LockedStore {
  id: string;
  size: string;
  last_receipt: string;
  next_receipt: string;
  knows_checkpoint: boolean;
}

const WRITE_RECORDS = `
  WITH uploaded AS (
    SELECT DISTINCT ON (table_name, id) *, octet_length(payload) + ${RECORD_OVERHEAD_BYTES} AS size
    FROM unnest($3::text[], $4::text[], $5::text[], $6::bigint[], $7::bytea[])
      WITH ORDINALITY AS record (table_name, id, updated_at, updated_ms, payload, position)
    ORDER BY table_name, id, updated_ms DESC, payload DESC
  ), winners AS (
    SELECT uploaded.*, uploaded.size - coalesce(stored.size, 0) AS growth,
      $2::bigint + (sum(uploaded.size) OVER (ORDER BY position) - uploaded.size) / ${RECEIPT_BYTES} AS receipt
    FROM uploaded LEFT JOIN LATERAL (
      -- The LIMIT keeps this a look-up by key. A join may be planned as a scan of a store that has just grown.
      SELECT size, updated_ms, payload FROM records
      WHERE store_id = $1 AND table_name = uploaded.table_name AND id = uploaded.id LIMIT 1
    ) AS stored ON true
    WHERE stored.size IS NULL OR (uploaded.updated_ms, uploaded.payload) > (stored.updated_ms, stored.payload)
  ), written AS (
    INSERT INTO records (store_id, table_name, id, updated_at, updated_ms, receipt, position, size, payload)
    SELECT $1, table_name, id, updated_at, updated_ms, receipt, position, size, payload FROM winners
    ON CONFLICT (store_id, table_name, id) DO UPDATE SET
      updated_at = excluded.updated_at, updated_ms = excluded.updated_ms, receipt = excluded.receipt,
      position = excluded.position, size = excluded.size, payload = excluded.payload
  ), store AS (
    UPDATE stores SET
      size = size + (SELECT coalesce(sum(growth), 0) FROM winners),
      last_receipt = greatest(last_receipt, (SELECT max(receipt) FROM winners))
    WHERE id = $1 RETURNING size, uploads, last_receipt
  ), checkpoint AS (
    INSERT INTO checkpoints (store_id, upload) SELECT $1, uploads FROM store RETURNING name
  ), forgotten AS (
    DELETE FROM checkpoints WHERE store_id = $1 AND upload = (SELECT uploads - ${CHECKPOINTS_KEPT} FROM store)
  )
  SELECT size, last_receipt, name AS checkpoint FROM store, checkpoint`;

interface WrittenStore {
  size: string;
  last_receipt: string;
  checkpoint: string;
}

async function queryOne<T extends QueryResultRow>(
  client: PoolClient,
  sql: string,
  values: unknown[],
): Promise<T> {
  const [row] = (await client.query<T>(sql, values)).rows;
  if (!row) throw new Error('The statement returned no row');
  return row;
}

/** Runs inside a transaction, which a refusal rolls back. */
export async function writeRecords(
  client: PoolClient,
  caller: Caller,
  records: SyncRecord[],
  limitBytes: number,
): Promise<Receipt> {
  const before = await queryOne<LockedStore>(client, LOCK_STORE, [caller.tokenHash, caller.checkpoint]);
  if (caller.checkpoint && !before.knows_checkpoint) throw unknownCheckpoint();

  const after = await queryOne<WrittenStore>(client, WRITE_RECORDS, [
    before.id,
    before.next_receipt,
    records.map(({ table }) => table),
    records.map(({ id }) => id),
    records.map(({ updatedAt }) => updatedAt),
    records.map(({ updatedAt }) => Date.parse(updatedAt)),
    records.map(({ payload }) => Buffer.from(payload, 'base64')),
  ]);
  // A store that is over a lowered limit can still shrink.
  if (Number(after.size) > Math.max(limitBytes, Number(before.size))) throw storeFull(limitBytes);

  return {
    previousCursor: new Date(Number(before.last_receipt)).toISOString(),
    cursor: new Date(Number(after.last_receipt)).toISOString(),
    checkpoint: after.checkpoint,
  };
}
