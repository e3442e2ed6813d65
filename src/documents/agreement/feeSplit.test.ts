import { feeSplit } from './feeSplit';

const PARTIES = [
  { id: 'a', name: 'A', role: 'applicant' },
  { id: 'b', name: 'B', role: 'respondent' },
  { id: 'c', name: 'C', role: 'respondent' },
];

test.each([
  [[], 'uyuşmazlığın taraflarınca eşit olarak'],
  [['a'], 'B ve C tarafından eşit olarak'],
  [['a', 'c'], 'B tarafından'],
])('with %j exempt, the fee is paid "%s"', (exemptIds, phrase) => {
  expect(feeSplit(PARTIES, false, exemptIds)).toBe(phrase);
});

test('a surety has no share', () => {
  const surety = { id: 'surety', name: 'Kefil', role: 'signer' };

  expect(feeSplit([...PARTIES, surety], false, ['a'])).toBe('B ve C tarafından eşit olarak');
});

test('a table of shares says who pays', () => {
  expect(feeSplit(PARTIES, true, ['a'])).toBe('aşağıdaki paylaşıma göre');
});
