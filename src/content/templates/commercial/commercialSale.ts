import type { Payment, SubTopic } from '../template';
import { commercialBase } from './commercialBase';

const pay: Payment = {
  debt: 'satıştan doğan alacak',
  amounts: ['saleAmount'],
  payer: 'saleSeller',
  payee: 'saleBuyer',
};

export const commercialSale: SubTopic = {
  key: 'commercialSale',
  name: 'Ticari satışta ayıp ve teslim',
  shortName: 'Satışta ayıp ve teslim',
  base: commercialBase,
  claims: ['satılan maldaki ayıbın veya teslim eksikliğinin giderilmesi'],
  claimByOption: {
    key: 'saleRemedy',
    claims: {
      teslim: 'satılan malın teslimi',
    },
  },
  articles: 'TTK 23; TBK 207, 219, 227, 229; İİK 24',
  conflicts: [],
  placeholders: {
    saleSeller: { kind: 'party', label: 'Malın satıcısı', capacities: ['satıcı'] },
    saleBuyer: { kind: 'party', label: 'Malın alıcısı', capacities: ['alıcı'] },
    saleProblem: {
      kind: 'text',
      label: 'Satılan mal ve sorun',
      hint:
        'Malı ve ayıbı, eksikliği veya gecikmeyi yazın. Örnek: iki adet vidalı kompresörün kararlaştırılan ' +
        'basınca ulaşmaması',
    },
    saleRemedy: {
      kind: 'choice',
      label: 'Satışta çözüm yolu',
      options: ['dönme', 'indirim', 'onarım', 'değişim', 'teslim'],
    },
    saleRepairPlace: { kind: 'text', label: 'Onarılan malın teslim adresi' },
    saleRepairDate: { kind: 'date', label: 'Onarılan malın teslim tarihi' },
    saleGoods: {
      kind: 'items',
      label: 'Teslim veya iade edilecek mallar',
      hint: 'Değişimde geri verilen malı ve yerine verileni ayrı satırlara yazın.',
      columns: [
        { key: 'goods', label: 'Mal', kind: 'text' },
        { key: 'quantity', label: 'Miktar', kind: 'text' },
        { key: 'from', label: 'Teslim eden', kind: 'party' },
        { key: 'place', label: 'Teslim yeri', kind: 'text' },
        { key: 'date', label: 'Son gün', kind: 'date' },
        { key: 'value', label: 'Toplam değer', kind: 'money' },
      ],
    },
    carriageBearer: { kind: 'party', label: 'Malın nakliyesini ödeyen', defaultFrom: 'saleSeller' },
    saleAmount: { kind: 'money', label: 'Satışta iade veya tazminat tutarı' },
  },
  clauses: [
    {
      key: 'problem',
      title: 'Satılan mal ve çözüm yolu',
      text:
        '{{saleSeller.titled}} ile {{saleBuyer.titled}} arasındaki satışta uyuşmazlık konusu şudur: ' +
        '{{saleProblem}}. Taraflar bu uyuşmazlığın {{saleRemedy}} yoluyla çözülmesinde anlaşmıştır.',
    },
    {
      key: 'rescission',
      title: 'Satıştan dönme',
      when: [{ key: 'saleRemedy', is: ['dönme'] }],
      text:
        'Satış, uyuşmazlık konusu mal bakımından bu belgenin tarihinde ortadan kalkmıştır. Bu malın henüz ' +
        'ödenmemiş bedeli ve henüz yapılmamış teslimi istenemez.',
    },
    {
      key: 'reduction',
      title: 'Satış bedelinden indirim',
      when: [{ key: 'saleRemedy', is: ['indirim'] }],
      text:
        'Uyuşmazlık konusu mal, bedelinden yapılan indirim karşılığında mevcut durumuyla ' +
        '{{saleBuyer|alıcıda|alıcılarda}} kalır. Aynı nedenle satıştan dönülemez; onarım veya değişim ' +
        'istenemez.',
    },
    {
      key: 'repair',
      title: 'Satılan malın onarımı',
      when: [{ key: 'saleRemedy', is: ['onarım'] }],
      text:
        '{{saleSeller.titled}}, uyuşmazlık konusu maldaki ayıbı, parça ve nakliye dahil bütün giderlerini ' +
        'karşılayarak gidermeyi ve malı en geç {{saleRepairDate}} tarihine kadar {{saleRepairPlace}} adresinde ' +
        '{{saleBuyer.dative}} onarılmış olarak teslim etmeyi kabul ve taahhüt eder.',
    },
    {
      key: 'replacement',
      title: 'Satılan malın değiştirilmesi',
      when: [{ key: 'saleRemedy', is: ['değişim'] }],
      text:
        '{{saleSeller.titled}}, uyuşmazlık konusu malı, ek bedel istemeksizin ve bu belgedeki teslim ' +
        'tablosuna uygun olarak ayıpsız benzeriyle değiştirmeyi kabul ve taahhüt eder. Yeni malda çıkacak ' +
        'ayıplardan doğan haklar saklıdır.',
    },
    {
      key: 'delivery',
      title: 'Eksik veya geciken teslimin tamamlanması',
      when: [{ key: 'saleRemedy', is: ['teslim'] }],
      text:
        '{{saleSeller.titled}}, henüz teslim edilmemiş malı, sözleşmedeki nitelikte ve fiyat farkı istemeksizin, ' +
        'bu belgedeki teslim tablosuna göre {{saleBuyer.dative}} teslim etmeyi kabul ve taahhüt eder. Teslim ' +
        'edilecek malda çıkacak ayıplardan doğan haklar saklıdır.',
    },
    {
      key: 'handover',
      title: 'Teslim tablosu',
      when: [{ key: 'saleRemedy', is: ['dönme', 'değişim', 'teslim'] }],
      text:
        'Aşağıdaki tabloda teslim eden olarak gösterilen ' +
        '{{saleGoods|taraf, tablodaki|her taraf, kendi satırındaki}} malı belirtilen miktarda ve yerde, ' +
        'son güne kadar satışın diğer tarafına teslim etmeyi; diğer taraf da teslim almayı kabul ve ' +
        'taahhüt eder:\n' +
        '{{saleGoods}}\n' +
        'Mal teslim edilmez ve icra sırasında teslim borçlusunun elinde bulunamazsa tabloda yazılı değeri ' +
        'ondan tahsil edilir. Yükleme ve nakliye giderlerini {{carriageBearer.titled}} karşılar.',
      note:
        'Malı, icra memurunun tanıyabileceği biçimde marka, model veya seri numarasıyla yazın. Hiç teslim ' +
        'edilmemiş malın satışından dönülüyorsa bu maddeyi silin.',
    },
    {
      key: 'refund',
      title: 'Satış bedelinin iadesi',
      when: [{ key: 'saleRemedy', is: ['dönme', 'indirim'] }],
      text:
        'Taraflar, {{saleRemedy}} nedeniyle geri ödenecek tutarı {{saleAmount}} olarak belirlemiştir. ' +
        '{{commercialSalePayer.titled}}, bu tutarı {{commercialSalePayee.dative}} {{commercialSaleTerms}} ' +
        'ödemeyi kabul ve taahhüt eder.',
      pay,
      note:
        'Satış bedeli henüz ödenmemişse bu maddeyi silin; kalan borcu “Fatura ve cari hesap alacağı” alt ' +
        'konusuyla yazın.',
    },
    {
      key: 'damages',
      title: 'Satıştan doğan zararın ödenmesi',
      optional: true,
      when: [{ key: 'saleRemedy', is: ['onarım', 'değişim', 'teslim'] }],
      text:
        '{{commercialSalePayer.titled}}, {{saleRemedy}} borcuna ek olarak, satışın gereği gibi yerine ' +
        'getirilmemesinden doğan zarar için kararlaştırılan {{saleAmount}} tutarındaki tazminatı ' +
        '{{commercialSalePayee.dative}} {{commercialSaleTerms}} ödemeyi kabul ve taahhüt eder.',
      pay,
    },
  ],
};
