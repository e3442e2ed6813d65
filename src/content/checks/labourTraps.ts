import { fieldMissing } from './fieldMissing';
import type { Limits } from './trap';

export const REINSTATEMENT_TERMS = {
  id: 'C18',
  article: '4857 md. 21/7',
  rule:
    'İşe başlatma tarihi ile boşta geçen süre ücretinin ve işe başlatmama tazminatının parasal miktarı ' +
    'belirlenmezse anlaşma sağlanamamış sayılır ve son tutanak buna göre düzenlenir.',
  missing: fieldMissing,
};

export const REINSTATEMENT_COMPENSATION = {
  id: 'C19',
  article: '4857 md. 21/1, 21/3, 21/8',
  minMonths: 4,
  maxMonths: 8,
  rule:
    'Dört ile sekiz aylık ücret arasındaki işe başlatmama tazminatı ve en çok dört aylık boşta geçen süre ücreti ' +
    'sözleşmeyle değiştirilemez. Bu sınırların arabuluculukta belirlenen tutara da uygulanması riski vardır.',
  outside: ({ least, most }: Limits) => `İşe başlatmama tazminatı ${least} ile ${most} arasında değil.`,
  passed: 'Dört ile sekiz aylık ücret arasında',
};

export const EMPLOYEE_RELEASE = {
  id: 'C20',
  article: 'TBK md. 420/2',
  waitingMonths: 1,
  rule:
    'İşçinin ibrası, sözleşme sona erdikten en az bir ay sonra verilmeli, her alacağın türünü ve tutarını ' +
    'göstermeli; ödeme eksiksiz ve bankadan yapılmalıdır. Aksi hâlde arabuluculukta verilen ibranın da hükümsüz ' +
    'sayılması riski vardır.',
  noEndDate: 'İbra var, ancak iş sözleşmesinin sona erme tarihi girilmedi.',
  tooEarly: (earliest: string) =>
    `Sözleşmenin sona ermesinden sonraki bir aylık süre ${earliest} tarihinde doluyor.`,
  noAmount: 'İbra edilen alacaklardan en az birinin tutarı yazılmadı.',
  noIban: 'İbra var, ancak işçiye yapılacak ödeme için IBAN girilmedi.',
  passed: 'Bir aylık süre dolmuş; tutarlar ve hesap yazılı',
};

export const EMPLOYEE_PENALTY = {
  id: 'C20',
  article: 'TBK md. 420/1',
  rule:
    'Hizmet sözleşmesine yalnız işçi aleyhine konan ceza koşulu geçersizdir. Arabuluculukta kararlaştırılan ' +
    'cezanın da geçersiz sayılması riski vardır.',
  applies: 'Ceza koşulu yalnız işçinin borcuna bağlanmış.',
};
