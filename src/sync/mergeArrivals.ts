import { files } from '../db/files';
import {
  PURGED_STAMP,
  purgedAmong,
  readEntries,
  writeEntries,
  type LedgerEntry,
  type Revision,
} from '../db/ledger';
import { noteTrashArrivals, purgeRowsOfFile } from '../db/purge';
import { SYNCED_TABLES } from '../db/syncedTables';
import { rewind } from '../db/syncState';
import type { Table } from '../db/table';
import type { Transaction } from '../db/transaction';
import type { Row } from '../domain/row';
import type { OpenedRecord } from './inSlices';
import { isSameRevision, mergeRevisions } from './mergeRevisions';

type Source = 'server' | 'backup';

function unlessPurged(revision: Revision, purgedFileIds: string[]): Revision {
  const fileId = revision.row?.fileId;
  const isPurged = fileId && purgedFileIds.includes(fileId);
  return isPurged ? { ...revision, updatedAt: PURGED_STAMP, row: null, bytes: null } : revision;
}

/** A purge that has not been sent yet must not destroy a file that has been in use since. That use counts as a restore. */
function restoredIfUsedSince(own: LedgerEntry, offered: Revision): Revision {
  const isUnsentPurge = own.table === files.name && !own.row && own.unsent;
  const isUsedSince = isUnsentPurge && offered.row && offered.updatedAt > own.updatedAt;
  return isUsedSince ? { ...offered, restores: Math.max(offered.restores, own.restores + 1) } : offered;
}

async function followFile(transaction: Transaction, before: Revision | undefined, after: Revision) {
  if (!after.row) await purgeRowsOfFile(transaction, after.id);
  // This phone purged a file that was restored elsewhere. Its rows are on the server, behind the cursor.
  else if (before && !before.row) await rewind(transaction);
}

async function mergeIntoTable(
  transaction: Transaction,
  table: Table<Row>,
  arrivals: OpenedRecord[],
  source: Source,
): Promise<Revision[]> {
  const ids = arrivals.map(({ revision }) => revision.id);
  const fileIds = arrivals.flatMap(({ revision }) => revision.row?.fileId ?? []);
  const ownById = new Map((await readEntries(transaction, table, ids)).map((entry) => [entry.id, entry]));
  const purgedFileIds = await purgedAmong(transaction, fileIds);

  const changed: Revision[] = [];
  const entries: LedgerEntry[] = [];
  for (const { record, revision } of arrivals) {
    const own = ownById.get(revision.id);
    const offered = unlessPurged(revision, purgedFileIds);
    const merged = own ? mergeRevisions(own, restoredIfUsedSince(own, offered)) : offered;
    const isChange = !own || !isSameRevision(merged, own);

    if (isChange) changed.push(merged);
    if (source === 'server') {
      entries.push({ ...merged, unsent: !isSameRevision(merged, revision), serverStamp: record.updatedAt });
    } else if (isChange) {
      entries.push({ ...merged, unsent: true, serverStamp: own?.serverStamp ?? null });
    }
  }

  await transaction.adopt(table, changed);
  // After the rows, so that a restore which only arrived here is not counted a second time.
  await writeEntries(transaction, entries);
  if (table === files) for (const file of changed) await followFile(transaction, ownById.get(file.id), file);
  return changed;
}

/**
 * Returns how many rows changed. A row that comes before its file is stored like any other, and waits there unseen,
 * since the app reaches every row through its file.
 */
export async function mergeArrivals(
  transaction: Transaction,
  arrivals: OpenedRecord[],
  source: Source,
  now: Date,
): Promise<number> {
  const changed: Revision[] = [];
  for (const table of SYNCED_TABLES) {
    const ofTable = arrivals.filter(({ revision }) => revision.table === table.name);
    if (ofTable.length > 0) changed.push(...(await mergeIntoTable(transaction, table, ofTable, source)));
  }
  await noteTrashArrivals(transaction, changed, now);
  return changed.length;
}
