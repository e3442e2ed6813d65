import { files } from '../../src/db/files';
import { listParties, parties } from '../../src/db/parties';
import { profile } from '../../src/db/profile';
import { countSessionsOn } from '../../src/db/sessions';
import { listTwinFiles } from '../../src/db/twinFiles';
import { updateFile } from '../../src/stores/fileActions';
import { removeParty } from '../../src/stores/partyActions';
import { saveProfile } from '../../src/stores/profile';
import { syncNow } from '../../src/stores/sync/syncRuns';
import { givenFile, givenSession, openTestApp } from '../support/testApp';
import { TODAY } from '../support/testServices';
import { networkLostAfter, workingNetwork } from '../sync-server/directServer';
import { contentsOf } from './contentsOf';
import { join, servicesOn, sync, twoPhones, valuesOf } from './phones';

const subjectsOn = (...phones) =>
  Promise.all(phones.map(async (phone) => (await valuesOf(phone, files, 'subject'))[0]));

test('a phone that joins gets what the first holds', async () => {
  const { first, second } = await twoPhones();

  expect(await valuesOf(second, parties, 'name')).toEqual(['Kemal Misal', 'Zeynep Numune']);
  expect(await contentsOf(second)).toEqual(await contentsOf(first));
});

test('what a joining phone already holds is merged', async () => {
  const { server, first } = await twoPhones();
  const third = await openTestApp(servicesOn(server));
  await givenFile(third, { fileNo: '2026/7' });

  await join(third);
  await sync(first);

  expect(await valuesOf(first, files, 'fileNo')).toEqual(['2026/7', '2027/41']);
  expect(await valuesOf(third, files, 'fileNo')).toEqual(['2026/7', '2027/41']);
});

test('the profile travels', async () => {
  const { first, second } = await twoPhones();

  await saveProfile(first, { name: 'Selin Timsal' });
  await sync(first, second);

  expect(await valuesOf(second, profile, 'name')).toEqual(['Selin Timsal']);
});

test('the later edit wins, though the earlier is sent last', async () => {
  const { first, second, file } = await twoPhones();
  await updateFile(first, file.id, { subject: 'Önceki' });
  second.services.clock.advanceDays(1);
  await updateFile(second, file.id, { subject: 'Sonraki' });

  await sync(second, first, second);

  expect(await subjectsOn(first, second)).toEqual(['Sonraki', 'Sonraki']);
});

test.each([
  ['A', 'B'],
  ['B', 'A'],
])('a tie between %s and %s ends the same on both phones', async (one, other) => {
  const { first, second, file } = await twoPhones();
  await updateFile(first, file.id, { subject: one });
  await updateFile(second, file.id, { subject: other });

  await sync(first, second, first);

  expect(await subjectsOn(first, second)).toEqual(['B', 'B']);
});

test('an edit on a phone whose clock is a year behind still beats what it edited', async () => {
  const { first, second, file } = await twoPhones();
  second.services.clock.advanceDays(-365);

  await updateFile(second, file.id, { subject: 'Geri saatle' });
  await sync(second, first);

  expect(await subjectsOn(first)).toEqual(['Geri saatle']);
});

test('saving a form unchanged does not undo an edit made elsewhere', async () => {
  const { first, second, file } = await twoPhones();
  await updateFile(first, file.id, { subject: 'Tahliye' });
  second.services.clock.advanceDays(1);

  await updateFile(second, file.id, { subject: '' });
  await sync(first, second, first);

  expect(await subjectsOn(first, second)).toEqual(['Tahliye', 'Tahliye']);
});

test('a field that only a later release knows survives an edit on this one', async () => {
  const { first, second, file } = await twoPhones();
  await updateFile(first, file.id, { colour: 'mavi' });
  await sync(first, second);

  await updateFile(second, file.id, { subject: 'Tahliye' });
  await sync(second, first);

  expect((await contentsOf(first)).files).toMatchObject([{ colour: 'mavi', subject: 'Tahliye' }]);
});

test('a deletion travels', async () => {
  const { first, second, file } = await twoPhones();
  const [applicant] = await listParties(first.db, file.id);

  await removeParty(first, applicant.id);
  await sync(first, second);

  expect(await valuesOf(second, parties, 'name')).toEqual(['Zeynep Numune']);
});

test('two phones that each opened one file number keep both files, as twins', async () => {
  const { first, second } = await twoPhones();
  await givenFile(first, { fileNo: '2027/50' });
  await givenFile(second, { fileNo: '2027-50' });

  await sync(first, second, first);

  const twins = await listTwinFiles(first.db);
  expect(twins.map(({ file }) => file.fileNo).sort()).toEqual(['2027-50', '2027/50']);
});

test('one number at two different bureaus makes no twins', async () => {
  const { first, second } = await twoPhones();
  await givenFile(first, { fileNo: '2027/50', bureau: 'İzmir' });
  await givenFile(second, { fileNo: '2027/50', bureau: 'Karşıyaka' });

  await sync(first, second, first);

  expect(await listTwinFiles(first.db)).toEqual([]);
});

test('a session that arrives before its file is not seen until the file arrives', async () => {
  const { first, second } = await twoPhones({ pageBytes: 1 });
  const file = await givenFile(first, { fileNo: '2027/50' });
  await givenSession(first, { fileId: file.id });
  await sync(first);
  await updateFile(first, file.id, { subject: 'Oturumdan sonra gönderildi' });
  await sync(first);

  second.services.syncServer.network = networkLostAfter(1);
  await syncNow(second);
  expect((await contentsOf(second)).sessions).toHaveLength(1);
  expect(await countSessionsOn(second.db, TODAY)).toBe(0);

  second.services.syncServer.network = workingNetwork;
  await sync(second);
  expect(await countSessionsOn(second.db, TODAY)).toBe(1);
});

test.each(['GET', 'PUT'])('an edit made while a %s is on its way is not lost', async (during) => {
  const { first, second, file } = await twoPhones();
  await updateFile(first, file.id, { subject: 'Eşitlemeden önce' });
  first.services.syncServer.network = async (deliver, method) => {
    if (method === during) await updateFile(first, file.id, { subject: 'Eşitleme sırasında' });
    return deliver();
  };

  await sync(first, second);

  expect(await subjectsOn(first, second)).toEqual(['Eşitleme sırasında', 'Eşitleme sırasında']);
});

test("an upload that lands between a phone's pull and its push is not skipped", async () => {
  const { first, second } = await twoPhones();
  await givenFile(first, { fileNo: '2027/50' });
  await givenFile(second, { fileNo: '2027/51' });
  first.services.syncServer.network = async (deliver, method) => {
    if (method === 'PUT') await sync(second);
    return deliver();
  };

  await sync(first);

  expect(await valuesOf(first, files, 'fileNo')).toEqual(['2027/41', '2027/50', '2027/51']);
});
