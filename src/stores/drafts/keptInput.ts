import { readUnsavedForm } from '../../db/unsavedForms';
import type { CaseDocument } from '../../domain/caseDocument';
import type { AppCore } from '../appCore';
import { forgetUnsavedForm, keepUnsavedForm } from '../unsavedForms';

// What was typed for a placeholder and cannot be read as a value, such as half an IBAN, waits on this phone.

const formKeyOf = (document: CaseDocument, key: string) => `draftValue:${document.id}:${key}`;

export async function readKeptInput({ db }: AppCore, document: CaseDocument, key: string): Promise<unknown> {
  return (await readUnsavedForm<{ typed: unknown }>(db, formKeyOf(document, key))).typed;
}

export function keepInput(app: AppCore, document: CaseDocument, key: string, typed: unknown): Promise<void> {
  return keepUnsavedForm(app, { formKey: formKeyOf(document, key), fileId: document.fileId }, { typed });
}

export function forgetInput(app: AppCore, document: CaseDocument, key: string): Promise<void> {
  return forgetUnsavedForm(app, formKeyOf(document, key));
}
