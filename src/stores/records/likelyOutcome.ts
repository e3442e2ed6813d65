import { PARTIAL_AGREEMENT } from '../../content/templates/skeleton/scope';
import type { ListedDocument } from '../../db/documents';
import { readValue } from '../../db/draftValues';
import type { Outcome } from '../../domain/caseFile';
import { ofKind } from '../../domain/value';
import type { AppCore } from '../appCore';

/** The outcome that the final record was begun with, or else the one that a generated agreement states. */
export async function likelyOutcome(
  { db }: AppCore,
  inFile: readonly ListedDocument[],
): Promise<Outcome | null> {
  const begunWith = inFile.find(({ docType }) => docType === 'finalRecord')?.outcome ?? null;
  const agreement = inFile.find(({ docType }) => docType === 'agreement');
  if (begunWith || !agreement?.currentVersion) return begunWith;

  const extent = ofKind('choice', (await readValue(db, agreement.id, 'agreementExtent')) ?? undefined);
  return extent?.option === PARTIAL_AGREEMENT ? 'partialAgreement' : 'agreement';
}
