import { draftClauses } from '../../src/db/draftClauses';
import { files } from '../../src/db/files';
import { createHttpSyncServer } from '../../src/sync/httpSyncServer';
import { deriveKeys } from '../../src/sync/keys';
import { givenEvictionFile, openTestApp } from '../support/testApp';
import { createTestServices } from '../support/testServices';
import { queryOnce } from '../sync-server/scratchDatabase';
import { startPostgresServer } from '../sync-server/servers';
import { CODE, OTHER_CODE } from './codes';
import { contentsOf } from './contentsOf';
import { givenImport, join, statusOf, valuesOf } from './phones';

const FILE_ID = '5f0c1f0e-7a52-4c0b-9d53-0d6c1a1b2c3d';
const CLAUSE = 'Kiracı, kiralananı boş olarak teslim edecektir.';

let server;
let phone;
let everyCell;

const newPhone = () =>
  openTestApp({ ...createTestServices(), syncServer: createHttpSyncServer(server.address) });

async function readEveryCell(url) {
  const tables = await queryOnce(url, `SELECT tablename FROM pg_tables WHERE schemaname = 'public'`);
  const rows = await Promise.all(tables.map(({ tablename }) => queryOnce(url, `SELECT * FROM ${tablename}`)));
  return Buffer.concat(
    rows
      .flat()
      .flatMap(Object.values)
      .map((cell) => (Buffer.isBuffer(cell) ? cell : Buffer.from(String(cell)))),
  );
}

beforeAll(async () => {
  server = await startPostgresServer();
  phone = await newPhone();
  await givenEvictionFile(phone, { id: FILE_ID });
  await givenImport(phone, FILE_ID, Buffer.from('ANLAŞMA BELGESİ'));
  await phone.db.write((transaction) =>
    transaction.save(draftClauses, { id: 'c1', fileId: FILE_ID, documentId: 'agreement', text: CLAUSE }),
  );
  await join(phone);
  everyCell = await readEveryCell(server.databaseUrl);
});
afterAll(() => server.close());

test("PostgreSQL's tables show which kinds of record there are", () => {
  expect(everyCell.includes('draftClauses')).toBe(true);
});

test.each([
  ['name', 'Kemal Misal'],
  ['file number', '2027/41'],
  ['clause', CLAUSE],
  ['sub-topic', 'eviction'],
  ['text of a document', 'ANLAŞMA BELGESİ'],
  ["row's id", FILE_ID],
  ['token', Buffer.from(deriveKeys(CODE).token, 'hex')],
  ['key', deriveKeys(CODE).payloadKey],
])("PostgreSQL's tables hold no %s, plain or in hex", (_secret, secret) => {
  const bytes = Buffer.from(secret);

  expect([everyCell.includes(bytes), everyCell.includes(bytes.toString('hex'))]).toEqual([false, false]);
});

test('a phone with the same code gets all of it through the real server', async () => {
  const second = await join(await newPhone());

  expect(await contentsOf(second)).toEqual(await contentsOf(phone));
});

test('a phone with another code is sent none of it', async () => {
  const stranger = await join(await newPhone(), OTHER_CODE);

  expect(statusOf(stranger)).toMatchObject({ failure: null, unreadable: 0 });
  expect(await valuesOf(stranger, files, 'fileNo')).toEqual([]);
});
