import { documents } from '../../db/documents';
import { readDossier } from '../../db/dossier';
import { draftClauses } from '../../db/draftClauses';
import { readValues } from '../../db/draftValues';
import { rowsOfDocument } from '../../db/rowsOfDocument';
import type { Reader } from '../../db/sql';
import { findRow } from '../../db/table';
import type { Transaction } from '../../db/transaction';
import type { DraftSource, RenderedDraft } from '../../documents/draft/renderDraft';
import type { CaseDocument } from '../../domain/caseDocument';
import { dayOf, type Day } from '../../domain/day';
import type { Values } from '../../domain/value';
import type { AppCore } from '../appCore';
import type { DraftKind } from './draftKind';
import { DRAFT_KINDS } from './draftKinds';

interface StoredDraft {
  document: CaseDocument;
  kind: DraftKind;
  source: DraftSource;
}

/** A document's draft, and how it now reads. */
export interface Draft extends StoredDraft {
  rendered: RenderedDraft;
}

export function renderedFrom({ document, kind }: StoredDraft, source: DraftSource): Draft {
  return { document, kind, source, rendered: kind.render(source, document) };
}

export async function readDraftRows(
  reader: Reader,
  documentId: string,
): Promise<Pick<DraftSource, 'clauses' | 'values'>> {
  return {
    clauses: await rowsOfDocument(reader, draftClauses, documentId),
    values: await readValues(reader, documentId),
  };
}

async function readDraft(reader: Reader, documentId: string, today: Day): Promise<StoredDraft | null> {
  const document = await findRow(reader, documents, documentId);
  const kind = document && DRAFT_KINDS[document.docType];
  const dossier = document && (await readDossier(reader, document.fileId));
  if (!kind || !dossier) return null;

  const known: Values = {};
  for (const { read } of kind.known) Object.assign(known, await read(reader, document.fileId));
  return { document, kind, source: { dossier, today, known, ...(await readDraftRows(reader, documentId)) } };
}

async function seed(transaction: Transaction, { document, kind, source }: StoredDraft): Promise<StoredDraft> {
  const { add, removeIds, seededSets } = kind.seed(document, source);
  if (seededSets.join() === document.seededSets.join()) return { document, kind, source };

  for (const id of removeIds) await transaction.remove(draftClauses, id);
  for (const row of add) await transaction.save(draftClauses, row);
  return {
    document: await transaction.update(documents, document.id, { seededSets }),
    kind,
    source: { ...source, clauses: await rowsOfDocument(transaction, draftClauses, document.id) },
  };
}

/** Reads a draft, and brings its clauses in step with its file. Null once the document is gone. */
export async function loadDraft({ db, services }: AppCore, documentId: string): Promise<Draft | null> {
  const stored = await db.write(async (transaction) => {
    const found = await readDraft(transaction, documentId, dayOf(services.clock.now()));
    return found && seed(transaction, found);
  });
  return stored && renderedFrom(stored, stored.source);
}
