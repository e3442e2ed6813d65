import { monthsInYear } from 'date-fns/constants';
import type { BaseSums, FeeCase } from '../../domain/fees/feeCase';
import { moneyIn } from '../agreement/debts';
import type { Agreement } from '../agreement/renderAgreement';
import { singleTotalOf } from '../values/totals';

export type AgreedSums = BaseSums & Pick<FeeCase, 'eviction' | 'rentDetermination'>;

export const NO_SUMS: BaseSums = { agreedAmount: null, evictionYearlyRent: null, yearlyRentDifference: null };

/** What an agreement's draft says of the fee's base. */
export function sumsInAgreement({ clauses, debts, values }: Agreement): AgreedSums {
  const shows = (originKey: string) => clauses.some((clause) => clause.originKey === originKey);
  const eviction = shows('eviction.vacate') || shows('farmLease.vacate');
  const rentDetermination = shows('rentDetermination.newRent');

  // Both sums of a reinstatement count in full, whatever is set off or never falls due (7036 md. 3/13).
  const amounts = [
    ...debts.filter(({ payment }) => payment?.key !== 'reinstatement').map(({ amount }) => amount),
    ...(shows('reinstatement.idlePay') ? [moneyIn(values.idlePeriodPay)] : []),
    ...(shows('reinstatement.compensation') ? [moneyIn(values.nonRestartCompensation)] : []),
  ];
  const rent = moneyIn(values.currentRent);
  const newRent = moneyIn(values.newRent);

  // Only the mediator knows the rate of exchange, and a base without the foreign sums would be too low.
  const allInLira = [...amounts, rent, newRent].every((money) => !money || money.currency === 'TRY');
  if (!allInLira) return { eviction, rentDetermination, ...NO_SUMS };

  return {
    eviction,
    rentDetermination,
    agreedAmount: singleTotalOf(amounts)?.amount ?? null,
    evictionYearlyRent: eviction && rent ? monthsInYear * rent.amount : null,
    yearlyRentDifference:
      rentDetermination && rent && newRent ? monthsInYear * Math.abs(newRent.amount - rent.amount) : null,
  };
}
