import { withOptionalClauses } from '../../../../dev/samples/sampleDraft';
import { newDraft, printedClause, shownIn } from '../../../../test/support/agreements';
import { renderAgreement } from '../../../documents/agreement/renderAgreement';

const type = 'commercial';
const HOLDER_AND_DRAWER = [
  ['ornek', 'applicant', 'hamil'],
  ['taslak', 'respondent', 'keşideci'],
];

test('a drawer and a guarantor of a cheque each owe the whole sum', () => {
  const draft = newDraft({ type, subTopics: ['chequeNote'] }, {}, [
    ...HOLDER_AND_DRAWER,
    ['hasan', 'respondent', 'avalist'],
  ]);

  expect(printedClause(draft, 'chequeNote.payment')).toContain('müteselsilen ödemeyi');
});

test('a lone drawer is not called jointly liable', () => {
  const draft = newDraft({ type, subTopics: ['chequeNote'] }, {}, HOLDER_AND_DRAWER);

  expect(printedClause(draft, 'chequeNote.payment')).not.toContain('müteselsilen');
});

test('the seller refunds a rescinded sale, though the seller applied', () => {
  const parties = [
    ['ornek', 'applicant', 'satıcı'],
    ['taslak', 'respondent', 'alıcı'],
  ];

  const { debts } = renderAgreement(
    newDraft({ type, subTopics: ['commercialSale'] }, { saleRemedy: 'dönme' }, parties),
  );

  expect(debts).toMatchObject([{ payerIds: ['ornek'], payeeIds: ['taslak'] }]);
});

test('the compensation for an agent’s restraint counts towards the lump sum', () => {
  const parties = [
    ['ornek', 'applicant', 'acente'],
    ['taslak', 'respondent', 'müvekkil'],
  ];
  const values = { agencyItems: [{ claim: 'komisyon', amount: 80_000 }], agentRestraintCompensation: 15_000 };

  const draft = withOptionalClauses(
    newDraft({ type, subTopics: ['agencyDistribution', 'lumpSum'] }, values, parties),
  );

  expect(renderAgreement(draft).valueOf('totalAmount')).toMatchObject({ amount: 9_500_000 });
});

test('two people who part as partners are asked for no company signatories', () => {
  const parties = [
    ['kemal', 'applicant', 'devreden ortak'],
    ['hasan', 'respondent', 'devralan ortak'],
  ];

  const draft = newDraft({ type, subTopics: ['partnerExit'] }, {}, parties);

  expect(shownIn(draft)).not.toContain('commercialBase.signatories');
});

test('carriage with an insurance claim says once who keeps the damaged goods', () => {
  const parties = [
    ['sigorta', 'applicant', 'sigortacı'],
    ['taslak', 'respondent', 'taşıyıcı'],
  ];

  const draft = withOptionalClauses(
    newDraft({ type, subTopics: ['carriage', 'insuranceClaim'] }, {}, parties),
  );

  expect(shownIn(draft).filter((key) => key.endsWith('.salvage'))).toEqual(['carriage.salvage']);
});
