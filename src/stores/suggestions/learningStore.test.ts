import { givenAgreement, givenArchived, suggestedGroups } from '../../../test/support/archive';
import { openTestApp } from '../../../test/support/testApp';
import { backupOf, restore } from '../../../test/sync/backups';
import { sync, twoPhones } from '../../../test/sync/phones';
import { draftClauses } from '../../db/draftClauses';
import { rowsOfFile } from '../../db/table';
import { archiveFile, deleteForGood, trashFile, unarchiveFile } from '../fileActions';
import { createLearningStore } from './learningStore';

const PAYS = 'Kiracı aidatı ödeyecektir.';
const DOES_NOT_PAY = 'Kiracı aidatı ödemeyecektir.';
const METERS = 'Sayaçlar birlikte okunur.';

/** Each group as its number of files and its texts. */
async function suggested(app, ...filter) {
  const groups = await suggestedGroups(app, ...filter);
  return groups.map(({ fileCount, wordings }) => [fileCount, ...wordings.map(({ text }) => text)]);
}

async function changeOwnClause({ db }, file, fields) {
  const { id } = (await rowsOfFile(db, draftClauses, file.id)).find(({ originKey }) => !originKey);
  await db.write((transaction) => transaction.update(draftClauses, id, fields));
}

let app;
beforeEach(async () => (app = await openTestApp()));

test('a file that is still open teaches nothing', async () => {
  await givenAgreement(app, [PAYS]);

  expect(await suggested(app)).toEqual([]);
});

test('the clause in the most files comes first', async () => {
  await givenArchived(app, [METERS, PAYS]);
  await givenArchived(app, [PAYS]);

  expect(await suggested(app)).toEqual([
    [2, PAYS],
    [1, METERS],
  ]);
});

test('of two clauses in as many files, the one archived later comes first', async () => {
  await givenArchived(app, [METERS]);
  app.services.clock.advanceDays(1);
  await givenArchived(app, [PAYS]);

  expect(await suggested(app)).toEqual([
    [1, PAYS],
    [1, METERS],
  ]);
});

test('a clause is suggested only in files of its type', async () => {
  await givenArchived(app, [PAYS]);

  expect(await suggested(app, '', 'labour')).toEqual([]);
});

test('similar wordings share a group, in which a file counts once', async () => {
  await givenArchived(app, [DOES_NOT_PAY, PAYS]);
  await givenArchived(app, [PAYS]);

  expect(await suggested(app)).toEqual([[2, PAYS, DOES_NOT_PAY]]);
});

test('clauses that differ only in their details are one wording', async () => {
  await givenArchived(app, ['Zeynep Numune 500 TL öder.']);
  await givenArchived(app, ['NUMUNE 7.250,00 TL öder.']);

  expect(await suggested(app)).toEqual([[2, '{{tenant}} {{money#1}} öder.']]);
});

test('a search finds a group by any of its wordings, and leads with that one', async () => {
  await givenArchived(app, [PAYS, METERS]);
  await givenArchived(app, [PAYS, DOES_NOT_PAY]);

  expect(await suggested(app, 'ODEMEYECEK aidat')).toEqual([[2, DOES_NOT_PAY, PAYS]]);
});

test('a search finds a clause by its title', async () => {
  await changeOwnClause(app, await givenArchived(app, [METERS]), { title: 'Abonelikler' });

  expect(await suggested(app, 'abone')).toEqual([[1, METERS]]);
});

test('a wording with another suffix on most words joins its group', async () => {
  await givenArchived(app, ['Kiracı aidatı ve faturayı öder.', 'Kiracılar aidatı ve faturaları öder.']);

  expect(await suggestedGroups(app)).toHaveLength(1);
});

test('a file counts once, however often it is archived', async () => {
  const file = await givenArchived(app, [PAYS]);
  for (const change of [unarchiveFile, archiveFile, unarchiveFile, archiveFile]) {
    await suggested(app);
    await change(app, file);
  }

  expect(await suggested(app)).toEqual([[1, PAYS]]);
});

test.each([
  ['unarchived', unarchiveFile],
  ['trashed', trashFile],
  ['purged', (phone, file) => deleteForGood(phone, file.id)],
])('a file’s clauses leave once it is %s', async (_, remove) => {
  const file = await givenArchived(app, [DOES_NOT_PAY, METERS]);
  await suggested(app);
  await givenArchived(app, [PAYS]);
  await suggested(app);

  await remove(app, file);

  expect(await suggested(app)).toEqual([[1, PAYS]]);
});

test('an edit to an archived agreement replaces what it taught', async () => {
  const file = await givenArchived(app, [PAYS]);
  await suggested(app);

  await changeOwnClause(app, file, { text: METERS });

  expect(await suggested(app)).toEqual([[1, METERS]]);
});

test('a file that was archived just before the app was killed is learned at the next launch', async () => {
  await givenArchived(app, [PAYS]);

  expect(await suggested(await openTestApp(app.services))).toEqual([[1, PAYS]]);
});

test('a restored backup teaches its archive', async () => {
  await givenArchived(app, [PAYS]);
  const newPhone = await openTestApp();

  await restore(newPhone, await backupOf(app));

  expect(await suggested(newPhone)).toEqual([[1, PAYS]]);
});

test('a file that is archived on one phone teaches the other', async () => {
  const { first, second } = await twoPhones();
  await givenArchived(first, [PAYS]);

  await sync(first, second);

  expect(await suggested(second)).toEqual([[1, PAYS]]);
});

test('a file that cannot be learned is reported, and holds up no other', async () => {
  await givenArchived(app, [PAYS]);
  await changeOwnClause(app, await givenArchived(app, [METERS]), { text: null });

  expect(await suggested(app)).toEqual([[1, PAYS]]);
  expect(app.store(createLearningStore).getState().status).toBe('failed');
});
