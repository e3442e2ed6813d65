import type { z } from 'zod';
import type { Database } from '../db/database';
import { MIGRATIONS } from '../db/migrations';
import type { PickedFile } from '../services/fileExchange';
import { createSigner, headerSchema, lineSchema, type BackupHeader } from './backupFormat';
import { openInSlices } from './inSlices';
import type { Keys } from './keys';
import { mergeArrivals } from './mergeArrivals';

const MAX_HEADER_BYTES = 1_000;
const STRETCH_BYTES = 250_000;
/** A hundred times the largest record that the app writes, a part of a document. */
const MAX_LINE_LENGTH = 9_000_000;

export class BackupError extends Error {
  constructor(readonly fault: 'notABackup' | 'laterRelease' | 'wrongCode' | 'damaged') {
    super(`The backup cannot be restored: ${fault}`);
  }
}

interface RestoreRun {
  db: Database;
  keys: Keys;
  now: Date;
  /** From 0 to 1. */
  onProgress?(share: number): void;
}

const decoder = new TextDecoder();

async function readText(file: PickedFile, offset: number, length: number): Promise<string> {
  return decoder.decode(await file.read(offset, Math.min(length, file.size - offset)));
}

function parseLine<T>(schema: z.ZodType<T>, line: string, fault: BackupError['fault']): T {
  try {
    return schema.parse(JSON.parse(line));
  } catch {
    throw new BackupError(fault);
  }
}

/** Needs no code, so the mediator is not asked to type one for a file that is no backup. */
export async function readBackupHeader(file: PickedFile): Promise<BackupHeader & { bodyOffset: number }> {
  const [line = ''] = (await readText(file, 0, MAX_HEADER_BYTES)).split('\n');
  const header = parseLine(headerSchema, line, 'notABackup');
  if (header.databaseVersion > MIGRATIONS.length) throw new BackupError('laterRelease');
  return { ...header, bodyOffset: line.length + 1 };
}

async function forEachStretch(
  file: PickedFile,
  from: number,
  visit: (lines: string[], share: number) => Promise<void>,
) {
  let unfinishedLine = '';
  for (let offset = from; offset < file.size; offset += STRETCH_BYTES) {
    const lines = (unfinishedLine + (await readText(file, offset, STRETCH_BYTES))).split('\n');
    unfinishedLine = lines.pop() ?? '';
    if (unfinishedLine.length > MAX_LINE_LENGTH) throw new BackupError('damaged');
    await visit(lines, Math.min(1, (offset + STRETCH_BYTES) / file.size));
  }
}

/** Merges the backup into the phone's data, whole or not at all. Returns how many rows changed. */
export async function restoreBackup(
  { db, keys, now, onProgress }: RestoreRun,
  file: PickedFile,
): Promise<number> {
  const header = await readBackupHeader(file);
  if (header.fingerprint !== keys.fingerprint) throw new BackupError('wrongCode');

  return db.write(async (transaction) => {
    const signer = createSigner(keys, header);
    let signature: string | undefined;
    let changes = 0;

    await forEachStretch(file, header.bodyOffset, async (texts, share) => {
      const lines = texts.map((text) => parseLine(lineSchema, text, 'damaged'));
      const records = lines.filter((line) => 'payload' in line);
      signature ??= lines.find((line) => 'signature' in line)?.signature;
      signer.add(records);

      const { opened, unreadable } = await openInSlices(keys, records);
      if (unreadable.length > 0) throw new BackupError('damaged');
      changes += await mergeArrivals(transaction, opened, 'backup', now);
      onProgress?.(share);
    });

    if (signature !== signer.finish()) throw new BackupError('damaged');
    return changes;
  });
}
