import { soughtInVain } from '../../domain/contacts/reach';
import { hasBothSides, type Party } from '../../domain/party';
import { choiceValue, textValue, type Value, type Values } from '../../domain/value';
import { dottedBlank } from '../values/dottedBlank';
import { absentFromTheStart, neverReached } from './absentees';
import { mayHaveCome, partiesWho, type Meeting } from './meeting';
import { partiesIn, partiesValue } from './partyLists';
import type { RecordSource } from './recordFacts';

/** None of 6325 md. 18/A-11 is applied against a consumer, so a consumer's absence alone brings in no rule. */
function absenceRule(
  absent: readonly Party[],
  consumers: readonly Party[],
  nobodyCame: boolean,
): Value | undefined {
  if (absent.length === consumers.length) return undefined;
  return choiceValue(nobodyCame && hasBothSides(absent) ? 'ownCosts' : 'halfCosts');
}

export function absenceValues({ dossier, given }: RecordSource, meetings: readonly Meeting[]): Values {
  const absent = absentFromTheStart(meetings);
  const excused = partiesWho(({ status }) => status === 'excused', meetings);
  const consumers = dossier.file.type === 'consumer' ? partiesIn(given('consumer'), absent) : [];
  return {
    absentParties: absent.length > 0 ? partiesValue(absent) : textValue(dottedBlank('Katılmayan taraf')),
    absenceRule: absenceRule(absent, consumers, partiesWho(mayHaveCome, meetings).length === 0),
    excusedParties: partiesValue(absent.filter((party) => excused.includes(party))),
    unreachedParties: partiesValue([...neverReached(meetings), ...soughtInVain(dossier)]),
  };
}
