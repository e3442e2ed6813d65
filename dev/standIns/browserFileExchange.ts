import { getDocumentAsync } from 'expo-document-picker';
import type { FileExchange } from '../../src/services/fileExchange';

/** A browser has no share sheet, so a shared file is downloaded. */
export const browserFileExchange: FileExchange = {
  async share({ name, mimeType, write }) {
    const stretches: BlobPart[] = [];
    await write((bytes) => stretches.push(bytes.slice()));
    const href = URL.createObjectURL(new Blob(stretches, { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
  },

  async pick() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    if (!file) return null;
    return {
      size: file.size,
      read: async (offset, length) => new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    };
  },

  async discardCopies() {},
};
