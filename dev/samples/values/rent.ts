import type { TypeScenarios } from '../scenario';

export const rent: TypeScenarios = {
  parties: [
    ['kemal', 'applicant', 'kiraya veren'],
    ['zeynep', 'respondent', 'kiracı'],
  ],
  debtSubTopic: 'rentArrears',
  values: {},
  bySubTopic: {},
};
