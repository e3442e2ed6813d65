import JSZip from 'jszip';
import type { DocumentBody } from '../documents/documentBody';
import { CONTENT_ENTRY } from './format';
import { writeContentXml } from './writeContentXml';

/** JSZip would read the phone's clock. With a fixed date, the same document always gives the same bytes. */
const ENTRY_DATE = new Date('2000-01-01T00:00:00Z');

const FASTEST = 1;

export async function writeUdf(body: DocumentBody): Promise<Uint8Array> {
  const content = new TextEncoder().encode(writeContentXml(body));
  return new JSZip()
    .file(CONTENT_ENTRY, content, { date: ENTRY_DATE })
    .generateAsync({ type: 'uint8array', compression: 'DEFLATE', compressionOptions: { level: FASTEST } });
}
