import { createApp } from '../../server/app';
import { migrate } from '../../server/migrate';
import { openPool } from '../../server/pool';
import { createPostgresStorage } from '../../server/postgresStorage';
import { listen, type Listening } from './listen';
import { createMemoryStorage } from './memoryStorage';
import { createScratchDatabase } from './scratchDatabase';

interface Limits {
  storeBytes?: number;
  requestsPerMinute?: number;
}

export function startMemoryServer({ storeBytes, requestsPerMinute }: Limits = {}): Promise<Listening> {
  return listen(createApp(createMemoryStorage({ storeBytes }), requestsPerMinute));
}

export async function startPostgresServer({ storeBytes, requestsPerMinute }: Limits = {}): Promise<
  Listening & { databaseUrl: string }
> {
  const database = await createScratchDatabase();
  const pool = openPool(database.url);
  await migrate(pool);
  const server = await listen(createApp(createPostgresStorage(pool, storeBytes), requestsPerMinute));
  return {
    address: server.address,
    databaseUrl: database.url,
    async close() {
      await server.close();
      await pool.end();
      await database.drop();
    },
  };
}

/** The contract suite runs on each of these. */
export const SERVERS = [
  { name: 'the server on PostgreSQL', start: startPostgresServer },
  { name: 'the in-memory stand-in', start: startMemoryServer },
];
