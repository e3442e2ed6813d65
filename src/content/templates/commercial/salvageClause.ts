import type { ClauseTemplate } from '../template';

/** Carriage and both insurance sub-topics offer it. `carriage` declares its placeholder. */
export const salvageClause: ClauseTemplate = {
  key: 'salvage',
  title: 'Hasarlı mal (sovtaj)',
  optional: true,
  subject: 'salvage',
  text:
    'Hasarlı malın kimde kalacağı konusunda şu kararlaştırılmıştır: {{salvageTerms}}. Hasarlı malın değeri ' +
    'tazminat belirlenirken gözetilmiştir; bu nedenle ayrıca kesinti yapılamaz ve ödeme istenemez.',
  note:
    'Hasarlı mal el değiştirecekse teslim yerini, gününü ve malın değerini de yazın. Tescilli bir araç ' +
    'ancak noterde devredilir (KTK 20).',
};
