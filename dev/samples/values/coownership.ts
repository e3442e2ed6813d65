import type { TypeScenarios } from '../scenario';

export const coownership: TypeScenarios = {
  parties: [
    ['kemal', 'applicant', 'paydaş'],
    ['elif', 'respondent', 'paydaş'],
  ],
  debtSubTopic: 'shareBuyout',
  values: {},
  bySubTopic: {},
};
