import { documents } from '../../db/documents';
import { findRow } from '../../db/table';
import { hasOpenQuestions } from '../../documents/records/questionsOf';
import type { CaseDocument } from '../../domain/caseDocument';
import type { AppCore } from '../appCore';
import { documentIdOf, type WantedDocument } from '../drafts/documentIdOf';
import { findOrCreateDocument } from '../drafts/findOrCreateDocument';
import { loadDraft } from '../drafts/loadDraft';
import { forgetConfirmedEnding } from './endingActions';
import { recordIn } from './recordIn';

interface BegunDocument {
  document: CaseDocument;
  /** It needs something that the file does not know. */
  hasQuestions: boolean;
}

export async function beginDocument(app: AppCore, wanted: WantedDocument): Promise<BegunDocument> {
  const document = await app.db.write(async (transaction) => {
    const earlier = await findRow(transaction, documents, documentIdOf(wanted));
    if (earlier && wanted.outcome && wanted.outcome !== earlier.outcome)
      await forgetConfirmedEnding(transaction, wanted.fileId);
    return findOrCreateDocument(transaction, wanted, app.services.clock.now());
  });
  const draft = document.docType === 'agreement' ? null : await loadDraft(app, document.id);
  return { document, hasQuestions: draft !== null && hasOpenQuestions(recordIn(draft)) };
}
