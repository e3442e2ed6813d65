import { UNPAID_GROUNDS } from '../../content/records/grounds';
import { isWithdrawal } from '../../content/records/result';
import { BEFORE_TALKS } from '../../content/records/withdrawal';
import { referencesOn } from '../../content/references';
import { claimsOf } from '../../content/templates/catalogue';
import type { CaseFile, Outcome, Result } from '../../domain/caseFile';
import { deadlineOf, statutoryPeriod } from '../../domain/deadline';
import {
  choiceValue,
  countValue,
  dateValue,
  dayIn,
  optionIn,
  textValue,
  type Value,
  type Values,
} from '../../domain/value';
import { absenceValues } from './absenceValues';
import { claimsValue } from './claimLists';
import { contactAttemptValues } from './contactAttemptValues';
import { courseOf } from './courseOf';
import { describeMeetings } from './describeAttendance';
import { isSettled, type Meeting } from './meeting';
import { hadTalks, minutesOfTalks } from './minutesOfTalks';
import { partiesOutside } from './partiesOutside';
import { partiesValue, without } from './partyLists';
import type { RecordFacts, RecordSource } from './recordFacts';
import { recordSigners, signingValues } from './recordSigners';
import { respondentsIn } from './respondentsIn';
import { resultOf } from './resultOf';
import { presumedStart } from './startingMeeting';

/** A session's length is not given as the length of talks where nothing shows that there were any. */
function talksValues({ given }: RecordSource, result: Result, meetings: readonly Meeting[]): Values {
  if (!meetings.some(hadTalks)) return { withdrawalStage: choiceValue(BEFORE_TALKS) };

  const leftBeforeTalks = isWithdrawal(result) && optionIn(given('withdrawalStage')) === BEFORE_TALKS;
  const talked = meetings.every(isSettled) && !leftBeforeTalks && result.outcome !== 'lackOfAuthority';
  return talked ? { talksMinutes: countValue(minutesOfTalks(meetings)) } : {};
}

function agreeingValues({ dossier: { parties }, given }: RecordSource, meetings: readonly Meeting[]): Values {
  const outside = partiesOutside(parties, meetings, given('agreeingParties'));
  return { agreeingParties: partiesValue(without(parties, outside)), partiesOutside: partiesValue(outside) };
}

/** An objection is older than the assignment only where it failed, and the mediator was assigned again. */
function rejectedObjection({ dossier, given }: RecordSource): Value | undefined {
  const day = dayIn(given('venueObjectionDate'));
  return day && day < dossier.file.assignmentDate ? dateValue(day) : undefined;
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
      ...talksValues(source, result, meetings),
      ...absenceValues(source, meetings),
      ...agreeingValues(source, meetings),
      ...periodValues(file),
      ...referenceValues(file, result.outcome),
      recordOutcome: choiceValue(result.outcome),
      endingGround,
      unpaidGround: UNPAID_GROUNDS.includes(result.ground) ? endingGround : undefined,
      recordDate: dateValue(recordDay),
      processStartDate: presumedStart(source.dossier, recordDay),
      processEndDate: dateValue(endDay),
      rejectedObjectionDate: rejectedObjection(source),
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
