import type { ClauseSet } from '../template';

export const FULL_AGREEMENT = 'anlaşma';
export const PARTIAL_AGREEMENT = 'kısmi anlaşma';

export const scope: ClauseSet = {
  key: 'scope',
  placeholders: {
    settledClaims: {
      kind: 'items',
      label: 'Üzerinde anlaşılan talepler',
      hint: 'Her talebi adıyla yazın; genel bir ifade, adı geçmeyen talebi kapsamaz.',
      columns: [{ key: 'claim', label: 'Talep', kind: 'text' }],
    },
    agreementExtent: {
      kind: 'choice',
      label: 'Görüşmelerin sonucu',
      options: [FULL_AGREEMENT, PARTIAL_AGREEMENT],
    },
    openMatters: {
      kind: 'items',
      label: 'Üzerinde anlaşılamayan talepler',
      columns: [{ key: 'claim', label: 'Talep', kind: 'text' }],
    },
  },
  clauses: [
    {
      key: 'settled',
      title: 'Anlaşmanın kapsamı',
      asks: ['agreementExtent'],
      text:
        'Taraflar, aşağıdaki {{settledClaims|talep|talepler}} hakkında bu belgede yazılı koşullarla ' +
        'anlaşmıştır:\n{{settledClaims}}\n6325 sayılı Kanun’un 18/5. maddesi uyarınca, üzerinde anlaşılan ' +
        'hususlar hakkında taraflarca dava açılamaz. Bu belgede açıkça saklı tutulan haklar bu yasağın ' +
        'dışındadır.',
    },
    {
      key: 'open',
      title: 'Anlaşma dışında kalanlar',
      when: [{ key: 'agreementExtent', is: [PARTIAL_AGREEMENT] }],
      text:
        'Aşağıdaki {{openMatters|talep|talepler}} hakkında anlaşma sağlanamamış olup tarafların ' +
        '{{openMatters|buna|bunlara}} ilişkin dava ve takip hakları saklıdır:\n{{openMatters}}',
    },
  ],
};
