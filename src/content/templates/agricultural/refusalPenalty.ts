import type { SubTopic } from '../template';
import { productionContract } from './productionContract';

export const refusalPenalty: SubTopic = {
  key: 'refusalPenalty',
  name: 'Alımdan veya satımdan kaçınma ve ceza koşulu',
  shortName: 'Alım satımdan kaçınma',
  base: productionContract,
  claims: ['ürünün alımından veya satımından kaçınma sebebiyle ceza koşulu'],
  articles: '5488 md. 13; TBK 179, 180, 182',
  conflicts: ['produceDelivery', 'cropLoss'],
  placeholders: {
    refusedQuantity: { kind: 'text', label: 'Kaçınılan ürün miktarı', hint: 'Örnek: 100.000 kg' },
    refusedValue: { kind: 'money', label: 'Kaçınılan ürünün sözleşme bedeli' },
    refusalPenaltyAmount: { kind: 'money', label: 'Kaçınma cezası' },
    excessLoss: { kind: 'choice', label: 'Cezayı aşan zarar', options: ['dahil', 'saklı'] },
  },
  clauses: [
    {
      key: 'refusal',
      title: 'Alım satımından kaçınılan ürün',
      text:
        '{{refusalPenaltyPayer.titled}}, sözleşme kapsamındaki {{refusedQuantity}} ürünün alım satımından ' +
        'vazgeçmiştir. Bu miktarın sözleşmedeki bedeli {{refusedValue}} tutarındadır.',
    },
    {
      key: 'penalty',
      title: 'Kaçınma sebebiyle ceza koşulu',
      text:
        '{{refusalPenaltyPayer.titled}}, bu vazgeçme sebebiyle ceza koşulu olarak {{refusalPenaltyTotal}} ' +
        'tutarını {{refusalPenaltyPayee.dative}} {{refusalPenaltyTerms}} ödemeyi kabul ve taahhüt eder.',
      pay: { debt: 'alım satımdan kaçınma cezası', amounts: ['refusalPenaltyAmount'] },
      asks: ['excessLoss'],
    },
    {
      key: 'excessLossSettled',
      title: 'Cezayı aşan zararın anlaşmaya dahil olması',
      text:
        'Kararlaştırılan ceza, fiyat farkı ve yoksun kalınan kâr dahil, kaçınmadan doğan bütün zararı ' +
        'karşılar. {{refusalPenaltyPayee.titled}}, cezayı aşan zarar için talepte bulunmamayı kabul eder.',
      when: [{ key: 'excessLoss', is: ['dahil'] }],
    },
    {
      key: 'excessLossReserved',
      title: 'Cezayı aşan zararın saklı tutulması',
      text:
        'Kaçınmadan doğan zararın cezayı aşan kısmı bu anlaşmanın dışındadır. ' +
        '{{refusalPenaltyPayee.titled}}, bu kısmı 6098 sayılı Türk Borçlar Kanunu’nun 180. maddesindeki ' +
        'koşullarla isteme hakkını saklı tutar.',
      when: [{ key: 'excessLoss', is: ['saklı'] }],
    },
    {
      key: 'dutyEnds',
      title: 'Kaçınılan ürünün serbest kalması',
      text:
        'Kaçınılan miktar için ürünü teslim etme, teslim alma ve bedelini ödeme borçları bu belgenin ' +
        'tarihinde sona ermiştir. {{producer.titled}}, bu ürünü başkasına satmakta serbesttir; böyle bir ' +
        'satış sözleşmeye yeni bir aykırılık sayılmaz.',
    },
  ],
};
