import type { Ground } from '../../domain/caseFile';
import { soughtInVain } from '../../domain/contacts/reach';
import {
  itemsValue,
  ofKind,
  partyValue,
  textIn,
  textValue,
  type Value,
  type Values,
} from '../../domain/value';
import { contactAccounts } from '../contacts/contactAccounts';
import { neverCame } from './absentees';
import type { Meeting } from './meeting';
import { partiesIn, partiesValue } from './partyLists';
import type { RecordSource } from './recordFacts';

/** By party id, what a list of contact attempts says of each party. */
export function accountsIn(list: Value | undefined): Map<string, string> {
  return new Map(
    (ofKind('items', list)?.items ?? []).flatMap(({ party, account }) => {
      const text = textIn(account);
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
