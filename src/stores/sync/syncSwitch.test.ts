import { givenFile } from '../../../test/support/testApp';
import { noNetwork } from '../../../test/sync-server/directServer';
import { givenImport, join, rowsOn, statusOf, sync, twoPhones, valuesOf } from '../../../test/sync/phones';
import { files } from '../../db/files';
import { turnSyncOff, turnSyncOffAndErase } from './syncSwitch';

/** Starts a run of four uploads, and calls `turnOff` while the first is on its way. */
async function turnOffDuringLongRun({ first, file }, turnOff) {
  let turningOff;
  await givenImport(first, file.id, new Uint8Array(1_000_000));
  first.services.syncServer.requests = [];
  first.services.syncServer.network = (deliver, method) => {
    if (method === 'PUT') turningOff ??= turnOff(first);
    return deliver();
  };
  await sync(first);
  await turningOff;
  return first.services.syncServer.requests;
}

test("turning off keeps both the phone's data and the server's copy", async () => {
  const { server, first } = await twoPhones();

  await turnSyncOff(first);

  expect(await valuesOf(first, files, 'fileNo')).toEqual(['2027/41']);
  expect(await rowsOn(server)).toHaveLength(3);
});

test("erasing empties the server and keeps the phone's data", async () => {
  const { server, first } = await twoPhones();

  await turnSyncOffAndErase(first);

  expect(await valuesOf(first, files, 'fileNo')).toEqual(['2027/41']);
  expect(await rowsOn(server)).toEqual([]);
});

test('if the copy cannot be erased, sync stays on', async () => {
  const { first } = await twoPhones();
  first.services.syncServer.network = noNetwork;

  await expect(turnSyncOffAndErase(first)).rejects.toThrow('Sunucudaki kopya silinemedi');
  expect(statusOf(first).enabled).toBe(true);
});

test('turning off ends a long run before its next request', async () => {
  expect(await turnOffDuringLongRun(await twoPhones(), turnSyncOff)).toEqual(['GET', 'PUT']);
});

test('erasing waits for the upload in hand, and none follows it', async () => {
  expect(await turnOffDuringLongRun(await twoPhones(), turnSyncOffAndErase)).toEqual([
    'GET',
    'PUT',
    'DELETE',
  ]);
});

test('what was made while sync was off is sent once it is on again', async () => {
  const { first, second } = await twoPhones();
  await turnSyncOff(first);
  await givenFile(first, { fileNo: '2027/50' });

  await join(first);
  await sync(second);

  expect(await valuesOf(second, files, 'fileNo')).toEqual(['2027/41', '2027/50']);
});
