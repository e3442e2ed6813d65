import type { Agenda, AgendaSession, FileDay } from '../domain/agenda';
import type { Day } from '../domain/day';
import { files } from './files';
import { sessions } from './sessions';
import type { Reader } from './sql';

export const AGENDA_TABLES = [files, sessions];

const LAST_DAY = '9999-12-31';
const NO_LIMIT = -1;
const FILE_COLUMNS = `files.id AS fileId, files.data ->> 'fileNo' AS fileNo, type`;

/** From `from` to `to`, both included. A trashed file has nothing in it, and an archived or ended one no deadline. */
export async function readAgenda(reader: Reader, from: Day, to: Day = LAST_DAY): Promise<Agenda> {
  return {
    deadlines: await listDeadlines(reader, { from, to }),
    sessions: await reader.all<AgendaSession>(
      `SELECT ${FILE_COLUMNS}, sessions.id, day, time, sessions.data ->> 'durationMin' AS durationMin,
         sessions.data ->> 'mode' AS mode, sessions.data ->> 'place' AS place
       FROM sessions JOIN files ON files.id = sessions.fileId
       WHERE day BETWEEN ? AND ? AND status <> 'trashed' ORDER BY day, time, fileNoKey`,
      [from, to],
    ),
  };
}

export function listDeadlines(
  reader: Reader,
  { from, to = LAST_DAY, limit = NO_LIMIT }: { from: Day; to?: Day; limit?: number },
): Promise<FileDay[]> {
  return reader.all<FileDay>(
    `SELECT ${FILE_COLUMNS}, runningDeadline AS day FROM files
     WHERE runningDeadline BETWEEN ? AND ? ORDER BY runningDeadline, fileNoKey LIMIT ?`,
    [from, to, limit],
  );
}
