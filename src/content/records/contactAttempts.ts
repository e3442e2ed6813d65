import type { ClauseSet } from '../templates/template';
import { filled } from './conditions';

/** The court weighs an excuse, and whether a party was really sought, on this (Yön. 24/3, 25/9). */
export const contactAttempts: ClauseSet = {
  key: 'contactAttempts',
  placeholders: {
    contactAttempts: {
      kind: 'items',
      label: 'Davet ve ulaşma girişimleri',
      hint: 'Örnek: 08.01.2027’de telefonla arandı, hat kapalıydı; davet mektubu iade edildi.',
      columns: [
        { key: 'party', label: 'Taraf', kind: 'party' },
        { key: 'account', label: 'Tarih, yol ve sonuç', kind: 'text' },
      ],
    },
    missingParties: { kind: 'party', label: 'Sürece katılmayan taraflar', computed: true },
  },
  clauses: [
    {
      key: 'attempts',
      title: 'Davet ve ulaşma girişimleri',
      when: [filled('missingParties')],
      text:
        'Sürece katılmayan {{missingParties|tarafa|taraflara}} ulaşmak ve daveti iletmek için başvurulan ' +
        'yollar ile bunların sonuçları şöyledir:\n{{contactAttempts}}',
    },
  ],
};
