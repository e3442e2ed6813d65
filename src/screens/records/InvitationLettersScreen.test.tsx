import { screen } from '@testing-library/react-native';
import { openPicker, sharedText } from '../../../test/support/recordSteps';
import { fill, meanwhile, tap } from '../../../test/support/screens';
import { givenParty, givenSession } from '../../../test/support/testApp';
import { saveProfile } from '../../stores/profile';

async function openLetters(circumstances = {}) {
  const opened = await openPicker({ allCame: false, ...circumstances });
  await tap(/^Davet Mektubu/);
  return opened;
}

const allWritten = () => screen.findByRole('button', { name: 'Tümünü yeniden oluştur' }, { timeout: 30_000 });

test('progress shows while the letters are written', async () => {
  await openLetters({ partyCount: 12 });
  await tap('12 mektubu oluştur');

  expect(screen.getByText(/^\d+ \/ 12 mektup oluşturuldu$/)).toBeOnTheScreen();
  await allWritten();
});

test("each letter is shared under its addressee's name", async () => {
  const { app } = await openLetters();
  await tap('2 mektubu oluştur');
  await tap('Paydaş 2: UDF olarak paylaş');

  expect(app.services.fileExchange.shared).toMatchObject([{ name: '2027-41_davet-mektubu_paydas-2_v1.udf' }]);
});

test('a paragraph that is written once is in every letter', async () => {
  const { app } = await openLetters();
  await tap(/^Mektup metnini düzenle/);
  await tap('Madde ekle');
  await fill('Madde metni', 'Binada otopark yoktur.');
  await tap('Tamam');
  await tap('Mektuplara geç');
  await tap('2 mektubu oluştur');

  expect(await sharedText(app, 'Paydaş 1: UDF olarak paylaş')).toContain(
    'Binada otopark yoktur.\n\nBu davet',
  );
  expect(await sharedText(app, 'Paydaş 2: UDF olarak paylaş')).toContain(
    'Binada otopark yoktur.\n\nBu davet',
  );
});

test('a letter to a meeting that has since moved is not offered for sharing', async () => {
  const { app, file } = await openLetters();
  await tap('2 mektubu oluştur');
  await allWritten();

  await meanwhile(() => givenSession(app, { ...file.session, day: '2027-01-12' }));

  expect(screen.getAllByText(/Güncel değil$/)).toHaveLength(2);
  expect(screen.queryByRole('button', { name: /UDF olarak paylaş/ })).toBeNull();
});

test('the picker says so when a party has been added since the letters were written', async () => {
  const { app, file } = await openLetters();
  await tap('2 mektubu oluştur');
  await allWritten();
  await tap('Geri');

  await meanwhile(() => givenParty(app, { fileId: file.id, role: 'respondent', name: 'Paydaş 3' }));

  expect(screen.getByRole('button', { name: /^Davet Mektubu/ })).toHaveTextContent(/Güncel değil/);
});

test("no letter is written without the mediator's name", async () => {
  await openLetters({ arrange: (app) => saveProfile(app, { name: '' }) });
  await tap('Devam');
  await tap('2 mektubu oluştur');

  expect(screen.getByText('Önce yukarıdaki eksikleri tamamlayın.')).toBeOnTheScreen();
});
