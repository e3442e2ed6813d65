import { PDFDocument } from '@cantoo/pdf-lib';
import { givenDocument } from '../../../test/support/testApp';
import { givenTwinVersion, givenVersion, phoneWithAgreement } from '../../../test/support/versions';
import { listVersions } from '../../db/documentVersions';
import { printVersion, shareVersion, shareVersionAsPdf } from './shareVersion';

async function forEachVersion(app, document, action) {
  for (const version of await listVersions(app.db, document.id)) await action(app, version);
}

test('two phones’ versions with one number go out under different names', async () => {
  const { app, services, document, versions } = await phoneWithAgreement('Bu telefondan');
  await givenTwinVersion(app, versions[0], 'Öbür telefondan');

  await forEachVersion(app, document, shareVersion);

  expect(services.fileExchange.shared).toMatchObject([
    { name: '2027-41_anlasma-belgesi_v1b.udf' },
    { name: '2027-41_anlasma-belgesi_v1a.udf' },
  ]);
});

test('an invitation letter is named after its addressee, in plain letters', async () => {
  const { app, services, file } = await phoneWithAgreement();
  const addressee = { id: 'party', name: 'Işıl Örnek' };
  const letter = await givenDocument(app, { fileId: file.id, docType: 'invitationLetter', addressee });
  await givenVersion(app, letter, 'Davet');

  await forEachVersion(app, letter, shareVersion);

  expect(services.fileExchange.shared).toMatchObject([{ name: '2027-41_davet-mektubu_isil-ornek_v1.udf' }]);
});

test('a PDF goes out as one, on A4', async () => {
  const { app, services, document } = await phoneWithAgreement('İlk metin');

  await forEachVersion(app, document, shareVersionAsPdf);

  const [{ mimeType, bytes }] = services.fileExchange.shared;
  expect(mimeType).toBe('application/pdf');
  expect((await PDFDocument.load(bytes)).getPage(0).getSize()).toEqual({ width: 595.28, height: 841.89 });
});

test('each version is printed from its own text', async () => {
  const { app, services, document } = await phoneWithAgreement('İlk metin', 'İkinci metin');

  await forEachVersion(app, document, printVersion);

  expect(services.printer.laidOut).toEqual([
    expect.stringContaining('İkinci metin'),
    expect.stringContaining('İlk metin'),
  ]);
});
