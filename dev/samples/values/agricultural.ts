import type { TypeScenarios } from '../scenario';

export const agricultural: TypeScenarios = {
  parties: [
    ['hasan', 'applicant', 'üretici'],
    ['ornek', 'respondent', 'alıcı'],
  ],
  debtSubTopic: 'producePayment',
  values: {},
  bySubTopic: {},
};
