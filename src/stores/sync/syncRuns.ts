import { countEntries } from '../../db/ledgerBatches';
import { i18n } from '../../i18n';
import { ServerUnreachableError } from '../../sync/httpSyncServer';
import { deriveKeys, type Keys } from '../../sync/keys';
import { ServerRefusal, type SyncServer } from '../../sync/protocol';
import { syncOnce, type SyncProgress } from '../../sync/syncOnce';
import type { AppCore } from '../appCore';
import { describeFailure, Refusal } from '../describeFailure';
import { purgeOldTrash } from '../fileActions';
import { CodeLostError, readRecoveryCode } from './recoveryCode';
import { createSyncStore, saveSyncStatus } from './syncStore';

const DELAY_AFTER_CHANGE_MS = 5_000;

export async function serverAccess(app: AppCore): Promise<{ server: SyncServer; keys: Keys }> {
  const server = app.services.syncServer;
  if (!server) throw new Refusal(i18n.t('sync.failure.refused'));
  const code = await readRecoveryCode(app);
  if (!code) throw new CodeLostError();
  return { server, keys: deriveKeys(code) };
}

function describeSyncFailure(error: unknown): string {
  if (error instanceof ServerUnreachableError) return i18n.t('sync.failure.unreachable');
  if (!(error instanceof ServerRefusal)) return describeFailure(error);
  return i18n.t(error.status === 413 ? 'sync.failure.full' : 'sync.failure.refused');
}

function maySync(app: AppCore): boolean {
  const { enabled, erasing } = app.store(createSyncStore).getState();
  return enabled && !erasing;
}

async function run(app: AppCore): Promise<void> {
  const { db, services } = app;
  const { setState } = app.store(createSyncStore);

  function beforeRequest(progress: SyncProgress) {
    if (!maySync(app)) throw new Error('Sync was turned off');
    setState({ progress });
  }

  try {
    await syncOnce({ db, services, beforeRequest, ...(await serverAccess(app)) });
    // Only now is it known that no other phone has restored these files.
    await purgeOldTrash(app);
    await saveSyncStatus(app, { syncedAt: services.clock.now().toISOString() });
    setState({ progress: null, failure: null, needsCode: false });
  } catch (error) {
    const failure = maySync(app) ? describeSyncFailure(error) : null;
    setState({ progress: null, failure, needsCode: error instanceof CodeLostError });
  }
}

/** Never rejects: a failure goes to the store, and from there to the banner. */
export async function syncNow(app: AppCore): Promise<void> {
  const { inSharedTurn } = app.store(createSyncStore).getState();
  if (maySync(app)) await inSharedTurn(() => run(app));
}

/** Syncs now, on each return to the app, and soon after a change. Returns the way to stop. */
export function keepInSync(app: AppCore): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  // What a run brings is a change too, but leaves nothing to send.
  async function sendChanges() {
    clearTimeout(timer);
    timer = undefined;
    if (maySync(app) && (await countEntries(app.db, 'unsent')) > 0) await syncNow(app);
  }

  const stopWatching = app.db.onChange(() => {
    if (maySync(app)) timer ??= setTimeout(sendChanges, DELAY_AFTER_CHANGE_MS);
  });
  const stopListening = app.services.lifecycle.onChange((state) => {
    if (state === 'active') void syncNow(app);
    // Timers stand still in the background, where the last edit would wait until the app is opened again.
    if (state === 'background') void sendChanges();
  });
  void syncNow(app);

  return () => {
    clearTimeout(timer);
    stopWatching();
    stopListening();
  };
}
