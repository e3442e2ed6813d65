import { randomBytes } from 'node:crypto';
import { CODE, OTHER_CODE } from '../../test/sync/codes';
import { deriveKeys } from './keys';
import { openRecord, sealRecord } from './sealing';

const keys = deriveKeys(CODE);
const updatedAt = '2027-01-07T07:00:00.000Z';
const row = { id: 'p1', updatedAt, fileId: 'f1', name: 'Işık\nÖrnek 📎 \ud800' };
const PARTY = { table: 'parties', id: 'p1', updatedAt, row, bytes: null, restores: 0 };

const seal = (fields = {}) =>
  sealRecord(keys, { bytes: randomBytes }, { ...PARTY, serverStamp: null, ...fields });

test.each([
  ['a row', {}],
  ['a deletion', { row: null }],
  ['bytes that hold line feeds', { bytes: Uint8Array.of(10, 0, 255, 10) }],
])('%s is opened as it was sealed', (_what, fields) => {
  expect(openRecord(keys, seal(fields))).toEqual({ ...PARTY, ...fields });
});

test('the same row is never sealed to the same payload', () => {
  expect(seal().payload).not.toBe(seal().payload);
});

test("a record's id stays the same, and does not show the row's", () => {
  expect(seal().id).toBe(seal().id);
  expect(seal().id).toMatch(/^[0-9a-f]{32}$/);
});

test('a record is stamped after the one that the server holds, and the row keeps its own stamp', () => {
  const record = seal({ serverStamp: '2027-03-01T00:00:00.000Z' });

  expect(record.updatedAt).toBe('2027-03-01T00:00:00.001Z');
  expect(openRecord(keys, record).updatedAt).toBe(updatedAt);
});

test('another code opens nothing', () => {
  expect(openRecord(deriveKeys(OTHER_CODE), seal())).toBeNull();
});

test('the token opens nothing', () => {
  expect(openRecord({ ...keys, payloadKey: Buffer.from(keys.token, 'hex') }, seal())).toBeNull();
});

test.each([
  { table: 'representatives' },
  { id: 'another' },
  { updatedAt: '2028-01-07T07:00:00.000Z' },
  { payload: 'AQID' },
  { payload: 'not base64' },
])('a record that was changed to %j does not open', (change) => {
  expect(openRecord(keys, { ...seal(), ...change })).toBeNull();
});

test.each([
  ['of a table that this release lacks', { table: 'invoices' }],
  ['that lacks what its table is searched by', { row: { id: 'p1', updatedAt, name: 'Işık' } }],
])('a row %s does not open', (_what, fields) => {
  expect(openRecord(keys, seal(fields))).toBeNull();
});
