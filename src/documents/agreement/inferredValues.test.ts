import { newDraft, printedClause, shownIn, unfilledIn } from '../../../test/support/agreements';
import { renderAgreement } from './renderAgreement';

const debtsIn = (draft) => renderAgreement(draft).debts;

describe('the length of service', () => {
  const served = (employmentStartDate, employmentEndDate) =>
    newDraft({ type: 'labour', subTopics: ['severanceNotice'] }, { employmentStartDate, employmentEndDate });

  test.each([
    ['2020-06-01', '2026-11-30', '6 yıl 6 ay'],
    ['2026-01-01', '2026-12-31', '1 yıl'],
    ['2019-03-15', '2026-11-26', '7 yıl 8 ay 12 gün'],
    ['2026-11-30', '2026-11-30', '1 gün'],
  ])('from %s to %s is %s', (first, last, length) => {
    expect(printedClause(served(first, last), 'severanceNotice.service')).toContain(
      `kıdem süresini ${length},`,
    );
  });

  test('is asked when the dates are the wrong way round', () => {
    expect(unfilledIn(served('2026-11-30', '2020-06-01'))).toContain('serviceLength');
  });
});

describe('the other side of a debt', () => {
  const TWO = [
    ['ornek', 'applicant', 'yüklenici'],
    ['taslak', 'respondent', 'iş sahibi'],
  ];
  const works = (values, parties) =>
    newDraft({ type: 'commercial', subTopics: ['worksContract'] }, values, parties);

  test.each([{ worksContractPayer: 'taslak' }, { worksContractPayee: 'ornek' }])(
    'follows from %j between two parties',
    (values) => {
      expect(debtsIn(works(values, TWO))).toMatchObject([{ payerIds: ['taslak'], payeeIds: ['ornek'] }]);
    },
  );

  test('is never the surety', () => {
    const draft = works({ worksContractPayer: 'taslak' }, [...TWO, ['orhan', 'signer', 'kefil']]);

    expect(debtsIn(draft)).toMatchObject([{ payeeIds: ['ornek'] }]);
  });

  test('is asked among three parties', () => {
    const draft = works({ worksContractPayer: 'taslak' }, [...TWO, ['hasan', 'respondent', null]]);

    expect(unfilledIn(draft)).toContain('worksContractPayee');
  });

  test('is not guessed from who applied', () => {
    expect(debtsIn(works({}, TWO))).toMatchObject([{ payerIds: [], payeeIds: [] }]);
  });
});

test.each([
  ['sigorta tazminatı', 'sigorta', 'ornek'],
  ['rücu alacağı', 'ornek', 'sigorta'],
])('a %s is paid by %s to %s', (insuranceDemand, payer, payee) => {
  const draft = newDraft({ type: 'commercial', subTopics: ['insuranceClaim'] }, { insuranceDemand }, [
    ['ornek', 'applicant', 'sigortalı'],
    ['sigorta', 'respondent', 'sigortacı'],
  ]);

  expect(debtsIn(draft)).toMatchObject([{ payerIds: [payer], payeeIds: [payee] }]);
});

describe('whether the premises are the family home', () => {
  const blanksFor = (leaseKind) => unfilledIn(newDraft({ subTopics: ['eviction'] }, { leaseKind }));

  test('is asked of a home', () => {
    expect(blanksFor('konut')).toContain('isFamilyHome');
  });

  test('is not asked of a shop', () => {
    expect(blanksFor('çatılı işyeri')).not.toContain('isFamilyHome');
  });
});

describe('the family relationship', () => {
  const between = (first, second) =>
    newDraft({ type: 'family', subTopics: ['jewellery'] }, {}, [
      ['zeynep', 'applicant', first],
      ['kemal', 'respondent', second],
    ]);

  test('of two former spouses is a divorce', () => {
    expect(shownIn(between('eski eş', 'eski eş'))).toContain('familyRelationship.divorced');
  });

  test('of a spouse and a child is asked', () => {
    expect(unfilledIn(between('eş', 'altsoy'))).toContain('relationship');
  });
});

describe('a hak sahibi', () => {
  const DEPENDANT_AND_EMPLOYER = [
    ['zeynep', 'applicant', 'hak sahibi'],
    ['ornek', 'respondent', 'işveren'],
  ];
  const accident = (parties) => newDraft({ type: 'labour', subTopics: ['workAccident'] }, {}, parties);

  test('with no employee in the file claims for a dead one', () => {
    expect(shownIn(accident(DEPENDANT_AND_EMPLOYER))).toContain('employment.deceasedEmployee');
  });

  test('beside the employee does not', () => {
    const parties = [['hasan', 'applicant', 'işçi'], ...DEPENDANT_AND_EMPLOYER];

    expect(shownIn(accident(parties))).not.toContain('employment.deceasedEmployee');
  });
});
