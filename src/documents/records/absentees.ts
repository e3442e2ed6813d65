import type { Party } from '../../domain/party';
import { mayHaveCome, partiesWho, type Meeting, type Participation } from './meeting';
import { without } from './partyLists';

function partiesWhoNever(test: (part: Participation) => boolean, meetings: readonly Meeting[]): Party[] {
  return without(
    partiesWho(() => true, meetings),
    partiesWho(test, meetings),
  );
}

export function neverCame(meetings: readonly Meeting[]): Party[] {
  return partiesWhoNever(mayHaveCome, meetings);
}

export function neverInvited(meetings: readonly Meeting[]): Party[] {
  return partiesWhoNever(({ status }) => status !== 'notInvited', meetings);
}

export function neverReached(meetings: readonly Meeting[]): Party[] {
  return partiesWhoNever(({ status }) => status !== 'notInvited' && status !== 'notReached', meetings);
}

/** A party's first meeting is the first whose invitation reached it. These came neither to that nor to a later one. */
export function absentFromTheStart(meetings: readonly Meeting[]): Party[] {
  return without(neverCame(meetings), neverReached(meetings));
}
