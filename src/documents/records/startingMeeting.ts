import type { Day } from '../../domain/day';
import type { Dossier } from '../../domain/dossier';
import type { Session } from '../../domain/session';
import { dateValue, type Value } from '../../domain/value';
import { meetingAt, turnoutOf } from './meeting';

/** A voluntary process starts at the first meeting that both sides come to (6325 md. 16/1). */
export function startingMeeting(dossier: Dossier): Session | undefined {
  return dossier.sessions.find((session) => turnoutOf(meetingAt(session, dossier)) === 'bothSides');
}

/** During a suit it starts when the court is told, and the file does not know that day. */
export function presumedStart(dossier: Dossier, today: Day): Value | undefined {
  const day = startingMeeting(dossier)?.day;
  return day && day <= today && !dossier.file.suitCourt ? dateValue(day) : undefined;
}
