import fc from 'fast-check';
import { DISPUTE_TYPES, FILE_KINDS } from '../domain/caseFile';
import { annotationCourtOf, enforceabilityRuleOf } from './enforceability';

const ALL_SIGN = { everyPartySigns: true, everyPartysLawyerSigns: true };
const LAWYERS_SIGN = { everyPartySigns: false, everyPartysLawyerSigns: true };

function factsOf({ kind = 'precondition', type, subTopics = [], ...rest }) {
  return {
    file: { kind, type, subTopics },
    international: false,
    conveysLand: 'no',
    property: 'land',
    suitPending: false,
    everyPartySigns: true,
    everyPartysLawyerSigns: false,
    mediatorCity: 'İzmir',
    ...rest,
  };
}

test.each([
  ['international', { type: 'commercial', international: true, ...ALL_SIGN }],
  ['conveyance', { type: 'labour', conveysLand: 'yes', ...ALL_SIGN }],
  ['compulsory', { type: 'rent', ...ALL_SIGN }],
  ['compulsory', { type: 'coownership', ...ALL_SIGN }],
  ['compulsory', { type: 'agricultural', subTopics: ['cropLoss', 'farmLease'], ...ALL_SIGN }],
  ['advised', { kind: 'voluntary', type: 'rent', ...ALL_SIGN }],
  ['advised', { type: 'commercial', conveysLand: 'perhaps', ...ALL_SIGN }],
  ['signedByLawyers', { type: 'commercial', ...LAWYERS_SIGN }],
  ['signedByAll', { type: 'labour', ...ALL_SIGN }],
  ['signedByAll', { type: 'agricultural', subTopics: ['cropLoss'], ...ALL_SIGN }],
  ['onRequest', { type: 'labour', ...LAWYERS_SIGN }],
  ['onRequest', { type: 'commercial' }],
  ['afterHearing', { kind: 'voluntary', type: 'family' }],
])('the rule is %s for %j', (rule, facts) => {
  expect(enforceabilityRuleOf(factsOf(facts))).toBe(rule);
});

test.each([
  ['asliye ticaret mahkemesi', { type: 'commercial', international: true }],
  ['taşınmazın bulunduğu yer sulh hukuk mahkemesi', { type: 'family', conveysLand: 'yes' }],
  ['taşınmazın bulunduğu yer sulh hukuk mahkemesi', { type: 'rent', suitPending: true }],
  [
    'arabulucunun görev yaptığı yer (İzmir) sulh hukuk mahkemesi',
    { type: 'coownership', property: 'movables' },
  ],
  ['yetkili sulh hukuk mahkemesi', { kind: 'voluntary', type: 'rent' }],
  ['arabulucunun görev yaptığı yer sulh hukuk mahkemesi', { type: 'labour', mediatorCity: '' }],
  ['davanın görüldüğü mahkeme', { type: 'labour', suitPending: true }],
])('the court is "%s" for %j', (court, facts) => {
  expect(annotationCourtOf(factsOf(facts))).toBe(court);
});

test("no agreement goes without an annotation unless every party's lawyer signs", () => {
  const anyFacts = fc.record({
    kind: fc.constantFrom(...FILE_KINDS),
    type: fc.constantFrom(...DISPUTE_TYPES),
    everyPartySigns: fc.boolean(),
    suitPending: fc.boolean(),
  });

  fc.assert(
    fc.property(anyFacts, (facts) => !enforceabilityRuleOf(factsOf(facts)).startsWith('signedBy')),
    { seed: 1 },
  );
});
