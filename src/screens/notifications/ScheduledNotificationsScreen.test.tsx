import { screen } from '@testing-library/react-native';
import { launchWithOneFile } from '../../../test/support/launchWithOneFile';
import { meanwhile, tap } from '../../../test/support/screens';

async function openList(system?) {
  const started = await launchWithOneFile({ system });
  await tap('Ayarlar');
  await tap('Planlanan bildirimler');
  return started;
}

test('each pending notification is listed with its text', async () => {
  await openList();

  expect(screen.getByText('5 bildirim kurulu')).toBeOnTheScreen();
  expect(screen.getByText('12 Ocak Salı: 1 oturum')).toBeOnTheScreen();
  expect(screen.getByText('14:00 · 2027/41')).toBeOnTheScreen();
});

test('the list shows what the phone holds, not what was planned', async () => {
  await openList({ failsToSchedule: true });

  expect(screen.getByText('Kurulu bildirim yok')).toBeOnTheScreen();
});

test('a test notification arrives at once', async () => {
  const { phone } = await openList();

  await tap('Deneme bildirimi gönder');

  expect(phone.delivered()).toMatchObject([{ title: 'Deneme bildirimi', channel: 'deadline' }]);
});

test('a test notification avoids a channel that is switched off', async () => {
  const { phone } = await openList({ mutedChannels: ['deadline'] });

  await tap('Deneme bildirimi gönder');

  expect(phone.delivered()).toMatchObject([{ channel: 'briefing' }]);
});

test('a tap on the test notification opens the list', async () => {
  const { phone } = await openList();
  await tap('Deneme bildirimi gönder');
  await tap('Geri');

  await meanwhile(() => phone.tap(phone.delivered()[0]));

  expect(screen.getByText('5 bildirim kurulu')).toBeOnTheScreen();
});

test('without permission no test can be sent', async () => {
  await openList({ permission: 'refused' });

  expect(screen.getByRole('button', { name: 'Deneme bildirimi gönder' })).toBeDisabled();
});
