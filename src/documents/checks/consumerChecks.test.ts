import { beside, draftOf, warnings } from '../../../test/support/checkedDrafts';

const CONSUMER_PAYS = { consumerCreditPayer: 'kemal', consumerCreditPayee: 'zeynep' };
const LENDER_PAYS = { consumerCreditPayer: 'zeynep', consumerCreditPayee: 'kemal' };

const credit = (values) =>
  draftOf(
    'consumer',
    ['consumerCredit', 'instalments', 'paymentDefault', 'security'],
    {
      ...CONSUMER_PAYS,
      creditDemand: 'borç hesabı',
      missedCount: 2,
      warningDays: 30,
      securityKind: 'rehin',
      ...values,
    },
    { adding: ['paymentDefault.acceleration'] },
  );

test('two missed instalments, thirty days’ warning and a pledge pass', () => {
  expect(warnings('C24', credit())).toEqual([]);
});

test('lawful acceleration is said to be so', () => {
  expect(beside('paymentDefault.acceleration', credit())).toContain('reassurance C24');
});

test.each([
  [
    { missedCount: 1 },
    'paymentDefault.acceleration: Muacceliyet için ikiden az taksidin ödenmemesi yeterli sayılmış.',
  ],
  [{ warningDays: 29 }, 'paymentDefault.acceleration: Muacceliyet uyarısının süresi otuz günden kısa.'],
  [{ warningDays: 0 }, 'paymentDefault.acceleration: Muacceliyet uyarısının süresi otuz günden kısa.'],
  [{ securityKind: 'senet' }, 'security.undertaking: Tüketicinin borcu için senet alınıyor.'],
  [
    { securityKind: 'kefalet' },
    'security.surety: Tüketicinin kefili müteselsil kefil olarak takip edilemez.',
  ],
])('a consumer’s debt with %j warns', (values, expected) => {
  expect(warnings('C24', credit(values))).toEqual([expected]);
});

test('the same terms on the lender’s debt pass', () => {
  expect(
    warnings('C24', credit({ ...LENDER_PAYS, missedCount: 1, warningDays: 7, securityKind: 'senet' })),
  ).toEqual([]);
});

test('acceleration gets a note until its warning period is typed', () => {
  expect(beside('paymentDefault.acceleration', credit({ warningDays: null }))).toContain('note C24');
});
