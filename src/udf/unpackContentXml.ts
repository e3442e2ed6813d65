import JSZip from 'jszip';
import { CONTENT_ENTRY } from './format';
import { isUndamaged } from './isUndamaged';
import { MAX_ENTRIES, MAX_UNPACKED_BYTES } from './limits';
import { UdfError } from './UdfError';

declare module 'jszip' {
  /** JSZip documents this method, but its type declarations leave it out. */
  interface JSZipObject {
    internalStream(type: 'uint8array'): JSZipStreamHelper<Uint8Array>;
  }
}

/** Counts the bytes as they come, since the size that a zip declares can be false. */
function unpack(entry: JSZip.JSZipObject, maxSize: number): Promise<{ chunks: Uint8Array[]; size: number }> {
  return new Promise((resolve, reject) => {
    const chunks: Uint8Array[] = [];
    let size = 0;
    const stream = entry.internalStream('uint8array');
    stream.on('data', (chunk) => {
      size += chunk.length;
      if (size > maxSize) {
        stream.pause();
        reject(new UdfError('contentTooLarge'));
      } else {
        chunks.push(chunk);
      }
    });
    stream.on('error', reject);
    stream.on('end', () => resolve({ chunks, size }));
    stream.resume();
  });
}

/** Every entry is checked, since an imported file goes on to the court whole, with its signature. */
export async function unpackContentXml(bytes: Uint8Array): Promise<string> {
  const zip = await JSZip.loadAsync(bytes);
  const entries = zip.filter((_path, { dir }) => !dir);
  if (!zip.file(CONTENT_ENTRY)) throw new UdfError('invalid');
  if (entries.length > MAX_ENTRIES) throw new UdfError('contentTooLarge');

  let content: Uint8Array[] = [];
  let bytesLeft = MAX_UNPACKED_BYTES;
  for (const entry of entries) {
    const { chunks, size } = await unpack(entry, bytesLeft);
    if (!isUndamaged(chunks, bytes)) throw new UdfError('invalid');
    if (entry.name === CONTENT_ENTRY) content = chunks;
    bytesLeft -= size;
  }

  const decoder = new TextDecoder('utf-8', { fatal: true });
  return content.map((chunk) => decoder.decode(chunk, { stream: true })).join('');
}
