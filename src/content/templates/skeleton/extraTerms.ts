import type { ClauseSet } from '../template';

/** Terms that belong to no sub-topic. Each changes how the agreement is enforced. */
export const extraTerms: ClauseSet = {
  key: 'extraTerms',
  placeholders: {
    landTransferor: { kind: 'party', label: 'Taşınmazı devreden taraf' },
    landTransferee: { kind: 'party', label: 'Taşınmazı devralan taraf' },
    transferredLand: { kind: 'parcel', label: 'Mülkiyeti devredilen taşınmaz' },
  },
  clauses: [
    {
      key: 'jointDebtors',
      title: 'Birlikte borçlananların sorumluluğu',
      optional: true,
      text:
        'Bu belgede birden çok kişinin birlikte üstlendiği para borçlarından, aksi yazılı olmadıkça, bu kişiler ' +
        'müteselsilen sorumludur.',
    },
    {
      key: 'landTransfer',
      title: 'Taşınmaz devri',
      optional: true,
      conveysLand: true,
      text:
        '{{landTransferor}}, {{transferredLand}} taşınmazın mülkiyetini devretmeyi; {{landTransferee}} ise ' +
        'devralmayı kabul eder. Taraflar, taşınmazın {{landTransferee}} adına tapu siciline tesciline muvafakat ' +
        'eder.',
    },
    {
      key: 'international',
      title: 'Milletlerarası sulh anlaşması',
      optional: true,
      text:
        'Taraflar, bu belgenin 7282 sayılı Kanun’la onaylanması uygun bulunan Arabuluculuk Sonucunda Yapılan ' +
        'Milletlerarası Sulh Anlaşmaları Hakkında Birleşmiş Milletler Konvansiyonu kapsamında bir sulh ' +
        'anlaşması olduğunu kabul eder.',
    },
  ],
};
