import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

/** A moment in UTC, as `Date.toISOString` writes it, so that text order is time order. */
export type Instant = string;

/** What everything that the mediator makes has in common. The database stamps `updatedAt`. */
export interface Row {
  id: string;
  updatedAt: Instant;
}

/** A row that belongs to a file and is purged with it. */
export interface FileRow extends Row {
  fileId: string;
}

export type Unstamped<T extends Row> = Omit<T, 'updatedAt'>;

/** The same uuid on every phone, so that two phones which each make "this value of this draft" make one row. */
export function derivedId(...parts: string[]): string {
  const hex = bytesToHex(sha256(utf8ToBytes(JSON.stringify(parts))));
  return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-8${hex.slice(13, 16)}-8${hex.slice(17, 20)}-${hex.slice(20, 32)}`;
}
