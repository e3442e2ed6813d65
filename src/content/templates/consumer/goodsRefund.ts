import type { SubTopic } from '../template';
import { consumerBase } from './consumerBase';

export const goodsRefund: SubTopic = {
  key: 'goodsRefund',
  name: 'Ayıplı malda veya caymada bedel iadesi ve indirim',
  shortName: 'Bedel iadesi ve indirim',
  base: consumerBase,
  claims: ['mal bedelinin iadesi veya bedelden indirim'],
  articles: 'TKHK 8, 11, 30, 48',
  conflicts: ['goodsRepairReplace', 'defectiveVehicle'],
  placeholders: {
    refundGround: { kind: 'choice', label: 'Bedel iadesinin nedeni', options: ['dönme', 'indirim', 'cayma'] },
    defectDescription: {
      kind: 'text',
      label: 'Maldaki ayıp',
      hint: 'Örnek: iki onarıma rağmen yinelenen motor arızası',
    },
    goodsRefundAmount: { kind: 'money', label: 'İade edilecek mal bedeli' },
    returnPlace: { kind: 'text', label: 'Malın geri alınacağı adres' },
    goodsReturnDate: { kind: 'date', label: 'Malın geri alınacağı tarih' },
    linkedCreditTerms: {
      kind: 'text',
      label: 'Kalan taksitler ve bağlı kredi',
      hint: 'Hangi taksitleri kimin, hangi güne kadar iptal edeceğini veya indireceğini yazın.',
    },
  },
  clauses: [
    {
      key: 'rescission',
      title: 'Ayıplı mal nedeniyle sözleşmeden dönme',
      when: [{ key: 'refundGround', is: ['dönme'] }],
      text:
        'Maldaki ayıp şudur: {{defectDescription}}. {{consumer.titled}}, bu ayıp nedeniyle malın satışına ' +
        'ilişkin sözleşmeden dönmüş; {{trader.titled}} dönmeyi kabul etmiştir.',
    },
    {
      key: 'reduction',
      title: 'Ayıplı malın bedelinden indirim',
      when: [{ key: 'refundGround', is: ['indirim'] }],
      text:
        'Maldaki ayıp şudur: {{defectDescription}}. Taraflar, malın {{consumer|tüketicide|tüketicilerde}} ' +
        'kalmasında ve bu ayıp nedeniyle satış bedelinden indirim yapılmasında anlaşmıştır. Başka ' +
        'ayıplardan doğan haklar saklıdır.',
    },
    {
      key: 'withdrawal',
      title: 'Cayma hakkının kullanılması',
      when: [{ key: 'refundGround', is: ['cayma'] }],
      text:
        '{{consumer.titled}} cayma hakkını kullanmış; {{trader.titled}}, malın satışına ilişkin ' +
        'sözleşmenin caymayla sona erdiğini kabul etmiştir. Cayma nedeniyle ' +
        '{{consumer|tüketiciden|tüketicilerden}} ceza veya tazminat istenemez.',
    },
    {
      key: 'payment',
      title: 'Mal bedelinin iadesi',
      text:
        '{{goodsRefundPayer.titled}}, {{refundGround}} nedeniyle iade edilecek {{goodsRefundAmount}} tutarındaki ' +
        'bedeli, kesinti yapmaksızın {{goodsRefundPayee.dative}} {{goodsRefundTerms}} ödemeyi kabul ve taahhüt ' +
        'eder.',
      pay: { debt: 'mal bedeli iadesi', amounts: ['goodsRefundAmount'], payer: 'trader', payee: 'consumer' },
    },
    {
      key: 'collection',
      title: 'Malın geri alınması',
      when: [{ key: 'refundGround', is: ['dönme', 'cayma'] }],
      text:
        '{{trader.titled}}, söküm ve nakliye giderlerini karşılayarak malı {{goodsReturnDate}} tarihinde ' +
        '{{returnPlace}} adresinden geri almayı; {{consumer.titled}} ise malı aynı gün ve yerde, ' +
        'aksesuarlarıyla birlikte teslim etmeyi kabul ve taahhüt eder.',
      note: 'Mal daha önce geri verilmişse veya hiç teslim edilmemişse bu maddeyi silin.',
    },
    {
      key: 'linkedCredit',
      title: 'Kalan taksitler ve bağlı kredi',
      optional: true,
      text:
        'Malın henüz ödenmemiş taksitleri ve varsa bağlı kredi hakkında şu kararlaştırılmıştır: ' +
        '{{linkedCreditTerms}}. {{consumer|Tüketicinin|Tüketicilerin}}, bu belgeyi imzalamayan kredi ' +
        'verene karşı kanundan doğan hakları saklıdır.',
      note:
        'Bağlı kredide kredi veren de dönme ve indirimden satıcıyla birlikte sorumludur (TKHK 30/4); ancak ' +
        'imzalamadığı bu belge ona karşı icraya konamaz.',
    },
  ],
};
