import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { discardCopies, placeForCopy } from './cachedCopies';

export type Append = (bytes: Uint8Array) => void;

export interface OutgoingFile {
  /** iOS takes the file's type from its extension. */
  name: string;
  mimeType: 'application/octet-stream' | 'application/pdf';
  write(append: Append): void | Promise<void>;
}

export interface PickedFile {
  /** Known before anything is read. */
  size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
}

/** Files to and from other apps. They pass a stretch at a time, since a backup does not fit in a phone's memory. */
export interface FileExchange {
  share(file: OutgoingFile): Promise<void>;
  /** Offers files of every type, since a phone seldom knows that of a UDF. Null if the mediator backs out. */
  pick(): Promise<PickedFile | null>;
  /** Deletes what sharing, printing and picking have left in the cache. */
  discardCopies(): Promise<void>;
}

async function fill(file: File, write: OutgoingFile['write']): Promise<void> {
  file.create();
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
}

/** A cloud drive's file cannot be read from the middle. */
async function copyIn(uri: string): Promise<File> {
  const copy = placeForCopy('picked', 'file');
  await new File(uri).copy(copy);
  return copy;
}

function readStretch(file: File, offset: number, length: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

export const expoFileExchange: FileExchange = {
  async share({ name, mimeType, write }) {
    const file = placeForCopy('shared', name);
    await fill(file, write);
    await shareAsync(file.uri, { mimeType });
  },

  async pick() {
    // The picker's own copying runs on the main thread, and would copy a whole video before its size is refused.
    const [asset] = (await getDocumentAsync({ copyToCacheDirectory: false })).assets ?? [];
    if (!asset) return null;

    let copying: Promise<File> | undefined;
    const ownCopy = () => (copying ??= copyIn(asset.uri));
    return {
      // Not every Android provider tells the size.
      size: asset.size || (await ownCopy()).size,
      read: async (offset, length) => readStretch(await ownCopy(), offset, length),
    };
  },

  discardCopies: async () => discardCopies(),
};
