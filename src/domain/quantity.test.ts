import fc from 'fast-check';
import { formatPercent, formatQuantity, parseCount, parseDecimal, parsePercent } from './quantity';

test.each([
  ['12', { count: 12 }],
  [' 85.000 ', { count: 85_000 }],
  ['3,0', { count: 3 }],
  ['2,5', { problem: 'notWhole' }],
  ['-1', { problem: 'negative' }],
  ['üç', { problem: 'notANumber' }],
  ['', { problem: 'empty' }],
  ['9999999999', { problem: 'tooLarge' }],
])('the count "%s" gives %j', (typed, parsed) => {
  expect(parseCount(typed)).toEqual(parsed);
});

test.each([
  ['1.250', { decimal: 1250 }],
  ['1.250,75 m²', { decimal: 1250.75 }],
  ['7,016 gr', { decimal: 7.016 }],
  ['12.5', { decimal: 12.5 }],
  [',5', { decimal: 0.5 }],
  ['1,2,3', { problem: 'notANumber' }],
  ['0,12345', { problem: 'tooPrecise' }],
])('the decimal "%s" gives %j', (typed, parsed) => {
  expect(parseDecimal(typed)).toEqual(parsed);
});

test.each([
  ['%12,5', { basisPoints: 1250 }],
  ['34.88 %', { basisPoints: 3488 }],
  ['Yüzde 9', { basisPoints: 900 }],
  ['33,333', { problem: 'tooPrecise' }],
  ['12.500', { problem: 'tooLarge' }],
])('the percentage "%s" gives %j', (typed, parsed) => {
  expect(parsePercent(typed)).toEqual(parsed);
});

test('a quantity prints with Turkish separators', () => {
  expect(formatQuantity(12_500.75)).toBe('12.500,75');
});

test('a printed percentage reads back as itself', () => {
  fc.assert(
    fc.property(
      fc.nat(100_000),
      (basisPoints) => parsePercent(formatPercent(basisPoints)).basisPoints === basisPoints,
    ),
    { seed: 1 },
  );
});
