import { documentVersions } from '../../src/db/documentVersions';
import { paragraph } from '../../src/documents/layout/paragraphs';
import type { CaseDocument, DocumentVersion } from '../../src/domain/caseDocument';
import type { AppCore } from '../../src/stores/appCore';
import { addVersion } from '../../src/stores/documents/addVersion';
import { writeUdf } from '../../src/udf/writeUdf';
import { givenDocument, givenEvictionFile, openTestApp } from './testApp';

export function udfSaying(text: string): Promise<Uint8Array> {
  return writeUdf({ blocks: [paragraph('left', { text })] });
}

export async function givenVersion(
  app: AppCore,
  document: Pick<CaseDocument, 'id' | 'fileId'>,
  text: string,
) {
  const bytes = await udfSaying(text);
  return app.db.write((transaction) =>
    addVersion(transaction, app.services, { document, source: 'generated', bytes }),
  );
}

/** As if another phone had made a version with the same number as `twin`, an hour later. */
export async function givenTwinVersion(app: AppCore, twin: DocumentVersion, text: string) {
  const { id } = await givenVersion(app, { id: twin.documentId, fileId: twin.fileId }, text);
  const createdAt = new Date(Date.parse(twin.createdAt) + 3_600_000).toISOString();
  return app.db.write((transaction) =>
    transaction.update(documentVersions, id, { number: twin.number, createdAt }),
  );
}

/** A phone whose file 2027/41 has an agreement with one version for each text. */
export async function phoneWithAgreement(...texts: string[]) {
  const app = await openTestApp();
  const file = await givenEvictionFile(app);
  const document = await givenDocument(app, { fileId: file.id, docType: 'agreement' });
  const versions = [];
  for (const text of texts) versions.push(await givenVersion(app, document, text));
  return { app, services: app.services, file, document, versions };
}
