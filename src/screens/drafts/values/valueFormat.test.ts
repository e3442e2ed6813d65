import fc from 'fast-check';
import { MAX_KURUS } from '../../../domain/money';
import { CURRENCIES, type SimpleValue } from '../../../domain/value';
import { EMPTY_ENTRY } from './entry';
import { simpleFormat } from './valueFormat';

const read = (kind, text) => simpleFormat(kind).read({ ...EMPTY_ENTRY, text });

test.each([
  ['count', ' 12 ', { count: 12 }],
  ['decimal', '1.250,5', { decimal: 1250.5 }],
  ['percent', '%32,61', { basisPoints: 3261 }],
  ['share', '3 / 16', { share: { numerator: 3, denominator: 16 } }],
  ['money', '300.000', { amount: 300_000_00, currency: 'TRY' }],
  ['text', ' Gül Sokak\uFFFC ', { text: 'Gül Sokak' }],
])('a %s is read from "%s"', (kind, text, fields) => {
  expect(read(kind, text)).toEqual({ value: { kind, ...fields }, valid: true });
});

test.each([
  ['count', '2,5'],
  ['decimal', 'çok'],
  ['percent', '-5'],
  ['share', '5/4'],
  ['money', '1,250'],
])('no %s is read from "%s"', (kind, text) => {
  expect(read(kind, text)).toEqual({ value: null, valid: false });
});

test('a bank with no IBAN is kept aside, not dropped', () => {
  expect(simpleFormat('iban').read({ ...EMPTY_ENTRY, bank: 'Örnek Bankası' }).valid).toBe(false);
});

test('any number comes back from its input as it went in', () => {
  const numbers = fc.oneof(
    fc.record({
      kind: fc.constant('money'),
      amount: fc.integer({ min: 0, max: MAX_KURUS }),
      currency: fc.constantFrom(...CURRENCIES),
    }),
    fc.nat(999_999_999).map((count) => ({ kind: 'count', count })),
    fc.nat(999_999_999).map((parts) => ({ kind: 'decimal', decimal: parts / 10_000 })),
    fc.nat(100_000).map((basisPoints) => ({ kind: 'percent', basisPoints })),
  );
  fc.assert(
    fc.property(numbers, (value: SimpleValue) => {
      const format = simpleFormat(value.kind);
      expect(format.read(format.typedFrom(value)).value).toEqual(value);
    }),
    { seed: 1, numRuns: 400 },
  );
});
