import { DISPUTE_TYPES, FILE_KINDS, type DisputeType, type FileKind } from '../caseFile';
import { dayOf, toDate, type Day } from '../day';
import { MAX_KURUS, type Kurus } from '../money';
import type { ShareBp } from './shares';

/** A partial agreement counts as an agreement (Yön. 26/1), and every other ending as none. */
export const FEE_OUTCOMES = ['agreement', 'noAgreement'] as const;
type FeeOutcome = (typeof FEE_OUTCOMES)[number];

/** Whether a share has VAT in it, and whether it is grossed up so that withholding takes nothing from it. */
export const TAX_SCENARIOS = ['vatOnTop', 'vatOnTopGrossedUp', 'vatInside', 'vatInsideGrossedUp'] as const;
export type TaxScenario = (typeof TAX_SCENARIOS)[number];

export const MIN_PARTIES = 2;
export const MAX_PARTIES = 1_000;
export const MAX_MEDIATORS = 10;
export const MAX_MINUTES = 60_000;

export interface FeeInput {
  /** The day on which the mediation ended. */
  date: Day;
  kind: FileKind;
  type: DisputeType;
  outcome: FeeOutcome;
  /** With all three sums at 0, the agreement is not about money. */
  agreedAmount: Kurus;
  evictionYearlyRent: Kurus;
  yearlyRentDifference: Kurus;
  minutes: number;
  mediators: number;
  /** One of ten or more files with a common party, applied for within a month. */
  serial: boolean;
  partyCount: number;
  unreachedCount: number;
  /** One for each party, or null for equal shares. */
  sharesBp: readonly ShareBp[] | null;
  /** Positions, from 0. */
  withholdingParties: readonly number[];
  consumerParties: readonly number[];
  /** The consumers take on what the Ministry does not pay of their shares. */
  consumerPaysRest: boolean;
  scenario: TaxScenario;
}

const isBetween = (min: number, max: number, value: number) =>
  Number.isInteger(value) && value >= min && value <= max;

export function isInRange(input: FeeInput): boolean {
  const { date, partyCount, sharesBp } = input;
  const amounts = [input.agreedAmount, input.evictionYearlyRent, input.yearlyRentDifference];
  const positions = [...input.withholdingParties, ...input.consumerParties];
  const isShare = (share: ShareBp) => share === null || isBetween(0, Infinity, share);
  return (
    dayOf(toDate(date)) === date &&
    FILE_KINDS.includes(input.kind) &&
    DISPUTE_TYPES.includes(input.type) &&
    FEE_OUTCOMES.includes(input.outcome) &&
    TAX_SCENARIOS.includes(input.scenario) &&
    amounts.every((amount) => isBetween(0, MAX_KURUS, amount)) &&
    isBetween(0, MAX_MINUTES, input.minutes) &&
    isBetween(1, MAX_MEDIATORS, input.mediators) &&
    isBetween(MIN_PARTIES, MAX_PARTIES, partyCount) &&
    isBetween(0, partyCount, input.unreachedCount) &&
    positions.every((position) => isBetween(0, partyCount - 1, position)) &&
    (sharesBp === null || (sharesBp.length === partyCount && sharesBp.every(isShare)))
  );
}

/** The Ministry pays a consumer's share only where mediation is a precondition to suit (6502 md. 73/A-3). */
export function coversConsumers({ kind, type }: Pick<FeeInput, 'kind' | 'type'>): boolean {
  return kind === 'precondition' && type === 'consumer';
}
