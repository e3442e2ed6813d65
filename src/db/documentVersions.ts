import type { DocumentVersion } from '../domain/caseDocument';
import { labelVersions, type LabelledVersion } from '../domain/labelVersions';
import { rowsOfDocument } from './rowsOfDocument';
import type { Reader } from './sql';
import { selectRows, type Table } from './table';
import type { Transaction } from './transaction';
import { versionParts } from './versionParts';

export const documentVersions: Table<DocumentVersion> = {
  name: 'documentVersions',
  indexColumns: ({ fileId, documentId }) => ({ fileId, documentId }),
};

/** The current one first. */
export async function listVersions(reader: Reader, documentId: string): Promise<LabelledVersion[]> {
  return labelVersions(await rowsOfDocument(reader, documentVersions, documentId));
}

export async function removeVersion(transaction: Transaction, versionId: string): Promise<void> {
  await transaction.remove(documentVersions, versionId);
  const parts = await selectRows(transaction, versionParts, 'WHERE versionId = ?', [versionId]);
  for (const { id } of parts) await transaction.remove(versionParts, id);
}
