import type { TypeScenarios } from '../scenario';

export const other: TypeScenarios = {
  parties: [
    ['kemal', 'applicant', 'alacaklı'],
    ['hasan', 'respondent', 'borçlu'],
  ],
  subject: 'Mart 2026’da ödünç verilen paranın geri ödenmesi',
  claims: ['ödünç alacağı'],
  debtSubTopic: 'lumpSum',
  values: { totalAmount: 100_000 },
  bySubTopic: {},
};
