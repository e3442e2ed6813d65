import type { SampleParty, TypeScenarios } from '../scenario';

const HOUSE = '123 ada 4 parsel';
const SHOP = '208 ada 11 parsel';

const halves = (asset: string) => [
  { asset, party: 'kemal', share: '1/2' },
  { asset, party: 'elif', share: '1/2' },
];
const kemalPaysElif = (amount: number) => [{ payer: 'kemal', payee: 'elif', iban: 'elif', amount }];

const HEIRS: SampleParty[] = [
  ['kemal', 'applicant', 'mirasçı'],
  ['elif', 'respondent', 'mirasçı'],
];
const INHERITED = {
  ownershipForm: 'elbirliği mülkiyeti',
  heirshipCertificate: 'Urla 1. Noterliğinin 06.04.2026 tarihli ve 2140 yevmiye numaralı mirasçılık belgesi',
};

export const coownership: TypeScenarios = {
  parties: [
    ['kemal', 'applicant', 'paydaş'],
    ['elif', 'respondent', 'paydaş'],
  ],
  subject: 'Urla’daki taşınmaz üzerindeki ortaklığın giderilmesi',
  debtSubTopic: 'occupationAccounts',
  values: {
    commonParcels: { nature: 'bahçeli kargir ev' },
    ownershipForm: 'paylı mülkiyet',
    owners: halves(HOUSE),
    encumbrances: 'kayıtlarda herhangi bir takyidat yoktur',
    transferCosts: 'malikler payları oranında öder',
    landClass: 'tarım dışı',
    registrationApplicant: 'kemal',
    registrationDate: '2027-03-15',
    handoverDate: '2027-03-31',
    occupier: 'kemal',
    proceedsShares: [
      { party: 'kemal', share: '1/2', iban: 'kemal' },
      { party: 'elif', share: '1/2', iban: 'elif' },
    ],
  },
  bySubTopic: {
    partitionInKind: {
      values: {
        commonParcels: [{ areaM2: 450 }, { parcel: '5', areaM2: 400 }],
        owners: [...halves(HOUSE), ...halves('123 ada 5 parsel')],
        lots: [
          { asset: HOUSE, origin: 'mevcut parsel', area: 450, party: 'kemal', value: 4_250_000 },
          { asset: '123 ada 5 parsel', origin: 'mevcut parsel', area: 400, party: 'elif', value: 4_250_000 },
        ],
      },
      withOptional: {
        commonParcels: { areaM2: 850 },
        owners: halves(HOUSE),
        lots: [
          {
            asset: 'Plandaki (A) parseli',
            origin: 'yeni parsel',
            area: 450,
            party: 'kemal',
            value: 4_500_000,
          },
          {
            asset: 'Plandaki (B) parseli',
            origin: 'yeni parsel',
            area: 400,
            party: 'elif',
            value: 4_000_000,
          },
        ],
        surveyPlanRef: 'Örnek Lisanslı Harita Bürosunun 16.11.2026 tarihli ve 274 sayılı planı',
        approvals: 'Urla Belediye Encümeninin 15.12.2026 tarihli ve 612 sayılı kararı',
        lotPayments: kemalPaysElif(250_000),
        partitionInKindDueDate: '2027-01-29',
      },
    },
    shareBuyout: {
      parties: [
        ['kemal', 'applicant', 'paydaş'],
        ['elif', 'respondent', 'paydaş'],
        ['hasan', 'respondent', 'paydaş'],
      ],
      values: {
        owners: [
          { asset: HOUSE, party: 'kemal', share: '1/2' },
          { asset: HOUSE, party: 'elif', share: '1/3' },
          { asset: HOUSE, party: 'hasan', share: '1/6' },
        ],
        shareTransfers: [
          { asset: HOUSE, from: 'elif', to: 'kemal', share: '1/3', resultingShare: '1/1' },
          { asset: HOUSE, from: 'hasan', to: 'kemal', share: '1/6', resultingShare: '1/1' },
        ],
        buyoutPayments: [
          ...kemalPaysElif(3_000_000),
          { payer: 'kemal', payee: 'hasan', iban: 'hasan', amount: 1_500_000 },
        ],
        shareBuyoutDueDate: '2027-01-22',
      },
    },
    privateSale: {
      values: {
        minimumPrice: 9_000_000,
        saleDeadline: '2027-06-30',
        saleConductor: 'elif',
        proxyDate: '2027-01-22',
      },
    },
    auctionSale: { values: { auctionApplicant: 'kemal', auctionRequestDate: '2027-03-01' } },
    condoConversion: {
      values: {
        commonParcels: { nature: 'iki katlı kargir bina' },
        buildingDocuments: [
          { document: 'onaylı mimari proje', date: '2018-04-12', number: '2018/146' },
          { document: 'yapı kullanma izin belgesi', date: '2020-02-18', number: '2020/37' },
          { document: 'maliklerce imzalanmış yönetim planı', date: '2027-01-07' },
        ],
        units: [
          { asset: 'Zemin kat, 1 numaralı mesken', share: '11/20', party: 'kemal' },
          { asset: 'Birinci kat, 2 numaralı mesken', share: '9/20', party: 'elif' },
        ],
        unitPayments: kemalPaysElif(600_000),
        condoConversionDueDate: '2027-01-29',
      },
    },
    estatePartition: {
      parties: HEIRS,
      subject: 'Nuri Misal’in mirasının paylaşılması',
      values: {
        ...INHERITED,
        commonParcels: [
          { nature: 'bahçeli kargir ev' },
          { block: '208', parcel: '11', nature: 'dükkân', areaM2: 85 },
        ],
        owners: halves('Nuri Misal’in terekesi'),
        deceasedName: 'Nuri Misal',
        deathDate: '2026-03-18',
        estateScope: 'tamamı',
        estateAssets: [
          { asset: HOUSE, value: 9_000_000, party: 'kemal' },
          { asset: SHOP, value: 8_200_000, party: 'elif' },
        ],
        laterAssets: 'her mirasçı miras payı oranında hak sahibi olur',
      },
      withOptional: {
        estateDebts: [{ debt: 'Örnek Bankası ihtiyaç kredisi', party: 'kemal', amount: 120_000 }],
        heirPayments: kemalPaysElif(340_000),
        estatePartitionDueDate: '2027-01-29',
      },
    },
    conversionToShares: { parties: HEIRS, values: INHERITED },
    movablesPartition: {
      parties: HEIRS,
      subject: 'Miras kalan aracın, eşyanın ve paranın paylaşılması',
      values: {
        ...INHERITED,
        commonParcels: null,
        owners: halves('Nuri Misal’in terekesindeki taşınırlar'),
        movables: [
          { asset: '35 ÖRN 112 plakalı 2019 model otomobil', value: 900_000, from: 'elif', to: 'kemal' },
          { asset: '44120 seri numaralı duvar piyanosu', value: 140_000, from: 'kemal', to: 'elif' },
        ],
        movablesPlace: 'Örnek Mah. Çınar Cad. No: 31, Urla/İzmir',
        movablesDate: '2027-01-29',
        notaryDate: '2027-01-29',
        bankShares: [
          { account: 'Örnek Bankası Urla Şubesi, 410022', party: 'kemal', share: '1/2' },
          { account: 'Örnek Bankası Urla Şubesi, 410022', party: 'elif', share: '1/2' },
        ],
        movablesPayments: kemalPaysElif(380_000),
        movablesPartitionDueDate: '2027-01-29',
      },
    },
    useArrangement: {
      values: {
        useAllocation: [
          { party: 'kemal', use: 'Evin zemin katı ve ön bahçe' },
          { party: 'elif', use: 'Evin üst katı ve arka bahçe' },
        ],
        propertyManager: 'elif',
        incomeCostRule:
          'her malik kullandığı yerin gelirini alır ve giderini öder, diğer giderlere payı oranında katılır',
        noPartitionUntil: '2031-12-31',
      },
    },
    occupationAccounts: {
      subject: 'Urla’daki ortak evin bir paydaş tarafından tek başına kullanılması',
      values: {
        occupationItems: [
          { party: 'kemal', period: '01.07.2025–31.12.2025', amount: 60_000 },
          { party: 'kemal', period: '01.01.2026–31.01.2027', amount: 169_000 },
        ],
        accountPayments: kemalPaysElif(229_000),
        occupationAccountsDueDate: '2027-01-29',
      },
      withOptional: {
        outlayItems: [{ party: 'kemal', outlay: '2026 yılındaki çatı onarımı', amount: 45_000 }],
        accountPayments: kemalPaysElif(184_000),
        monthlyUseFee: 16_000,
        rentDay: 5,
        rentIban: 'elif',
      },
    },
  },
};
