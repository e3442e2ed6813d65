import {
  beside,
  draftOf,
  warnings,
  withoutClause,
  withText,
  withValues,
} from '../../../test/support/checkedDrafts';

const BAD_IBAN = { kind: 'iban', iban: 'TR009999900000000000000005', bank: '', holder: '' };
const leave = (values) =>
  draftOf('labour', ['annualLeave'], { leavePay: 52_000, annualLeaveDueDate: '2027-01-22', ...values });

describe('a payment', () => {
  test('with payer, payee, amount, day and a good IBAN passes', () => {
    expect(warnings('C04', leave({ annualLeaveIban: 'kemal' }))).toEqual([]);
  });

  test.each([
    [{ annualLeavePayer: [] }, 'borçlu'],
    [{ annualLeavePayee: [] }, 'alacaklı'],
    [{ leavePay: null }, 'sıfırdan büyük bir tutar'],
    [{ leavePay: 0 }, 'sıfırdan büyük bir tutar'],
    [{ annualLeaveDueDate: null }, 'ödeme tarihi'],
  ])('with %j warns', (values, part) => {
    expect(warnings('C04', leave(values))).toEqual([
      `annualLeave.payment: Yıllık izin ücreti için ${part} belirlenmedi.`,
    ]);
  });

  test('to the payer warns', () => {
    expect(warnings('C04', leave({ annualLeavePayer: 'kemal' }))).toEqual([
      'annualLeave.payment: Yıllık izin ücreti için aynı taraf hem borçlu hem alacaklı gösterilmiş.',
    ]);
  });

  test('from which more is deducted than is owed warns', () => {
    const values = { idlePeriodPay: 100_000, severanceSetOff: 150_000, reinstatementDueDate: '2027-02-05' };
    const draft = draftOf('labour', ['reinstatement'], values, { adding: ['reinstatement.setOff'] });
    expect(warnings('C04', draft)).toEqual([
      'reinstatement.payment: Boşta geçen süre ücreti için sıfırdan büyük bir tutar belirlenmedi.',
    ]);
  });

  test('in two currencies is definite', () => {
    const draft = draftOf('labour', ['noReinstatement'], {
      idlePeriodPay: 66_000,
      noReinstatementDueDate: '2027-01-29',
    });
    const euros = { kind: 'money', amount: 500_000, currency: 'EUR' };
    expect(warnings('C04', withValues(draft, { nonRestartCompensation: euros }))).toEqual([]);
  });

  test('that a lump sum covers lacks its day at the lump sum', () => {
    expect(warnings('C04', draftOf('labour', ['annualLeave', 'lumpSum'], { leavePay: 52_000 }))).toEqual([
      'lumpSum.payment: Toplam borç için ödeme tarihi belirlenmedi.',
    ]);
  });

  test('by rows that lack the same thing warns once', () => {
    const row = { payer: 'zeynep', payee: 'kemal', claim: 'manevi tazminat', amount: 150_000 };
    expect(warnings('C04', draftOf('labour', ['workAccident'], { accidentItems: [row, row] }))).toHaveLength(
      1,
    );
  });

  test('rewritten as free text gets a note and no warning', () => {
    const draft = withText(
      leave({ annualLeaveDueDate: null }),
      'annualLeave.payment',
      'Ocak sonunda ödenir.',
    );
    expect(beside('annualLeave.payment', draft)).toEqual(['note C04']);
  });
});

describe('an IBAN with wrong check digits', () => {
  test('warns in a sentence', () => {
    expect(warnings('C04', withValues(leave(), { annualLeaveIban: BAD_IBAN }))).toEqual([
      'annualLeave.payment: “IBAN (yıllık izin ücreti)” alanındaki IBAN geçerli değil.',
    ]);
  });

  test('warns in a table', () => {
    const accidentItems = { kind: 'items', items: [{ iban: BAD_IBAN }] };
    expect(warnings('C04', withValues(draftOf('labour', ['workAccident']), { accidentItems }))).toContain(
      'workAccident.payment: “İş kazası tazminat kalemleri” alanındaki IBAN geçerli değil.',
    );
  });

  test('is ignored once no clause prints it', () => {
    expect(warnings('C04', withValues(leave(), { creditorIban: BAD_IBAN }))).toEqual([]);
  });
});

describe('a parcel', () => {
  test.each(['province', 'district', 'neighbourhood', 'parcel'])('with no %s warns', (part) => {
    expect(warnings('C04', draftOf('family', ['familyHome'], { home: { [part]: '' } }))).toEqual([
      'familyHome.home: “Aile konutunun tapu kaydı” alanında il, ilçe, mahalle veya parsel eksik.',
    ]);
  });

  test('left empty warns', () => {
    expect(warnings('C04', draftOf('family', ['familyHome']))).toHaveLength(1);
  });

  test('in a village, with no block number, passes', () => {
    expect(warnings('C04', draftOf('family', ['familyHome'], { home: { block: '' } }))).toEqual([]);
  });
});

describe('an eviction', () => {
  const eviction = (values) =>
    draftOf('rent', ['eviction'], {
      evictionDate: '2027-03-31',
      premisesAddress: 'Manolya Sok. 12',
      ...values,
    });

  test('with a day and an address passes', () => {
    expect(warnings('C04', eviction())).toEqual([]);
  });

  test('with no day warns', () => {
    expect(warnings('C04', eviction({ evictionDate: null }))).toEqual([
      'eviction.vacate: “Tahliye tarihi” alanı boş veya belgeden çıkarılmış.',
    ]);
  });

  test('with no address warns', () => {
    expect(warnings('C04', eviction({ premisesAddress: null }))).toEqual([
      'lease.lease: “Kiralananın adresi” alanı boş veya belgeden çıkarılmış.',
    ]);
  });

  test('whose undertaking to vacate was deleted warns', () => {
    expect(warnings('C04', withoutClause(eviction(), 'eviction.vacate'))).toEqual([
      'eviction.leaseEnd: Tahliye maddesi belgeden çıkarılmış.',
    ]);
  });
});
