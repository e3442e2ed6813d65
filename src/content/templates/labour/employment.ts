import type { ClauseSet } from '../template';
import { AMOUNT_BASES } from './claimColumns';

const EMPLOYMENT_FACTS =
  '{{workplace}} adresindeki işyerinde {{jobTitle}} olarak {{employmentStartDate}} tarihinde çalışmaya ' +
  'başlamıştır; son aylık brüt ücret {{grossWage}} tutarındadır.' +
  '[[ İş sözleşmesinin sona erme tarihi {{employmentEndDate}} olarak kabul edilmiştir.]]' +
  '[[ Sona erme şekli: {{terminationReason}}.]]\n' +
  'Bu tarih ve ücret bilgileri yalnız taraflar arasında hüküm doğurur; sosyal güvenlik mevzuatından doğan ' +
  'hak ve yükümlülükleri etkilemez.' +
  '{{employer|| İşverenler, bu belgede aksi yazılı olmadıkça, birlikte üstlendikleri para borçlarından ' +
  'müteselsilen sorumludur.}}';

export const employment: ClauseSet = {
  key: 'employment',
  placeholders: {
    employee: {
      kind: 'party',
      label: 'İşçi',
      hint: 'Tarihleri veya alacakları farklı olan işçiler için ayrı belge düzenleyin.',
      capacities: ['işçi'],
      defaultFrom: 'employeeHeirs',
    },
    employeeHeirs: {
      kind: 'party',
      label: 'Ölen işçinin mirasçıları',
      hint: 'İşçi hayattaysa boş bırakın.',
      capacities: ['mirasçı'],
    },
    employer: {
      kind: 'party',
      label: 'İşveren',
      capacities: ['işveren', 'asıl işveren', 'alt işveren', 'devreden işveren', 'devralan işveren'],
    },
    workplace: { kind: 'text', label: 'İşyerinin adresi', oftenFrom: 'employer' },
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
      when: [{ key: 'employeeHeirs', filled: false }],
      text:
        'Uyuşmazlık, {{employee|işçi|işçiler}} {{employee}} ile {{employer|işveren|işverenler}} ' +
        '{{employer}} arasındaki iş ilişkisinden doğmaktadır. {{employee|İşçi|İşçiler}}, ' +
        EMPLOYMENT_FACTS,
    },
    {
      key: 'deceasedEmployee',
      title: 'Ölen işçinin iş ilişkisi',
      when: [{ key: 'employeeHeirs', filled: true }],
      text:
        'Uyuşmazlık, {{deathDate}} tarihinde ölen işçi {{deceasedName}} ile {{employer|işveren|işverenler}} ' +
        '{{employer}} arasındaki iş ilişkisinden doğmaktadır. {{employeeHeirs.titled}}, işçinin ölümü nedeniyle ' +
        'taraftır ve bu belgede hak ve borçlar bakımından işçi olarak anılır. Ölen işçi, ' +
        EMPLOYMENT_FACTS,
      note: 'Mirasçılık belgesini görün. Anlaşma, imzalamayan mirasçıyı ve hak sahibini bağlamaz.',
    },
    {
      key: 'netOrGross',
      title: 'Net ve brüt tutarlar',
      text:
        'Bu belgedeki işçi alacakları, ilgili tutarın yanında aksi yazılı olmadıkça {{amountBasis}} ' +
        'tutarlardır. Net tutarlar kesintisiz ödenir; bunlara düşen vergi ve sigorta primlerini ' +
        '{{employer|işveren|işverenler}} ayrıca karşılar. Brüt tutarlardan yalnız kanunun zorunlu kıldığı ' +
        'kesintiler yapılır; {{employer|işverenin|işverenlerin}} kesip ilgili kuruma yatırdığı kısım ' +
        'ödenmiş sayılır.',
    },
  ],
};
