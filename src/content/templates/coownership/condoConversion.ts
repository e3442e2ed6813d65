import type { SubTopic } from '../template';
import { commonProperty } from './commonProperty';
import { OWNER_PAYMENT_COLUMNS } from './ownerColumns';
import { registrationClause } from './registrationClause';

export const condoConversion: SubTopic = {
  key: 'condoConversion',
  name: 'Kat mülkiyeti kurularak paylaşma',
  shortName: 'Kat mülkiyeti kurulması',
  base: commonProperty,
  claims: ['ortaklığın kat mülkiyeti kurularak giderilmesi'],
  articles: 'KMK 7, 10, 12; 6325 md. 17/B, 18/B',
  conflicts: ['partitionInKind', 'privateSale', 'auctionSale', 'useArrangement'],
  placeholders: {
    buildingDocuments: {
      kind: 'items',
      label: 'Yapının belgeleri',
      columns: [
        {
          key: 'document',
          label: 'Belge',
          kind: 'text',
          options: [
            'onaylı mimari proje',
            'yapı kullanma izin belgesi',
            'maliklerce imzalanmış yönetim planı',
          ],
        },
        { key: 'date', label: 'Tarihi', kind: 'date' },
        { key: 'number', label: 'Sayısı', kind: 'text', optional: true },
      ],
    },
    units: {
      kind: 'items',
      label: 'Bağımsız bölümler ve malikleri',
      hint: 'Projedeki bütün bağımsız bölümleri yazın; arsa paylarının toplamı 1 olmalıdır.',
      columns: [
        { key: 'asset', label: 'Bağımsız bölüm', kind: 'text' },
        { key: 'share', label: 'Arsa payı', kind: 'share' },
        { key: 'party', label: 'Maliki', kind: 'party' },
      ],
    },
    unitPayments: {
      kind: 'items',
      label: 'Bağımsız bölümlerin değer farkları',
      columns: OWNER_PAYMENT_COLUMNS,
    },
  },
  clauses: [
    {
      key: 'building',
      title: 'Kat mülkiyetine geçiş',
      text:
        'Malikler, ortak ' +
        '{{commonParcels|taşınmazdaki tamamlanmış yapı|taşınmazlardaki tamamlanmış yapılar}} üzerinde 634 ' +
        'sayılı Kat Mülkiyeti Kanunu’na göre kat mülkiyeti kurarak ortaklığı gidermek konusunda ' +
        'oybirliğiyle anlaşmıştır. Kat mülkiyeti şu belgelere göre kurulur:\n' +
        '{{buildingDocuments}}',
      note:
        'Tescil için onaylı mimari proje, yapı kullanma izin belgesi ve bütün maliklerin imzaladığı ' +
        'yönetim planı gerekir (KMK 12).',
    },
    {
      key: 'units',
      title: 'Bağımsız bölümlerin özgülenmesi ve tescile rıza',
      text:
        'Bağımsız bölümler, projedeki eklentileri ve aşağıdaki arsa paylarıyla birlikte, karşılarında adı ' +
        'yazılı maliklere özgülenmiştir:\n' +
        '{{units}}\n' +
        'Maliklerin her biri, {{commonParcels|taşınmazın|taşınmazların}} kat mülkiyetine çevrilmesini ve ' +
        'her bağımsız bölümün tablodaki maliki adına kat mülkiyeti kütüğüne tescilini kabul eder. Birden ' +
        'çok kişiye özgülenen bölüm bunlar adına eşit paylarla tescil edilir. Ortak yerler, arsa payları ' +
        'oranında bütün kat maliklerine ait olur.',
      conveysLand: true,
    },
    {
      key: 'equalisation',
      title: 'Bağımsız bölümler arasındaki değer farkı',
      text:
        'Payından daha değerli bağımsız bölüm aldığı için aşağıda borçlu olarak gösterilen ' +
        '{{unitPayments|malik|her malik}}, kendi satırındaki farkı o satırdaki alacaklıya, ' +
        '{{condoConversionTerms}} ödemeyi kabul ve taahhüt eder:\n' +
        '{{unitPayments}}\n' +
        'Bu ödeme arsa paylarını değiştirmez.',
      optional: true,
      pay: { debt: 'bağımsız bölüm değer farkı', amounts: ['unitPayments'] },
    },
    registrationClause,
  ],
};
