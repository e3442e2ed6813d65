import type { SyncRecord } from '../sync/protocol';
import { MIGRATIONS } from './migrations';
import type { Reader } from './sql';
import { rewind } from './syncState';
import type { Transaction } from './transaction';
import { upsert } from './upsert';

const labelOf = ({ table, id }: SyncRecord) => `${table}/${id}`;

export function noteUnreadable(transaction: Transaction, records: SyncRecord[]): Promise<void> {
  const rows = records.map((record) => ({ label: labelOf(record), databaseVersion: MIGRATIONS.length }));
  return upsert(transaction, 'unreadableRecords', rows);
}

/** For readable records, which have taken the place of whatever the server held under their labels. */
export function clearUnreadable(transaction: Transaction, records: SyncRecord[]): Promise<void> {
  return transaction.run('DELETE FROM unreadableRecords WHERE label IN (SELECT value FROM json_each(?))', [
    JSON.stringify(records.map(labelOf)),
  ]);
}

/** What an earlier release could not store, this one may. */
export async function retryUnreadableAfterUpdate(transaction: Transaction): Promise<void> {
  const earlier = await transaction.all(
    'DELETE FROM unreadableRecords WHERE databaseVersion < ? RETURNING label',
    [MIGRATIONS.length],
  );
  if (earlier.length > 0) await rewind(transaction);
}

export async function countUnreadable(reader: Reader): Promise<number> {
  const [row] = await reader.all<{ count: number }>('SELECT count(*) AS count FROM unreadableRecords');
  return row?.count ?? 0;
}
