import type { CheckedClause, CheckedKey } from './checkedKeys';
import type { Trap } from './trap';

const FIGURES_DISAGREE = {
  id: 'C06',
  article: '6325 md. 18/3; İİK md. 32',
  rule: 'Birbirini tutmayan rakam ve tarihler borcu belirsiz bırakır.',
};

export const INSTALMENT_DATES = {
  ...FIGURES_DISAGREE,
  outOfOrder: 'Taksit tarihleri sıralı değil; her taksit bir öncekinden sonra olmalı.',
  startsTooEarly: 'Taksitlerden en az birinin vadesi anlaşma tarihinden önce.',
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

/** In each, `part` and `plus` add up to `whole`. `plus` stands in an optional clause. */
export const SUMS: readonly (SumTrap & { part: CheckedKey; plus?: CheckedKey })[] = [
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
];
