import type { SubTopic } from '../template';
import { commercialBase } from './commercialBase';
import { salvageClause } from './salvageClause';

export const insuranceClaim: SubTopic = {
  key: 'insuranceClaim',
  name: 'Sigorta tazminatı ve rücu',
  shortName: 'Sigorta ve rücu',
  base: commercialBase,
  claims: ['sigorta tazminatı veya rücu alacağı'],
  claimByOption: {
    key: 'insuranceDemand',
    claims: {
      'sigorta tazminatı': 'sigorta tazminatı',
      'rücu alacağı': 'sigortacının rücu alacağı',
    },
  },
  articles: 'TTK 1401, 1427, 1472, 1473; KTK 111',
  conflicts: [],
  placeholders: {
    insurer: { kind: 'party', label: 'Poliçeyi düzenleyen sigortacı', capacities: ['sigortacı'] },
    insuranceDemand: {
      kind: 'choice',
      label: 'Sigorta talebinin türü',
      hint: 'Tazminatı sigortacı öder; rücu alacağı sigortacıya ödenir.',
      options: ['sigorta tazminatı', 'rücu alacağı'],
    },
    policyNo: { kind: 'text', label: 'Poliçe numarası' },
    claimFileNo: { kind: 'text', label: 'Hasar dosyası numarası' },
    lossDate: { kind: 'date', label: 'Olay tarihi' },
    lossEvent: { kind: 'text', label: 'Zarara yol açan olay', hint: 'Örnek: depo yangını, dolu yağışı' },
    insuranceItems: {
      kind: 'items',
      label: 'Sigorta tazminatı veya rücu kalemleri',
      hint: 'Her kalemi, daha önce ödenen kısmı düşerek yazın.',
      columns: [
        {
          key: 'head',
          label: 'Kalem',
          kind: 'text',
          options: ['hasar bedeli', 'değer kaybı', 'bedensel zarar', 'işlemiş faiz', 'vekâlet ücreti'],
        },
        { key: 'amount', label: 'Tutar', kind: 'money' },
      ],
    },
    uncoveredRights: {
      kind: 'text',
      label: 'Sigortanın karşılamadığı zararlar',
      hint: 'Örnek: poliçe limitini aşan hasar ve kazanç kaybı',
    },
  },
  clauses: [
    {
      key: 'loss',
      title: 'Poliçe ve hasar',
      text:
        'Bu anlaşmaya konu olan {{insuranceDemand}}, {{lossDate}} tarihinde meydana gelen şu olaydan ' +
        'doğmuştur: {{lossEvent}}. {{insurer.titled}} nezdinde bu olay için {{policyNo}} numaralı poliçe ' +
        'kapsamında {{claimFileNo}} numaralı hasar dosyası açılmıştır.',
    },
    {
      key: 'payment',
      title: 'Hasar dosyasına ilişkin ödeme',
      text:
        'Taraflar, daha önce yapılan ödemeler düşüldükten sonra {{insuranceDemand}} kapsamında ödenecek ' +
        '{{insuranceItems|kalemi|kalemleri}} şöyle ' +
        'belirlemiştir:\n{{insuranceItems}}\n{{insuranceClaimPayer.titled}}, {{insuranceItems.total}} ' +
        'tutarındaki bu borcu {{insuranceClaimPayee.dative}} {{insuranceClaimTerms}} ödemeyi kabul ve taahhüt ' +
        'eder.',
      pay: { debt: 'hasar dosyası alacağı', amounts: ['insuranceItems'] },
    },
    {
      key: 'subrogation',
      title: 'Sigortacıya geçen ve saklı kalan haklar',
      when: [{ key: 'insuranceDemand', is: ['sigorta tazminatı'] }],
      text:
        'Zarardan sorumlu olanlara karşı dava ve takip hakları, kanunun halefiyet tanıdığı ölçüde, ' +
        'ödemeyle birlikte ve ödenen tazminat kadar {{insurer|sigortacıya|sigortacılara}} geçer. ' +
        '{{insuranceClaimPayee.titled}}, zararın bu anlaşmayla karşılanmayan kısmı için diğer sorumlulara ' +
        'başvurma hakkını saklı tutar.[[ Bu hak özellikle şunları kapsar: {{uncoveredRights}}.]]',
    },
    {
      key: 'recourse',
      title: 'Rücu ödemesinin kapsamı',
      when: [{ key: 'insuranceDemand', is: ['rücu alacağı'] }],
      text:
        'Rücu ödemesi, yalnız {{insurer|sigortacının|sigortacıların}} anılan hasar dosyasından bu belgenin ' +
        'tarihine kadar ödediği tazminata ilişkindir. Zarar görenin sigortayla karşılanmayan zararına ilişkin ' +
        'hakları bu ödemeden etkilenmez.',
    },
    salvageClause,
  ],
};
