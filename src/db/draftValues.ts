import type { CaseDocument } from '../domain/caseDocument';
import type { DraftValue } from '../domain/draft';
import { derivedId } from '../domain/row';
import type { Value, Values } from '../domain/value';
import { rowsOfDocument } from './rowsOfDocument';
import type { Reader } from './sql';
import type { Table } from './table';
import type { Transaction } from './transaction';

export const draftValues: Table<DraftValue> = {
  name: 'draftValues',
  indexColumns: ({ fileId, documentId }) => ({ fileId, documentId }),
};

export async function readValues(reader: Reader, documentId: string): Promise<Values> {
  const rows = await rowsOfDocument(reader, draftValues, documentId);
  return Object.fromEntries(rows.map(({ key, value }) => [key, value]));
}

/** Null removes the value. Its id follows from its key, so two phones that fill one blank make one row. */
export async function writeValue(
  transaction: Transaction,
  { id: documentId, fileId }: Pick<CaseDocument, 'id' | 'fileId'>,
  key: string,
  value: Value | null,
): Promise<void> {
  const id = derivedId(documentId, 'value', key);
  if (value) await transaction.save(draftValues, { id, fileId, documentId, key, value });
  else await transaction.remove(draftValues, id);
}
