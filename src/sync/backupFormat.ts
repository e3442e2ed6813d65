import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';
import type { Keys } from './keys';
import { recordSchema, type SyncRecord } from './protocol';

// A backup is lines of JSON: a header, one sync record a line, and a signature.

export const headerSchema = z.object({
  format: z.literal('mutabik-backup'),
  databaseVersion: z.number(),
  fingerprint: z.string(),
  createdAt: z.iso.datetime(),
});

export type BackupHeader = z.infer<typeof headerSchema>;

export const lineSchema = z.union([recordSchema, z.object({ signature: z.string() })]);

/** This much of a payload's base64 holds its nonce, which no other payload has. */
const PAYLOAD_START_LENGTH = 36;

/** Each record proves itself. The signature proves that none was dropped, repeated or taken from another backup. */
export function createSigner(keys: Keys, header: BackupHeader) {
  const mac = hmac
    .create(sha256, keys.backupKey)
    .update(utf8ToBytes(`${header.databaseVersion} ${header.createdAt}`));
  return {
    add(records: SyncRecord[]): void {
      mac.update(utf8ToBytes(records.map(({ payload }) => payload.slice(0, PAYLOAD_START_LENGTH)).join('')));
    },
    finish: () => bytesToHex(mac.digest()),
  };
}
