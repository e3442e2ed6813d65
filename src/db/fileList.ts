import type { CaseFile, DisputeType, FileKind, FileStatus } from '../domain/caseFile';
import { dayOf, timeOf } from '../domain/day';
import { searchWords } from '../domain/fileNumber';
import type { Party } from '../domain/party';
import type { Session } from '../domain/session';
import type { Reader, SqlValue } from './sql';

export interface FileFilter {
  status: FileStatus;
  search: string;
  kind: FileKind | null;
  type: DisputeType | null;
}

export interface ListedFile {
  file: CaseFile;
  parties: Pick<Party, 'role' | 'name'>[];
  nextSession: Pick<Session, 'day' | 'time'> | null;
}

function matching({ search, kind, type }: FileFilter): { sql: string; params: SqlValue[] } {
  const words = searchWords(search);
  const holdsWord =
    ' AND (instr(searchText, ?) OR id IN (SELECT fileId FROM parties WHERE instr(searchName, ?)))';
  return {
    sql: `kind = coalesce(?, kind) AND type = coalesce(?, type)${holdsWord.repeat(words.length)}`,
    params: [kind, type, ...words.flatMap((word) => [word, word])],
  };
}

/** Nearest deadline first, and then the most recently opened, archived or trashed. */
export async function listFiles(
  reader: Reader,
  filter: FileFilter,
  now: Date,
  page: { offset: number; limit: number },
): Promise<ListedFile[]> {
  const { sql, params } = matching(filter);
  const rows = await reader.all<{ listed: string }>(
    `SELECT json_object(
       'file', json(data),
       'parties', (
         SELECT json_group_array(
           json_object('role', data ->> 'role', 'name', data ->> 'name') ORDER BY data ->> 'position')
         FROM parties WHERE fileId = files.id),
       'nextSession', json((
         SELECT json_object('day', day, 'time', time) FROM sessions
         WHERE fileId = files.id AND (day, time) >= (?, ?) ORDER BY day, time LIMIT 1))
     ) AS listed
     FROM files WHERE status = ? AND ${sql}
     ORDER BY runningDeadline IS NULL, runningDeadline, statusSince DESC, id LIMIT ? OFFSET ?`,
    [dayOf(now), timeOf(now), filter.status, ...params, page.limit, page.offset],
  );
  return rows.map(({ listed }) => JSON.parse(listed) as ListedFile);
}

/** How many files match in each tab, so that a search shows where its hits are. */
export async function countFiles(reader: Reader, filter: FileFilter): Promise<Record<FileStatus, number>> {
  const { sql, params } = matching(filter);
  const rows = await reader.all<{ status: FileStatus; count: number }>(
    `SELECT status, count(*) AS count FROM files WHERE ${sql} GROUP BY status`,
    params,
  );
  const counts = { active: 0, archived: 0, trashed: 0 };
  for (const { status, count } of rows) counts[status] = count;
  return counts;
}
