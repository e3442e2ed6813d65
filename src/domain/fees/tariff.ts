import type { DisputeType } from '../caseFile';
import type { Day } from '../day';
import type { Kurus } from '../money';

/** The First Part where it is the same for every type. */
export interface FlatTimeRates {
  model: 'flat';
  firstTwoHours: Kurus;
  furtherHour: Kurus;
  extraParty: Kurus;
  maxExtraParties: number;
  extraPartyArticle: string;
}

/** One hour's fee, by the number of parties. */
export interface HourlyRates {
  eachOfTwo: Kurus;
  from3To5: Kurus;
  from6To10: Kurus;
  from11: Kurus;
}

export interface Bracket {
  /** Its size, not its upper limit. Null takes the rest. */
  width: Kurus | null;
  rateBp: number;
  severalMediatorsRateBp?: number;
}

/** A sum that some types have their own figure for. */
export type FeeByType = { usual: Kurus } & Partial<Record<DisputeType, Kurus>>;

export interface Taxes {
  vatBp: number;
  withholdingBp: number;
  stampDutyPer100000: number;
}

type Provision =
  | 'equalShares'
  | 'timeFeeForEachMediator'
  | 'bracketsForSeveralMediators'
  | 'nonMonetary'
  | 'monetary'
  | 'noAgreement'
  | 'rentBases'
  | 'floor'
  | 'serial'
  | 'tariffInForce';

/** One year's minimum fee tariff. `Bp` is a hundredth of a percent. */
export interface Tariff {
  year: number;
  effectiveFrom: Day;
  gazette: { day: Day; number: number };
  /** Where the tariff says each thing, such as `5/2`. */
  articles: Record<Provision, string>;
  /** The First Part. */
  time: FlatTimeRates | { model: 'hourlyByType'; hourlyByType: Record<DisputeType, HourlyRates> };
  /** The Second Part. */
  brackets: readonly Bracket[];
  /** What several mediators add to the Second Part's fee, where the brackets have no rates for them. */
  severalMediatorsRaiseBp?: number;
  floor: FeeByType;
  serial: FeeByType;
  smallAmount?: { below: Kurus; fee: Kurus; article: string };
  /** The most that the Ministry pays for a file's consumers. */
  consumerCap: Kurus;
  taxes: Taxes;
}

/** `tariffs` are oldest first. */
export function tariffOn(day: Day, tariffs: readonly Tariff[]): Tariff | undefined {
  return tariffs.findLast(({ effectiveFrom }) => effectiveFrom <= day);
}

/** A tariff is issued for one year, so after it there is most likely a newer one. */
export function mayBeSuperseded({ year }: Pick<Tariff, 'year'>, day: Day): boolean {
  return day > `${year}-12-31`;
}
