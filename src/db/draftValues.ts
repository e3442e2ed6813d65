import type { DraftValue } from '../domain/draft';
import type { Table } from './table';

export const draftValues: Table<DraftValue> = {
  name: 'draftValues',
  indexColumns: ({ fileId, documentId }) => ({ fileId, documentId }),
};
