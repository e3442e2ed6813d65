import type { DisputeType } from '../caseFile';
import type { Day } from '../day';
import type { Kurus } from '../money';
import { coversConsumers, type FeeInput } from './feeInput';
import type { ShareBp } from './shares';
import { TWO_HOURS } from './timeSteps';

export interface Payer {
  /** Null, with an empty name, for a party that only the calculator knows. */
  partyId: string | null;
  name: string;
  shareBp: ShareBp;
  withholds: boolean;
  isConsumer: boolean;
}

export const BASE_SUMS = ['agreedAmount', 'evictionYearlyRent', 'yearlyRentDifference'] as const;

/** The sums that a base is made of. Null is one that is not known. */
export type BaseSums = Record<(typeof BASE_SUMS)[number], Kurus | null>;

type PassedOn =
  | 'kind'
  | 'type'
  | 'outcome'
  | 'minutes'
  | 'mediators'
  | 'serial'
  | 'unreachedCount'
  | 'consumerPaysRest'
  | 'scenario';

/** What the mediator and the file tell the calculator. */
export interface FeeCase extends BaseSums, Pick<FeeInput, PassedOn> {
  /** Null follows today, for a mediation that has not ended yet. */
  endDay: Day | null;
  nonMonetary: boolean;
  eviction: boolean;
  rentDetermination: boolean;
  payers: Payer[];
}

export const UNNAMED_PAYER: Payer = {
  partyId: null,
  name: '',
  shareBp: null,
  withholds: false,
  isConsumer: false,
};

export const BLANK_FEE_CASE: FeeCase = {
  endDay: null,
  kind: 'voluntary',
  type: 'labour',
  outcome: 'agreement',
  nonMonetary: false,
  eviction: false,
  rentDetermination: false,
  agreedAmount: null,
  evictionYearlyRent: null,
  yearlyRentDifference: null,
  minutes: TWO_HOURS,
  mediators: 1,
  serial: false,
  unreachedCount: 0,
  consumerPaysRest: false,
  scenario: 'vatOnTop',
  payers: [{ ...UNNAMED_PAYER, isConsumer: true }, UNNAMED_PAYER],
};

/** Only then may the Ministry pay a part. */
export function kindMatters({ outcome, type }: Pick<FeeCase, 'outcome' | 'type'>): boolean {
  return outcome === 'noAgreement' || type === 'consumer';
}

/** Such a case would charge its consumer what the Ministry must pay. */
export function lacksConsumer(feeCase: Pick<FeeCase, 'kind' | 'type' | 'payers'>): boolean {
  return coversConsumers(feeCase) && !feeCase.payers.some(({ isConsumer }) => isConsumer);
}

/** A farm can be leased too. */
export function mayConcernLease(type: DisputeType): boolean {
  return type === 'rent' || type === 'agricultural';
}

type Subject = Pick<FeeCase, 'type' | 'outcome' | 'nonMonetary' | 'eviction' | 'rentDetermination'>;

/** Which sums make up the base. One that was typed before the subject changed is kept, but does not count. */
export function sumsThatCount(subject: Subject): Record<keyof BaseSums, boolean> {
  const aboutMoney = subject.outcome === 'agreement' && !subject.nonMonetary;
  const aboutLease = aboutMoney && mayConcernLease(subject.type);
  return {
    agreedAmount: aboutMoney,
    evictionYearlyRent: aboutLease && subject.eviction,
    yearlyRentDifference: aboutLease && subject.rentDetermination,
  };
}

export function feeInputOf(feeCase: FeeCase, today: Day): FeeInput {
  const { endDay, nonMonetary, eviction, rentDetermination, payers, ...passedOn } = feeCase;
  const counts = sumsThatCount({ ...passedOn, nonMonetary, eviction, rentDetermination });
  const counted = (name: keyof BaseSums) => (counts[name] ? (feeCase[name] ?? 0) : 0);
  const positions = [...payers.keys()];
  return {
    ...passedOn,
    date: endDay ?? today,
    agreedAmount: counted('agreedAmount'),
    evictionYearlyRent: counted('evictionYearlyRent'),
    yearlyRentDifference: counted('yearlyRentDifference'),
    partyCount: payers.length,
    sharesBp: payers.some(({ shareBp }) => shareBp !== null) ? payers.map(({ shareBp }) => shareBp) : null,
    withholdingParties: positions.filter((position) => payers[position]?.withholds),
    consumerParties: positions.filter((position) => payers[position]?.isConsumer),
  };
}
