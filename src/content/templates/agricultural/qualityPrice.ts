import type { SubTopic } from '../template';
import { productionContract } from './productionContract';

export const qualityPrice: SubTopic = {
  key: 'qualityPrice',
  name: 'Kalite, fire ve fiyat farkı',
  shortName: 'Kalite ve fiyat farkı',
  base: productionContract,
  claims: ['ürünün kalitesinden ve fireden doğan fiyat farkı'],
  articles: '5488 md. 13; TBK 138, 219, 227',
  conflicts: [],
  placeholders: {
    lotDescription: {
      kind: 'text',
      label: 'Ürün partisi ve anlaşılan kalite sınıfı',
      hint: 'Örnek: 02.09.2026 tarihinde teslim edilen 50.000 kg ürün, ikinci sınıf',
    },
    analysisRef: {
      kind: 'text',
      label: 'Esas alınan analiz',
      hint: 'Raporu düzenleyeni, raporun tarihini ve sayısını yazın.',
    },
    acceptedQuantity: {
      kind: 'text',
      label: 'Fireden sonra kabul edilen miktar',
      hint: 'Birim fiyatın ölçü birimiyle yazın. Örnek: 47.000 kg',
    },
    wastageRate: { kind: 'percent', label: 'Fire oranı' },
    revisedUnitPrice: { kind: 'money', label: 'Yeni birim fiyat' },
    qualityDifference: { kind: 'money', label: 'Ödenecek fiyat farkı' },
    rejectRemover: { kind: 'party', label: 'Reddedilen ürünü kaldıracak taraf' },
    rejectRemovalDate: { kind: 'date', label: 'Reddedilen ürünü kaldırmanın son günü' },
  },
  clauses: [
    {
      key: 'grade',
      title: 'Ürünün kalitesi ve fire',
      text:
        'Uyuşmazlığa konu ürün partisi ve tarafların bu parti için kabul ettiği kalite sınıfı şudur: ' +
        '{{lotDescription}}. Partinin fire oranı {{wastageRate}} olarak kabul edilmiştir. Kalite ve fire ' +
        'için şu analiz esas alınmıştır: {{analysisRef}}.',
    },
    {
      key: 'revisedPrice',
      title: 'Partiye uygulanacak birim fiyat',
      text:
        'Fire düşüldükten sonra kabul edilen {{acceptedQuantity}} ürüne, sözleşmedeki fiyat yerine ' +
        '{{revisedUnitPrice}} birim fiyat uygulanır. Bu fiyat yalnız bu parti için geçerlidir; aynı parti ' +
        'için kalite veya fire sebebiyle başka bir indirim ya da ek bedel istenemez.',
    },
    {
      key: 'difference',
      title: 'Fiyat farkının ödenmesi',
      text:
        '{{qualityPricePayer.titled}}, partinin yeni fiyata göre bedeli ile daha önce ödenen veya hesaba ' +
        'geçirilen bedeli arasındaki fark olan {{qualityPriceTotal}} tutarını {{qualityPricePayee.dative}} ' +
        '{{qualityPriceTerms}} ödemeyi kabul ve taahhüt eder.',
      pay: { debt: 'kalite ve fire farkı', amounts: ['qualityDifference'] },
      note: 'Alıcı fazla kesinti yaptıysa farkı alıcı, ürüne fazla ödeme yapıldıysa üretici öder.',
    },
    {
      key: 'rejectedProduce',
      title: 'Reddedilen ürünün kaldırılması',
      text:
        '{{rejectRemover.titled}}, partinin kabul edilmeyen kısmını en geç {{rejectRemovalDate}} tarihinde ' +
        'bulunduğu yerden kaldırmayı ve yükleme ile taşıma giderini karşılamayı kabul ve taahhüt eder. ' +
        'Kabul edilmeyen kısım için ürün bedeli ödenmez.',
      optional: true,
    },
  ],
};
