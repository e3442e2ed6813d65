import type { Row } from '../domain/row';
import { readEntries, type LedgerEntry } from './ledger';
import type { Reader, SqlValue } from './sql';
import { SYNCED_TABLES } from './syncedTables';
import type { Table } from './table';

/** Keeps memory flat, and an upload within its 20 seconds on a line of 200 kbit/s. */
const BATCH_BYTES = 250_000;

/** About what sealing and labelling add to a row. */
const ENTRY_OVERHEAD_BYTES = 250;

interface Selection {
  from: string;
  where: string;
  param: SqlValue;
}

/** Left to itself, SQLite walks the whole ledger for each batch. */
function unsent(deleted: boolean): Selection {
  return { from: 'ledger INDEXED BY ledgerUnsent', where: 'unsent AND deleted = ?', param: Number(deleted) };
}

function after(id: string): Selection {
  return { from: 'ledger', where: 'id > ?', param: id };
}

/** The first entries of a selection, by id, until `room` is used up. Room left over means that there are no more. */
async function takeEntries(
  reader: Reader,
  table: Table<Row>,
  { from, where, param }: Selection,
  room: number,
) {
  const candidates = await reader.all<{ id: string; size: number | null }>(
    `SELECT id, length(data) + ${table.hasBytes ? 'length(bytes)' : 0} AS size
     FROM ${from} LEFT JOIN ${table.name} USING (id)
     WHERE tableName = ? AND ${where} ORDER BY id LIMIT ?`,
    [table.name, param, Math.ceil(room / ENTRY_OVERHEAD_BYTES)],
  );
  const ids: string[] = [];
  let roomLeft = room;
  for (const { id, size } of candidates) {
    if (roomLeft <= 0) break;
    ids.push(id);
    roomLeft -= (size ?? 0) + ENTRY_OVERHEAD_BYTES;
  }
  return { entries: ids.length > 0 ? await readEntries(reader, table, ids) : [], roomLeft };
}

async function takeUnsent(reader: Reader, deleted: boolean): Promise<LedgerEntry[]> {
  const batch: LedgerEntry[] = [];
  let room = BATCH_BYTES;
  for (const table of SYNCED_TABLES) {
    if (room <= 0) break;
    const taken = await takeEntries(reader, table, unsent(deleted), room);
    batch.push(...taken.entries);
    room = taken.roomLeft;
  }
  return batch;
}

/** Deletions go first and alone: a server that is full still takes them, and then has room. */
export async function nextUnsentBatch(reader: Reader): Promise<LedgerEntry[]> {
  const deletions = await takeUnsent(reader, true);
  return deletions.length > 0 ? deletions : takeUnsent(reader, false);
}

export async function forEachBatch(
  reader: Reader,
  visit: (batch: LedgerEntry[]) => Promise<void>,
): Promise<void> {
  for (const table of SYNCED_TABLES) {
    let lastId: string | undefined = '';
    while (lastId !== undefined) {
      const { entries } = await takeEntries(reader, table, after(lastId), BATCH_BYTES);
      if (entries.length > 0) await visit(entries);
      lastId = entries.at(-1)?.id;
    }
  }
}

export async function countEntries(reader: Reader, which: 'all' | 'unsent'): Promise<number> {
  const [row] = await reader.all<{ count: number }>(
    `SELECT count(*) AS count FROM ledger ${which === 'unsent' ? 'WHERE unsent' : ''}`,
  );
  return row?.count ?? 0;
}
