import { screen, within } from '@testing-library/react-native';
import { launchWithOneFile } from '../../../test/support/launchWithOneFile';
import { pendingMoments } from '../../../test/support/notifications';
import { meanwhile, pickTime, tap, toggle } from '../../../test/support/screens';

const DEADLINE = ['2027-01-14 09:00', '2027-01-21 09:00'];
const BRIEFING = ['2027-01-12 08:00'];
const WEEKLY = ['2027-01-11 08:30', '2027-01-25 08:30'];

async function openSettings(system?) {
  const started = await launchWithOneFile({ system });
  await tap('Ayarlar');
  return started;
}

test.each([
  ['Süre hatırlatmaları', false, [...BRIEFING, ...WEEKLY]],
  ['Sabah özeti', false, [...DEADLINE, ...WEEKLY]],
  ['Haftalık özet', false, [...DEADLINE, ...BRIEFING]],
  ['Bir gün kala', true, [...DEADLINE, ...BRIEFING, ...WEEKLY, '2027-01-27 09:00']],
])('setting "%s" to %s acts at once, on its own kind alone', async (name, on, expected) => {
  const { app } = await openSettings();

  await toggle(name, on);

  expect(await pendingMoments(app)).toEqual(expected.sort());
});

test('a toggle that is turned back on brings its notifications back', async () => {
  const { app } = await openSettings();

  await toggle('Süre hatırlatmaları', false);
  await toggle('Süre hatırlatmaları', true);

  expect(await pendingMoments(app, 'deadline')).toEqual(DEADLINE);
});

test('the briefing comes at the time that is picked', async () => {
  const { app } = await openSettings();

  await pickTime('Sabah özeti saati', '07:15');

  expect(await pendingMoments(app, 'briefing')).toEqual(['2027-01-12 07:15']);
});

test('the nearest notification shows under "Planlanan bildirimler"', async () => {
  await openSettings();

  expect(screen.getByText('Sıradaki: 11 Ocak 08:30')).toBeOnTheScreen();
});

describe('before permission has been asked for', () => {
  test('no toggle says that it is off', async () => {
    await openSettings({ permission: 'unasked' });

    expect(screen.queryByText('İzin kapalı')).toBeNull();
  });

  test('"İzin ver" makes the schedule', async () => {
    const { app } = await openSettings({ permission: 'unasked' });

    await tap('İzin ver');

    expect(await pendingMoments(app, 'deadline')).toEqual(DEADLINE);
  });

  test('turning a toggle on says why it is needed', async () => {
    await openSettings({ permission: 'unasked' });

    await toggle('Bir gün kala', true);

    expect(screen.getByText('Süreleri hatırlatalım mı?')).toBeOnTheScreen();
  });
});

describe('with permission refused', () => {
  test('each of the four toggles says so', async () => {
    await openSettings({ permission: 'refused' });

    expect(screen.getAllByText('İzin kapalı')).toHaveLength(4);
  });

  test.each(['Sistem ayarlarını aç', 'Haftalık özet'])('"%s" leads to system settings', async (link) => {
    const { phone } = await openSettings({ permission: 'refused' });
    const openSystemSettings = jest.spyOn(phone, 'openSystemSettings');

    await tap(link);

    expect(openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test('granting it there makes the schedule on return', async () => {
    const { app, phone } = await openSettings({ permission: 'refused' });

    phone.system.permission = 'granted';
    await meanwhile(() => app.services.lifecycle.become('active'));

    expect(screen.queryByText('İzin kapalı')).toBeNull();
    expect(await pendingMoments(app, 'deadline')).toEqual(DEADLINE);
  });
});

describe('an Android channel that is switched off', () => {
  test('shows on its own toggle alone', async () => {
    await openSettings({ mutedChannels: ['weekly'] });

    const row = screen.getByRole('button', { name: 'Sistem ayarlarında kapalı' });
    expect(within(row).getByText('Haftalık özet')).toBeOnTheScreen();
  });

  test('is no longer warned of once its toggle is off too', async () => {
    await openSettings({ mutedChannels: ['weekly'] });
    expect(screen.getByText('Sistem ayarlarında kapatılmış: Haftalık özet.')).toBeOnTheScreen();

    await toggle('Haftalık özet', false);

    expect(screen.queryByText(/kapatılmış/)).toBeNull();
  });

  test('takes no place in the schedule', async () => {
    const { app } = await openSettings({ mutedChannels: ['weekly'] });

    expect(await pendingMoments(app)).toEqual([...BRIEFING, ...DEADLINE]);
  });
});

test('a failure to schedule stays on the screen until a retry succeeds', async () => {
  const { app, phone } = await openSettings({ failsToSchedule: true });
  await tap('Yeniden dene');

  phone.system.failsToSchedule = false;
  await tap('Yeniden dene');

  expect(screen.queryByText('Yeniden dene')).toBeNull();
  expect(await pendingMoments(app, 'deadline')).toEqual(DEADLINE);
});
