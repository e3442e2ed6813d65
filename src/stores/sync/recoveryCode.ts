import { useCallback } from 'react';
import { i18n } from '../../i18n';
import { newRecoveryCode, type RecoveryCode } from '../../sync/recoveryCode';
import { useApp, type AppCore } from '../appCore';
import { Refusal } from '../describeFailure';
import { NO_TABLES, useLiveQuery, type Loadable } from '../useLiveQuery';
import { createSyncStore, saveSyncStatus } from './syncStore';

const SECRET_KEY = 'recoveryCode';

/** Sync is on and has no code: the system's own backup brings the database to a new phone, but not the secure store. */
export class CodeLostError extends Refusal {
  constructor() {
    super(i18n.t('sync.failure.noCode'));
  }
}

export function readRecoveryCode({ services }: AppCore): Promise<RecoveryCode | null> {
  return services.secrets.getItem(SECRET_KEY);
}

export function writeRecoveryCode({ services }: AppCore, code: RecoveryCode): Promise<void> {
  return services.secrets.setItem(SECRET_KEY, code);
}

/** The phone's code, once it has been used: only then has the mediator said that they wrote it down. */
export async function recoveryCodeInUse(app: AppCore): Promise<RecoveryCode | null> {
  const { enabled, syncedAt, backedUpAt } = app.store(createSyncStore).getState();
  return enabled || syncedAt || backedUpAt ? readRecoveryCode(app) : null;
}

/** A new code is stored before it is shown, so that what the mediator writes down holds even if they stop there. */
async function ownRecoveryCode(app: AppCore): Promise<RecoveryCode> {
  const known = await readRecoveryCode(app);
  if (known) return known;
  if (app.store(createSyncStore).getState().enabled) throw new CodeLostError();
  // Whatever was synced or backed up before was under a code that the secure store has lost.
  await saveSyncStatus(app, { syncedAt: null, backedUpAt: null });
  const code = newRecoveryCode(app.services.random);
  await writeRecoveryCode(app, code);
  return code;
}

export function useOwnRecoveryCode(): Loadable<RecoveryCode> {
  const app = useApp();
  const read = useCallback(() => ownRecoveryCode(app), [app]);
  return useLiveQuery(NO_TABLES, read);
}
