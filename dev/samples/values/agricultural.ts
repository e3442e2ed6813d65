import type { TypeScenarios } from '../scenario';

const FIELD = { district: 'Torbalı', block: '140', parcel: '12', nature: 'tarla', areaM2: 48_000 };
const FIELD_NAME = '140 ada 12 parsel';
const SECOND_FIELD_NAME = '140 ada 13 parsel';

const HEIRS = ['kemal', 'elif', 'zeynep'];
const heirsOf = (asset: string) => HEIRS.map((party) => ({ asset, party, share: '1/3' }));
const lot = (asset: string, party: string) => ({
  asset,
  origin: 'mevcut parsel',
  area: 48_000,
  party,
  value: 14_400_000,
});
const thirdOfAField = (payer: string, payee: string) => ({ payer, payee, iban: payee, amount: 4_800_000 });

export const agricultural: TypeScenarios = {
  parties: [
    ['hasan', 'applicant', 'üretici'],
    ['ornek', 'respondent', 'alıcı'],
  ],
  debtSubTopic: 'producePayment',
  values: {
    contractDate: '2026-03-02',
    productionContractNo: '35-2026-0418',
    product: 'sanayilik domates',
    season: '2026',
    productionSite: 'İzmir ili, Torbalı ilçesi, Örnek Mahallesi, 140 ada 12 parsel',
    contractQuantity: '400.000 kg',
    unitPrice: 5.5,
  },
  bySubTopic: {
    producePayment: {
      subject: 'Eylül 2026’da teslim edilen domatesin ödenmeyen bedeli',
      values: {
        deliveriesMade: [
          { date: '2026-09-02', receipt: 'KF-1182', quantity: '22.000 kg', amount: 121_000 },
          { date: '2026-09-09', receipt: 'KF-1240', quantity: '20.000 kg', amount: 110_000 },
        ],
        produceBalance: 231_000,
        producePaymentDueDate: '2027-01-29',
      },
      withOptional: {
        produceDeductions: [
          { reason: 'nakit avans', amount: 40_000 },
          { reason: 'gelir vergisi stopajı', amount: 4_620 },
        ],
        produceBalance: 186_380,
      },
    },
    produceDelivery: {
      subject: 'Depoda bekleyen sözleşmeli patatesin teslimi',
      values: {
        product: 'sanayilik patates',
        contractQuantity: '150.000 kg',
        unitPrice: 12,
        deliverySchedule: [
          {
            grade: 'Birinci sınıf',
            quantity: '25.000 kg',
            place: 'Üretim yerindeki depo',
            date: '2027-01-18',
            value: 300_000,
          },
          {
            grade: 'Birinci sınıf',
            quantity: '15.000 kg',
            place: 'Üretim yerindeki depo',
            date: '2027-01-25',
            value: 180_000,
          },
        ],
        logisticsTerms: 'hasat ve ambalaj üreticiye, taşıma ve tartı alıcıya aittir',
        deliveryPrice: 480_000,
        produceDeliveryDueDate: '2027-02-05',
      },
    },
    qualityPrice: {
      subject: 'Bir domates partisinin bedelinden yapılan kalite ve fire kesintisi',
      values: {
        lotDescription: '24.08.2026 tarihinde teslim edilen 50.000 kg ürün, ikinci sınıf',
        analysisRef: 'Örnek Gıda Laboratuvarının 25.08.2026 tarihli ve 907 sayılı raporu',
        wastageRate: 6,
        acceptedQuantity: '47.000 kg',
        revisedUnitPrice: 5,
        qualityDifference: 35_000,
        qualityPricePayer: 'ornek',
        qualityPricePayee: 'hasan',
        qualityPriceDueDate: '2027-01-29',
        rejectRemover: 'ornek',
        rejectRemovalDate: '2027-01-15',
      },
    },
    refusalPenalty: {
      subject: 'Sözleşmeli ürünün bir kısmının alınmaması',
      values: {
        refusedQuantity: '100.000 kg',
        refusedValue: 550_000,
        refusalPenaltyAmount: 165_000,
        refusalPenaltyPayer: 'ornek',
        refusalPenaltyPayee: 'hasan',
        refusalPenaltyDueDate: '2027-01-29',
        excessLoss: 'dahil',
      },
    },
    advancesInputs: {
      parties: [
        ['ornek', 'applicant', 'alıcı'],
        ['hasan', 'respondent', 'üretici'],
      ],
      subject: '2026 üretim döneminde verilen avansların hesabı',
      values: {
        advances: [
          { advance: 'fide', date: '2026-04-06', amount: 144_000 },
          { advance: 'nakit avans', date: '2026-05-11', amount: 80_000 },
        ],
        advanceBalance: 224_000,
        advancesInputsPayer: 'hasan',
        advancesInputsPayee: 'ornek',
        advancesInputsDueDate: '2027-02-26',
      },
      withOptional: {
        advanceCredits: [
          { reason: 'teslim edilen ürünün bedeli', amount: 121_000 },
          { reason: 'ayıplı girdiden doğan zarar', amount: 30_000 },
        ],
        advanceBalance: 73_000,
        inputReturns: [{ asset: '400 adet plastik hasat kasası', value: 48_000, date: '2027-01-22' }],
      },
    },
    cropLoss: {
      subject: 'Dolu sebebiyle teslim edilemeyen sözleşmeli ürün',
      values: {
        lossEvent: 'dolu yağışı',
        lossDate: '2026-06-14',
        lossRate: 60,
        lossReport: 'sigorta eksperinin 22.06.2026 tarihli ve 5531 sayılı hasar raporu',
        remainingDuty: 'teslim edilecek ürün kalmamıştır',
        policyNo: '2026-771204',
        insuranceShares: [
          { party: 'hasan', share: '4/5' },
          { party: 'ornek', share: '1/5' },
        ],
        advanceRefund: 48_000,
        cropLossDueDate: '2027-02-26',
      },
    },
    farmLease: {
      parties: [
        ['elif', 'applicant', 'kiraya veren'],
        ['hasan', 'respondent', 'ortakçı'],
      ],
      subject: 'Torbalı’daki tarlanın ürün payı ve geri verilmesi',
      values: {
        leasedLand: FIELD,
        leaseStartDate: '2022-10-01',
        farmRentTerms: 'her hasatta ürünün üçte biri',
        farmArrears: [
          { year: '2025', amount: 85_000 },
          { year: '2026', amount: 110_000 },
        ],
        farmLeaseDueDate: '2027-02-26',
        landReturnDate: '2027-07-30',
        farmEquipment: [{ asset: '15 kW dalgıç pompa', value: 65_000 }],
        standingCropTerms:
          'ekili buğdayı 16.07.2027 tarihine kadar ortakçı kaldırır, giderleri karşılığında ürünün tamamı ona kalır',
      },
    },
    farmlandSuccession: {
      parties: [
        ['kemal', 'applicant', 'mirasçı'],
        ['elif', 'respondent', 'mirasçı'],
        ['zeynep', 'respondent', 'mirasçı'],
      ],
      subject: 'Nuri Misal’den miras kalan tarlanın devri',
      values: {
        deceasedName: 'Nuri Misal',
        deathDate: '2026-03-18',
        commonParcels: FIELD,
        landClass: 'mutlak',
        owners: heirsOf(FIELD_NAME),
        heirshipCertificate: 'Torbalı 2. Noterliğinin 06.04.2026 tarihli ve 2140 yevmiye numaralı belgesi',
        successionRoute: 'bir mirasçı',
        lots: [lot(FIELD_NAME, 'kemal')],
        heirPayments: [thirdOfAField('kemal', 'elif'), thirdOfAField('kemal', 'zeynep')],
        farmlandSuccessionDueDate: '2027-01-29',
        approvals: 'Torbalı İlçe Tarım ve Orman Müdürlüğünün 21.12.2026 tarihli ve 8841 sayılı yazısı',
        handoverDate: '2027-03-01',
      },
      byOption: {
        'birden fazla mirasçı': {
          commonParcels: [FIELD, { ...FIELD, parcel: '13' }],
          owners: [...heirsOf(FIELD_NAME), ...heirsOf(SECOND_FIELD_NAME)],
          lots: [lot(FIELD_NAME, 'kemal'), lot(SECOND_FIELD_NAME, 'elif')],
          heirPayments: [thirdOfAField('kemal', 'zeynep'), thirdOfAField('elif', 'zeynep')],
        },
        'üçüncü kişi': {
          lots: [lot(FIELD_NAME, 'hasan')],
          heirPayments: HEIRS.map((heir) => thirdOfAField('hasan', heir)),
        },
      },
      joinedBy: { 'üçüncü kişi': [['hasan', 'signer', null]] },
    },
  },
};
