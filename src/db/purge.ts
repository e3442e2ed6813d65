import type { Instant } from '../domain/row';
import { files } from './files';
import { FILE_TABLES } from './fileTables';
import type { Transaction } from './transaction';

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
  await transaction.purge(files, [fileId]);
}

export async function purgeTrashedUpTo(transaction: Transaction, cutOff: Instant): Promise<void> {
  const due = await transaction.all<{ id: string }>(
    `SELECT id FROM files WHERE status = 'trashed' AND statusSince <= ?`,
    [cutOff],
  );
  for (const { id } of due) await purgeFile(transaction, id);
}
