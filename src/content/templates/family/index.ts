import type { SubTopic } from '../template';
import { brokenEngagement } from './brokenEngagement';
import { contributionClaim } from './contributionClaim';
import { divorceDamages } from './divorceDamages';
import { familyHome } from './familyHome';
import { householdGoods } from './householdGoods';
import { jewellery } from './jewellery';
import { propertyRegime } from './propertyRegime';
import { relativeSupport } from './relativeSupport';
import { spousalMaintenance } from './spousalMaintenance';

export const familySubTopics: readonly SubTopic[] = [
  propertyRegime,
  contributionClaim,
  jewellery,
  householdGoods,
  familyHome,
  spousalMaintenance,
  divorceDamages,
  brokenEngagement,
  relativeSupport,
];
