import type { Day } from '../domain/day';
import type { Session } from '../domain/session';
import type { Reader } from './sql';
import { selectRows, type Table } from './table';

export const sessions: Table<Session> = {
  name: 'sessions',
  indexColumns: ({ fileId, day, time }) => ({ fileId, day, time }),
};

export function listSessions(reader: Reader, fileId: string): Promise<Session[]> {
  return selectRows(reader, sessions, 'WHERE fileId = ? ORDER BY day, time', [fileId]);
}

export async function countSessionsOn(reader: Reader, day: Day): Promise<number> {
  const [row] = await reader.all<{ count: number }>(
    `SELECT count(*) AS count FROM sessions JOIN files ON files.id = fileId WHERE day = ? AND status <> 'trashed'`,
    [day],
  );
  return row?.count ?? 0;
}
