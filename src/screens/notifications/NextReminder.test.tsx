import { screen } from '@testing-library/react-native';
import { launchWithOneFile } from '../../../test/support/launchWithOneFile';
import { meanwhile, tap } from '../../../test/support/screens';
import { givenSession } from '../../../test/support/testApp';
import { plusDays } from '../../domain/day';
import { chooseReminders } from '../../stores/preferencesStore';

async function openFile(circumstances?) {
  const started = await launchWithOneFile(circumstances);
  await tap('2027/41');
  return started;
}

test('the next reminder follows an extension', async () => {
  await openFile();

  await tap('1 hafta uzat');

  expect(screen.getByText('Sıradaki hatırlatma 21 Ocak Perşembe 09:00')).toBeOnTheScreen();
});

test('a file in its last week says that no reminder is left', async () => {
  await openFile({ file: { assignmentDate: '2026-12-21' } });

  expect(screen.getByText('Son günden önce başka hatırlatma yok')).toBeOnTheScreen();
});

test('reminders that are off can be turned on from the file', async () => {
  const { app } = await openFile();
  await meanwhile(() => chooseReminders(app, { deadline: false }));

  await tap('Hatırlatmaları aç');

  expect(screen.getByText('Sıradaki hatırlatma 14 Ocak Perşembe 09:00')).toBeOnTheScreen();
});

test.each([
  ['could not be scheduled', { failsToSchedule: true }, 'Yeniden dene'],
  ['has its channel switched off', { mutedChannels: ['deadline'] }, 'Sistem ayarlarını aç'],
])('a reminder that %s is not called set', async (_what, system, remedy) => {
  await openFile({ system });

  expect(screen.queryByText(/^Sıradaki hatırlatma/)).toBeNull();
  expect(screen.getByRole('button', { name: remedy })).toBeOnTheScreen();
});

test('a reminder that does not fit on the phone yet is said to be waiting', async () => {
  const { app, file } = await launchWithOneFile({
    file: { kind: 'voluntary', manualDeadline: '2027-06-15' },
  });
  await meanwhile(async () => {
    for (let days = 0; days < 64; days += 1)
      await givenSession(app, { fileId: file.id, day: plusDays('2027-01-13', days) });
  });

  await tap('2027/41');

  expect(screen.getByText('1 Haziran Salı 09:00 hatırlatması sırası gelince kurulacak')).toBeOnTheScreen();
});
