import { useCallback } from 'react';
import { newRecoveryCode, type RecoveryCode } from '../../sync/recoveryCode';
import { useApp, type AppCore } from '../appCore';
import { useLiveQuery, type Loadable } from '../useLiveQuery';

const SECRET_KEY = 'recoveryCode';
const NO_TABLES = [] as const;

export function readRecoveryCode({ services }: AppCore): Promise<RecoveryCode | null> {
  return services.secrets.getItem(SECRET_KEY);
}

export function writeRecoveryCode({ services }: AppCore, code: RecoveryCode): Promise<void> {
  return services.secrets.setItem(SECRET_KEY, code);
}

/** A new code is kept before it is shown, so that what the mediator writes down holds even if they stop there. */
export async function ownRecoveryCode(app: AppCore): Promise<RecoveryCode> {
  const known = await readRecoveryCode(app);
  if (known) return known;
  const code = newRecoveryCode(app.services.random);
  await writeRecoveryCode(app, code);
  return code;
}

export function useOwnRecoveryCode(): Loadable<RecoveryCode> {
  const app = useApp();
  const read = useCallback(() => ownRecoveryCode(app), [app]);
  return useLiveQuery(NO_TABLES, read);
}
