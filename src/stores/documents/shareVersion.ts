import { DOCUMENT_NAMES } from '../../content/names';
import { documents } from '../../db/documents';
import { files } from '../../db/files';
import { findRow } from '../../db/table';
import { RowGoneError } from '../../db/transaction';
import { readVersionBytes } from '../../db/versionParts';
import type { LabelledVersion } from '../../domain/labelVersions';
import { writePdf } from '../../pdf/writePdf';
import { sharedFileName } from '../../udf/sharedFileName';
import type { AppCore } from '../appCore';
import { shareFile } from '../exchangeActions';
import { withoutLocking } from '../lock/lockStore';
import { readVersionBody } from './versionBody';

async function nameOf({ db }: AppCore, version: LabelledVersion, extension: 'udf' | 'pdf'): Promise<string> {
  const file = await findRow(db, files, version.fileId);
  const document = await findRow(db, documents, version.documentId);
  if (!file || !document) throw new RowGoneError(`No document ${version.documentId}`);
  return sharedFileName({
    fileNo: file.fileNo,
    documentName: DOCUMENT_NAMES[document.docType],
    addressee: document.addressee?.name,
    version: version.label,
    extension,
  });
}

async function pdfOf(app: AppCore, version: LabelledVersion): Promise<{ name: string; pdf: Uint8Array }> {
  const name = await nameOf(app, version, 'pdf');
  const body = await readVersionBody(app, version.id);
  return { name, pdf: await writePdf(body, app.services.printer.printHtml) };
}

/** The stored bytes go out untouched, since any rewriting would void an e-signature. */
export async function shareVersion(app: AppCore, version: LabelledVersion): Promise<void> {
  const name = await nameOf(app, version, 'udf');
  const bytes = await readVersionBytes(app.db, version.id);
  // Android offers only the apps that accept the stated type, and mail and chat apps know none for a UDF.
  await shareFile(app, { name, mimeType: 'application/octet-stream', write: (append) => append(bytes) });
}

export async function shareVersionAsPdf(app: AppCore, version: LabelledVersion): Promise<void> {
  const { name, pdf } = await pdfOf(app, version);
  await shareFile(app, { name, mimeType: 'application/pdf', write: (append) => append(pdf) });
}

export async function printVersion(app: AppCore, version: LabelledVersion): Promise<void> {
  const { name, pdf } = await pdfOf(app, version);
  await withoutLocking(app, () => app.services.printer.print(name, pdf));
}
