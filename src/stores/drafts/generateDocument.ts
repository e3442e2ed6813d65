import { RowGoneError } from '../../db/transaction';
import type { DocumentVersion } from '../../domain/caseDocument';
import { writeUdf } from '../../udf/writeUdf';
import type { AppCore } from '../appCore';
import { addVersion } from '../documents/addVersion';
import { loadDraft } from './loadDraft';

/** Writes the draft as a UDF, which becomes the document's current version. */
export async function generateDocument(app: AppCore, documentId: string): Promise<DocumentVersion> {
  const draft = await loadDraft(app, documentId);
  if (!draft) throw new RowGoneError(`No document ${documentId}`);

  const { document, kind, rendered } = draft;
  const bytes = await writeUdf(kind.body(rendered));
  return app.db.write(async (transaction) => {
    await kind.onGenerated?.(transaction, rendered, document);
    return addVersion(transaction, app.services, { document, source: 'generated', bytes });
  });
}
