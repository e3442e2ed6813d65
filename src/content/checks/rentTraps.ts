import type { Limits } from './trap';

export const TENANT_PENALTY = {
  id: 'C14',
  article: 'TBK md. 339, 346',
  rule:
    'Konut ve çatılı işyeri kirasında kiracıya kira ve yan giderler dışında ödeme yüklenemez; geç ödemeye ' +
    'bağlanan ceza koşulu geçersizdir.',
  applies: 'Kiracının borcuna ceza koşulu bağlanmış.',
};

export const TENANT_ACCELERATION = {
  id: 'C14',
  article: 'TBK md. 339, 346',
  rule:
    'Konut ve çatılı işyeri kirasında sonraki kiraların muaccel olacağı kararlaştırılamaz. Birikmiş kiranın ' +
    'taksitleri için konan kaydın da geçersiz sayılması riski vardır.',
  applies: 'Kiracının borcuna muacceliyet kaydı konmuş.',
};

export const RENT_INCREASE = {
  id: 'C15',
  article: 'TBK md. 344/1',
  rule:
    'Konut ve çatılı işyeri kirasında artış, TÜFE’nin on iki aylık ortalamalara göre değişimini geçmemek ' +
    'koşuluyla geçerlidir.',
  outside: ({ most }: Limits) => `Yeni kira, TÜFE ortalamasına göre bulunan sınırı (${most}) aşıyor.`,
  passed: 'TÜFE ortalaması sınırı içinde',
};

/** Where a judge could go above the index. */
export const RENT_REDETERMINATION = {
  ...RENT_INCREASE,
  article: 'TBK md. 138, 344/3',
  afterMonths: 60,
  rule:
    'Beş yıldan sonra veya uyarlamada hâkim TÜFE sınırını aşabilir; aynı artışın, taraflar kararlaştırdığında ' +
    'geçerli sayılmaması riski vardır.',
};

export const TENANT_SECURITY = {
  id: 'C16',
  article: 'TBK md. 342',
  maxMonths: 3,
  rule:
    'Konut ve çatılı işyeri kirasında kiracının vereceği güvence üç aylık kirayı aşamaz. Bu sınırın, birikmiş ' +
    'borç için verilen teminata da uygulanması riski vardır.',
  outside: ({ most }: Limits) => `Teminat, üç aylık kirayı (${most}) aşıyor.`,
  passed: 'Üç aylık kira sınırı içinde',
};

export const FAMILY_HOME_LEASE = {
  id: 'C17',
  article: 'TBK md. 349; TMK md. 194',
  rule: 'Kiracı, eşinin açık rızası olmadıkça aile konutunun kira sözleşmesini sona erdiremez.',
  noConsent: 'Kiralanan aile konutu, ancak anlaşmada kiracının eşinin rızası yok.',
  unanswered: 'Kiralananın aile konutu olup olmadığı işaretlenmedi ve anlaşmada eşin rızası yok.',
};
