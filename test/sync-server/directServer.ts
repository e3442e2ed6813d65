import type { RecordStorage } from '../../server/recordStorage';
import { ServerUnreachableError } from '../../src/sync/httpSyncServer';
import type { SyncRecord, SyncServer } from '../../src/sync/protocol';
import { createMemoryStorage } from './memoryStorage';

type Method = 'GET' | 'PUT' | 'DELETE';

/** What lies between a phone and the server. `deliver` hands the request over and gives the answer. */
type Network = <T>(deliver: () => Promise<T>, method: Method) => Promise<T>;

export const workingNetwork: Network = (deliver) => deliver();
export const noNetwork: Network = () => Promise.reject(new ServerUnreachableError());

export function networkLostAfter(requests: number): Network {
  let made = 0;
  return (deliver, method) => {
    made += 1;
    return made <= requests ? deliver() : noNetwork(deliver, method);
  };
}

interface DirectServer extends SyncServer {
  network: Network;
  requests: Method[];
  uploaded: SyncRecord[];
}

/** One phone's line to the in-memory stand-in, without HTTP. */
export function createDirectServer(storage: RecordStorage = createMemoryStorage()): DirectServer {
  function request<T>(method: Method, deliver: () => Promise<T>): Promise<T> {
    server.requests.push(method);
    return server.network(deliver, method);
  }

  const server: DirectServer = {
    network: workingNetwork,
    requests: [],
    uploaded: [],
    pull: (tokenHash, checkpoint, since) =>
      request('GET', () => storage.read({ tokenHash, checkpoint }, Date.parse(since))),
    push(tokenHash, checkpoint, records) {
      server.uploaded.push(...records);
      return request('PUT', () => storage.write({ tokenHash, checkpoint }, records));
    },
    erase: (tokenHash) => request('DELETE', () => storage.erase(tokenHash)),
  };
  return server;
}
