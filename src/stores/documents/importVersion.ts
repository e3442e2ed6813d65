import { equalBytes } from '@noble/ciphers/utils.js';
import { listVersions, removeVersion } from '../../db/documentVersions';
import { readVersionBytes } from '../../db/versionParts';
import type { CaseDocument, DocumentVersion } from '../../domain/caseDocument';
import { i18n } from '../../i18n';
import type { AppCore } from '../appCore';
import { Refusal } from '../describeFailure';
import { showToast } from '../toastStore';
import { addVersion } from './addVersion';
import { pickUdf } from './pickUdf';
import { keepVersionBody } from './versionBody';

/** A version that sync has brought only in part matches nothing, so that an import can take its place. */
function holds({ db }: AppCore, version: DocumentVersion, bytes: Uint8Array): Promise<boolean> {
  return readVersionBytes(db, version.id).then(
    (stored) => equalBytes(stored, bytes),
    () => false,
  );
}

/** Lets the mediator choose a UDF, which becomes the document's current version. */
export async function importVersion(app: AppCore, document: CaseDocument): Promise<void> {
  const { db, services } = app;
  const picked = await pickUdf(app);
  if (!picked) return;
  const { bytes, body } = picked;

  // The file that was shared lies beside the edited one, under almost the same name.
  const [current] = await listVersions(db, document.id);
  if (current && (await holds(app, current, bytes))) {
    throw new Refusal(i18n.t('documents.import.unchanged', { label: current.label }));
  }

  const { id, number } = await db.write((transaction) =>
    addVersion(transaction, services, { document, source: 'imported', bytes }),
  );
  keepVersionBody(app, id, body);
  services.haptics.success();
  showToast(app, {
    message: i18n.t('documents.import.done', { label: number }),
    undo: () => db.write((transaction) => removeVersion(transaction, id)),
  });
}
