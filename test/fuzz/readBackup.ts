import assert from 'node:assert/strict';
import { BackupError } from '../../src/sync/restoreBackup';
import { openTestApp } from '../support/testApp';
import { restore } from '../sync/backups';
import { contentsOf } from '../sync/contentsOf';

let emptyPhone;

export async function readBackup({ original, damaged }) {
  emptyPhone ??= await openTestApp();
  try {
    await restore(emptyPhone, damaged);
  } catch (error) {
    if (!(error instanceof BackupError)) throw error;
    assert.deepEqual(await emptyPhone.db.all('SELECT id FROM ledger'), []);
    return error.fault;
  }

  // The change was harmless only if it gave exactly what the original gives.
  const witness = await openTestApp();
  await restore(witness, original);
  assert.deepEqual(await contentsOf(emptyPhone), await contentsOf(witness));
  emptyPhone = undefined;
  return 'read';
}
