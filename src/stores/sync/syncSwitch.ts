import { forgetServer } from '../../db/syncState';
import { i18n } from '../../i18n';
import type { RecoveryCode } from '../../sync/recoveryCode';
import type { AppCore } from '../appCore';
import { Refusal } from '../describeFailure';
import { showToast } from '../toastStore';
import { writeRecoveryCode } from './recoveryCode';
import { serverAccess, syncNow } from './syncRuns';
import { createSyncStore, saveSyncStatus } from './syncStore';

/** With the phone's own code or another phone's. The first run goes on after this has returned. */
export async function turnSyncOn(app: AppCore, code: RecoveryCode): Promise<void> {
  const { getState, setState } = app.store(createSyncStore);
  await getState().inTurn(async () => {
    await writeRecoveryCode(app, code);
    await app.db.write(forgetServer);
    setState({ failure: null, needsCode: false });
    await saveSyncStatus(app, { enabled: true, syncedAt: null });
  });
  void syncNow(app);
}

export function turnSyncOff(app: AppCore): Promise<void> {
  return saveSyncStatus(app, { enabled: false });
}

/** If the copy cannot be erased sync stays on, so that the mediator can try again. */
export async function turnSyncOffAndErase(app: AppCore): Promise<void> {
  const { getState, setState } = app.store(createSyncStore);
  const { server, keys } = await serverAccess(app);
  setState({ erasing: true });
  try {
    await getState()
      .inTurn(() => server.erase(keys.token))
      .catch((cause: unknown) => {
        throw new Refusal(i18n.t('sync.turnOff.notErased'), { cause });
      });
    await turnSyncOff(app);
  } finally {
    setState({ erasing: false });
  }
  showToast(app, { message: i18n.t('sync.turnOff.erased') });
}
