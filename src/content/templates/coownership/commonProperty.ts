import type { ClauseSet } from '../template';
import { SHARE_COLUMNS } from './ownerColumns';

/** The base of every sub-topic between co-owners. "Malik" covers a paydaş, an heir and a joint owner alike. */
export const commonProperty: ClauseSet = {
  key: 'commonProperty',
  placeholders: {
    commonParcels: {
      kind: 'parcel',
      several: true,
      label: 'Ortak taşınmazlar',
      hint: 'Güncel tapu kaydından yazın. Yalnız taşınır paylaşılıyorsa boş bırakın.',
    },
    ownershipForm: {
      kind: 'choice',
      label: 'Birlikte mülkiyetin türü',
      options: ['paylı mülkiyet', 'elbirliği mülkiyeti'],
    },
    owners: {
      kind: 'items',
      label: 'Malikler ve payları',
      hint: 'Bir malı her satırda aynı adla yazın. Elbirliği mülkiyetinde miras payını girin.',
      columns: SHARE_COLUMNS,
    },
    heirshipCertificate: {
      kind: 'text',
      label: 'Mirasçılık belgesi',
      hint: 'Veren mahkemeyi veya noteri, belgenin tarihini ve sayısını yazın.',
    },
    encumbrances: {
      kind: 'text',
      label: 'Kayıtlardaki ipotek, haciz ve intifalar',
      options: ['kayıtlarda herhangi bir takyidat yoktur'],
    },
    transferCosts: {
      kind: 'text',
      label: 'Harç, vergi ve ölçüm giderleri',
      options: ['malikler payları oranında öder', 'her malik kendi edindiği malın giderini öder'],
    },
    landClass: {
      kind: 'choice',
      label: 'Arazinin tarımsal sınıfı',
      hint: 'Arsa, bina ve taşınırlar için “tarım dışı” seçin.',
      options: ['tarım dışı', 'mutlak', 'marjinal', 'özel ürün', 'dikili', 'örtü altı'],
    },
    approvals: {
      kind: 'text',
      label: 'Alınan izin ve onaylar',
      hint: 'Kararı veren kurumu, kararın tarihini ve sayısını yazın.',
    },
    handoverDate: { kind: 'date', label: 'Boşaltma ve teslim tarihi' },
    occupier: { kind: 'party', label: 'Ortak malı kullanan malik' },
    registrationApplicant: { kind: 'party', label: 'Tapuya başvuracak taraf' },
    registrationDate: { kind: 'date', label: 'Tapuya başvurunun son günü' },
    proceedsShares: {
      kind: 'items',
      label: 'Satış bedelindeki paylar',
      columns: [
        { key: 'party', label: 'Malik', kind: 'party' },
        { key: 'share', label: 'Net bedeldeki payı', kind: 'share', heldBy: 'party' },
        { key: 'iban', label: 'Hesabı', kind: 'iban' },
      ],
    },
  },
  clauses: [
    {
      key: 'property',
      title: 'Ortak malvarlığı',
      text:
        'Bu anlaşmanın konusu, {{ownershipForm}} hükümlerine tabi olan ortak malvarlığıdır.[[ Anlaşmaya konu ' +
        '{{commonParcels|taşınmazın|taşınmazların}} tapu bilgileri şöyledir:\n{{commonParcels}}]]',
      asks: ['landClass'],
    },
    {
      key: 'owners',
      title: 'Malikler ve payları',
      text:
        'Ortak malvarlığının malikleri ve bu anlaşmadan önceki payları şöyledir:\n' +
        '{{owners}}\n' +
        'Taraflar, bu tabloda adı yazılı olanlardan başka malik bulunmadığını beyan eder.[[ Mirasçılık ' +
        'sıfatı ve miras payları şu belgeye dayanır: {{heirshipCertificate}}.]]',
    },
    {
      key: 'encumbrances',
      title: 'Kayıtlardaki takyidat',
      text:
        'Ortak malvarlığı üzerindeki rehin, haciz, intifa hakkı ve diğer takyidatın bu belgenin ' +
        'tarihindeki durumu şöyledir: {{encumbrances}}. Bu anlaşma, ona taraf olmayan kişilerin haklarını ' +
        'etkilemez.',
      note: 'İntifa hakkı sahibi varsa onu da belgeye taraf yapın.',
    },
    {
      key: 'transferCosts',
      title: 'Harç, vergi ve ölçüm giderleri',
      text:
        'Ortak malvarlığı hakkında bu belge uyarınca yapılacak işlemlerin harç, vergi, noter ve ölçüm ' +
        'giderleri taraflar arasında şöyle paylaşılır: {{transferCosts}}.',
    },
  ],
};
