import type { Calculation } from '../../domain/fees/calculateFee';
import type { MinistryReceipt, Receipt } from '../../domain/fees/receipts';
import type { Taxes } from '../../domain/fees/tariff';
import { formatAmount, formatLira, type Kurus } from '../../domain/money';
import { formatPercent, formatQuantity } from '../../domain/quantity';
import { i18n } from '../../i18n';

/** A line of the header, a receipt or the breakdown. */
export interface AmountLine {
  label: string;
  /** The arithmetic and the article. */
  detail?: string;
  amount: Kurus;
  sign?: '+' | '−';
  isTotal?: boolean;
}

export const NO_AMOUNT = '—';

export function liraOrDash(amount: Kurus | undefined): string {
  return amount === undefined ? NO_AMOUNT : formatLira(amount);
}

export function signedAmount({ amount, sign }: AmountLine): string {
  return (amount > 0 && sign ? sign : '') + formatAmount(amount);
}

function vatLine(amount: Kurus, { vatBp }: Taxes): AmountLine {
  return { label: i18n.t('fees.lines.vat', { rate: formatPercent(vatBp) }), amount, sign: '+' };
}

function withholdingLine(amount: Kurus, { withholdingBp }: Taxes): AmountLine {
  return {
    label: i18n.t('fees.lines.withholding', { rate: formatPercent(withholdingBp) }),
    amount,
    sign: '−',
  };
}

/** Gross fee, VAT and withholding, which come to the total. */
export function totalsLines({ figures, tariff: { taxes } }: Calculation): AmountLine[] {
  return [
    { label: i18n.t(`fees.lines.grossBy.${figures.rule}`), amount: figures.gross },
    vatLine(figures.vat, taxes),
    withholdingLine(figures.withholding, taxes),
  ];
}

/** Stamp duty stands below the total and outside it. None where the Ministry pays nothing. */
export function stampDutyLines({ figures: { ministry } }: Calculation): AmountLine[] {
  return ministry ? [{ label: i18n.t('fees.lines.stampDutyOutside'), amount: ministry.stampDuty }] : [];
}

/** In the order of a serbest meslek makbuzu. */
export function receiptLines(receipt: Receipt | MinistryReceipt, taxes: Taxes): AmountLine[] {
  const { gross, vat, withholding, net } = receipt;
  const withheld = [
    withholdingLine(withholding, taxes),
    { label: i18n.t('fees.lines.netFee'), amount: gross - withholding },
  ];
  const lines: AmountLine[] = [
    { label: i18n.t('fees.lines.gross'), amount: gross },
    ...(withholding > 0 ? withheld : []),
    vatLine(vat, taxes),
    { label: i18n.t('fees.lines.collected'), amount: net, isTotal: true },
  ];
  if (!('stampDuty' in receipt)) return lines;

  const perThousand = formatQuantity(taxes.stampDutyPer100000 / 100);
  return [
    ...lines,
    { label: i18n.t('fees.lines.stampDuty', { rate: perThousand }), amount: receipt.stampDuty, sign: '−' },
    { label: i18n.t('fees.lines.paid'), amount: receipt.paid, isTotal: true },
  ];
}
