import type { ClauseSet } from '../template';

/**
 * The base of the condominium and neighbour sub-topics. Neither party has a default: both sides often have one
 * capacity, and a manager may be on either.
 */
export const neighbouring: ClauseSet = {
  key: 'neighbouring',
  placeholders: {
    affectedParty: {
      kind: 'party',
      label: 'Hak sahibi taraf',
      hint: 'Aidatı isteyen, zarara uğrayan veya yararına irtifak kurulacak taraf.',
    },
    responsibleParty: {
      kind: 'party',
      label: 'Yükümlü taraf',
      hint: 'Aidatı ödeyecek, zararı giderecek veya irtifaka katlanacak taraf.',
    },
    affectedProperty: {
      kind: 'parcel',
      label: 'Hak sahibi tarafın taşınmazı',
      hint: 'Taraf yöneticiyse anataşınmazı yazın.',
    },
    responsibleProperty: {
      kind: 'parcel',
      label: 'Yükümlü tarafın taşınmazı',
      hint: 'Kat mülkiyetinde bağımsız bölüm numarasını da yazın.',
    },
  },
  clauses: [
    {
      key: 'properties',
      title: 'Uyuşmazlığa konu taşınmazlar',
      text:
        'Uyuşmazlık, {{affectedParty.titled}} yönünden {{affectedProperty}} taşınmaza; ' +
        '{{responsibleParty.titled}} yönünden {{responsibleProperty}} taşınmaza ilişkindir.',
      note:
        'Kimin malik, kimin oturan veya yönetici olduğu taraf bilgilerindeki sıfattan yazılır. Taşınmazda ' +
        'değişiklik veya tescil gerekiyorsa bütün malikleri belgeye taraf olmalıdır.',
    },
  ],
};
