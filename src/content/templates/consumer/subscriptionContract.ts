import type { SubTopic } from '../template';
import { consumerBase } from './consumerBase';

export const subscriptionContract: SubTopic = {
  key: 'subscriptionContract',
  name: 'Abonelik sözleşmesi',
  base: consumerBase,
  claims: ['abonelik faturalarından doğan alacak'],
  articles: 'TKHK 4, 5, 52',
  conflicts: [],
  placeholders: {
    subscriberNo: { kind: 'text', label: 'Abone numarası' },
    bills: {
      kind: 'items',
      label: 'Düzeltilen abonelik faturaları',
      columns: [
        { key: 'period', label: 'Dönem', kind: 'text' },
        { key: 'billed', label: 'Faturadaki tutar', kind: 'money' },
        { key: 'corrected', label: 'Düzeltilmiş tutar', kind: 'money' },
      ],
    },
    billBalance: {
      kind: 'money',
      label: 'Abonelik hesabının bakiyesi',
      hint: 'Tüketicinin fazla ödediği veya hâlâ borçlu olduğu tutar.',
    },
    serviceOutcome: {
      kind: 'choice',
      label: 'Aboneliğin durumu',
      options: ['fesih', 'devam', 'yeniden bağlama'],
    },
    serviceChangeDate: { kind: 'date', label: 'Fesih veya yeniden bağlama tarihi' },
    exitTerms: {
      kind: 'text',
      label: 'Cihaz ve güvence bedelinin iadesi',
      hint: 'Kimin hangi cihazı veya tutarı, nerede ve hangi güne kadar geri vereceğini yazın.',
    },
  },
  clauses: [
    {
      key: 'bills',
      title: 'Abonelik ve fatura düzeltmesi',
      text:
        'Taraflar, {{subscriberNo}} numaralı aboneliğin uyuşmazlık konusu ' +
        '{{bills|faturasını|faturalarını}} aşağıdaki gibi düzeltmiştir:\n' +
        '{{bills}}\n' +
        '{{trader.titled}}, bu {{bills|dönem|dönemler}} için düzeltilmiş tutarı aşan bedeli ve ona bağlı ' +
        'gecikme faizini istememeyi kabul ve taahhüt eder.',
      asks: ['serviceOutcome'],
    },
    {
      key: 'payment',
      title: 'Abonelik bakiyesinin ödenmesi',
      text:
        'Düzeltilen {{bills|fatura|faturalar}} ile yapılmış ödemeler karşılaştırılmış ve {{billBalance}} bakiye ' +
        'kalmıştır. {{subscriptionContractPayer.titled}}, bu tutarı {{subscriptionContractPayee.dative}} ' +
        '{{subscriptionContractTerms}} ödemeyi kabul ve taahhüt eder.',
      pay: { debt: 'abonelik bakiyesi', amounts: ['billBalance'] },
      note: 'Fazla tahsilatı sağlayıcı, kalan borcu tüketici öder. Bakiye kalmamışsa bu maddeyi silin.',
    },
    {
      key: 'termination',
      title: 'Aboneliğin sona ermesi',
      when: [{ key: 'serviceOutcome', is: ['fesih'] }],
      text:
        'Abonelik sözleşmesinin sona erme tarihi {{serviceChangeDate}} olarak kararlaştırılmıştır. ' +
        '{{trader.titled}}, aboneliği bu tarih itibarıyla kapatmayı ve sonraki dönemler için bedel ' +
        'istememeyi kabul ve taahhüt eder.',
    },
    {
      key: 'continuation',
      title: 'Aboneliğin devamı',
      when: [{ key: 'serviceOutcome', is: ['devam'] }],
      text:
        'Abonelik sözleşmesi mevcut koşullarıyla devam eder. {{trader.titled}}, bu belgeyle ' +
        '{{bills|faturadan|faturalardan}} düşülen tutarı gerekçe göstererek hizmeti kesmemeyi ve ' +
        'kısıtlamamayı kabul ve taahhüt eder.',
    },
    {
      key: 'reconnection',
      title: 'Hizmetin yeniden bağlanması',
      when: [{ key: 'serviceOutcome', is: ['yeniden bağlama'] }],
      text:
        '{{trader.titled}}, {{subscriberNo}} numaralı abonelikte kesilen hizmeti, açma veya bağlama bedeli ' +
        'istemeksizin en geç {{serviceChangeDate}} tarihine kadar yeniden kullanıma açmayı kabul ve ' +
        'taahhüt eder. Abonelik, kesintiden önceki koşullarıyla devam eder.',
    },
    {
      key: 'exitCharge',
      title: 'Erken fesih bedelinin iptali',
      optional: true,
      when: [{ key: 'serviceOutcome', is: ['fesih'] }],
      text:
        '{{trader.titled}}, aboneliğin süresinden önce sona ermesi nedeniyle cayma bedeli, ceza veya ' +
        'sağlanan indirimlerin iadesi adı altında ödeme istememeyi kabul ve taahhüt eder. Bu adlarla ' +
        'tahakkuk ettirilmiş tutarlar iptal edilmiştir.',
    },
    {
      key: 'returns',
      title: 'Cihaz ve güvence bedelinin iadesi',
      optional: true,
      when: [{ key: 'serviceOutcome', is: ['fesih'] }],
      text:
        'Taraflar, abonelik nedeniyle verilmiş cihazın ve güvence bedelinin iadesi konusunda şunları kabul ' +
        've taahhüt eder: {{exitTerms}}.',
      note:
        'Cihazı seri numarası ve değeriyle, güvence bedelini tutarı ve ödeneceği hesapla yazın; belirsiz ' +
        'bir iade taahhüdü icra edilemez.',
    },
  ],
};
