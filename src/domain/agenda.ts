import type { DisputeType } from './caseFile';
import type { Day } from './day';
import type { Session } from './session';

/** A day that matters to a file: its deadline, or that of a session. */
export interface FileDay {
  fileId: string;
  fileNo: string;
  type: DisputeType;
  day: Day;
}

export type AgendaSession = FileDay & Pick<Session, 'id' | 'time' | 'durationMin' | 'mode' | 'place'>;

/** The running deadlines and the sessions of all files over a stretch of days, each in time order. */
export interface Agenda {
  deadlines: FileDay[];
  sessions: AgendaSession[];
}

export const EMPTY_AGENDA: Agenda = { deadlines: [], sessions: [] };

/** The days that hold anything, in order. */
export function agendaByDay({ deadlines, sessions }: Agenda): Map<Day, Agenda> {
  const days = [...new Set([...deadlines, ...sessions].map(({ day }) => day))].sort();
  const byDay = new Map<Day, Agenda>(days.map((day) => [day, { deadlines: [], sessions: [] }]));
  for (const deadline of deadlines) byDay.get(deadline.day)?.deadlines.push(deadline);
  for (const session of sessions) byDay.get(session.day)?.sessions.push(session);
  return byDay;
}
