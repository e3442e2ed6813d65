import type { SubTopic } from '../template';
import { productionContract } from './productionContract';

export const produceDelivery: SubTopic = {
  key: 'produceDelivery',
  name: 'Ürünün teslimi ve teslim alınması',
  shortName: 'Ürün teslimi',
  base: productionContract,
  claims: ['sözleşme konusu ürünün teslimi ve teslim alınması'],
  articles: '5488 md. 13; TBK 207, 208, 232; İİK 24, 30',
  conflicts: ['refusalPenalty'],
  placeholders: {
    deliverySchedule: {
      kind: 'items',
      label: 'Ürün teslim takvimi',
      columns: [
        { key: 'grade', label: 'Kalite sınıfı', kind: 'text' },
        { key: 'quantity', label: 'Miktar', kind: 'text' },
        { key: 'place', label: 'Teslim yeri', kind: 'text' },
        { key: 'date', label: 'Teslim günü', kind: 'date' },
        { key: 'value', label: 'Değeri', kind: 'money' },
      ],
    },
    logisticsTerms: {
      kind: 'text',
      label: 'Hasat, ambalaj, taşıma ve tartı',
      hint: 'Her işi kimin yapacağını ve giderini kimin karşılayacağını yazın.',
      options: [
        'hasat ve ambalaj üreticiye, taşıma ve tartı alıcıya aittir',
        'hasat, ambalaj ve taşıma üreticiye, tartı alıcıya aittir',
        'bu işlerin tamamı alıcıya aittir',
      ],
    },
    deliveryPrice: { kind: 'money', label: 'Teslim edilecek ürünün bedeli' },
  },
  clauses: [
    {
      key: 'deliver',
      title: 'Ürünü teslim etme borcu',
      text:
        '{{producer.titled}}, sözleşme konusu ürünü ({{product}}) aşağıdaki takvimde yazılı kalite ve miktarda, ' +
        'gösterilen yerde ve günde {{buyer.dative}} teslim etmeyi kabul ve taahhüt ' +
        'eder:\n{{deliverySchedule}}\nTeslim edilmeyen ürün {{producer|üreticinin|üreticilerin}} elinde ' +
        'bulunamazsa 2004 sayılı İcra ve İflas Kanunu’nun 24. maddesinin uygulanmasında takvimde yazılı değer ' +
        'esas alınır.',
    },
    {
      key: 'takeDelivery',
      title: 'Ürünü teslim alma borcu',
      text:
        '{{buyer.titled}}, teslim takvimine uygun ürünü takvimdeki ' +
        '{{deliverySchedule|yerde ve günde|yerlerde ve günlerde}} bekletmeden teslim almayı ve ürünün ' +
        'miktarı ile kalite sınıfını gösteren imzalı belgeyi teslim sırasında ' +
        '{{producer|üreticiye|üreticilere}} vermeyi kabul ve taahhüt eder.',
    },
    {
      key: 'logistics',
      title: 'Hasat, taşıma, tartı ve hasarın geçişi',
      text:
        'Hasat, ambalaj, taşıma ve tartı işleri ile giderleri şöyle paylaşılmıştır: {{logisticsTerms}}. ' +
        'Her taraf tartıda hazır bulunabilir. Ürünün yararı ve hasarı, takvimdeki yerde teslim edildiği ' +
        'anda {{buyer|alıcıya|alıcılara}} geçer.',
    },
    {
      key: 'price',
      title: 'Teslim edilecek ürünün bedeli',
      text:
        '{{produceDeliveryPayer.titled}}, teslim takvimindeki ürünün bedeli olan {{produceDeliveryTotal}} ' +
        'tutarını {{produceDeliveryPayee.dative}} {{produceDeliveryTerms}} ödemeyi kabul ve taahhüt eder.',
      pay: {
        debt: 'teslim edilecek ürünün bedeli',
        amounts: ['deliveryPrice'],
        payer: 'buyer',
        payee: 'producer',
      },
      note:
        'Ödeme, icra edilebilmesi için teslim koşuluna bağlanmamıştır. Vadeyi son teslim gününden sonraya ' +
        'koyun.',
    },
  ],
};
