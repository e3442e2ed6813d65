import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler } from 'react-native';
import { launch, meanwhile, tap, typeInto } from '../../../test/support/screens';
import { givenFile, openTestApp } from '../../../test/support/testApp';
import { changePreferences } from '../../stores/preferencesStore';
import { showToast } from '../../stores/toastStore';

async function launchWithLock(phoneLock = {}) {
  const app = await openTestApp();
  await givenFile(app);
  await changePreferences(app, { appLock: true });
  Object.assign(app.services.phoneLock, phoneLock);
  return launch(app.services);
}

async function handToStranger({ services }) {
  await meanwhile(() => services.lifecycle.become('background'));
  services.phoneLock.heldBy = 'stranger';
  await meanwhile(() => services.lifecycle.become('active'));
}

async function unlockAsOwner({ services }) {
  services.phoneLock.heldBy = 'owner';
  await tap('Kilidi aç');
}

test('a new install has no lock', async () => {
  await handToStranger(await launch());

  expect(screen.getByText('Henüz dosya yok')).toBeOnTheScreen();
});

test('the owner is let in at the start without a tap', async () => {
  await launchWithLock();

  expect(screen.getByText('2027/41')).toBeOnTheScreen();
});

test('anyone else sees only the lock', async () => {
  await launchWithLock({ heldBy: 'stranger' });

  expect(screen.getByText('Mutabık kilitli')).toBeOnTheScreen();
  expect(screen.queryByText('2027/41')).not.toBeOnTheScreen();
});

test('nothing shows while the phone is still asking', async () => {
  await launchWithLock({ recognisesOwner: () => new Promise(() => {}) });

  expect(screen.queryByText('2027/41')).not.toBeOnTheScreen();
});

test('a prompt that fails leaves the app locked', async () => {
  await launchWithLock({ recognisesOwner: () => Promise.reject(new Error('No activity')) });

  expect(screen.getByRole('button', { name: 'Kilidi aç' })).toBeOnTheScreen();
});

test('the app is hidden in the task switcher from the start', async () => {
  const { services } = await launchWithLock();

  expect(services.phoneLock.hiddenInTaskSwitcher).toBe(true);
});

test('the screen is covered as the app is left, so that the first frame on return shows nothing', async () => {
  const { services } = await launchWithLock();

  await meanwhile(() => services.lifecycle.become('background'));

  expect(screen.queryByText('2027/41')).not.toBeOnTheScreen();
});

test('with a sheet open under the lock, a screen reader finds only the unlock button', async () => {
  const app = await launchWithLock();
  await tap('Filtrele');

  await handToStranger(app);

  expect(screen.getByRole('button')).toHaveAccessibleName('Kilidi aç');
});

test('a toast is neither shown nor spoken until the app is unlocked', async () => {
  const app = await launchWithLock({ heldBy: 'stranger' });

  await meanwhile(() => showToast(app, { message: 'Kemal Misal silindi' }));
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalledWith('Kemal Misal silindi');
  expect(screen.queryByText('Kemal Misal silindi')).not.toBeOnTheScreen();

  await unlockAsOwner(app);
  expect(screen.getByText('Kemal Misal silindi')).toBeOnTheScreen();
});

test('what was being typed is still there after unlocking', async () => {
  const app = await launchWithLock();
  await tap('Yeni dosya');
  await typeInto('Büro dosya no', '2027/5');
  const field = screen.getByLabelText('Büro dosya no');

  await handToStranger(app);
  await unlockAsOwner(app);

  expect(field).toBeOnTheScreen();
});

test('Android’s back button leaves the app, and does not reach the screens under the lock', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const exitApp = jest.spyOn(BackHandler, 'exitApp');
  await launchWithLock({ heldBy: 'stranger' });

  const [, newestListener] = addListener.mock.lastCall;

  expect(newestListener()).toBe(true);
  expect(exitApp).toHaveBeenCalled();
});

test('a phone whose passcode was removed lets the mediator in, and says that the lock is gone', async () => {
  await launchWithLock({ passcodeIsSet: false });

  expect(screen.getByText('2027/41')).toBeOnTheScreen();
  expect(screen.getByText(/uygulama kilidi de kaldırıldı/)).toBeOnTheScreen();
});
