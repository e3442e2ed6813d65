import { createStore } from 'zustand';
import { dayOf } from '../../domain/day';
import type { Instant } from '../../domain/row';
import { i18n } from '../../i18n';
import type { PickedFile } from '../../services/fileExchange';
import { deriveKeys } from '../../sync/keys';
import type { RecoveryCode } from '../../sync/recoveryCode';
import { BackupError, readBackupHeader, restoreBackup } from '../../sync/restoreBackup';
import { writeBackup } from '../../sync/writeBackup';
import type { AppCore } from '../appCore';
import { Refusal } from '../describeFailure';
import { pickFile, shareFile } from '../exchangeActions';
import { showToast } from '../toastStore';
import { readRecoveryCode, recoveryCodeInUse, writeRecoveryCode } from './recoveryCode';
import { createSyncStore, saveSyncStatus } from './syncStore';

export interface BackupWork {
  step: 'writing' | 'restoring';
  /** From 0 to 1. */
  share: number;
}

export interface ChosenBackup {
  file: PickedFile;
  createdAt: Instant;
  opensWith(code: RecoveryCode): boolean;
  /** This phone's code, if that opens the backup. */
  knownCode: RecoveryCode | null;
}

export function createBackupStore() {
  return createStore<{ work: BackupWork | null }>(() => ({ work: null }));
}

async function withProgress<T>(
  app: AppCore,
  step: BackupWork['step'],
  work: (onProgress: (share: number) => void) => Promise<T>,
): Promise<T> {
  const { setState } = app.store(createBackupStore);
  const onProgress = (share: number) => setState({ work: { step, share } });
  onProgress(0);
  try {
    return await work(onProgress);
  } finally {
    setState({ work: null });
  }
}

function explain(error: unknown): never {
  throw error instanceof BackupError ? new Refusal(i18n.t(`sync.backup.fault.${error.fault}`)) : error;
}

export async function shareBackup(app: AppCore, code: RecoveryCode): Promise<void> {
  const { db, services } = app;
  const keys = deriveKeys(code);
  const now = services.clock.now();
  await shareFile(app, {
    name: `Mutabik-yedek-${dayOf(now)}.mutabik`,
    mimeType: 'application/octet-stream',
    write: (append) =>
      withProgress(app, 'writing', (onProgress) =>
        writeBackup({ db, keys, random: services.random, now, onProgress }, append),
      ),
  });
  await saveSyncStatus(app, { backedUpAt: now.toISOString() });
}

/** Null if the mediator backs out. */
export async function chooseBackup(app: AppCore): Promise<ChosenBackup | null> {
  const file = await pickFile(app);
  if (!file) return null;
  const { createdAt, fingerprint } = await readBackupHeader(file).catch(explain);
  const opensWith = (code: RecoveryCode) => deriveKeys(code).fingerprint === fingerprint;
  const ownCode = await readRecoveryCode(app);
  return { file, createdAt, opensWith, knownCode: ownCode && opensWith(ownCode) ? ownCode : null };
}

export async function restoreChosenBackup(
  app: AppCore,
  { file, createdAt }: ChosenBackup,
  code: RecoveryCode,
): Promise<void> {
  const { inTurn, enabled } = app.store(createSyncStore).getState();
  const run = { db: app.db, keys: deriveKeys(code), now: app.services.clock.now() };
  const changes = await withProgress(app, 'restoring', (onProgress) =>
    inTurn(() => restoreBackup({ ...run, onProgress }, file)),
  ).catch(explain);

  // A new phone takes over the backup's code, so that the mediator goes on with the one that they have written down.
  // Not while sync is on, which would then send every file to whoever else has that code.
  if (!enabled && !(await recoveryCodeInUse(app))) {
    await writeRecoveryCode(app, code);
    await saveSyncStatus(app, { backedUpAt: createdAt });
  }
  showToast(app, { message: i18n.t(changes > 0 ? 'sync.backup.restored' : 'sync.backup.nothingNew') });
}
