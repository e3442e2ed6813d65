import type { Party } from '../../domain/party';
import { joinWithAnd } from '../../domain/turkishText';
import { ofKind, partyValue, type Value } from '../../domain/value';

export const partiesValue = (parties: readonly Party[]) => partyValue(parties.map(({ id }) => id));

export function partiesIn(value: Value | undefined, parties: readonly Party[]): Party[] {
  const ids = new Set(ofKind('party', value)?.partyIds);
  return parties.filter(({ id }) => ids.has(id));
}

export function without(parties: readonly Party[], excluded: readonly Party[]): Party[] {
  const left = new Set(excluded);
  return parties.filter((party) => !left.has(party));
}

export function namesOf(parties: readonly Party[]): string {
  return joinWithAnd(parties.map(({ name }) => name));
}
