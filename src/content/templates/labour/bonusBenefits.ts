import type { SubTopic } from '../template';
import { claimColumns, PERIOD_COLUMN } from './claimColumns';
import { employment } from './employment';

const CLAIM_NAMES = [
  'prim ve ikramiye',
  'ilave tediye',
  'toplu iş sözleşmesi alacakları',
  'yol parası',
  'çocuk parası',
  'eğitim yardımı',
  'gemiadamı iaşe bedeli',
  'transfer ücreti',
];

const SOURCES = ['iş sözleşmesi', 'toplu iş sözleşmesi', 'kanun', 'işyeri uygulaması'];

export const bonusBenefits: SubTopic = {
  key: 'bonusBenefits',
  name: 'Prim, ikramiye ve sosyal haklar',
  shortName: 'Prim ve sosyal haklar',
  base: employment,
  claims: ['prim ve ikramiye', 'sosyal haklar'],
  articles: '4857 md. 32; TBK 401; 5510 md. 80',
  conflicts: [],
  placeholders: {
    benefitItems: {
      kind: 'items',
      label: 'Ek ödeme ve sosyal hak kalemleri',
      columns: claimColumns(CLAIM_NAMES, [
        { key: 'source', label: 'Dayanak', kind: 'text', options: SOURCES },
        PERIOD_COLUMN,
      ]),
    },
    futureBenefitTerms: {
      kind: 'text',
      label: 'Ek ödemelerin bundan sonraki düzeni',
      hint: 'Hangi hakkın, ne tutarda ve hangi gün ödeneceğini yazın.',
    },
  },
  clauses: [
    {
      key: 'items',
      title: 'Ek ödemeler ve sosyal haklar',
      text:
        'Asıl ücret dışında hak kazanılıp henüz ödenmeyen tutarlar, dayanağı ve dönemiyle birlikte aşağıda ' +
        'gösterilmiştir:\n' +
        '{{benefitItems}}',
    },
    {
      key: 'payment',
      title: 'Ek ödeme ve sosyal hak alacağının ödenmesi',
      pay: {
        debt: 'ek ödeme ve sosyal hak alacağı',
        amounts: ['benefitItems'],
        payer: 'employer',
        payee: 'employee',
      },
      text:
        '{{bonusBenefitsPayer.titled}}, birikmiş ek ödeme ve sosyal hakların toplamı olan {{bonusBenefitsTotal}} ' +
        'tutarını {{bonusBenefitsPayee.dative}} {{bonusBenefitsTerms}} ödemeyi kabul ve taahhüt eder.',
    },
    {
      key: 'future',
      title: 'Bundan sonraki ek ödemeler',
      optional: true,
      text:
        '{{employer.titled}}, iş ilişkisi sürdükçe doğacak ek ödeme ve sosyal hakları ' +
        '{{employee|işçiye|işçilere}} şu düzende ödemeyi kabul ve taahhüt eder: {{futureBenefitTerms}}.',
    },
  ],
};
