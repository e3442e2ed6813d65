import { i18n } from '../../i18n';
import type { AppCore } from '../appCore';
import { Refusal } from '../describeFailure';
import { changePreferences } from '../preferencesStore';
import { showToast } from '../toastStore';
import { createLockStore, withoutLocking } from './lockStore';

function isOwner(app: AppCore, purpose: 'unlock' | 'turnOn' | 'turnOff'): Promise<boolean> {
  const prompt = { promptMessage: i18n.t(`lock.prompt.${purpose}`), cancelLabel: i18n.t('common.cancel') };
  return withoutLocking(app, () => app.services.phoneLock.recognisesOwner(prompt));
}

async function setLock(app: AppCore, appLock: boolean): Promise<void> {
  await changePreferences(app, { appLock });
  await app.services.phoneLock.hideInTaskSwitcher(appLock);
}

export async function unlock(app: AppCore): Promise<void> {
  const { setState } = app.store(createLockStore);
  if (await app.services.phoneLock.hasPasscode()) {
    if (await isOwner(app, 'unlock')) setState({ locked: false });
    return;
  }

  // Whoever removed the passcode had to know it, and now there is nothing left to ask for.
  setState({ locked: false });
  showToast(app, { message: i18n.t('lock.passcodeRemoved'), isFailure: true });
  await setLock(app, false);
}

export async function switchLock(app: AppCore, on: boolean): Promise<void> {
  const hasPasscode = await app.services.phoneLock.hasPasscode();
  if (on && !hasPasscode) throw new Refusal(i18n.t('lock.needsPasscode'));
  if (!hasPasscode || (await isOwner(app, on ? 'turnOn' : 'turnOff'))) await setLock(app, on);
}
