import { DOCUMENT_SETS, isAgreement } from '../../content/records/documentSets';
import { ministryPays } from '../../content/records/result';
import type { DocumentType } from '../../domain/caseDocument';
import type { CaseFile } from '../../domain/caseFile';

export interface DocumentStep {
  docType: DocumentType;
  /** `needless`: the way the file has ended does not call for it. It can still be written. */
  mark: 'done' | 'next' | 'needless' | null;
}

function isNeedless(docType: DocumentType, file: CaseFile): boolean {
  if (!file.ending) return false;
  if (docType === 'agreement') return !isAgreement(file.ending.outcome);
  return docType === 'receiptCoverLetter' && !ministryPays(file.ending, file);
}

/** The file's set in working order. A file that has been reopened needs a final record again. */
export function documentSteps(file: CaseFile, generated: readonly DocumentType[]): DocumentStep[] {
  const set = DOCUMENT_SETS[file.kind];
  const isDone = (docType: DocumentType) =>
    generated.includes(docType) && (docType !== 'finalRecord' || file.ending !== null);
  const lastDone = set.findLastIndex(isDone);
  // What the mediator has passed over is not pressed on them again, but no file ends without a final record.
  const next = set.find(
    (docType, index) =>
      (index > lastDone || docType === 'finalRecord') && !isDone(docType) && !isNeedless(docType, file),
  );

  return set.map((docType) => {
    if (isDone(docType)) return { docType, mark: 'done' };
    if (isNeedless(docType, file)) return { docType, mark: 'needless' };
    return { docType, mark: docType === next ? 'next' : null };
  });
}
