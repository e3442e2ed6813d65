import type { Dossier } from '../../domain/dossier';
import type { Attendance } from '../../domain/session';
import { representedParties, type RepresentedParty } from '../representedParties';
import { absenceOf, attendanceOf, type Meeting } from './meeting';

interface AttendanceShortcut {
  key: 'asBefore' | 'everyone' | 'representativesOnly' | 'absent' | 'notReached';
  /** By party id. */
  answers: Record<string, Attendance | null>;
}

const idsOf = ({ representatives }: RepresentedParty) => representatives.map(({ id }) => id);

/** A company comes through those who act for it, or else through an officer still to be named. */
function canComeInPerson({ party, representatives }: RepresentedParty): boolean {
  return party.entityType === 'person' || representatives.length === 0;
}

/** The ways to answer in one tap for every party whose attendance is still unknown. */
export function attendanceShortcuts(
  { session, participations }: Meeting,
  dossier: Dossier,
): AttendanceShortcut[] {
  const unknownIds = new Set(
    participations.flatMap(({ party, status }) => (status === 'unknown' ? party.id : [])),
  );
  const rest = representedParties(dossier).filter(({ party }) => unknownIds.has(party.id));
  if (!session || rest.length === 0) return [];

  const before = dossier.sessions[dossier.sessions.indexOf(session) - 1]?.attendance ?? {};
  const shortcut = (
    key: AttendanceShortcut['key'],
    answer: (entry: RepresentedParty) => Attendance | null,
  ) => ({
    key,
    answers: Object.fromEntries(rest.map((entry) => [entry.party.id, answer(entry)])),
  });

  return [
    rest.every(({ party }) => before[party.id]) &&
      shortcut('asBefore', ({ party }) => before[party.id] ?? null),
    shortcut('everyone', (entry) => attendanceOf(canComeInPerson(entry), idsOf(entry))),
    rest.some((entry) => canComeInPerson(entry) && idsOf(entry).length > 0) &&
      shortcut('representativesOnly', (entry) => attendanceOf(idsOf(entry).length === 0, idsOf(entry))),
    shortcut('absent', () => absenceOf('absent')),
    shortcut('notReached', () => absenceOf('notReached')),
  ].filter((offered) => offered !== false);
}
