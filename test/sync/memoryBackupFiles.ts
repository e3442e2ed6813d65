import type { BackupFiles, PickedBackup } from '../../src/services/backupFiles';

export function pickedBackup(bytes: Uint8Array): PickedBackup {
  return { size: bytes.length, read: async (offset, length) => bytes.subarray(offset, offset + length) };
}

interface MemoryBackupFiles extends BackupFiles {
  shared: { name: string; bytes: Buffer }[];
  /** What the mediator will choose in the file picker; null to back out. */
  toPick: Uint8Array | null;
}

export function createMemoryBackupFiles(): MemoryBackupFiles {
  const files: MemoryBackupFiles = {
    shared: [],
    toPick: null,
    async share(name, write) {
      const stretches: Uint8Array[] = [];
      await write((bytes) => stretches.push(bytes));
      files.shared.push({ name, bytes: Buffer.concat(stretches) });
    },
    pick: async () => files.toPick && pickedBackup(files.toPick),
  };
  return files;
}
