import type { Pool } from 'pg';
import { FIRST_CURSOR, type Page } from '../src/sync/protocol';
import { PAGE_BYTES, RECEIPT_BYTES, RECORD_OVERHEAD_BYTES } from './limits';
import { unknownCheckpoint, type Caller } from './recordStorage';

const MOST_RECORDS_ON_A_PAGE = (PAGE_BYTES + RECEIPT_BYTES) / RECORD_OVERHEAD_BYTES;

// One statement, so that the checkpoint and the records are of the same moment. A page holds whole receipts, since
// the cursor cannot point into the middle of one. A store with nothing new gives one row, which has no record.
const READ_PAGE = `
  WITH store AS MATERIALIZED (
    SELECT id, last_receipt,
      (SELECT name FROM checkpoints WHERE store_id = stores.id AND upload = uploads) AS checkpoint,
      EXISTS (SELECT FROM checkpoints WHERE store_id = stores.id AND name = $2) AS knows_checkpoint
    FROM stores WHERE token_hash = $1
  )
  SELECT last_receipt, checkpoint, knows_checkpoint, receipt, table_name, page.id, updated_at, payload
  FROM store LEFT JOIN LATERAL (
    SELECT *, sum(size) OVER (ORDER BY receipt RANGE BETWEEN UNBOUNDED PRECEDING AND 1 PRECEDING) AS size_before
    FROM (
      SELECT * FROM records WHERE store_id = store.id AND receipt > $3
      ORDER BY receipt, position LIMIT ${MOST_RECORDS_ON_A_PAGE}
    ) AS unread
  ) AS page ON coalesce(size_before, 0) < ${PAGE_BYTES}
  ORDER BY receipt, position`;

interface PageRow {
  last_receipt: string;
  checkpoint: string;
  knows_checkpoint: boolean;
  receipt: string | null;
  table_name: string;
  id: string;
  updated_at: string;
  payload: Buffer;
}

export async function readPage(pool: Pool, caller: Caller, since: number): Promise<Page> {
  const { rows } = await pool.query<PageRow>(READ_PAGE, [caller.tokenHash, caller.checkpoint, since]);
  const last = rows.at(-1);
  if (caller.checkpoint && !last?.knows_checkpoint) throw unknownCheckpoint();
  if (!last) return { records: [], cursor: FIRST_CURSOR, hasMore: false, checkpoint: null };

  const cursor = last.receipt ?? last.last_receipt;
  return {
    records: rows
      .filter((row) => row.receipt !== null)
      .map((row) => ({
        table: row.table_name,
        id: row.id,
        updatedAt: row.updated_at,
        payload: row.payload.toString('base64'),
      })),
    cursor: new Date(Number(cursor)).toISOString(),
    hasMore: cursor !== last.last_receipt,
    checkpoint: last.checkpoint,
  };
}
