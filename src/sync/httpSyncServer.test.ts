import { listen } from '../../test/sync-server/listen';
import { record } from '../../test/sync-server/plainClient';
import { startMemoryServer } from '../../test/sync-server/servers';
import { createHttpSyncServer, ServerUnreachableError } from './httpSyncServer';
import { FIRST_CURSOR } from './protocol';

const TOKEN = 'ab'.repeat(32);

let listening;

async function clientOf(starting) {
  listening = await starting;
  return createHttpSyncServer(`${listening.address}/`);
}

afterEach(() => {
  jest.useRealTimers();
  return listening.close();
});

test("a pull gives what was pushed, with the push's cursor and checkpoint", async () => {
  const server = await clientOf(startMemoryServer());

  const { cursor, checkpoint } = await server.push(TOKEN, null, [record()]);

  expect(await server.pull(TOKEN, checkpoint, FIRST_CURSOR)).toEqual({
    records: [record()],
    hasMore: false,
    cursor,
    checkpoint,
  });
});

test('a checkpoint from before the store was erased is refused with 409', async () => {
  const server = await clientOf(startMemoryServer());
  const { checkpoint } = await server.push(TOKEN, null, [record()]);

  await server.erase(TOKEN);

  await expect(server.pull(TOKEN, checkpoint, FIRST_CURSOR)).rejects.toMatchObject({ status: 409 });
});

test.each([
  ['a pull', (server) => server.pull(TOKEN, null, FIRST_CURSOR)],
  ['a push', (server) => server.push(TOKEN, null, [record()])],
  ['an erasure', (server) => server.erase(TOKEN)],
])("a hotel's sign-in page is not taken as the answer to %s", async (_call, call) => {
  const server = await clientOf(listen((_request, response) => response.end('<html>Hoş geldiniz</html>')));

  await expect(call(server)).rejects.toThrow(ServerUnreachableError);
});

test('a call waits 20 seconds and no longer, even for a body that never settles', async () => {
  const server = await clientOf(startMemoryServer());
  jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValueOnce({ ok: true, json: () => new Promise(() => undefined) });
  jest.useFakeTimers();
  const failed = jest.fn();
  const call = server.pull(TOKEN, null, FIRST_CURSOR).catch(failed);

  await jest.advanceTimersByTimeAsync(19_999);
  expect(failed).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  await call;

  expect(failed).toHaveBeenCalledWith(expect.any(ServerUnreachableError));
});
