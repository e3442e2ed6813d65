import fc from 'fast-check';
import { plainText } from '../plainText';
import { signatureBlocks } from './signatureBlocks';

const signer = (name, method = 'hand') => ({ role: 'Başvurucu', name, detail: '', method });
const signers = (count) => Array.from({ length: count }, (_, index) => signer(`Kişi ${index}`));
const rowSizes = (count) =>
  signatureBlocks(signers(count)).flatMap(({ rows = [] }) => rows.map((row) => row.length));

test.each([
  [1, [1]],
  [2, [2]],
  [3, [3]],
  [4, [2, 2]],
  [7, [3, 2, 2]],
  [12, [3, 3, 3, 3]],
])('%i signers sit in rows of %j', (count, sizes) => {
  expect(rowSizes(count)).toEqual(sizes);
});

test('every signer has one slot, in order', () => {
  fc.assert(
    fc.property(fc.integer({ min: 2, max: 60 }), (count) => {
      const printed = plainText({ blocks: signatureBlocks(signers(count)) });
      expect(printed.match(/Kişi \d+/g)).toEqual(signers(count).map(({ name }) => name));
    }),
    { seed: 1 },
  );
});

test('only someone set to sign electronically is marked so', () => {
  const blocks = signatureBlocks([signer('Ali', 'electronic'), signer('Can')]);

  expect(plainText({ blocks }).split('\n').filter(Boolean)).toEqual([
    'Başvurucu',
    'Ali',
    '(e-imza)',
    'Başvurucu',
    'Can',
  ]);
});

test('someone who does not sign has no slot', () => {
  expect(plainText({ blocks: signatureBlocks([signer('Ali', 'none'), signer('Can')]) })).not.toContain('Ali');
});
