import type { CaseFile, Ground, Result } from '../../domain/caseFile';
import { OUTCOME_NAMES } from '../names';
import { isAgreement } from './documentSets';
import { UNPAID_GROUNDS } from './grounds';

const RESULTS_BY_GROUND: Partial<Record<Ground, string>> = {
  unfit: 'Arabuluculuğa elverişli olmama',
  mistakenEntry: 'Sehven kayıt',
  duplicateEntry: 'Mükerrer kayıt',
};

export function resultName({ outcome, ground, objectionUpheld }: Result): string {
  if (outcome === 'lackOfAuthority' && !objectionUpheld) return 'Yetki itirazı';
  return (ground && RESULTS_BY_GROUND[ground]) ?? OUTCOME_NAMES[outcome];
}

export function isWithdrawal({ outcome, ground }: Result): boolean {
  return outcome === 'withdrawal' || ground === 'respondentWithdrew';
}

/** After an agreement the Ministry pays only a consumer's share (6325 md. 18/A-13; 6502 md. 73/A-3; Yön. 25/4, 26/3). */
export function ministryPays({ outcome, ground, objectionUpheld }: Result, { type }: CaseFile): boolean {
  if (isAgreement(outcome)) return type === 'consumer';
  return outcome === 'lackOfAuthority' ? objectionUpheld === true : !UNPAID_GROUNDS.includes(ground);
}
