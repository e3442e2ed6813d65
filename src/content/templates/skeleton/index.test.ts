import { newDraft, printedClause } from '../../../../test/support/agreements';

describe('the claims that can no longer be sued on', () => {
  const settledIn = (type, subTopic, values, claims = []) =>
    printedClause(newDraft({ type, subTopics: [subTopic], claims }, values), 'scope.settled')
      .split('\n')
      .slice(1, -1);

  test('leave out the indemnity when only a premium is refunded', () => {
    expect(settledIn('consumer', 'consumerInsurance', { policyDemand: 'prim iadesi' })).toEqual([
      'a) sigorta priminin iadesi',
    ]);
  });

  test('leave out the title to a home when only its use is agreed', () => {
    expect(settledIn('family', 'familyHome', { homeOutcome: 'kullanım' })).toEqual(['a) konutun kullanımı']);
  });

  test('are, for an employer, only those in the table', () => {
    const employerItems = [{ claim: 'avans iadesi', amount: 25_000 }];

    expect(settledIn('labour', 'employerClaims', { employerItems })).toEqual(['a) avans iadesi']);
  });

  test('are the mediator’s own list, whatever is chosen', () => {
    expect(settledIn('family', 'familyHome', { homeOutcome: 'kullanım' }, ['konutun devri'])).toEqual([
      'a) konutun devri',
    ]);
  });
});

describe('a fee typed by hand in a consumer file', () => {
  const feeClauseIn = (kind) =>
    printedClause(
      newDraft({ kind, type: 'consumer' }, { mediatorFee: 9_000 }, [
        ['zeynep', 'applicant', 'tüketici'],
        ['taslak', 'respondent', 'satıcı'],
      ]),
      'costs.fee',
    );

  test('is owed by the seller alone where the Ministry pays for the consumer', () => {
    expect(feeClauseIn('precondition')).toContain(
      'hesabına Taslak Pazarlama Ltd. Şti. tarafından ödenecektir.',
    );
  });

  test('is shared equally in a voluntary file', () => {
    expect(feeClauseIn('voluntary')).toContain('uyuşmazlığın taraflarınca eşit olarak ödenecektir.');
  });
});
