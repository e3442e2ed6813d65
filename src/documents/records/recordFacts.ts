import type { Result } from '../../content/records/recordWords';
import type { Outcome } from '../../domain/caseFile';
import type { Party } from '../../domain/party';
import { joinWithAnd } from '../../domain/turkishText';
import { ofKind, partyValue, type Value, type Values } from '../../domain/value';
import type { DraftSource } from '../draft/renderDraft';
import type { Signer } from '../signers';
import type { ValueOf } from '../values/valueLookup';
import type { Addressee } from './addressees';
import type { Meeting } from './meeting';

export interface RecordSource extends DraftSource {
  outcome: Outcome | null;
  /** Left out for the draft that all invitation letters share. */
  addressee?: Addressee;
  /** What the mediator entered, in this draft or elsewhere in the file. */
  given: ValueOf;
}

/** What one type of record or letter works out from its file. */
export interface RecordFacts {
  /** Those that it tells of. */
  meetings: Meeting[];
  signers: Signer[];
  /** How the mediation ended, in a document that says so. */
  result?: Result;
  /** They stand until the mediator enters something else. */
  presumed: Values;
  /** They stand over what the mediator entered. */
  binding?: Values;
}

export const partiesValue = (parties: readonly Party[]) => partyValue(parties.map(({ id }) => id));

export const countValue = (count: number): Value => ({ kind: 'count', count });

export const dayIn = (value: Value | undefined) => ofKind('date', value)?.day;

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
