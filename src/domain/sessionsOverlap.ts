import { addMinutes } from 'date-fns/addMinutes';
import { toDate } from './day';
import type { Session } from './session';

export type SessionSlot = Pick<Session, 'day' | 'time' | 'durationMin'>;

export function endOf({ day, time, durationMin }: SessionSlot): Date {
  return addMinutes(toDate(day, time), durationMin);
}

/** One session may begin in the minute in which another ends. */
export function sessionsOverlap(a: SessionSlot, b: SessionSlot): boolean {
  return toDate(a.day, a.time) < endOf(b) && toDate(b.day, b.time) < endOf(a);
}
