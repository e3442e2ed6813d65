import type { ClauseSet } from '../template';

/** Offered in every agreement, since each changes how it is enforced whatever the dispute's type. */
export const extraTerms: ClauseSet = {
  key: 'extraTerms',
  placeholders: {
    landTransferor: { kind: 'party', label: 'Taşınmazı devreden taraf' },
    landTransferee: { kind: 'party', label: 'Taşınmazı devralan taraf' },
    transferredLand: { kind: 'parcel', label: 'Mülkiyeti devredilen taşınmaz' },
  },
  clauses: [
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
