import { belongsToKind, type RecordType } from '../../content/records/documentSets';
import { RECORD_WARNINGS as WARNINGS } from '../../content/records/recordWarnings';
import { ministryPays } from '../../content/records/result';
import { placeholderOf } from '../../content/templates/catalogue';
import { formatDay } from '../../domain/day';
import { dayIn } from '../../domain/value';
import { partiesNotBound } from '../agreement/enforceabilityFacts';
import type { Finding } from '../checks/finding';
import { neverCame } from './absentees';
import { checkFinalRecord, type Fault } from './checkFinalRecord';
import {
  isSettled,
  lacksExcuse,
  lacksOfficer,
  partiesWho,
  turnoutOf,
  type Meeting,
  type Participation,
} from './meeting';
import { namesOf, without } from './partyLists';
import type { RenderedRecord } from './renderRecord';

/** What a document tells of as having happened. */
const PAST_DATE_KEYS = [
  'processStartDate',
  'processEndDate',
  'withdrawalDate',
  'venueObjectionDate',
  'rulingDate',
  'finalRecordDate',
  'receiptDate',
];

const COMMISSION_SIZE = 3;

/** The body's own lawyer may be the third member. */
function lacksCommission({ party, status, representatives }: Participation): boolean {
  return (
    party.entityType === 'publicBody' && status === 'present' && representatives.length < COMMISSION_SIZE
  );
}

function attendanceFaults(meeting: Meeting): Fault[] {
  const { session, participations } = meeting;
  if (!session) return [WARNINGS.noSession];
  if (!isSettled(meeting)) return [WARNINGS.attendanceUnknown(formatDay(session.day))];

  const present = participations.filter(({ status }) => status === 'present');
  const allInTheRoom = present.length > 0 && !present.some(({ remote }) => remote);
  return [session.mode === 'mixed' && allInTheRoom && WARNINGS.nobodyRemote(formatDay(session.day))];
}

/** Signers who were confirmed before the meeting stay when attendance is entered after it. */
function signerFaults({ meetings, signers }: RenderedRecord): Fault[] {
  const absentees = neverCame(meetings);
  const signing = namesOf(without(absentees, partiesNotBound(absentees, signers)));
  return [signing && WARNINGS.absenteeSigns(signing)];
}

function commonFaults({ type, source, meetings, values, valueOf }: RenderedRecord): Fault[] {
  const { file } = source.dossier;
  const recordDay = dayIn(valueOf('recordDate')) ?? source.today;
  const isLater = (day = '') => day > recordDay;
  const firstMeetingDay = meetings[0]?.session?.day;
  const unnamed = namesOf(partiesWho(lacksOfficer, meetings));
  const vaguelyExcused = namesOf(partiesWho(lacksExcuse, meetings));
  const shortHanded = namesOf(partiesWho(lacksCommission, meetings));
  return [
    ...meetings.flatMap(attendanceFaults),
    unnamed && WARNINGS.officerUnnamed(unnamed),
    vaguelyExcused && WARNINGS.excuseUnknown(vaguelyExcused),
    shortHanded && WARNINGS.commissionShort(shortHanded),
    type !== 'invitationLetter' && isLater(meetings.at(-1)?.session?.day) && WARNINGS.meetingAfterRecord,
    ...PAST_DATE_KEYS.map(
      (key) => isLater(dayIn(values[key])) && WARNINGS.laterThanRecord(placeholderOf(key).label),
    ),
    firstMeetingDay && (dayIn(values.venueObjectionDate) ?? '') > firstMeetingDay && WARNINGS.lateObjection,
    file.kind === 'precondition' && !file.bureau && WARNINGS.bureauUnknown,
  ];
}

const OWN_FAULTS: Partial<Record<RecordType, (record: RenderedRecord) => Fault[]>> = {
  informationRecord: ({ meetings }) =>
    meetings.map((meeting) => turnoutOf(meeting) !== 'bothSides' && WARNINGS.notStarted),
  invitationLetter({ meetings, source }) {
    const session = meetings[0]?.session;
    if (!session) return [];
    return [
      session.day < source.today && WARNINGS.meetingPassed(formatDay(session.day)),
      session.mode !== 'remote' && !session.place && WARNINGS.placeUnknown,
    ];
  },
  finalRecord: checkFinalRecord,
  receiptCoverLetter: ({ result, source }) => [
    result
      ? !ministryPays(result, source.dossier.file) && WARNINGS.ministryDoesNotPay
      : WARNINGS.noFinalRecord,
  ],
};

function faultsOf(record: RenderedRecord): Fault[] {
  const { type, source } = record;
  if (!belongsToKind(source.dossier.file.kind, type, source.outcome)) return [WARNINGS.otherKind];
  return [...commonFaults(record), ...signerFaults(record), ...(OWN_FAULTS[type]?.(record) ?? [])];
}

/** What a judge would find missing or contradictory. */
export function checkRecord(record: RenderedRecord): Finding[] {
  return faultsOf(record).flatMap((message): Finding[] =>
    message ? [{ level: 'warning', id: 'record', message, article: '', clauseId: null }] : [],
  );
}
