import { documents } from '../../db/documents';
import { readDossier } from '../../db/dossier';
import { draftClauses } from '../../db/draftClauses';
import { readValues } from '../../db/draftValues';
import { rowsOfDocument } from '../../db/rowsOfDocument';
import type { Reader } from '../../db/sql';
import { findRow } from '../../db/table';
import type { Transaction } from '../../db/transaction';
import type { DraftSource, RenderedDraft } from '../../documents/draft/renderDraft';
import type { Reseeding } from '../../documents/draft/reseed';
import type { CaseDocument } from '../../domain/caseDocument';
import { dayOf, type Day } from '../../domain/day';
import { isSameData } from '../../domain/isSameData';
import type { Values } from '../../domain/value';
import { i18n } from '../../i18n';
import type { AppCore } from '../appCore';
import { showToast } from '../toastStore';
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

export async function readDraft(reader: Reader, documentId: string, today: Day): Promise<StoredDraft | null> {
  const document = await findRow(reader, documents, documentId);
  const dossier = document && (await readDossier(reader, document.fileId));
  if (!dossier) return null;

  const kind = DRAFT_KINDS[document.docType];
  const known: Values = {};
  for (const { read } of kind.known) Object.assign(known, await read(reader, document.fileId, today));
  const clauses = await rowsOfDocument(reader, draftClauses, documentId);
  const values = await readValues(reader, documentId);
  return { document, kind, source: { dossier, today, known, clauses, values } };
}

async function applySeeding(
  transaction: Transaction,
  { document, kind, source }: StoredDraft,
  { add, removeIds, seededSets }: Reseeding,
): Promise<StoredDraft> {
  const seeded = { ...document, seededSets };
  await transaction.unseed(draftClauses, removeIds);
  await transaction.seed(draftClauses, add);
  await transaction.seed(documents, [seeded]);
  const clauses = await rowsOfDocument(transaction, draftClauses, document.id);
  return { document: seeded, kind, source: { ...source, clauses } };
}

/** Reads a draft, and brings its clauses in step with its file. Null once the document is gone. */
export async function loadDraft(app: AppCore, documentId: string): Promise<Draft | null> {
  const stored = await app.db.write(async (transaction) => {
    const found = await readDraft(transaction, documentId, dayOf(app.services.clock.now()));
    if (!found) return null;

    const seeding = found.kind.seed(found.document, found.source);
    if (isSameData(seeding.seededSets, found.document.seededSets)) return found;

    const count = seeding.keptIds.length;
    if (count > 0) showToast(app, { message: i18n.t('drafts.keptClauses', { count }) });
    return applySeeding(transaction, found, seeding);
  });
  return stored && renderedFrom(stored, stored.source);
}
