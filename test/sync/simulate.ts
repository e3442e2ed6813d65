import { ServerUnreachableError } from '../../src/sync/httpSyncServer';
import { deriveKeys } from '../../src/sync/keys';
import { syncOnce } from '../../src/sync/syncOnce';
import { pick as pickWith, seededRandom } from '../fuzz/mutate';
import { openTestApp } from '../support/testApp';
import { noNetwork, workingNetwork } from '../sync-server/directServer';
import { createMemoryStorage } from '../sync-server/memoryStorage';
import { backupOf, restore } from './backups';
import { CODE } from './codes';
import { contentsOf } from './contentsOf';
import { makeRandomEdit } from './makeRandomEdit';
import { servicesOn } from './phones';

const STEPS = 120;
const keys = deriveKeys(CODE);

class AppKilled extends Error {}

const times = (count, item) => Array(count).fill(item);

function runSync({ db, services }) {
  return syncOnce({ db, services, keys, server: services.syncServer });
}

/** Makes the phone's database fail after so many more writes. Returns the way to mend it. */
function killAfter(writes, { services: { sqlite } }) {
  const { run } = sqlite;
  let made = 0;
  sqlite.run = (sql, params) => {
    made += 1;
    return made > writes ? Promise.reject(new AppKilled()) : run(sql, params);
  };
  return () => Object.assign(sqlite, { run });
}

// What can happen at any moment, also between two requests of one run.

async function edit(world) {
  const phone = world.pick(world.phones.filter((phone) => !world.dying.has(phone)));
  world.serial += 1;
  if (phone) world.writes.push(...(await makeRandomEdit(phone, world.pick, world.serial)));
}

/** The clocks start level and stand still in between, which makes ties common. */
function moveAClock({ phones, pick }) {
  pick(phones).services.clock.advanceDays(pick([-400, -1, 1, 1, 1, 90]));
}

async function syncRoughly(world) {
  const { phones, syncing, dying, pick } = world;
  const phone = pick(phones.filter((phone) => !syncing.has(phone)));
  if (!phone) return;
  const writesLeft = pick([1, 3, 6, 10, ...times(16, Infinity)]);
  const mend = killAfter(writesLeft, phone);
  syncing.add(phone);
  if (writesLeft < Infinity) dying.add(phone);
  try {
    await runSync(phone);
  } catch (error) {
    if (!(error instanceof ServerUnreachableError || error instanceof AppKilled || error.status === 409))
      throw error;
  }
  mend();
  syncing.delete(phone);
  dying.delete(phone);
}

async function carryABackup({ phones, syncing, pick }) {
  const resting = phones.filter((phone) => !syncing.has(phone));
  if (resting.length > 0) await restore(pick(resting), await backupOf(pick(resting)));
}

function dumpTheServer({ server, dumps }) {
  dumps.push(server.dump());
}

function restoreTheServer({ server, dumps, pick }) {
  server.restore(pick(dumps));
}

function deliverALateRequest({ lateRequests }) {
  return Promise.allSettled([lateRequests.shift()?.()]);
}

const EVENTS = [
  ...times(20, edit),
  ...times(12, syncRoughly),
  ...times(3, moveAClock),
  ...times(2, deliverALateRequest),
  carryABackup,
  dumpTheServer,
  restoreTheServer,
];

function roughNetwork(world) {
  const loseTheAnswer = (deliver) => deliver().then(noNetwork);
  function deliverLate(deliver) {
    world.lateRequests.push(deliver);
    return noNetwork();
  }
  async function somethingHappensFirst(deliver) {
    await world.pick(EVENTS)(world);
    return deliver();
  }
  const somethingHappensOnTheWayBack = (deliver) => deliver().finally(() => world.pick(EVENTS)(world));

  const ways = [
    ...times(10, workingNetwork),
    ...times(3, somethingHappensFirst),
    somethingHappensOnTheWayBack,
    noNetwork,
    loseTheAnswer,
    deliverLate,
  ];
  return (deliver) => world.pick(ways)(deliver);
}

async function syncUntilQuiet(phones) {
  for (let round = 0; round < 6; round += 1) {
    const lines = phones.map(({ services }) =>
      Object.assign(services.syncServer, { network: workingNetwork, uploaded: [] }),
    );
    for (const phone of phones) await runSync(phone);
    if (lines.every(({ uploaded }) => uploaded.length === 0)) return;
  }
  throw new Error('The phones keep uploading');
}

/** Three phones live through a rough time. Returns every write, and what each then holds, and a new phone too. */
export async function simulate(seed) {
  const random = seededRandom(seed);
  const pick = (items) => pickWith(items, random);
  const server = createMemoryStorage({ pageBytes: pick([1, 4_000, 500_000]) });
  const [newPhone, ...phones] = await Promise.all(times(4, server).map(servicesOn).map(openTestApp));
  const world = {
    pick,
    server,
    phones,
    serial: 0,
    writes: [],
    dumps: [server.dump()],
    lateRequests: [],
    syncing: new Set(),
    dying: new Set(),
  };

  for (const { services } of phones) services.syncServer.network = roughNetwork(world);
  for (let step = 0; step < STEPS; step += 1) await pick(EVENTS)(world);
  await syncUntilQuiet(phones);
  await runSync(newPhone);

  const holdings = await Promise.all([...phones, newPhone].map(contentsOf));
  for (const { services } of [...phones, newPhone]) services.sqlite.native.close();
  return { writes: world.writes, holdings };
}
