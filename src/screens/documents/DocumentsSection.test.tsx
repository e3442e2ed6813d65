import { screen } from '@testing-library/react-native';
import { inAgreementEditor } from '../../../test/support/draftScreens';
import { fill, launch, meanwhile, tap } from '../../../test/support/screens';
import { givenDocument, givenFile, openTestApp } from '../../../test/support/testApp';
import { givenVersion, phoneWithAgreement } from '../../../test/support/versions';
import { writeValue } from '../../db/draftValues';

async function openFileDetail(services) {
  const app = await launch(services);
  await tap(/2027\/41/);
  return app;
}

const blanksShown = () => Number(/(\d+) alan boş/.exec(screen.getByText(/alan boş$/).props.children)[1]);

test('a file with no document offers to prepare the first', async () => {
  const app = await openTestApp();
  await givenFile(app);
  await openFileDetail(app.services);

  await tap(/İlk belgeyi hazırlayın/);

  expect(screen.getByRole('heading', { name: 'Yeni belge' })).toBeOnTheScreen();
});

test('a generated document shows the date and number of its current version', async () => {
  const { services } = await phoneWithAgreement('İlk metin', 'İkinci metin');

  await openFileDetail(services);

  expect(screen.getByText(/^07.01.2027 · Sürüm 2/)).toBeOnTheScreen();
});

test('its button shares the current version in one tap', async () => {
  const { services } = await phoneWithAgreement('İlk metin', 'İkinci metin');
  await openFileDetail(services);

  await tap('Anlaşma Belgesi: UDF olarak paylaş');

  expect(services.fileExchange.shared).toMatchObject([{ name: '2027-41_anlasma-belgesi_v2.udf' }]);
});

test('a draft counts its blanks as its editor does', async () => {
  const { services } = await phoneWithAgreement();
  await openFileDetail(services);
  const inFileDetail = blanksShown();

  await tap(/Taslak · /);

  expect(blanksShown()).toBe(inFileDetail);
});

test('a blank that was filled in the editor is counted no more on going back', async () => {
  const { services, document } = await phoneWithAgreement();
  const { db } = await openFileDetail(services);
  const before = blanksShown();
  await tap(/Taslak · /);

  const date = { kind: 'date', day: '2027-03-31' };
  await meanwhile(() => db.write((transaction) => writeValue(transaction, document, 'evictionDate', date)));
  await tap('Geri');

  expect(blanksShown()).toBe(before - 1);
});

test('sixty invitation letters take one row', async () => {
  const app = await openTestApp();
  const { id: fileId } = await givenFile(app);
  await givenDocument(app, { fileId, docType: 'invitationLetter' });
  for (let index = 0; index < 60; index += 1) {
    const addressee = { id: String(index), name: `Paydaş ${index}` };
    await givenVersion(
      app,
      await givenDocument(app, { fileId, docType: 'invitationLetter', addressee }),
      'Davet',
    );
  }

  await openFileDetail(app.services);

  expect(screen.getAllByText('Davet Mektubu')).toHaveLength(1);
  expect(screen.getByText('60 mektup')).toBeOnTheScreen();
});

test('the final record that follows an agreement is begun from the file, with its outcome known', async () => {
  const { services } = await phoneWithAgreement('İlk metin');
  await openFileDetail(services);

  await tap('Sırada: Son Tutanak');
  await tap('Devam');

  expect(screen.getByText('2027/41 · Anlaşma')).toBeOnTheScreen();
});

test('a document says that it is outdated once a name in it has been corrected', async () => {
  await inAgreementEditor();
  await tap('Oluştur');
  await tap('Yine de oluştur');
  await tap('Dosyaya dön');

  await tap(/^Kemal Misal/);
  await fill('Adı soyadı', 'Kemal Emsal');
  await tap('Kaydet');

  expect(await screen.findByText('07.01.2027 · Sürüm 1 · Güncel değil')).toBeOnTheScreen();
});
