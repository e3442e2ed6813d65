import fc from 'fast-check';
import { addUpToOne, formatShare, parseShare } from './fraction';

const shares = (...typed) => typed.map((text) => parseShare(text).share);

test.each([
  ['1/2', '1/2'],
  [' 3 / 16 ', '3/16'],
  ['120/2.400', '120/2400'],
  ['½', '1/2'],
  ['TAM', '1/1'],
])('"%s" is the share %s', (typed, share) => {
  expect(formatShare(parseShare(typed).share)).toBe(share);
});

test.each([
  [' ', 'empty'],
  ['0,5', 'notAFraction'],
  ['1/2/3', 'notAFraction'],
  ['1/0', 'zero'],
  ['0/4', 'zero'],
  ['5/4', 'overOne'],
])('"%s" is refused as %s', (typed, problem) => {
  expect(parseShare(typed)).toEqual({ problem });
});

test('a printed share reads back as itself', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1 }), fc.nat(), (numerator, rest) => {
      const share = { numerator, denominator: numerator + rest };
      expect(parseShare(formatShare(share))).toEqual({ share });
    }),
    { seed: 1 },
  );
});

test('shares with different denominators add up to one', () => {
  expect(addUpToOne(shares('1/4', '3/20', '6/10'))).toBe(true);
});

test('a gap too small for a float is still a gap', () => {
  expect(addUpToOne(shares('999999999999998/999999999999999', '1/999999999999998'))).toBe(false);
});
