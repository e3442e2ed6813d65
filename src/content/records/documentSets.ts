import type { DocumentType } from '../../domain/caseDocument';
import { OUTCOMES, type FileKind, type Outcome } from '../../domain/caseFile';

/** A record or a letter: any document but the agreement. */
export type RecordType = Exclude<DocumentType, 'agreement'>;

/** The documents of each kind of file, in working order. */
export const DOCUMENT_SETS: Record<FileKind, readonly DocumentType[]> = {
  voluntary: ['determinationRecord', 'informationRecord', 'finalRecord', 'agreement'],
  precondition: ['invitationLetter', 'firstSessionRecord', 'finalRecord', 'agreement', 'receiptCoverLetter'],
};

/** A voluntary file has no bureau whose authority could be contested. */
export const OUTCOMES_BY_KIND: Record<FileKind, readonly Outcome[]> = {
  voluntary: OUTCOMES.filter((outcome) => outcome !== 'lackOfAuthority'),
  precondition: OUTCOMES,
};

/** False for a draft that was begun before the file's kind was changed. */
export function belongsToKind(kind: FileKind, docType: DocumentType, outcome: Outcome | null): boolean {
  return DOCUMENT_SETS[kind].includes(docType) && (!outcome || OUTCOMES_BY_KIND[kind].includes(outcome));
}

/** In law a partial agreement is an agreement (Yön. 25/6). */
export function isAgreement(outcome: Outcome | null | undefined): boolean {
  return outcome === 'agreement' || outcome === 'partialAgreement';
}
