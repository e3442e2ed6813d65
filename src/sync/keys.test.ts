import { bytesToHex } from '@noble/hashes/utils.js';
import { CODE } from '../../test/sync/codes';
import { deriveKeys } from './keys';

test('the token is HKDF-SHA256 of the secret, as an independent implementation gives it', () => {
  expect(deriveKeys(CODE).token).toBe('3a9e0c82f33dd23a9efbd1efb779f8ce11aecdd700b89bac501327e6366727db');
});

test('what leaves the phone is none of the keys that stay on it', () => {
  const { token, fingerprint, payloadKey, backupKey } = deriveKeys(CODE);

  expect(new Set([token, fingerprint, bytesToHex(payloadKey), bytesToHex(backupKey)]).size).toBe(4);
});
