import { files } from '../../src/db/files';
import { listParties, parties } from '../../src/db/parties';
import { RowGoneError } from '../../src/db/transaction';
import { archiveFile, deleteForGood, restoreFile, trashFile, updateFile } from '../../src/stores/fileActions';
import { removeParty } from '../../src/stores/partyActions';
import { turnSyncOff } from '../../src/stores/sync/syncSwitch';
import { givenParty, openTestApp } from '../support/testApp';
import { contentsOf } from './contentsOf';
import { givenImport, join, newPhoneOn, rowsOn, sync, twoPhones, valuesOf } from './phones';

const rowsOf = async (phone) => Object.values(await contentsOf(phone)).flat();

function launchAfterDays(phone, days) {
  phone.services.clock.advanceDays(days);
  return openTestApp(phone.services);
}

async function twoPhonesWithTrash() {
  const phones = await twoPhones();
  await trashFile(phones.first, phones.file);
  await sync(phones.first, phones.second);
  return phones;
}

async function expectWholeFileOn(...phones) {
  for (const phone of phones) {
    expect(await valuesOf(phone, files, 'status')).toEqual(['active']);
    expect(await valuesOf(phone, parties, 'name')).toEqual(['Kemal Misal', 'Zeynep Numune']);
  }
}

test('a purge reaches the other phone, with all that belonged to the file', async () => {
  const { first, second, file } = await twoPhonesWithTrash();

  await deleteForGood(first, file.id);
  await sync(first, second);

  expect(await rowsOf(second)).toEqual([]);
});

test("a purged file's content leaves the server", async () => {
  const { server, first, file } = await twoPhones();
  await givenImport(first, file.id, new Uint8Array(100_000));
  await sync(first);
  expect(await rowsOn(server)).toHaveLength(6);

  await deleteForGood(first, file.id);
  await sync(first);

  expect(await rowsOn(server)).toEqual([]);
});

test('with sync on, old trash is purged once a run has shown that nobody restored it', async () => {
  const { first } = await twoPhonesWithTrash();

  const later = await launchAfterDays(first, 31);
  expect(await valuesOf(later, files, 'status')).toEqual(['trashed']);

  await sync(later);
  expect(await rowsOf(later)).toEqual([]);
});

test.each([
  ['behind on the phone that trashes', -60, 0],
  ['ahead on the other phone', 0, 60],
])('a clock two months %s does not cut the 30 days short', async (_where, firstDays, secondDays) => {
  const { first, second, file } = await twoPhones();
  first.services.clock.advanceDays(firstDays);
  second.services.clock.advanceDays(secondDays);

  await trashFile(first, file);
  await sync(first, second);

  expect(await valuesOf(second, files, 'status')).toEqual(['trashed']);
});

test("a file trashed during a month offline reaches the other phone's trash before it is purged", async () => {
  const { first, second, file } = await twoPhones();
  await trashFile(first, file);
  const returned = await launchAfterDays(first, 40);

  await sync(returned, returned, second);

  expect(await valuesOf(second, files, 'status')).toEqual(['trashed']);
});

test("another phone's trash is purged 30 days after it arrived", async () => {
  const { second } = await twoPhonesWithTrash();

  second.services.clock.advanceDays(31);
  await sync(second);

  expect(await rowsOf(second)).toEqual([]);
});

test('a phone that was offline for months does not bring a purged file back, though it worked on it', async () => {
  const { server, first, second, file } = await twoPhones();
  await deleteForGood(first, file.id);
  await sync(first);

  second.services.clock.advanceDays(90);
  await updateFile(second, file.id, { subject: 'Silindiğinden habersiz' });
  await givenParty(second, { fileId: file.id, role: 'signer', name: 'Ali Kefil' });
  await sync(second, first);

  expect([await rowsOf(first), await rowsOf(second), await rowsOn(server)]).toEqual([[], [], []]);
});

test('a row that reached the server unknown to the purging phone is purged too', async () => {
  const { server, first, second, file } = await twoPhones();
  await givenParty(second, { fileId: file.id, role: 'signer', name: 'Ali Kefil' });
  await sync(second);

  await deleteForGood(first, file.id);
  await sync(first);

  expect(await rowsOn(server)).toEqual([]);
});

test('an editor that was still open cannot write into a file that was purged elsewhere', async () => {
  const { first, second, file } = await twoPhones();
  await deleteForGood(first, file.id);
  await sync(first, second);

  await expect(givenParty(second, { fileId: file.id, role: 'signer', name: 'Ali Kefil' })).rejects.toThrow(
    RowGoneError,
  );
});

test('a phone that was offline for months does not purge a file that was restored elsewhere', async () => {
  const { first, second, file } = await twoPhonesWithTrash();
  await restoreFile(first, file);
  await sync(first);

  const returned = await launchAfterDays(second, 90);
  await sync(returned, first);

  await expectWholeFileOn(first, returned);
});

test('a phone that purged with sync off gets the restored file back from the server alone', async () => {
  const { server, first, second, file } = await twoPhonesWithTrash();
  await turnSyncOff(second);
  await restoreFile(first, file);
  await sync(first);
  const returned = await launchAfterDays(second, 90);
  expect(await rowsOf(returned)).toEqual([]);

  await join(returned);

  await expectWholeFileOn(returned, await newPhoneOn(server));
});

describe('a phone that purged its old trash with sync off, and joins again', () => {
  async function returnAfterMonths(phone) {
    await turnSyncOff(phone);
    return join(await launchAfterDays(phone, 90));
  }

  test('purges the file on the other phone if nobody has touched it since', async () => {
    const { first, second, file } = await twoPhones();
    await trashFile(first, file);

    await sync(await returnAfterMonths(first), second);

    expect(await rowsOf(second)).toEqual([]);
  });

  test('gets back a file that the other phone never saw in the trash and has archived since', async () => {
    const { first, second, file } = await twoPhones();
    await trashFile(first, file);
    second.services.clock.advanceDays(20);
    await archiveFile(second, file);
    await sync(second);
    const archived = await contentsOf(second);

    const returned = await returnAfterMonths(first);
    await sync(second);

    expect([await contentsOf(returned), await contentsOf(second)]).toEqual([archived, archived]);
  });

  test('gets back a file that was restored elsewhere, though it had once restored it too', async () => {
    const { first, second, file } = await twoPhonesWithTrash();
    await restoreFile(first, file);
    await trashFile(first, file);
    second.services.clock.advanceDays(5);
    await restoreFile(second, file);
    await sync(second);

    const returned = await returnAfterMonths(first);
    await sync(second);

    await expectWholeFileOn(returned, second);
  });
});

test('deleting a file for good beats an earlier edit that this phone had not seen', async () => {
  const { first, second, file } = await twoPhones();
  await trashFile(first, file);
  second.services.clock.advanceDays(1);
  await updateFile(second, file.id, { subject: 'Tahliye' });
  first.services.clock.advanceDays(2);

  await deleteForGood(first, file.id);
  await sync(second, first, second);

  expect(await rowsOf(second)).toEqual([]);
});

test('a file that was restored offline outlives the purge that another phone has sent since', async () => {
  const { first, second, file } = await twoPhonesWithTrash();
  await restoreFile(first, file);
  second.services.clock.advanceDays(10);
  await deleteForGood(second, file.id);

  await sync(second, first, second);

  await expectWholeFileOn(first, second);
});

test('a party that was deleted before the purge stays deleted when the file comes back', async () => {
  const { first, second, file } = await twoPhonesWithTrash();
  const [applicant] = await listParties(second.db, file.id);
  await removeParty(second, applicant.id);
  await deleteForGood(second, file.id);
  await restoreFile(first, file);

  await sync(second, first, second);

  expect(await valuesOf(second, parties, 'name')).toEqual(['Zeynep Numune']);
});

test('a file that was restored once can still be purged', async () => {
  const { first, second, file } = await twoPhonesWithTrash();
  await restoreFile(first, file);
  await sync(first, second);

  await deleteForGood(second, file.id);
  await sync(second, first);

  expect(await rowsOf(first)).toEqual([]);
});
