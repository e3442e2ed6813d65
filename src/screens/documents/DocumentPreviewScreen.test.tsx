import { screen, waitFor } from '@testing-library/react-native';
import { generateAgreement, importFile, launchAtAgreement } from '../../../test/support/previewScreen';
import { launch, meanwhile, tap } from '../../../test/support/screens';
import { givenTwinVersion, phoneWithAgreement, udfSaying } from '../../../test/support/versions';
import { selectRows } from '../../db/table';
import { saveVersionBytes, versionParts } from '../../db/versionParts';

async function previewOf(...texts) {
  const { services } = await phoneWithAgreement(...texts);
  await launchAtAgreement(services);
  return services;
}

async function previewOfAnOldVersion() {
  const services = await previewOf('İlk metin', 'İkinci metin');
  await tap('Sürüm 2, sürüm seç');
  await tap(/^Sürüm 1/);
  return services;
}

describe('versions', () => {
  test('the current version opens first', async () => {
    await previewOf('İlk metin', 'İkinci metin');

    expect(await screen.findByText('İkinci metin')).toBeOnTheScreen();
  });

  test('an old version opens under a warning', async () => {
    await previewOfAnOldVersion();

    expect(await screen.findByText('İlk metin')).toBeOnTheScreen();
    expect(screen.getByText('Eski sürüm')).toBeOnTheScreen();
  });

  test('the warning leads back to the current version', async () => {
    await previewOfAnOldVersion();

    await tap('Günceli aç');

    expect(await screen.findByText('İkinci metin')).toBeOnTheScreen();
  });

  test('the version on the screen is the one that is shared', async () => {
    const { fileExchange } = await previewOfAnOldVersion();

    await tap('UDF olarak paylaş');

    expect(fileExchange.shared[0].bytes).toEqual(Buffer.from(await udfSaying('İlk metin')));
  });

  test('two phones’ versions with one number are told apart by a letter, and each opens', async () => {
    const { app, services, versions } = await phoneWithAgreement('Bu telefondan');
    await givenTwinVersion(app, versions[0], 'Öbür telefondan');
    await launchAtAgreement(services);

    await tap('Sürüm 1b, sürüm seç');
    await tap(/^Sürüm 1a/);

    expect(await screen.findByText('Bu telefondan')).toBeOnTheScreen();
    expect(screen.getByText(/iki ayrı telefonda hazırlandı/)).toBeOnTheScreen();
  });

  test('a version that sync is still bringing says so, and opens by itself once it is whole', async () => {
    const { app, services, versions } = await phoneWithAgreement('Yoldaki metin');
    const [part] = await selectRows(app.db, versionParts, '');
    await app.db.write((transaction) => transaction.remove(versionParts, part.id));
    const { db } = await launchAtAgreement(services);
    expect(screen.getByText(/henüz tam gelmedi/)).toBeOnTheScreen();

    const bytes = await udfSaying('Yoldaki metin');
    await meanwhile(() => db.write((transaction) => saveVersionBytes(transaction, versions[0], bytes)));

    expect(await screen.findByText('Yoldaki metin')).toBeOnTheScreen();
  });
});

test('copies of shared documents are cleared from the cache at each start', async () => {
  const { services } = await phoneWithAgreement();
  const discardCopies = jest.spyOn(services.fileExchange, 'discardCopies');

  await launch(services);

  expect(discardCopies).toHaveBeenCalled();
});

describe('importing', () => {
  test('a file that is no UDF gets its message, and the current version stays', async () => {
    const services = await previewOf('İlk metin');

    await importFile(services, Buffer.from('%PDF-1.7'));

    expect(await screen.findByText(/^Dosya geçerli bir UDF değil/)).toBeOnTheScreen();
    expect(screen.getByText('İlk metin')).toBeOnTheScreen();
  });

  test('an import takes the place of an old version that was being read', async () => {
    const services = await previewOfAnOldVersion();

    await importFile(services, await udfSaying('Düzenlenmiş metin'));

    expect(await screen.findByText('Düzenlenmiş metin')).toBeOnTheScreen();
  });

  test('importing the wrong file can be undone', async () => {
    const services = await previewOf('İlk metin');
    await importFile(services, await udfSaying('Başka dosyanın metni'));

    await tap('Geri al');

    expect(await screen.findByText('İlk metin')).toBeOnTheScreen();
  });
});

describe('PDF', () => {
  test('any version can be shared as a PDF', async () => {
    const { fileExchange } = await previewOfAnOldVersion();

    await tap('PDF');
    await tap('PDF olarak paylaş');

    await waitFor(() =>
      expect(fileExchange.shared).toMatchObject([{ name: '2027-41_anlasma-belgesi_v1.pdf' }]),
    );
  });

  test('any version can be printed', async () => {
    const { printer } = await previewOfAnOldVersion();

    await tap('PDF');
    await tap('Yazdır');

    await waitFor(() => expect(printer.printed).toMatchObject([{ name: '2027-41_anlasma-belgesi_v1.pdf' }]));
  });
});

describe('the way back to the draft', () => {
  test('opens the editor from a preview that File detail opened', async () => {
    await previewOf('İlk metin');

    await tap('Taslağı düzenle');

    expect(await screen.findByRole('button', { name: 'Oluştur' })).toBeOnTheScreen();
  });

  test('returns to the editor below, and piles no screens up', async () => {
    await generateAgreement();

    await tap('Taslağı düzenle');
    await tap('Geri');

    expect(screen.getByText('Belgeler')).toBeOnTheScreen();
  });
});
