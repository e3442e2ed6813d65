import type { DocumentBody } from '../../documents/documentBody';
import { MAX_UDF_BYTES } from '../../udf/limits';
import { readUdf } from '../../udf/readUdf';
import { UdfError } from '../../udf/UdfError';
import type { AppCore } from '../appCore';
import { pickFile } from '../exchangeActions';

/** Rejects with a `UdfError` unless the chosen file's content is a UDF. Null if the mediator backs out. */
export async function pickUdf(app: AppCore): Promise<{ bytes: Uint8Array; body: DocumentBody } | null> {
  const file = await pickFile(app);
  if (!file) return null;
  if (file.size > MAX_UDF_BYTES) throw new UdfError('fileTooLarge');

  const bytes = await file.read(0, file.size);
  return { bytes, body: await readUdf(bytes) };
}
