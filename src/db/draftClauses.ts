import type { DraftClause } from '../domain/draft';
import type { Table } from './table';

export const draftClauses: Table<DraftClause> = {
  name: 'draftClauses',
  indexColumns: ({ fileId, documentId }) => ({ fileId, documentId }),
};
