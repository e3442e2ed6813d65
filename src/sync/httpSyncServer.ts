import { z } from 'zod';
import { CHECKPOINT_HEADER, recordSchema, ServerRefusal, type Checkpoint, type SyncServer } from './protocol';

const TIMEOUT_MS = 20_000;

/** No answer in time, or one that is not the server's, such as a hotel's sign-in page. */
export class ServerUnreachableError extends Error {}

const pageSchema = z.object({ records: z.array(recordSchema), cursor: z.string(), hasMore: z.boolean() });

const receiptSchema = z.object({ previousCursor: z.string(), cursor: z.string() });

interface Call {
  method: string;
  token: string;
  checkpoint?: Checkpoint;
  body?: string;
}

/** Aborting is not enough: on Android, Expo's fetch never settles the reading of a body that breaks off. */
function withTimeout<T>(work: (signal: AbortSignal) => Promise<T>): Promise<T> {
  const controller = new AbortController();
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      controller.abort();
      reject(new Error('The call timed out'));
    }, TIMEOUT_MS);
    work(controller.signal)
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
}

async function call<T>(
  url: string,
  { method, token, checkpoint, body }: Call,
  read: (response: Response) => Promise<T>,
): Promise<T> {
  const headers = {
    Authorization: `Bearer ${token}`,
    ...(body && { 'Content-Type': 'application/json' }),
    ...(checkpoint && { [CHECKPOINT_HEADER]: checkpoint }),
  };
  try {
    return await withTimeout(async (signal) => {
      const response = await fetch(url, { method, headers, body, signal });
      if (!response.ok) throw new ServerRefusal(response.status, await response.text());
      return read(response);
    });
  } catch (cause) {
    throw cause instanceof ServerRefusal
      ? cause
      : new ServerUnreachableError('No answer from the server', { cause });
  }
}

function readAs<T>(schema: z.ZodType<T>) {
  return async (response: Response) => ({
    ...schema.parse(await response.json()),
    checkpoint: response.headers.get(CHECKPOINT_HEADER),
  });
}

async function expectNoContent({ status }: Response): Promise<void> {
  if (status !== 204) throw new Error(`Expected 204 and got ${status}`);
}

export function createHttpSyncServer(address: string): SyncServer {
  const url = `${address.replace(/\/$/, '')}/sync`;
  return {
    pull: (token, checkpoint, since) =>
      call(
        `${url}?since=${encodeURIComponent(since)}`,
        { method: 'GET', token, checkpoint },
        readAs(pageSchema),
      ),
    push: (token, checkpoint, records) =>
      call(
        url,
        { method: 'PUT', token, checkpoint, body: JSON.stringify({ records }) },
        readAs(receiptSchema),
      ),
    erase: (token) => call(url, { method: 'DELETE', token }, expectNoContent),
  };
}
