import { DISPUTE_TYPES, type CaseFile, type DisputeType } from '../../domain/caseFile';
import { RECORD_SETS } from '../records/recordSets';
import { agriculturalSubTopics } from './agricultural';
import { commercialSubTopics } from './commercial';
import { consumerSubTopics } from './consumer';
import { coownershipSubTopics } from './coownership';
import { familySubTopics } from './family';
import { findFreePlaceholder } from './freePlaceholders';
import { impliedKeys, impliedPlaceholders, type KeyedPayment } from './impliedPlaceholders';
import { labourSubTopics } from './labour';
import { rentSubTopics } from './rent';
import { sharedSubTopics } from './shared';
import { endingSets, extraTerms, freeTerms, opening } from './skeleton';
import type { ClauseSet, ClauseTemplate, Placeholder, SubTopic } from './template';

/** A clause template with its place in the catalogue. */
export interface BundledClause extends ClauseTemplate {
  /** `eviction.vacate` */
  originKey: string;
  setKey: string;
  pay?: KeyedPayment;
}

type Matter = Pick<CaseFile, 'type' | 'subTopics'>;

export const OWN_SUB_TOPICS: Record<DisputeType, readonly SubTopic[]> = {
  rent: rentSubTopics,
  labour: labourSubTopics,
  commercial: commercialSubTopics,
  consumer: consumerSubTopics,
  coownership: coownershipSubTopics,
  family: familySubTopics,
  agricultural: agriculturalSubTopics,
  other: [],
};

export const SUB_TOPICS = [...DISPUTE_TYPES.flatMap((type) => OWN_SUB_TOPICS[type]), ...sharedSubTopics];

/** Each base stands once, before the first sub-topic that rests on it. */
export function withBases(subTopics: readonly SubTopic[]): ClauseSet[] {
  return [
    ...new Set(subTopics.flatMap((subTopic) => (subTopic.base ? [subTopic.base, subTopic] : [subTopic]))),
  ];
}

export const AGREEMENT_SETS: readonly ClauseSet[] = [
  opening,
  ...withBases(SUB_TOPICS),
  freeTerms,
  extraTerms,
  ...endingSets,
];

/** The sets of every document. A set listed here can be seeded, edited and rendered. */
export const CLAUSE_SETS: readonly ClauseSet[] = [...AGREEMENT_SETS, ...RECORD_SETS];

function bundle(set: ClauseSet): BundledClause[] {
  return set.clauses.map((clause) => ({
    ...clause,
    originKey: `${set.key}.${clause.key}`,
    setKey: set.key,
    pay: clause.pay && { key: set.key, ...clause.pay },
  }));
}

const clausesBySet = new Map(CLAUSE_SETS.map((set) => [set.key, bundle(set)]));
const clauses = [...clausesBySet.values()].flat();
const payments = clauses.flatMap(({ pay }) => pay ?? []);

const subTopicsByKey = new Map(SUB_TOPICS.map((subTopic) => [subTopic.key, subTopic]));
const clausesByOrigin = new Map(clauses.map((clause) => [clause.originKey, clause]));
const paymentsByComputedKey = new Map(
  payments.flatMap((payment) => {
    const { total, terms } = impliedKeys(payment);
    return [[total, payment] as const, [terms, payment] as const];
  }),
);

/** Those that the sets declare and those that their payments imply. */
export const PLACEHOLDERS: ReadonlyMap<string, Placeholder> = new Map(
  [...CLAUSE_SETS.map((set) => set.placeholders), ...payments.map(impliedPlaceholders)].flatMap((declared) =>
    Object.entries(declared),
  ),
);

/** A draft synced from a newer version of the app can hold a key that this one lacks. */
const UNKNOWN_PLACEHOLDER: Placeholder = { kind: 'text', label: 'Tanınmayan alan' };

export function placeholderOf(key: string): Placeholder {
  return PLACEHOLDERS.get(key) ?? findFreePlaceholder(key) ?? UNKNOWN_PLACEHOLDER;
}

export function clausesOf(setKey: string): readonly BundledClause[] {
  return clausesBySet.get(setKey) ?? [];
}

export function findClause(originKey: string | null): BundledClause | undefined {
  return originKey === null ? undefined : clausesByOrigin.get(originKey);
}

/** The payment whose `Total` or `Terms` this key is. */
export function findPayment(key: string): KeyedPayment | undefined {
  return paymentsByComputedKey.get(key);
}

export function findSubTopic(key: string): SubTopic | undefined {
  return subTopicsByKey.get(key);
}

/** In the order in which they are offered and printed: the type's own, then the shared ones. */
export function subTopicsFor(type: DisputeType): SubTopic[] {
  return [...OWN_SUB_TOPICS[type], ...sharedSubTopics];
}

/** A file's sub-topics in printing order, without any left over from another type. */
export function chosenSubTopics({ type, subTopics }: Matter): SubTopic[] {
  return subTopicsFor(type).filter(({ key }) => subTopics.includes(key));
}

/** Each pair of the file's sub-topics that contradict each other, once. */
export function conflictsIn(matter: Matter): [SubTopic, SubTopic][] {
  return chosenSubTopics(matter).flatMap((first, index, chosen) =>
    chosen
      .slice(index + 1)
      .filter((second) => first.conflicts.includes(second.key))
      .map((second): [SubTopic, SubTopic] => [first, second]),
  );
}

/** Whether any statute makes mediation a precondition in this type. A sub-topic says so by `voluntaryOnly`. */
export function canBePrecondition(type: DisputeType): boolean {
  return OWN_SUB_TOPICS[type].some(({ voluntaryOnly }) => !voluntaryOnly);
}

/** The claims that the mediator listed, or else those that the sub-topics name. */
export function claimsOf(file: Matter & Pick<CaseFile, 'claims'>): string[] {
  return file.claims.length > 0
    ? file.claims
    : [...new Set(chosenSubTopics(file).flatMap(({ claims }) => claims))];
}
