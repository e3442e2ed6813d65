import { payloadOf, plainClient, record, records } from './plainClient';
import { SERVERS } from './servers';

const MIB = 1024 * 1024;

const refusal = (status, words = '') => ({ status, body: { reason: expect.stringContaining(words) } });

describe.each(SERVERS)('$name', ({ start }) => {
  let server;
  let client;

  beforeAll(async () => {
    server = await start({ storeBytes: 50_000, requestsPerMinute: 10 });
  });
  beforeEach(() => {
    client = plainClient(server.address);
  });
  afterAll(() => server.close());

  test.each(['GET', 'PUT', 'DELETE'])('answers %s with no token with 401', async (method) => {
    const response = await fetch(`${server.address}/sync`, { method });

    expect({ status: response.status, body: await response.json() }).toMatchObject(refusal(401, 'Bearer'));
  });

  test.each([
    ['too short', `Bearer ${'a'.repeat(63)}`],
    ['too long', `Bearer ${'a'.repeat(65)}`],
    ['not hex', `Bearer ${'g'.repeat(64)}`],
    ['of another scheme', `Basic ${'a'.repeat(64)}`],
  ])('answers a token that is %s with 401, whatever the body', async (_fault, Authorization) => {
    expect(await client.send('PUT', { headers: { Authorization }, body: '{' })).toMatchObject(refusal(401));
  });

  test.each(['', '{"records": [', 'null', '[]', '{}', '{"records": {}}', '{"records": [null]}'])(
    'answers the body %j with 400',
    async (body) => {
      expect(await client.send('PUT', { body })).toMatchObject(refusal(400));
    },
  );

  test.each([
    ['table', ''],
    ['table', 7],
    ['id', undefined],
    ['id', 'a'.repeat(201)],
    ['id', 'a\0b'],
    ['id', '\ud800'],
    ['updatedAt', '07.01.2027'],
    ['updatedAt', '2027-02-30T09:00:00.000Z'],
    ['updatedAt', '2027-01-07T09:00:00'],
    ['payload', 'not base64!'],
    ['payload', null],
  ])('answers the %s %j with 400, and names the field', async (field, value) => {
    expect(await client.put([record({ [field]: value })])).toMatchObject(refusal(400, `records.0.${field}`));
  });

  test.each(['?since=yesterday', '?since=', '?since=2027-01-07T09:00:00Z&since=2027-01-08T09:00:00Z'])(
    'answers %s with 400',
    async (query) => {
      expect(await client.send('GET', { query })).toMatchObject(refusal(400, 'since'));
    },
  );

  test('answers another method with 405', async () => {
    expect(await client.send('POST')).toMatchObject(refusal(405));
  });

  test('answers another route with 404', async () => {
    expect(await client.send('GET', { query: '/all' })).toMatchObject(refusal(404));
  });

  test.each([
    ['too many records', () => records(10_001), '10000 records'],
    ['too large a payload', () => [record({ payload: payloadOf(32 * MIB + 1) })], 'A payload'],
    ['too large a request', () => [record({ payload: payloadOf(37 * MIB) })], 'A request'],
    ['more than a store holds', () => [record({ payload: payloadOf(49_001) })], '50000 bytes'],
  ])('answers %s with 413, and names the limit', async (_excess, upload, limit) => {
    expect(await client.put(upload())).toMatchObject(refusal(413, limit));
  });

  test.each([
    ['is malformed', { updatedAt: 'soon' }],
    ['does not fit', { payload: payloadOf(49_000) }],
  ])('keeps none of an upload whose last record %s', async (_fault, fields) => {
    await client.put([...records(3), record(fields)]);

    expect((await client.get()).body.records).toEqual([]);
  });

  test('frees the room of a record that is replaced', async () => {
    await client.put([record({ payload: payloadOf(49_000) })]);

    await client.put([record({ updatedAt: '2027-01-08T09:00:00.000Z', payload: '' })]);

    expect((await client.put([record({ id: 'b', payload: payloadOf(48_000) })])).status).toBe(200);
  });

  describe('once a token has used up its minute', () => {
    beforeEach(() => Promise.all(Array.from({ length: 10 }, () => client.get())));

    test('answers it with 429, and says when to come back', async () => {
      const response = await client.get();

      expect(response).toMatchObject(refusal(429, '10 requests a minute'));
      expect(Number(response.headers.get('Retry-After'))).toBeGreaterThan(0);
    });

    test('still serves other tokens', async () => {
      expect((await plainClient(server.address).get()).status).toBe(200);
    });
  });
});
