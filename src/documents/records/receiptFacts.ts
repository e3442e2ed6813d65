import { isAgreement } from '../../content/records/documentSets';
import { TO_THE_BUREAU } from '../../content/records/receipt';
import { resultName, type Result } from '../../content/records/recordWords';
import { referencesOn } from '../../content/references';
import { lowerTr } from '../../domain/turkishText';
import { choiceValue, dateValue, textValue, type Value } from '../../domain/value';
import { neverReached } from './absenceValues';
import { isSettled, meetingAt } from './meeting';
import { countValue, partiesIn, without, type RecordFacts, type RecordSource } from './recordFacts';
import { mediatorAlone } from './recordSigners';
import { resultOf } from './resultOf';

/** The fee rises with each party reached (Tarife 5/5), so nobody counts as reached unless the mediator has said so. */
function reachedCount({ dossier, given }: RecordSource, result: Result | undefined): Value | undefined {
  const meetings = dossier.sessions.map((session) => meetingAt(session, dossier)).filter(isSettled);
  if (meetings.length === 0) return undefined;

  const named = result?.ground === 'notReached' ? partiesIn(given('unreachedParties'), dossier.parties) : [];
  return countValue(without(dossier.parties, [...neverReached(meetings), ...named]).length);
}

export function receiptFacts(source: RecordSource): RecordFacts {
  const { file, parties } = source.dossier;
  const ending = file.ending ?? undefined;
  const result = ending && resultOf(ending.outcome, file.kind, source.given);
  const consumersShareOnly = isAgreement(ending?.outcome) && file.type === 'consumer';

  return {
    meetings: [],
    signers: mediatorAlone(source),
    result,
    presumed: {
      receiptOffice: textValue(TO_THE_BUREAU),
      finalRecordDate: ending && dateValue(ending.recordDay),
      finalResult: result && textValue(lowerTr(resultName(result))),
      partyCount: countValue(parties.length),
      reachedCount: reachedCount(source, result),
      ministryShare: choiceValue(consumersShareOnly ? 'consumersShare' : 'twoHours'),
      recordReferences: textValue(referencesOn('ministryFee', file, 'brief')),
    },
  };
}
