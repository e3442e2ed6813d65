import { DOCUMENT_TYPES, type CaseDocument, type DocumentVersion } from '../domain/caseDocument';
import { labelVersions, type LabelledVersion } from '../domain/labelVersions';
import { documentVersions } from './documentVersions';
import type { Reader } from './sql';
import { rowsOfFile, type Table } from './table';

export const documents: Table<CaseDocument> = {
  name: 'documents',
  indexColumns: ({ fileId }) => ({ fileId }),
};

export interface ListedDocument extends CaseDocument {
  /** Null while it is only a draft. */
  currentVersion: LabelledVersion | null;
}

/** A file's documents, in the order in which a mediation needs them. */
export async function listDocuments(reader: Reader, fileId: string): Promise<ListedDocument[]> {
  const rows = await rowsOfFile(reader, documents, fileId);
  const versionsOf = new Map(rows.map(({ id }): [string, DocumentVersion[]] => [id, []]));
  for (const version of await rowsOfFile(reader, documentVersions, fileId)) {
    versionsOf.get(version.documentId)?.push(version);
  }
  return rows
    .map((row) => ({ ...row, currentVersion: labelVersions(versionsOf.get(row.id) ?? [])[0] ?? null }))
    .sort((a, b) => DOCUMENT_TYPES.indexOf(a.docType) - DOCUMENT_TYPES.indexOf(b.docType));
}
