import type { DocumentVersion } from '../domain/caseDocument';
import type { Table } from './table';

export const documentVersions: Table<DocumentVersion> = {
  name: 'documentVersions',
  indexColumns: ({ fileId, documentId }) => ({ fileId, documentId }),
};
