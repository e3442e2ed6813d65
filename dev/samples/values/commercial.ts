import type { TypeScenarios } from '../scenario';

export const commercial: TypeScenarios = {
  parties: [
    ['ornek', 'applicant', 'alacaklı'],
    ['taslak', 'respondent', 'borçlu'],
  ],
  debtSubTopic: 'invoiceAccount',
  values: {},
  bySubTopic: {},
};
