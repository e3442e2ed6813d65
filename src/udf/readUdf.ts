import type { DocumentBody } from '../documents/documentBody';
import { MAX_UDF_BYTES } from './limits';
import { childNamed, parseXml } from './parseXml';
import type { XmlElement } from './parseXml';
import { readSideMargins } from './readLayout';
import { TemplateReader } from './TemplateReader';
import { UdfError } from './UdfError';
import { unpackContentXml } from './unpackContentXml';

async function openContent(bytes: Uint8Array): Promise<XmlElement> {
  try {
    return parseXml(await unpackContentXml(bytes));
  } catch (error) {
    throw error instanceof UdfError ? error : new UdfError('invalid', error);
  }
}

/** Judges the bytes by their content alone. Rejects with a `UdfError`. */
export async function readUdf(bytes: Uint8Array): Promise<DocumentBody> {
  if (bytes.length > MAX_UDF_BYTES) throw new UdfError('fileTooLarge');

  const template = childNamed(await openContent(bytes), 'template');
  const pool = template && childNamed(template, 'content');
  if (!template || !pool) throw new UdfError('invalid');

  const body = new TemplateReader(template, pool.text).read();
  const properties = childNamed(template, 'properties');
  const pageFormat = properties && childNamed(properties, 'pageFormat');
  const sideMargins = pageFormat && readSideMargins(pageFormat.attributes);
  return sideMargins ? { ...body, sideMargins } : body;
}
