import type { DisputeType } from '../caseFile';
import type { Kurus } from '../money';
import { bracketSteps } from './bracketSteps';
import type { FeeInput } from './feeInput';
import { totalOfSteps, withoutEmptySteps, type FeeStep } from './feeStep';
import { divideRounded } from './rounding';
import type { FeeByType, Tariff } from './tariff';
import { timeSteps } from './timeSteps';

/** The part of the tariff that set the fee. */
export type FeeRule = 'time' | 'serial' | 'smallAmount' | 'brackets' | 'floor';

interface TariffFee {
  rule: FeeRule;
  steps: FeeStep[];
}

const feeFor = (type: DisputeType, fees: FeeByType): Kurus => fees[type] ?? fees.usual;

/** What the Second Part is applied to. Nothing where there is no agreement, or it is not about money. */
export function baseSteps(input: FeeInput, { articles }: Tariff): FeeStep[] {
  if (input.outcome === 'noAgreement') return [];

  const yearlyRent = input.evictionYearlyRent;
  return withoutEmptySteps([
    { step: 'agreedAmount', amount: input.agreedAmount, article: articles.monetary },
    { step: 'eviction', yearlyRent, amount: divideRounded(yearlyRent, 2), article: articles.rentBases },
    { step: 'rentDifference', amount: input.yearlyRentDifference, article: articles.rentBases },
  ]);
}

function feeByTime(input: FeeInput, tariff: Tariff): TariffFee {
  const steps = timeSteps(input, tariff);
  const each = totalOfSteps(steps);
  const count = input.mediators - 1;
  const article = tariff.articles.timeFeeForEachMediator;
  if (count > 0) steps.push({ step: 'furtherMediators', count, each, amount: count * each, article });
  return { rule: 'time', steps };
}

function atLeastTheFloor(fee: TariffFee, type: DisputeType, tariff: Tariff): TariffFee {
  const floor = feeFor(type, tariff.floor);
  const shortfall = floor - totalOfSteps(fee.steps);
  if (shortfall <= 0) return fee;

  const raise: FeeStep = { step: 'raiseToFloor', floor, amount: shortfall, article: tariff.articles.floor };
  return { rule: 'floor', steps: [...fee.steps, raise] };
}

/** The whole fee, before it is shared out. The first rule that fits sets it. */
export function tariffFee(input: FeeInput, tariff: Tariff): TariffFee {
  if (input.outcome === 'noAgreement') return feeByTime(input, tariff);

  if (input.serial) {
    const amount = feeFor(input.type, tariff.serial);
    return { rule: 'serial', steps: [{ step: 'serial', amount, article: tariff.articles.serial }] };
  }

  const base = totalOfSteps(baseSteps(input, tariff));
  if (base === 0) return atLeastTheFloor(feeByTime(input, tariff), input.type, tariff);

  if (tariff.smallAmount && base < tariff.smallAmount.below) {
    const { below, fee, article } = tariff.smallAmount;
    return { rule: 'smallAmount', steps: [{ step: 'smallAmount', below, amount: fee, article }] };
  }

  const steps = bracketSteps(base, input.mediators, tariff);
  return atLeastTheFloor({ rule: 'brackets', steps }, input.type, tariff);
}
