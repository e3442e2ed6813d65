import type { Capacity } from '../../domain/capacity';
import type { SimpleValue } from '../../domain/value';

export interface Column {
  key: string;
  label: string;
  kind: SimpleValue['kind'];
  /** A choice's options, or a text's pick list, to which the mediator can add. */
  options?: readonly string[];
  /** For a share that is often all that an owner holds: the column that names the owner. */
  heldBy?: string;
  optional?: true;
}

interface PlaceholderBase {
  /** Turkish, short, and unique among all placeholders: the mediator sees it in place of the key. */
  label: string;
  /** A sentence under the input, such as an example of what to type. */
  hint?: string;
  /** Another placeholder, whose value this one has until the mediator sets it. */
  defaultFrom?: string;
  /** Another placeholder whose value, or a party's address, is often the answer. It is offered, never assumed. */
  oftenFrom?: string;
  /** The app works it out from the file and the draft, and the mediator is never asked for it. */
  computed?: true;
}

export type Placeholder = PlaceholderBase &
  (
    | { kind: 'count' | 'decimal' | 'percent' | 'date' | 'money' | 'share' | 'iban' }
    /** `totalFrom` is the sum that the plan's input starts from. */
    | { kind: 'plan'; totalFrom: string }
    | { kind: 'text'; options?: readonly string[] }
    /** `initial` is for a default that the law or safe practice gives, never for a fact. */
    | { kind: 'choice'; options: readonly string[]; initial?: string }
    /** Starts as the file's parties that have one of these capacities. */
    | { kind: 'party'; capacities?: readonly Capacity[] }
    /** One parcel prints as a phrase that stands before "taşınmaz"; `several` print as a numbered table. */
    | { kind: 'parcel'; several?: true }
    /** A list with a money column keyed `amount` has a total. */
    | { kind: 'items'; columns: readonly Column[] }
  );

/** Holds when a choice has one of these options, or when a placeholder is (or is not) filled. */
export type Condition = { key: string; is: readonly string[] } | { key: string; filled: boolean };

/**
 * A sub-topic's undertaking to pay. It implies the placeholders `<subTopic>Payer`, `<subTopic>Payee`,
 * `<subTopic>DueDate` and `<subTopic>Iban`, and two that are computed:
 * - `<subTopic>Total`: the sum of `amounts`, less `deductions`, in figures and words.
 * - `<subTopic>Terms`: when and where it is paid, as a phrase that stands before the verb. That is "en geç
 *   (date) tarihine kadar (IBAN) hesabına", or a reference to the lump sum or instalment clause that covers it.
 *
 * A list in `amounts` with `payer` and `payee` columns is one debt a row. It has an optional `iban` column too,
 * to which `<subTopic>Terms` then points.
 */
export interface Payment {
  /** Stands for `<subTopic>` in the implied keys. Only a sub-topic's second debt needs one. */
  key?: string;
  /** What the debt is called in labels and in the list of what a total is made of: `depozito iadesi`. */
  debt: string;
  amounts: readonly string[];
  /** Each counts only while a clause of the agreement prints or asks it. */
  deductions?: readonly string[];
  /** The party placeholders that payer and payee start as. Left out where either side may owe. */
  payer?: string;
  payee?: string;
}

export interface ClauseTemplate {
  /** Unique in its sub-topic. Drafts store it, so it never changes. */
  key: string;
  title: string;
  /**
   * - `{{evictionDate}}` prints a value. No suffix may hang on it, since vowel harmony would break.
   * - `{{tenant|kiracıya|kiracılara}}` picks a form by how many parties, parcels or rows the value holds.
   * - `{{arrearsItems.total}}` prints a list's total.
   * - `{{trader.titled}}` prints the parties after their capacities: `satıcılar A ve B ile ithalatçı C`.
   * - `{{landlord.dative}}` says to whom: `kiraya verene (A)`.
   * - `[[ ve {{employmentEndDate}} tarihinde sona ermiş]]` is left out until something in it is filled.
   * - A line feed starts a paragraph. An item list or a plan stands alone on its line and prints as a table.
   */
  text: string;
  /** Offered, not seeded. */
  optional?: true;
  /** The clause is in the agreement only while all of these hold. */
  when?: readonly Condition[];
  pay?: Payment;
  /** It transfers land or creates a right on it, which makes the court's annotation compulsory. */
  conveysLand?: true;
  /** Placeholders asked beside the clause and not printed in it: inputs of checks, and choices between clauses. */
  asks?: readonly string[];
  /** Clauses of different sub-topics with one `subject` say the same thing, so only the first is seeded. */
  subject?: string;
  /** Drafting advice shown beside the clause; never printed. */
  note?: string;
}

/** Clauses, and the placeholders that they introduce. A placeholder is declared once; any clause may use it. */
export interface ClauseSet {
  key: string;
  placeholders: Record<string, Placeholder>;
  clauses: readonly ClauseTemplate[];
}

export interface SubTopic extends ClauseSet {
  name: string;
  /** For chips and lists, where `name` is over about 24 letters. */
  shortName?: string;
  /** No statute makes mediation a precondition for this claim. */
  voluntaryOnly?: true;
  /** The facts that its clauses rest on. Sub-topics that share a base get it once. */
  base?: ClauseSet;
  /** What records call the claim when the mediator has listed none: `kiralananın tahliyesi`. */
  claims: readonly string[];
  /** Where a choice picks one of several distinct claims, the one that each option settles. The rest stay open. */
  claimByOption?: { key: string; claims: Record<string, string> };
  /** The law behind it, for the mediator; not printed. */
  articles: string;
  /** Keys of sub-topics that it contradicts. */
  conflicts: readonly string[];
}
