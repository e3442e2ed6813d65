import fc from 'fast-check';
import { beside, draftOf, warnings, withValues } from '../../../test/support/checkedDrafts';
import { monthlyInstalments } from '../../domain/monthlyInstalments';

const planOf = (first, second, days = ['2027-01-29', '2027-02-26']) => [
  { day: days[0], amount: first },
  { day: days[1], amount: second },
];
const instalments = (values, options) =>
  draftOf('other', ['instalments'], { totalAmount: 10_000, ...values }, options);

describe('an instalment plan', () => {
  test('one kuruş short warns', () => {
    expect(warnings('C06', instalments({ plan: planOf(5_000, 4_999.99) }))).toEqual([
      'instalments.plan: Taksitler ile varsa önceki ödeme 9.999,99 TL ediyor; toplam borç ise 10.000,00 TL.',
    ]);
  });

  test('passes when it makes up the total with what was already paid', () => {
    const draft = instalments(
      { plan: planOf(4_000, 4_000), paidAmount: 2_000 },
      { adding: ['totalDebt.alreadyPaid'] },
    );
    expect(beside('instalments.plan', draft)).toContain('reassurance C06');
  });

  test('is not helped by an earlier payment that no clause states', () => {
    expect(warnings('C06', instalments({ plan: planOf(4_000, 4_000), paidAmount: 2_000 }))).toHaveLength(1);
  });

  test('in lira does not pay the same figure in euros', () => {
    const totalAmount = { kind: 'money', amount: 1_000_000, currency: 'EUR' };
    expect(
      warnings('C06', withValues(instalments({ plan: planOf(5_000, 5_000) }), { totalAmount })),
    ).toHaveLength(1);
  });

  test('not yet entered gets a note', () => {
    expect(beside('instalments.plan', instalments())).toContain('note C06');
  });

  test.each([[['2027-02-26', '2027-01-29']], [['2027-01-29', '2027-01-29']]])('on %j warns', (days) => {
    expect(warnings('C06', instalments({ plan: planOf(5_000, 5_000, days) }))).toEqual([
      'instalments.plan: Taksit tarihleri sıralı değil; her taksit bir öncekinden sonra olmalı.',
    ]);
  });

  test('that starts the day before signing warns', () => {
    expect(
      warnings('C06', instalments({ plan: planOf(5_000, 5_000, ['2027-01-06', '2027-02-06']) })),
    ).toEqual(['instalments.plan: Taksitlerden en az birinin vadesi anlaşma tarihinden önce.']);
  });

  test('that starts on the day of signing passes', () => {
    expect(
      warnings('C06', instalments({ plan: planOf(5_000, 5_000, ['2027-01-07', '2027-02-07']) })),
    ).toEqual([]);
  });

  test('that the app worked out never warns', () => {
    const neverWarns = fc.property(
      fc.integer({ min: 100, max: 1e11 }),
      fc.integer({ min: 1, max: 60 }),
      (amount, count) => {
        const draft = withValues(instalments(), {
          totalAmount: { kind: 'money', amount, currency: 'TRY' },
          plan: {
            kind: 'plan',
            instalments: monthlyInstalments(amount, count, '2027-01-31'),
            currency: 'TRY',
          },
        });
        expect(warnings('C06', draft)).toEqual([]);
      },
    );
    fc.assert(neverWarns, { seed: 6325, numRuns: 50 });
  });
});

describe('a total debt', () => {
  const total = (totalAmount) =>
    draftOf('labour', ['annualLeave', 'mutualTermination', 'lumpSum'], {
      leavePay: 50_000,
      extraBenefit: 200_000,
      totalAmount,
    });

  test('that differs from the debts it covers warns', () => {
    expect(warnings('C06', total(240_000))).toEqual([
      'totalDebt.total: Alacak kalemleri 250.000,00 TL ediyor; toplam borç ise 240.000,00 TL.',
    ]);
  });

  test('that equals them passes', () => {
    expect(warnings('C06', total(250_000))).toEqual([]);
  });
});

describe('the parts of several debtors', () => {
  const parts = (amount) =>
    instalments({ debtorParts: [{ party: 'zeynep', amount }] }, { adding: ['totalDebt.severalLiability'] });

  test('warn when they leave some of the debt to nobody', () => {
    expect(warnings('C06', parts(6_000))).toEqual([
      'totalDebt.severalLiability: Borçluların payları 6.000,00 TL ediyor; toplam borç ise 10.000,00 TL.',
    ]);
  });

  test('pass when they make up the total', () => {
    expect(warnings('C06', parts(10_000))).toEqual([]);
  });
});

describe('a deposit refund', () => {
  const refund = (depositRefund) => {
    const values = {
      depositValue: 45_000,
      depositDeductions: [{ reason: 'boya', amount: 5_000 }],
      depositRefund,
    };
    return draftOf('rent', ['depositReturn'], values, { adding: ['depositReturn.deductions'] });
  };

  test('that ignores the deductions warns', () => {
    expect(warnings('C06', refund(45_000))).toEqual([
      'depositReturn.refund: İade ile varsa kesintiler 50.000,00 TL ediyor; depozitonun değeri ise 45.000,00 TL.',
    ]);
  });

  test('of the value less the deductions passes', () => {
    expect(warnings('C06', refund(40_000))).toEqual([]);
  });
});

describe('what an employee still owes', () => {
  const balance = (employerBalance) => {
    const values = {
      employerItems: [{ claim: 'avans iadesi', amount: 25_000 }],
      wageSetOff: 10_000,
      employerBalance,
    };
    return draftOf('labour', ['employerClaims'], values, { adding: ['employerClaims.setOff'] });
  };

  test('warns when it ignores the set-off', () => {
    expect(warnings('C06', balance(25_000))).toEqual([
      'employerClaims.payment: Bakiye ile varsa takas 35.000,00 TL ediyor; işverenin alacakları ise 25.000,00 TL.',
    ]);
  });

  test('passes when it is the claims less the set-off', () => {
    expect(warnings('C06', balance(15_000))).toEqual([]);
  });
});
