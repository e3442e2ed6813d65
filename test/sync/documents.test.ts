import { randomBytes } from 'node:crypto';
import { documentVersions } from '../../src/db/documentVersions';
import { draftClauses } from '../../src/db/draftClauses';
import { IncompleteVersionError, readVersionBytes, versionParts } from '../../src/db/versionParts';
import { syncNow } from '../../src/stores/sync/syncRuns';
import { networkLostAfter } from '../sync-server/directServer';
import { damageARecord, givenImport, sync, twoPhones, valuesOf } from './phones';

function draftOn(phone, file) {
  const clause = (id, text) => ({ id, fileId: file.id, documentId: 'agreement', text });
  return {
    seed: () =>
      phone.db.write((transaction) =>
        transaction.seed(draftClauses, [clause('c1', 'Bir'), clause('c2', 'İki')]),
      ),
    unseed: (ids) => phone.db.write((transaction) => transaction.unseed(draftClauses, ids)),
    edit: (id, text) => phone.db.write((transaction) => transaction.save(draftClauses, clause(id, text))),
    remove: (id) => phone.db.write((transaction) => transaction.remove(draftClauses, id)),
  };
}

async function expectClauses(phones, texts) {
  for (const phone of phones) expect(await valuesOf(phone, draftClauses, 'text')).toEqual(texts);
}

test('edits to different clauses of one draft both survive', async () => {
  const { first, second, file } = await twoPhones();
  await draftOn(first, file).seed();
  await sync(first, second);

  await draftOn(first, file).edit('c1', 'Bir, ilk telefondan');
  await draftOn(second, file).edit('c2', 'İki, ikinci telefondan');
  await sync(first, second, first);

  await expectClauses([first, second], ['Bir, ilk telefondan', 'İki, ikinci telefondan']);
});

test('merely opening a draft later on another phone undoes neither an edit nor a deletion', async () => {
  const { first, second, file } = await twoPhones();
  await draftOn(first, file).seed();
  await draftOn(first, file).edit('c1', 'Bir, düzeltilmiş');
  await draftOn(first, file).remove('c2');

  second.services.clock.advanceDays(1);
  await draftOn(second, file).seed();
  await sync(first, second, first);

  await expectClauses([first, second], ['Bir, düzeltilmiş']);
});

test('of the clauses that the app dropped, one that was edited on another phone stays', async () => {
  const { first, second, file } = await twoPhones();
  await draftOn(first, file).seed();
  await sync(first, second);
  await draftOn(first, file).edit('c1', 'Bir, düzeltilmiş');

  second.services.clock.advanceDays(1);
  await draftOn(second, file).unseed(['c1', 'c2']);
  await sync(first, second, first);

  await expectClauses([first, second], ['Bir, düzeltilmiş']);
});

test('two phones that each made version 2 keep both', async () => {
  const { first, second, file } = await twoPhones();
  await givenImport(first, file.id, Uint8Array.of(0));
  await sync(first, second);
  await givenImport(first, file.id, Uint8Array.of(1));
  const other = await givenImport(second, file.id, Uint8Array.of(2));

  await sync(first, second, first);

  expect(await valuesOf(first, documentVersions, 'number')).toEqual([1, 2, 2]);
  expect(await readVersionBytes(first.db, other.id)).toEqual(Uint8Array.of(2));
});

test('a 20 MB document arrives byte for byte, in records of under 100 KB', async () => {
  const { first, second, file } = await twoPhones();
  const bytes = randomBytes(20 * 1024 * 1024);
  const version = await givenImport(first, file.id, bytes);

  await sync(first, second);

  expect(bytes.equals(await readVersionBytes(second.db, version.id))).toBe(true);
  expect(Math.max(...first.services.syncServer.uploaded.map(({ payload }) => payload.length))).toBeLessThan(
    100_000,
  );
});

test('a version whose upload was cut off is not offered on the other phone', async () => {
  const { first, second, file } = await twoPhones();
  await givenImport(first, file.id, randomBytes(1024 * 1024));
  first.services.syncServer.network = networkLostAfter(3);

  await syncNow(first);
  await sync(second);

  expect(await valuesOf(second, versionParts, 'position')).toHaveLength(8);
  expect(await valuesOf(second, documentVersions, 'number')).toEqual([]);
});

test('a version that lacks a part is never read short', async () => {
  const { server, first, second, file } = await twoPhones();
  const version = await givenImport(first, file.id, randomBytes(200_000));
  await sync(first);

  await damageARecord(server, 'versionParts');
  await sync(second);

  await expect(readVersionBytes(second.db, version.id)).rejects.toThrow(IncompleteVersionError);
});
