import type { SubTopic } from '../template';
import { agencyDistribution } from './agencyDistribution';
import { carriage } from './carriage';
import { chequeNote } from './chequeNote';
import { commercialLoan } from './commercialLoan';
import { commercialSale } from './commercialSale';
import { insuranceClaim } from './insuranceClaim';
import { invoiceAccount } from './invoiceAccount';
import { noDebtRestitution } from './noDebtRestitution';
import { partnerExit } from './partnerExit';
import { unfairCompetition } from './unfairCompetition';
import { worksContract } from './worksContract';

export const commercialSubTopics: readonly SubTopic[] = [
  invoiceAccount,
  chequeNote,
  commercialSale,
  worksContract,
  agencyDistribution,
  carriage,
  insuranceClaim,
  commercialLoan,
  noDebtRestitution,
  partnerExit,
  unfairCompetition,
];
