import { documents } from '../../db/documents';
import { findRow } from '../../db/table';
import type { Transaction } from '../../db/transaction';
import type { CaseDocument } from '../../domain/caseDocument';
import { documentIdOf, type WantedDocument } from './documentIdOf';

/** A document that exists takes a new `outcome`, and keeps its draft. */
export async function findOrCreateDocument(
  transaction: Transaction,
  wanted: WantedDocument,
  now: Date,
): Promise<CaseDocument> {
  const { fileId, docType, outcome, addressee = null } = wanted;
  const id = documentIdOf(wanted);

  if (!(await findRow(transaction, documents, id))) {
    const createdAt = now.toISOString();
    await transaction.seed(documents, [
      { id, fileId, docType, outcome: null, addressee, seededSets: [], createdAt },
    ]);
  }
  return transaction.update(documents, id, outcome ? { outcome } : {});
}
