import type { SubTopic } from '../template';

export const release: SubTopic = {
  key: 'release',
  name: 'İbra',
  claims: [],
  articles: 'TBK 131, 132, 166, 420; HMK 74; 6325 md. 18/5',
  conflicts: [],
  placeholders: {
    releasor: { kind: 'party', label: 'İbra eden', defaultFrom: 'creditor' },
    releasee: { kind: 'party', label: 'İbra edilen', defaultFrom: 'debtor' },
    releasedClaims: {
      kind: 'items',
      label: 'İbra edilen alacaklar',
      hint: 'Her alacağı adıyla yazın. İşçilik alacaklarında tutar da yazılmalıdır.',
      columns: [
        { key: 'claim', label: 'Alacak', kind: 'text' },
        { key: 'amount', label: 'Tutar', kind: 'money', optional: true },
      ],
    },
    releaseTiming: {
      kind: 'choice',
      label: 'İbranın hüküm doğuracağı an',
      options: ['tam ödemeyle', 'imzayla'],
      initial: 'tam ödemeyle',
    },
    accruedInterest: { kind: 'choice', label: 'İbrada işlemiş faiz ve ceza', options: ['dahil', 'saklı'] },
    reservedRights: { kind: 'text', label: 'İbra dışında tutulan haklar' },
  },
  clauses: [
    {
      key: 'release',
      title: 'İbra',
      asks: ['releaseTiming', 'accruedInterest'],
      text:
        '{{releasor.titled}}, aşağıda gösterilen {{releasedClaims|alacak|alacaklar}} bakımından ' +
        '{{releasee|borçluyu|borçluları}} ({{releasee}}) ibra eder:\n{{releasedClaims}}',
    },
    {
      key: 'onPayment',
      title: 'İbranın hüküm doğurması',
      when: [{ key: 'releaseTiming', is: ['tam ödemeyle'] }],
      text:
        'İbra, ibra edilen {{releasee|tarafın|tarafların}} bu belgeyle üstlendiği ödemelerin, ödeme ' +
        'üstlenilmemişse diğer edimlerin eksiksiz yerine getirildiği anda hüküm doğurur. İbra, bu belgeyle ' +
        'üstlenilen hiçbir edimin istenmesine engel olmaz.',
    },
    {
      key: 'onSigning',
      title: 'İbranın hüküm doğurması',
      when: [{ key: 'releaseTiming', is: ['imzayla'] }],
      text:
        'İbra, bu belgenin imzalanmasıyla hüküm doğurur. Bu belgeyle üstlenilen ödemeler ve diğer edimler ' +
        'ibranın dışındadır ve aynen yerine getirilecektir.',
    },
    {
      key: 'interestIncluded',
      title: 'İşlemiş faiz ve ceza',
      when: [{ key: 'accruedInterest', is: ['dahil'] }],
      text:
        'Başka bir maddede saklı tutulanlar dışında, bu belgenin tarihine kadar işlemiş faiz ile doğmuş ceza ' +
        'koşulu alacağı da ibranın kapsamındadır.',
    },
    {
      key: 'interestReserved',
      title: 'İşlemiş faiz ve ceza',
      when: [{ key: 'accruedInterest', is: ['saklı'] }],
      text:
        'Başka bir maddeyle ödemeye katılan veya vazgeçilenler hariç, bu belgenin tarihine kadar işlemiş faiz ' +
        'ile doğmuş ceza koşulu alacağı ibranın ve anlaşmanın dışındadır; bunları isteme hakkı saklıdır.',
    },
    {
      key: 'futureMaintenance',
      title: 'İleride doğacak nafaka',
      when: [{ key: 'fileType', is: ['family'] }],
      text: 'İbra, bu belgenin tarihinden sonra doğacak nafaka alacaklarını kapsamaz.',
    },
    {
      key: 'reservedRights',
      title: 'Saklı tutulan haklar',
      optional: true,
      text:
        'Şu haklar ibranın ve anlaşmanın dışında olup saklıdır: {{reservedRights}}. İbra, aynı borçtan sorumlu ' +
        'olup bu belgede ibra edilmeyen kişilere karşı haklardan vazgeçildiği anlamına gelmez.',
    },
  ],
};
