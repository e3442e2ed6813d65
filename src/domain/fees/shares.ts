import { formatShare } from '../fraction';
import { sum } from '../money';
import { formatPercent } from '../quantity';
import { WHOLE_BP } from './rounding';

/** A party's part of the fee. Null is an equal part of what the stated shares leave. */
export type ShareBp = number | null;

function restOf(shares: readonly ShareBp[]): { restBp: number; sharedBy: number } {
  const stated = shares.filter((share) => share !== null);
  return { restBp: WHOLE_BP - sum(stated), sharedBy: shares.length - stated.length };
}

/** What the shares come to, which must be `WHOLE_BP`. */
export function totalOfShares(shares: readonly ShareBp[]): number {
  const { restBp, sharedBy } = restOf(shares);
  return sharedBy > 0 && restBp > 0 ? WHOLE_BP : WHOLE_BP - restBp;
}

/** Whole numbers in the shares' exact proportion, so that a third never becomes 33.33%. */
export function weightsOf(shares: readonly ShareBp[]): number[] {
  const { restBp, sharedBy } = restOf(shares);
  return shares.map((share) => (share === null ? restBp : share * Math.max(sharedBy, 1)));
}

function greatestCommonDivisor(a: number, b: number): number {
  return b === 0 ? a : greatestCommonDivisor(b, a % b);
}

/** What each party without a stated share bears: `%50`, or `1/3` where no percentage is exact. */
export function formatEqualShare(shares: readonly ShareBp[]): string {
  const { restBp, sharedBy } = restOf(shares);
  if (restBp <= 0 || sharedBy === 0) return formatPercent(0);
  if (restBp % sharedBy === 0) return formatPercent(restBp / sharedBy);

  const divisor = greatestCommonDivisor(restBp, WHOLE_BP * sharedBy);
  return formatShare({ numerator: restBp / divisor, denominator: (WHOLE_BP * sharedBy) / divisor });
}
