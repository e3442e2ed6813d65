import type { ClockTime, Day } from './day';
import type { FileRow } from './row';

export const SESSION_MODES = ['inPerson', 'remote', 'mixed'] as const;
export type SessionMode = (typeof SESSION_MODES)[number];

export const PRESENCES = [
  'inPerson',
  'represented',
  'both',
  'excused',
  'absent',
  'notReached',
  'notInvited',
] as const;
export type Presence = (typeof PRESENCES)[number];

/** How one party took part in one session. */
export interface Attendance {
  presence: Presence;
  /** Which of the party's representatives came. */
  representativeIds: string[];
  /** Joined by teleconference. */
  remote: boolean;
  excuse: string;
}

export interface Session extends FileRow {
  /** The day and time that the parties were told. They stay the same when the phone changes zone. */
  day: Day;
  time: ClockTime;
  durationMin: number;
  mode: SessionMode;
  place: string;
  /** For the mediator alone; never printed. */
  note: string;
  /** By party id. Empty until a record asks for it. */
  attendance: Record<string, Attendance>;
}
