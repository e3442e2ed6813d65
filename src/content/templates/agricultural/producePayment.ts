import type { SubTopic } from '../template';
import { productionContract } from './productionContract';

export const producePayment: SubTopic = {
  key: 'producePayment',
  name: 'Ürün bedeli alacağı',
  base: productionContract,
  claims: ['teslim edilen ürünün bedeli'],
  articles: '5488 md. 13; TBK 207, 232; TTK 1530',
  conflicts: [],
  placeholders: {
    deliveriesMade: {
      kind: 'items',
      label: 'Yapılan ürün teslimleri',
      columns: [
        { key: 'date', label: 'Teslim tarihi', kind: 'date' },
        { key: 'receipt', label: 'Makbuz veya kantar fişi', kind: 'text' },
        { key: 'quantity', label: 'Miktar', kind: 'text' },
        { key: 'amount', label: 'Bedel', kind: 'money' },
      ],
    },
    produceDeductions: {
      kind: 'items',
      label: 'Ürün bedelinden indirilenler',
      columns: [
        {
          key: 'reason',
          label: 'Avans, ödeme veya kesinti',
          kind: 'text',
          options: [
            'nakit avans',
            'ayni avans',
            'önceki ödeme',
            'gelir vergisi stopajı',
            'SGK prim kesintisi',
            'borsa tescil ücreti',
          ],
        },
        { key: 'amount', label: 'Tutar', kind: 'money' },
      ],
    },
    produceBalance: {
      kind: 'money',
      label: 'Ödenecek net ürün bedeli',
      hint: 'Teslimlerin toplamından avans ve kesintiler indirildikten sonra kalan tutar.',
    },
  },
  clauses: [
    {
      key: 'deliveries',
      title: 'Teslim edilmiş ürün',
      text:
        'Taraflar, aşağıda dökümü yapılan ürünün {{buyer|alıcıya|alıcılara}} teslim edildiğini ve ' +
        'bedelinin tabloda yazılı tutar olduğunu kabul eder:\n' +
        '{{deliveriesMade}}',
    },
    {
      key: 'deductions',
      title: 'Ürün bedelinden indirilen avans ve kesintiler',
      text:
        'Teslim edilmiş ürünün bedelinden aşağıdaki {{produceDeductions|tutar|tutarlar}} indirilmiştir:\n' +
        '{{produceDeductions}}\n' +
        'İndirilen avans bu ölçüde kapanmış sayılır. Kanuni kesintileri {{buyer|alıcı|alıcılar}} ilgili ' +
        'kuruma yatırır ve belgesini {{producer|üreticiye|üreticilere}} verir.',
      optional: true,
      note:
        'Bir avansı ya burada ya da “Avans ve girdi hesabı” alt konusunda gösterin; ikisine birden ' +
        'yazılırsa iki kez düşülür.',
    },
    {
      key: 'payment',
      title: 'Teslim edilmiş ürünün bedelinin ödenmesi',
      text:
        '{{producePaymentPayer.titled}}, teslim edilmiş ürünün net bedeli olan {{producePaymentTotal}} tutarını, ' +
        'başka bir kesinti yapmaksızın {{producePaymentPayee.dative}} {{producePaymentTerms}} ödemeyi kabul ve ' +
        'taahhüt eder.',
      pay: {
        debt: 'teslim edilmiş ürünün bedeli',
        amounts: ['produceBalance'],
        payer: 'buyer',
        payee: 'producer',
      },
    },
  ],
};
