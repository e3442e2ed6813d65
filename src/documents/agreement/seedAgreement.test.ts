import fc from 'fast-check';
import {
  newDraft,
  printedClause,
  reseeded,
  shownIn,
  withBundledClause,
  withFile,
  withOwnClause,
  withoutClause,
  withText,
} from '../../../test/support/agreements';
import { subTopicsFor } from '../../content/templates/catalogue';
import { DISPUTE_TYPES } from '../../domain/caseFile';
import { inOrder } from '../draft/shownClauses';
import { seedAgreement } from './seedAgreement';

const ENDING = ['scope', 'costs', 'legalBasis', 'annotation', 'closing'];

const setsIn = (draft) => [...new Set(shownIn(draft).map((originKey) => originKey.split('.')[0]))];
const monthlyRentIn = (draft) =>
  shownIn(draft).filter((originKey) => /interimUse|monthlyPayment/.test(originKey));

describe('a new draft', () => {
  test("has the base once, the type's sub-topics, the shared ones and then the ending", () => {
    const draft = newDraft({ subTopics: ['release', 'lumpSum', 'rentArrears', 'eviction'] });

    expect(setsIn(draft)).toEqual([
      'opening',
      'lease',
      'eviction',
      'rentArrears',
      'totalDebt',
      'lumpSum',
      'release',
      ...ENDING,
    ]);
  });

  test("with no sub-topic has the type's usual facts and room for the terms", () => {
    expect(setsIn(newDraft({ type: 'labour' }))).toEqual(['opening', 'employment', 'freeTerms', ...ENDING]);
  });

  test('of type other has the skeleton alone', () => {
    expect(setsIn(newDraft({ type: 'other' }))).toEqual(['opening', 'freeTerms', ...ENDING]);
  });

  test('with only a default clause has room for the debt that it speaks of', () => {
    const draft = newDraft({ type: 'other', subTopics: ['paymentDefault'] });

    expect(setsIn(draft)).toEqual(['opening', 'freeTerms', 'paymentDefault', ...ENDING]);
  });

  test('has no optional clause', () => {
    expect(shownIn(newDraft({ subTopics: ['eviction'] }))).not.toContain('eviction.movingContribution');
  });

  test('says once what two sub-topics both say', () => {
    expect(monthlyRentIn(newDraft({ subTopics: ['eviction', 'rentDetermination'] }))).toEqual([
      'eviction.interimUse',
    ]);
  });

  test('has the same rows on two phones', () => {
    expect(newDraft({ subTopics: ['eviction'] }).clauses).toEqual(
      newDraft({ subTopics: ['eviction'] }).clauses,
    );
  });
});

describe('after the file has changed', () => {
  const eviction = newDraft({ subTopics: ['eviction'] });

  test('an untouched draft becomes what a new one would be', () => {
    const anyMatter = fc.constantFrom(...DISPUTE_TYPES).chain((type) => {
      const keys = subTopicsFor(type).map(({ key }) => key);
      return fc
        .tuple(fc.subarray(keys), fc.subarray(keys))
        .map((choices) => choices.map((subTopics) => ({ type, subTopics })));
    });
    const origins = (draft) => inOrder(draft.clauses).map(({ originKey }) => originKey);

    fc.assert(
      fc.property(anyMatter, anyMatter, ([first], [second, third]) => {
        expect(origins(reseeded(reseeded(newDraft(first), second), third))).toEqual(origins(newDraft(third)));
      }),
      { seed: 1 },
    );
  });

  test('a draft that is in step changes nothing', () => {
    expect(seedAgreement(eviction.document, eviction)).toMatchObject({ add: [], removeIds: [], keptIds: [] });
  });

  test('an edit survives a new sub-topic', () => {
    const edited = withText(eviction, 'eviction.keys', 'Anahtar kapıcıya bırakılır.');

    expect(printedClause(reseeded(edited, { subTopics: ['eviction', 'rentArrears'] }), 'eviction.keys')).toBe(
      'Anahtar kapıcıya bırakılır.',
    );
  });

  test('a deleted clause does not come back', () => {
    const draft = reseeded(withoutClause(eviction, 'eviction.keys'), {
      subTopics: ['eviction', 'rentArrears'],
    });

    expect(shownIn(draft)).not.toContain('eviction.keys');
  });

  test("a deleted clause does not come back in another sub-topic's words", () => {
    const both = withoutClause(
      newDraft({ subTopics: ['eviction', 'rentDetermination'] }),
      'eviction.interimUse',
    );

    expect(monthlyRentIn(reseeded(both, { subTopics: ['rentDetermination'] }))).toEqual([]);
  });

  test('a removed sub-topic takes its optional clauses with it', () => {
    const draft = reseeded(withBundledClause(eviction, 'eviction.movingContribution'), {
      subTopics: ['rentArrears'],
    });

    expect(setsIn(draft)).toEqual(['opening', 'lease', 'rentArrears', ...ENDING]);
  });

  test("a removed sub-topic's edited clause stays, and is reported", () => {
    const edited = withFile(withText(eviction, 'eviction.keys', 'Anahtar kapıcıya bırakılır.'), {
      subTopics: [],
    });
    const { id } = edited.clauses.find(({ originKey }) => originKey === 'eviction.keys');

    expect(seedAgreement(edited.document, edited)).toMatchObject({
      keptIds: [id],
      removeIds: expect.not.arrayContaining([id]),
    });
  });

  test("the mediator's own and library clauses survive a change of type", () => {
    const draft = withOwnClause(withBundledClause(eviction, 'paymentDefault.default'), 'Taraflar susar.');

    expect(setsIn(reseeded(draft, { type: 'other' }))).toEqual([
      'opening',
      'freeTerms',
      'paymentDefault',
      'own',
      ...ENDING,
    ]);
  });

  test('terms typed before the first sub-topic was chosen stay', () => {
    const draft = reseeded(newDraft({}, { agreedTerms: 'Kiracı çiti onarır.' }), { subTopics: ['eviction'] });

    expect(printedClause(draft, 'freeTerms.terms')).toContain('Kiracı çiti onarır.');
  });

  test('a change from a lump sum to instalments keeps what was paid already', () => {
    const draft = withBundledClause(newDraft({ subTopics: ['lumpSum'] }), 'totalDebt.alreadyPaid');

    expect(shownIn(reseeded(draft, { subTopics: ['instalments'] }))).toContain('totalDebt.alreadyPaid');
  });
});
