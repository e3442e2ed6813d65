import type { SubTopic } from '../template';
import { commonProperty } from './commonProperty';
import { OWNER_PAYMENT_COLUMNS } from './ownerColumns';

export const movablesPartition: SubTopic = {
  key: 'movablesPartition',
  name: 'Taşınır, araç ve paranın paylaşılması',
  shortName: 'Taşınırların paylaşımı',
  base: commonProperty,
  claims: ['ortak taşınırların paylaştırılması'],
  articles: 'TMK 642, 650, 699; KTK 20; İİK 24',
  conflicts: [],
  placeholders: {
    movables: {
      kind: 'items',
      label: 'Paylaşılan taşınırlar',
      hint: 'Eşyayı marka, model ve seri numarasıyla; aracı plaka ve şasi numarasıyla yazın.',
      columns: [
        { key: 'asset', label: 'Taşınır', kind: 'text' },
        { key: 'value', label: 'Değeri', kind: 'money' },
        { key: 'from', label: 'Elinde bulunduran', kind: 'party' },
        { key: 'to', label: 'Yeni maliki', kind: 'party' },
      ],
    },
    movablesPlace: { kind: 'text', label: 'Taşınırların teslim adresi' },
    movablesDate: { kind: 'date', label: 'Taşınırların teslim tarihi' },
    bankShares: {
      kind: 'items',
      label: 'Banka hesaplarındaki paylar',
      columns: [
        { key: 'account', label: 'Banka ve hesap', kind: 'text' },
        { key: 'party', label: 'Hak sahibi', kind: 'party' },
        { key: 'share', label: 'Payı', kind: 'share' },
      ],
    },
    movablesPayments: { kind: 'items', label: 'Taşınırların değer farkları', columns: OWNER_PAYMENT_COLUMNS },
  },
  clauses: [
    {
      key: 'allocation',
      title: 'Taşınırların paylaşılması',
      text:
        'Malikler, aşağıdaki {{movables|taşınırı|taşınırlardan her birini}}, tabloda yazılı değeri ' +
        'üzerinden, yeni malik olarak gösterilen kişiye bırakmayı oybirliğiyle kabul eder:\n' +
        '{{movables}}',
    },
    {
      key: 'delivery',
      title: 'Taşınırların teslimi',
      text:
        'Tabloya göre başkasına bırakılan bir taşınırı elinde bulunduran taraf, onu bu belgenin tarihindeki ' +
        'durumuyla {{movablesDate}} tarihinde {{movablesPlace}} adresinde yeni malikine teslim etmeyi kabul ve ' +
        'taahhüt eder. Teslim edilmeyen taşınır bu tarafın elinde bulunamazsa tabloda yazılı değeri, 2004 sayılı ' +
        'İcra ve İflas Kanunu’nun 24. maddesi uyarınca kendisinden tahsil edilir.',
    },
    {
      key: 'vehicleTransfer',
      title: 'Paylaşılan aracın noterde devri',
      text:
        'Maliklerin her biri, taşınırlar tablosundaki her aracın yeni malikine devri ve onun adına trafik ' +
        'siciline tescili için gereken işlemi en geç {{notaryDate}} tarihinde noterde, bizzat veya vekili ' +
        'aracılığıyla yapmayı kabul ve taahhüt eder. Aracın tescil belgesi ve anahtarları araçla birlikte ' +
        'teslim edilir.',
      optional: true,
    },
    {
      key: 'bankAccounts',
      title: 'Banka hesaplarının paylaşılması',
      text:
        'Aşağıda gösterilen her hesabın ödeme günündeki bakiyesi, getirisiyle birlikte şu paylarla ' +
        'bölüşülür:\n' +
        '{{bankShares}}\n' +
        'Taraflar, bankanın her hak sahibine kendi payını, diğerlerinin katılımını aramaksızın ödemesine ' +
        'rıza gösterir.',
      optional: true,
    },
    {
      key: 'equalisation',
      title: 'Taşınırlar arasındaki değer farkı',
      text:
        'Aldığı taşınırların değeri payını aştığı için aşağıda borçlu olarak gösterilen ' +
        '{{movablesPayments|malik|her malik}}, kendi satırındaki tutarı o satırdaki alacaklıya, ' +
        '{{movablesPartitionTerms}} ödemeyi kabul ve taahhüt eder:\n' +
        '{{movablesPayments}}',
      optional: true,
      pay: { debt: 'taşınırların değer farkı', amounts: ['movablesPayments'] },
    },
  ],
};
