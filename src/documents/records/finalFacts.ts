import { UNPAID_GROUNDS } from '../../content/records/grounds';
import { BEFORE_TALKS } from '../../content/records/withdrawal';
import { referencesOn } from '../../content/references';
import { claimsOf } from '../../content/templates/catalogue';
import type { CaseFile, Outcome } from '../../domain/caseFile';
import { deadlineOf, statutoryPeriod } from '../../domain/deadline';
import { sum } from '../../domain/money';
import { choiceValue, dateValue, textValue, type Values } from '../../domain/value';
import { absenceValues, contactAttemptValues } from './absenceValues';
import { claimsValue } from './claimLists';
import { courseOf } from './courseOf';
import { describeMeetings } from './describeAttendance';
import { mayHaveCome, partiesWho, turnoutOf, type Meeting } from './meeting';
import {
  countValue,
  partiesIn,
  partiesValue,
  without,
  type RecordFacts,
  type RecordSource,
} from './recordFacts';
import { recordSigners, signingValues } from './recordSigners';
import { respondentsIn } from './respondentsIn';
import { resultOf } from './resultOf';

/** A meeting that one side missed was no talk, however long it was planned to last. */
function talksValues(file: CaseFile, meetings: readonly Meeting[]): Values {
  const talks = meetings.flatMap((meeting) => (turnoutOf(meeting) === 'bothSides' && meeting.session) || []);
  const [first] = talks;
  return {
    talksMinutes: first && countValue(sum(talks.map(({ durationMin }) => durationMin))),
    processStartDate: first && !file.suitCourt ? dateValue(first.day) : undefined,
    withdrawalStage: first ? undefined : choiceValue(BEFORE_TALKS),
  };
}

function agreeingValues({ dossier: { parties }, given }: RecordSource, meetings: readonly Meeting[]): Values {
  const presumed = parties.length > 2 ? partiesWho(mayHaveCome, meetings) : parties;
  const agreeingParties = given('agreeingParties') ?? partiesValue(presumed);
  return {
    agreeingParties,
    partiesOutside: partiesValue(without(parties, partiesIn(agreeingParties, parties))),
  };
}

function periodValues(file: CaseFile): Values {
  const deadline = deadlineOf(file);
  return {
    statutoryDeadline: deadline ? dateValue(deadline) : undefined,
    grantedWeeks: file.extended ? countValue(statutoryPeriod(file).extensionWeeks) : undefined,
  };
}

function referenceValues(file: CaseFile, outcome: Outcome): Values {
  const partial = outcome === 'partialAgreement' && referencesOn('partialAgreement', file);
  return {
    recordReferences: textValue([referencesOn('finalRecord', file), partial].filter(Boolean).join(' ve ')),
    venueReferences: textValue(referencesOn('venue', file, 'brief')),
  };
}

export function finalFacts(source: RecordSource): RecordFacts {
  const { file } = source.dossier;
  const result = resultOf(source.outcome ?? 'noAgreement', file.kind, source.given);
  const { meetings, signingMeetings, endDay, recordDay } = courseOf(source, result);
  const signers = recordSigners(source, signingMeetings);
  const endingGround = result.ground && choiceValue(result.ground);

  return {
    meetings,
    signers,
    result,
    presumed: {
      ...signingValues(source, signingMeetings, signers),
      ...talksValues(file, meetings),
      ...absenceValues(source, meetings),
      ...agreeingValues(source, meetings),
      ...periodValues(file),
      ...referenceValues(file, result.outcome),
      recordOutcome: choiceValue(result.outcome),
      endingGround,
      unpaidGround: UNPAID_GROUNDS.includes(result.ground) ? endingGround : undefined,
      recordDate: dateValue(recordDay),
      processEndDate: dateValue(endDay),
      attendanceAccount: textValue(describeMeetings(meetings)),
      disputedClaims: claimsValue(claimsOf(file)),
    },
    binding: {
      ...contactAttemptValues(source, meetings, result.ground),
      venueObjector: respondentsIn('venueObjector', source, { oneMustBe: true }),
      withdrawingParty:
        result.ground === 'respondentWithdrew'
          ? respondentsIn('withdrawingParty', source, { oneMustBe: true })
          : undefined,
    },
  };
}
