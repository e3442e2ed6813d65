import { useCallback } from 'react';
import { newRecoveryCode, type RecoveryCode } from '../../sync/recoveryCode';
import { useApp, type AppCore } from '../appCore';
import { useLiveQuery, type Loadable } from '../useLiveQuery';
import { createSyncStore, saveSyncStatus } from './syncStore';

const SECRET_KEY = 'recoveryCode';
const NO_TABLES = [] as const;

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
  // If the secure store lost an earlier code, sync must not carry on under a new one, apart from the other phones.
  await saveSyncStatus(app, { enabled: false, syncedAt: null, backedUpAt: null });
  const code = newRecoveryCode(app.services.random);
  await writeRecoveryCode(app, code);
  return code;
}

export function useOwnRecoveryCode(): Loadable<RecoveryCode> {
  const app = useApp();
  const read = useCallback(() => ownRecoveryCode(app), [app]);
  return useLiveQuery(NO_TABLES, read);
}
