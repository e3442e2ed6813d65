import fc from 'fast-check';
import { CODE } from '../../test/sync/codes';
import { newRecoveryCode, readTypedCode, secretOf } from './recoveryCode';

const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const LETTERS = [...CODE.replaceAll('-', '')];

test('a code is read back as itself, and holds the random bytes that it was made from', () => {
  fc.assert(
    fc.property(fc.uint8Array({ minLength: 16, maxLength: 16 }), (secret) => {
      const code = newRecoveryCode({ bytes: () => secret });

      expect(readTypedCode(code)).toEqual({ code });
      expect(secretOf(code)).toEqual(secret);
    }),
    { seed: 9 },
  );
});

test.each([
  ['in lower case with spaces', '000g 40r4 0m30 e209 185g r38e 1yz4 bjs6'],
  ['with nothing between the groups', '000G40R40M30E209185GR38E1YZ4BJS6'],
  ['pasted with line breaks, quotes and long dashes', '“000G–40R4–0M30–E209\n185G–R38E–1YZ4–BJS6”\u200b\n'],
  ['with O for 0 and l for 1', 'OoOG-4OR4-OM3O-E2O9-l85G-R38E-LYZ4-BJS6'],
  ['with the Turkish ı and İ for 1', '000G-40R4-0M30-E209-ı85G-R38E-İYZ4-BJS6'],
])('a code is read when typed %s', (_way, typed) => {
  expect(readTypedCode(typed)).toEqual({ code: CODE });
});

test('every change of one character is caught', () => {
  const typos = LETTERS.flatMap((right, at) =>
    [...`${ALPHABET}U`.replace(right, '')].map((wrong) => LETTERS.with(at, wrong).join('')),
  );

  expect(typos).toHaveLength(1024);
  expect(typos.filter((typo) => readTypedCode(typo).fault !== 'typo')).toEqual([]);
});

test('two groups that changed places are caught', () => {
  expect(readTypedCode('40R4-000G-0M30-E209-185G-R38E-1YZ4-BJS6')).toMatchObject({ fault: 'typo' });
});

test('a code with a character missing says how many were typed', () => {
  expect(readTypedCode(CODE.slice(1))).toEqual({ fault: 'length', length: 31 });
});
