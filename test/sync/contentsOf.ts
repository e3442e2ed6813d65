import type { Reader } from '../../src/db/sql';
import { SYNCED_TABLES } from '../../src/db/syncedTables';

/** Every row that the mediator made, by table, with a document's bytes in hex. */
export async function contentsOf({ db }: { db: Reader }): Promise<Record<string, object[]>> {
  const contents: Record<string, object[]> = {};
  for (const { name, hasBytes } of SYNCED_TABLES) {
    const stored = await db.all<{ data: string }>(
      `SELECT data ${hasBytes ? ', lower(hex(bytes)) AS bytes' : ''} FROM ${name} ORDER BY id`,
    );
    contents[name] = stored.map(({ data, ...bytes }) => ({ ...JSON.parse(data), ...bytes }));
  }
  return contents;
}
