import { addMinutes } from 'date-fns/addMinutes';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { phoneWithAgreement } from '../../../test/support/versions';
import { CODE } from '../../../test/sync/codes';
import { labelVersions } from '../../domain/labelVersions';
import { importVersion } from '../documents/importVersion';
import { printVersion, shareVersion } from '../documents/shareVersion';
import { askForPermission } from '../reminders/notificationActions';
import { chooseBackup, shareBackup } from '../sync/backupStore';
import { followLock } from './followLock';
import { switchLock, unlock } from './lockActions';
import { createLockStore, withoutLocking } from './lockStore';

/** The lock is on and open. From here on the owner is not recognised, so an app that locks stays locked. */
async function unlockedPhone() {
  const { app, services, document, versions } = await phoneWithAgreement('Metin');
  followLock(app);
  await switchLock(app, true);
  services.phoneLock.heldBy = 'stranger';

  async function leaveFor(minutes) {
    services.lifecycle.become('background');
    services.clock.set(addMinutes(services.clock.now(), minutes));
    services.lifecycle.become('active');
    await nextTurn();
  }
  const isLocked = () => app.store(createLockStore).getState().locked;
  return { app, services, document, version: labelVersions(versions)[0], leaveFor, isLocked };
}

test('leaving the app locks it, however briefly', async () => {
  const { leaveFor, isLocked } = await unlockedPhone();

  await leaveFor(0);

  expect(isLocked()).toBe(true);
});

test('pulling down the notification centre does not', async () => {
  const { services, isLocked } = await unlockedPhone();

  services.lifecycle.become('inactive');
  services.lifecycle.become('active');

  expect(isLocked()).toBe(false);
});

test.each([
  ['sharing a document', 'fileExchange', 'share', ({ app, version }) => shareVersion(app, version)],
  ['picking an edited version', 'fileExchange', 'pick', ({ app, document }) => importVersion(app, document)],
  ['printing', 'printer', 'print', ({ app, version }) => printVersion(app, version)],
  ['sharing a backup', 'fileExchange', 'share', ({ app }) => shareBackup(app, CODE)],
  ['picking a backup', 'fileExchange', 'pick', ({ app }) => chooseBackup(app)],
  ['the permission prompt', 'notifications', 'askPermission', ({ app }) => askForPermission(app)],
  ['the passcode prompt', 'phoneLock', 'recognisesOwner', ({ app }) => switchLock(app, false)],
])('returning from %s does not lock the app', async (_errand, service, method, start) => {
  const phone = await unlockedPhone();
  const goAway = jest.spyOn(phone.services[service], method).mockImplementation(() => phone.leaveFor(5));

  await start(phone);

  expect(goAway).toHaveBeenCalled();
  expect(phone.isLocked()).toBe(false);
});

test('an errand that answers just before the app is back in front still counts', async () => {
  const { app, services, isLocked } = await unlockedPhone();

  await withoutLocking(app, async () => services.lifecycle.become('background'));
  services.lifecycle.become('active');

  expect(isLocked()).toBe(false);
});

test('an errand of over five minutes locks the app', async () => {
  const { app, leaveFor, isLocked } = await unlockedPhone();

  await withoutLocking(app, () => leaveFor(6));

  expect(isLocked()).toBe(true);
});

test('so does one during which the clock was set back', async () => {
  const { app, leaveFor, isLocked } = await unlockedPhone();

  await withoutLocking(app, () => leaveFor(-60));

  expect(isLocked()).toBe(true);
});

test('an errand that failed excuses no later absence', async () => {
  const { app, leaveFor, isLocked } = await unlockedPhone();
  await withoutLocking(app, () => Promise.reject(new Error('ENOSPC'))).catch(() => {});

  await leaveFor(1);

  expect(isLocked()).toBe(true);
});

test('nor does one that the phone never answered', async () => {
  const { app, services, leaveFor, isLocked } = await unlockedPhone();
  withoutLocking(app, () => new Promise(() => {}));
  services.clock.set(addMinutes(services.clock.now(), 6));

  await leaveFor(1);

  expect(isLocked()).toBe(true);
});

test('backing out of Android’s passcode screen neither opens the app nor asks again', async () => {
  const { app, services, leaveFor, isLocked } = await unlockedPhone();
  await leaveFor(1);
  const prompt = jest
    .spyOn(services.phoneLock, 'recognisesOwner')
    .mockImplementationOnce(() => leaveFor(0).then(() => false));

  await unlock(app);

  expect(isLocked()).toBe(true);
  expect(prompt).toHaveBeenCalledTimes(1);
});
