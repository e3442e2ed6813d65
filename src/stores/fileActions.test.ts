import { givenFile, openTestApp } from '../../test/support/testApp';
import { archiveFile, FileNoTakenError, restoreFile, trashFile } from './fileActions';

test.each([
  ['', ''],
  ['İzmir', ''],
  ['', 'İzmir'],
  ['İzmir', 'İZMİR Arabuluculuk Bürosu'],
])('files of the bureaus %j and %j cannot share a number', async (first, second) => {
  const app = await openTestApp();
  await givenFile(app, { fileNo: '2027/41', bureau: first });

  await expect(givenFile(app, { fileNo: '2027-41', bureau: second })).rejects.toThrow(FileNoTakenError);
});

test('files of two named bureaus may share a number', async () => {
  const app = await openTestApp();
  await givenFile(app, { bureau: 'İzmir' });

  await expect(givenFile(app, { bureau: 'Manisa' })).resolves.toMatchObject({ fileNo: '2027/41' });
});

test('an archived file keeps its number, and the refusal says where it is', async () => {
  const app = await openTestApp();
  await archiveFile(app, await givenFile(app));

  await expect(givenFile(app)).rejects.toThrow('2027/41 numaralı bir dosyanız arşivde var.');
});

test('a trashed file frees its number', async () => {
  const app = await openTestApp();
  await trashFile(app, await givenFile(app));

  await expect(givenFile(app)).resolves.toMatchObject({ fileNo: '2027/41' });
});

test('a file whose number was taken is not restored under it', async () => {
  const app = await openTestApp();
  const trashed = await givenFile(app);
  await trashFile(app, trashed);
  await givenFile(app);

  await expect(restoreFile(app, trashed)).rejects.toThrow(FileNoTakenError);
});
