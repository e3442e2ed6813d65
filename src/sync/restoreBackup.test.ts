import { randomBytes } from 'node:crypto';
import { givenEvictionFile, givenFile, openTestApp } from '../../test/support/testApp';
import { backupOf, restore } from '../../test/sync/backups';
import { OTHER_CODE } from '../../test/sync/codes';
import { contentsOf } from '../../test/sync/contentsOf';
import { givenImport, sync, twoPhones, valuesOf } from '../../test/sync/phones';
import { files } from '../db/files';
import { listParties, parties } from '../db/parties';
import { deleteForGood, restoreFile, trashFile, updateFile } from '../stores/fileActions';
import { removeParty } from '../stores/partyActions';

let phone;
let file;

beforeEach(async () => {
  phone = await openTestApp();
  file = await givenEvictionFile(phone);
});

async function copyOf(original) {
  const copy = await openTestApp();
  await restore(copy, await backupOf(original));
  return copy;
}

const withLines = (change) => (backup) => Buffer.from(change(backup.toString().split('\n')).join('\n'));

test('a backup gives a new phone everything, documents included', async () => {
  await givenImport(phone, file.id, randomBytes(700_000));

  expect(await contentsOf(await copyOf(phone))).toEqual(await contentsOf(phone));
});

test('a backup shows no name and no file number', async () => {
  expect((await backupOf(phone)).toString()).not.toMatch(/Kemal|2027\/41/);
});

test('restoring keeps what was made and edited since the backup', async () => {
  const backup = await backupOf(phone);
  await updateFile(phone, file.id, { fileNo: '2027/42' });
  await givenFile(phone, { fileNo: '2027/50' });

  expect(await restore(phone, backup)).toBe(0);
  expect(await valuesOf(phone, files, 'fileNo')).toEqual(['2027/42', '2027/50']);
});

test('a backup carries deletions', async () => {
  const copy = await copyOf(phone);
  await removeParty(phone, (await listParties(phone.db, file.id))[0].id);

  await restore(copy, await backupOf(phone));

  expect(await valuesOf(copy, parties, 'name')).toEqual(['Zeynep Numune']);
});

test('an older backup does not bring a purged file back', async () => {
  const backup = await backupOf(phone);
  await deleteForGood(phone, file.id);

  await restore(phone, backup);

  expect(Object.values(await contentsOf(phone)).flat()).toEqual([]);
});

test('a backup brings back a purged file whole, if it was restored from the trash there', async () => {
  await trashFile(phone, file);
  const copy = await copyOf(phone);
  await deleteForGood(copy, file.id);
  await restoreFile(phone, file);

  await restore(copy, await backupOf(phone));

  expect(await contentsOf(copy)).toEqual(await contentsOf(phone));
});

test("a backup's trash gets 30 days on the new phone, whatever its clock says", async () => {
  await trashFile(phone, file);
  const copy = await openTestApp();
  copy.services.clock.advanceDays(60);

  await restore(copy, await backupOf(phone));

  expect(await valuesOf(await openTestApp(copy.services), files, 'status')).toEqual(['trashed']);
});

test('what a backup brings goes on to the other phones', async () => {
  const { first, second } = await twoPhones();
  await updateFile(phone, file.id, { fileNo: '2026/7' });

  await restore(first, await backupOf(phone));
  await sync(first, second);

  expect(await valuesOf(second, files, 'fileNo')).toEqual(['2026/7', '2027/41']);
});

test('another code is refused as the wrong one', async () => {
  await expect(restore(phone, await backupOf(phone), OTHER_CODE)).rejects.toMatchObject({
    fault: 'wrongCode',
  });
});

test.each([
  ['is empty', 'notABackup', () => Buffer.alloc(0)],
  ['is a PDF', 'notABackup', () => Buffer.from('%PDF-1.7\n')],
  [
    'is from a later release',
    'laterRelease',
    withLines((lines) => lines.with(0, lines[0].replace(/Version":\d+/, 'Version":999'))),
  ],
  ['is cut off', 'damaged', (backup) => backup.subarray(0, -100)],
  ['lacks its last line', 'damaged', withLines((lines) => lines.toSpliced(-2, 1))],
  ['lacks a record', 'damaged', withLines((lines) => lines.toSpliced(2, 1))],
  ['repeats a record', 'damaged', withLines((lines) => lines.toSpliced(2, 0, lines[2]))],
  [
    'has changed bytes near its end',
    'damaged',
    (backup) => backup.fill('A', backup.length - 200, backup.length - 180),
  ],
  ['has an endless line', 'damaged', withLines(([header]) => [header, 'A'.repeat(10_000_000)])],
])('a file that %s is refused as %s, and changes nothing', async (_damage, fault, damage) => {
  await givenImport(phone, file.id, randomBytes(300_000));
  const empty = await openTestApp();

  await expect(restore(empty, damage(await backupOf(phone)))).rejects.toMatchObject({ fault });
  expect(await empty.db.all('SELECT * FROM ledger')).toEqual([]);
});
