import { newDraft, printedClause } from '../../../../test/support/agreements';

test('the total of a tenant’s arrears does not swallow the monthly sum until the eviction', () => {
  const draft = newDraft({ subTopics: ['eviction', 'rentArrears', 'instalments'] });

  expect(printedClause(draft, 'totalDebt.total')).toContain('belgede yazılı başka bir ödemeyi de kapsamaz');
});

test('a release does not give up interest that another clause reserves', () => {
  const values = { instrumentExtras: 'saklı', accruedInterest: 'dahil' };
  const draft = newDraft({ type: 'commercial', subTopics: ['chequeNote', 'release'] }, values);

  expect(printedClause(draft, 'release.interestIncluded')).toContain(
    'Başka bir maddede saklı tutulanlar dışında',
  );
});

test('a release does not reserve interest that another clause gives up', () => {
  const values = { arrearsInterest: 'vazgeçildi', accruedInterest: 'saklı' };
  const draft = newDraft({ subTopics: ['rentArrears', 'release'] }, values);

  expect(printedClause(draft, 'release.interestReserved')).toContain('vazgeçilenler hariç');
});

test('a surety undertakes to pay, since only an undertaking can be executed', () => {
  const draft = newDraft({ subTopics: ['rentArrears', 'security'] }, { securityKind: 'kefalet' });

  expect(printedClause(draft, 'security.surety')).toContain('alacaklıya ödemeyi kabul ve taahhüt eder');
});
