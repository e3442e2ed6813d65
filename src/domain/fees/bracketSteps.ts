import type { Kurus } from '../money';
import { totalOfSteps, type FeeStep } from './feeStep';
import { percentOf, spread, WHOLE_BP } from './rounding';
import type { Bracket, Tariff } from './tariff';

function slicesOf(base: Kurus, brackets: readonly Bracket[], severalMediators: boolean) {
  const slices: { slice: Kurus; rateBp: number }[] = [];
  let rest = base;
  for (const { width, rateBp, severalMediatorsRateBp = rateBp } of brackets) {
    const slice = Math.min(rest, width ?? rest);
    if (slice > 0) slices.push({ slice, rateBp: severalMediators ? severalMediatorsRateBp : rateBp });
    rest -= slice;
  }
  return slices;
}

/** All the mediators' fee under the Second Part. */
export function bracketSteps(base: Kurus, mediators: number, tariff: Tariff): FeeStep[] {
  const { brackets, articles, severalMediatorsRaiseBp: raiseBp } = tariff;
  const usesOwnRates = mediators > 1 && raiseBp === undefined;
  const slices = slicesOf(base, brackets, usesOwnRates);
  const amounts = spread(
    slices.map(({ slice, rateBp }) => slice * rateBp),
    WHOLE_BP,
  );
  const steps = slices.map((slice, index): FeeStep => ({
    step: 'bracket',
    position: index + 1,
    ...slice,
    amount: amounts[index] ?? 0,
    article: usesOwnRates ? articles.bracketsForSeveralMediators : articles.monetary,
  }));
  if (mediators === 1 || raiseBp === undefined) return steps;

  const amount = percentOf(totalOfSteps(steps), raiseBp);
  return [
    ...steps,
    { step: 'mediatorsRaise', rateBp: raiseBp, amount, article: articles.bracketsForSeveralMediators },
  ];
}
