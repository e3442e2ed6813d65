import { sum, type Kurus } from '../money';

/** One line of the working. A list of steps adds up to the figure that it explains. */
export type FeeStep = { amount: Kurus; article: string } & (
  | { step: 'agreedAmount' | 'rentDifference' | 'firstTwoHours' | 'serial' }
  | { step: 'eviction'; yearlyRent: Kurus }
  | { step: 'furtherTime' | 'hourlyTime'; minutes: number; hourly: Kurus }
  | { step: 'extraParties' | 'furtherMediators'; count: number; each: Kurus }
  | { step: 'bracket'; position: number; slice: Kurus; rateBp: number }
  | { step: 'mediatorsRaise'; rateBp: number }
  | { step: 'smallAmount'; below: Kurus }
  | { step: 'raiseToFloor'; floor: Kurus }
);

export function totalOfSteps(steps: readonly FeeStep[]): Kurus {
  return sum(steps.map(({ amount }) => amount));
}

export function withoutEmptySteps(steps: readonly FeeStep[]): FeeStep[] {
  return steps.filter(({ amount }) => amount > 0);
}
