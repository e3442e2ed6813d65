import type { SubTopic } from '../template';
import { boundaryPassage } from './boundaryPassage';
import { condoCommonAreas } from './condoCommonAreas';
import { condoDamage } from './condoDamage';
import { condoDues } from './condoDues';
import { depositReturn } from './depositReturn';
import { earlySurrender } from './earlySurrender';
import { eviction } from './eviction';
import { neighbourNuisance } from './neighbourNuisance';
import { premisesDamage } from './premisesDamage';
import { premisesRepairs } from './premisesRepairs';
import { rentArrears } from './rentArrears';
import { rentDetermination } from './rentDetermination';

export const rentSubTopics: readonly SubTopic[] = [
  eviction,
  rentDetermination,
  rentArrears,
  depositReturn,
  earlySurrender,
  premisesDamage,
  premisesRepairs,
  condoDues,
  condoCommonAreas,
  condoDamage,
  neighbourNuisance,
  boundaryPassage,
];
