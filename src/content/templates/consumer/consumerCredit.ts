import type { SubTopic } from '../template';
import { consumerBase } from './consumerBase';

export const consumerCredit: SubTopic = {
  key: 'consumerCredit',
  name: 'Tüketici kredisi, kart borcu ve ücret iadesi',
  shortName: 'Kredi ve kart borcu',
  base: consumerBase,
  claims: ['kredi veya kart sözleşmesinden doğan alacak'],
  articles: 'TKHK 4, 22, 27, 28, 31, 34, 37',
  conflicts: [],
  placeholders: {
    refundedFees: {
      kind: 'items',
      label: 'İade edilen ücret ve primler',
      columns: [
        {
          key: 'fee',
          label: 'Ücret veya prim',
          kind: 'text',
          options: ['kredi tahsis ücreti', 'dosya masrafı', 'kart üyelik ücreti', 'sigorta primi'],
        },
        { key: 'amount', label: 'Tutar', kind: 'money' },
      ],
    },
    creditBalance: {
      kind: 'money',
      label: 'Kredi veya kart hesabının bakiyesi',
      hint: 'İadeler düşüldükten sonra, faiz ve vergilerle birlikte ödenecek toplam.',
    },
  },
  clauses: [
    {
      key: 'debt',
      title: 'Kredi veya kart hesabı',
      text: '{{lender.titled}} nezdinde {{consumer.titled}} adına açılan ve bu anlaşmaya konu olan hesap şudur: {{loanRef}}.[[ Bu hesaptan doğan borç, {{loanBalanceDate}} tarihi itibarıyla aşağıdaki gibidir:\n{{loanItems}}]]',
      note: 'Borç kapanmışsa ve yalnız ücret iadesinde anlaşıldıysa borcun dökümünü boş bırakın.',
    },
    {
      key: 'refundedFees',
      title: 'İade edilen ücret ve primler',
      optional: true,
      text: '{{consumer|Tüketiciden|Tüketicilerden}} alınmış olan aşağıdaki {{refundedFees|kalemin|kalemlerin}} iadesi kararlaştırılmıştır:\n{{refundedFees}}\nBu iade, kredi veya kart hesabının bakiyesi belirlenirken {{consumer|tüketici|tüketiciler}} lehine hesaba katılmıştır; bakiyeden ayrı olarak istenemez.',
    },
    {
      key: 'payment',
      title: 'Kredi veya kart bakiyesinin ödenmesi',
      text: 'Taraflar, bu hesabın ödenecek bakiyesini[[ yıllık {{restructuringRate}} faiz oranını esas alarak]], vade sonuna kadarki faiz, vergi ve masraflar dahil {{creditBalance}} olarak belirlemiştir. {{consumerCreditPayer.titled}}, bu tutarı {{consumerCreditPayee.titled}} tarafına {{consumerCreditTerms}} ödemeyi kabul ve taahhüt {{consumerCreditPayer|eder|ederler}}.',
      pay: { debt: 'kredi veya kart bakiyesi', amounts: ['creditBalance'] },
      note: 'Kalan borcu tüketici, borcu aşan iadeyi kredi veren öder. Tüketici işlemlerinde, temerrüt hâlinde de bileşik faiz uygulanamaz (TKHK 4/7).',
    },
    {
      key: 'earlyPayment',
      title: 'Erken ödeme indirimi',
      when: [{ key: 'loanItems', filled: true }],
      text: '{{lender.titled}}, {{consumer|tüketicinin|tüketicilerin}} vadesinden önce yapacağı her ödemede, erken ödenen tutara düşen faizi ve diğer maliyet unsurlarını borçtan indirmeyi kabul ve taahhüt {{lender|eder|ederler}}.',
    },
  ],
};
