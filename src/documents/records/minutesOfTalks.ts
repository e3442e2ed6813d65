import { sum } from '../../domain/money';
import { mayHaveCome, turnoutOf, type Meeting } from './meeting';

/** A meeting that one side missed was no talk. One that was held with a side apart was (6325 md. 8). */
export function hadTalks(meeting: Meeting): boolean {
  const invited = meeting.participations.filter(({ status }) => status !== 'notInvited');
  return turnoutOf(meeting) === 'bothSides' || invited.every(mayHaveCome);
}

export function minutesOfTalks(meetings: readonly Meeting[]): number {
  return sum(meetings.filter(hadTalks).map(({ session }) => session?.durationMin ?? 0));
}
