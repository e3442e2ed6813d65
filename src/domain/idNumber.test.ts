import fc from 'fast-check';
import { idNumberProblem } from './idNumber';

test.each([
  ['', null],
  ['10000000146', null],
  ['11111111110', null],
  ['1234567890', null],
  ['1111111114', null],
  ['0123456789000015', null],
  ['12345678', null],
  ['11111111111', 'checkDigit'],
  ['00000000000', 'checkDigit'],
  ['1234567891', 'checkDigit'],
  ['123', 'shape'],
  ['U12345678', 'shape'],
])('the problem with %j is %s', (idNumber, problem) => {
  expect(idNumberProblem(idNumber)).toBe(problem);
});

test('exactly one last digit makes a tax number valid', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^\d{9}$/), (start) => {
      expect([...'0123456789'].filter((last) => idNumberProblem(start + last) === null)).toHaveLength(1);
    }),
    { seed: 3 },
  );
});
