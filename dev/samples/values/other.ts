import type { TypeScenarios } from '../scenario';

export const other: TypeScenarios = {
  parties: [
    ['kemal', 'applicant', 'alacaklı'],
    ['zeynep', 'respondent', 'borçlu'],
    ['murat', 'respondent', 'borçlu'],
  ],
  subject: 'Mart 2026’da ödünç verilen paranın geri ödenmesi',
  claims: ['ödünç alacağı'],
  debtSubTopic: 'instalments',
  values: {
    totalAmount: 100_000,
    admittedAmount: 100_000,
    debtorParts: [
      { party: 'zeynep', amount: 60_000 },
      { party: 'murat', amount: 40_000 },
    ],
  },
  bySubTopic: {},
};
