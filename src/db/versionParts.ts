import { concatBytes } from '@noble/hashes/utils.js';
import type { DocumentVersion } from '../domain/caseDocument';
import { derivedId, type FileRow } from '../domain/row';
import type { Reader } from './sql';
import type { Table } from './table';
import type { Transaction } from './transaction';

/** Whole, a 20 MB document would freeze the phone while it is encrypted, and time out on a mobile line. */
const PART_BYTES = 64 * 1024;

/** A stretch of a version's bytes. */
interface VersionPart extends FileRow {
  versionId: string;
  position: number;
  partCount: number;
}

/** Sync has not brought all of this version's bytes. */
export class IncompleteVersionError extends Error {}

export const versionParts: Table<VersionPart> = {
  name: 'versionParts',
  hasBytes: true,
  indexColumns: ({ fileId, versionId, position }) => ({ fileId, versionId, position }),
};

export async function saveVersionBytes(
  transaction: Transaction,
  { id: versionId, fileId }: Pick<DocumentVersion, 'id' | 'fileId'>,
  bytes: Uint8Array,
): Promise<void> {
  const partCount = Math.ceil(bytes.length / PART_BYTES);
  for (let position = 0; position < partCount; position += 1) {
    const part = { id: derivedId(versionId, String(position)), fileId, versionId, position, partCount };
    await transaction.save(
      versionParts,
      part,
      bytes.slice(position * PART_BYTES, (position + 1) * PART_BYTES),
    );
  }
}

export async function readVersionBytes(reader: Reader, versionId: string): Promise<Uint8Array> {
  const parts = await reader.all<{ partCount: number; bytes: Uint8Array }>(
    `SELECT data ->> 'partCount' AS partCount, bytes FROM versionParts WHERE versionId = ? ORDER BY position`,
    [versionId],
  );
  if (parts.length !== parts[0]?.partCount)
    throw new IncompleteVersionError(`Version ${versionId} lacks a part`);
  return concatBytes(...parts.map(({ bytes }) => bytes));
}
