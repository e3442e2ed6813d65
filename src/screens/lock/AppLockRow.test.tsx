import { screen } from '@testing-library/react-native';
import { launch, relaunch, tap, toggle } from '../../../test/support/screens';

const lockSwitch = () => screen.getByRole('switch', { name: 'Uygulama kilidi' });

async function openSettings() {
  const app = await launch();
  await tap('Ayarlar');
  return { app, phoneLock: app.services.phoneLock };
}

async function turnLockOn() {
  const phone = await openSettings();
  await toggle('Uygulama kilidi', true);
  return phone;
}

test('a lock that the owner turned on holds at the next start', async () => {
  const { app, phoneLock } = await turnLockOn();

  phoneLock.heldBy = 'stranger';
  await relaunch(app);

  expect(screen.getByText('Mutabık kilitli')).toBeOnTheScreen();
});

test('the app is hidden in the task switcher for as long as the lock is on', async () => {
  const { phoneLock } = await turnLockOn();
  expect(phoneLock.hiddenInTaskSwitcher).toBe(true);

  await toggle('Uygulama kilidi', false);
  expect(phoneLock.hiddenInTaskSwitcher).toBe(false);
});

test('only the owner can turn it on', async () => {
  const { phoneLock } = await openSettings();
  phoneLock.heldBy = 'stranger';

  await toggle('Uygulama kilidi', true);

  expect(lockSwitch()).not.toBeChecked();
});

test('only the owner can turn it off', async () => {
  const { phoneLock } = await turnLockOn();
  phoneLock.heldBy = 'stranger';

  await toggle('Uygulama kilidi', false);

  expect(lockSwitch()).toBeChecked();
});

test('a phone with no passcode is told to set one first', async () => {
  const { phoneLock } = await openSettings();
  phoneLock.passcodeIsSet = false;

  await toggle('Uygulama kilidi', true);

  expect(screen.getByText(/^Telefonunuzda ekran kilidi yok/)).toBeOnTheScreen();
  expect(lockSwitch()).not.toBeChecked();
});
