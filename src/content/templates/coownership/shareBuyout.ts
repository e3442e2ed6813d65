import type { SubTopic } from '../template';
import { commonProperty } from './commonProperty';
import { OWNER_PAYMENT_COLUMNS } from './ownerColumns';
import { registrationClause } from './registrationClause';

export const shareBuyout: SubTopic = {
  key: 'shareBuyout',
  name: 'Payın bedel karşılığı paydaşa devri',
  shortName: 'Payın paydaşa devri',
  base: commonProperty,
  claims: ['ortaklığın pay devri yoluyla giderilmesi'],
  articles: 'TMK 688, 702, 705, 706; 6325 md. 17/B, 18/B; İİK 26',
  conflicts: ['partitionInKind', 'privateSale', 'auctionSale'],
  placeholders: {
    shareTransfers: {
      kind: 'items',
      label: 'Paydaşa devredilen paylar',
      hint: 'Payları taşınmazın tamamına oranla yazın.',
      columns: [
        { key: 'asset', label: 'Taşınmaz', kind: 'text' },
        { key: 'from', label: 'Devreden', kind: 'party' },
        { key: 'to', label: 'Devralan', kind: 'party' },
        { key: 'share', label: 'Devredilen pay', kind: 'share', heldBy: 'from' },
        { key: 'resultingShare', label: 'Devralanın son payı', kind: 'share' },
      ],
    },
    buyoutPayments: {
      kind: 'items',
      label: 'Paydaşlara ödenecek pay bedelleri',
      columns: OWNER_PAYMENT_COLUMNS,
    },
  },
  clauses: [
    {
      key: 'transfer',
      title: 'Pay devri ve tescile rıza',
      text:
        'Aşağıda devreden olarak gösterilen {{shareTransfers|paydaş|her paydaş}}, kendi satırında yazılı ' +
        'payı o satırdaki devralana bedel karşılığında devretmeyi; devralan da bu payı devralmayı kabul ' +
        'eder:\n' +
        '{{shareTransfers}}\n' +
        'Paylar taşınmazın tamamına oranla yazılmış olup son pay, tablodaki bütün devirlerden sonraki ' +
        'durumu gösterir. Taraflar, tapu bilgileri bu belgede yazılı ' +
        '{{commonParcels|taşınmazda|taşınmazlarda}} devredilen {{shareTransfers|payın|payların}} tabloya ' +
        'göre tapu siciline tesciline rıza gösterir. Devre konu olmayan paylar değişmez.',
      conveysLand: true,
      note:
        'Elbirliği mülkiyetinde ortağın devredebileceği belirli bir payı yoktur. Bu durumda “Paylı ' +
        'mülkiyete geçiş” veya “Mirasın paylaşılması” alt konusunu da ekleyin.',
    },
    {
      key: 'price',
      title: 'Pay bedeli',
      text:
        'Aşağıda borçlu olarak gösterilen {{buyoutPayments|devralan|her devralan}}, edindiği payın bedeli ' +
        'olarak kendi satırındaki tutarı o satırdaki alacaklıya, {{shareBuyoutTerms}} ödemeyi kabul ve ' +
        'taahhüt eder:\n' +
        '{{buyoutPayments}}',
      pay: { debt: 'pay devri bedeli', amounts: ['buyoutPayments'] },
      note:
        'Şerhten sonra devralan, bedeli ödemeden de tescili tek başına isteyebilir. Bedel tescilden sonra ' +
        'ödenecekse “Teminat” alt konusunu ekleyin.',
    },
    registrationClause,
    {
      key: 'handover',
      title: 'Payı devredilen taşınmazın teslimi',
      text:
        'Payını devreden {{shareTransfers|paydaş|her paydaş}}, devre konu taşınmazda kullandığı yerleri en geç ' +
        '{{handoverDate}} tarihinde tahliye etmeyi ve boş olarak, varsa anahtarlarıyla birlikte devralana teslim ' +
        'etmeyi kabul ve taahhüt eder.',
      note:
        'Devreden, payının bir kısmını elinde tutup taşınmazı kullanmayı sürdürecekse bu maddeyi ' +
        'değiştirin veya silin.',
    },
  ],
};
