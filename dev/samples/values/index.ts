import type { DisputeType } from '../../../src/domain/caseFile';
import type { TypeScenarios } from '../scenario';
import { agricultural } from './agricultural';
import { commercial } from './commercial';
import { consumer } from './consumer';
import { coownership } from './coownership';
import { family } from './family';
import { labour } from './labour';
import { other } from './other';
import { rent } from './rent';

export const SCENARIOS: Record<DisputeType, TypeScenarios> = {
  rent,
  labour,
  commercial,
  consumer,
  coownership,
  family,
  agricultural,
  other,
};
