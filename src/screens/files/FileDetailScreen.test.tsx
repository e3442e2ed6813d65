import { screen } from '@testing-library/react-native';
import { fill, launch, meanwhile, tap } from '../../../test/support/screens';
import { givenFile, openTestApp } from '../../../test/support/testApp';

async function openFile(fields) {
  const phone = await openTestApp();
  await givenFile(phone, fields);
  const app = await launch(phone.services);
  await tap('2027/41');
  return app;
}

async function choose(menuItem) {
  await tap('Dosya işlemleri');
  await tap(menuItem);
}

test('one tap extends the period', async () => {
  await openFile();
  await tap('1 hafta uzat');

  expect(screen.getByText('4 Şubat Perşembe')).toBeOnTheScreen();
});

test('a file past its deadline says by how many days', async () => {
  await openFile({ assignmentDate: '2026-12-14' });

  expect(screen.getByText('3 gün geçti')).toBeOnTheScreen();
});

test('the days left follow the date when the app is returned to', async () => {
  const { services } = await openFile();
  services.clock.advanceDays(21);
  await meanwhile(() => services.lifecycle.become('active'));

  expect(screen.getByText('Bugün son gün')).toBeOnTheScreen();
});

test('an archived file moves to the archive and loses its badge', async () => {
  await openFile({ assignmentDate: '2026-12-20' });
  await choose('Arşivle');
  await tap('Geri');
  await tap('Arşiv 1');

  expect(screen.getByText('2027/41')).toBeOnTheScreen();
  expect(screen.queryByText(/gün kaldı/)).toBeNull();
});

test('an unarchived file is active again', async () => {
  await openFile();
  await choose('Arşivle');
  await tap('Arşivden çıkar');
  await tap('Geri');

  expect(screen.getByRole('tab', { name: 'Aktif 1' })).toBeOnTheScreen();
});

test('trashing a file can be undone', async () => {
  await openFile();
  await choose('Çöp kutusuna taşı');
  await tap('Geri al');

  expect(screen.getByRole('tab', { name: 'Aktif 1' })).toBeOnTheScreen();
});

test('restoring a file whose number has been taken asks for a new one', async () => {
  const app = await openFile();
  await choose('Çöp kutusuna taşı');
  await meanwhile(() => givenFile(app));
  await tap('Çöp kutusu 1');
  await tap('2027/41');
  await tap('Geri yükle');
  await fill('Yeni dosya no', '2027-42');
  await tap('Geri yükle');

  expect(screen.getByRole('heading', { name: '2027/42' })).toBeOnTheScreen();
  expect(screen.getByText('21 gün kaldı')).toBeOnTheScreen();
});
