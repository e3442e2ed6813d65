import fc from 'fast-check';
import { formatAmount, formatLira, MAX_KURUS, parseMoney } from './money';

test.each([
  ['1.250,50', 125050],
  ['1250,5', 125050],
  ['300.000', 30000000],
  ['1250.50', 125050],
  ['1 250,50', 125050],
  ['1,250.50', 125050],
  [' ₺45.000 ', 4500000],
  ['45.000,00 TL', 4500000],
  ['45.000.-TL', 4500000],
  ['1\u00a0000 tl', 100000],
  ['12,', 1200],
  [',5', 50],
  ['0', 0],
])('%j is read as %d kuruş', (typed, kurus) => {
  expect(parseMoney(typed)).toEqual({ kurus });
});

test.each([
  ['  ', 'empty'],
  ['-5', 'negative'],
  ['bin', 'notANumber'],
  ['1e5', 'notANumber'],
  ['1,250', 'ambiguous'],
  ['1250.500', 'ambiguous'],
  ['0.500', 'ambiguous'],
  ['12.34.56', 'ambiguous'],
  ['10.000.000.000', 'tooLarge'],
])('%j is refused as %s', (typed, problem) => {
  expect(parseMoney(typed)).toEqual({ problem });
});

test.each([
  [0, '0,00 TL'],
  [5, '0,05 TL'],
  [125050, '1.250,50 TL'],
  [-120000, '−1.200,00 TL'],
])('%d kuruş prints as %s', (kurus, text) => {
  expect(formatLira(kurus)).toBe(text);
});

test('every printed sum is read back unchanged', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: MAX_KURUS }), (kurus) => {
      expect(parseMoney(formatAmount(kurus))).toEqual({ kurus });
    }),
    { seed: 1 },
  );
});
