import { files } from '../../src/db/files';
import { parties } from '../../src/db/parties';
import { deleteForGood, updateFile } from '../../src/stores/fileActions';
import { syncNow } from '../../src/stores/sync/syncRuns';
import { givenFile } from '../support/testApp';
import { noNetwork, workingNetwork } from '../sync-server/directServer';
import { record } from '../sync-server/plainClient';
import { contentsOf } from './contentsOf';
import {
  damageARecord,
  givenImport,
  newPhoneOn,
  rowsOn,
  statusOf,
  STORE,
  sync,
  twoPhones,
  valuesOf,
} from './phones';

async function trafficOf(phone) {
  const line = Object.assign(phone.services.syncServer, { requests: [], uploaded: [] });
  await sync(phone);
  return { requests: line.requests, uploaded: line.uploaded.length };
}

test('a sync with nothing new is one request', async () => {
  const { first } = await twoPhones();

  expect(await trafficOf(first)).toEqual({ requests: ['GET'], uploaded: 0 });
});

test('a phone does not download what it has just uploaded', async () => {
  const { first } = await twoPhones({ pageBytes: 1 });

  expect((await trafficOf(first)).requests).toEqual(['GET']);
});

test('an upload whose answer was lost is not sent again', async () => {
  const { first } = await twoPhones();
  await givenFile(first, { fileNo: '2027/50' });
  first.services.syncServer.network = (deliver, method) =>
    method === 'PUT' ? deliver().then(noNetwork) : deliver();
  await syncNow(first);

  first.services.syncServer.network = workingNetwork;

  expect(await trafficOf(first)).toEqual({ requests: ['GET'], uploaded: 0 });
});

test('a server that was emptied gets everything back', async () => {
  const { server, first } = await twoPhones();

  await server.erase(STORE.tokenHash);
  await sync(first);

  expect(await contentsOf(await newPhoneOn(server))).toEqual(await contentsOf(first));
});

describe('a server that was restored from an older dump', () => {
  test('is sent only what it lacks', async () => {
    const { server, first } = await twoPhones();
    const dump = server.dump();
    await givenFile(first, { fileNo: '2027/50' });
    await sync(first);

    server.restore(dump);

    expect(await trafficOf(first)).toEqual({ requests: ['GET', 'GET', 'PUT'], uploaded: 1 });
  });

  test('gets back what it lacks though another phone has written to it since', async () => {
    const { server, first, second } = await twoPhones();
    const dump = server.dump();
    await givenFile(first, { fileNo: '2027/50' });
    await sync(first);

    server.restore(dump);
    await givenFile(second, { fileNo: '2027/51' });
    await sync(second, first, second);

    expect(await valuesOf(second, files, 'fileNo')).toEqual(['2027/41', '2027/50', '2027/51']);
  });

  test("gets a lost phone's upload back from a phone that had read it", async () => {
    const { server, first, second } = await twoPhones();
    const dump = server.dump();
    await givenFile(first, { fileNo: '2027/50' });
    await sync(first, second);

    server.restore(dump);
    await sync(second);

    expect(await valuesOf(await newPhoneOn(server), files, 'fileNo')).toEqual(['2027/41', '2027/50']);
  });

  test('loses again a file that was purged since the dump', async () => {
    const { server, first, file } = await twoPhones();
    const dump = server.dump();
    await deleteForGood(first, file.id);
    await sync(first);

    server.restore(dump);
    await sync(first);

    expect(await rowsOn(server)).toEqual([]);
  });
});

describe('a record that cannot be opened', () => {
  test('is counted, and holds up no other', async () => {
    const { server, first, second } = await twoPhones();
    await server.write(STORE, [record()]);
    await givenFile(first, { fileNo: '2027/50' });

    await sync(first, second);

    expect(statusOf(second).unreadable).toBe(1);
    expect(await valuesOf(second, files, 'fileNo')).toEqual(['2027/41', '2027/50']);
  });

  test("leaves the phone's own copy of that row alone", async () => {
    const { server, first } = await twoPhones();

    await damageARecord(server, 'files');
    await sync(first);

    expect(await valuesOf(first, files, 'fileNo')).toEqual(['2027/41']);
  });

  test('is no longer counted once an edit has replaced it', async () => {
    const { server, first, second, file } = await twoPhones();
    await damageARecord(server, 'files');
    await sync(first, second);
    expect([statusOf(first).unreadable, statusOf(second).unreadable]).toEqual([1, 1]);

    await updateFile(first, file.id, { subject: 'Tahliye' });
    await sync(first, second);

    expect([statusOf(first).unreadable, statusOf(second).unreadable]).toEqual([0, 0]);
  });

  test('makes the next release read the store again', async () => {
    const { server, first } = await twoPhones({ pageBytes: 1 });
    await server.write(STORE, [record()]);
    await sync(first);

    await first.services.sqlite.run('UPDATE unreadableRecords SET databaseVersion = databaseVersion - 1');

    expect((await trafficOf(first)).requests).toEqual(['GET', 'GET', 'GET', 'GET']);
  });
});

test('a full server takes uploads again once a file is purged', async () => {
  const { first, second, file } = await twoPhones({ storeBytes: 100_000 });
  await givenImport(first, file.id, new Uint8Array(60_000));
  await sync(first);
  await givenImport(first, (await givenFile(first, { fileNo: '2027/50' })).id, new Uint8Array(60_000));
  await syncNow(first);
  expect(statusOf(first).failure).toMatch(/^Sunucuda size ayrılan yer doldu/);

  await deleteForGood(first, file.id);
  await sync(first, second);

  expect([await valuesOf(second, files, 'fileNo'), await valuesOf(second, parties, 'name')]).toEqual([
    ['2027/50'],
    [],
  ]);
});
