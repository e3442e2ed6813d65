import { DISPUTE_TYPES } from '../domain/caseFile';
import { referencesOn } from './references';

const precondition = (type, ...subTopics) => ({ kind: 'precondition', type, subTopics });
const voluntary = (type, ...subTopics) => ({ kind: 'voluntary', type, subTopics });

test.each([
  [['labour'], '7036 sayılı Kanun’un 3. maddesi'],
  [['commercial'], '6102 sayılı Kanun’un 5/A maddesi ile 6325 sayılı Kanun’un 18/A maddesi'],
  [['consumer'], '6502 sayılı Kanun’un 73/A maddesi ile 6325 sayılı Kanun’un 18/A maddesi'],
  [['rent'], '6325 sayılı Kanun’un 18/A ve 18/B maddeleri'],
  [['coownership'], '6325 sayılı Kanun’un 18/A ve 18/B maddeleri'],
  [['agricultural', 'cropLoss'], '5488 sayılı Kanun’un 13. maddesi ile 6325 sayılı Kanun’un 18/A maddesi'],
  [['agricultural', 'farmLease'], '6325 sayılı Kanun’un 18/A ve 18/B maddeleri'],
  [
    ['agricultural', 'cropLoss', 'farmLease'],
    '5488 sayılı Kanun’un 13. maddesi ile 6325 sayılı Kanun’un 18/A ve 18/B maddeleri',
  ],
  [['family'], '6325 sayılı Kanun’un 18/A maddesi'],
])('the basis of %j is %s', (matter, basis) => {
  expect(referencesOn('basis', precondition(...matter), 'brief')).toBe(basis);
});

test.each([
  [['labour'], '7036 sayılı Kanun’un 3/10. maddesi'],
  [['commercial'], '6102 sayılı Kanun’un 5/A-2. maddesi'],
  [['agricultural', 'cropLoss', 'farmLease'], '5488 sayılı Kanun’un 13/2-e maddesi'],
  [['agricultural', 'farmlandSuccession'], '6325 sayılı Kanun’un 18/A-9. maddesi'],
])('the period of %j rests on %s', (matter, article) => {
  expect(referencesOn('period', precondition(...matter), 'brief')).toBe(article);
});

test.each([
  [voluntary('labour'), '6325 sayılı Kanun’un 7/2. maddesi'],
  [precondition('labour'), '7036 sayılı Kanun’un 3/13. maddesi'],
  [precondition('rent'), '6325 sayılı Kanun’un 18/A-12. maddesi'],
])('the fee of %j rests on %s', (matter, article) => {
  expect(referencesOn('fee', matter, 'brief')).toBe(article);
});

test('a law is named in full unless told otherwise', () => {
  expect(referencesOn('basis', precondition('labour'))).toBe(
    '7036 sayılı İş Mahkemeleri Kanunu’nun 3. maddesi',
  );
});

test('an agreement to reinstate cites the labour code', () => {
  expect(referencesOn('agreement', voluntary('labour', 'reinstatement'), 'brief')).toBe(
    '6325 sayılı Kanun’un 18. maddesi ile 4857 sayılı Kanun’un 21. maddesi',
  );
});

test.each(['basis', 'period', 'absence', 'venue', 'ministryFee'])(
  'a voluntary file has no article on %s',
  (topic) => {
    expect(DISPUTE_TYPES.map((type) => referencesOn(topic, voluntary(type))).join('')).toBe('');
  },
);
