import type { Capacity } from '../../../src/domain/capacity';
import { CAST, type CastId } from '../cast';
import type { SampleParty, TypeScenarios } from '../scenario';

const consumerAgainst = (trader: CastId, capacity: Capacity): SampleParty[] => [
  ['zeynep', 'applicant', 'tüketici'],
  [trader, 'respondent', capacity],
];

export const consumer: TypeScenarios = {
  parties: consumerAgainst('taslak', 'satıcı'),
  debtSubTopic: 'goodsRefund',
  subject: 'Satın alınan ısı pompasına ilişkin talepler',
  values: {
    purchaseDescription: 'Örnek marka, IP-16 model, 26-04471 seri numaralı ısı pompası',
    purchaseDate: '2026-04-18',
    purchaseRef: 'TSL2026000000418',
    pricePaid: 245_000,
    defectDescription: 'iki onarıma rağmen yinelenen kompresör arızası',
    suitCourt: 'İzmir 3. Tüketici Mahkemesi',
    mediatorFee: 18_000,
    admittedAmount: 245_000,
    reservedRights: 'arıza nedeniyle tesisatta oluşan zararın tazmini',
  },
  bySubTopic: {
    goodsRefund: {
      values: {
        refundGround: 'dönme',
        goodsRefundAmount: 245_000,
        goodsRefundDueDate: '2027-01-22',
        returnPlace: CAST.zeynep.address,
        goodsReturnDate: '2027-01-22',
        linkedCreditTerms:
          'bağlı kredinin yeniden hesaplanması için gereken belgeleri satıcı, 22.01.2027 tarihine kadar Örnek Bankasına gönderir',
      },
      byOption: { indirim: { goodsRefundAmount: 49_000 } },
    },
    goodsRepairReplace: {
      parties: [...consumerAgainst('taslak', 'satıcı'), ['ornek', 'respondent', 'ithalatçı']],
      values: {
        goodsRemedy: 'değişim',
        remedyDescription: 'bir adet Örnek marka IP-16 model ısı pompası',
        remedyPlace: CAST.zeynep.address,
        remedyDate: '2027-01-27',
        goodsValue: 279_000,
        guaranteeEndDate: '2029-01-27',
      },
      byOption: {
        onarım: { remedyDescription: 'kompresörün ve kontrol kartının yenileriyle değiştirilmesi' },
      },
    },
    defectiveVehicle: {
      subject: 'Yeni satın alınan otomobile ilişkin ayıp iddiası',
      values: {
        purchaseDescription: '2026 model Örnek marka Rota 1.5 otomobil',
        pricePaid: 1_840_000,
        mediatorFee: 90_000,
        vehiclePlate: '35 ÖRN 418',
        chassisNo: 'NM0ORNEK0T0000418',
        mileage: 8_450,
        defectDescription: 'üç onarıma rağmen süren otomatik şanzıman arızası',
        vehicleRemedy: 'dönme',
        vehicleAmount: 1_840_000,
        defectiveVehicleDueDate: '2027-01-29',
        vehicleRemedyDate: '2027-01-29',
        remedyPlace: CAST.taslak.address,
        vehicleValue: 2_050_000,
        vehicleNotary: 'İzmir 5. Noterliği',
        notaryDate: '2027-01-29',
      },
      byOption: {
        indirim: { vehicleAmount: 260_000 },
        onarım: { vehicleRemedyDetails: 'şanzımanın yenisiyle değiştirilmesi', vehicleAmount: 85_000 },
        değişim: {
          vehicleRemedyDetails: '2027 model, sıfır kilometre, aynı donanımda Örnek marka Rota 1.5 otomobil',
          vehicleAmount: 24_000,
        },
      },
    },
    defectiveService: {
      parties: consumerAgainst('taslak', 'sağlayıcı'),
      subject: 'Banyo ve mutfak tadilatına ilişkin ayıp iddiası',
      values: {
        purchaseDescription: 'banyo ve mutfak tadilatı',
        pricePaid: 520_000,
        serviceDefect: 'banyoda su yalıtımının yapılmaması ve mutfak zeminindeki seramiklerin kabarması',
        serviceRemedy: 'onarım',
        servicePlace: CAST.zeynep.address,
        serviceWorks: [
          { work: 'Banyo zeminine (7 m²) su yalıtımı yapılıp seramiğin yenilenmesi', lastDay: '2027-01-22' },
          { work: 'Mutfak zeminindeki 14 m² seramiğin yeniden döşenmesi', lastDay: '2027-01-29' },
        ],
        serviceItems: [{ claim: 'maddi tazminat', amount: 26_500 }],
        defectiveServiceDueDate: '2027-01-29',
      },
      byOption: {
        indirim: { serviceItems: [{ claim: 'bedel indirimi', amount: 240_000 }] },
        dönme: {
          serviceItems: [
            { claim: 'hizmet bedelinin iadesi', amount: 520_000 },
            { claim: 'maddi tazminat', amount: 26_500 },
          ],
        },
      },
    },
    housingSale: {
      parties: [...consumerAgainst('ornek', 'satıcı'), ['murat', 'applicant', 'tüketici']],
      subject: 'Ön ödemeli olarak satılan konutun süresinde teslim edilmemesi',
      values: {
        purchaseDescription: 'ön ödemeli konut satışı',
        purchaseDate: '2024-03-12',
        purchaseRef: 'İzmir 5. Noterliği, 04127 yevmiye',
        pricePaid: 4_200_000,
        mediatorFee: 150_000,
        housingProject: 'Örnek Bahçe Evleri',
        dwelling: { nature: 'mesken', areaM2: null, building: 'B', unit: '14', landShare: '12/960' },
        housingOutcome: 'teslim',
        isPrepaid: 'evet',
        dwellingDeliveryDate: '2027-03-31',
        dwellingCostBearer: 'ornek',
        dwellingWorks: [{ work: 'Balkon korkuluklarının takılması', lastDay: '2027-03-19' }],
        housingItems: [{ claim: 'geç teslim nedeniyle kira kaybı', amount: 270_000 }],
        housingSaleDueDate: '2027-03-31',
        consumerNotes: '15.02.2027 ve 15.03.2027 vadeli, her biri 150.000 TL bedelli iki senet',
        notesReturnDate: '2027-01-22',
      },
      byOption: { dönme: { housingItems: [{ claim: 'satış bedelinin iadesi', amount: 4_200_000 }] } },
    },
    consumerCredit: {
      parties: [
        ['banka', 'applicant', 'kredi veren'],
        ['zeynep', 'respondent', 'tüketici'],
      ],
      subject: 'İhtiyaç kredisinin hesabı',
      values: {
        purchaseDescription: 'ihtiyaç kredisi',
        purchaseRef: null,
        pricePaid: null,
        loanRef: '5520-2026-774 numaralı ihtiyaç kredisi',
        creditDemand: 'borç hesabı',
        creditFeeRefundDueDate: '2027-01-22',
        loanBalanceDate: '2026-12-31',
        loanItems: [
          { part: 'anapara', amount: 240_000 },
          { part: 'akdi faiz', amount: 21_600 },
          { part: 'vergi ve fon', amount: 6_480 },
        ],
        restructuringRate: 24,
        creditBalance: 286_800,
        consumerCreditPayer: 'zeynep',
        consumerCreditPayee: 'banka',
        consumerCreditDueDate: '2027-03-31',
      },
      withOptional: {
        refundedFees: [
          { fee: 'dosya masrafı', amount: 2_500 },
          { fee: 'sigorta primi', amount: 4_300 },
        ],
        creditBalance: 280_000,
      },
    },
    subscriptionContract: {
      parties: consumerAgainst('ornek', 'sağlayıcı'),
      subject: 'İki döneme ait faturadaki yurt dışı veri kullanım bedeli',
      values: {
        purchaseDescription: 'mobil internet aboneliği',
        purchaseRef: null,
        pricePaid: null,
        subscriberNo: '700418265',
        bills: [
          { period: 'Eylül 2026', billed: 168_400, corrected: 9_200 },
          { period: 'Ekim 2026', billed: 91_750, corrected: 5_400 },
        ],
        billBalance: 14_600,
        subscriptionContractPayer: 'zeynep',
        subscriptionContractPayee: 'ornek',
        subscriptionContractDueDate: '2027-01-29',
        serviceOutcome: 'fesih',
        serviceChangeDate: '2027-01-11',
        exitTerms:
          'tüketici, 3.000 TL değerindeki 88412 seri numaralı modemi 22.01.2027 tarihine kadar sağlayıcının bu belgede yazılı adresinde teslim eder',
      },
    },
    holidayContract: {
      parties: consumerAgainst('taslak', 'sağlayıcı'),
      subject: 'Tatil sözleşmesi için ödenen bedelin iadesi',
      values: {
        purchaseDescription: 'iki kişilik, 12–24 Temmuz 2026 tarihli Japonya turu',
        pricePaid: 290_000,
        holidayKind: 'paket tur',
        holidayOutcome: 'sona erme',
        holidayItems: [
          { claim: 'bedel iadesi', amount: 290_000 },
          { claim: 'boşa harcanan tatil zamanı tazminatı', amount: 10_000 },
        ],
        holidayContractDueDate: '2027-01-22',
      },
      withOptional: {
        purchaseDescription: 'Örnek Termal Tesislerinde her yıl iki haftalık tatil hakkı',
        holidayKind: 'devre mülk',
        substituteHoliday: [
          {
            content: 'Örnek Termal Otelde 07–14.06.2027 arasında iki kişilik yarım pansiyon konaklama',
            lastDay: '2027-06-14',
            value: 56_000,
          },
        ],
        duesStopDate: '2026-12-31',
        consumerNotes: '15.02.2027 ve 15.03.2027 vadeli, her biri 20.000 TL bedelli iki senet',
        notesReturnDate: '2027-01-22',
        timeshareUnit: { nature: 'mesken', areaM2: null, share: '15/365', building: 'C', unit: '8' },
        timesharePeriod: '1–15 Ağustos',
        timeshareTransferDate: '2027-02-26',
      },
    },
    consumerInsurance: {
      parties: consumerAgainst('sigorta', 'sigortacı'),
      subject: 'Kasko poliçesinden doğan alacak',
      values: {
        purchaseDescription: '35 ÖRN 418 plakalı otomobil için kasko sigortası',
        purchaseRef: null,
        pricePaid: 28_400,
        policyNo: '3100-2026-55210',
        policyDemand: 'tazminat',
        claimFileNo: '2026/41877',
        lossDate: '2026-10-11',
        lossEvent: 'park hâlindeki otomobilin üzerine istinat duvarının çökmesi',
        policyPayments: [
          { payer: 'sigorta', payee: 'zeynep', head: 'hasar tazminatı', iban: 'zeynep', amount: 275_000 },
          { payer: 'sigorta', payee: 'zeynep', head: 'işlemiş faiz', iban: 'zeynep', amount: 9_500 },
        ],
        consumerInsuranceDueDate: '2027-01-22',
        uncoveredRights: 'araçtaki değer kaybı',
        salvageTerms: 'değiştirilen hasarlı parçalar sigortacıda kalır',
      },
    },
  },
};
