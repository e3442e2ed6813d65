import fc from 'fast-check';
import { beside, draftOf, warnings, withValues } from '../../../test/support/checkedDrafts';
import { monthlyInstalments } from '../../domain/monthlyInstalments';

const planOf = (first, second) => [
  { day: '2027-01-29', amount: first },
  { day: '2027-02-26', amount: second },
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

describe('the shares of the mediator’s fee', () => {
  const sharing = (...amounts) =>
    draftOf('other', [], {
      mediatorFee: 12_000,
      feeShares: amounts.map((amount) => ({ party: 'kemal', amount })),
    });

  test('warn when they do not make up the fee', () => {
    expect(warnings('C06', sharing(6_000, 5_000))).toEqual([
      'costs.fee: Ücret payları 11.000,00 TL ediyor; arabuluculuk ücreti ise 12.000,00 TL.',
    ]);
  });

  test('pass when they do', () => {
    expect(warnings('C06', sharing(7_000, 5_000))).toEqual([]);
  });

  test('raise nothing when there is no table of them', () => {
    expect(beside('costs.fee', sharing())).toEqual([]);
  });
});

describe('the balance of an account', () => {
  const INVOICED = { accountBasis: 'fatura', invoices: [{ amount: 60_000 }, { amount: 40_000 }] };
  const CUT_OFF = { accountBasis: 'cari hesap', cutOffBalance: 100_000 };
  const account = (values, adding) =>
    draftOf('commercial', ['invoiceAccount'], { accountBalance: 90_000, ...values }, { adding });

  test.each([INVOICED, CUT_OFF])(
    'by $accountBasis warns when no clause explains why it is lower',
    (values) => {
      expect(warnings('C06', account(values))).toEqual([
        'invoiceAccount.payment: Bakiye ile varsa düşülenler 90.000,00 TL ediyor; dökümü verilen alacak ise 100.000,00 TL.',
      ]);
    },
  );

  test('passes once the discount is listed', () => {
    const values = { ...INVOICED, accountDeductions: [{ reason: 'iskonto', amount: 10_000 }] };
    expect(
      beside('invoiceAccount.payment', account(values, ['invoiceAccount.deductions'])),
    ).not.toContainEqual(expect.stringContaining('C06'));
  });

  test('is not held to invoices that the agreement no longer lists', () => {
    expect(warnings('C06', account({ ...INVOICED, ...CUT_OFF, cutOffBalance: 90_000 }))).toEqual([]);
  });
});

describe('the net price of produce', () => {
  const price = (produceBalance) =>
    draftOf('agricultural', ['producePayment'], { deliveriesMade: [{ amount: 121_000 }], produceBalance });

  test('warns when it differs from the deliveries', () => {
    expect(warnings('C06', price(112_000))).toEqual([
      'producePayment.payment: Net bedel ile varsa kesintiler 112.000,00 TL ediyor; teslimlerin bedeli ise 121.000,00 TL.',
    ]);
  });

  test('passes when it equals them', () => {
    expect(warnings('C06', price(121_000))).toEqual([]);
  });
});

describe('the notes given as security', () => {
  const notesFor = (amount) =>
    draftOf('other', ['security'], {
      securityKind: 'senet',
      securityAmount: 50_000,
      securityItems: [{ amount }],
    });

  test('warn when they fall short of the security promised', () => {
    expect(warnings('C06', notesFor(5_000))).toEqual([
      'security.delivery: Teslim edilecek teminatlar 5.000,00 TL ediyor; teminat tutarı ise 50.000,00 TL.',
    ]);
  });

  test('pass when they make it up', () => {
    expect(warnings('C06', notesFor(50_000))).toEqual([]);
  });
});

describe('a balance after a set-off', () => {
  const parties = [
    ['ornek', 'applicant', 'gönderen'],
    ['taslak', 'respondent', 'taşıyıcı'],
  ];
  const CARRIER_OWES = {
    cargoCompensation: 144_000,
    freightOwed: 39_000,
    carriageBalance: 105_000,
    carriagePayer: 'taslak',
  };
  const carriage = (values) =>
    draftOf('commercial', ['carriage'], { ...CARRIER_OWES, ...values }, { parties });

  test('passes when the side with the smaller claim pays the difference', () => {
    expect(warnings('C06', carriage())).toEqual([]);
  });

  test('warns when it is not the difference', () => {
    expect(warnings('C06', carriage({ carriageBalance: 144_000 }))).toEqual([
      'carriage.payment: Karşılıklı alacakların farkı 105.000,00 TL ediyor; ödenecek bakiye ise 144.000,00 TL.',
    ]);
  });

  test.each([{ carriagePayer: 'ornek' }, { cargoCompensation: null, carriageBalance: 39_000 }])(
    'warns when the side with the larger claim pays it: %j',
    (values) => {
      expect(warnings('C06', carriage(values))).toEqual([
        'carriage.payment: Hesaba göre alacaklı çıkan taraf, bakiyeyi ödeyen olarak gösterilmiş.',
      ]);
    },
  );

  test('of claims in two currencies gets a note', () => {
    const freightOwed = { kind: 'money', amount: 100_000, currency: 'EUR' };
    expect(beside('carriage.payment', withValues(carriage(), { freightOwed }))).toContain('note C06');
  });

  test('of a farmer’s advances is not paid by the buyer who gave them', () => {
    const values = { advances: [{ amount: 80_000 }], advanceBalance: 80_000, advancesInputsPayer: 'zeynep' };
    expect(warnings('C06', draftOf('agricultural', ['advancesInputs'], values))).toEqual([
      'advancesInputs.balance: Hesaba göre alacaklı çıkan taraf, bakiyeyi ödeyen olarak gösterilmiş.',
    ]);
  });
});

describe('the monthly sum until an eviction', () => {
  const withNewRentFrom = (newRentDate, interimRent) =>
    draftOf('rent', ['eviction', 'rentDetermination'], { newRent: 34_500, newRentDate, interimRent });

  test('warns when it differs from a new rent that has begun', () => {
    expect(warnings('C06', withNewRentFrom('2027-01-07', 28_000))).toEqual([
      'eviction.interimUse: Tahliyeye kadar aylık bedel 28.000,00 TL; anlaşma tarihinde yürürlükte olan yeni kira ise 34.500,00 TL.',
    ]);
  });

  test('passes when it is that rent', () => {
    expect(warnings('C06', withNewRentFrom('2027-01-07', 34_500))).toEqual([]);
  });

  test('may differ from a new rent that begins later', () => {
    expect(warnings('C06', withNewRentFrom('2027-01-08', 28_000))).toEqual([]);
  });
});

describe('shares', () => {
  const proceeds = (...shares) =>
    draftOf('coownership', ['auctionSale'], { proceedsShares: shares.map((share) => ({ share })) });

  test('of a sale’s proceeds warn when they leave some to nobody', () => {
    expect(warnings('C06', proceeds('1/2', '1/3'))).toEqual([
      'auctionSale.proceeds: “Satış bedelindeki paylar” listesinde payların toplamı bir tam etmiyor.',
    ]);
  });

  test('of a sale’s proceeds pass when they make a whole', () => {
    expect(warnings('C06', proceeds('1/2', '1/3', '1/6'))).toEqual([]);
  });

  test('of two bank accounts are counted for each apart', () => {
    const bankShares = ['410022', '410023'].map((account) => ({ account, share: '1/1' }));
    const adding = ['movablesPartition.bankAccounts'];
    expect(
      warnings('C06', draftOf('coownership', ['movablesPartition'], { bankShares }, { adding })),
    ).toEqual([]);
  });
});
