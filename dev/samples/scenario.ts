import type { Capacity } from '../../src/domain/capacity';
import type { PartyRole } from '../../src/domain/party';
import type { CastId } from './cast';

/**
 * A value in short, read by its placeholder's kind:
 * - money: lira as a number. percent, count, decimal: a number. share: `'1/2'`. date: `'2027-03-31'`.
 * - party: a cast id, or several. iban: the cast id of the account's holder.
 * - items: rows by column key. plan: rows of `day` and `amount`.
 * - parcel: the fields that differ from a plot in Urla, or several such.
 */
export type Shorthand =
  string | number | null | readonly Shorthand[] | { readonly [key: string]: Shorthand | undefined };

export type SampleParty = readonly [CastId, PartyRole, Capacity | null];

export interface Scenario {
  parties?: readonly SampleParty[];
  subject?: string;
  claims?: string[];
  /** Any blank left out gets a value that fits only its kind. Null leaves a placeholder empty. */
  values?: Record<string, Shorthand>;
  /** What changes once the optional clauses are in, such as a balance after deductions. */
  withOptional?: Record<string, Shorthand>;
  /** What differs in the branch that an option brings in. */
  byOption?: Partial<Record<string, Record<string, Shorthand>>>;
  /** Who is a party only in that branch. */
  joinedBy?: Partial<Record<string, readonly SampleParty[]>>;
}

/** The invented facts of one type's samples. A sub-topic's own scenario is laid over the type's. */
export interface TypeScenarios extends Scenario {
  parties: readonly SampleParty[];
  /** The sub-topic whose debt the samples of the shared sub-topics pay, secure and release. */
  debtSubTopic: string;
  bySubTopic: Partial<Record<string, Scenario>>;
}
