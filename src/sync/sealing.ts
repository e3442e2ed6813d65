import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { bytesToHex, concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import * as base64 from 'base64-js';
import type { LedgerEntry, Revision } from '../db/ledger';
import { stampAfter } from '../db/stamp';
import { fitsItsTable } from '../db/syncedTables';
import type { Instant } from '../domain/row';
import type { Random } from '../services/random';
import type { Keys } from './keys';
import type { SyncRecord } from './protocol';

// A payload is the format byte, a nonce, and the ciphertext of one line of JSON followed by the row's bytes.
const FORMAT = 1;
const NONCE_BYTES = 24;
const LINE_FEED = 0x0a;

const decoder = new TextDecoder();

/** Bound to the record's label, so that a server cannot pass a payload off as another record or a later edit. */
function cipherFor(keys: Keys, nonce: Uint8Array, { table, id, updatedAt }: Omit<SyncRecord, 'payload'>) {
  return xchacha20poly1305(keys.payloadKey, nonce, utf8ToBytes(JSON.stringify([table, id, updatedAt])));
}

/** Some ids are derived from a placeholder's name or a clause's wording, which a server could guess and confirm. */
function disguise(keys: Keys, id: string): string {
  return bytesToHex(keys.idMac.clone().update(utf8ToBytes(id)).digest().subarray(0, 16));
}

/** The server keeps the later stamp, yet what the phones prefer, such as a purge, can have the earlier one. */
export function outgoingStamp({ serverStamp, updatedAt }: LedgerEntry): Instant {
  return stampAfter(serverStamp, updatedAt);
}

export function sealRecord(keys: Keys, random: Random, entry: LedgerEntry): SyncRecord {
  const { table, id, updatedAt, restores, row, bytes } = entry;
  const label = { table, id: disguise(keys, id), updatedAt: outgoingStamp(entry) };
  const nonce = random.bytes(NONCE_BYTES);
  const line = utf8ToBytes(`${JSON.stringify({ id, updatedAt, restores, row })}\n`);
  const ciphertext = cipherFor(keys, nonce, label).encrypt(bytes ? concatBytes(line, bytes) : line);
  return { ...label, payload: base64.fromByteArray(concatBytes(Uint8Array.of(FORMAT), nonce, ciphertext)) };
}

/** Null for a record that is damaged or forged, or that only a later release could store. */
export function openRecord(keys: Keys, record: SyncRecord): Revision | null {
  try {
    const payload = base64.toByteArray(record.payload);
    if (payload[0] !== FORMAT) return null;
    const nonce = payload.subarray(1, 1 + NONCE_BYTES);
    const plaintext = cipherFor(keys, nonce, record).decrypt(payload.subarray(1 + NONCE_BYTES));
    const bytesStart = plaintext.indexOf(LINE_FEED) + 1;
    const revision: Revision = {
      ...JSON.parse(decoder.decode(plaintext.subarray(0, bytesStart))),
      table: record.table,
      bytes: bytesStart < plaintext.length ? plaintext.slice(bytesStart) : null,
    };
    return fitsItsTable(revision) ? revision : null;
  } catch {
    return null;
  }
}
