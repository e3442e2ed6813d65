import { minutesInHour } from 'date-fns/constants';
import type { Kurus } from '../money';
import { MIN_PARTIES, type FeeInput } from './feeInput';
import { withoutEmptySteps, type FeeStep } from './feeStep';
import { divideRounded } from './rounding';
import type { FlatTimeRates, HourlyRates, Tariff } from './tariff';

/** The least time that is paid for, and the time that the Ministry pays for. */
export const TWO_HOURS = 2 * minutesInHour;

function byTheMinute(minutes: number, hourly: Kurus) {
  return { minutes, hourly, amount: divideRounded(hourly * minutes, minutesInHour) };
}

function hourlyFor(partyCount: number, rates: HourlyRates): Kurus {
  if (partyCount === 2) return 2 * rates.eachOfTwo;
  if (partyCount <= 5) return rates.from3To5;
  return partyCount <= 10 ? rates.from6To10 : rates.from11;
}

function extraPartiesStep({ outcome, partyCount, unreachedCount }: FeeInput, rates: FlatTimeRates): FeeStep {
  const reachedAfterTwo = Math.max(partyCount - unreachedCount - MIN_PARTIES, 0);
  const count = outcome === 'noAgreement' ? Math.min(reachedAfterTwo, rates.maxExtraParties) : 0;
  const { extraParty: each, extraPartyArticle: article } = rates;
  return { step: 'extraParties', count, each, amount: count * each, article };
}

/** One mediator's fee under the First Part. */
export function timeSteps(input: FeeInput, { time, articles }: Tariff): FeeStep[] {
  const minutes = Math.max(input.minutes, TWO_HOURS);
  const article = input.outcome === 'agreement' ? articles.nonMonetary : articles.noAgreement;

  if (time.model === 'hourlyByType') {
    const hourly = hourlyFor(input.partyCount, time.hourlyByType[input.type]);
    return [{ step: 'hourlyTime', ...byTheMinute(minutes, hourly), article }];
  }
  return withoutEmptySteps([
    { step: 'firstTwoHours', amount: time.firstTwoHours, article },
    { step: 'furtherTime', ...byTheMinute(minutes - TWO_HOURS, time.furtherHour), article },
    extraPartiesStep(input, time),
  ]);
}
