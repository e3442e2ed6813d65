import { randomBytes } from 'node:crypto';
import { Client } from 'pg';

const ADMIN_URL = process.env.TEST_DATABASE_URL ?? 'postgres://postgres@127.0.0.1:5432/postgres';

export async function queryOnce(url: string, sql: string): Promise<Record<string, unknown>[]> {
  const client = new Client(url);
  await client.connect();
  try {
    return (await client.query(sql)).rows;
  } finally {
    await client.end();
  }
}

/** An empty PostgreSQL database of the caller's own. */
export async function createScratchDatabase(): Promise<{ url: string; drop(): Promise<unknown> }> {
  const name = `mutabik_test_${randomBytes(6).toString('hex')}`;
  await queryOnce(ADMIN_URL, `CREATE DATABASE ${name}`).catch((cause: unknown) => {
    throw new Error('This needs PostgreSQL. Start it, or give its address in TEST_DATABASE_URL.', { cause });
  });
  const url = new URL(ADMIN_URL);
  url.pathname = name;
  return { url: url.href, drop: () => queryOnce(ADMIN_URL, `DROP DATABASE ${name}`) };
}
