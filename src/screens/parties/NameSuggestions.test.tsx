import { fireEvent, screen } from '@testing-library/react-native';
import { fill, launch, meanwhile, tap, typeInto } from '../../../test/support/screens';
import { givenFile, givenParty, openTestApp } from '../../../test/support/testApp';
import { readDossier } from '../../db/dossier';

const COMPANY = {
  entityType: 'company',
  name: 'Deneme Tekstil A.Ş.',
  idNumber: '1234567890',
  address: 'Fabrika Cad. No: 1',
  phones: ['02320000000', '05000000001'],
  email: 'deneme@example.com',
  withholdingAgent: true,
};
const LAWYER = { name: 'Şule Taslak', bar: 'İzmir', barNo: '123', phones: ['05000000003'] };

async function beginSecondParty({ applicantsLawyers = [] } = {}) {
  const app = await openTestApp();
  const earlier = await givenFile(app, { fileNo: '2026/7' });
  const inEarlier = { fileId: earlier.id, role: 'applicant' };
  await givenParty(app, { ...inEarlier, ...COMPANY, note: 'Geç öder.' }, [{ id: 'earlier', ...LAWYER }]);
  await givenParty(app, { ...inEarlier, name: 'Ali Örnek', idNumber: '10000000078' });
  await givenParty(app, { ...inEarlier, name: 'Ali Örnek', idNumber: '10000000146' });

  const file = await givenFile(app);
  await givenParty(app, { fileId: file.id, role: 'applicant', name: 'Kemal Misal' }, applicantsLawyers);
  await launch(app.services);
  await tap('2027/41');
  await tap('Taraf ekle');
  return { stored: () => readDossier(app.db, file.id), storedEarlier: () => readDossier(app.db, earlier.id) };
}

async function saveWithSuggestedLawyer() {
  await fill('Adı soyadı', 'Nuran Misal');
  await tap('Vekil veya temsilci ekle');
  await fill('Temsilcinin adı soyadı', 'Av. sule');
  await tap('2026/7 · 123');
  await tap('Kaydet');
}

test("a tap brings a party's details, but not its side or its note", async () => {
  const { stored } = await beginSecondParty();
  await fill('Adı soyadı', 'teks');
  await tap('Deneme Tekstil A.Ş.');
  await tap('Kaydet');

  expect((await stored()).parties[1]).toMatchObject({ ...COMPANY, role: 'respondent', note: '' });
});

test('a name picked with the keyboard up replaces what was half typed, and is not offered again', async () => {
  await beginSecondParty();
  await typeInto('Adı soyadı', 'teks');
  await tap('Deneme Tekstil A.Ş.');
  await meanwhile(() => fireEvent(screen.getByLabelText('Unvanı'), 'blur'));

  expect(screen.getByLabelText('Unvanı')).toHaveDisplayValue('Deneme Tekstil A.Ş.');
  expect(screen.queryByLabelText('Önceki dosyalardan')).toBeNull();
});

test('two people of one name are told apart', async () => {
  await beginSecondParty();
  await fill('Adı soyadı', 'ali');
  await tap('2026/7 · 10000000146');

  expect(screen.getByLabelText('T.C. kimlik no')).toHaveDisplayValue('10000000146');
});

test('the suggestions go when the mediator types on in another field', async () => {
  await beginSecondParty();
  await fill('Adı soyadı', 'Ali Örnek');
  await fill('Adres', 'Defne Sok.');

  expect(screen.queryByLabelText('Önceki dosyalardan')).toBeNull();
});

test('"Geri al" puts back what a suggestion wrote over', async () => {
  await beginSecondParty();
  await fill('Adres', 'Defne Sok.');
  await fill('Adı soyadı', 'teks');
  await tap('Deneme Tekstil A.Ş.');
  await tap('Geri al');

  expect(screen.getByLabelText('Adres')).toHaveDisplayValue('Defne Sok.');
});

test("a tap brings a lawyer's details", async () => {
  const { stored } = await beginSecondParty();
  await saveWithSuggestedLawyer();

  expect((await stored()).representatives).toMatchObject([LAWYER]);
});

test('the earlier file keeps its lawyer', async () => {
  const { storedEarlier } = await beginSecondParty();
  await saveWithSuggestedLawyer();

  expect((await storedEarlier()).representatives).toMatchObject([{ id: 'earlier' }]);
});

test('a suggested lawyer who is already in the file stays one person', async () => {
  const { stored } = await beginSecondParty({ applicantsLawyers: [{ id: 'own', name: 'ŞULE TASLAK' }] });
  await saveWithSuggestedLawyer();

  expect((await stored()).representatives).toMatchObject([
    { id: 'own', partyIds: [expect.any(String), expect.any(String)] },
  ]);
});
