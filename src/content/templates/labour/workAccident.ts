import type { SubTopic } from '../template';
import { employment } from './employment';

const HEADS_OF_LOSS = [
  'maddi tazminat',
  'maddi tazminat (sürekli iş göremezlik)',
  'maddi tazminat (geçici iş göremezlik)',
  'maddi tazminat (tedavi ve bakım gideri)',
  'maddi tazminat (destekten yoksun kalma)',
  'maddi tazminat (cenaze gideri)',
  'manevi tazminat',
];

export const workAccident: SubTopic = {
  key: 'workAccident',
  name: 'İş kazası ve meslek hastalığı tazminatı',
  shortName: 'İş kazası tazminatı',
  voluntaryOnly: true,
  base: employment,
  claims: ['iş kazası veya meslek hastalığından doğan maddi ve manevi tazminat'],
  articles: '7036 md. 3/3; TBK 53, 54, 55, 56, 417, 420; 5510 md. 21',
  conflicts: [],
  placeholders: {
    accidentDescription: {
      kind: 'text',
      label: 'İş kazası veya meslek hastalığı',
      hint: 'Olayı ve sonucunu yazın. Örnek: depoda raf devrilmesi sonucu sol bacağın kırıldığı iş kazası',
    },
    accidentDate: { kind: 'date', label: 'Kaza veya tanı tarihi' },
    disabilityRate: {
      kind: 'percent',
      label: 'Sürekli iş göremezlik oranı',
      hint: 'Ölüm hâlinde veya kalıcı kayıp yoksa boş bırakın.',
    },
    employerFaultRate: { kind: 'percent', label: 'İşverenin kusur oranı' },
    accidentItems: {
      kind: 'items',
      label: 'İş kazası tazminat kalemleri',
      hint: 'Her hak sahibi için maddi ve manevi tazminatı ayrı satırlara yazın.',
      columns: [
        { key: 'payer', label: 'Borçlu', kind: 'party' },
        { key: 'payee', label: 'Alacaklı', kind: 'party' },
        { key: 'claim', label: 'Zarar kalemi', kind: 'text', options: HEADS_OF_LOSS },
        { key: 'iban', label: 'Hesap', kind: 'iban', optional: true },
        { key: 'amount', label: 'Tutar', kind: 'money' },
      ],
    },
    otherPayments: {
      kind: 'text',
      label: 'SGK ve sigorta ödemelerinin durumu',
      options: [
        'tazminat bu ödemelere ek olarak ödenir, bunlar tazminattan indirilmez',
        'tazminat bu ödemeler düşülerek belirlenmiştir, yeniden indirim yapılmaz',
      ],
    },
    laterWorsening: {
      kind: 'choice',
      label: 'İş göremezliğin sonradan artması',
      hint: 'Saklı: artış için ayrıca tazminat istenebilir. Dahil: kararlaştırılan tutar artışı da karşılar.',
      options: ['saklı', 'dahil'],
      initial: 'saklı',
    },
  },
  clauses: [
    {
      key: 'event',
      title: 'Zarar doğuran olay',
      asks: ['laterWorsening'],
      text:
        'Tazminatın konusu, {{accidentDate}} tarihli şu olaydır: {{accidentDescription}}. Taraflar, yalnız ' +
        'bu anlaşmadaki hesap bakımından, [[sürekli iş göremezlik oranını {{disabilityRate}}, ' +
        ']]{{employer|işverenin|işverenlerin toplam}} kusur oranını {{employerFaultRate}} olarak esas ' +
        'almıştır.',
    },
    {
      key: 'payment',
      title: 'Maddi ve manevi tazminatın ödenmesi',
      pay: { debt: 'iş kazası veya meslek hastalığı tazminatı', amounts: ['accidentItems'] },
      text:
        'Aşağıdaki tabloda borçlu olarak gösterilen taraf, aynı satırda yazılı tazminatı o satırdaki ' +
        'alacaklıya {{workAccidentTerms}} ödemeyi kabul ve taahhüt eder:\n' +
        '{{accidentItems}}',
    },
    {
      key: 'otherPayments',
      title: 'Sosyal güvenlik ve sigorta ödemeleri',
      text:
        'Sosyal Güvenlik Kurumunun ve sigorta şirketlerinin aynı olay nedeniyle yaptığı ödemeler hakkında ' +
        'şu esas kararlaştırılmıştır: {{otherPayments}}. Bu anlaşma, Kurumdan istenebilecek gelir ve ' +
        'ödenekleri ve Kurumun rücu hakkını etkilemez.',
    },
    {
      key: 'worseningReserved',
      title: 'Sonradan artan zararın saklı tutulması',
      when: [{ key: 'laterWorsening', is: ['saklı'] }],
      text:
        'Aynı olaydan doğan zarar, iş göremezlik oranının yükselmesi nedeniyle sonradan artarsa, artan ' +
        'kısım için maddi ve manevi tazminat isteme hakkı saklıdır.',
    },
    {
      key: 'worseningIncluded',
      title: 'Sonradan artan zararın kapsama alınması',
      when: [{ key: 'laterWorsening', is: ['dahil'] }],
      text:
        'Tazminat, iş göremezlik oranının sonradan yükselebileceği gözetilerek belirlenmiştir ve bu ' +
        'artıştan doğacak zararı da karşılar.',
      note:
        'Henüz doğmamış bir zarardan vazgeçme geçersiz sayılabilir: gerçek tutarı karşılamayan ödeme ' +
        'yalnız makbuz hükmünde kalabilir (TBK 420/3, 420/4).',
    },
  ],
};
