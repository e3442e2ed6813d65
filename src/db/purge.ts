import type { Instant } from '../domain/row';
import { files } from './files';
import { FILE_TABLES } from './fileTables';
import type { Change, Transaction } from './transaction';

export async function purgeRowsOfFile(transaction: Transaction, fileId: string): Promise<void> {
  for (const table of FILE_TABLES) {
    const rows = await transaction.all<{ id: string }>(`SELECT id FROM ${table.name} WHERE fileId = ?`, [
      fileId,
    ]);
    const ids = rows.map(({ id }) => id);
    if (ids.length > 0) await transaction.purge(table, ids);
  }
}

export async function purgeFile(transaction: Transaction, fileId: string): Promise<void> {
  await purgeRowsOfFile(transaction, fileId);
  await transaction.remove(files, fileId);
}

/**
 * Trash gets 30 days from when it arrives, here or at the server. Otherwise a wrong clock, or a month offline, would
 * purge a file before the other phone had shown it in its trash.
 */
export function noteTrashArrivals(transaction: Transaction, arrived: Change[], now: Date): Promise<void> {
  const fileIds = arrived.filter(({ table }) => table === files.name).map(({ id }) => id);
  return transaction.run(
    `INSERT OR REPLACE INTO trashArrivals
     SELECT id, ? FROM files WHERE status = 'trashed' AND id IN (SELECT value FROM json_each(?))`,
    [now.toISOString(), JSON.stringify(fileIds)],
  );
}

export async function purgeTrashedUpTo(transaction: Transaction, cutOff: Instant): Promise<void> {
  const due = await transaction.all<{ id: string }>(
    `SELECT id FROM files WHERE status = 'trashed' AND statusSince <= ?
       AND id NOT IN (SELECT fileId FROM trashArrivals WHERE arrivedAt > ?)`,
    [cutOff, cutOff],
  );
  for (const { id } of due) {
    await purgeRowsOfFile(transaction, id);
    // Stamped as of its trashing, since the mediator has decided nothing about it since.
    await transaction.unseed(files, [id]);
  }
}
