import fc from 'fast-check';
import { sum } from '../money';
import { split, spread } from './rounding';

test('the odd kuruş go to the earlier rows on a tie', () => {
  expect(split(14_000_00, [1, 1, 1])).toEqual([4_666_67, 4_666_67, 4_666_66]);
});

test('the odd kuruş go to the largest fractions', () => {
  expect(spread([12, 17, 11], 10)).toEqual([1, 2, 1]);
});

test('each part is within a kuruş of its exact value, also where amount × weight is past a safe integer', () => {
  const anyWeights = fc.array(fc.integer({ min: 1, max: 1_000_000 }), { minLength: 1 });
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 40_000_000_000 }), anyWeights, (amount, weights) => {
      const parts = split(amount, weights);

      expect(sum(parts)).toBe(amount);
      parts.forEach((part, index) => {
        const roundedDown = Number((BigInt(amount) * BigInt(weights[index])) / BigInt(sum(weights)));
        expect([roundedDown, roundedDown + 1]).toContain(part);
      });
    }),
    { seed: 1 },
  );
});
