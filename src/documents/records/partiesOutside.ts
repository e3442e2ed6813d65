import type { Party } from '../../domain/party';
import type { Value } from '../../domain/value';
import { neverCame } from './absentees';
import type { Meeting } from './meeting';
import { partiesIn, without } from './partyLists';

/** Those who are no party to a partial agreement. Until the mediator says who agreed, those who never came. */
export function partiesOutside(
  parties: readonly Party[],
  meetings: readonly Meeting[],
  agreeing: Value | undefined,
): Party[] {
  if (agreeing) return without(parties, partiesIn(agreeing, parties));
  return parties.length > 2 ? neverCame(meetings) : [];
}
