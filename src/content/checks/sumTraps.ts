import type { CheckedClause, CheckedKey, KeyOfKind, ListKey } from './checkedKeys';
import type { Trap } from './trap';

export const FIGURES_DISAGREE = {
  id: 'C06',
  article: '6325 md. 18/3; İİK md. 32',
  rule: 'Birbirini tutmayan rakam ve tarihler borcu belirsiz bırakır.',
};

export interface SumTrap extends Trap {
  clause: CheckedClause;
  whole: CheckedKey;
  differs: (parts: string, whole: string) => string;
}

/** Its parts are the debts that the lump sum or the instalments cover. */
export const TOTAL_OF_DEBTS: SumTrap = {
  ...FIGURES_DISAGREE,
  clause: 'totalDebt.total',
  whole: 'totalAmount',
  differs: (parts, whole) => `Alacak kalemleri ${parts} ediyor; toplam borç ise ${whole}.`,
};

/** `part` and `plus` add up to `whole`. */
interface Addition extends SumTrap {
  part: CheckedKey;
  /** It stands in an optional clause. */
  plus?: CheckedKey;
  /** While this is empty, the agreement has nothing that could disagree. */
  onlyWith?: CheckedKey;
}

const FEE_SHARES: Omit<Addition, 'clause'> = {
  ...FIGURES_DISAGREE,
  part: 'feeShares',
  whole: 'mediatorFee',
  onlyWith: 'feeShares',
  differs: (parts, whole) => `Ücret payları ${parts} ediyor; arabuluculuk ücreti ise ${whole}.`,
};

const ACCOUNT_BALANCE: Omit<Addition, 'whole'> = {
  ...FIGURES_DISAGREE,
  rule: `${FIGURES_DISAGREE.rule} İndirim yapıldıysa “Hesaptan düşülenler” maddesinde gösterin.`,
  clause: 'invoiceAccount.payment',
  part: 'accountBalance',
  plus: 'accountDeductions',
  differs: (parts, whole) =>
    `Bakiye ile varsa düşülenler ${parts} ediyor; dökümü verilen alacak ise ${whole}.`,
};

export const SUMS: readonly Addition[] = [
  {
    ...FIGURES_DISAGREE,
    clause: 'instalments.plan',
    part: 'plan',
    plus: 'paidAmount',
    whole: 'totalAmount',
    differs: (parts, whole) => `Taksitler ile varsa önceki ödeme ${parts} ediyor; toplam borç ise ${whole}.`,
    passed: 'Taksitler borcu kuruşu kuruşuna karşılıyor',
  },
  {
    ...FIGURES_DISAGREE,
    clause: 'totalDebt.severalLiability',
    part: 'debtorParts',
    whole: 'totalAmount',
    differs: (parts, whole) => `Borçluların payları ${parts} ediyor; toplam borç ise ${whole}.`,
  },
  {
    ...FIGURES_DISAGREE,
    clause: 'depositReturn.refund',
    part: 'depositRefund',
    plus: 'depositDeductions',
    whole: 'depositValue',
    differs: (parts, whole) => `İade ile varsa kesintiler ${parts} ediyor; depozitonun değeri ise ${whole}.`,
  },
  {
    ...FIGURES_DISAGREE,
    clause: 'employerClaims.payment',
    part: 'employerBalance',
    plus: 'wageSetOff',
    whole: 'employerItems',
    differs: (parts, whole) => `Bakiye ile varsa takas ${parts} ediyor; işverenin alacakları ise ${whole}.`,
  },
  { ...ACCOUNT_BALANCE, whole: 'invoices', onlyWith: 'invoices' },
  { ...ACCOUNT_BALANCE, whole: 'cutOffBalance', onlyWith: 'cutOffBalance' },
  {
    ...FIGURES_DISAGREE,
    clause: 'producePayment.payment',
    part: 'produceBalance',
    plus: 'produceDeductions',
    whole: 'deliveriesMade',
    differs: (parts, whole) =>
      `Net bedel ile varsa kesintiler ${parts} ediyor; teslimlerin bedeli ise ${whole}.`,
  },
  {
    ...FIGURES_DISAGREE,
    clause: 'security.delivery',
    part: 'securityItems',
    whole: 'securityAmount',
    differs: (parts, whole) => `Teslim edilecek teminatlar ${parts} ediyor; teminat tutarı ise ${whole}.`,
  },
  { ...FEE_SHARES, clause: 'costs.fee' },
  { ...FEE_SHARES, clause: 'costs.feeThroughBureau' },
];

interface CrossClaim {
  sum: CheckedKey;
  creditor: KeyOfKind<'party'>;
}

/** Each side has a claim on the other, and the side with the smaller one pays the difference. */
export interface SetOff {
  clause: CheckedClause;
  claims: readonly [CrossClaim, CrossClaim];
  balance: KeyOfKind<'money'>;
  payer: KeyOfKind<'party'>;
}

export const SET_OFFS: readonly SetOff[] = [
  {
    clause: 'carriage.payment',
    claims: [
      { sum: 'cargoCompensation', creditor: 'sender' },
      { sum: 'freightOwed', creditor: 'carrier' },
    ],
    balance: 'carriageBalance',
    payer: 'carriagePayer',
  },
  {
    clause: 'advancesInputs.balance',
    claims: [
      { sum: 'advances', creditor: 'buyer' },
      { sum: 'advanceCredits', creditor: 'producer' },
    ],
    balance: 'advanceBalance',
    payer: 'advancesInputsPayer',
  },
];

export const SET_OFF_BALANCE = {
  ...FIGURES_DISAGREE,
  differs: (difference: string, balance: string) =>
    `Karşılıklı alacakların farkı ${difference} ediyor; ödenecek bakiye ise ${balance}.`,
  creditorPays: 'Hesaba göre alacaklı çıkan taraf, bakiyeyi ödeyen olarak gösterilmiş.',
};

export const TWO_MONTHLY_RENTS = {
  ...FIGURES_DISAGREE,
  differs: (interim: string, rent: string) =>
    `Tahliyeye kadar aylık bedel ${interim}; anlaşma tarihinde yürürlükte olan yeni kira ise ${rent}.`,
};

/** Lists whose shares must make one whole: for each name in the column `per`, or else all together. */
export const SHARE_LISTS: readonly { list: ListKey; per?: string }[] = [
  { list: 'proceedsShares' },
  { list: 'units' },
  { list: 'insuranceShares' },
  { list: 'resultingShares', per: 'asset' },
  { list: 'bankShares', per: 'account' },
];

export const SHARES_OF_A_WHOLE = {
  ...FIGURES_DISAGREE,
  notWhole: (label: string) => `“${label}” listesinde payların toplamı bir tam etmiyor.`,
};
