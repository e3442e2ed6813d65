import {
  ServerRefusal,
  type Checkpoint,
  type Page,
  type Receipt,
  type SyncRecord,
} from '../src/sync/protocol';

export interface Caller {
  tokenHash: string;
  checkpoint: Checkpoint;
}

/** Keeps one store of records for each token. */
export interface RecordStorage {
  /** The records received after `since`, in milliseconds, in their order of receipt. */
  read(caller: Caller, since: number): Promise<Page>;
  /** All or nothing. The later `updatedAt` wins, and in a tie the greater payload, whichever came first. */
  write(caller: Caller, records: SyncRecord[]): Promise<Receipt>;
  erase(tokenHash: string): Promise<void>;
  /** Throws when the records cannot be reached. */
  check(): Promise<void>;
}

export function unknownCheckpoint(): ServerRefusal {
  return new ServerRefusal(
    409,
    'This store does not know that checkpoint. Read it from the start, and send what it lacks.',
  );
}

export function storeFull(limitBytes: number): ServerRefusal {
  return new ServerRefusal(413, `A store holds at most ${limitBytes} bytes.`);
}
