import { screen } from '@testing-library/react-native';
import { givenContact } from '../../../test/support/contacts';
import { launch, meanwhile, pickDay, select, tap } from '../../../test/support/screens';
import { givenFile, givenParty, openTestApp } from '../../../test/support/testApp';
import { listContacts } from '../../db/contacts';
import { saveParty } from '../../stores/partyActions';

/** The log holds one unanswered call to Kemal Misal's lawyer. */
async function openLog() {
  const phone = await openTestApp();
  const { id: fileId } = await givenFile(phone);
  const kemal = await givenParty(
    phone,
    { fileId, role: 'applicant', name: 'Kemal Misal', address: 'Defne Sok.' },
    [{ id: 'lawyer', name: 'Deniz Emsal' }],
  );
  await givenParty(phone, {
    fileId,
    role: 'respondent',
    name: 'Zeynep Numune',
    address: 'Çınar Sok.',
    phones: ['05000000009'],
  });
  await givenContact(phone, fileId, 'Av. Deniz Emsal');
  const app = await launch(phone.services);
  await tap('2027/41');
  await tap('İletişim kaydı');
  return { app, kemal, stored: () => listContacts(app.db, fileId) };
}

async function logForEveryParty(means) {
  await tap('Kayıt ekle');
  await select('Kime', 'Tüm taraflar (2)');
  await tap(means);
  await tap('Gönderildi, yanıt yok');
  await tap('Kaydet');
}

test('a new entry presumes no result', async () => {
  await openLog();
  await tap('Kayıt ekle');
  await select('Kime', 'Zeynep Numune');
  await tap('Kaydet');

  expect(screen.getByText('Sonucu seçin.')).toBeOnTheScreen();
});

test('a reply that comes later changes the result', async () => {
  await openLog();
  await tap('Av. Deniz Emsal');
  await tap('Ulaşıldı');
  await tap('Kaydet');

  expect(screen.getByText('Ulaşıldı Telefon · 0500 000 00 02 07.01.2027 09:30')).toBeOnTheScreen();
});

test("an entry moved to another person takes that person's number", async () => {
  await openLog();
  await tap('Av. Deniz Emsal');
  await select('Kime', 'Zeynep Numune');

  expect(screen.getByLabelText('Numara veya adres')).toHaveDisplayValue('05000000009');
});

test('an attempt cannot lie in the future', async () => {
  await openLog();
  await tap('Av. Deniz Emsal');
  await pickDay('Tarih', '2027-01-08');
  await tap('Kaydet');

  expect(screen.getByText('İleri bir tarih seçilemez.')).toBeOnTheScreen();
});

test('a letter posted to every party is logged for each, at their own address', async () => {
  const { stored } = await openLog();
  await logForEveryParty('Posta');

  expect((await stored()).slice(1)).toMatchObject([
    { person: { name: 'Kemal Misal' }, means: 'post', target: 'Defne Sok.' },
    { person: { name: 'Zeynep Numune' }, means: 'post', target: 'Çınar Sok.' },
  ]);
});

test('a message to every party is not logged for one who has no number', async () => {
  const { stored } = await openLog();
  await logForEveryParty('SMS');

  expect((await stored()).slice(1)).toMatchObject([{ person: { name: 'Zeynep Numune' } }]);
});

test('an e-mail to every party is refused where none has an address', async () => {
  await openLog();
  await logForEveryParty('E-posta');

  expect(screen.getByRole('alert')).toHaveTextContent(/^Hiçbir tarafın bu yolla ulaşılacak/);
});

test('deleting an entry can be undone', async () => {
  await openLog();
  await tap('Av. Deniz Emsal');
  await tap('Kaydı sil');
  expect(screen.getByText('Henüz kayıt yok')).toBeOnTheScreen();

  await tap('Geri al');
  expect(screen.getByText('Av. Deniz Emsal')).toBeOnTheScreen();
});

test('an entry can still be corrected after its lawyer has left the file', async () => {
  const { app, kemal, stored } = await openLog();
  await meanwhile(() => saveParty(app, kemal, []));
  await tap('Av. Deniz Emsal');
  await tap('Hat kapalı');
  await tap('Kaydet');

  expect(await stored()).toMatchObject([{ person: { name: 'Av. Deniz Emsal' }, result: 'undelivered' }]);
});
