import { z } from 'zod';
import type { Instant } from '../domain/row';

// What the phone and the server say to each other. docs/server.md describes it in full.

/** The payload is base64. */
export const recordSchema = z.object({
  table: z.string(),
  id: z.string(),
  updatedAt: z.string(),
  payload: z.string(),
});

export type SyncRecord = z.infer<typeof recordSchema>;

/** The cursor of a store that has received nothing. */
export const FIRST_CURSOR: Instant = new Date(0).toISOString();

export const CHECKPOINT_HEADER = 'Sync-Checkpoint';

/**
 * A random name for a store's latest upload, or null before the first. A phone sends back the last one that it saw.
 * A server that does not know it has been emptied, or restored from an older dump, and answers 409.
 */
export type Checkpoint = string | null;

export interface Page {
  records: SyncRecord[];
  cursor: Instant;
  hasMore: boolean;
  checkpoint: Checkpoint;
}

/** A phone that had read up to `previousCursor` can move on to `cursor`, and not download its own upload. */
export interface Receipt {
  previousCursor: Instant;
  cursor: Instant;
  checkpoint: Checkpoint;
}

/** The server's answer to a request that it will not carry out. */
export class ServerRefusal extends Error {
  constructor(
    readonly status: number,
    reason: string,
  ) {
    super(reason);
  }
}

export interface SyncServer {
  pull(token: string, checkpoint: Checkpoint, since: Instant): Promise<Page>;
  push(token: string, checkpoint: Checkpoint, records: SyncRecord[]): Promise<Receipt>;
  erase(token: string): Promise<void>;
}
