import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { openNodeSqlite } from '../support/nodeSqlite';
import { openTestApp } from '../support/testApp';
import { createTestServices } from '../support/testServices';
import { createMemoryStorage } from '../sync-server/memoryStorage';
import { restore } from './backups';
import { contentsOf } from './contentsOf';
import { newPhoneOn, STORE } from './phones';

const RELEASES = join(__dirname, '../fixtures/releases');

describe.each(readdirSync(RELEASES))('what release %s wrote opens whole', (release) => {
  const read = (name) => readFileSync(join(RELEASES, release, name));
  const contents = JSON.parse(read('contents.json'));

  test('its database', async () => {
    const phone = await openTestApp(createTestServices(openNodeSqlite(read('database.sqlite'))));

    expect(await contentsOf(phone)).toMatchObject(contents);
  });

  test('its backup', async () => {
    const phone = await openTestApp();

    await restore(phone, read('backup.mutabik'));

    expect(await contentsOf(phone)).toMatchObject(contents);
  });

  test('its records on the server', async () => {
    const server = createMemoryStorage();

    await server.write(STORE, JSON.parse(read('upload.json')).records);

    expect(await contentsOf(await newPhoneOn(server))).toMatchObject(contents);
  });
});
