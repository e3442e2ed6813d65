import type { SubTopic } from '../template';
import { commercialBase } from './commercialBase';

export const agencyDistribution: SubTopic = {
  key: 'agencyDistribution',
  name: 'Acentelik, bayilik ve denkleştirme (portföy) tazminatı',
  shortName: 'Acentelik ve bayilik',
  base: commercialBase,
  claims: ['acentelik veya bayilik ilişkisinin sona ermesinden doğan alacaklar'],
  articles: 'TTK 113, 121, 122, 123',
  conflicts: [],
  placeholders: {
    principal: { kind: 'party', label: 'Acentelik veya bayilik veren', capacities: ['müvekkil'] },
    agent: { kind: 'party', label: 'Acente veya tek satıcı', capacities: ['acente', 'tek satıcı'] },
    agencyEndDate: { kind: 'date', label: 'Acentelik veya bayiliğin bitiş tarihi' },
    agencyItems: {
      kind: 'items',
      label: 'Acentelik veya bayilik alacakları',
      columns: [
        {
          key: 'claim',
          label: 'Alacak',
          kind: 'text',
          options: [
            'komisyon',
            'denkleştirme (portföy) tazminatı',
            'fesih nedeniyle tazminat',
            'geri alınan stokun bedeli',
          ],
        },
        { key: 'amount', label: 'Tutar', kind: 'money' },
      ],
    },
    agencyReturns: {
      kind: 'items',
      label: 'Geri verilecek stok, tabela ve kayıtlar',
      columns: [
        { key: 'thing', label: 'Eşya', kind: 'text' },
        { key: 'value', label: 'Değer', kind: 'money' },
        { key: 'date', label: 'Son gün', kind: 'date' },
      ],
    },
    agentRestraintTerms: {
      kind: 'text',
      label: 'Rekabet edilmeyecek bölge ve konu',
      hint: 'Örnek: Bursa ilinde endüstriyel boya satışına aracılık',
    },
    agentRestraintEndDate: { kind: 'date', label: 'Rekabet sınırlamasının son günü' },
    agentRestraintCompensation: { kind: 'money', label: 'Rekabet sınırlaması tazminatı' },
  },
  clauses: [
    {
      key: 'end',
      title: 'Sözleşme ilişkisinin sona ermesi',
      text:
        '{{principal.titled}} ile {{agent.titled}} arasındaki sözleşme ilişkisi {{agencyEndDate}} ' +
        'tarihinde sona ermiştir.',
      note:
        'Denkleştirme isteminden önceden vazgeçilemez (TTK 122/4). İlişki henüz sona ermemişse bu istemi ' +
        'anlaşmanın ve ibranın dışında tutun.',
    },
    {
      key: 'payment',
      title: 'Sona ermeye bağlı alacakların ödenmesi',
      text:
        'Taraflar, sona eren ilişkiden doğan aşağıdaki {{agencyItems|alacak|alacaklar}} üzerinde ' +
        'anlaşmıştır:\n{{agencyItems}}\n{{agencyDistributionPayer.titled}}, {{agencyItems.total}} tutarındaki bu ' +
        'borcu {{agencyDistributionPayee.dative}} {{agencyDistributionTerms}} ödemeyi kabul ve taahhüt eder.',
      pay: {
        debt: 'acentelik veya bayilik alacağı',
        amounts: ['agencyItems'],
        payer: 'principal',
        payee: 'agent',
      },
    },
    {
      key: 'returns',
      title: 'Stok, tabela ve kayıtların geri verilmesi',
      optional: true,
      text:
        '{{agent.titled}}, aşağıdaki eşyayı karşısında yazılı son güne kadar, bu belgede yazılı kendi ' +
        '{{agent|adresinde|adreslerinde}} teslim etmeyi; {{principal.titled}} ise aynı yerde ve sürede ' +
        'teslim almayı kabul ve taahhüt eder:\n' +
        '{{agencyReturns}}\n' +
        'Teslim edilmeyen ve icra sırasında bulunamayan eşyanın tabloda yazılı değeri teslim borçlusundan ' +
        'tahsil edilir.',
      note:
        'Stok bedeli karşılığında geri alınıyorsa bu bedeli ödeme maddesindeki tabloya ayrı satır olarak ' +
        'ekleyin.',
    },
    {
      key: 'restraint',
      title: 'Rekabet sınırlaması ve karşılığı',
      optional: true,
      text:
        '{{agent.titled}}, bu belgenin tarihinden {{agentRestraintEndDate}} tarihine kadar şu bölge ve konuda ' +
        '{{principal.titled}} ile rekabet etmemeyi kabul ve taahhüt eder: ' +
        '{{agentRestraintTerms}}.\n{{restraintCompensationPayer.titled}}, bu sınırlamanın karşılığı olan ' +
        '{{agentRestraintCompensation}} tutarındaki tazminatı, diğer alacaklardan ayrı olarak ' +
        '{{restraintCompensationPayee.dative}} {{restraintCompensationTerms}} ödemeyi kabul ve taahhüt eder.',
      pay: {
        key: 'restraintCompensation',
        debt: 'rekabet sınırlaması tazminatı',
        amounts: ['agentRestraintCompensation'],
        payer: 'principal',
        payee: 'agent',
      },
      note:
        'Sınırlama yalnız acenteye bırakılmış bölge veya müşteri çevresi ile aracılık ettiği konular için ' +
        'kararlaştırılabilir. Uygun bir tazminat ödenmesi ve müvekkilin imzaladığı belgenin acenteye ' +
        'verilmesi şarttır (TTK 123).',
    },
  ],
};
