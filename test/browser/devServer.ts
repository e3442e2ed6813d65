import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** What `npm run dev` starts, on a port of its own and without watching files. */
export async function startDevServer(): Promise<{ url: string; stop(): Promise<unknown> }> {
  const port = await freePort();
  const expo = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', 'dev', '--port', String(port)],
    {
      env: { ...process.env, NODE_ENV: 'development', CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  const ended = once(expo, 'exit');

  let output = '';
  await new Promise<void>((resolve, reject) => {
    expo.stderr.on('data', (text) => (output += text));
    expo.stdout.on('data', (text) => String(text).includes('Waiting on') && resolve());
    void ended.then(() => reject(new Error(`The dev server ended: ${output}`)));
  });
  return {
    url: `http://localhost:${port}`,
    stop() {
      expo.kill();
      return ended;
    },
  };
}
