import type { SubTopic } from '../template';
import { claimColumns } from './claimColumns';
import { employment } from './employment';

const MAIN_CLAIMS = ['kötüniyet tazminatı', 'ayrımcılık tazminatı', 'sendikal tazminat'];

export const specialCompensation: SubTopic = {
  key: 'specialCompensation',
  name: 'Kötüniyet, ayrımcılık, sendikal ve diğer tazminatlar',
  shortName: 'Diğer tazminatlar',
  base: employment,
  claims: MAIN_CLAIMS,
  articles: '4857 md. 5, 17; 6356 md. 25; TBK 58, 179, 417, 438, 440',
  conflicts: [],
  placeholders: {
    compensationItems: {
      kind: 'items',
      label: 'İş ilişkisinden doğan tazminatlar',
      columns: claimColumns([
        ...MAIN_CLAIMS,
        'manevi tazminat',
        'bakiye süre ücreti',
        'haksız fesih tazminatı',
        'cezai şart',
        'ölüm tazminatı',
      ]),
    },
    workplaceMeasures: {
      kind: 'items',
      label: 'İşverenin para dışındaki edimleri',
      hint: 'Örnek: başka birime nakil, referans mektubu verilmesi',
      columns: [
        { key: 'step', label: 'Yapılacak işlem', kind: 'text' },
        { key: 'lastDay', label: 'Son gün', kind: 'date' },
      ],
    },
  },
  clauses: [
    {
      key: 'items',
      title: 'Özel tazminat kalemleri',
      text:
        'Taraflar, iş ilişkisinden doğan aşağıdaki {{compensationItems|talep|taleplerin her biri}} için ' +
        'karşısında yazılı tutarın ödenmesinde anlaşmıştır:\n' +
        '{{compensationItems}}',
    },
    {
      key: 'payment',
      title: 'Özel tazminat kalemlerinin ödenmesi',
      pay: {
        debt: 'özel tazminat alacağı',
        amounts: ['compensationItems'],
        payer: 'employer',
        payee: 'employee',
      },
      text:
        '{{specialCompensationPayer.titled}}, özel tazminat kalemlerinin toplamı olan ' +
        '{{specialCompensationTotal}} tutarını {{specialCompensationPayee.dative}} {{specialCompensationTerms}} ' +
        'ödemeyi kabul ve taahhüt eder.',
    },
    {
      key: 'noAdmission',
      title: 'Ödemenin ikrar sayılmaması',
      optional: true,
      text:
        'Özel tazminat kalemleri, uyuşmazlığı sona erdirmek amacıyla kararlaştırılmıştır. Bunların ' +
        'ödenmesi, talebe dayanak yapılan olayların veya bir kusurun ikrarı sayılmaz. Bu kayıt ödeme ' +
        'borcunu etkilemez.',
    },
    {
      key: 'measures',
      title: 'Para dışındaki edimler',
      optional: true,
      text:
        '{{employer.titled}}, aşağıdaki {{workplaceMeasures|işlemi|işlemleri}} karşısında yazılı son güne ' +
        'kadar yapmayı kabul ve taahhüt eder:\n' +
        '{{workplaceMeasures}}',
    },
  ],
};
