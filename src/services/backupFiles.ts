import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export type Append = (bytes: Uint8Array) => void;

export interface PickedBackup {
  size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
}

/** Ten years of files do not fit in a phone's memory, so a backup is written and read a stretch at a time. */
export interface BackupFiles {
  /** Lets `write` fill a new file, and then opens the share sheet with it. */
  share(name: string, write: (append: Append) => Promise<void>): Promise<void>;
  /** Null if the mediator backs out. */
  pick(): Promise<PickedBackup | null>;
}

/** The last backup goes only now, since on Android the app that receives it reads it after the sheet has closed. */
function newBackupFile(name: string): File {
  const folder = new Directory(Paths.cache, 'backup');
  if (folder.exists) folder.delete();
  const file = new File(folder, name);
  file.create({ intermediates: true });
  return file;
}

async function readStretch(file: File, offset: number, length: number): Promise<Uint8Array> {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

export const expoBackupFiles: BackupFiles = {
  async share(name, write) {
    const file = newBackupFile(name);
    const handle = file.open(FileMode.WriteOnly);
    try {
      await write((bytes) => handle.writeBytes(bytes));
    } catch (error) {
      // Half a backup would keep a full disk full.
      file.delete();
      throw error;
    } finally {
      handle.close();
    }
    await shareAsync(file.uri, { mimeType: 'application/octet-stream', UTI: 'public.data' });
  },

  async pick() {
    const [asset] = (await getDocumentAsync()).assets ?? [];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { size: file.size, read: (offset, length) => readStretch(file, offset, length) };
  },
};
