import { beside, draftOf, warnings } from '../../../test/support/checkedDrafts';

describe('an instalment plan', () => {
  const planOn = (...days) =>
    draftOf('other', ['instalments'], {
      totalAmount: 10_000,
      plan: days.map((day) => ({ day, amount: 5_000 })),
    });

  test.each([
    ['2027-02-26', '2027-01-29'],
    ['2027-01-29', '2027-01-29'],
  ])('on %s and then %s warns', (first, second) => {
    expect(warnings('C06', planOn(first, second))).toEqual([
      'instalments.plan: Taksit tarihleri sıralı değil; her taksit bir öncekinden sonra olmalı.',
    ]);
  });

  test('that starts the day before signing warns', () => {
    expect(warnings('C06', planOn('2027-01-06', '2027-02-06'))).toEqual([
      'instalments.plan: Taksitlerden en az birinin vadesi anlaşma tarihinden önce.',
    ]);
  });

  test('that starts on the day of signing passes', () => {
    expect(warnings('C06', planOn('2027-01-07', '2027-02-07'))).toEqual([]);
  });
});

describe('a deadline', () => {
  test('to vacate that falls the day before signing warns', () => {
    expect(warnings('C06', draftOf('rent', ['eviction'], { evictionDate: '2027-01-06' }))).toEqual([
      'eviction.vacate: “Tahliye tarihi” alanındaki tarih, anlaşma tarihinden önce.',
    ]);
  });

  test('on the day of signing passes', () => {
    expect(warnings('C06', draftOf('rent', ['eviction'], { evictionDate: '2027-01-07' }))).toEqual([]);
  });

  test('to pay that was typed with last year warns', () => {
    expect(warnings('C06', draftOf('rent', ['rentArrears'], { rentArrearsDueDate: '2026-01-29' }))).toEqual([
      'rentArrears.payment: “Son ödeme günü (birikmiş kira borcu)” alanındaki tarih, anlaşma tarihinden önce.',
    ]);
  });

  test('to pay that a lump sum has replaced raises nothing', () => {
    const values = { rentArrearsDueDate: '2026-01-29', dueDate: '2027-01-29' };
    expect(warnings('C06', draftOf('rent', ['rentArrears', 'lumpSum'], values))).toEqual([]);
  });

  test('in a row of a table warns', () => {
    const repairWorks = [{ lastDay: '2027-02-01' }, { lastDay: '2026-02-01' }];
    expect(warnings('C06', draftOf('rent', ['premisesRepairs'], { repairWorks }))).toEqual([
      'premisesRepairs.repairs: “Kiraya verenin yapacağı onarımlar” alanındaki tarih, anlaşma tarihinden önce.',
    ]);
  });
});

describe('an employment', () => {
  const endingOn = (employmentEndDate) =>
    draftOf('labour', ['annualLeave'], { employmentStartDate: '2026-06-01', employmentEndDate });

  test('that ends before it began warns', () => {
    expect(warnings('C06', endingOn('2026-05-31'))).toEqual([
      'employment.relationship: “İşe giriş tarihi” alanındaki tarih, “İş sözleşmesinin sona erme tarihi” alanındakinden sonra.',
    ]);
  });

  test('of one day passes', () => {
    expect(warnings('C06', endingOn('2026-06-01'))).toEqual([]);
  });
});

describe('the day of the month on which rent is due', () => {
  test.each([0, 32])('warns at %i', (rentDay) => {
    expect(warnings('C06', draftOf('rent', ['eviction'], { rentDay }))).toEqual([
      'eviction.interimUse: “Aylık bedelin ödeme günü” 1 ile 31 arasında değil.',
    ]);
  });

  test.each([1, 31])('passes at %i', (rentDay) => {
    expect(warnings('C06', draftOf('rent', ['eviction'], { rentDay }))).toEqual([]);
  });
});

describe('a cheque', () => {
  const returnedOn = (instrumentReturnDate) =>
    draftOf('commercial', ['chequeNote'], { chequeNoteDueDate: '2027-02-05', instrumentReturnDate });

  test('that goes back before it is paid warns', () => {
    expect(warnings('C13', returnedOn('2027-02-04'))).toEqual([
      'chequeNote.return: Senetler, son ödeme gününden (05.02.2027) önce geri veriliyor.',
    ]);
  });

  test('that goes back on the day of payment passes', () => {
    expect(beside('chequeNote.return', returnedOn('2027-02-05'))).toContain('reassurance C13');
  });
});

describe.each([
  ['ödemeye kadar bekletme', 'pendingEnforcement.hold'],
  ['haricen tahsil bildirimi', 'pendingEnforcement.reportCollection'],
])('an enforcement file under %s', (enforcementOutcome, clause) => {
  const closedOn = (enforcementCloseDate) =>
    draftOf('other', ['lumpSum', 'pendingEnforcement'], {
      dueDate: '2027-02-05',
      enforcementOutcome,
      enforcementCloseDate,
    });

  test('warns when it closes before the last payment', () => {
    expect(warnings('C06', closedOn('2027-02-04'))).toEqual([
      `${clause}: Takibin kapatılacağı gün, son ödeme gününden (05.02.2027) önce.`,
    ]);
  });

  test('passes when it closes on that day', () => {
    expect(warnings('C06', closedOn('2027-02-05'))).toEqual([]);
  });
});

describe('ending a suit', () => {
  const plan = [
    { day: '2027-01-29', amount: 5_000 },
    { day: '2027-02-26', amount: 5_000 },
  ];
  const suit = (values) =>
    draftOf('other', ['instalments', 'pendingSuit'], { plan, suitOutcome: 'feragat', ...values });

  test('by a waiver before the last instalment warns', () => {
    expect(warnings('C13', suit({ suitPetitionDate: '2027-02-25' }))).toEqual([
      'pendingSuit.waiver: Feragat dilekçesi, son ödeme gününden (26.02.2027) önce veriliyor.',
    ]);
  });

  test('by a waiver on the day of the last instalment passes', () => {
    expect(beside('pendingSuit.waiver', suit({ suitPetitionDate: '2027-02-26' }))).toEqual([
      'reassurance C13',
    ]);
  });

  test('by a settlement may come before payment', () => {
    expect(warnings('C13', suit({ suitOutcome: 'sulh', suitPetitionDate: '2027-01-08' }))).toEqual([]);
  });

  test('by a waiver gets a note while no payment has a day', () => {
    expect(beside('pendingSuit.waiver', suit({ plan: null, suitPetitionDate: '2027-01-08' }))).toEqual([
      'note C13',
    ]);
  });
});
