import { contentXml, udfOf, zipOf } from '../../../test/support/udfFiles';
import { phoneWithAgreement, udfSaying } from '../../../test/support/versions';
import { listVersions } from '../../db/documentVersions';
import { selectRows } from '../../db/table';
import { versionParts } from '../../db/versionParts';
import { describeFailure } from '../describeFailure';
import { createToastStore } from '../toastStore';
import { importVersion } from './importVersion';

const MB = 1024 * 1024;

/** What the mediator is told if the import fails, and the document's versions afterwards. */
async function outcomeOfImport({ app, document }) {
  const failure = await importVersion(app, document).catch(describeFailure);
  const versions = await listVersions(app.db, document.id);
  return { failure, versions: versions.map(({ label, source }) => `${label} ${source}`) };
}

async function phonePicking(bytes) {
  const phone = await phoneWithAgreement('İlk metin');
  phone.services.fileExchange.toPick = bytes;
  return phone;
}

const refusedWith = (words) => ({ failure: expect.stringContaining(words), versions: ['1 generated'] });

test('an edited file becomes the next version, and the one before is kept', async () => {
  const phone = await phonePicking(await udfSaying('Düzenlenmiş metin'));

  expect(await outcomeOfImport(phone)).toEqual({ versions: ['2 imported', '1 generated'] });
});

test('backing out of the picker changes nothing', async () => {
  expect(await outcomeOfImport(await phonePicking(null))).toEqual({ versions: ['1 generated'] });
});

test.each([
  ['a PDF', async () => Buffer.from('%PDF-1.7\n%%EOF')],
  ['a DOCX', () => zipOf({ '[Content_Types].xml': '<Types/>', 'word/document.xml': '<document/>' })],
  ['an empty file', async () => new Uint8Array()],
  ['a cut-off UDF', async () => (await udfSaying('Yarım kalan metin')).slice(0, 200)],
  ['a zip with no content', () => zipOf({})],
])('%s is not a valid UDF', async (_name, makeFile) => {
  const phone = await phonePicking(await makeFile());

  expect(await outcomeOfImport(phone)).toEqual(refusedWith('Dosya geçerli bir UDF değil.'));
});

test('a file over 20 MB is refused without being read', async () => {
  const phone = await phoneWithAgreement('İlk metin');
  const read = jest.fn();
  phone.services.fileExchange.pick = async () => ({ size: 20 * MB + 1, read });

  expect(await outcomeOfImport(phone)).toEqual(refusedWith('20 MB’tan büyük'));
  expect(read).not.toHaveBeenCalled();
});

test('a file that unpacks to over 50 MB is refused', async () => {
  const phone = await phonePicking(await udfOf(Buffer.from(contentXml('a'.repeat(50 * MB), ''))));

  expect(await outcomeOfImport(phone)).toEqual(refusedWith('en çok 50 MB'));
});

test('the file that was shared, picked by mistake, adds no version', async () => {
  const phone = await phonePicking(await udfSaying('İlk metin'));

  expect(await outcomeOfImport(phone)).toEqual(refusedWith('Sürüm 1 ile birebir aynı'));
});

test('an import that is undone leaves none of its bytes behind', async () => {
  const { app, document, versions } = await phonePicking(await udfSaying('Başka dosyanın metni'));
  await importVersion(app, document);

  await app.store(createToastStore).getState().toast.undo();

  expect(await selectRows(app.db, versionParts, '')).toMatchObject([{ versionId: versions[0].id }]);
});
