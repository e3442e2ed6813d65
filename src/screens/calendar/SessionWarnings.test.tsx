import { screen } from '@testing-library/react-native';
import { launchWithOneFile } from '../../../test/support/launchWithOneFile';
import { fill, meanwhile, pickDay, pickTime, tap } from '../../../test/support/screens';
import { givenFile } from '../../../test/support/testApp';
import { trashFile } from '../../stores/fileActions';

const OVERLAP = '2027/41 dosyasının 14:00–15:00 oturumuyla çakışıyor.';
const AFTER_DEADLINE = 'Oturum, dosyanın son gününden (28.01.2027) sonraya kalıyor.';

/** In a second file, with the same deadline as the first. */
async function planSession(day, time) {
  const started = await launchWithOneFile();
  await meanwhile(() => givenFile(started.app, { fileNo: '2027/42' }));
  await tap('2027/42');
  await tap('Oturum ekle');
  await pickDay('Tarih', day);
  await pickTime('Saat', time);
  return started;
}

test('a session that is lengthened into another file’s is warned of', async () => {
  await planSession('2027-01-12', '13:00');
  expect(screen.queryByText(OVERLAP)).toBeNull();

  await fill('Süre', '90');

  expect(screen.getByText(OVERLAP)).toBeOnTheScreen();
});

test('a trashed file’s session is in no one’s way', async () => {
  const { app, file } = await planSession('2027-01-12', '14:30');

  await meanwhile(() => trashFile(app, file));

  expect(screen.queryByText(OVERLAP)).toBeNull();
});

test('a session does not overlap itself', async () => {
  await launchWithOneFile();
  await tap('2027/41');

  await tap('12 Ocak Salı 14:00');

  expect(screen.queryByText(OVERLAP)).toBeNull();
});

test('a session on the deadline is in time, and one a day later is warned of', async () => {
  await planSession('2027-01-28', '17:00');
  expect(screen.queryByText(AFTER_DEADLINE)).toBeNull();

  await pickDay('Tarih', '2027-01-29');

  expect(screen.getByText(AFTER_DEADLINE)).toBeOnTheScreen();
});

test.each([
  ['2027-01-12', '12 Ocak Salı 14:30'],
  ['2027-01-29', '29 Ocak Cuma 14:30'],
])('the warning on %s does not stop the save', async (day, saved) => {
  await planSession(day, '14:30');

  await tap('Kaydet');

  expect(screen.getByText(saved)).toBeOnTheScreen();
});
