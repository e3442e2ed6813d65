import { draftOf, warnings, withValues } from '../../../test/support/checkedDrafts';

describe('the court’s annotation', () => {
  test.each([
    ['rent', 'rentArrears'],
    ['coownership', 'movablesPartition'],
    ['agricultural', 'farmLease'],
    ['agricultural', 'farmlandSuccession'],
  ])('is compulsory in %s %s', (type, subTopic) => {
    expect(warnings('C08', draftOf(type, [subTopic]))).toEqual([
      'annotation.compulsory: Bu uyuşmazlıkta icra edilebilirlik şerhi zorunludur.',
    ]);
  });

  test('is advised in a voluntary rent file', () => {
    expect(warnings('C08', draftOf('rent', ['rentArrears'], {}, { kind: 'voluntary' }))).toEqual([
      'annotation.advised: Bu uyuşmazlıkta icra edilebilirlik şerhi alınmasını önerin.',
    ]);
  });

  test.each([
    ['other', 'security', { securityKind: 'ipotek' }, []],
    ['family', 'propertyRegime', {}, ['propertyRegime.landInLieu']],
    ['family', 'familyHome', { homeOutcome: 'devir' }, []],
    ['family', 'familyHome', { homeOutcome: 'oturma hakkı' }, []],
    ['consumer', 'housingSale', { housingOutcome: 'teslim' }, []],
    ['consumer', 'holidayContract', {}, ['holidayContract.transferBack']],
  ])('is compulsory where %s %s %j conveys land', (type, subTopic, values, adding) => {
    expect(warnings('C08', draftOf(type, [subTopic], values, { kind: 'voluntary', adding }))).toEqual([
      'annotation.conveyance: Bu anlaşma için icra edilebilirlik şerhi zorunludur.',
    ]);
  });

  test.each([
    ['family', 'familyHome', { homeOutcome: 'boşaltma' }],
    ['consumer', 'housingSale', { housingOutcome: 'yalnız tazminat' }],
    ['agricultural', 'producePayment', {}],
  ])('is not warned of in %s %s %j', (type, subTopic, values) => {
    expect(warnings('C08', draftOf(type, [subTopic], values))).toEqual([]);
  });
});

describe('a surety', () => {
  const BY_HAND = 'security.surety: Belgeyi yazdırın ve kefalet bölümünü kefile elle doldurtun.';
  const secured = (values, options) =>
    draftOf('other', ['paymentDefault', 'security'], { securityKind: 'kefalet', ...values }, options);

  test.each(['alındı', 'gerekmiyor'])(
    'whose spouse’s consent is "%s" must only write by hand',
    (suretySpouseConsent) => {
      expect(warnings('C11', secured({ suretySpouseConsent }))).toEqual([BY_HAND]);
    },
  );

  test.each(['yok', null])('whose spouse’s consent is %j warns again', (suretySpouseConsent) => {
    expect(warnings('C11', secured({ suretySpouseConsent }))).toEqual([
      BY_HAND,
      'security.surety: Kefilin eşinin rızası yok veya işaretlenmedi.',
    ]);
  });

  test('cannot cover a penalty', () => {
    const draft = secured(
      { suretySpouseConsent: 'alındı', penaltyAmount: 7_500 },
      { adding: ['paymentDefault.penalty'] },
    );
    expect(warnings('C11', draft)).toEqual([
      BY_HAND,
      'paymentDefault.penalty: Anlaşmada hem kefalet hem ceza koşulu var; kefalet cezayı güvence altına almaz.',
    ]);
  });

  test('is not warned of once the security is a pledge', () => {
    expect(warnings('C11', secured({ securityKind: 'rehin', suretySpouseConsent: 'yok' }))).toEqual([]);
  });
});

describe('sub-topics', () => {
  test('that contradict each other warn once', () => {
    expect(warnings('conflict', draftOf('labour', ['reinstatement', 'severanceNotice']))).toEqual([
      'reinstatement.restart: “Kıdem ve ihbar tazminatı” ile “İşe iade (işe başlatma)” birbiriyle çelişiyor.',
    ]);
  });

  test('that go together pass', () => {
    expect(warnings('conflict', draftOf('labour', ['noReinstatement', 'severanceNotice']))).toEqual([]);
  });
});

describe('a tenant who does not sign', () => {
  const parties = [
    ['kemal', 'applicant', 'kiraya veren'],
    ['zeynep', 'respondent', 'kiracı'],
    ['murat', 'respondent', 'kiracı'],
  ];
  const withoutMurat = (values) =>
    withValues(draftOf('rent', ['eviction'], values, { parties }), {
      signing: { kind: 'signing', methods: { murat: 'none' } },
    });

  test('is warned of while a clause still names him', () => {
    expect(warnings('C07', withoutMurat())).toEqual([
      'lease.lease: Maddelerde adı geçen Murat Numune belgeyi imzalamıyor.',
    ]);
  });

  test('raises nothing once he is taken out of the clauses', () => {
    expect(warnings('C07', withoutMurat({ tenant: 'zeynep' }))).toEqual([]);
  });
});
