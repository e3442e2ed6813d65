import { randomUUID } from 'node:crypto';
import { DEFAULT_STORE_BYTES, PAGE_BYTES, RECORD_OVERHEAD_BYTES } from '../../server/limits';
import { storeFull, unknownCheckpoint, type Caller, type RecordStorage } from '../../server/recordStorage';
import type { SyncRecord } from '../../src/sync/protocol';

/** Never changed, only replaced, which makes an upload all or nothing and a dump cheap. */
interface Store {
  /** By table and id, in order of receipt. */
  entries: ReadonlyMap<string, { record: SyncRecord; receipt: number }>;
  size: number;
  lastReceipt: number;
  checkpoints: readonly string[];
}

type Dump = ReadonlyMap<string, Store>;

interface MemoryStorage extends RecordStorage {
  dump(): Dump;
  restore(dump: Dump): void;
}

const EMPTY_STORE: Store = { entries: new Map(), size: 0, lastReceipt: 0, checkpoints: [] };

const cursorOf = (receipt: number) => new Date(receipt).toISOString();
const bytesOf = ({ payload }: SyncRecord) => Buffer.from(payload, 'base64');
const sizeOf = ({ payload }: SyncRecord) => Buffer.byteLength(payload, 'base64') + RECORD_OVERHEAD_BYTES;

function beats(record: SyncRecord, stored: SyncRecord): boolean {
  const lead = Date.parse(record.updatedAt) - Date.parse(stored.updatedAt);
  return (lead || bytesOf(record).compare(bytesOf(stored))) > 0;
}

/** Stands in for PostgreSQL. A small `pageBytes` lets a few records span many pages. */
export function createMemoryStorage({
  storeBytes = DEFAULT_STORE_BYTES,
  pageBytes = PAGE_BYTES,
} = {}): MemoryStorage {
  let stores = new Map<string, Store>();
  let latestReceipt = 0;

  function storeOf({ tokenHash, checkpoint }: Caller): Store {
    const store = stores.get(tokenHash) ?? EMPTY_STORE;
    if (checkpoint && !store.checkpoints.includes(checkpoint)) throw unknownCheckpoint();
    return store;
  }

  return {
    async read(caller, since) {
      const store = storeOf(caller);
      const records: SyncRecord[] = [];
      let size = 0;
      let cursor = store.lastReceipt;
      for (const { record, receipt } of store.entries.values()) {
        if (receipt <= since) continue;
        if (size >= pageBytes) break;
        records.push(record);
        size += sizeOf(record);
        cursor = receipt;
      }
      const checkpoint = store.checkpoints.at(-1) ?? null;
      return { records, cursor: cursorOf(cursor), hasMore: cursor < store.lastReceipt, checkpoint };
    },

    async write(caller, records) {
      const store = storeOf(caller);
      const entries = new Map(store.entries);
      let { size, lastReceipt } = store;
      for (const record of records) {
        const key = JSON.stringify([record.table, record.id]);
        const stored = entries.get(key)?.record;
        if (stored && !beats(record, stored)) continue;
        latestReceipt = Math.max(latestReceipt + 1, Date.now());
        lastReceipt = latestReceipt;
        size += sizeOf(record) - (stored ? sizeOf(stored) : 0);
        entries.delete(key);
        entries.set(key, { record, receipt: lastReceipt });
      }
      if (size > storeBytes) throw storeFull(storeBytes);

      const checkpoint = randomUUID();
      stores.set(caller.tokenHash, {
        entries,
        size,
        lastReceipt,
        checkpoints: [...store.checkpoints, checkpoint],
      });
      return { previousCursor: cursorOf(store.lastReceipt), cursor: cursorOf(lastReceipt), checkpoint };
    },

    async erase(tokenHash) {
      stores.delete(tokenHash);
    },
    check: async () => undefined,
    dump: () => new Map(stores),
    restore(dump) {
      stores = new Map(dump);
    },
  };
}
