import type { SubTopic } from '../template';
import { commercialBase } from './commercialBase';

export const commercialLoan: SubTopic = {
  key: 'commercialLoan',
  name: 'Ticari kredi borcunun yapılandırılması',
  shortName: 'Kredi yapılandırması',
  base: commercialBase,
  claims: ['ticari kredi alacağı'],
  articles: 'TTK 4, 7, 8, 9; TBK 133, 386, 583, 584',
  conflicts: ['noDebtRestitution'],
  placeholders: {
    lender: { kind: 'party', label: 'Kredi veren', capacities: ['kredi veren', 'alacaklı'] },
    borrower: { kind: 'party', label: 'Kredi alan', capacities: ['kredi alan', 'borçlu'] },
    loanRef: {
      kind: 'text',
      label: 'Kredinin türü ve numarası',
      hint: 'Örnek: 4410-2025-118 numaralı taksitli kredi. Kart numarasının yalnız son dört hanesini yazın.',
    },
    loanBalanceDate: { kind: 'date', label: 'Kredi borcunun hesap tarihi' },
    loanItems: {
      kind: 'items',
      label: 'Kredi borcunun dökümü',
      columns: [
        {
          key: 'part',
          label: 'Kalem',
          kind: 'text',
          options: ['anapara', 'akdi faiz', 'temerrüt faizi', 'vergi ve fon', 'masraf'],
        },
        { key: 'amount', label: 'Tutar', kind: 'money' },
      ],
    },
    restructuringRate: {
      kind: 'percent',
      label: 'Yıllık yapılandırma faizi',
      hint: 'Ödenecek tutara faiz eklenmediyse boş bırakın.',
    },
    restructuredAmount: {
      kind: 'money',
      label: 'Yapılandırılan toplam borç',
      hint: 'Son vadeye kadar işleyecek faiz ve vergilerle birlikte.',
    },
    existingSecurities: {
      kind: 'items',
      label: 'Kredinin mevcut teminatları',
      columns: [
        { key: 'security', label: 'Teminat', kind: 'text' },
        { key: 'giver', label: 'Teminatı veren', kind: 'text' },
      ],
    },
    writeOffAmount: {
      kind: 'money',
      label: 'Ödeme sonunda silinecek alacak',
      hint: 'Yapılandırılan toplam borca katılmayan kısım.',
    },
  },
  clauses: [
    {
      key: 'debt',
      title: 'Kredi ve borcun dökümü',
      text:
        '{{lender.titled}} ile {{borrower.titled}} arasında bu anlaşmaya konu olan kredi şudur: ' +
        '{{loanRef}}. Bu krediden doğan borç, {{loanBalanceDate}} tarihi itibarıyla aşağıdaki gibidir:\n' +
        '{{loanItems}}',
    },
    {
      key: 'payment',
      title: 'Yapılandırılan borcun ödenmesi',
      text:
        'Taraflar kredi borcunu[[ yıllık {{restructuringRate}} faiz oranı üzerinden]] yapılandırmış ve ödenecek ' +
        'toplam tutarı, vade sonuna kadarki faiz, vergi ve masraflar dahil {{restructuredAmount}} olarak ' +
        'belirlemiştir. {{commercialLoanPayer.titled}}, bu tutarı {{commercialLoanPayee.dative}} ' +
        '{{commercialLoanTerms}} ödemeyi kabul ve taahhüt eder.',
      pay: {
        debt: 'yapılandırılan kredi borcu',
        amounts: ['restructuredAmount'],
        payer: 'borrower',
        payee: 'lender',
      },
    },
    {
      key: 'securities',
      title: 'Kredi borcunun ve teminatlarının devamı',
      text:
        'Yapılandırma, kredi borcunun yenilenmesi anlamına gelmez.[[ Kredi için daha önce verilmiş ' +
        'aşağıdaki {{existingSecurities|teminat, verildiği|teminatlar, verildikleri}} kapsam ve sınırlar ' +
        'içinde devam eder:\n' +
        '{{existingSecurities}}]]',
      note:
        'Kefilin sorumluluğunu artıran değişiklik, kefalet için öngörülen şekle yeniden uyulmadıkça kefili ' +
        'bağlamaz (TBK 583/3). Bunun için kefili dosyaya ekleyip “Teminat” alt konusunu seçin.',
    },
    {
      key: 'writeOff',
      title: 'Ödeme sonunda silinecek alacak',
      optional: true,
      text:
        'Kredi alacağının {{writeOffAmount}} tutarındaki kısmı yapılandırmanın dışında bırakılmıştır. ' +
        '{{lender.titled}}, ödemeler vadesinde yapıldığı sürece bu kısmı istememeyi kabul ve taahhüt eder. ' +
        'Yapılandırılan borcun tamamı ödendiğinde bu kısım kendiliğinden sona erer; o zamana kadar bu ' +
        'kısma ilişkin dava ve takip hakkından vazgeçilmiş sayılmaz.',
      note:
        'Bu kısım için ödeme taahhüdü yoktur; ödemeler aksarsa bu belgeyle icraya konamaz, ayrıca ' +
        'istenmesi gerekir.',
    },
  ],
};
