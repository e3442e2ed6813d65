import { salvageClause } from '../commercial/salvageClause';
import type { SubTopic } from '../template';
import { consumerBase } from './consumerBase';

export const consumerInsurance: SubTopic = {
  key: 'consumerInsurance',
  name: 'Tüketici sigortaları (kasko, konut, sağlık, hayat)',
  shortName: 'Tüketici sigortaları',
  base: consumerBase,
  claims: ['sigorta tazminatı veya prim iadesi'],
  claimByOption: {
    key: 'policyDemand',
    claims: {
      tazminat: 'sigorta tazminatı',
      'prim iadesi': 'sigorta priminin iadesi',
    },
  },
  articles: 'TKHK 3, 83; TTK 1401, 1427, 1472',
  conflicts: [],
  placeholders: {
    policyDemand: { kind: 'choice', label: 'Poliçeye dayanan talep', options: ['tazminat', 'prim iadesi'] },
    policyPayments: {
      kind: 'items',
      label: 'Poliçe kapsamındaki ödemeler',
      columns: [
        { key: 'payer', label: 'Ödeyen', kind: 'party' },
        { key: 'payee', label: 'Alacaklı', kind: 'party' },
        {
          key: 'head',
          label: 'Kalem',
          kind: 'text',
          options: ['hasar tazminatı', 'tedavi gideri', 'vefat tazminatı', 'prim iadesi', 'işlemiş faiz'],
        },
        { key: 'iban', label: 'Hesap', kind: 'iban', optional: true },
        { key: 'amount', label: 'Tutar', kind: 'money' },
      ],
    },
  },
  clauses: [
    {
      key: 'policy',
      title: 'Poliçe',
      text:
        'Bu anlaşma, {{insurer.titled}} tarafından düzenlenen {{policyNo}} numaralı poliçeye dayanan ' +
        '{{policyDemand}} talebini kapsar.',
    },
    {
      key: 'loss',
      title: 'Gerçekleşen riziko',
      when: [{ key: 'policyDemand', is: ['tazminat'] }],
      text:
        'Tazminat talebi, {{lossDate}} tarihinde meydana gelen ve {{claimFileNo}} numaralı hasar dosyasına ' +
        'konu olan şu olaydan doğmuştur: {{lossEvent}}.',
    },
    {
      key: 'payment',
      title: 'Poliçe kapsamındaki ödeme',
      text:
        'Aşağıdaki tabloda ödeyen olarak gösterilen taraf, ' +
        '{{policyPayments|tablodaki|kendisine ait her satırdaki}} tutarı, karşısında yazılı alacaklıya ' +
        '{{consumerInsuranceTerms}} ödemeyi kabul ve taahhüt eder:\n' +
        '{{policyPayments}}\n' +
        'Bu {{policyPayments|tutardan|tutarlardan}}, önceki ödemeler veya poliçedeki muafiyet gerekçesiyle ' +
        'kesinti yapılamaz.',
      pay: {
        debt: 'poliçeden doğan alacak',
        amounts: ['policyPayments'],
        payer: 'insurer',
        payee: 'consumer',
      },
      note:
        'Poliçede rehin alacaklısı (dain-i mürtehin) olarak bir kredi veren yazılıysa ona gidecek kısmı ' +
        'ayrı satırda gösterin. Kredi veren taraf değilse yazılı onayını alın; o satıra alacaklı olarak ' +
        'tüketiciyi, hesap olarak kredi hesabını yazın.',
    },
    {
      key: 'rights',
      title: 'Halefiyet ve tüketicinin saklı hakları',
      when: [{ key: 'policyDemand', is: ['tazminat'] }],
      text:
        'Zarar sigortasında tazminat ödendiğinde, {{consumer|tüketicinin|tüketicilerin}} zarardan sorumlu ' +
        'olanlara karşı hakları ödenen tutar kadar {{insurer|sigortacıya|sigortacılara}} geçer. ' +
        '{{consumer.titled}}, başka olaylar için poliçeden doğan haklarını ve zararın karşılanmayan kısmı ' +
        'için sorumlulara başvurma hakkını saklı tutar.[[ Karşılanmayan kısım özellikle şunları kapsar: ' +
        '{{uncoveredRights}}.]]',
      note: 'Hayat sigortasında halefiyet yoktur; böyle bir dosyada ilk cümleyi silebilirsiniz.',
    },
    { ...salvageClause, when: [{ key: 'policyDemand', is: ['tazminat'] }] },
  ],
};
