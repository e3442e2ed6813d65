import type { SubTopic } from '../template';
import { claimColumns, PERIOD_COLUMN } from './claimColumns';
import { employment } from './employment';

export const unpaidWages: SubTopic = {
  key: 'unpaidWages',
  name: 'Ücret alacağı',
  base: employment,
  claims: ['ücret alacağı'],
  articles: '4857 md. 32, 34, 37, 40; TBK 401, 407; 5510 md. 80',
  conflicts: [],
  placeholders: {
    wageItems: {
      kind: 'items',
      label: 'Ödenmemiş ücretler',
      hint: 'Her dönem için, avanslar düşüldükten sonra kalan tutarı yazın.',
      columns: claimColumns(['ücret', 'yarım ücret', 'asgari geçim indirimi'], [PERIOD_COLUMN]),
    },
    payslipDate: { kind: 'date', label: 'Ücret pusulalarının teslim tarihi' },
  },
  clauses: [
    {
      key: 'items',
      title: 'Ödenmemiş ücretler',
      text:
        'Alınan avanslar ve yapılan kısmi ödemeler düşüldükten sonra kalan ücret alacağı, dönemlerine göre ' +
        'şöyledir:\n' +
        '{{wageItems}}',
      note:
        'Asgari geçim indirimi 22.12.2021 tarihli kanunla kaldırıldı (GVK 32); yalnız 2022’den önceki ' +
        'dönemler için yazılabilir.',
    },
    {
      key: 'payment',
      title: 'Ücret alacağının ödenmesi',
      pay: { debt: 'ücret alacağı', amounts: ['wageItems'], payer: 'employer', payee: 'employee' },
      text:
        '{{unpaidWagesPayer.titled}}, toplam {{unpaidWagesTotal}} tutarındaki ücret alacağını ' +
        '{{unpaidWagesPayee.dative}} {{unpaidWagesTerms}} ödemeyi kabul ve taahhüt eder. Ücret banka yoluyla ' +
        'ödenir; yerine senet veya kupon verilemez.',
      note:
        'Ücret bono ile ödenemez (4857 md. 32). Gününde ödenmeyen ücrete mevduata uygulanan en yüksek faiz ' +
        'işler (4857 md. 34).',
    },
    {
      key: 'payslips',
      title: 'Ücret hesap pusulaları',
      text:
        '{{employer.titled}}, bu belgede yazılı ücretlerin dönemini, eklerini ve kesintilerini ayrı ayrı ' +
        'gösteren imzalı hesap pusulalarını en geç {{payslipDate}} tarihine kadar ' +
        '{{employee|işçiye|işçilere}} işyerinde teslim etmeyi kabul ve taahhüt eder.',
    },
  ],
};
