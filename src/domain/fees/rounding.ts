import { sum, type Kurus } from '../money';

/** 100% in hundredths of a percent. */
export const WHOLE_BP = 10_000;

/** The nearest kuruş to the exact quotient, half up. */
export function divideRounded(numerator: number, denominator: number): Kurus {
  return Math.floor((2 * numerator + denominator) / (2 * denominator));
}

export function percentOf(amount: Kurus, rateBp: number): Kurus {
  return divideRounded(amount * rateBp, WHOLE_BP);
}

/**
 * Rounds each quotient so that the rows add up to their rounded total: the kuruş that rounding down leaves over
 * go to the largest fractions, and to the earlier row on a tie.
 */
export function spread(numerators: readonly number[], denominator: number): Kurus[] {
  const rows = numerators.map((numerator, index) => ({
    index,
    amount: Math.floor(numerator / denominator),
    remainder: numerator % denominator,
  }));
  const leftOver = divideRounded(sum(rows.map(({ remainder }) => remainder)), denominator);
  const byFraction = [...rows].sort((a, b) => b.remainder - a.remainder || a.index - b.index);
  for (const row of byFraction.slice(0, leftOver)) row.amount += 1;
  return rows.map(({ amount }) => amount);
}

/** Parts in proportion to `weights`, which add up to `amount`. */
export function split(amount: Kurus, weights: readonly number[]): Kurus[] {
  if (amount === 0) return weights.map(() => 0);

  // What divides evenly is set aside first, since the whole amount times a weight can outgrow a safe integer.
  const totalWeight = sum(weights);
  const evenPart = Math.floor(amount / totalWeight);
  const oddParts = spread(
    weights.map((weight) => (amount % totalWeight) * weight),
    totalWeight,
  );
  return weights.map((weight, index) => evenPart * weight + (oddParts[index] ?? 0));
}
