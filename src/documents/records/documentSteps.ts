import { DOCUMENT_SETS, isAgreement } from '../../content/records/documentSets';
import type { Result } from '../../content/records/recordWords';
import type { DocumentType } from '../../domain/caseDocument';
import type { CaseFile } from '../../domain/caseFile';
import { ministryPays } from './resultOf';

export interface DocumentStep {
  docType: DocumentType;
  /** `needless`: the way the file has ended does not call for it. It can still be written. */
  mark: 'done' | 'next' | 'needless' | null;
}

function isNeedless(docType: DocumentType, file: CaseFile, result: Result | null): boolean {
  if (!result) return false;
  if (docType === 'agreement') return !isAgreement(result.outcome);
  return docType === 'receiptCoverLetter' && !ministryPays(result, file);
}

/** The file's set in working order. `result` is null until it has ended, and again once it is reopened. */
export function documentSteps(
  file: CaseFile,
  result: Result | null,
  generated: readonly DocumentType[],
): DocumentStep[] {
  const set = DOCUMENT_SETS[file.kind];
  const isDone = (docType: DocumentType) =>
    generated.includes(docType) && (docType !== 'finalRecord' || result !== null);
  const lastDone = set.findLastIndex(isDone);
  // What the mediator has passed over is not pressed on them again, but no file ends without a final record.
  const next = set.find(
    (docType, index) =>
      (index > lastDone || docType === 'finalRecord') &&
      !isDone(docType) &&
      !isNeedless(docType, file, result),
  );

  return set.map((docType) => {
    if (isDone(docType)) return { docType, mark: 'done' };
    if (isNeedless(docType, file, result)) return { docType, mark: 'needless' };
    return { docType, mark: docType === next ? 'next' : null };
  });
}
