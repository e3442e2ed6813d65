import { beside, draftOf, warnings, withoutClause } from '../../../test/support/checkedDrafts';

const reinstated = (values) =>
  draftOf('labour', ['reinstatement'], {
    grossWage: 60_000,
    amountBasis: 'brüt',
    restartDate: '2027-02-01',
    idlePeriodPay: 120_000,
    nonRestartCompensation: 240_000,
    ...values,
  });

describe('taking an employee back', () => {
  test('with the day and both sums passes', () => {
    expect(warnings('C18', reinstated())).toEqual([]);
  });

  describe.each([
    ['restartDate', 'reinstatement.restart', 'İşe başlatma tarihi'],
    ['idlePeriodPay', 'reinstatement.idlePay', 'Boşta geçen süre ücreti'],
    ['nonRestartCompensation', 'reinstatement.compensation', 'İşe başlatmama tazminatı'],
  ])('needs %s', (key, clause, label) => {
    test('and warns while it is empty', () => {
      expect(warnings('C18', reinstated({ [key]: null }))).toEqual([
        `${clause}: “${label}” alanı boş veya belgeden çıkarılmış.`,
      ]);
    });

    test('and warns once its clause is deleted', () => {
      expect(warnings('C18', withoutClause(reinstated(), clause))).toEqual([expect.stringContaining(label)]);
    });
  });

  test('is the only settlement of a reinstatement claim that needs them', () => {
    expect(warnings('C18', draftOf('labour', ['noReinstatement']))).toEqual([]);
  });
});

describe('compensation for not taking an employee back', () => {
  test.each([239_999.99, 480_000.01])('of %d on a wage of 60.000 warns', (nonRestartCompensation) => {
    expect(warnings('C19', reinstated({ nonRestartCompensation }))).toEqual([
      'reinstatement.compensation: İşe başlatmama tazminatı 240.000,00 TL ile 480.000,00 TL arasında değil.',
    ]);
  });

  test.each([240_000, 480_000])('of %d on a wage of 60.000 passes', (nonRestartCompensation) => {
    expect(beside('reinstatement.compensation', reinstated({ nonRestartCompensation }))).toContain(
      'reassurance C19',
    );
  });

  test('agreed net gets a note, since the wage is gross', () => {
    const draft = reinstated({ amountBasis: 'net', nonRestartCompensation: 200_000 });
    expect(beside('reinstatement.compensation', draft)).toEqual(['note C19', 'note C05']);
  });
});

describe('an employee’s release', () => {
  const released = (values) =>
    draftOf('labour', ['annualLeave', 'release'], {
      employmentEndDate: '2026-12-07',
      leavePay: 52_000,
      annualLeaveIban: 'kemal',
      ...values,
    });

  test('a month after the end, with amounts and an account, passes', () => {
    expect(beside('release.release', released())).toContain('reassurance C20');
  });

  test.each([
    [{ employmentEndDate: null }, 'İbra var, ancak iş sözleşmesinin sona erme tarihi girilmedi.'],
    [
      { employmentEndDate: '2026-12-08' },
      'Sözleşmenin sona ermesinden sonraki bir aylık süre 08.01.2027 tarihinde doluyor.',
    ],
    [{ releasedClaims: [{ claim: 'ikramiye' }] }, 'İbra edilen alacaklardan en az birinin tutarı yazılmadı.'],
    [{ annualLeaveIban: null }, 'İbra var, ancak işçiye yapılacak ödeme için IBAN girilmedi.'],
  ])('with %j warns', (values, fault) => {
    expect(warnings('C20', released(values))).toEqual([`release.release: ${fault}`]);
  });

  test('may be paid into the account of a lump sum', () => {
    const values = { employmentEndDate: '2026-11-30', leavePay: 52_000, creditorIban: 'kemal' };
    expect(warnings('C20', draftOf('labour', ['annualLeave', 'lumpSum', 'release'], values))).toEqual([]);
  });

  test.each([
    ['labour', 'employerClaims'],
    ['commercial', 'invoiceAccount'],
  ])('is not what a release in %s %s is', (type, subTopic) => {
    expect(warnings('C20', draftOf(type, [subTopic, 'release']))).toEqual([]);
  });
});

describe('a penalty', () => {
  const penalised = (subTopic) =>
    draftOf('labour', [subTopic, 'paymentDefault'], {}, { adding: ['paymentDefault.penalty'] });

  test('on the employee warns', () => {
    expect(warnings('C20', penalised('employerClaims'))).toEqual([
      'paymentDefault.penalty: Ceza koşulu yalnız işçinin borcuna bağlanmış.',
    ]);
  });

  test('on the employer passes', () => {
    expect(warnings('C20', penalised('unpaidWages'))).toEqual([]);
  });
});
