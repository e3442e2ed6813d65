import type { CaseDocument } from '../../domain/caseDocument';
import { derivedId } from '../../domain/row';

export type WantedDocument = Pick<CaseDocument, 'fileId' | 'docType'> &
  Partial<Pick<CaseDocument, 'outcome' | 'addressee'>>;

/** A file has one document of a type for each addressee, also when two phones each start it. */
export function documentIdOf({ fileId, docType, addressee }: WantedDocument): string {
  return derivedId(fileId, docType, addressee?.id ?? '');
}
