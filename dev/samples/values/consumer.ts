import type { TypeScenarios } from '../scenario';

export const consumer: TypeScenarios = {
  parties: [
    ['zeynep', 'applicant', 'tüketici'],
    ['taslak', 'respondent', 'satıcı'],
  ],
  debtSubTopic: 'goodsRefund',
  values: {},
  bySubTopic: {},
};
