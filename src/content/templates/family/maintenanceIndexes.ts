/** Each stands before "oranında". */
export const MAINTENANCE_INDEXES = [
  'TÜFE’nin on iki aylık ortalamalara göre değişimi',
  'TÜFE’nin bir önceki yılın aynı ayına göre değişimi',
  'Yİ-ÜFE’nin on iki aylık ortalamalara göre değişimi',
  'Yİ-ÜFE’nin bir önceki yılın aynı ayına göre değişimi',
];
