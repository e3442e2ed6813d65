import { isAgreement } from '../../content/records/documentSets';
import { TO_THE_BUREAU } from '../../content/records/receipt';
import { resultName } from '../../content/records/recordWords';
import { referencesOn } from '../../content/references';
import { reachByParty } from '../../domain/contacts/reach';
import { lowerTr } from '../../domain/turkishText';
import { choiceValue, dateValue, textValue, type Value } from '../../domain/value';
import { unreachedParties } from '../fees/unreachedParties';
import { isSettled, meetingAt } from './meeting';
import { countValue, type RecordFacts, type RecordSource } from './recordFacts';
import { mediatorAlone } from './recordSigners';
import { resultOf } from './resultOf';

/** The fee rises with each party reached (Tarife 5/5), so nobody counts as reached unless the mediator has said so. */
function reachedCount({ dossier, given }: RecordSource): Value | undefined {
  const logged = reachByParty(dossier);
  const isKnown =
    dossier.parties.every(({ id }) => logged.has(id)) ||
    dossier.sessions.some((session) => isSettled(meetingAt(session, dossier)));
  return isKnown ? countValue(dossier.parties.length - unreachedParties(dossier, given).length) : undefined;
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
      reachedCount: reachedCount(source),
      ministryShare: choiceValue(consumersShareOnly ? 'consumersShare' : 'twoHours'),
      recordReferences: textValue(referencesOn('ministryFee', file, 'brief')),
    },
  };
}
