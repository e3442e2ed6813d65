import { withOptionalClauses } from '../../../../dev/samples/sampleDraft';
import { newDraft, printedClause } from '../../../../test/support/agreements';
import { renderAgreement } from '../../../documents/agreement/renderAgreement';

const type = 'consumer';
const BUYER_AND_SELLER = [
  ['zeynep', 'applicant', 'tüketici'],
  ['taslak', 'respondent', 'satıcı'],
];
const WITH_IMPORTER_AND_LENDER = [
  ...BUYER_AND_SELLER,
  ['ornek', 'respondent', 'ithalatçı'],
  ['banka', 'respondent', 'kredi veren'],
];

test.each([
  ['goodsRefund', 'refundGround'],
  ['defectiveVehicle', 'vehicleRemedy'],
  ['defectiveService', 'serviceRemedy'],
  ['housingSale', 'housingOutcome'],
])('a rescission in %s is drafted with a refund from the seller alone', (subTopic, remedyKey) => {
  const draft = newDraft({ type, subTopics: [subTopic] }, { [remedyKey]: 'dönme' }, WITH_IMPORTER_AND_LENDER);

  expect(renderAgreement(draft).debts).toMatchObject([{ payerIds: ['taslak'], payeeIds: ['zeynep'] }]);
});

test('the importer undertakes a replacement with the seller, and the lender does not', () => {
  const draft = newDraft(
    { type, subTopics: ['defectiveVehicle'] },
    { vehicleRemedy: 'değişim' },
    WITH_IMPORTER_AND_LENDER,
  );

  expect(printedClause(draft, 'defectiveVehicle.replacement')).toContain(
    'Satıcı Taslak Pazarlama Ltd. Şti. ve ithalatçı Örnek Sanayi ve Ticaret A.Ş., fiyat farkı istemeksizin',
  );
});

test('a refund of fees alone is owed by the lender to the consumer', () => {
  const draft = newDraft(
    { type, subTopics: ['consumerCredit'] },
    { creditDemand: 'yalnız ücret iadesi' },
    WITH_IMPORTER_AND_LENDER,
  );

  expect(renderAgreement(draft).debts).toMatchObject([{ payerIds: ['banka'], payeeIds: ['zeynep'] }]);
});

test('a new day for handing over a home does not settle the delay or its defects', () => {
  const draft = newDraft(
    { type, subTopics: ['housingSale'] },
    { housingOutcome: 'teslim' },
    BUYER_AND_SELLER,
  );

  expect(printedClause(draft, 'housingSale.delivery')).toContain(
    'gecikme zararından, eksik işten ve ayıptan doğan haklar saklıdır',
  );
});

test('transferring a home needs the annotation for land', () => {
  const draft = newDraft(
    { type, subTopics: ['housingSale'] },
    { housingOutcome: 'teslim' },
    BUYER_AND_SELLER,
  );

  expect(renderAgreement(draft).enforceability).toBe('conveyance');
});

test('giving a timeshare back needs the annotation for land', () => {
  const draft = newDraft(
    { type, subTopics: ['holidayContract'] },
    { holidayOutcome: 'sona erme' },
    BUYER_AND_SELLER,
  );

  expect(renderAgreement(withOptionalClauses(draft)).enforceability).toBe('conveyance');
});

test('a package tour is offered no transfer of land', () => {
  const values = { holidayKind: 'paket tur', holidayOutcome: 'sona erme' };
  const draft = newDraft({ type, subTopics: ['holidayContract'] }, values, BUYER_AND_SELLER);

  expect(renderAgreement(withOptionalClauses(draft)).enforceability).toBe('onRequest');
});
