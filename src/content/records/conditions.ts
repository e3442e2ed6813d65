import type { Ground, Outcome } from '../../domain/caseFile';
import type { Condition, ClauseTemplate } from '../templates/template';

/** Whether an applicant and a respondent took part in a meeting. */
export const TURNOUTS = ['bothSides', 'oneSide', 'nobody'] as const;
export type Turnout = (typeof TURNOUTS)[number];

export const chosen = (key: string, ...is: string[]): Condition => ({ key, is });
export const filled = (key: string): Condition => ({ key, filled: true });
export const empty = (key: string): Condition => ({ key, filled: false });

export const outcomeIs = (...outcomes: Outcome[]) => chosen('recordOutcome', ...outcomes);
export const groundIs = (...grounds: Ground[]) => chosen('endingGround', ...grounds);
export const turnoutIs = (...turnouts: Turnout[]) => chosen('turnout', ...turnouts);

export const IN_PRECONDITION = chosen('fileKind', 'precondition');
export const IN_VOLUNTARY = chosen('fileKind', 'voluntary');
export const IN_LABOUR = chosen('fileType', 'labour');
export const IN_CONSUMER = chosen('fileType', 'consumer');

/** The clauses, each in the document only while `condition` holds as well. */
export function onlyWhen(condition: Condition, clauses: readonly ClauseTemplate[]): ClauseTemplate[] {
  return clauses.map((clause) => ({ ...clause, when: [condition, ...(clause.when ?? [])] }));
}
