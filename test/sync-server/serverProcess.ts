import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Runs what `npm run server` runs, on a free loopback port. */
export function spawnServer(settings: Record<string, string>) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/main.ts'], {
    env: { NODE_ENV: 'production', HOST: '127.0.0.1', PORT: '0', ...settings },
  });
  let log = '';
  child.stdout.on('data', (chunk) => (log += chunk));
  child.stderr.on('data', (chunk) => (log += chunk));
  const exitCode = once(child, 'close').then(([code]) => code as number | null);
  const firstWords = Promise.race([once(child.stdout, 'data'), exitCode]);

  return {
    exitCode,
    log: () => log,
    async address(): Promise<string> {
      await firstWords;
      const port = /Listening on port (\d+)/.exec(log)?.[1];
      if (!port) throw new Error(log);
      return `http://127.0.0.1:${port}`;
    },
    stop() {
      child.kill('SIGTERM');
      return exitCode;
    },
  };
}
