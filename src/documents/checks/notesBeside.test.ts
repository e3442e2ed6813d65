import { beside, draftOf, withText, withValues } from '../../../test/support/checkedDrafts';

test.each([
  ['C02', 'family', ['jewellery'], 'familyRelationship.limits'],
  ['C05', 'rent', ['eviction'], 'eviction.vacate'],
  ['C07', 'other', [], 'closing.copies'],
  ['C09', 'family', ['propertyRegime'], 'propertyRegime.regime'],
  ['C10', 'commercial', ['commercialLoan'], 'commercialLoan.payment'],
  ['C21', 'labour', ['release'], 'release.release'],
  ['C22', 'commercial', ['insuranceClaim'], 'insuranceClaim.payment'],
  ['C23', 'commercial', ['invoiceAccount', 'instalments'], 'instalments.plan'],
])('the note %s stands in %s %j beside %s', (id, type, subTopics, clause) => {
  expect(beside(clause, draftOf(type, subTopics))).toContain(`note ${id}`);
});

test('a release outside labour has no note on social security', () => {
  expect(beside('release.release', draftOf('other', ['release']))).toEqual(['note C22']);
});

test('instalments for anything but supplies have no note on late payment between businesses', () => {
  expect(beside('instalments.plan', draftOf('commercial', ['chequeNote', 'instalments']))).not.toContain(
    'note C23',
  );
});

describe('the note on foreign currency', () => {
  const wagesIn = (currency) =>
    withValues(draftOf('labour', ['unpaidWages']), {
      wageItems: { kind: 'items', items: [{ amount: { kind: 'money', amount: 200_000, currency } }] },
    });

  test('stands beside a sum in euros', () => {
    expect(beside('unpaidWages.items', wagesIn('EUR'))).toContain('note C12');
  });

  test('does not stand beside a sum in lira', () => {
    expect(beside('unpaidWages.items', wagesIn('TRY'))).not.toContain('note C12');
  });
});

test('a template’s own note stays beside its clause after a rewording', () => {
  const draft = withText(
    draftOf('labour', ['annualLeave']),
    'annualLeave.days',
    'Yirmi altı gün izin kalmıştır.',
  );
  expect(beside('annualLeave.days', draft)).toEqual(['note template']);
});
