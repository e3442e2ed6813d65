import { sampleAgreements } from '../../../dev/samples/sampleAgreements';
import { beside, draftOf } from '../../../test/support/checkedDrafts';
import { DISPUTE_TYPES } from '../../domain/caseFile';
import { renderAgreement } from '../agreement/renderAgreement';
import { checkAgreement } from './checkAgreement';

const warningsIn = (agreement) => checkAgreement(agreement).filter(({ level }) => level === 'warning');

test('a warning gives the fault, the law, the article and the clause to go to', () => {
  const agreement = renderAgreement(draftOf('family', ['householdGoods'], { violenceAlleged: 'evet' }));
  expect(warningsIn(agreement)).toEqual([
    {
      level: 'warning',
      id: 'C01',
      message:
        'Dosyada aile içi şiddet iddiası var. Aile içi şiddet iddiası içeren uyuşmazlık arabuluculuğa elverişli ' +
        'değildir; süreç sona erdirilir.',
      article: '6325 md. 1/2, 17/1',
      clauseId: agreement.clauses.find(({ title }) => title === 'Anlaşmanın sınırı').id,
    },
  ]);
});

test('what undoes the whole agreement is listed before what leaves one duty uncertain', () => {
  const draft = draftOf('labour', ['reinstatement'], {
    idlePeriodPay: 120_000,
    nonRestartCompensation: 240_000,
  });
  expect(warningsIn(renderAgreement(draft)).map(({ id }) => id)).toEqual(['C18', 'C04']);
});

test('warnings come before notes', () => {
  expect(beside('reinstatement.compensation', draftOf('labour', ['reinstatement']))).toEqual([
    'warning C18',
    'note C19',
    'note C05',
  ]);
});

test('a reassurance is a few words and an article', () => {
  const values = { leaseKind: 'konut', currentRent: 15_000, securityGiver: 'zeynep', securityAmount: 45_000 };
  const findings = checkAgreement(renderAgreement(draftOf('rent', ['security'], values)));
  expect(findings.filter(({ level }) => level === 'reassurance')).toMatchObject([
    { message: 'Üç aylık kira sınırı içinde', article: 'TBK md. 342' },
  ]);
});

test.each(DISPUTE_TYPES)('the %s samples raise no warning that better values would avoid', (type) => {
  const alwaysWarnedOf = ['C08', 'C11', 'C26'];
  const avoidable = sampleAgreements(type).flatMap(({ name, agreement }) =>
    warningsIn(agreement)
      .filter(({ id }) => !alwaysWarnedOf.includes(id))
      .map(({ id }) => `${name} ${id}`),
  );
  expect(avoidable).toEqual([]);
});
