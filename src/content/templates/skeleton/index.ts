import type { ClauseSet } from '../template';
import { annotation } from './annotation';
import { closing } from './closing';
import { costs } from './costs';
import { legalBasis } from './legalBasis';
import { scope } from './scope';

export { extraTerms } from './extraTerms';
export { freeTerms } from './freeTerms';
export { opening } from './opening';

/** What every agreement ends with, after the terms that the parties agreed. */
export const endingSets: readonly ClauseSet[] = [scope, costs, legalBasis, annotation, closing];
