import { hkdf } from '@noble/hashes/hkdf.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { secretOf, type RecoveryCode } from './recoveryCode';

/** Each is derived from the recovery code apart, so none tells anything about another. */
export interface Keys {
  /** Names the store on the server, and opens nothing. */
  token: string;
  /** Heads a backup, so that a wrong code can be told from a damaged file. */
  fingerprint: string;
  payloadKey: Uint8Array;
  backupKey: Uint8Array;
  /** Keyed once and cloned for each id, which halves its cost. */
  idMac: ReturnType<typeof hmac.create>;
}

export function deriveKeys(code: RecoveryCode): Keys {
  const derive = (purpose: string) =>
    hkdf(sha256, secretOf(code), undefined, utf8ToBytes(`mutabik 1 ${purpose}`), 32);
  return {
    token: bytesToHex(derive('token')),
    fingerprint: bytesToHex(derive('fingerprint')),
    payloadKey: derive('payload'),
    backupKey: derive('backup'),
    idMac: hmac.create(sha256, derive('id')),
  };
}
