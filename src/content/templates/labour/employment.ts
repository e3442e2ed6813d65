import type { ClauseSet } from '../template';
import { AMOUNT_BASES } from './claimColumns';

export const employment: ClauseSet = {
  key: 'employment',
  placeholders: {
    employee: {
      kind: 'party',
      label: 'İşçi',
      hint: 'İşçi ölmüşse hak sahiplerini seçin ve “Ölen işçinin hak sahipleri” maddesini ekleyin.',
      capacities: ['işçi'],
    },
    employer: {
      kind: 'party',
      label: 'İşveren',
      capacities: ['işveren', 'asıl işveren', 'alt işveren', 'devreden işveren', 'devralan işveren'],
    },
    workplace: { kind: 'text', label: 'İşyerinin adresi' },
    jobTitle: { kind: 'text', label: 'İşçinin görevi', hint: 'Örnek: depo sorumlusu' },
    employmentStartDate: { kind: 'date', label: 'İşe giriş tarihi' },
    employmentEndDate: {
      kind: 'date',
      label: 'İş sözleşmesinin sona erme tarihi',
      hint: 'Çalışma sürüyorsa boş bırakın.',
    },
    terminationReason: {
      kind: 'text',
      label: 'İş sözleşmesinin sona erme şekli',
      hint: 'Çalışma sürüyorsa boş bırakın.',
      options: [
        'işveren feshi',
        'işçinin haklı nedenle feshi',
        'istifa',
        'emeklilik nedeniyle fesih',
        'ikale',
        'belirli sürenin dolması',
        'işçinin ölümü',
      ],
    },
    grossWage: { kind: 'money', label: 'Son aylık brüt ücret' },
    amountBasis: {
      kind: 'choice',
      label: 'İşçilik alacakları net mi, brüt mü',
      hint: 'Yanında net veya brüt olduğu yazmayan tutarlar için geçerlidir.',
      options: AMOUNT_BASES,
    },
  },
  clauses: [
    {
      key: 'relationship',
      title: 'İş ilişkisi',
      text:
        'Uyuşmazlık, {{employee|işçi|işçiler}} {{employee}} ile {{employer|işveren|işverenler}} {{employer}} ' +
        'arasındaki iş ilişkisinden doğmaktadır. {{employee|İşçi|İşçiler}}, {{workplace}} adresindeki işyerinde ' +
        '{{jobTitle}} olarak {{employmentStartDate}} tarihinde çalışmaya başlamıştır; son aylık brüt ücret ' +
        '{{grossWage}} tutarındadır.' +
        '[[ İş sözleşmesinin sona erme tarihi {{employmentEndDate}} olarak kabul edilmiştir.]]' +
        '[[ Sona erme şekli: {{terminationReason}}.]]\n' +
        'Bu tarihler ve ücret yalnız taraflar arasında hüküm doğurur; sosyal güvenlik mevzuatından doğan hak ve ' +
        'yükümlülükleri etkilemez.' +
        '{{employer|| İşverenler, bu belgede aksi yazılı olmadıkça, birlikte üstlendikleri para borçlarından ' +
        'müteselsilen sorumludur.}}',
    },
    {
      key: 'survivors',
      title: 'Ölen işçinin hak sahipleri',
      optional: true,
      text:
        'İş sözleşmesinin işçi tarafı olan {{deceasedName}}, {{deathDate}} tarihinde ölmüştür. Bu belgede işçi ' +
        'olarak anılan {{employee}}, onun {{employee|mirasçısı veya hak sahibi|mirasçıları veya hak sahipleri}} ' +
        'sıfatıyla taraftır; çalışmaya ve ücrete ilişkin bilgiler ölen işçiye aittir.',
      note: 'Mirasçılık belgesini görün. Anlaşma, imzalamayan mirasçıyı ve hak sahibini bağlamaz.',
    },
    {
      key: 'netOrGross',
      title: 'Net ve brüt tutarlar',
      text:
        'Bu belgedeki işçi alacakları, ilgili tutarın yanında aksi yazılı olmadıkça {{amountBasis}} tutarlardır. ' +
        'Net tutarlar kesintisiz ödenir; bunlara düşen vergi ve sigorta primlerini ' +
        '{{employer|işveren|işverenler}} ayrıca karşılar. Brüt tutarlardan yalnız kanunun zorunlu kıldığı ' +
        'kesintiler yapılır; {{employer|işverenin|işverenlerin}} kesip ilgili kuruma yatırdığı kısım ödenmiş ' +
        'sayılır.',
    },
  ],
};
