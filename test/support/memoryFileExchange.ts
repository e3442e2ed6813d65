import type { FileExchange, PickedFile } from '../../src/services/fileExchange';

export function pickedFile(bytes: Uint8Array): PickedFile {
  return { size: bytes.length, read: async (offset, length) => bytes.subarray(offset, offset + length) };
}

interface MemoryFileExchange extends FileExchange {
  shared: { name: string; mimeType: string; bytes: Buffer }[];
  /** What the mediator will choose in the file picker; null to back out. */
  toPick: Uint8Array | null;
}

export function createMemoryFileExchange(): MemoryFileExchange {
  const exchange: MemoryFileExchange = {
    shared: [],
    toPick: null,
    async share({ name, mimeType, write }) {
      const stretches: Uint8Array[] = [];
      await write((bytes) => stretches.push(bytes));
      exchange.shared.push({ name, mimeType, bytes: Buffer.concat(stretches) });
    },
    pick: async () => exchange.toPick && pickedFile(exchange.toPick),
    async discardCopies() {},
  };
  return exchange;
}
