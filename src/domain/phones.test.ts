import fc from 'fast-check';
import { splitPhones } from './phones';

test.each([
  '05001234567',
  '5001234567',
  '0500 123 45 67',
  '0 (500) 123-45-67',
  '(0500) 123.45.67',
  '0500/123 45 67',
  '+90 500 123 45 67',
  '+90 (0) 500 123 45 67',
  '(+90) 500 123 45 67',
  '0090 500 123 45 67',
  '905001234567',
  'Cep: 0500 123 45 67',
  '\u202A+90\u00A0500\u00A0123‑45‑67\u202C',
])('%s is one Turkish number with its leading zero', (typed) => {
  expect(splitPhones(typed)).toEqual(['05001234567']);
});

test.each(['-', ' - ', ',', ' / ', ';', ' ', '\n', ' veya '])('%j parts two numbers', (separator) => {
  expect(splitPhones(`0500-123-45-67${separator}0200 765 43 21`)).toEqual(['05001234567', '02007654321']);
});

test('two numbers with nothing between them are parted by their count of digits', () => {
  expect(splitPhones('0500123456702007654321')).toEqual(['05001234567', '02007654321']);
});

test.each([
  ['+49 151 0000 1234', ['+4915100001234']],
  ['+49 (0) 30 000012', ['+4930000012']],
  ['0049 151 00001234', ['004915100001234']],
  ['030/0000123', ['0300000123']],
  ['+45 20 00 00 01', ['+4520000001']],
  ['+1 (202) 555-0100 +44 20 7946 0000', ['+12025550100', '+442079460000']],
  ['+49 151 00001234-0500 123 45 67', ['+4915100001234', '05001234567']],
  ['0500 123 45 67 0049 151 00001234', ['05001234567', '004915100001234']],
])('a foreign number keeps its digits: %s', (typed, phones) => {
  expect(splitPhones(typed)).toEqual(phones);
});

test('a call centre has seven digits and no zero', () => {
  expect(splitPhones('444 0 000 0500 123 45 67')).toEqual(['4440000', '05001234567']);
});

test('a number with a digit missing does not borrow from the next', () => {
  expect(splitPhones('0500 123 45 6 - 0 200 765 43 21')).toEqual(['0500123456', '02007654321']);
});

test('a half-typed number is kept', () => {
  expect(splitPhones('0500 123 45 67, 050')).toEqual(['05001234567', '050']);
});

test('an extension stays with its number', () => {
  expect(splitPhones('0200 765 43 21 (dahili 12)')).toEqual(['02007654321 dahili 12']);
});

test('a number typed twice is listed once', () => {
  expect(splitPhones('0500 123 45 67, +905001234567')).toEqual(['05001234567']);
});

test('a text without digits has no number', () => {
  expect(splitPhones(' yok - ')).toEqual([]);
});

test('no digit of a number that is not Turkish is ever dropped', () => {
  const digitsOf = (text) => text.replace(/\D/g, '');
  const piece = fc.constantFrom('1', '67', '716', ' ', '-', '(', ')', '/', '.', ' dahili ');
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 12 }), (pieces) => {
      const typed = `+${pieces.join('')}`;
      expect(digitsOf(splitPhones(typed).join(''))).toBe(digitsOf(typed));
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('any list of Turkish numbers comes back whole, however it is spaced and parted', () => {
  const number = fc.stringMatching(/^0[2-5]\d{9}$/);
  const inside = fc.constantFrom('', ' ', '-', '.');
  const between = fc.constantFrom(' ', '-', ', ', '/', ';');
  fc.assert(
    fc.property(fc.uniqueArray(number), inside, between, (numbers, space, separator) => {
      const spaced = numbers.map((digits) =>
        digits
          .match(/^(.{4})(.{3})(..)(..)$/)
          .slice(1)
          .join(space),
      );
      expect(splitPhones(spaced.join(separator))).toEqual(numbers);
    }),
    { seed: 1 },
  );
});
