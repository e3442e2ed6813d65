import { createStore } from 'zustand';
import { changeSyncState, readSyncState, type SyncState } from '../../db/syncState';
import { countUnreadable } from '../../db/unreadableRecords';
import { createQueue } from '../../domain/queue';
import type { Instant } from '../../domain/row';
import { createSharedTurn } from '../../domain/sharedTurn';
import type { SyncProgress } from '../../sync/syncOnce';
import { useAppStore, type AppCore } from '../appCore';

interface SyncStatus {
  enabled: boolean;
  syncedAt: Instant | null;
  backedUpAt: Instant | null;
  /** How many of the server's records this phone could not open. */
  unreadable: number;
  /** Null between runs. */
  progress: SyncProgress | null;
  /** Why the last run failed, in the mediator's words. */
  failure: string | null;
  /** It failed because the phone has lost its recovery code. */
  needsCode: boolean;
}

interface SyncStoreState extends SyncStatus {
  /** A sync, a restore and a change of code each assume that the others are not running. */
  inTurn<T>(work: () => Promise<T>): Promise<T>;
  inSharedTurn(run: () => Promise<void>): Promise<void>;
  /** The server's copy is about to be erased, so no run may go on filling it. */
  erasing: boolean;
}

export function createSyncStore() {
  const inTurn = createQueue();
  return createStore<SyncStoreState>(() => ({
    enabled: false,
    syncedAt: null,
    backedUpAt: null,
    unreadable: 0,
    progress: null,
    failure: null,
    needsCode: false,
    inTurn,
    inSharedTurn: createSharedTurn(inTurn),
    erasing: false,
  }));
}

export function useSyncStatus(): SyncStatus {
  return useAppStore(createSyncStore, (state) => state);
}

export async function loadSyncStatus(app: AppCore): Promise<void> {
  const { enabled, syncedAt, backedUpAt } = await readSyncState(app.db);
  app
    .store(createSyncStore)
    .setState({ enabled, syncedAt, backedUpAt, unreadable: await countUnreadable(app.db) });
}

export async function saveSyncStatus(app: AppCore, fields: Partial<SyncState>): Promise<void> {
  await app.db.write((transaction) => changeSyncState(transaction, fields));
  await loadSyncStatus(app);
}
