import type { TypeScenarios } from '../scenario';

export const labour: TypeScenarios = {
  parties: [
    ['hasan', 'applicant', 'işçi'],
    ['ornek', 'respondent', 'işveren'],
  ],
  debtSubTopic: 'severanceNotice',
  values: {},
  bySubTopic: {},
};
