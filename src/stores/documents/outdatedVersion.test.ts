import { givenDocument, givenEvictionFile, openTestApp } from '../../../test/support/testApp';
import { readDossier } from '../../db/dossier';
import { writeValue } from '../../db/draftValues';
import { dateValue } from '../../domain/value';
import { generateDocument } from '../drafts/generateDocument';
import { updateFile } from '../fileActions';
import { removeParty, saveParty } from '../partyActions';
import { isOutdated } from './outdatedVersion';

async function generatedAgreement() {
  const app = await openTestApp();
  const { id: fileId } = await givenEvictionFile(app);
  const document = await givenDocument(app, { fileId, docType: 'agreement' });
  const version = await generateDocument(app, document.id);
  const [landlord] = (await readDossier(app.db, fileId)).parties;
  return { app, fileId, document, version, landlord };
}

test('a corrected name outdates the version', async () => {
  const { app, version, landlord } = await generatedAgreement();
  await saveParty(app, { ...landlord, name: 'Kemal Emsal' }, []);

  expect(await isOutdated(app, version)).toBe(true);
});

test('a deleted party outdates the version', async () => {
  const { app, version, landlord } = await generatedAgreement();
  await removeParty(app, landlord.id);

  expect(await isOutdated(app, version)).toBe(true);
});

test('a date changed in the draft outdates the version', async () => {
  const { app, version, document } = await generatedAgreement();
  await app.db.write((transaction) =>
    writeValue(transaction, document, 'evictionDate', dateValue('2027-03-31')),
  );

  expect(await isOutdated(app, version)).toBe(true);
});

test('a change of the file’s kind outdates the version', async () => {
  const { app, version, fileId } = await generatedAgreement();
  await updateFile(app, fileId, { kind: 'voluntary' });

  expect(await isOutdated(app, version)).toBe(true);
});

test('a note, which is never printed, does not', async () => {
  const { app, version, landlord } = await generatedAgreement();
  await saveParty(app, { ...landlord, note: 'Öğleden sonra aranacak' }, []);

  expect(await isOutdated(app, version)).toBe(false);
});

test('a new day does not', async () => {
  const { app, version } = await generatedAgreement();
  app.services.clock.set(new Date(2027, 0, 12));

  expect(await isOutdated(app, version)).toBe(false);
});

test('the final record that follows it does not', async () => {
  const { app, version, fileId } = await generatedAgreement();
  const finalRecord = await givenDocument(app, { fileId, docType: 'finalRecord', outcome: 'agreement' });
  await generateDocument(app, finalRecord.id);

  expect(await isOutdated(app, version)).toBe(false);
});
