import type { TypeScenarios } from '../scenario';

export const family: TypeScenarios = {
  parties: [
    ['zeynep', 'applicant', 'eski eş'],
    ['kemal', 'respondent', 'eski eş'],
  ],
  debtSubTopic: 'propertyRegime',
  values: {},
  bySubTopic: {},
};
