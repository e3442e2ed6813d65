import type { Turnout } from '../../content/records/conditions';
import type { Dossier } from '../../domain/dossier';
import { hasBothSides, type Party, type Representative } from '../../domain/party';
import type { Attendance, Presence, Session } from '../../domain/session';
import { representedParties, type RepresentedParty } from '../representedParties';
import { attendeeIds } from '../signers';

export const ABSENCES = ['absent', 'excused', 'notReached', 'notInvited'] as const satisfies Presence[];
export type Absence = (typeof ABSENCES)[number];

/** One party's part in one meeting. */
export interface Participation {
  party: Party;
  status: 'present' | Absence | 'unknown';
  inPerson: boolean;
  /** Those who came for it. */
  representatives: Representative[];
  remote: boolean;
  excuse: string;
}

export interface Meeting {
  /** Left out where a document speaks of a meeting that is not in the file yet. */
  session: Session | undefined;
  participations: Participation[];
}

/** A party whose only attendee has since been removed from the file is unknown again. */
function participationOf(
  { party, representatives }: RepresentedParty,
  session: Session | undefined,
): Participation {
  const attendance = session?.attendance[party.id];
  const ids = attendeeIds(party.id, attendance);
  const inPerson = ids.includes(party.id);
  const came = representatives.filter(({ id }) => ids.includes(id));
  const isPresent = inPerson || came.length > 0;
  return {
    party,
    status: isPresent
      ? 'present'
      : (ABSENCES.find((absence) => absence === attendance?.presence) ?? 'unknown'),
    inPerson,
    representatives: came,
    remote:
      isPresent && (session?.mode === 'mixed' ? Boolean(attendance?.remote) : session?.mode === 'remote'),
    excuse: attendance?.excuse ?? '',
  };
}

export function meetingAt(session: Session | undefined, dossier: Dossier): Meeting {
  return {
    session,
    participations: representedParties(dossier).map((entry) => participationOf(entry, session)),
  };
}

/** What to store for those who came for a party; nothing, if nobody is named. */
export function attendanceOf(
  inPerson: boolean,
  representativeIds: string[],
  remote = false,
): Attendance | null {
  const common = { representativeIds, remote, excuse: '' };
  if (representativeIds.length > 0) return { presence: inPerson ? 'both' : 'represented', ...common };
  return inPerson ? { presence: 'inPerson', ...common } : null;
}

export function absenceOf(presence: Absence, excuse = ''): Attendance {
  return { presence, representativeIds: [], remote: false, excuse };
}

/** A record whose attendance is still a dotted blank is a form for the meeting, so it is worded for those to come. */
export function mayHaveCome({ status }: Participation): boolean {
  return status === 'present' || status === 'unknown';
}

/** Each party once. */
export function partiesWho(test: (part: Participation) => boolean, meetings: readonly Meeting[]): Party[] {
  return [
    ...new Set(
      meetings.flatMap(({ participations }) => participations.filter(test).map(({ party }) => party)),
    ),
  ];
}

export function turnoutOf(meeting: Meeting): Turnout {
  const came = partiesWho(mayHaveCome, [meeting]);
  if (hasBothSides(came)) return 'bothSides';
  return came.length > 0 ? 'oneSide' : 'nobody';
}

export function isSettled({ session, participations }: Meeting): boolean {
  return session !== undefined && participations.every(({ status }) => status !== 'unknown');
}

/** Someone came for a company or a public body, and the file does not say who. */
export function lacksOfficer({ party, inPerson }: Participation): boolean {
  return inPerson && party.entityType !== 'person';
}

export function lacksExcuse({ status, excuse }: Participation): boolean {
  return status === 'excused' && !excuse;
}

/** It prints with no dotted blank. */
export function isComplete(meeting: Meeting): boolean {
  return (
    isSettled(meeting) && !meeting.participations.some((part) => lacksOfficer(part) || lacksExcuse(part))
  );
}

export function hasAttendance({ attendance }: Session): boolean {
  return Object.keys(attendance).length > 0;
}
