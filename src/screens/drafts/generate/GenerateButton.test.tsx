import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { inAgreementEditor, tapBlank } from '../../../../test/support/draftScreens';
import { openUdf } from '../../../../test/support/openUdf';
import { fill, meanwhile, pickDay, tap } from '../../../../test/support/screens';
import { givenFile, givenParty } from '../../../../test/support/testApp';
import { listVersions } from '../../../db/documentVersions';
import { readVersionBytes } from '../../../db/versionParts';
import { addVersion } from '../../../stores/documents/addVersion';

const previewOpens = () => screen.findByLabelText('UDF olarak paylaş', {}, { timeout: 10_000 });

async function givenOnlyAnApplicant(app) {
  const file = await givenFile(app, { subTopics: ['eviction'] });
  await givenParty(app, { fileId: file.id, role: 'applicant', name: 'Kemal Misal' });
  return file;
}

async function givenMerchantsWithLawyers(app) {
  const file = await givenFile(app, { type: 'commercial', subTopics: ['invoiceAccount'] });
  await givenParty(app, { fileId: file.id, role: 'applicant', name: 'Kemal Misal' }, [
    { id: 'deniz', name: 'Deniz Emsal' },
  ]);
  await givenParty(app, { fileId: file.id, role: 'respondent', name: 'Zeynep Numune' }, [
    { id: 'sule', name: 'Şule Taslak' },
  ]);
  return file;
}

test('the last check shows the date, the place and who signs', async () => {
  await inAgreementEditor();
  await tap('Oluştur');

  expect(screen.getByText('07.01.2027')).toBeOnTheScreen();
  expect(screen.getByText('İzmir')).toBeOnTheScreen();
  expect(screen.getByText('Kemal Misal, Zeynep Numune ve Selin Timsal')).toBeOnTheScreen();
});

test('the UDF is written despite its blanks, with the date that was confirmed', async () => {
  const { app, document } = await inAgreementEditor();
  await tap('Oluştur');
  await tap(/Belgenin düzenlendiği tarih/);
  await pickDay('Belgenin düzenlendiği tarih', '2027-01-12');
  await tap('Tamam');
  await tap('Yine de oluştur');
  await previewOpens();

  const [version] = await listVersions(app.db, document.id);
  jest.useRealTimers();
  const text = await openUdf(await readVersionBytes(app.db, version.id));
  expect(text).toContain('Bu belge 12.01.2027 tarihinde');
  expect(text).toContain('……………… (Tahliye tarihi)');
});

test('a double tap makes one version', async () => {
  const { app, document } = await inAgreementEditor();
  await tap('Oluştur');
  const button = screen.getByLabelText('Yine de oluştur');
  fireEvent.press(button);
  fireEvent.press(button);
  await previewOpens();

  expect(await listVersions(app.db, document.id)).toHaveLength(1);
});

test('a listed blank is filled without leaving the last check', async () => {
  await inAgreementEditor();
  await tap('Oluştur');
  await tapBlank('Mevcut aylık kira');
  await fill('Mevcut aylık kira', '15.000');
  await tap('Tamam');

  expect(screen.getByText('Son kontrol')).toBeOnTheScreen();
  expect(screen.queryByText('Mevcut aylık kira')).toBeNull();
});

test('a warning has its article, and a tap goes to its clause', async () => {
  const scrollToIndex = jest.spyOn(FlatList.prototype, 'scrollToIndex');
  await inAgreementEditor();
  await tap('Oluştur');
  await tap(/“Tahliye tarihi” alanı.*6325 md\. 18\/3/s);

  expect(scrollToIndex).toHaveBeenLastCalledWith(expect.objectContaining({ index: 3 }));
});

test('once both merchants’ lawyers sign, the agreement needs no annotation', async () => {
  await inAgreementEditor({ givenFile: givenMerchantsWithLawyers });
  await tap('Oluştur');
  await tap(/İmzalayanlar/);
  await tap(/Av\. Deniz Emsal/);
  expect(screen.getByText(/icra için şerh gerekir/)).toBeOnTheScreen();

  await tap(/Av\. Şule Taslak/);
  expect(screen.getByText(/şerh aranmadan ilam niteliğindedir/)).toBeOnTheScreen();
});

test('a missing respondent is asked for, and then generating goes on', async () => {
  await inAgreementEditor({ givenFile: givenOnlyAnApplicant });
  await tap('Oluştur');
  await tap('Karşı taraf ekle');
  await fill('Adı soyadı', 'Zeynep Numune');
  await tap('Kaydet');

  expect(await screen.findByText('Son kontrol')).toBeOnTheScreen();
});

test('an empty profile is asked for, and then generating goes on', async () => {
  await inAgreementEditor({ hasProfile: false });
  await tap('Oluştur');
  await fill('Adınız soyadınız', 'Selin Timsal');
  await fill('Sicil no', '00000');
  await tap('Kaydet');

  expect(await screen.findByText('Son kontrol')).toBeOnTheScreen();
});

test('leaving the profile empty returns to the draft', async () => {
  await inAgreementEditor({ hasProfile: false });
  await tap('Oluştur');
  await tap('Geri');

  expect(screen.getByLabelText('Oluştur')).not.toBeBusy();
});

test('it warns that an imported version’s edits are not carried over', async () => {
  const { app, document } = await inAgreementEditor();
  const imported = { document, source: 'imported', bytes: Uint8Array.of(1) } as const;
  await meanwhile(() => app.db.write((transaction) => addVersion(transaction, app.services, imported)));
  await tap('Oluştur');

  expect(screen.getByText(/Sürüm 1 dışarıda düzenlenmişti/)).toBeOnTheScreen();
});
