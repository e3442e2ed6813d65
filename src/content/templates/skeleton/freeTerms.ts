import type { ClauseSet } from '../template';

/** Stands in for the sub-topics of a file that has none, so that its agreement still undertakes something. */
export const freeTerms: ClauseSet = {
  key: 'freeTerms',
  placeholders: {
    agreedTerms: {
      kind: 'text',
      label: 'Kararlaştırılan edimler',
      hint: 'Kimin, kime, neyi, nerede ve hangi tarihe kadar vereceğini veya yapacağını yazın.',
    },
  },
  clauses: [
    {
      key: 'terms',
      title: 'Anlaşma koşulları',
      text: 'Taraflar, aşağıda yazılı edimleri yerine getirmeyi kabul ve taahhüt eder:\n{{agreedTerms}}',
    },
  ],
};
