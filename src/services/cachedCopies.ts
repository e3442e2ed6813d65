import { Directory, File, Paths } from 'expo-file-system';

const FOLDER = 'copies';

function remove(folder: Directory): void {
  if (folder.exists) folder.delete();
}

/**
 * Where to put a copy that the phone or another app will read. The last one for the same purpose goes only now,
 * since on Android it is still being read after the share sheet or the print dialog has answered.
 */
export function placeForCopy(purpose: 'shared' | 'printed' | 'picked', name: string): File {
  const folder = new Directory(Paths.cache, FOLDER, purpose);
  remove(folder);
  folder.create({ intermediates: true });
  return new File(folder, name);
}

export function discardCopies(): void {
  remove(new Directory(Paths.cache, FOLDER));
}
