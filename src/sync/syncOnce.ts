import type { Database } from '../db/database';
import type { LedgerEntry } from '../db/ledger';
import { countEntries, nextUnsentBatch } from '../db/ledgerBatches';
import { noteTrashArrivals } from '../db/purge';
import { changeSyncState, forgetServer, markSent, readSyncState } from '../db/syncState';
import { clearUnreadable, noteUnreadable, retryUnreadableAfterUpdate } from '../db/unreadableRecords';
import type { Services } from '../services/services';
import { openInSlices, sealInSlices } from './inSlices';
import type { Keys } from './keys';
import { mergeArrivals } from './mergeArrivals';
import { ServerRefusal, type SyncServer } from './protocol';
import { outgoingStamp } from './sealing';

export type SyncProgress =
  { step: 'receiving'; done: number } | { step: 'sending'; done: number; total: number };

interface SyncRun {
  db: Database;
  services: Pick<Services, 'clock' | 'random'>;
  server: SyncServer;
  keys: Keys;
  /** Called before each request. It may throw, to end the run there. */
  beforeRequest?(progress: SyncProgress): void;
}

async function pull({ db, services, server, keys, beforeRequest }: SyncRun): Promise<void> {
  let done = 0;
  let position = await readSyncState(db);
  for (;;) {
    beforeRequest?.({ step: 'receiving', done });
    const { records, cursor, checkpoint, hasMore } = await server.pull(
      keys.token,
      position.checkpoint,
      position.cursor,
    );
    const { opened, unreadable } = await openInSlices(keys, records);
    position = await db.write(async (transaction) => {
      await changeSyncState(transaction, { cursor, checkpoint });
      await mergeArrivals(transaction, opened, 'server', services.clock.now());
      await clearUnreadable(transaction, records);
      await noteUnreadable(transaction, unreadable);
      return readSyncState(transaction);
    });
    done += records.length;

    const wasRewound = position.cursor !== cursor;
    if (!hasMore && !wasRewound) return;
  }
}

/** Returns false if another phone has uploaded since the last pull. */
async function push(run: SyncRun, batch: LedgerEntry[], progress: SyncProgress): Promise<boolean> {
  const { db, services, server, keys, beforeRequest } = run;
  const records = await sealInSlices(keys, services.random, batch);
  const position = await readSyncState(db);
  beforeRequest?.(progress);
  const { previousCursor, cursor, checkpoint } = await server.push(keys.token, position.checkpoint, records);
  const isUpToDate = previousCursor === position.cursor;
  const sent = batch.map((entry) => ({
    table: entry.table,
    id: entry.id,
    updatedAt: entry.updatedAt,
    serverStamp: outgoingStamp(entry),
  }));

  await db.write(async (transaction) => {
    await changeSyncState(transaction, isUpToDate ? { cursor, checkpoint } : { checkpoint });
    await markSent(transaction, sent);
    await noteTrashArrivals(transaction, batch, services.clock.now());
    await clearUnreadable(transaction, records);
  });
  return isUpToDate;
}

/** Pulling first means that the phone never sends what has already lost, such as a file that was purged meanwhile. */
async function pullThenPush(run: SyncRun): Promise<void> {
  await pull(run);
  const unsentAtFirst = await countEntries(run.db, 'unsent');
  if (unsentAtFirst === 0) return;

  let done = 0;
  for (;;) {
    // Read in a transaction, so that a version saved just now cannot be taken without its bytes.
    const batch = await run.db.write(nextUnsentBatch);
    if (batch.length === 0) return;
    const total = Math.max(unsentAtFirst, done + batch.length);
    const isUpToDate = await push(run, batch, { step: 'sending', done, total });
    if (!isUpToDate) await pull(run);
    done += batch.length;
  }
}

/** Brings the phone and the server level. Runs on one database must not overlap with each other or with a restore. */
export async function syncOnce(run: SyncRun): Promise<void> {
  await run.db.write(retryUnreadableAfterUpdate);
  try {
    await pullThenPush(run);
  } catch (error) {
    const serverLostUploads = error instanceof ServerRefusal && error.status === 409;
    if (!serverLostUploads) throw error;
    await run.db.write(forgetServer);
    await pullThenPush(run);
  }
}
