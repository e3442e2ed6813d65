import { minutesInHour } from 'date-fns/constants';
import type { FeeFigures } from './feeFigures';
import { coversConsumers, type FeeInput } from './feeInput';
import { totalOfSteps } from './feeStep';
import type { Tariff } from './tariff';
import { baseSteps, tariffFee } from './tariffFee';

/** Questions that the tariff leaves open. docs/fees.md gives the answer chosen for each, and the other view. */
const READINGS = [
  'vatOnTop',
  'ministrysReceipt',
  'partOfAnHour',
  'consumerCap',
  'consumerWaived',
  'serialIsFlat',
  'oneBase',
  'nonMonetaryByTime',
  'onceForAllMediators',
] as const;
export type Reading = (typeof READINGS)[number];

function feeForBegunHours(input: FeeInput, tariff: Tariff) {
  const minutes = Math.ceil(input.minutes / minutesInHour) * minutesInHour;
  return totalOfSteps(tariffFee({ ...input, minutes }, tariff).steps);
}

/** The readings on which these figures depend. */
export function readingsBehind(figures: FeeFigures, input: FeeInput, tariff: Tariff): Reading[] {
  const { rule, fee, waived, ministry, parties } = figures;
  const agreed = input.outcome === 'agreement';
  const consumersPay = coversConsumers(input) && input.consumerParties.some((index) => parties[index]?.share);
  const isFlat = rule === 'floor' || rule === 'serial' || rule === 'smallAmount';

  const matters: Record<Reading, boolean> = {
    vatOnTop: input.scenario.startsWith('vatOnTop') && parties.some(({ vat }) => vat > 0),
    ministrysReceipt: ministry !== null,
    partOfAnHour: feeForBegunHours(input, tariff) !== fee,
    consumerCap: agreed && (waived > 0 || consumersPay),
    consumerWaived: waived > 0,
    serialIsFlat: rule === 'serial',
    oneBase: rule !== 'serial' && baseSteps(input, tariff).length > 1,
    nonMonetaryByTime: agreed && rule === 'time',
    onceForAllMediators: input.mediators > 1 && (isFlat || ministry !== null),
  };
  return READINGS.filter((reading) => matters[reading]);
}
