import type { SubTopic } from '../template';
import { familyRelationship } from './familyRelationship';
import { handoverColumns } from './handoverColumns';

const CLAIM_NAMES = [
  'nişan giderleri',
  'evlilik hazırlığı giderleri',
  'geri verilmeyen hediyelerin değeri',
  'manevi tazminat',
];

export const brokenEngagement: SubTopic = {
  key: 'brokenEngagement',
  name: 'Nişanın bozulması: hediyeler ve tazminat',
  shortName: 'Nişanın bozulması',
  voluntaryOnly: true,
  base: familyRelationship,
  // Not the damages: their clause is optional, and a claim named as settled can no longer be sued on.
  claims: ['nişan hediyelerinin geri verilmesi'],
  articles: 'TMK 120, 121, 122, 123; İİK 24',
  conflicts: ['propertyRegime', 'contributionClaim', 'familyHome', 'spousalMaintenance', 'divorceDamages'],
  placeholders: {
    engagementEndDate: { kind: 'date', label: 'Nişanın sona erme tarihi' },
    gifts: { kind: 'items', label: 'Geri verilecek nişan hediyeleri', columns: handoverColumns('Hediye') },
    giftReturnPlace: { kind: 'text', label: 'Hediyelerin teslim adresi' },
    giftReturnDate: { kind: 'date', label: 'Hediyelerin teslim tarihi' },
    engagementItems: {
      kind: 'items',
      label: 'Nişanın bozulmasından doğan alacaklar',
      columns: [
        { key: 'payer', label: 'Borçlu', kind: 'party' },
        { key: 'payee', label: 'Alacaklı', kind: 'party' },
        { key: 'claim', label: 'Alacak kalemi', kind: 'text', options: CLAIM_NAMES },
        { key: 'iban', label: 'Hesap', kind: 'iban', optional: true },
        { key: 'amount', label: 'Tutar', kind: 'money' },
      ],
    },
  },
  clauses: [
    {
      key: 'ending',
      title: 'Nişanın sona ermesi',
      text: 'Taraflar, nişanın {{engagementEndDate}} tarihinde sona erdiğini kabul eder.',
      note: 'Nişanın sona ermesinden doğan dava hakları bir yılda zamanaşımına uğrar (TMK 123).',
    },
    {
      key: 'gifts',
      title: 'Hediyelerin geri verilmesi',
      text:
        'Aşağıdaki tablonun “Teslim edecek” sütununda adı yazılı taraf, nişan dolayısıyla aldığı ve aynı ' +
        'satırda gösterilen alışılmışın dışındaki hediyeyi, “Teslim alacak” sütununda adı yazılı tarafa ' +
        '{{giftReturnDate}} günü {{giftReturnPlace}} adresinde geri vermeyi kabul ve taahhüt eder. İcra ' +
        'sırasında kendisi veya misli bulunamayan hediyenin tabloda yazılı değeri tahsil edilir.\n' +
        '{{gifts}}',
    },
    {
      key: 'payment',
      title: 'Nişan giderleri ve tazminat',
      optional: true,
      pay: { debt: 'nişanın bozulmasından doğan alacak', amounts: ['engagementItems'] },
      text:
        'Aşağıdaki tabloda borçlu olarak gösterilen taraf, nişanın bozulması nedeniyle aynı satırda yazılı ' +
        'tutarı o satırdaki alacaklıya {{brokenEngagementTerms}} ödemeyi kabul ve taahhüt eder:\n' +
        '{{engagementItems}}',
    },
  ],
};
