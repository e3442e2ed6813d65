import type { Reader } from './sql';
import type { Transaction } from './transaction';

/** Names one form, such as a new party of one file. What was typed in it is purged with that file. */
export interface FormId {
  formKey: string;
  fileId: string | null;
}

export async function readUnsavedForm<T>(reader: Reader, formKey: string): Promise<Partial<T>> {
  const [row] = await reader.all<{ data: string }>('SELECT data FROM unsavedForms WHERE formKey = ?', [
    formKey,
  ]);
  return row ? (JSON.parse(row.data) as Partial<T>) : {};
}

export function writeUnsavedForm(
  transaction: Transaction,
  { formKey, fileId }: FormId,
  typed: object,
): Promise<void> {
  return transaction.run('INSERT OR REPLACE INTO unsavedForms (formKey, fileId, data) VALUES (?, ?, ?)', [
    formKey,
    fileId,
    JSON.stringify(typed),
  ]);
}

export function deleteUnsavedForm(transaction: Transaction, formKey: string): Promise<void> {
  return transaction.run('DELETE FROM unsavedForms WHERE formKey = ?', [formKey]);
}
