import { newDraft } from '../../../test/support/agreements';
import { renderAgreement } from './renderAgreement';
import { searchLibrary } from './searchLibrary';

const search = (query, file = {}) => searchLibrary(query, renderAgreement(newDraft(file)));
const originsFound = (query, file) => search(query, file).map(({ clause }) => clause.originKey);

test.each(['muacceliyet', 'MUACCELİYET', ' uyari  muaccel '])(
  '"%s" finds the acceleration clause',
  (query) => {
    expect(originsFound(query)).toContain('paymentDefault.acceleration');
  },
);

test("a match in a clause's title comes first", () => {
  expect(originsFound('muacceliyet')[0]).toBe('paymentDefault.acceleration');
});

test("with no query, the file's own type comes first", () => {
  expect(search('', { type: 'family' })[0].type).toBe('family');
});

test('an entry says where it comes from', () => {
  expect(search('kıdem ihbar').map(({ source }) => source)).toContain(
    'İşçi–işveren · Kıdem ve ihbar tazminatı',
  );
});

test('a key finds nothing', () => {
  expect(search('evictionDate')).toEqual([]);
});

test('a rent agreement cannot be given the statement that it needs no annotation', () => {
  expect(originsFound('ilam niteliğinde')).toEqual(['annotation.compulsory']);
});
