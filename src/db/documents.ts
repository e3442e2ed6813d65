import type { CaseDocument } from '../domain/caseDocument';
import type { Table } from './table';

export const documents: Table<CaseDocument> = {
  name: 'documents',
  indexColumns: ({ fileId }) => ({ fileId }),
};
