import { documentSteps, type DocumentStep } from '../../documents/records/documentSteps';
import type { CaseFile } from '../../domain/caseFile';
import type { ListedDocument } from '../../stores/documents/documentQueries';

export function stepsOf(file: CaseFile, documents: readonly ListedDocument[]): DocumentStep[] {
  const generated = documents.filter(({ currentVersion }) => currentVersion).map(({ docType }) => docType);
  return documentSteps(file, generated);
}
