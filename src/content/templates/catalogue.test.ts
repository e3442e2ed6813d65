import { DISPUTE_TYPES } from '../../domain/caseFile';
import {
  canBePrecondition,
  chosenSubTopics,
  claimsOf,
  conflictsIn,
  findClause,
  OWN_SUB_TOPICS,
  placeholderOf,
  SUB_TOPICS,
  subTopicsFor,
} from './catalogue';

const keysOf = (sets) => sets.map(({ key }) => key);

test('there are 78 sub-topics', () => {
  expect(new Set(keysOf(SUB_TOPICS)).size).toBe(78);
});

test('each type has its planned number of own sub-topics', () => {
  const counts = Object.fromEntries(DISPUTE_TYPES.map((type) => [type, OWN_SUB_TOPICS[type].length]));

  expect(counts).toEqual({
    rent: 12,
    labour: 12,
    commercial: 11,
    consumer: 9,
    coownership: 10,
    family: 9,
    agricultural: 8,
    other: 0,
  });
});

test.each(DISPUTE_TYPES)('%s offers the shared sub-topics last', (type) => {
  expect(keysOf(subTopicsFor(type)).slice(-7)).toEqual([
    'lumpSum',
    'instalments',
    'paymentDefault',
    'security',
    'pendingEnforcement',
    'pendingSuit',
    'release',
  ]);
});

test("a file's sub-topics come in printing order, whatever order they were ticked in", () => {
  const chosen = chosenSubTopics({ type: 'rent', subTopics: ['release', 'depositReturn', 'eviction'] });

  expect(keysOf(chosen)).toEqual(['eviction', 'depositReturn', 'release']);
});

test('a sub-topic left over from another type is ignored', () => {
  expect(keysOf(chosenSubTopics({ type: 'labour', subTopics: ['eviction', 'release'] }))).toEqual([
    'release',
  ]);
});

test('two sub-topics that contradict each other are reported once', () => {
  const conflicts = conflictsIn({ type: 'rent', subTopics: ['instalments', 'eviction', 'lumpSum'] });

  expect(conflicts.map(keysOf)).toEqual([['lumpSum', 'instalments']]);
});

test('only family and other disputes can never be a precondition', () => {
  expect(DISPUTE_TYPES.filter((type) => !canBePrecondition(type))).toEqual(['family', 'other']);
});

test('these sub-topics outside family law can never be a precondition', () => {
  const outsideFamily = SUB_TOPICS.filter((subTopic) => !OWN_SUB_TOPICS.family.includes(subTopic));

  expect(keysOf(outsideFamily.filter(({ voluntaryOnly }) => voluntaryOnly))).toEqual([
    'mutualTermination',
    'workAccident',
    'occupationAccounts',
  ]);
});

test('a pay clause implies a due date, labelled with its debt', () => {
  expect(placeholderOf('rentArrearsDueDate')).toEqual({
    kind: 'date',
    label: 'Son ödeme günü (birikmiş kira borcu)',
  });
});

test('a key from a newer version of the app gets a Turkish label', () => {
  expect(placeholderOf('somethingNew').label).toBe('Tanınmayan alan');
});

test('a clause is found by its origin', () => {
  expect(findClause('instalments.plan').title).toBe('Taksitler');
});

test("the mediator's own list of claims comes before the sub-topics' names for them", () => {
  expect(claimsOf({ type: 'labour', subTopics: ['severanceNotice'], claims: ['kıdem farkı'] })).toEqual([
    'kıdem farkı',
  ]);
});

test('with no list of claims, the sub-topics name them', () => {
  expect(claimsOf({ type: 'labour', subTopics: ['severanceNotice'], claims: [] })).toEqual([
    'kıdem tazminatı',
    'ihbar tazminatı',
  ]);
});
