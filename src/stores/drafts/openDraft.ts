import { documents } from '../../db/documents';
import { findRow } from '../../db/table';
import type { Transaction } from '../../db/transaction';
import type { CaseDocument } from '../../domain/caseDocument';
import { derivedId } from '../../domain/row';
import type { AppCore } from '../appCore';

export type WantedDocument = Pick<CaseDocument, 'fileId' | 'docType'> &
  Partial<Pick<CaseDocument, 'outcome' | 'addressee'>>;

/** A file has one document of a type for each addressee, also when two phones each start it. */
export function documentIdOf({ fileId, docType, addressee }: WantedDocument): string {
  return derivedId(fileId, docType, addressee?.id ?? '');
}

/** For a caller with a transaction of its own. A document that exists takes a new `outcome`, and keeps its draft. */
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

/** The document to open in the draft editor, which seeds its clauses. */
export function openDraft({ db, services }: AppCore, wanted: WantedDocument): Promise<CaseDocument> {
  return db.write((transaction) => findOrCreateDocument(transaction, wanted, services.clock.now()));
}
