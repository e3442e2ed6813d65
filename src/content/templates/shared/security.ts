import type { Condition, SubTopic } from '../template';

const bySurety: Condition = { key: 'securityKind', is: ['kefalet'] };
const HANDWRITING_LINE = '______________________________';

export const security: SubTopic = {
  key: 'security',
  name: 'Teminat',
  claims: [],
  articles: 'TBK 133, 583, 584, 586, 589, 603; TMK 851, 856, 873, 939, 940, 949; TTK 776; 6325 md. 17/B',
  conflicts: [],
  placeholders: {
    securityKind: {
      kind: 'choice',
      label: 'Teminatın türü',
      options: ['kefalet', 'ipotek', 'rehin', 'teminat mektubu', 'senet', 'nakit'],
    },
    securityGiver: { kind: 'party', label: 'Teminatı veren', capacities: ['kefil', 'teminat veren'] },
    securityAmount: { kind: 'money', label: 'Teminat tutarı', oftenFrom: 'outstandingAmount' },
    securityDate: { kind: 'date', label: 'Teminatın verileceği son gün' },
    suretySpouseConsent: {
      kind: 'choice',
      label: 'Kefilin eşinin rızası',
      options: ['alındı', 'gerekmiyor', 'yok'],
    },
    suretySpouse: { kind: 'party', label: 'Kefilin eşi', capacities: ['kefilin eşi'] },
    mortgagedParcel: { kind: 'parcel', label: 'İpotek edilecek taşınmaz' },
    mortgageRank: { kind: 'count', label: 'İpoteğin derecesi' },
    mortgageCostBearer: { kind: 'party', label: 'İpotek giderlerini ödeyen' },
    securityReturnDays: { kind: 'count', label: 'Teminatın iade süresi (gün)' },
    securityItems: {
      kind: 'items',
      label: 'Teminat olarak verilenler',
      columns: [
        { key: 'description', label: 'Teminat', kind: 'text' },
        { key: 'number', label: 'Numarası', kind: 'text', optional: true },
        { key: 'dueDate', label: 'Vadesi', kind: 'date', optional: true },
        { key: 'amount', label: 'Tutarı', kind: 'money' },
      ],
    },
  },
  clauses: [
    {
      key: 'undertaking',
      title: 'Teminat',
      text:
        'Bu belge uyarınca {{debtor.titled}} tarafından {{creditor.dative}} ödenecek borç, {{securityKind}} ile ' +
        'güvence altına alınacaktır. {{securityGiver.titled}}, {{securityAmount}} tutarındaki bu teminatı ' +
        'vermeyi kabul ve taahhüt eder. Teminat verilmesi borcun yenilenmesi sayılmaz.',
    },
    {
      key: 'surety',
      title: 'Kefalet',
      when: [bySurety],
      asks: ['suretySpouseConsent'],
      note: 'Kefili ve rıza verecek eşini dosyaya “İmzayla katılan” olarak ekleyin.',
      text:
        '{{securityGiver}}, güvence altına alınan borca kefil olur ve bu borcu, aşağıda yazılı azami miktara ' +
        'kadar, kefalet hükümlerine göre {{creditor|alacaklıya|alacaklılara}} ödemeyi kabul ve taahhüt eder. ' +
        'Kefalet, bu belgenin imzalanmasından önce doğmuş olan borcu da kapsar. 6098 sayılı Türk Borçlar ' +
        'Kanunu’nun 583. maddesi uyarınca aşağıdaki bilgileri {{securityGiver|kefil|her kefil ayrı ayrı}} kendi ' +
        'el yazısıyla yazar ve imzalar:\n' +
        `Sorumlu olduğu azami miktar: ${HANDWRITING_LINE}\n` +
        `Kefalet tarihi: ${HANDWRITING_LINE}\n` +
        `Müteselsil kefil ise bu yöndeki beyanı: ${HANDWRITING_LINE}\n` +
        `Adı, soyadı ve imzası: ${HANDWRITING_LINE}`,
    },
    {
      key: 'spouseConsent',
      title: 'Kefilin eşinin rızası',
      when: [bySurety, { key: 'suretySpouseConsent', is: ['alındı'] }],
      text:
        '{{suretySpouse|Kefilin eşi|Kefillerin eşleri}} {{suretySpouse}}, {{securityAmount}} tutarıyla sınırlı ' +
        'bu kefalete, 6098 sayılı Türk Borçlar Kanunu’nun 584. maddesi uyarınca, bu belgeyi imzalayarak rıza ' +
        'gösterir.',
      note: 'Eş, kefilden önce veya en geç kefille aynı anda imzalamalıdır.',
    },
    {
      key: 'noSpouseConsentNeeded',
      title: 'Eşin rızasının aranmaması',
      when: [bySurety, { key: 'suretySpouseConsent', is: ['gerekmiyor'] }],
      text:
        '{{securityGiver|Kefil|Kefiller}}, 6098 sayılı Türk Borçlar Kanunu’nun 584. maddesine göre bu kefalet ' +
        'için eş rızasını gerektiren bir durum bulunmadığını beyan eder.',
    },
    {
      key: 'mortgage',
      title: 'İpotek',
      when: [{ key: 'securityKind', is: ['ipotek'] }],
      conveysLand: true,
      text:
        '{{securityGiver.titled}}, {{mortgagedParcel}} taşınmaz üzerinde {{creditor.titled}} lehine ' +
        '{{mortgageRank}}. derecede {{securityAmount}} tutarında ipotek kurulmasını malik sıfatıyla kabul eder ' +
        've ipoteği en geç {{securityDate}} tarihine kadar tapu siciline tescil ettirmeyi taahhüt eder. Tescil ' +
        'harç ve giderleri {{mortgageCostBearer.titled}} tarafından karşılanacaktır.',
      note: 'İpotek tutarı Türk lirası olarak gösterilir (TMK 851).',
    },
    {
      key: 'pledge',
      title: 'Rehin',
      when: [{ key: 'securityKind', is: ['rehin'] }],
      text:
        '{{securityGiver.titled}}, aşağıdaki {{securityItems|taşınır|taşınırlar}} üzerinde en geç ' +
        '{{securityDate}} tarihine kadar {{creditor.titled}} lehine rehin kurmayı kabul ve taahhüt ' +
        'eder:\n{{securityItems}}\nRehin, bir sicile kayıtlı taşınırlarda o sicile yazılarak, diğerlerinde ' +
        'taşınır teslim edilerek kurulur.',
    },
    {
      key: 'delivery',
      title: 'Teminatın teslimi',
      when: [{ key: 'securityKind', is: ['teminat mektubu', 'senet', 'nakit'] }],
      text:
        '{{securityGiver.titled}}, aşağıda gösterilen teminatı en geç {{securityDate}} tarihine kadar yazılı ' +
        'belge karşılığında {{creditor|alacaklıya|alacaklılara}} teslim etmeyi kabul ve taahhüt ' +
        'eder:\n{{securityItems}}\nTeminata yalnız vadesinde ödenmeyen tutar için başvurulabilir; teminattan ' +
        'tahsil edilen tutar borçtan düşülür.',
    },
    {
      key: 'return',
      title: 'Teminatın sona ermesi',
      text:
        '{{creditor.titled}}, borcun tamamen ödendiği günden itibaren {{securityReturnDays}} gün içinde ' +
        'teminatın sona erdiğini yazılı olarak bildirmeyi; varsa teminat olarak teslim edilenleri geri vermeyi ' +
        've sicildeki kaydı terkin ettirmeyi kabul ve taahhüt eder.',
    },
  ],
};
