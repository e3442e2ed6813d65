import type { SubTopic } from '../template';
import { lease } from './lease';

export const premisesDamage: SubTopic = {
  key: 'premisesDamage',
  name: 'Hor kullanma tazminatı',
  base: lease,
  claims: ['hor kullanma tazminatı'],
  articles: 'TBK 316, 321, 334, 335; İİK 30',
  conflicts: [],
  placeholders: {
    damageItems: {
      kind: 'items',
      label: 'Kiralanandaki hasarlar',
      columns: [
        { key: 'place', label: 'Yer', kind: 'text' },
        { key: 'damage', label: 'Hasar', kind: 'text' },
        { key: 'amount', label: 'Tutar', kind: 'money' },
      ],
    },
    restorationWorks: {
      kind: 'items',
      label: 'Kiracının yapacağı onarımlar',
      columns: [
        { key: 'work', label: 'Onarım veya eski hâle getirme', kind: 'text' },
        { key: 'lastDay', label: 'Son gün', kind: 'date' },
      ],
    },
    hiddenDamage: { kind: 'choice', label: 'Gizli hasarlar', options: ['dahil', 'saklı'], initial: 'saklı' },
  },
  clauses: [
    {
      key: 'damage',
      title: 'Kiralanandaki hasarlar',
      text:
        'Taraflar, sözleşmeye uygun kullanımdan doğan eskime ve bozulmalar dışında, kiralananda aşağıdaki ' +
        '{{damageItems|hasarın|hasarların}} bulunduğunu ve giderilme bedelinin tabloda yazılı tutar ' +
        'olduğunu kabul eder:\n' +
        '{{damageItems}}',
      asks: ['hiddenDamage'],
      note:
        'Kiracı olağan eskimeden sorumlu değildir (TBK 334). Depozitodan düşülen veya kiracının kendisinin ' +
        'onaracağı hasarı bu tabloya yazmayın.',
    },
    {
      key: 'compensation',
      title: 'Hor kullanma tazminatı',
      text:
        '{{premisesDamagePayer.titled}}, kiralanandaki hasarların tazminatı olarak {{premisesDamageTotal}} ' +
        'tutarını {{premisesDamagePayee.dative}} {{premisesDamageTerms}} ödemeyi kabul ve taahhüt eder.',
      pay: { debt: 'hor kullanma tazminatı', amounts: ['damageItems'], payer: 'tenant', payee: 'landlord' },
    },
    {
      key: 'restoration',
      title: 'Kiralananın eski hâline getirilmesi',
      text:
        '{{tenant.titled}}, aşağıdaki {{restorationWorks|işi|işlerden her birini}}, gideri ' +
        '{{tenant|kendisine|kendilerine}} ait olmak üzere, karşısında yazılı güne kadar kiralananda ' +
        'tamamlamayı kabul ve taahhüt eder:\n' +
        '{{restorationWorks}}\n' +
        '{{landlord|Kiraya veren|Kiraya verenler}} bu amaçla kiralanana girilmesine izin verir. Bu yolla ' +
        'giderilen hasar için ayrıca tazminat istenemez.',
      optional: true,
    },
    {
      key: 'hiddenDamageSettled',
      title: 'Gizli hasarların anlaşmaya dahil olması',
      text:
        'Kararlaştırılan tazminat, kiralananda bu belgenin tarihinde var olup olağan incelemeyle ' +
        'belirlenemeyen hasarları da karşılar. {{landlord.titled}}, bunlar için ayrıca talepte bulunmamayı ' +
        'kabul eder.',
      when: [{ key: 'hiddenDamage', is: ['dahil'] }],
    },
    {
      key: 'hiddenDamageReserved',
      title: 'Gizli hasarların saklı tutulması',
      text:
        'Olağan incelemeyle belirlenemeyen hasarlar bu anlaşmanın dışındadır. ' +
        '{{landlord|Kiraya verenin|Kiraya verenlerin}}, böyle bir hasarı belirler belirlemez yazılı olarak ' +
        'bildirmek koşuluyla, giderilmesini isteme hakkı saklıdır.',
      when: [{ key: 'hiddenDamage', is: ['saklı'] }],
    },
  ],
};
