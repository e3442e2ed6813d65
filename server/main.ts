import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createApp } from './app';
import { createHttpServer } from './createHttpServer';
import { migrate } from './migrate';
import { openPool } from './pool';
import { createPostgresStorage } from './postgresStorage';
import { readSettings } from './settings';

const SHUTDOWN_GRACE_MS = 20_000;

async function finishRequests(server: Server): Promise<void> {
  server.close();
  // `close` ends only the connections that are idle now. The others would be kept alive after their answer.
  setInterval(() => server.closeIdleConnections(), 100).unref();
  setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE_MS).unref();
  await once(server, 'close');
}

async function main(): Promise<void> {
  const settings = readSettings(process.env);
  const pool = openPool(settings.DATABASE_URL);
  try {
    await migrate(pool);
    const app = createApp(createPostgresStorage(pool, settings.STORE_BYTES), settings.REQUESTS_PER_MINUTE);
    // The listeners stay, because npm passes a signal on and so it can come twice.
    const stopSignal = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
    const server = createHttpServer(app).listen(settings.PORT, settings.HOST);
    await once(server, 'listening');
    console.log(`Listening on port ${(server.address() as AddressInfo).port}`);

    await stopSignal;
    await finishRequests(server);
  } finally {
    await pool.end();
  }
}

main().catch((error: NodeJS.ErrnoException) => {
  // When every address of a host refuses the connection, Node's error has a code and no message.
  console.error(`The server could not run: ${error.message || error.code}`);
  process.exitCode = 1;
});
