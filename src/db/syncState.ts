import type { Instant } from '../domain/row';
import { FIRST_CURSOR, type Checkpoint } from '../sync/protocol';
import type { LedgerEntry } from './ledger';
import type { Reader } from './sql';
import type { Transaction } from './transaction';

// Kept beside the rows and written with them, so that a run which is cut off can neither skip nor lose a record.

export interface SyncState {
  enabled: boolean;
  /** How far the phone has read the server's store. */
  cursor: Instant;
  checkpoint: Checkpoint;
  syncedAt: Instant | null;
  backedUpAt: Instant | null;
}

export async function readSyncState(reader: Reader): Promise<SyncState> {
  const [stored] = await reader.all<{ data: string }>('SELECT data FROM syncState');
  const fields = JSON.parse(stored?.data ?? '{}') as Partial<SyncState>;
  return {
    enabled: false,
    cursor: FIRST_CURSOR,
    checkpoint: null,
    syncedAt: null,
    backedUpAt: null,
    ...fields,
  };
}

export function changeSyncState(transaction: Transaction, fields: Partial<SyncState>): Promise<void> {
  return transaction.run('UPDATE syncState SET data = json_patch(data, ?)', [JSON.stringify(fields)]);
}

/** Makes the next pull read the whole store again. */
export function rewind(transaction: Transaction): Promise<void> {
  return changeSyncState(transaction, { cursor: FIRST_CURSOR });
}

/** Counts every row as unsent. The next pull shows which of them the server has, and only the others are sent. */
export async function forgetServer(transaction: Transaction): Promise<void> {
  await changeSyncState(transaction, { cursor: FIRST_CURSOR, checkpoint: null });
  await transaction.run('UPDATE ledger SET unsent = 1, serverStamp = NULL WHERE serverStamp IS NOT NULL');
  await transaction.run('DELETE FROM unreadableRecords');
}

/** A row that was edited while its earlier revision was on the way stays unsent. */
export function markSent(
  transaction: Transaction,
  sent: Pick<LedgerEntry, 'table' | 'id' | 'updatedAt' | 'serverStamp'>[],
): Promise<void> {
  return transaction.run(
    `UPDATE ledger SET unsent = updatedAt <> value ->> 'updatedAt', serverStamp = value ->> 'serverStamp'
     FROM json_each(?) WHERE tableName = value ->> 'table' AND ledger.id = value ->> 'id'`,
    [JSON.stringify(sent)],
  );
}
