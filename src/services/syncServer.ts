import { createHttpSyncServer } from '../sync/httpSyncServer';
import type { SyncServer } from '../sync/protocol';

/** A release with no https address offers no sync. Over plain http, anyone on the line could erase the store. */
export function releaseSyncServer(address: string | undefined): SyncServer | null {
  return address?.startsWith('https://') ? createHttpSyncServer(address) : null;
}
