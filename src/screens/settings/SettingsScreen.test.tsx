import { fireEvent, screen } from '@testing-library/react-native';
import { fill, launch, pickTime, relaunch, settle, tap, toggle } from '../../../test/support/screens';

async function openSettings() {
  const app = await launch();
  await tap('Ayarlar');
  return app;
}

async function restart(app) {
  await relaunch(app);
  await tap('Ayarlar');
}

const TOGGLES = ['Süre hatırlatmaları', 'Bir gün kala', 'Sabah özeti', 'Haftalık özet'];
const togglesOn = () => TOGGLES.filter((name) => screen.getByRole('switch', { name }).props.value);

test('at first every toggle is on but that for the day before', async () => {
  await openSettings();

  expect(togglesOn()).toEqual(['Süre hatırlatmaları', 'Sabah özeti', 'Haftalık özet']);
});

test('a tap on a toggle’s words flips its switch', async () => {
  await openSettings();

  fireEvent.press(screen.getByText('Haftalık özet'));
  await settle();

  expect(togglesOn()).toEqual(['Süre hatırlatmaları', 'Sabah özeti']);
});

test('the toggles, the briefing time and the theme survive a restart', async () => {
  const app = await openSettings();
  await toggle('Bir gün kala', true);
  await toggle('Haftalık özet', false);
  await pickTime('Sabah özeti saati', '07:15');
  await tap('Koyu');

  await restart(app);

  expect(togglesOn()).toEqual(['Süre hatırlatmaları', 'Bir gün kala', 'Sabah özeti']);
  expect(screen.getByText('07:15')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Koyu' })).toBeChecked();
});

test('the profile is filled in from the header, and shows there after a restart', async () => {
  const app = await openSettings();
  await tap('Bilgilerinizi ekleyin');
  await fill('Adınız soyadınız', 'Av. Selin Timsal');
  await fill('Sicil no', '00000');
  await tap('Kaydet');

  await restart(app);

  expect(screen.getByText('Arb. Av. Selin Timsal')).toBeOnTheScreen();
  expect(screen.getByText('Sicil no 00000 · belgelere yazılır')).toBeOnTheScreen();
});

test('the dark theme reaches the screens, native pickers and the root background', async () => {
  const { systemLook } = (await openSettings()).services;
  jest.spyOn(systemLook, 'setScheme');
  jest.spyOn(systemLook, 'setBackground');

  await tap('Koyu');

  expect(screen.getByText('Bildirimler')).toHaveStyle({ color: '#E2E8F0' });
  expect(systemLook.setScheme).toHaveBeenLastCalledWith('dark');
  expect(systemLook.setBackground).toHaveBeenLastCalledWith('#0F0F1A');
});

test('a choice that cannot be stored is taken back, with the reason', async () => {
  const app = await openSettings();
  jest.spyOn(app.services.storage, 'setItem').mockRejectedValue(new Error('ENOSPC'));

  await toggle('Haftalık özet', false);

  expect(togglesOn()).toContain('Haftalık özet');
  expect(screen.getByText(/^Telefonda yer kalmadığı için kaydedilemedi/)).toBeOnTheScreen();
});

test('the app’s version is shown', async () => {
  await openSettings();

  expect(screen.getByText(/^Mutabık · sürüm \d+\.\d+\.\d+$/)).toBeOnTheScreen();
});
