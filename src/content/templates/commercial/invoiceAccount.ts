import type { SubTopic } from '../template';
import { commercialBase } from './commercialBase';

export const invoiceAccount: SubTopic = {
  key: 'invoiceAccount',
  name: 'Fatura ve cari hesap alacağı',
  shortName: 'Fatura ve cari hesap',
  base: commercialBase,
  claims: ['fatura veya cari hesap alacağı'],
  claimByOption: {
    key: 'accountBasis',
    claims: {
      fatura: 'fatura alacağı',
      'cari hesap': 'cari hesap alacağı',
    },
  },
  articles: 'TTK 21, 89, 94, 1530; TBK 133, 139',
  conflicts: ['noDebtRestitution'],
  placeholders: {
    accountCreditor: {
      kind: 'party',
      label: 'Hesabın alacaklısı',
      capacities: ['alacaklı', 'satıcı', 'yüklenici'],
    },
    accountDebtor: {
      kind: 'party',
      label: 'Hesabın borçlusu',
      capacities: ['borçlu', 'alıcı', 'iş sahibi'],
    },
    accountBasis: { kind: 'choice', label: 'Alacağın dayanağı', options: ['fatura', 'cari hesap'] },
    invoices: {
      kind: 'items',
      label: 'Alacağa konu faturalar',
      columns: [
        { key: 'number', label: 'Fatura no', kind: 'text' },
        { key: 'date', label: 'Tarih', kind: 'date' },
        { key: 'amount', label: 'Tutar', kind: 'money' },
      ],
    },
    cutOffDate: { kind: 'date', label: 'Hesap kesim tarihi' },
    cutOffBalance: { kind: 'money', label: 'Kesim tarihindeki bakiye' },
    accountDeductions: {
      kind: 'items',
      label: 'Hesaptan düşülenler',
      columns: [
        {
          key: 'reason',
          label: 'Neden',
          kind: 'text',
          options: ['kısmi ödeme', 'mal iadesi', 'takas', 'iskonto'],
        },
        { key: 'amount', label: 'Tutar', kind: 'money' },
      ],
    },
    accountBalance: {
      kind: 'money',
      label: 'Ödenecek hesap bakiyesi',
      hint: 'Ödeme, iade ve iskontolar düşüldükten sonra kalan tutar.',
    },
    priceDifferences: { kind: 'choice', label: 'Vade farkı ve kur farkı', options: ['dahil', 'saklı'] },
  },
  clauses: [
    {
      key: 'invoices',
      title: 'Fatura dökümü',
      when: [{ key: 'accountBasis', is: ['fatura'] }],
      text:
        '{{accountCreditor.titled}} tarafından {{accountDebtor.titled}} adına düzenlenen ve bu anlaşmaya ' +
        'konu olan {{invoices|fatura|faturalar}} aşağıda gösterilmiştir:\n' +
        '{{invoices}}',
    },
    {
      key: 'currentAccount',
      title: 'Cari hesap',
      when: [{ key: 'accountBasis', is: ['cari hesap'] }],
      text:
        '{{accountCreditor.titled}} ile {{accountDebtor.titled}} arasındaki cari hesap {{cutOffDate}} ' +
        'tarihi itibarıyla kesilmiş ve {{cutOffBalance}} bakiye vermiştir. Bu tarihten sonra doğan ' +
        'alacaklar hesabın dışındadır.',
    },
    {
      key: 'deductions',
      title: 'Hesaptan düşülenler',
      optional: true,
      text:
        'Aşağıdaki {{accountDeductions|kalem|kalemler}}, {{accountBasis}} alacağından düşülmüştür:\n' +
        '{{accountDeductions}}\n' +
        'Bu belgede ödeneceği yazılı bakiyeden aynı {{accountDeductions|nedenle|nedenlerle}} yeniden ' +
        'indirim yapılamaz.',
    },
    {
      key: 'payment',
      title: 'Hesap bakiyesinin ödenmesi',
      text:
        'Taraflar, {{accountBasis}} alacağının ödenecek bakiyesini {{accountBalance}} olarak belirlemiştir. ' +
        '{{invoiceAccountPayer.titled}}, bu tutarı {{invoiceAccountPayee.dative}} {{invoiceAccountTerms}} ' +
        'ödemeyi kabul ve taahhüt eder.',
      pay: {
        debt: 'hesap bakiyesi',
        amounts: ['accountBalance'],
        payer: 'accountDebtor',
        payee: 'accountCreditor',
      },
      asks: ['priceDifferences'],
    },
    {
      key: 'differencesIncluded',
      title: 'Vade farkı ve kur farkı',
      when: [{ key: 'priceDifferences', is: ['dahil'] }],
      text:
        'Bu belgenin tarihine kadar doğmuş vade farkı ve kur farkı, kararlaştırılan hesap bakiyesine dahildir. ' +
        'Taraflar bu farklar için birbirinden ayrıca ödeme isteyemez.',
    },
    {
      key: 'differencesReserved',
      title: 'Saklı tutulan vade farkı ve kur farkı',
      when: [{ key: 'priceDifferences', is: ['saklı'] }],
      text:
        'Vade farkı ve kur farkı bu anlaşmanın dışındadır. Tarafların bu farklara ilişkin talep ve savunma ' +
        'hakları, hesap bakiyesi ödendikten sonra da saklıdır.',
    },
  ],
};
