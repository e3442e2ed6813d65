import { getDocumentAsync } from 'expo-document-picker';
import type { BackupFiles } from '../../src/services/backupFiles';

/** A browser has no share sheet, so the backup is downloaded. */
export const browserBackupFiles: BackupFiles = {
  async share(name, write) {
    const stretches: BlobPart[] = [];
    await write((bytes) => stretches.push(bytes.slice()));
    const href = URL.createObjectURL(new Blob(stretches));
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
};
