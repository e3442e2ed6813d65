import type { SubTopic } from '../template';
import { commercialBase } from './commercialBase';

export const chequeNote: SubTopic = {
  key: 'chequeNote',
  name: 'Çek ve bono alacağı',
  base: commercialBase,
  claims: ['kambiyo senedinden doğan alacak'],
  articles: 'TTK 646, 724, 776, 783, 810; TBK 103, 104, 133; 5941 md. 5, 6',
  conflicts: ['noDebtRestitution'],
  placeholders: {
    instrumentHolder: { kind: 'party', label: 'Senedin hamili', capacities: ['hamil', 'alacaklı'] },
    instrumentDebtor: {
      kind: 'party',
      label: 'Senedin borçlusu',
      capacities: ['keşideci', 'ciranta', 'avalist', 'borçlu'],
    },
    instruments: {
      kind: 'items',
      label: 'Çek ve bonolar',
      columns: [
        { key: 'kind', label: 'Tür', kind: 'choice', options: ['çek', 'bono', 'poliçe'] },
        { key: 'bank', label: 'Banka', kind: 'text', optional: true },
        { key: 'number', label: 'Seri no', kind: 'text', optional: true },
        { key: 'drawer', label: 'Düzenleyen', kind: 'text' },
        { key: 'date', label: 'Çek tarihi veya vade', kind: 'date' },
        { key: 'amount', label: 'Bedel', kind: 'money' },
      ],
    },
    instrumentSettlement: { kind: 'money', label: 'Senetler için ödenecek tutar' },
    instrumentExtras: { kind: 'choice', label: 'Senet faizi ve çek tazminatı', options: ['dahil', 'saklı'] },
    instrumentRecipient: {
      kind: 'party',
      label: 'Senetleri geri alacak taraf',
      hint: 'Borçlu birden çoksa asılları teslim alacak olanı seçin.',
      defaultFrom: 'chequeNotePayer',
    },
    instrumentReturnDate: { kind: 'date', label: 'Senet asıllarının iade tarihi' },
    chequeCase: {
      kind: 'text',
      label: 'Karşılıksız çek dosyası',
      hint: 'Örnek: Bursa 2. İcra Ceza Mahkemesi 2026/418 Esas',
    },
    chequeNoticeDate: { kind: 'date', label: 'Ceza dosyasına bildirim tarihi' },
  },
  clauses: [
    {
      key: 'instruments',
      title: 'Senet dökümü',
      text:
        '{{instrumentHolder.titled}}, bu anlaşmaya konu olan aşağıdaki kambiyo ' +
        '{{instruments|senedini|senetlerini}} elinde bulundurmaktadır:\n' +
        '{{instruments}}',
    },
    {
      key: 'payment',
      title: 'Senet borcunun ödenmesi',
      text:
        'Taraflar, dökümü verilen {{instruments|senet|senetler}} için ödenecek tutarı {{instrumentSettlement}} ' +
        'olarak belirlemiştir. {{chequeNotePayer.titled}}, bu tutarı senet ' +
        '{{chequeNotePayee|alacaklısına|alacaklılarına}} ({{chequeNotePayee}}) {{chequeNoteTerms}} ' +
        '{{chequeNotePayer|ödemeyi|müteselsilen ödemeyi}} kabul ve taahhüt eder.',
      pay: {
        debt: 'senet borcu',
        amounts: ['instrumentSettlement'],
        payer: 'instrumentDebtor',
        payee: 'instrumentHolder',
      },
      asks: ['instrumentExtras'],
      note:
        'Senet, bu belgede ayrıca yazılan bir borç için verilmişse aynı tutarı iki ödeme maddesine birden ' +
        'yazmayın; her biri ayrı borç olarak icraya konabilir.',
    },
    {
      key: 'extrasIncluded',
      title: 'Senede bağlı faiz ve tazminat',
      when: [{ key: 'instrumentExtras', is: ['dahil'] }],
      text:
        'Bu belgenin tarihine kadar işlemiş faiz ile varsa çek tazminatı, komisyon ve protesto giderleri, ' +
        '{{instruments|senet|senetler}} için kararlaştırılan tutara dahildir. Bunlar için ayrıca ödeme istenemez.',
    },
    {
      key: 'extrasReserved',
      title: 'Saklı tutulan senet faizi ve tazminatı',
      when: [{ key: 'instrumentExtras', is: ['saklı'] }],
      text:
        '{{instruments|Senet|Senetler}} için kararlaştırılan tutar yalnız asıl alacağı karşılar. Bu belgenin ' +
        'tarihine kadar işlemiş faiz ile varsa çek tazminatı, komisyon ve protesto giderleri bu anlaşmanın ' +
        'dışındadır; bunları isteme hakkı, asıl alacak ödendikten sonra da saklıdır.',
    },
    {
      key: 'return',
      title: 'Senet asıllarının geri verilmesi',
      text:
        '{{instrumentHolder.titled}}, dökümü verilen {{instruments|senedin aslını|senetlerin asıllarını}} en geç ' +
        '{{instrumentReturnDate}} tarihine kadar, bu belgede yazılı kendi ' +
        '{{instrumentHolder|adresinde|adreslerinde}}, {{instrumentRecipient.dative}} tutanakla geri vermeyi; ' +
        'geri verinceye kadar da {{instruments|senedi|senetleri}} ciro etmemeyi, başka yolla devretmemeyi ve ' +
        'yeni bir icra takibine konu etmemeyi kabul ve taahhüt eder. Bu belgeye dayanarak takip yapma hakkı ' +
        'saklıdır.',
      note:
        'İade tarihini son ödeme gününden sonraya koyun. İbraz süresi ile belgeyi imzalamayan senet borçlularına ' +
        'karşı zamanaşımı bu arada işlemeye devam eder.',
    },
    {
      key: 'chequeCase',
      title: 'Karşılıksız çek dosyasına bildirim',
      optional: true,
      text:
        '{{instrumentHolder.titled}}, bu anlaşma uyarınca bildirim gününe kadar yapılan ödemeleri, ' +
        'karşılıksız çeke ilişkin {{chequeCase}} sayılı dosyaya en geç {{chequeNoticeDate}} tarihine kadar ' +
        'dilekçeyle bildirmeyi kabul ve taahhüt eder. Ceza yargılaması bu anlaşmanın konusu değildir.',
      note:
        'Ceza davası anlaşmayla sona ermez. Çek bedeli faiziyle birlikte tamamen ödenirse veya şikâyetten ' +
        'vazgeçilirse davayı o mahkeme düşürür (5941 md. 6). Bildirim tarihini son ödeme gününden sonraya ' +
        'koyun.',
    },
  ],
};
