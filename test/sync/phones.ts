import { selectRows } from '../../src/db/table';
import { addVersion } from '../../src/stores/documents/addVersion';
import { syncNow } from '../../src/stores/sync/syncRuns';
import { createSyncStore } from '../../src/stores/sync/syncStore';
import { turnSyncOn } from '../../src/stores/sync/syncSwitch';
import { deriveKeys } from '../../src/sync/keys';
import { openRecord } from '../../src/sync/sealing';
import { givenEvictionFile, openTestApp } from '../support/testApp';
import { createTestServices } from '../support/testServices';
import { createDirectServer } from '../sync-server/directServer';
import { createMemoryStorage } from '../sync-server/memoryStorage';
import { CODE } from './codes';

/** The store that `CODE` names, for a test that reads or writes the server itself. */
export const STORE = { tokenHash: deriveKeys(CODE).token, checkpoint: null };

export function servicesOn(server) {
  return { ...createTestServices(), syncServer: createDirectServer(server) };
}

/** A new phone that was set up from the system's own backup of this one. */
export function withoutSecureStore(services) {
  return { ...services, secrets: createTestServices().secrets };
}

export function statusOf(phone) {
  return phone.store(createSyncStore).getState();
}

/** Turns sync on and waits for the first run. */
export async function join(phone, code = CODE) {
  await turnSyncOn(phone, code);
  await statusOf(phone).inTurn(async () => undefined);
  return phone;
}

export async function newPhoneOn(server) {
  return join(await openTestApp(servicesOn(server)));
}

/** Syncs each phone in turn, and fails the test if a run fails. */
export async function sync(...phones) {
  for (const phone of phones) {
    await syncNow(phone);
    expect(statusOf(phone).failure).toBeNull();
  }
}

/** Both hold the eviction file 2027/41, with its two parties. */
export async function twoPhones(serverOptions = {}) {
  const server = createMemoryStorage(serverOptions);
  const first = await newPhoneOn(server);
  const file = await givenEvictionFile(first);
  await sync(first);
  return { server, first, second: await newPhoneOn(server), file };
}

/** One field of every row of a table, sorted. */
export async function valuesOf(phone, table, field) {
  return (await selectRows(phone.db, table, '')).map((row) => row[field]).sort();
}

/** What the first page of the server's store opens to. */
export async function rowsOn(server) {
  const { records } = await server.read(STORE, 0);
  return records.flatMap((record) => openRecord(deriveKeys(CODE), record).row ?? []);
}

export async function damageARecord(server, tableName) {
  const { records } = await server.read(STORE, 0);
  await server.write(STORE, [{ ...records.find(({ table }) => table === tableName), payload: '////' }]);
}

export function givenImport({ db, services }, fileId, bytes) {
  const document = { id: 'agreement', fileId };
  return db.write((transaction) =>
    addVersion(transaction, services, { document, source: 'imported', bytes }),
  );
}
