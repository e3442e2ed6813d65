import { payloadOf, plainClient, record, records } from './plainClient';
import { SERVERS } from './servers';

const EARLY = record({ updatedAt: '2027-01-07T09:00:00.000Z', payload: '/w==' });
const LATE = record({ updatedAt: '2027-01-07T09:00:00.001Z', payload: 'AA==' });

const checkpointOf = (response) => ({ 'Sync-Checkpoint': response.headers.get('Sync-Checkpoint') });

describe.each(SERVERS)('$name', ({ start }) => {
  let server;
  let client;

  beforeAll(async () => {
    server = await start();
  });
  beforeEach(() => {
    client = plainClient(server.address);
  });
  afterAll(() => server.close());

  const stored = async (since?) => (await client.readAll(since)).records;

  test('says that it is healthy, to a caller with no token', async () => {
    const response = await fetch(`${server.address}/health`);

    expect([response.status, await response.text()]).toEqual([200, '{"status":"ok"}']);
  });

  describe('a store', () => {
    test('is empty for a token never seen', async () => {
      const { status, body } = await client.get();

      expect(status).toBe(200);
      expect(body).toEqual({ records: [], cursor: '1970-01-01T00:00:00.000Z', hasMore: false });
    });

    test('gives back what was put, with a cursor', async () => {
      await client.put([EARLY]);

      expect((await client.get()).body).toEqual({
        records: [EARLY],
        cursor: expect.stringMatching(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/),
        hasMore: false,
      });
    });

    test.each([
      { table: `x'; DROP TABLE records; --` },
      { table: '__proto__', id: 'NULL' },
      { id: 'Işık "2027/41" {a,b} \\ 📎' },
      { updatedAt: '2027-01-07T12:00:00+03:00' },
      { updatedAt: '9999-12-31T23:59:59.999999Z' },
      { payload: '' },
    ])('keeps %j exactly', async (fields) => {
      await client.put([record(fields)]);

      expect(await stored()).toEqual([record(fields)]);
    });

    test('keeps the same id apart in two tables', async () => {
      await client.put([record({ table: 'files' }), record({ table: 'parties' })]);

      expect(await stored()).toHaveLength(2);
    });

    test('takes a 20 MB document in one record', async () => {
      const payload = payloadOf(20 * 1024 * 1024 + 1024);

      await client.put([record({ payload })]);

      expect((await stored())[0].payload === payload).toBe(true);
    });

    test("is never seen with another's token", async () => {
      await client.put([EARLY]);

      expect((await plainClient(server.address).get()).body.records).toEqual([]);
    });

    test("is never changed with another's token", async () => {
      const other = plainClient(server.address);
      await client.put([EARLY]);

      await other.put([LATE]);
      await other.erase();

      expect(await stored()).toEqual([EARLY]);
    });

    test('is the same for its token in upper case', async () => {
      await plainClient(server.address, client.token.toUpperCase()).put([EARLY]);

      expect(await stored()).toEqual([EARLY]);
    });

    test('is empty once erased', async () => {
      await client.put(records(3));

      expect((await client.erase()).status).toBe(204);
      expect(await stored()).toEqual([]);
    });
  });

  describe('of two versions of a record', () => {
    const TIED = { ...EARLY, payload: 'AA==' };
    const EARLIER_IN_ISTANBUL = { ...EARLY, updatedAt: '2027-01-07T11:59:00+03:00' };

    test.each([
      ['the later wins when it comes last', [[EARLY], [LATE]], LATE],
      ['the later wins when it comes first', [[LATE], [EARLY]], LATE],
      ['the later wins within one upload', [[EARLY, LATE, EARLY]], LATE],
      ['the later is found by time and not by spelling', [[LATE], [EARLIER_IN_ISTANBUL]], LATE],
      ['the greater payload wins a tie when it comes last', [[TIED], [EARLY]], EARLY],
      ['the greater payload wins a tie when it comes first', [[EARLY], [TIED]], EARLY],
    ])('%s', async (_promise, uploads, winner) => {
      for (const upload of uploads) await client.put(upload);

      expect(await stored()).toEqual([winner]);
    });
  });

  describe('the cursor', () => {
    test('stays where it is while nothing is new', async () => {
      await client.put([EARLY]);
      const { cursor } = await client.readAll();

      expect((await client.get(cursor)).body).toEqual({ records: [], cursor, hasMore: false });
    });

    test('is not moved by an upload that is sent twice', async () => {
      await client.put([EARLY]);
      const { cursor } = await client.readAll();

      await client.put([EARLY]);

      expect(await stored(cursor)).toEqual([]);
    });

    test('does not skip a late upload of an old edit', async () => {
      const oldEdit = record({ id: 'old', updatedAt: '2019-01-01T00:00:00.000Z' });
      await client.put([LATE]);
      const { cursor } = await client.readAll();

      await client.put([oldEdit]);

      expect(await stored(cursor)).toEqual([oldEdit]);
    });

    test('does not skip what is put after the store was erased', async () => {
      await client.put(records(5_000));
      const { cursor } = await client.readAll();

      await client.erase();
      await client.put([EARLY]);

      expect(await stored(cursor)).toEqual([EARLY]);
    });

    test('skips nothing while many uploads run at once', async () => {
      let uploading = true;
      const uploads = Array.from({ length: 40 }, (_, index) =>
        client.put(records(index % 2 ? 1 : 149, { table: `t${index}` })),
      );
      void Promise.all(uploads).finally(() => (uploading = false));

      const reads = [await client.readAll()];
      while (uploading) reads.push(await client.readAll(reads.at(-1).cursor));
      reads.push(await client.readAll(reads.at(-1).cursor));

      expect(reads.flatMap((read) => read.records)).toHaveLength(3_000);
    });

    test.each([
      [2_500, 0],
      [1_500, 333],
      [30, 70_000],
    ])('pages through %i records of %i bytes, each once and in order', async (count, bytes) => {
      const upload = records(count, { payload: payloadOf(bytes) });
      await client.put(upload);

      const read = await client.readAll();

      expect(read.pages.length).toBeGreaterThan(3);
      expect(read.records.map(({ id }) => id)).toEqual(upload.map(({ id }) => id));
    });

    test("is given before and after an upload, in that upload's answer", async () => {
      await client.put([EARLY]);
      const before = await client.readAll();

      const { body } = await client.put(records(300));

      expect(body).toEqual({ previousCursor: before.cursor, cursor: (await client.readAll()).cursor });
    });
  });

  describe('a checkpoint', () => {
    test('is given with a page as with the upload before it', async () => {
      const upload = await client.put([EARLY]);

      expect(upload.headers.get('Sync-Checkpoint')).toHaveLength(36);
      expect(checkpointOf(await client.get())).toEqual(checkpointOf(upload));
    });

    test('is still known after later uploads', async () => {
      const seen = checkpointOf(await client.put([EARLY]));
      await client.put([LATE]);

      expect((await client.get(null, seen)).status).toBe(200);
      expect((await client.put([LATE], seen)).status).toBe(200);
    });

    test('gets 409 from a store that was emptied', async () => {
      const seen = checkpointOf(await client.put([EARLY]));

      await client.erase();

      expect((await client.get(null, seen)).status).toBe(409);
    });

    test('gets 409 from an emptied store that was written to since', async () => {
      const seen = checkpointOf(await client.put([EARLY]));

      await client.erase();
      await client.put([EARLY]);

      expect((await client.get(null, seen)).status).toBe(409);
    });

    test('of another store gets 409, and its upload is not kept', async () => {
      const foreign = checkpointOf(await plainClient(server.address).put([EARLY]));

      expect((await client.put([LATE], foreign)).status).toBe(409);
      expect(await stored()).toEqual([]);
    });
  });
});
