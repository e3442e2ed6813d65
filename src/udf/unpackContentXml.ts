import JSZip from 'jszip';
import { CONTENT_ENTRY } from './format';
import { MAX_UNPACKED_BYTES } from './limits';
import { UdfError } from './UdfError';

declare module 'jszip' {
  /** JSZip documents this method, but its type declarations leave it out. */
  interface JSZipObject {
    internalStream(type: 'uint8array'): JSZipStreamHelper<Uint8Array>;
  }
}

/** Counts the bytes as they come, since the size that a zip declares can be false. */
export async function unpackContentXml(bytes: Uint8Array): Promise<string> {
  const entry = (await JSZip.loadAsync(bytes)).file(CONTENT_ENTRY);
  if (!entry) throw new UdfError('invalid');

  const chunks: Uint8Array[] = [];
  let size = 0;
  await new Promise<void>((resolve, reject) => {
    const stream = entry.internalStream('uint8array');
    stream.on('data', (chunk) => {
      size += chunk.length;
      if (size > MAX_UNPACKED_BYTES) {
        stream.pause();
        reject(new UdfError('contentTooLarge'));
      } else {
        chunks.push(chunk);
      }
    });
    stream.on('error', reject).on('end', resolve).resume();
  });

  const decoder = new TextDecoder('utf-8', { fatal: true });
  return chunks.map((chunk) => decoder.decode(chunk, { stream: true })).join('');
}
