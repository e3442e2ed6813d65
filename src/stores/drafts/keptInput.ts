import type { CaseDocument } from '../../domain/caseDocument';
import type { Value } from '../../domain/value';
import type { AppCore } from '../appCore';
import { findUnsavedForm, forgetUnsavedForm, keepUnsavedForm } from '../unsavedForms';

/** What was typed for a placeholder and is not in the draft: half an IBAN, or a value that could not be saved. */
export interface KeptInput {
  typed: unknown;
  /** The value that it was typed over. */
  replaces: Value | null;
}

const formKeyOf = (document: CaseDocument, key: string) => `draftValue:${document.id}:${key}`;

export function readKeptInput(
  app: AppCore,
  document: CaseDocument,
  key: string,
): Promise<Partial<KeptInput>> {
  return findUnsavedForm(app, formKeyOf(document, key));
}

export function keepInput(
  app: AppCore,
  document: CaseDocument,
  key: string,
  input: KeptInput,
): Promise<void> {
  return keepUnsavedForm(app, { formKey: formKeyOf(document, key), fileId: document.fileId }, input);
}

export function forgetInput(app: AppCore, document: CaseDocument, key: string): Promise<void> {
  return forgetUnsavedForm(app, formKeyOf(document, key));
}
