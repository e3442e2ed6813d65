import { isAgreement } from '../../content/records/documentSets';
import { TO_THE_BUREAU } from '../../content/records/receipt';
import { ministryPays, resultName } from '../../content/records/result';
import { referencesOn } from '../../content/references';
import { reachByParty } from '../../domain/contacts/reach';
import { lowerTr } from '../../domain/turkishText';
import { choiceValue, countValue, dateValue, ofKind, textValue, type Values } from '../../domain/value';
import { liraValue } from '../fees/feeClauseValues';
import { ministrysFee } from '../fees/ministrysFee';
import { unreachedParties } from '../fees/unreachedParties';
import { isSettled, meetingAt } from './meeting';
import type { RecordFacts, RecordSource } from './recordFacts';
import { mediatorAlone } from './recordSigners';

/** The fee rises with each party reached (Tarife 5/5), so nobody counts as reached unless the mediator has said so. */
function reachedInFile({ dossier, given }: RecordSource): number | undefined {
  const logged = reachByParty(dossier);
  const isKnown =
    dossier.parties.every(({ id }) => logged.has(id)) ||
    dossier.sessions.some((session) => isSettled(meetingAt(session, dossier)));
  return isKnown ? dossier.parties.length - unreachedParties(dossier, given).length : undefined;
}

/** The sum is worked out from the counts that the letter prints, so that the two cannot disagree. */
function feeValues(source: RecordSource): Values {
  const { file, parties } = source.dossier;
  const partyCount = ofKind('count', source.given('partyCount'))?.count ?? parties.length;
  const reachedCount = ofKind('count', source.given('reachedCount'))?.count ?? reachedInFile(source);
  if (reachedCount === undefined) return { partyCount: countValue(partyCount) };

  const { ending } = file;
  const paysTwoHours = ending && !isAgreement(ending.outcome) && ministryPays(ending, file);
  const fee = paysTwoHours && ministrysFee(file, ending.day, partyCount, reachedCount);
  return {
    partyCount: countValue(partyCount),
    reachedCount: countValue(reachedCount),
    ministryFee: fee ? liraValue(fee) : undefined,
  };
}

export function receiptFacts(source: RecordSource): RecordFacts {
  const { file } = source.dossier;
  const ending = file.ending ?? undefined;
  const consumersShareOnly = isAgreement(ending?.outcome) && file.type === 'consumer';

  return {
    meetings: [],
    signers: mediatorAlone(source),
    result: ending,
    presumed: {
      ...feeValues(source),
      receiptOffice: textValue(TO_THE_BUREAU),
      finalRecordDate: ending && dateValue(ending.recordDay),
      finalResult: ending && textValue(lowerTr(resultName(ending))),
      ministryShare: choiceValue(consumersShareOnly ? 'consumersShare' : 'twoHours'),
      recordReferences: textValue(
        referencesOn(consumersShareOnly ? 'consumersShare' : 'ministryFee', file, 'brief'),
      ),
    },
  };
}
