import { documentVersions } from '../../db/documentVersions';
import { rowsOfDocument } from '../../db/rowsOfDocument';
import type { Transaction } from '../../db/transaction';
import { saveVersionBytes } from '../../db/versionParts';
import type { CaseDocument, DocumentVersion } from '../../domain/caseDocument';
import type { Services } from '../../services/services';

interface NewVersion {
  document: Pick<CaseDocument, 'id' | 'fileId'>;
  source: DocumentVersion['source'];
  bytes: Uint8Array;
}

/** The one way in which a generated or an imported file becomes a document's current version. */
export async function addVersion(
  transaction: Transaction,
  { clock, random }: Pick<Services, 'clock' | 'random'>,
  { document, source, bytes }: NewVersion,
): Promise<DocumentVersion> {
  const earlier = await rowsOfDocument(transaction, documentVersions, document.id);
  const version = {
    id: random.uuid(),
    fileId: document.fileId,
    documentId: document.id,
    number: Math.max(0, ...earlier.map(({ number }) => number)) + 1,
    source,
    createdAt: clock.now().toISOString(),
  };
  await saveVersionBytes(transaction, version, bytes);
  return transaction.save(documentVersions, version);
}
