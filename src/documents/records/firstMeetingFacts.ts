import { enforceabilityRuleOf } from '../../content/enforceability';
import { referencesOn } from '../../content/references';
import type { CaseFile } from '../../domain/caseFile';
import { choiceValue, dateValue, textValue } from '../../domain/value';
import { describeAttendance } from './describeAttendance';
import { meetingAt, partiesWho, turnoutOf, type Participation } from './meeting';
import { partiesValue } from './partyLists';
import type { RecordFacts, RecordSource } from './recordFacts';
import { recordSigners, signingValues } from './recordSigners';
import { respondentsIn } from './respondentsIn';
import { startingMeeting } from './startingMeeting';

/** The most that signatures alone can do for an agreement in this file. */
function bestEnforceability(file: CaseFile) {
  return enforceabilityRuleOf({
    file,
    everyPartySigns: true,
    everyPartysLawyerSigns: true,
    international: false,
    conveysLand: 'no',
    property: 'land',
    suitPending: false,
    mediatorCity: '',
  });
}

const cameWithLawyer = ({ representatives }: Participation) =>
  representatives.some(({ kind }) => kind === 'lawyer');

/** For the information record and the first session's record. */
export function firstMeetingFacts(source: RecordSource): RecordFacts {
  const { dossier, today, given } = source;
  const { file, sessions } = dossier;
  const first = (file.kind === 'voluntary' && startingMeeting(dossier)) || sessions[0];
  const second = first && sessions[sessions.indexOf(first) + 1];
  const meeting = meetingAt(first, dossier);
  const signers = recordSigners(source, [meeting]);
  const recordDate = given('recordDate') ?? dateValue(first?.day ?? today);

  return {
    meetings: [meeting],
    signers,
    presumed: {
      ...signingValues(source, [meeting], signers),
      recordDate,
      // During a suit the process starts when the court is told, and the file does not know that day (6325 md. 16/1).
      processStartDate: file.suitCourt ? undefined : recordDate,
      nextMeetingDate: second && dateValue(second.day),
      attendanceAccount: textValue(describeAttendance(meeting)),
      turnout: choiceValue(turnoutOf(meeting)),
      partiesWithLawyers: partiesValue(partiesWho(cameWithLawyer, [meeting])),
      enforceabilityRule: choiceValue(bestEnforceability(file)),
      feeReferences: textValue(referencesOn('fee', file, 'brief')),
      recordReferences: textValue(referencesOn('information', file)),
    },
    binding: { venueObjector: respondentsIn('venueObjector', source) },
  };
}
