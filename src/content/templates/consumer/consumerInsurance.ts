import { salvageClause } from '../commercial/salvageClause';
import type { SubTopic } from '../template';
import { consumerBase } from './consumerBase';

export const consumerInsurance: SubTopic = {
  key: 'consumerInsurance',
  name: 'Tüketici sigortaları (kasko, konut, sağlık, hayat)',
  shortName: 'Tüketici sigortaları',
  base: consumerBase,
  claims: ['sigorta tazminatı veya prim iadesi'],
  articles: 'TKHK 3, 83; TTK 1401, 1427, 1472',
  conflicts: [],
  placeholders: {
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
      title: 'Poliçe ve riziko',
      text: 'Bu anlaşma, {{insurer.titled}} tarafından düzenlenen {{policyNo}} numaralı poliçeye[[ ve bu poliçe kapsamında açılan {{claimFileNo}} numaralı hasar dosyasına]] ilişkindir.[[ Talep, {{lossDate}} tarihinde meydana gelen şu olaydan doğmuştur: {{lossEvent}}.]]',
      note: 'Tazminat ödenecekse olayı ve tarihini mutlaka yazın; anlaşmanın hangi hasarı kapsadığı buradan anlaşılır. Yalnız prim iadesinde bu alanları boş bırakın.',
    },
    {
      key: 'payment',
      title: 'Poliçe kapsamındaki ödeme',
      text: 'Aşağıdaki tabloda ödeyen olarak gösterilen taraf, {{policyPayments|tablodaki|kendisine ait her satırdaki}} tutarı, karşısında yazılı alacaklıya {{consumerInsuranceTerms}} ödemeyi kabul ve taahhüt eder:\n{{policyPayments}}\nÖnceki ödemeler ve varsa poliçedeki muafiyet bu {{policyPayments|tutar|tutarlar}} belirlenirken düşülmüştür; yeniden kesinti yapılamaz.',
      pay: {
        debt: 'poliçeden doğan alacak',
        amounts: ['policyPayments'],
        payer: 'insurer',
        payee: 'consumer',
      },
      note: 'Poliçede rehin alacaklısı (dain-i mürtehin) olarak bir kredi veren yazılıysa ona gidecek kısmı ayrı satırda gösterin. Kredi veren taraf değilse yazılı onayını alın; o satıra alacaklı olarak tüketiciyi, hesap olarak kredi hesabını yazın.',
    },
    {
      key: 'rights',
      title: 'Halefiyet ve tüketicinin saklı hakları',
      when: [{ key: 'lossEvent', filled: true }],
      text: 'Zarar sigortası kapsamında ödenen tazminat kadar, {{consumer|tüketicinin|tüketicilerin}} zarardan sorumlu olanlara karşı hakları ödemeyle birlikte {{insurer|sigortacıya|sigortacılara}} geçer. {{consumer.titled}}, başka olaylar için poliçeden doğan haklarını ve zararın karşılanmayan kısmı için sorumlulara başvurma hakkını saklı {{consumer|tutar|tutarlar}}.[[ Karşılanmayan kısım özellikle şunları kapsar: {{uncoveredRights}}.]]',
      note: 'Hayat sigortasında halefiyet yoktur; böyle bir dosyada ilk cümleyi silebilirsiniz.',
    },
    salvageClause,
  ],
};
