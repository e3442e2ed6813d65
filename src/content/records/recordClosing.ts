import type { ClauseSet } from '../templates/template';
import { filled } from './conditions';

/** What every record ends with. */
export const recordClosing: ClauseSet = {
  key: 'recordClosing',
  placeholders: {
    recordDate: { kind: 'date', label: 'Düzenlenme tarihi' },
    recordPlace: { kind: 'text', label: 'Düzenlenme yeri' },
    missingSignatureReason: {
      kind: 'text',
      label: 'İmzanın eksik olma sebebi',
      options: [
        'imzadan kaçınılması',
        'tutanak düzenlenmeden toplantıdan ayrılınması',
        'telekonferansla katılım',
      ],
    },
    absentSigners: { kind: 'party', label: 'Hazır bulunmayan taraflar', computed: true },
    decliningSigners: { kind: 'party', label: 'Katılıp imzalamayan taraflar', computed: true },
    signingManner: { kind: 'text', label: 'İmzalayanlar ve imza yöntemi', computed: true },
    recordReferences: { kind: 'text', label: 'Belgenin dayandığı hükümler', computed: true },
  },
  clauses: [
    {
      key: 'absentSigners',
      title: 'Hazır bulunmayanların imzası',
      when: [filled('absentSigners')],
      text:
        '{{absentSigners}} hazır bulunmadığından ve temsil edilmediğinden tutanakta ' +
        '{{absentSigners|imzası|imzaları}} yoktur.',
    },
    {
      key: 'decliningSigners',
      title: 'Eksik imza',
      when: [filled('decliningSigners')],
      text:
        'Tutanak, {{decliningSigners}} tarafından veya {{decliningSigners|adına|adlarına}} imzalanmamıştır. ' +
        'Sebebi: {{missingSignatureReason}}.',
    },
    {
      key: 'copies',
      title: 'Nüshalar ve imza',
      asks: ['recordPlace'],
      text:
        'Bu tutanak, {{recordReferences}} uyarınca {{recordDate}} tarihinde {{copyCount}} nüsha olarak ' +
        'düzenlenmiş ve {{signingManner}} imzalanmıştır.',
    },
    {
      key: 'lateSigning',
      title: 'Sonradan atılan imzalar',
      optional: true,
      text: 'Tutanağı düzenlendiği günden sonra imzalayanlar, imza tarihini adlarının altına yazar.',
    },
  ],
};
