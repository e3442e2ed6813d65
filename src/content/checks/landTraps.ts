import type { OptionOf } from './checkedKeys';
import type { Limits } from './trap';

export const MISSING_OWNER = {
  id: 'C25',
  article: 'TMK md. 640, 689, 692, 702; 6325 md. 18/B-2',
  rule:
    'Paylaşma ve malın tamamı üzerindeki tasarruf bütün maliklerin katılmasını gerektirir. Güncel tapu kaydına ' +
    'bakın; ölen malikin yerine bütün mirasçıları taraf olmalıdır.',
  sharesNotWhole: (asset: string) => `Payların toplamı bir tam etmiyor: ${asset || 'adı yazılmamış mal'}.`,
  notAParty: 'Malik listesindeki bir satırda dosyanın taraflarından biri seçilmedi.',
  passed: 'Payların toplamı tam',
};

export const FARMLAND_PERMISSION = {
  id: 'C26',
  article: '5403 md. 8, 8/A, 8/B, 8/C',
  rule:
    'Tarım arazisinde ifraz, taksim ve pay devri Tarım ve Orman Bakanlığının iznine bağlıdır. Arazi, asgari ve ' +
    'yeter gelirli büyüklüğün altında bölünemez; paydaş sayısı artırılamaz.',
  applies: 'Taşınmaz tarım arazisi; işlem izne bağlıysa iznin alındığını doğrulayın.',
};

/** The smallest parcel of each class of farmland, in square metres (5403 md. 8/3). */
const SMALLEST_PARCEL_M2: Record<Exclude<OptionOf<'landClass'>, 'tarım dışı'>, number> = {
  mutlak: 20_000,
  marjinal: 20_000,
  'özel ürün': 20_000,
  dikili: 5_000,
  'örtü altı': 3_000,
};

/** It has no reassurance: the Ministry's own sizes can be larger, so passing proves nothing. */
export const FARMLAND_SIZE = {
  id: 'C26',
  article: '5403 md. 8/3',
  smallestM2: SMALLEST_PARCEL_M2,
  rule:
    'Tarım arazisi asgari büyüklüğün altında ifraz edilemez. Çay, fındık ve zeytin gibi bitkilerin yetiştiği ' +
    'yerlerde Bakanlığın uygun görüşüyle daha küçük parsel oluşturulabilir.',
  tooSmall: (areaM2: string) => `Yeni oluşan parsellerden en az biri ${areaM2} metrekareden küçük.`,
};

export const FARMING_PENALTY = {
  id: 'C27',
  article: '5488 md. 13/2-d',
  minPercent: 20,
  maxPercent: 50,
  rule:
    'Sözleşmeli üretimde ceza koşulu, kaçınılan ürünün sözleşme bedelinin yüzde yirmisi ile yüzde ellisi ' +
    'arasında olur; Et ve Süt Kurumuna üretim yapan için daha az olabilir. Bu aralığın sonradan yapılan ' +
    'anlaşmaya da uygulanması riski vardır.',
  outside: ({ least, most }: Limits) => `Ceza koşulu ${least} ile ${most} arasında değil.`,
  passed: 'Ceza koşulu kanundaki aralıkta',
};
