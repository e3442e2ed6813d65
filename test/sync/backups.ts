import type { AppCore } from '../../src/stores/appCore';
import { deriveKeys } from '../../src/sync/keys';
import { restoreBackup } from '../../src/sync/restoreBackup';
import { writeBackup } from '../../src/sync/writeBackup';
import { CODE } from './codes';
import { pickedFile } from '../support/memoryFileExchange';

export async function backupOf({ db, services: { random, clock } }: AppCore): Promise<Buffer> {
  const stretches: Uint8Array[] = [];
  await writeBackup({ db, keys: deriveKeys(CODE), random, now: clock.now() }, (bytes) =>
    stretches.push(bytes),
  );
  return Buffer.concat(stretches);
}

export function restore({ db, services }: AppCore, backup: Uint8Array, code = CODE): Promise<number> {
  return restoreBackup({ db, keys: deriveKeys(code), now: services.clock.now() }, pickedFile(backup));
}
