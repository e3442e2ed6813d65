import type { Ground } from '../../content/records/grounds';
import { soughtInVain } from '../../domain/contacts/reach';
import { hasBothSides, type Party } from '../../domain/party';
import {
  choiceValue,
  itemsValue,
  ofKind,
  partyValue,
  textValue,
  type Value,
  type Values,
} from '../../domain/value';
import { contactAccounts } from '../contacts/contactAccounts';
import { dottedBlank } from '../values/dottedBlank';
import { mayHaveCome, partiesWho, type Meeting } from './meeting';
import { partiesIn, partiesValue, without, type RecordSource } from './recordFacts';

/** Those who are recorded as missing from every meeting. */
function neverCame(meetings: readonly Meeting[]): Party[] {
  return without(
    partiesWho(() => true, meetings),
    partiesWho(mayHaveCome, meetings),
  );
}

/** Those whom the invitation reached, and who came neither to the first meeting nor to a later one. */
export function absentFromTheStart(meetings: readonly Meeting[]): Party[] {
  const stayedAway = partiesWho(
    ({ status }) => status === 'absent' || status === 'excused',
    meetings.slice(0, 1),
  );
  return without(stayedAway, partiesWho(mayHaveCome, meetings));
}

export function neverReached(meetings: readonly Meeting[]): Party[] {
  return without(
    neverCame(meetings),
    partiesWho(({ status }) => status !== 'notReached', meetings),
  );
}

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
  const consumers = dossier.file.type === 'consumer' ? partiesIn(given('consumer'), absent) : [];
  return {
    absentParties: absent.length > 0 ? partiesValue(absent) : textValue(dottedBlank('Katılmayan taraf')),
    absenceRule: absenceRule(absent, consumers, partiesWho(mayHaveCome, meetings).length === 0),
    excusedParties: partiesValue(partiesWho(({ status }) => status === 'excused', meetings.slice(0, 1))),
    unreachedParties: partiesValue([...neverReached(meetings), ...soughtInVain(dossier)]),
  };
}

/** By party id, what a list of contact attempts says of each party. */
export function accountsIn(list: Value | undefined): Map<string, string> {
  return new Map(
    (ofKind('items', list)?.items ?? []).flatMap(({ party, account }) => {
      const text = ofKind('text', account)?.text;
      return text ? (ofKind('party', party)?.partyIds ?? []).map((id): [string, string] => [id, text]) : [];
    }),
  );
}

/** The value of `contactAttempts`. */
export function accountsValue(accounts: Iterable<readonly [partyId: string, account: string]>): Value {
  return itemsValue(
    [...accounts].map(([id, text]) => ({ party: partyValue([id]), account: textValue(text) })),
  );
}

/** One row for each party who never came, and no other: what the mediator wrote of it, or else the contact log. */
export function contactAttemptValues(
  source: RecordSource,
  meetings: readonly Meeting[],
  ground?: Ground,
): Values {
  const { dossier, values, given } = source;
  const unreached = given('unreachedParties') ?? partiesValue(soughtInVain(dossier));
  const named = ground === 'notReached' ? partiesIn(unreached, dossier.parties) : [];
  const missing = [...new Set([...neverCame(meetings), ...named])];
  const accounts = new Map([...contactAccounts(dossier), ...accountsIn(values.contactAttempts)]);
  return {
    missingParties: partiesValue(missing),
    contactAttempts: accountsValue(missing.map(({ id }) => [id, accounts.get(id) ?? ''])),
  };
}
