import type { Day } from './day';
import type { Kurus } from './money';
import type { Instant, Row } from './row';

export const FILE_KINDS = ['precondition', 'voluntary'] as const;
export type FileKind = (typeof FILE_KINDS)[number];

export const DISPUTE_TYPES = [
  'rent',
  'labour',
  'commercial',
  'consumer',
  'coownership',
  'family',
  'agricultural',
  'other',
] as const;
export type DisputeType = (typeof DISPUTE_TYPES)[number];

export const FILE_STATUSES = ['active', 'archived', 'trashed'] as const;
export type FileStatus = (typeof FILE_STATUSES)[number];

export const OUTCOMES = [
  'agreement',
  'partialAgreement',
  'noAgreement',
  'withdrawal',
  'lackOfAuthority',
] as const;
export type Outcome = (typeof OUTCOMES)[number];

/** Why a mediation ended with no agreement. */
export const GROUNDS = [
  'talksFailed',
  'absence',
  'notReached',
  'respondentWithdrew',
  'endedTogether',
  'periodOver',
  'unfit',
  'mistakenEntry',
  'duplicateEntry',
] as const;
export type Ground = (typeof GROUNDS)[number];

export interface Result {
  outcome: Outcome;
  ground?: Ground;
  /** A court has ruled that the bureau lacks authority. Until then, no record may say so. */
  objectionUpheld?: boolean;
}

/** How and when the mediation ended. Generating the final record sets it. */
export interface Ending extends Result {
  day: Day;
  /** The day on which the final record was drawn up, which can be later. */
  recordDay: Day;
  /** The final record's copy has gone to the Ministry (6325 md. 17/4). */
  sentToMinistry: boolean;
}

export interface CaseFile extends Row {
  kind: FileKind;
  type: DisputeType;
  subTopics: string[];
  /** The bureau's number in a precondition file, the mediation file number in a voluntary one. */
  fileNo: string;
  /** Precondition files only: the bureau's place, such as `İzmir`. */
  bureau: string;
  /** Precondition files only: the mediation file number. */
  mediationNo: string;
  applicationDate: Day | null;
  /** In a voluntary file, the day the mediator accepted. */
  assignmentDate: Day;
  /** Voluntary files only; a precondition file's deadline follows from the statute. */
  manualDeadline: Day | null;
  extended: boolean;
  subject: string;
  /** The claims by name, as records must list them. */
  claims: string[];
  agreedAmount: Kurus | null;
  /** A suit already pending on the dispute. */
  suitCourt: string;
  suitNo: string;
  ending: Ending | null;
  status: FileStatus;
  archivedAt: Instant | null;
  trashedAt: Instant | null;
  createdAt: Instant;
}
