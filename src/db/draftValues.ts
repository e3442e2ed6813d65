import type { CaseDocument } from '../domain/caseDocument';
import type { DraftValue } from '../domain/draft';
import { derivedId } from '../domain/row';
import type { Value, Values } from '../domain/value';
import { rowsOfDocument } from './rowsOfDocument';
import type { Reader } from './sql';
import { findRow, type Table } from './table';
import type { Transaction } from './transaction';

export const draftValues: Table<DraftValue> = {
  name: 'draftValues',
  indexColumns: ({ fileId, documentId }) => ({ fileId, documentId }),
};

/** Two phones that each fill one blank make one row. */
const valueId = (documentId: string, key: string) => derivedId(documentId, 'value', key);

export async function readValue(reader: Reader, documentId: string, key: string): Promise<Value | null> {
  return (await findRow(reader, draftValues, valueId(documentId, key)))?.value ?? null;
}

export async function readValues(reader: Reader, documentId: string): Promise<Values> {
  const rows = await rowsOfDocument(reader, draftValues, documentId);
  return Object.fromEntries(rows.map(({ key, value }) => [key, value]));
}

/** Null removes the value. */
export async function writeValue(
  transaction: Transaction,
  { id: documentId, fileId }: Pick<CaseDocument, 'id' | 'fileId'>,
  key: string,
  value: Value | null,
): Promise<void> {
  const id = valueId(documentId, key);
  if (value) await transaction.save(draftValues, { id, fileId, documentId, key, value });
  else await transaction.remove(draftValues, id);
}
