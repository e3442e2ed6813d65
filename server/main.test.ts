import { setTimeout as sleep } from 'node:timers/promises';
import { Client } from 'pg';
import { startDatabaseProxy } from '../test/sync-server/databaseProxy';
import { payloadOf, plainClient, record } from '../test/sync-server/plainClient';
import { createScratchDatabase, queryOnce } from '../test/sync-server/scratchDatabase';
import { spawnServer } from '../test/sync-server/serverProcess';

let database;
let proxy;
let servers;

beforeEach(async () => {
  database = await createScratchDatabase();
  proxy = await startDatabaseProxy(database.url);
  servers = [];
});

afterEach(async () => {
  await Promise.all(servers.map((server) => server.stop()));
  await proxy.stop();
  await database.drop();
});

async function startServer(token?) {
  const server = spawnServer({ DATABASE_URL: proxy.url });
  servers.push(server);
  const address = await server.address();
  return {
    ...server,
    client: plainClient(address, token),
    health: async () => (await fetch(`${address}/health`)).status,
  };
}

/** Starts an upload and keeps it waiting inside its transaction, until `release` gives its answer. */
async function holdUpload(client) {
  const holder = new Client(database.url);
  await holder.connect();
  await holder.query('BEGIN; LOCK TABLE records');
  const upload = client.put([record()]);
  const waiting = `SELECT FROM pg_locks WHERE relation = 'records'::regclass AND NOT granted`;
  while ((await holder.query(waiting)).rowCount === 0) await sleep(10);
  return { release: () => holder.end().then(() => upload) };
}

test('two servers that start together on an empty database serve the same stores', async () => {
  const token = 'ab'.repeat(32);
  const [first, second] = await Promise.all([startServer(token), startServer(token)]);

  await first.client.put([record()]);

  expect((await second.client.get()).body.records).toEqual([record()]);
});

test('a server that starts again has what the last one stored', async () => {
  const first = await startServer();
  await first.client.put([record()]);
  await first.stop();

  const second = await startServer(first.client.token);

  expect((await second.client.get()).body.records).toEqual([record()]);
});

test('a server that is told to stop finishes the upload in hand, and exits with 0', async () => {
  const server = await startServer();
  const upload = await holdUpload(server.client);

  const exitCode = server.stop();
  while (await server.health().catch(() => null)) await sleep(10);

  expect((await upload.release()).status).toBe(200);
  expect(await exitCode).toBe(0);
});

test('while the database is away, the health route and sync answer 503', async () => {
  const server = await startServer();

  await proxy.stop();

  expect(await server.health()).toBe(503);
  expect(await server.client.get()).toMatchObject({ status: 503, body: { reason: expect.any(String) } });
});

test('a server outlives a database restart in the middle of an upload', async () => {
  const server = await startServer();
  const upload = await holdUpload(server.client);

  await proxy.stop();
  await proxy.start();

  expect((await upload.release()).status).toBe(503);
  expect((await server.client.put([record()])).status).toBe(200);
});

test('the log holds no token and no payload, even of requests that fail', async () => {
  const payload = payloadOf(30);
  const { client, log, stop } = await startServer();

  await client.put([record({ payload })]);
  await client.send('PUT', { body: `{"records": ${payload}` });
  await queryOnce(database.url, 'ALTER TABLE records ADD CONSTRAINT broken CHECK (false) NOT VALID');
  await client.put([record({ id: 'b', payload })]);
  await stop();

  expect(log().trim().split('\n').slice(1)).toEqual([
    'PUT /sync failed: new row for relation "records" violates check constraint "broken"',
  ]);
});

test('an erased store leaves no row behind', async () => {
  const { client } = await startServer();
  await client.put([record()]);

  await client.erase();

  const rows = 'SELECT FROM stores UNION ALL SELECT FROM records UNION ALL SELECT FROM checkpoints';
  expect(await queryOnce(database.url, rows)).toEqual([]);
});

test('without DATABASE_URL, the server names it and exits with 1', async () => {
  const server = spawnServer({});

  expect(await server.exitCode).toBe(1);
  expect(server.log()).toContain('DATABASE_URL');
});
