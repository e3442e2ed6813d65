import { REINSTATEMENT_TERMS } from '../../content/checks/labourTraps';
import { isAgreement } from '../../content/records/documentSets';
import { RECORD_WARNINGS as WARNINGS } from '../../content/records/recordWarnings';
import { reachByParty } from '../../domain/contacts/reach';
import { formatDay } from '../../domain/day';
import { deadlineOf } from '../../domain/deadline';
import { hasBothSides } from '../../domain/party';
import { joinWithAnd } from '../../domain/turkishText';
import { dayIn } from '../../domain/value';
import { absentFromTheStart, neverInvited } from './absentees';
import { claimsIn, isAmong } from './claimLists';
import { mayHaveCome, partiesWho } from './meeting';
import { namesOf, partiesIn, without } from './partyLists';
import type { RenderedRecord } from './renderRecord';

/** A warning's sentence, or something empty where there is nothing to warn of. */
export type Fault = string | false | undefined;

/** Without all three, an agreement to reinstate counts as no agreement (4857 md. 21). */
export const REINSTATEMENT_KEYS = ['restartDate', 'idlePeriodPay', 'nonRestartCompensation'];

function periodFaults({ source, result, valueOf }: RenderedRecord): Fault[] {
  const { file } = source.dossier;
  const endDay = dayIn(valueOf('processEndDate')) ?? source.today;
  const deadline = deadlineOf(file);
  if (endDay < file.assignmentDate) return [WARNINGS.beforeAssignment];
  if (file.kind === 'voluntary' || !deadline || result?.outcome === 'lackOfAuthority') return [];

  return result?.ground === 'periodOver'
    ? [endDay < deadline && WARNINGS.periodRunning(formatDay(deadline))]
    : [endDay > deadline && WARNINGS.afterDeadline(formatDay(deadline))];
}

/** Where the result that the mediator chose contradicts who came. */
function groundFaults({ source, result, meetings, values }: RenderedRecord): Fault[] {
  const { file, parties } = source.dossier;
  const present = partiesWho(({ status }) => status === 'present', meetings);
  const unreachedYetPresent = namesOf(partiesIn(values.unreachedParties, present));
  const respondentWithdrew = partiesIn(values.withdrawingParty, parties).some(
    ({ role }) => role === 'respondent',
  );
  return [
    result?.ground === 'talksFailed' &&
      !hasBothSides(partiesWho(mayHaveCome, meetings)) &&
      WARNINGS.sidesNeverCame,
    result?.ground === 'absence' && absentFromTheStart(meetings).length === 0 && WARNINGS.nobodyAbsent,
    unreachedYetPresent && WARNINGS.unreachedAttended(unreachedYetPresent),
    result?.outcome === 'withdrawal' &&
      file.kind === 'precondition' &&
      respondentWithdrew &&
      WARNINGS.respondentWithdrew,
  ];
}

/** Where the record contradicts the contact log. Only an invitation that arrived can bring the sanction for absence. */
function contactFaults({ source: { dossier }, meetings, values }: RenderedRecord): Fault[] {
  const reach = reachByParty(dossier);
  const missed = dossier.parties.filter(({ id }) => reach.get(id) === 'notReached');
  const reached = without(
    dossier.parties.filter(({ id }) => reach.has(id)),
    missed,
  );
  const unreachedYetLogged = namesOf(partiesIn(values.unreachedParties, reached));
  const absentYetMissed = namesOf(absentFromTheStart(meetings).filter((party) => missed.includes(party)));
  return [
    unreachedYetLogged && WARNINGS.unreachedYetLogged(unreachedYetLogged),
    absentYetMissed && WARNINGS.absentYetMissed(absentYetMissed),
  ];
}

function partialFaults({ result, valueOf }: RenderedRecord): Fault[] {
  if (result?.outcome !== 'partialAgreement') return [];
  const settled = claimsIn(valueOf('settledClaims'));
  const open = claimsIn(valueOf('openMatters'));
  const undecided = joinWithAnd(
    claimsIn(valueOf('disputedClaims')).filter((claim) => !isAmong([...settled, ...open], claim)),
  );
  const onBoth = joinWithAnd(settled.filter((claim) => isAmong(open, claim)));
  return [undecided && WARNINGS.claimsUndecided(undecided), onBoth && WARNINGS.claimsOnBothLists(onBoth)];
}

function agreementFaults({ source, result, meetings, values }: RenderedRecord): Fault[] {
  if (!isAgreement(result?.outcome)) return [];
  const { dossier, known = {} } = source;
  const agreeing = values.agreeingParties
    ? partiesIn(values.agreeingParties, dossier.parties)
    : dossier.parties;
  const absentees = namesOf(without(agreeing, partiesWho(mayHaveCome, meetings)));

  const here = claimsIn(values.fullyAgreedClaims ?? values.settledClaims);
  const inAgreement = claimsIn(known.fullyAgreedClaims ?? known.settledClaims);
  const isSameScope =
    here.length === inAgreement.length && here.every((claim) => isAmong(inAgreement, claim));
  const reinstates = dossier.file.type === 'labour' && dossier.file.subTopics.includes('reinstatement');

  return [
    !hasBothSides(agreeing) && WARNINGS.agreedOnOneSide,
    absentees && WARNINGS.agreedWithoutAttending(absentees),
    inAgreement.length > 0 && !isSameScope && WARNINGS.scopeDiffers,
    reinstates &&
      !REINSTATEMENT_KEYS.every((key) => known[key]) &&
      `${WARNINGS.reinstatementUnsettled} ${REINSTATEMENT_TERMS.rule}`,
  ];
}

export function checkFinalRecord(record: RenderedRecord): Fault[] {
  const { file } = record.source.dossier;
  const uninvited = namesOf(neverInvited(record.meetings));
  return [
    uninvited && WARNINGS.neverInvited(uninvited),
    ...groundFaults(record),
    ...contactFaults(record),
    ...partialFaults(record),
    ...agreementFaults(record),
    ...periodFaults(record),
    (dayIn(record.valueOf('recordDate')) ?? '') > record.source.today && WARNINGS.endsLater,
    file.kind === 'precondition' && !file.applicationDate && WARNINGS.applicationDateUnknown,
  ];
}
