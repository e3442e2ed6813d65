import { beside, draftOf, warnings, withText, withValues } from '../../../test/support/checkedDrafts';
import { renderAgreement } from '../agreement/renderAgreement';
import { checkAgreement } from './checkAgreement';

const lease = (subTopics, values, options) =>
  draftOf('rent', subTopics, { leaseKind: 'konut', currentRent: 20_000, ...values }, options);

describe('a sanction for late payment', () => {
  const sanctioned = (values) =>
    lease(
      ['rentArrears', 'paymentDefault'],
      { missedCount: 2, penaltyAmount: 7_500, ...values },
      { adding: ['paymentDefault.acceleration', 'paymentDefault.penalty'] },
    );

  test.each(['konut', 'çatılı işyeri'])('on the tenant of a %s warns', (leaseKind) => {
    expect(warnings('C14', sanctioned({ leaseKind }))).toEqual([
      'paymentDefault.acceleration: Kiracının borcuna muacceliyet kaydı konmuş.',
      'paymentDefault.penalty: Kiracının borcuna ceza koşulu bağlanmış.',
    ]);
  });

  test('on any other tenant passes', () => {
    expect(warnings('C14', sanctioned({ leaseKind: 'diğer' }))).toEqual([]);
  });

  test('on the landlord passes', () => {
    expect(warnings('C14', sanctioned({ debtor: 'kemal', creditor: 'zeynep' }))).toEqual([]);
  });

  test('that no clause states passes', () => {
    expect(warnings('C14', lease(['rentArrears', 'paymentDefault'], { penaltyAmount: 7_500 }))).toEqual([]);
  });

  test('gets a note until the kind of lease is chosen', () => {
    expect(beside('paymentDefault.penalty', sanctioned({ leaseKind: null }))).toContain('note C14');
  });
});

describe('a new rent', () => {
  const increase = (values) =>
    lease(['rentDetermination'], {
      cpiAverage: 25.5,
      newRent: 25_100.01,
      rentGround: 'yıllık artış',
      leaseStartDate: '2022-02-01',
      newRentDate: '2027-01-31',
      ...values,
    });
  const messageOf = (draft) => checkAgreement(renderAgreement(draft)).find(({ id }) => id === 'C15').message;

  test('one kuruş over the index warns', () => {
    expect(warnings('C15', increase())).toEqual([
      'rentDetermination.newRent: Yeni kira, TÜFE ortalamasına göre bulunan sınırı (25.100,00 TL) aşıyor.',
    ]);
  });

  test('exactly at the index passes', () => {
    expect(beside('rentDetermination.newRent', increase({ newRent: 25_100 }))).toEqual(['reassurance C15']);
  });

  test('over the index in the fifth year is more than a risk', () => {
    expect(messageOf(increase())).not.toContain('risk');
  });

  test.each([{ newRentDate: '2027-02-01' }, { rentGround: 'uyarlama' }])(
    'over the index with %j is a risk',
    (values) => {
      expect(messageOf(increase(values))).toContain('riski vardır');
    },
  );

  test('is free in other leases', () => {
    expect(warnings('C15', increase({ leaseKind: 'diğer' }))).toEqual([]);
  });

  test('gets a note until the index is typed', () => {
    expect(beside('rentDetermination.newRent', increase({ cpiAverage: null }))).toEqual(['note C15']);
  });
});

describe('a tenant’s security', () => {
  const secured = (values, subTopic = 'rentArrears') =>
    lease([subTopic, 'security'], {
      securityKind: 'nakit',
      securityGiver: 'zeynep',
      securityAmount: 60_000,
      ...values,
    });

  test('one kuruş over three months’ rent warns', () => {
    expect(warnings('C16', secured({ securityAmount: 60_000.01 }))).toEqual([
      'security.undertaking: Teminat, üç aylık kirayı (60.000,00 TL) aşıyor.',
    ]);
  });

  test('of three months’ rent passes', () => {
    expect(beside('security.undertaking', secured())).toEqual(['reassurance C16']);
  });

  test('is measured by the new rent where one is agreed', () => {
    expect(
      warnings('C16', secured({ newRent: 25_000, securityAmount: 75_000 }, 'rentDetermination')),
    ).toEqual([]);
  });

  test.each([{ securityGiver: 'kemal' }, { leaseKind: 'diğer' }])('has no limit with %j', (values) => {
    expect(warnings('C16', secured({ securityAmount: 100_000, ...values }))).toEqual([]);
  });

  test('in another currency than the rent gets a note', () => {
    const securityAmount = { kind: 'money', amount: 500_000, currency: 'EUR' };
    expect(beside('security.undertaking', withValues(secured(), { securityAmount }))).toContain('note C16');
  });

  test('in a rewritten clause gets a note in place of the reassurance', () => {
    const draft = withText(secured(), 'security.undertaking', '{{securityKind}}: iki kez {{securityAmount}}');
    expect(beside('security.undertaking', draft)).toEqual(['note C16']);
  });

  test('in a rewritten clause still warns while its sum is too large', () => {
    const draft = withText(
      secured({ securityAmount: 100_000 }),
      'security.undertaking',
      '{{securityAmount}}',
    );
    expect(warnings('C16', draft)).toHaveLength(1);
  });
});

describe('leaving a home', () => {
  const parties = [
    ['kemal', 'applicant', 'kiraya veren'],
    ['zeynep', 'respondent', 'kiracı'],
    ['murat', 'signer', 'kiracının eşi'],
  ];

  test('that is the family’s warns, though the spouse is in the file, until a clause gives consent', () => {
    expect(warnings('C17', lease(['eviction'], { isFamilyHome: 'evet' }, { parties }))).toEqual([
      'eviction.leaseEnd: Kiralanan aile konutu, ancak anlaşmada kiracının eşinin rızası yok.',
    ]);
  });

  test('that may be the family’s warns', () => {
    expect(warnings('C17', lease(['eviction']))).toEqual([
      'eviction.leaseEnd: Kiralananın aile konutu olup olmadığı işaretlenmedi ve anlaşmada eşin rızası yok.',
    ]);
  });

  test('with a consent clause that names no spouse warns', () => {
    const draft = lease(['eviction'], { isFamilyHome: 'evet' }, { adding: ['eviction.spouseConsent'] });
    expect(beside('eviction.spouseConsent', draft)).toContain('warning C17');
  });

  test('with the spouse’s consent passes', () => {
    const draft = lease(
      ['eviction'],
      { isFamilyHome: 'evet' },
      { parties, adding: ['eviction.spouseConsent'] },
    );
    expect(warnings('C17', draft)).toEqual([]);
  });

  test.each([{ isFamilyHome: 'hayır' }, { leaseKind: 'çatılı işyeri' }])(
    'needs no consent with %j',
    (values) => {
      expect(warnings('C17', lease(['eviction'], values))).toEqual([]);
    },
  );
});
