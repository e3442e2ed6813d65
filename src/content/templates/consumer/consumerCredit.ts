import type { SubTopic } from '../template';
import { consumerBase } from './consumerBase';

export const consumerCredit: SubTopic = {
  key: 'consumerCredit',
  name: 'Tüketici kredisi, kart borcu ve ücret iadesi',
  shortName: 'Kredi ve kart borcu',
  base: consumerBase,
  claims: ['kredi veya kart sözleşmesinden doğan alacak'],
  claimByOption: {
    key: 'creditDemand',
    claims: {
      'yalnız ücret iadesi': 'kredi veya kart için alınan ücret ve primlerin iadesi',
    },
  },
  articles: 'TKHK 4, 22, 27, 28, 31, 34, 37',
  conflicts: [],
  placeholders: {
    creditDemand: {
      kind: 'choice',
      label: 'Kredi veya kartta anlaşmanın konusu',
      options: ['borç hesabı', 'yalnız ücret iadesi'],
    },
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
      key: 'account',
      title: 'Kredi veya kart hesabı',
      text:
        '{{lender.titled}} nezdinde {{consumer.titled}} adına açılan ve bu anlaşmaya konu olan hesap ' +
        'şudur: {{loanRef}}.',
      asks: ['creditDemand'],
    },
    {
      key: 'debt',
      title: 'Hesabın dökümü',
      when: [{ key: 'creditDemand', is: ['borç hesabı'] }],
      text:
        'Bu hesaptan doğan borç, {{loanBalanceDate}} tarihi itibarıyla aşağıdaki gibidir:\n' +
        '{{loanItems}}',
    },
    {
      key: 'refundedFees',
      title: 'Borçtan düşülen ücret ve primler',
      optional: true,
      when: [{ key: 'creditDemand', is: ['borç hesabı'] }],
      text:
        '{{consumer|Tüketiciden|Tüketicilerden}} alınmış olan aşağıdaki ' +
        '{{refundedFees|kalemin|kalemlerin}} iadesi kararlaştırılmıştır:\n' +
        '{{refundedFees}}\n' +
        'Bu iade, kredi veya kart hesabının bakiyesi belirlenirken {{consumer|tüketici|tüketiciler}} ' +
        'lehine hesaba katılmıştır; bakiyeden ayrı olarak istenemez.',
    },
    {
      key: 'payment',
      title: 'Kredi veya kart bakiyesinin ödenmesi',
      when: [{ key: 'creditDemand', is: ['borç hesabı'] }],
      text:
        'Taraflar, bu hesabın ödenecek bakiyesini, vade sonuna kadarki faiz, vergi ve masraflar dahil ' +
        '{{creditBalance}} olarak belirlemiştir.[[ Hesapta yıllık {{restructuringRate}} faiz oranı esas ' +
        'alınmıştır.]] {{consumerCreditPayer.titled}}, bu tutarı {{consumerCreditPayee.dative}} ' +
        '{{consumerCreditTerms}} ödemeyi kabul ve taahhüt eder.',
      pay: { debt: 'kredi veya kart bakiyesi', amounts: ['creditBalance'] },
      note:
        'Kalan borcu tüketici, borcu aşan iadeyi kredi veren öder. Tüketici işlemlerinde, temerrüt hâlinde ' +
        'de bileşik faiz uygulanamaz (TKHK 4/7).',
    },
    {
      key: 'earlyPayment',
      title: 'Erken ödeme indirimi',
      when: [{ key: 'creditDemand', is: ['borç hesabı'] }],
      text:
        '{{lender.titled}}, {{consumer|tüketicinin|tüketicilerin}} vadesinden önce yapacağı her ödemede, ' +
        'erken ödenen tutara düşen faizi ve diğer maliyet unsurlarını borçtan indirmeyi kabul ve taahhüt ' +
        'eder.',
    },
    {
      key: 'feeRefund',
      title: 'Ücret ve primlerin iadesi',
      when: [{ key: 'creditDemand', is: ['yalnız ücret iadesi'] }],
      text:
        '{{creditFeeRefundPayer.titled}}, bu hesap nedeniyle alınan ve dökümü aşağıda verilen ' +
        '{{refundedFees.total}} tutarını {{creditFeeRefundPayee.dative}} {{creditFeeRefundTerms}} geri ödemeyi ' +
        'kabul ve taahhüt eder:\n{{refundedFees}}\nHesaptan doğan diğer alacak ve borçlar bu anlaşmanın ' +
        'dışındadır.',
      pay: {
        key: 'creditFeeRefund',
        debt: 'ücret ve prim iadesi',
        amounts: ['refundedFees'],
        payer: 'lender',
        payee: 'consumer',
      },
    },
  ],
};
