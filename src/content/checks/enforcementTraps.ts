import { fieldMissing } from './fieldMissing';

export const INDEFINITE_DUTY = {
  id: 'C04',
  article: '6325 md. 18/3; İİK md. 24, 26, 32, 58',
  rule: 'Kimin, kime, neyi, ne zaman ve nerede ifa edeceği belli olmayan borç icra edilemez.',
  parts: { payer: 'borçlu', payee: 'alacaklı', amount: 'sıfırdan büyük bir tutar', dueDay: 'ödeme tarihi' },
  debtLacks: (debt: string, parts: string) => `${debt} için ${parts} belirlenmedi.`,
  paysItself: (debt: string) => `${debt} için aynı taraf hem borçlu hem alacaklı gösterilmiş.`,
  badIban: (label: string) => `“${label}” alanındaki IBAN geçerli değil.`,
  unidentifiedParcel: (label: string) => `“${label}” alanında il, ilçe, mahalle veya parsel eksik.`,
  noEviction: 'Tahliye maddesi belgeden çıkarılmış.',
  missing: fieldMissing,
};

export const ANNOTATION_FOR_LAND = {
  id: 'C08',
  article: '6325 md. 17/B-4',
  rule:
    'Taşınmazı devreden veya üzerinde sınırlı ayni hak kuran anlaşma, şerh alınmadıkça, avukatlar imzalasa da ' +
    'ilam niteliği kazanmaz ve tapuya tescil edilmez.',
  applies: 'Bu anlaşma için icra edilebilirlik şerhi zorunludur.',
};

export const ANNOTATION_FOR_DISPUTE = {
  id: 'C08',
  article: '6325 md. 18/4, 18/B-3',
  rule: 'Şerh alınmadıkça belge, avukatlar imzalasa da ilam niteliği kazanmaz.',
  applies: 'Bu uyuşmazlıkta icra edilebilirlik şerhi zorunludur.',
};

export const ANNOTATION_ADVISED = {
  id: 'C08',
  article: '6325 md. 18/2, 18/B-3',
  rule: 'İhtiyari dosyada da, şerhsiz belgenin avukatlar imzalasa bile ilam sayılmaması riski vardır.',
  applies: 'Bu uyuşmazlıkta icra edilebilirlik şerhi alınmasını önerin.',
};

export const UNSIGNED_PARTY = {
  id: 'C07',
  article: '6325 md. 18/1',
  rule: 'Belge, onu imzalamayan tarafı bağlamaz. İmzalayanları düzeltin veya bu tarafı maddelerden çıkarın.',
  named: (names: string) => `Maddelerde adı geçen ${names} belgeyi imzalamıyor.`,
};

export const CONFLICTING_SUB_TOPICS = {
  id: 'conflict',
  article: '6325 md. 18/3',
  rule: 'Ayrı sözleşme veya mallara ilişkin değillerse birini çıkarın; çelişen hükümler icra edilemez.',
  conflict: (first: string, second: string) => `“${first}” ile “${second}” birbiriyle çelişiyor.`,
};
