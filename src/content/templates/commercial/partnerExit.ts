import type { SubTopic } from '../template';
import { commercialBase } from './commercialBase';

export const partnerExit: SubTopic = {
  key: 'partnerExit',
  name: 'Ortaklıktan ayrılma ve pay devri',
  shortName: 'Ayrılma ve pay devri',
  base: commercialBase,
  claims: ['şirket payının devri', 'ortaklıktan ayrılmadan doğan alacak'],
  articles: 'TTK 489, 490, 595, 598, 638, 641',
  conflicts: [],
  placeholders: {
    shareSeller: { kind: 'party', label: 'Devreden ortak', capacities: ['devreden ortak'] },
    shareBuyer: { kind: 'party', label: 'Devralan ortak', capacities: ['devralan ortak'] },
    companyName: {
      kind: 'text',
      label: 'Payı devredilen şirket',
      hint: 'Örnek: İzmir Ticaret Siciline 1234 numarayla kayıtlı Misal Makine Ltd. Şti.',
    },
    companyForm: { kind: 'choice', label: 'Şirketin türü', options: ['limited', 'anonim', 'diğer'] },
    sharesDescription: {
      kind: 'text',
      label: 'Devredilen şirket payları',
      hint: 'Payların adedini, itibarî değerini ve varsa grubunu yazın.',
    },
    transferSteps: {
      kind: 'items',
      label: 'Pay devri işlemleri',
      columns: [
        {
          key: 'step',
          label: 'İşlem',
          kind: 'text',
          options: [
            'pay devri sözleşmesinin noterde imzalanması',
            'genel kurul onayı için şirkete başvurulması',
            'pay senetlerinin ciro ve teslim edilmesi',
            'pay defterine kayıt için şirkete başvurulması',
            'ticaret siciline tescil başvurusunun yapılması',
          ],
        },
        { key: 'party', label: 'Yapacak taraf', kind: 'party' },
        { key: 'lastDay', label: 'Son gün', kind: 'date' },
      ],
    },
    exitItems: {
      kind: 'items',
      label: 'Ayrılan ortağın alacakları',
      columns: [
        {
          key: 'claim',
          label: 'Alacak',
          kind: 'text',
          options: ['pay devir bedeli', 'ayrılma akçesi', 'ortak cari hesabı bakiyesi', 'kâr payı'],
        },
        { key: 'amount', label: 'Tutar', kind: 'money' },
      ],
    },
    personalGuarantees: {
      kind: 'text',
      label: 'Ayrılan ortağın kişisel teminatları',
      hint: 'Her kefalet veya avali, alacaklısı ve tarihiyle yazın.',
    },
    guaranteeReleaseDate: { kind: 'date', label: 'Kişisel teminatların kaldırılma tarihi' },
  },
  clauses: [
    {
      key: 'shares',
      title: 'Şirket ve paylar',
      text:
        '{{shareSeller.titled}}, {{companyName}} unvanlı şirkette devre konu olan şu payların sahibidir: ' +
        '{{sharesDescription}}.',
      asks: ['companyForm'],
    },
    {
      key: 'transfer',
      title: 'Şirket paylarının devri',
      text:
        '{{shareSeller.titled}}, bu payları rehin, haciz ve intifa hakkından arınmış olarak devretmeyi; ' +
        '{{shareBuyer.titled}} ise devralmayı kabul ve taahhüt eder. Aşağıdaki tabloda adı yazılı her ' +
        'taraf, kendi satırındaki işlemi son güne kadar yapmayı üstlenir:\n' +
        '{{transferSteps}}',
      note: 'Devreden veya devralan birden çoksa kimin kime kaç pay devredeceğini payların tanımında yazın.',
    },
    {
      key: 'limitedForm',
      title: 'Limited şirkette devrin şekli',
      when: [{ key: 'companyForm', is: ['limited'] }],
      text:
        'Esas sermaye payının devri sözleşmesi yazılı olarak yapılır ve imzalar noterce onanır. Şirket ' +
        'sözleşmesinde aksi öngörülmemişse devir, genel kurulun onayıyla geçerli olur. Bu belge, noter ' +
        'onayının ve genel kurul kararının yerine geçmez.',
      note:
        'Ödeme gününü noter işleminden ve genel kurul onayından önceye koymayın; devir gerçekleşmese de ' +
        'ödeme taahhüdü icraya konabilir.',
    },
    {
      key: 'jointStockForm',
      title: 'Anonim şirkette devrin şekli',
      when: [{ key: 'companyForm', is: ['anonim'] }],
      text:
        'Nama yazılı pay senetleri ciro ve teslimle, hamiline yazılı pay senetleri teslim ve Merkezi Kayıt ' +
        'Kuruluşuna bildirimle, senede bağlanmamış paylar yazılı devir sözleşmesiyle devredilir. Bu belge, ' +
        'bu işlemlerin ve kanunun veya esas sözleşmenin aradığı şirket onayının yerine geçmez.',
    },
    {
      key: 'otherForm',
      title: 'Ortaklık payının devrinde şekil',
      when: [{ key: 'companyForm', is: ['diğer'] }],
      text:
        'Devir, şirketin türüne göre kanunun ve şirket sözleşmesinin aradığı şekle uyularak yapılır. Bu ' +
        'belge, diğer ortakların veya yetkili organın vermesi gereken onayın yerine geçmez.',
    },
    {
      key: 'payment',
      title: 'Ayrılan ortağa yapılacak ödeme',
      text:
        'Taraflar, pay devri ve ortaklıktan ayrılma nedeniyle ödenecek {{exitItems|alacağı|alacakları}} şöyle ' +
        'belirlemiştir:\n{{exitItems}}\n{{partnerExitPayer.titled}}, {{exitItems.total}} tutarındaki bu borcu ' +
        '{{partnerExitPayee.dative}} {{partnerExitTerms}} ödemeyi kabul ve taahhüt eder.',
      pay: {
        debt: 'ortaklıktan ayrılma alacağı',
        amounts: ['exitItems'],
        payer: 'shareBuyer',
        payee: 'shareSeller',
      },
      note:
        'Ayrılma akçesinin, kâr payının ve ortak cari hesabının borçlusu şirkettir. Bunları şirket ' +
        'ödeyecekse şirket de taraf olmalı ve belgeyi imzalamalıdır.',
    },
    {
      key: 'guaranteeRelease',
      title: 'Kişisel teminatların kaldırılması',
      optional: true,
      text:
        '{{shareSeller.titled}} tarafından şirket borçları için verilmiş kişisel teminatlar şunlardır: ' +
        '{{personalGuarantees}}. {{shareBuyer.titled}}, en geç {{guaranteeReleaseDate}} tarihine kadar bu ' +
        'teminatların kaldırılmasını sağlamayı ve bunu gösteren alacaklı yazısını ' +
        '{{shareSeller|devredene|devredenlere}} vermeyi kabul ve taahhüt eder.',
      note:
        'Bu taahhüt bankayı veya başka bir alacaklıyı bağlamaz. Alacaklı kabul etmedikçe ayrılan ortağın ' +
        'ona karşı sorumluluğu sürer.',
    },
  ],
};
