import type { CaseFile, DisputeType } from './caseFile';
import { plusDays, type Day } from './day';

interface Period {
  weeks: number;
  extensionWeeks: number;
}

/** 6325 md. 18/A-9 */
const GENERAL: Period = { weeks: 3, extensionWeeks: 1 };

const PERIODS: Record<DisputeType, Period> = {
  labour: { weeks: 3, extensionWeeks: 1 }, // 7036 md. 3/10
  commercial: { weeks: 6, extensionWeeks: 2 }, // 6102 md. 5/A-2
  agricultural: { weeks: 2, extensionWeeks: 1 }, // 5488 md. 13/2-e, for contract farming
  rent: GENERAL,
  consumer: GENERAL,
  coownership: GENERAL,
  family: GENERAL,
  other: GENERAL,
};

const FARMLAND_SUB_TOPICS = ['farmLease', 'farmlandSuccession'];
const CONTRACT_FARMING_SUB_TOPICS = [
  'producePayment',
  'produceDelivery',
  'qualityPrice',
  'refusalPenalty',
  'advancesInputs',
  'cropLoss',
];

type Matter = Pick<CaseFile, 'type' | 'subTopics'>;

/** A lease or an inheritance of farmland falls under 6325 md. 18/B, not under law 5488. */
export function concernsFarmland({ type, subTopics }: Matter): boolean {
  return type === 'agricultural' && subTopics.some((key) => FARMLAND_SUB_TOPICS.includes(key));
}

/** An agricultural file counts as contract farming unless it is about farmland alone. */
export function concernsContractFarming(matter: Matter): boolean {
  if (matter.type !== 'agricultural') return false;
  return (
    !concernsFarmland(matter) || matter.subTopics.some((key) => CONTRACT_FARMING_SUB_TOPICS.includes(key))
  );
}

/** A file that mixes farmland with contract farming takes the shorter period. */
export function statutoryPeriod(matter: Matter): Period {
  return concernsFarmland(matter) && !concernsContractFarming(matter) ? GENERAL : PERIODS[matter.type];
}

type DeadlineFacts = Matter & Pick<CaseFile, 'kind' | 'assignmentDate' | 'extended' | 'manualDeadline'>;

/** Counted from the assignment, and never moved off a weekend or holiday: the unmoved day is never late. */
export function deadlineOf(file: DeadlineFacts): Day | null {
  if (file.kind === 'voluntary') return file.manualDeadline;
  const { weeks, extensionWeeks } = statutoryPeriod(file);
  return plusDays(file.assignmentDate, 7 * (file.extended ? weeks + extensionWeeks : weeks));
}

/** The deadline that the mediator still has to meet: none once the file has ended, or is archived or trashed. */
export function runningDeadlineOf(file: DeadlineFacts & Pick<CaseFile, 'status' | 'ending'>): Day | null {
  return file.status === 'active' && file.ending === null ? deadlineOf(file) : null;
}

type Urgency = 'red' | 'amber';

export function urgencyOf(daysLeft: number): Urgency | null {
  if (daysLeft <= 7) return 'red';
  return daysLeft <= 14 ? 'amber' : null;
}
