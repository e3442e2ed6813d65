import type { SubTopic } from '../template';
import { commonProperty } from './commonProperty';
import { OWNER_PAYMENT_COLUMNS } from './ownerColumns';

export const occupationAccounts: SubTopic = {
  key: 'occupationAccounts',
  name: 'Ecrimisil, gider ve muhdesat denkleştirmesi',
  shortName: 'Ecrimisil ve giderler',
  voluntaryOnly: true,
  base: commonProperty,
  claims: ['ortak malın kullanımından doğan ecrimisil ve gelir payı alacağı'],
  articles: 'TMK 684, 693, 694, 995; TBK 77',
  conflicts: [],
  placeholders: {
    occupationItems: {
      kind: 'items',
      label: 'Ecrimisil ve toplanan gelirler',
      hint: 'Yalnız diğer maliklerin paylarına düşen tutarı yazın.',
      columns: [
        { key: 'party', label: 'Kullanan veya geliri toplayan', kind: 'party' },
        { key: 'period', label: 'Dönem', kind: 'text' },
        { key: 'amount', label: 'Tutar', kind: 'money' },
      ],
    },
    outlayItems: {
      kind: 'items',
      label: 'Ortak mal için yapılan giderler',
      hint: 'Vergi, onarım, yapı veya ağaç için diğer maliklerin paylarına düşen tutarı yazın.',
      columns: [
        { key: 'party', label: 'Karşılayan malik', kind: 'party' },
        { key: 'outlay', label: 'Gider veya muhdesat', kind: 'text' },
        { key: 'amount', label: 'Tutar', kind: 'money' },
      ],
    },
    accountPayments: {
      kind: 'items',
      label: 'Malikler arasındaki net ödemeler',
      columns: OWNER_PAYMENT_COLUMNS,
    },
    monthlyUseFee: { kind: 'money', label: 'Teslime kadar aylık kullanım bedeli' },
  },
  clauses: [
    {
      key: 'occupation',
      title: 'Ecrimisil ve toplanan gelirler',
      text:
        'Ortak malın tek başına kullanılması veya gelirinin toplanması sebebiyle diğer maliklerin ' +
        'paylarına düşen karşılık şöyle belirlenmiştir:\n' +
        '{{occupationItems}}\n' +
        'Tabloda gösterilen süre için bu sebeple başka bir bedel istenemez.',
    },
    {
      key: 'outlay',
      title: 'Giderler ve muhdesat',
      text:
        'Ortak mal için karşılanan vergi ve onarım giderleri ile yapı, ağaç ve benzeri muhdesattan diğer ' +
        'maliklerin paylarına düşen aşağıdaki {{outlayItems|tutar|tutarlar}}, karşılayan malikin alacağı ' +
        'olarak hesaba katılmıştır:\n' +
        '{{outlayItems}}\n' +
        'Bu kalemler ayrı bir mülkiyet hakkı doğurmaz; paylaşmada veya satış bedelinin dağıtılmasında ' +
        'yeniden ileri sürülemez.',
      optional: true,
    },
    {
      key: 'netPayments',
      title: 'Malikler arasındaki hesabın kapatılması',
      text:
        'Hesaplaşma sonunda aşağıda borçlu olarak gösterilen {{accountPayments|malik|her malik}}, kendi ' +
        'satırındaki net tutarı o satırdaki alacaklıya, {{occupationAccountsTerms}} ödemeyi kabul ve ' +
        'taahhüt eder:\n' +
        '{{accountPayments}}\n' +
        'Hesaba giren kalemler, bu ödemenin dışında ayrıca istenemez.',
      pay: { debt: 'ecrimisil ve gider hesabının bakiyesi', amounts: ['accountPayments'] },
    },
    {
      key: 'monthlyUse',
      title: 'Teslime kadar kullanım bedeli',
      text:
        'Ortak malı kullanmayı sürdüren {{occupier.titled}}, bu belgenin tarihini izleyen aydan başlayarak ' +
        'malı boşaltıp teslim edinceye kadar, diğer maliklerin paylarının karşılığı olarak aylık toplam ' +
        '{{monthlyUseFee}} tutarını her ayın en geç {{rentDay}}. günü {{rentIban}} hesabına ödemeyi kabul ' +
        've taahhüt eder. Bu tutarın alacaklısı, kendi aralarında payları oranında diğer maliklerdir.',
      optional: true,
    },
  ],
};
