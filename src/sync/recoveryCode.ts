import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { base32crockford } from '@scure/base';
import { fold } from '../domain/turkishText';
import type { Random } from '../services/random';

const SECRET_BYTES = 16;
const CHECKSUM_BYTES = 4;
export const CODE_LENGTH = 32;

/** A secret and its checksum in Crockford's base 32, as eight groups of four: `0410-6105-…`. */
export type RecoveryCode = string;

type TypedCode = { code: RecoveryCode } | { fault: 'length' | 'typo'; length: number };

function spell(secret: Uint8Array): string {
  return base32crockford.encode(concatBytes(secret, sha256(secret).subarray(0, CHECKSUM_BYTES)));
}

function inGroups(letters: string): RecoveryCode {
  return letters.replace(/.{4}(?!$)/g, '$&-');
}

export function newRecoveryCode(random: Random): RecoveryCode {
  return inGroups(spell(random.bytes(SECRET_BYTES)));
}

export function secretOf(code: RecoveryCode): Uint8Array {
  return base32crockford.decode(code.replaceAll('-', '')).subarray(0, SECRET_BYTES);
}

/** Takes any letter case and spacing. The code has no O, I or L, so those are read as the digits that they resemble. */
export function readTypedCode(typed: string): TypedCode {
  const letters = fold(typed)
    .replace(/[^a-z0-9]/g, '')
    .replace(/o/g, '0')
    .replace(/[il]/g, '1')
    .toUpperCase();
  const { length } = letters;
  if (length !== CODE_LENGTH) return { fault: 'length', length };
  // U is the one other letter outside the alphabet, and the decoder would throw on it.
  if (letters.includes('U') || spell(secretOf(letters)) !== letters) return { fault: 'typo', length };
  return { code: inGroups(letters) };
}
