import { utf8ToBytes } from '@noble/hashes/utils.js';
import type { Database } from '../db/database';
import { countEntries, forEachBatch } from '../db/ledgerBatches';
import { MIGRATIONS } from '../db/migrations';
import type { Append } from '../services/fileExchange';
import type { Random } from '../services/random';
import { createSigner, type BackupHeader } from './backupFormat';
import { sealInSlices } from './inSlices';
import type { Keys } from './keys';

interface BackupRun {
  db: Database;
  keys: Keys;
  random: Random;
  now: Date;
  /** From 0 to 1. */
  onProgress?(share: number): void;
}

export function writeBackup({ db, keys, random, now, onProgress }: BackupRun, append: Append): Promise<void> {
  const appendLines = (lines: object[]) =>
    append(utf8ToBytes(lines.map((line) => `${JSON.stringify(line)}\n`).join('')));
  const header: BackupHeader = {
    format: 'mutabik-backup',
    databaseVersion: MIGRATIONS.length,
    fingerprint: keys.fingerprint,
    createdAt: now.toISOString(),
  };
  const signer = createSigner(keys, header);

  // A transaction, so that the backup is of one moment.
  return db.write(async (transaction) => {
    const total = await countEntries(transaction, 'all');
    let done = 0;
    appendLines([header]);
    await forEachBatch(transaction, async (batch) => {
      const records = await sealInSlices(keys, random, batch);
      signer.add(records);
      appendLines(records);
      done += batch.length;
      onProgress?.(done / total);
    });
    appendLines([{ signature: signer.finish() }]);
  });
}
