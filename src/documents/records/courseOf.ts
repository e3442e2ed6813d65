import { isAgreement } from '../../content/records/documentSets';
import { isWithdrawal } from '../../content/records/result';
import type { Result } from '../../domain/caseFile';
import type { Day } from '../../domain/day';
import { dayIn } from '../../domain/value';
import { hasAttendance, meetingAt, type Meeting } from './meeting';
import type { RecordSource } from './recordFacts';

/** When a mediation's meetings were held, when it ended, and when its final record is drawn up. */
interface Course {
  meetings: Meeting[];
  /** Those whose participants are there to sign. */
  signingMeetings: Meeting[];
  endDay: Day;
  recordDay: Day;
}

function latestOf(first: Day, ...others: (Day | undefined)[]): Day {
  return others.reduce<Day>((latest, day) => (day && day > latest ? day : latest), first);
}

export function courseOf({ dossier, today, given }: RecordSource, result: Result): Course {
  const { outcome, ground, objectionUpheld } = result;
  const { file, sessions } = dossier;
  const endsAtMeeting = isAgreement(outcome) || ground === 'talksFailed' || ground === 'absence';
  const chosenDay = dayIn(given('recordDate'));
  // Time limits run from a final record's date, so one that is generated again keeps it.
  const keptDay = file.ending?.outcome === outcome ? file.ending.recordDay : today;

  const held = sessions.filter((session) => session.day <= (chosenDay ?? keptDay) || hasAttendance(session));
  const told = held.length === 0 && endsAtMeeting ? [sessions[0]] : held;
  const meetings = told.map((session) => meetingAt(session, dossier));
  const lastMeetingDay = told.at(-1)?.day;

  const lastEventDay = latestOf(
    keptDay,
    lastMeetingDay,
    objectionUpheld ? dayIn(given('rulingDate')) : undefined,
  );
  const recordDay = chosenDay ?? (lastEventDay > keptDay ? latestOf(today, lastEventDay) : keptDay);
  const noticeDay = isWithdrawal(result) ? dayIn(given('withdrawalDate')) : undefined;
  const signedAtLastMeeting = endsAtMeeting || lastMeetingDay === recordDay;

  return {
    meetings,
    // The sides may have been met apart, and an agreement's record needs them all.
    signingMeetings: isAgreement(outcome)
      ? meetings
      : meetings.slice(signedAtLastMeeting ? -1 : meetings.length),
    endDay: (endsAtMeeting ? lastMeetingDay : noticeDay) ?? recordDay,
    recordDay,
  };
}
