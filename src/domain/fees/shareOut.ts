import { sum, type Kurus } from '../money';
import { coversConsumers, type FeeInput } from './feeInput';
import { totalOfSteps } from './feeStep';
import { split } from './rounding';
import { weightsOf } from './shares';
import type { Tariff } from './tariff';
import { timeSteps, TWO_HOURS } from './timeSteps';

/** Together they make up the fee. */
interface Shares {
  ministry: Kurus;
  parties: Kurus[];
  /** What neither the Ministry nor the consumers pay of the consumers' shares. */
  waived: Kurus;
}

/** One mediator's first two hours, where a precondition file ends with no agreement (6325 md. 18/A-13). */
function ministrysHours(input: FeeInput, tariff: Tariff): Kurus {
  if (input.kind === 'voluntary' || input.outcome === 'agreement') return 0;
  return totalOfSteps(timeSteps({ ...input, minutes: TWO_HOURS }, tariff));
}

/** Who bears how much of the fee, before tax. */
export function shareOut(fee: Kurus, input: FeeInput, tariff: Tariff): Shares {
  const weights = weightsOf(input.sharesBp ?? Array<null>(input.partyCount).fill(null));
  const ministry = ministrysHours(input, tariff);
  const parties = split(fee - ministry, weights);
  if (!coversConsumers(input)) return { ministry, parties, waived: 0 };

  const consumers = new Set(input.consumerParties);
  const ofConsumers = (values: number[]) => values.map((value, index) => (consumers.has(index) ? value : 0));
  const consumersShare = sum(ofConsumers(parties));
  // With no agreement, the two hours that the Ministry already pays have used up the cap.
  const covered = input.outcome === 'agreement' ? Math.min(consumersShare, tariff.consumerCap) : 0;
  const takenOn = input.consumerPaysRest ? consumersShare - covered : 0;
  const consumersPay = split(takenOn, ofConsumers(weights));

  return {
    ministry: ministry + covered,
    parties: parties.map((share, index) => (consumers.has(index) ? (consumersPay[index] ?? 0) : share)),
    waived: consumersShare - covered - takenOn,
  };
}
