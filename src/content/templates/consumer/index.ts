import type { SubTopic } from '../template';
import { consumerCredit } from './consumerCredit';
import { consumerInsurance } from './consumerInsurance';
import { defectiveService } from './defectiveService';
import { defectiveVehicle } from './defectiveVehicle';
import { goodsRefund } from './goodsRefund';
import { goodsRepairReplace } from './goodsRepairReplace';
import { holidayContract } from './holidayContract';
import { housingSale } from './housingSale';
import { subscriptionContract } from './subscriptionContract';

export const consumerSubTopics: readonly SubTopic[] = [
  goodsRefund,
  goodsRepairReplace,
  defectiveVehicle,
  defectiveService,
  housingSale,
  consumerCredit,
  subscriptionContract,
  holidayContract,
  consumerInsurance,
];
