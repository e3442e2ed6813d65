import type { SubTopic } from '../template';
import { advancesInputs } from './advancesInputs';
import { cropLoss } from './cropLoss';
import { farmlandSuccession } from './farmlandSuccession';
import { farmLease } from './farmLease';
import { produceDelivery } from './produceDelivery';
import { producePayment } from './producePayment';
import { qualityPrice } from './qualityPrice';
import { refusalPenalty } from './refusalPenalty';

export const agriculturalSubTopics: readonly SubTopic[] = [
  producePayment,
  produceDelivery,
  qualityPrice,
  refusalPenalty,
  advancesInputs,
  cropLoss,
  farmLease,
  farmlandSuccession,
];
