import { screen } from '@testing-library/react-native';
import { fill, launch, select, tap, typeInto } from '../../../test/support/screens';
import { givenFile, givenParty, openTestApp } from '../../../test/support/testApp';
import { readDossier } from '../../db/dossier';

async function openFileWithLandlord() {
  const app = await openTestApp();
  const file = await givenFile(app);
  await givenParty(
    app,
    { fileId: file.id, role: 'applicant', capacity: 'kiraya veren', name: 'Kemal Misal' },
    [{ id: 'lawyer', name: 'Deniz Emsal' }],
  );
  await launch(app.services);
  await tap('2027/41');
  return () => readDossier(app.db, file.id);
}

async function beginParty(name) {
  await tap('Taraf ekle');
  await fill('Adı soyadı', name);
}

test('the party after a landlord starts as the tenant on the other side', async () => {
  await openFileWithLandlord();
  await beginParty('Zeynep Numune');
  await tap('Kaydet');

  expect(screen.getByText('Karşı taraf · Kiracı')).toBeOnTheScreen();
});

test('a wrong check digit warns and does not block', async () => {
  const stored = await openFileWithLandlord();
  await beginParty('Zeynep Numune');
  await fill('T.C. kimlik no', '111 111 111 11');
  expect(screen.getByText(/^Kontrol hanesi tutmuyor/)).toBeOnTheScreen();

  await tap('Kaydet');
  expect((await stored()).parties[1].idNumber).toBe('11111111111');
});

test('a lawyer typed with the title gets it once', async () => {
  await openFileWithLandlord();
  await beginParty('Zeynep Numune');
  await tap('Vekil veya temsilci ekle');
  await fill('Temsilcinin adı soyadı', 'AV. İlker Misal');
  await tap('Kaydet');

  expect(screen.getByText('Karşı taraf · Kiracı · Av. İlker Misal')).toBeOnTheScreen();
});

test('one lawyer is picked for a second party and stays one person', async () => {
  const stored = await openFileWithLandlord();
  await beginParty('Nuran Misal');
  await tap('Başvurucu');
  await tap('Av. Deniz Emsal');
  await tap('Kaydet');

  const { parties, representatives } = await stored();
  expect(representatives).toMatchObject([{ name: 'Deniz Emsal', partyIds: parties.map(({ id }) => id) }]);
});

test('autosave does not bring back a party that was deleted in mid-edit', async () => {
  const stored = await openFileWithLandlord();
  await tap('Kemal Misal');
  await typeInto('Adres', 'Örnek Mah.');
  await tap('Tarafı sil');

  expect(await stored()).toMatchObject({ parties: [], representatives: [] });
});

test('undoing a deletion brings back the party with its lawyer', async () => {
  await openFileWithLandlord();
  await tap('Kemal Misal');
  await tap('Tarafı sil');
  await tap('Geri al');

  expect(screen.getByText('Başvurucu · Kiraya veren · Av. Deniz Emsal')).toBeOnTheScreen();
});

test('parties are added one after another without going back to the file', async () => {
  const stored = await openFileWithLandlord();
  await beginParty('Zeynep Numune');
  await fill('Adres', 'Örnek Mah. 1');
  await tap('Kaydet ve yeni');
  await fill('Adı soyadı', 'Ali Numune');
  await tap('Kaydet');

  expect((await stored()).parties.slice(1)).toMatchObject([
    { name: 'Zeynep Numune', capacity: 'kiracı', address: 'Örnek Mah. 1' },
    { name: 'Ali Numune', capacity: 'kiracı', address: '' },
  ]);
});

test('"Kaydet" returns to the file though "Kaydet ve yeni" was refused before it', async () => {
  await openFileWithLandlord();
  await tap('Taraf ekle');
  await tap('Kaydet ve yeni');
  await fill('Adı soyadı', 'Zeynep Numune');
  await tap('Kaydet');

  expect(screen.getByRole('heading', { name: 'Taraflar' })).toBeOnTheScreen();
});

test('a trade name makes the party a company that withholds tax', async () => {
  const stored = await openFileWithLandlord();
  await tap('Taraf ekle');
  await typeInto('Adı soyadı', 'Misal Gıda Ltd. Şti.');
  await tap('Kaydet');

  expect((await stored()).parties[1]).toMatchObject({ entityType: 'company', withholdingAgent: true });
});

test('a name that only began like a trade name stays a person’s', async () => {
  const stored = await openFileWithLandlord();
  await tap('Taraf ekle');
  await typeInto('Adı soyadı', 'A. S');
  await typeInto('Unvanı', 'A. Selim Misal');
  await tap('Kaydet');

  expect((await stored()).parties[1]).toMatchObject({ entityType: 'person', withholdingAgent: false });
});

test('a kind of person that the mediator chose stays, whatever the name', async () => {
  const stored = await openFileWithLandlord();
  await tap('Taraf ekle');
  await tap('Gerçek kişi');
  await typeInto('Adı soyadı', 'Ali Holding');
  await tap('Kaydet');

  expect((await stored()).parties[1].entityType).toBe('person');
});

async function changeTypeTo(type) {
  await tap('Dosyayı düzenle');
  await select('Uyuşmazlık türü', type);
  await tap('Kaydet');
}

test('a landlord is no longer called one once the file is a labour file', async () => {
  await openFileWithLandlord();
  await changeTypeTo('İşçi–işveren');

  expect(screen.getByText('Başvurucu · Av. Deniz Emsal')).toBeOnTheScreen();
});

test('a capacity comes back with the type that it belongs to', async () => {
  await openFileWithLandlord();
  await changeTypeTo('İşçi–işveren');
  await changeTypeTo('Kira ve kat mülkiyeti');

  expect(screen.getByText('Başvurucu · Kiraya veren · Av. Deniz Emsal')).toBeOnTheScreen();
});
