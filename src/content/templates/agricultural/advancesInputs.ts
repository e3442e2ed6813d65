import type { SubTopic } from '../template';
import { productionContract } from './productionContract';

export const advancesInputs: SubTopic = {
  key: 'advancesInputs',
  name: 'Avans ve girdi (tohum, gübre, yem) hesabı',
  shortName: 'Avans ve girdi hesabı',
  base: productionContract,
  claims: ['avans ve girdi hesabından doğan alacak'],
  articles: '5488 md. 13; TBK 77, 139; 5553 md. 11; İİK 24',
  conflicts: [],
  placeholders: {
    advances: {
      kind: 'items',
      label: 'Üreticiye verilen avanslar',
      columns: [
        {
          key: 'advance',
          label: 'Avans veya girdi',
          kind: 'text',
          options: ['nakit avans', 'tohum', 'fide', 'gübre', 'ilaç', 'yem'],
        },
        { key: 'date', label: 'Verildiği tarih', kind: 'date' },
        { key: 'amount', label: 'Tutarı veya değeri', kind: 'money' },
      ],
    },
    advanceCredits: {
      kind: 'items',
      label: 'Avanstan mahsup edilenler',
      columns: [
        {
          key: 'reason',
          label: 'Mahsup sebebi',
          kind: 'text',
          options: ['teslim edilen ürünün bedeli', 'ayıplı girdiden doğan zarar'],
        },
        { key: 'amount', label: 'Tutar', kind: 'money' },
      ],
    },
    advanceBalance: { kind: 'money', label: 'Avans hesabının bakiyesi' },
    inputReturns: {
      kind: 'items',
      label: 'Geri verilecek girdi ve ekipman',
      hint: 'Miktarı; ekipmanda seri, hayvanda küpe numarasını da yazın.',
      columns: [
        { key: 'asset', label: 'Girdi, kasa, ekipman veya hayvan', kind: 'text' },
        { key: 'value', label: 'Değeri', kind: 'money' },
        { key: 'date', label: 'Son gün', kind: 'date' },
      ],
    },
  },
  clauses: [
    {
      key: 'advances',
      title: 'Nakdi ve ayni avanslar',
      text:
        'Sözleşme kapsamında {{buyer|alıcının|alıcıların}} {{producer|üreticiye|üreticilere}} para veya ' +
        'girdi olarak verdiği {{advances|avans|avanslar}}, tarafların kabul ettiği değerle şöyledir:\n' +
        '{{advances}}',
    },
    {
      key: 'credits',
      title: 'Avanstan mahsup edilen alacaklar',
      text:
        '{{producer|Üreticinin|Üreticilerin}} aşağıdaki {{advanceCredits|alacağı|alacakları}} avans ' +
        'hesabına mahsup edilmiştir:\n' +
        '{{advanceCredits}}\n' +
        'Karşılıklı alacaklar mahsup edilen tutar kadar sona ermiştir.',
      optional: true,
      note: 'Burada mahsup edilen ürün bedelini “Ürün bedeli alacağı” alt konusunda yeniden istemeyin.',
    },
    {
      key: 'balance',
      title: 'Avans hesabının kapatılması',
      text:
        '{{advancesInputsPayer.titled}}, avans ve girdi hesabının bakiyesi olan {{advancesInputsTotal}} tutarını ' +
        '{{advancesInputsPayee.dative}} {{advancesInputsTerms}} ödemeyi kabul ve taahhüt eder. Bu ödemeyle ' +
        '{{season}} üretim döneminin avans hesabı kapanır; sonraki döneme borç aktarılmaz.',
      pay: { debt: 'avans hesabının bakiyesi', amounts: ['advanceBalance'] },
      note: 'Bakiyeyi çoğu kez üretici öder; mahsup edilen alacaklar avansı aşıyorsa ödeyen alıcıdır.',
    },
    {
      key: 'returns',
      title: 'Girdi ve ekipmanın geri verilmesi',
      text:
        '{{producer.titled}}, aşağıda {{inputReturns|gösterilen malı|gösterilen malların her birini}} karşısında ' +
        'yazılı güne kadar üretim yerinde {{buyer.dative}} geri vermeyi kabul ve taahhüt ' +
        'eder:\n{{inputReturns}}\nTablodaki değer avans bakiyesine dahil değildir; geri verilmeyen mal ' +
        'bulunamazsa 2004 sayılı İcra ve İflas Kanunu’nun 24. maddesi uyarınca ayrıca tahsil edilir.',
      optional: true,
    },
  ],
};
