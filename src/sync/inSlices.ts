import type { LedgerEntry, Revision } from '../db/ledger';
import type { Random } from '../services/random';
import type { Keys } from './keys';
import type { SyncRecord } from './protocol';
import { openRecord, sealRecord } from './sealing';

/** About as much payload as a phone seals or opens in one frame. */
const SLICE_LENGTH = 24_000;

/** The cipher runs on the thread that answers taps, so a long stretch of it pauses to let them through. */
function createPacer(): (done: SyncRecord) => Promise<void> {
  let sinceLastPause = 0;
  return async ({ payload }) => {
    sinceLastPause += payload.length;
    if (sinceLastPause < SLICE_LENGTH) return;
    sinceLastPause = 0;
    await new Promise((resolve) => setTimeout(resolve, 0));
  };
}

export async function sealInSlices(
  keys: Keys,
  random: Random,
  entries: LedgerEntry[],
): Promise<SyncRecord[]> {
  const pace = createPacer();
  const records: SyncRecord[] = [];
  for (const entry of entries) {
    const record = sealRecord(keys, random, entry);
    records.push(record);
    await pace(record);
  }
  return records;
}

export interface OpenedRecord {
  record: SyncRecord;
  revision: Revision;
}

export async function openInSlices(
  keys: Keys,
  records: SyncRecord[],
): Promise<{ opened: OpenedRecord[]; unreadable: SyncRecord[] }> {
  const pace = createPacer();
  const opened: OpenedRecord[] = [];
  const unreadable: SyncRecord[] = [];
  for (const record of records) {
    const revision = openRecord(keys, record);
    if (revision) opened.push({ record, revision });
    else unreadable.push(record);
    await pace(record);
  }
  return { opened, unreadable };
}
