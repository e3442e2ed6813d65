import type { SubTopic } from '../template';
import { commonProperty } from './commonProperty';

export const privateSale: SubTopic = {
  key: 'privateSale',
  name: 'Üçüncü kişiye satış ve bedelin paylaşılması',
  shortName: 'Üçüncü kişiye satış',
  base: commonProperty,
  claims: ['ortaklığın pazarlıkla satış yoluyla giderilmesi'],
  articles: 'TMK 692, 699, 702; TBK 237',
  conflicts: ['partitionInKind', 'shareBuyout', 'auctionSale', 'condoConversion', 'useArrangement'],
  placeholders: {
    minimumPrice: { kind: 'money', label: 'En düşük satış bedeli' },
    saleDeadline: { kind: 'date', label: 'Satışın son günü' },
    proxyDate: { kind: 'date', label: 'Satış vekâletnamelerinin son günü' },
    saleConductor: { kind: 'party', label: 'Satışı yürütecek malik' },
  },
  clauses: [
    {
      key: 'sale',
      title: 'Üçüncü kişiye satış',
      text:
        'Malikler, ortak {{commonParcels|taşınmazı|taşınmazların tamamını}} en geç {{saleDeadline}} ' +
        'tarihine kadar, {{minimumPrice}} tutarından az olmayan peşin bedelle üçüncü kişiye satmak ' +
        'konusunda oybirliğiyle anlaşmıştır. Her malik, bu koşullara uyan satışın tapu işlemlerine bizzat ' +
        'veya vekili aracılığıyla katılmayı kabul ve taahhüt eder. Daha düşük bedelle satış, bütün ' +
        'maliklerin yazılı onayını gerektirir.',
      note:
        'Henüz belli olmayan bir alıcıya satış cebri icrayla yaptırılamaz. Satış, tapuda resmî senetle ' +
        'ayrıca yapılır (TBK 237).',
    },
    {
      key: 'conduct',
      title: 'Satışın yürütülmesi',
      text:
        'Satış işlerini {{saleConductor.titled}} yürütür ve gelen her teklifi diğer maliklere yazılı ' +
        'olarak bildirir. Diğer maliklerin her biri, en düşük satış bedelini ve satışın son gününü ' +
        'gösteren satış vekâletnamesini noterde düzenleterek en geç {{proxyDate}} tarihinde satışı ' +
        '{{saleConductor|yürütene|yürütenlere}} vermeyi kabul ve taahhüt eder.',
    },
    {
      key: 'proceeds',
      title: 'Satış bedelinin paylaşılması',
      text:
        'Satış bedelinden, satıcılara düşen tapu harcı ile belgelenen değerleme, ilan ve aracılık ' +
        'giderleri indirilir. Kalan net bedel şöyle paylaşılır:\n' +
        '{{proceedsShares}}\n' +
        'Her malikin payı, en geç tapuda devir sırasında doğrudan kendi hesabına ödetilir. Başkasına düşen ' +
        'bedeli tahsil eden malik, bunu aynı gün hak sahibinin tablodaki hesabına yatırmayı kabul ve ' +
        'taahhüt eder.',
    },
    {
      key: 'vacate',
      title: 'Satılacak taşınmazın boşaltılması',
      text:
        '{{occupier.titled}}, {{occupier|kullanmakta olduğu|kullanmakta oldukları}} ortak ' +
        '{{commonParcels|taşınmazı|taşınmazları}} en geç {{handoverDate}} tarihinde tahliye ederek satışa ' +
        'hazır ve boş olarak diğer maliklere teslim etmeyi, o güne kadar da alıcı adaylarının gezip ' +
        'görmesine izin vermeyi kabul ve taahhüt eder.',
      note: 'Taşınmazı kullanan malik yoksa bu maddeyi silin.',
    },
    {
      key: 'unsold',
      title: 'Satışın gerçekleşmemesi',
      text:
        'Satış {{saleDeadline}} tarihine kadar tapuda tamamlanmazsa satışa ilişkin taahhütler ve verilen ' +
        'satış yetkisi sona erer. Ortaklığın bu hâlde nasıl giderileceği üzerinde anlaşılmış değildir; her ' +
        'malikin ortaklığın giderilmesi davası açma hakkı saklıdır.',
      note:
        'Bu maddeyi silmeyin: üzerinde anlaşılan hususlarda dava açılamadığından (6325 md. 18/5), satış ' +
        'gerçekleşmezse dava yolunu bu madde açık tutar.',
    },
  ],
};
