import type { CheckedClause, KeyOfKind } from './checkedKeys';
import { FIGURES_DISAGREE } from './sumTraps';
import type { Trap } from './trap';

export const INSTALMENT_DATES = {
  ...FIGURES_DISAGREE,
  outOfOrder: 'Taksit tarihleri sıralı değil; her taksit bir öncekinden sonra olmalı.',
  startsTooEarly: 'Taksitlerden en az birinin vadesi anlaşma tarihinden önce.',
};

export const IMPOSSIBLE_DATES = {
  ...FIGURES_DISAGREE,
  alreadyPast: (label: string) => `“${label}” alanındaki tarih, anlaşma tarihinden önce.`,
  outOfOrder: (first: string, second: string) =>
    `“${first}” alanındaki tarih, “${second}” alanındakinden sonra.`,
  noSuchDay: (label: string) => `“${label}” 1 ile 31 arasında değil.`,
};

/** In each pair, the second day cannot come before the first. */
export const DAYS_IN_ORDER: readonly [KeyOfKind<'date'>, KeyOfKind<'date'>][] = [
  ['leaseStartDate', 'leaseEndDate'],
  ['reductionFrom', 'reductionTo'],
  ['newRentDate', 'nextIncreaseDate'],
  ['employmentStartDate', 'employmentEndDate'],
  ['restartDate', 'nonRestartDueDate'],
  ['marriageDate', 'divorceFinalDate'],
  ['paidDate', 'agreementDate'],
  ['surrenderDate', 'agreementDate'],
];

export const DAYS_OF_THE_MONTH: readonly KeyOfKind<'count'>[] = ['rentDay', 'maintenanceDay', 'supportDay'];

/** A step by which the creditor gives up a means of collecting, and which should therefore wait for the money. */
export interface StepAfterPayment extends Trap {
  clause: CheckedClause;
  day: KeyOfKind<'date'>;
  beforePayment: (lastDueDate: string) => string;
}

const CLOSING_OF_ENFORCEMENT = {
  ...FIGURES_DISAGREE,
  day: 'enforcementCloseDate',
  beforePayment: (lastDueDate: string) =>
    `Takibin kapatılacağı gün, son ödeme gününden (${lastDueDate}) önce.`,
} as const;

export const STEPS_AFTER_PAYMENT: readonly StepAfterPayment[] = [
  {
    id: 'C13',
    article: 'HMK md. 309/4, 311',
    clause: 'pendingSuit.waiver',
    day: 'suitPetitionDate',
    rule: 'Davadan feragat koşula bağlanamaz ve ödeme yapılmasa da kesin hüküm gibi sonuç doğurur.',
    beforePayment: (lastDueDate) => `Feragat dilekçesi, son ödeme gününden (${lastDueDate}) önce veriliyor.`,
    passed: 'Feragat tarihi son ödeme gününden önce değil',
  },
  {
    id: 'C13',
    article: 'TBK md. 104/3',
    clause: 'chequeNote.return',
    day: 'instrumentReturnDate',
    rule: 'Senet borçluya geri verilmişse borç sona ermiş sayılır.',
    beforePayment: (lastDueDate) => `Senetler, son ödeme gününden (${lastDueDate}) önce geri veriliyor.`,
    passed: 'İade tarihi son ödeme gününden önce değil',
  },
  { ...CLOSING_OF_ENFORCEMENT, clause: 'pendingEnforcement.hold' },
  { ...CLOSING_OF_ENFORCEMENT, clause: 'pendingEnforcement.reportCollection' },
];
