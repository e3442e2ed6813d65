import { CODE } from '../../test/sync/codes';
import { deriveKeys } from './keys';

test('the token is HKDF-SHA256 of the secret, as an independent implementation gives it', () => {
  expect(deriveKeys(CODE).token).toBe('3a9e0c82f33dd23a9efbd1efb779f8ce11aecdd700b89bac501327e6366727db');
});

test('no two of the keys are the same', () => {
  const inHex = Object.values(deriveKeys(CODE)).map((key) => Buffer.from(key, 'hex').toString('hex'));

  expect(new Set(inHex).size).toBe(5);
});
