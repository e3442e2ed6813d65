import type { SubTopic } from '../template';
import { commonProperty } from './commonProperty';
import { SHARE_COLUMNS } from './ownerColumns';
import { registrationClause } from './registrationClause';

export const conversionToShares: SubTopic = {
  key: 'conversionToShares',
  name: 'Elbirliği mülkiyetinin paylı mülkiyete çevrilmesi',
  shortName: 'Paylı mülkiyete geçiş',
  base: commonProperty,
  claims: ['elbirliği mülkiyetinin paylı mülkiyete çevrilmesi'],
  articles: 'TMK 644, 676, 701, 703',
  conflicts: ['partitionInKind'],
  placeholders: {
    resultingShares: {
      kind: 'items',
      label: 'Paylı mülkiyetteki paylar',
      columns: SHARE_COLUMNS,
      defaultFrom: 'owners',
    },
  },
  clauses: [
    {
      key: 'conversion',
      title: 'Elbirliği mülkiyetinin sona ermesi',
      text:
        'Ortakların tamamı, paylı mülkiyet tablosunda gösterilen her mal üzerindeki elbirliği mülkiyetini ' +
        'sona erdirerek paylı mülkiyete geçmek konusunda anlaşmıştır. O tabloda yer almayan mallar bu ' +
        'dönüşümün dışındadır.',
      note:
        'Bu dönüşüm, tarım arazilerinde Bakanlık iznine bağlı işlemler arasından 01.12.2026’da çıkmıştır ' +
        '(5403 md. 8/B; AYM E.2025/254, K.2026/178). Taksim ve paylı mülkiyet olarak intikal için izin ' +
        'hâlâ gerekir.',
    },
    {
      key: 'shares',
      title: 'Paylı mülkiyet tablosu ve tescile rıza',
      text:
        'Ortakların her biri, aşağıdaki payları ve ortak {{commonParcels|taşınmazın|taşınmazların}} bu ' +
        'paylarla, tabloda adı yazılı kişiler adına paylı mülkiyet olarak tapu siciline tescilini kabul ' +
        'eder:\n' +
        '{{resultingShares}}\n' +
        'Aynı mal hakkında başka bir işlem de yapılacaksa önce bu paylar tescil edilir.',
      conveysLand: true,
      note:
        'Mirasçılar arasında dönüşüm miras payları oranında yapılır (TMK 676/2). Farklı oranlar ayrıca bir ' +
        'pay devri veya paylaşma demektir.',
    },
    registrationClause,
    {
      key: 'partitionReserved',
      title: 'Paylaşma isteme hakkı',
      text:
        'Paylı mülkiyete geçiş tek başına ortaklığı gidermez. Her paydaşın sonradan paylaşma isteme ve ' +
        'ortaklığın giderilmesi davası açma hakkı, bu belgede ayrıca düzenlenmediği ölçüde saklıdır.',
    },
  ],
};
