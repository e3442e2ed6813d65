import type { TypeScenarios } from '../scenario';

const FLAT = {
  district: 'Bornova',
  block: '2140',
  parcel: '7',
  nature: 'mesken',
  areaM2: null,
  unit: '5',
  landShare: '1/12',
  share: '1/1',
};
const FLAT_IN_SHORT = 'Bornova, 2140 ada, 7 parseldeki 5 numaralı daire';
const LAWYERS_OFFICE = 'Örnek Mah. Adliye Cad. No: 9/2, Bayraklı/İzmir';

/** A couple who married in 2012 and whose divorce became final in 2026. */
export const family: TypeScenarios = {
  parties: [
    ['zeynep', 'applicant', 'eski eş'],
    ['kemal', 'respondent', 'eski eş'],
  ],
  debtSubTopic: 'divorceDamages',
  values: {
    relationship: 'boşanmış',
    violenceAlleged: 'hayır',
    marriageDate: '2012-06-16',
    divorceJudgment: 'İzmir 7. Aile Mahkemesi, E. 2025/214, K. 2026/301',
    divorceFinalDate: '2026-05-20',
    suitCourt: 'İzmir 2. Aile Mahkemesi',
    reservedRights: 'mal rejiminin tasfiyesinden doğan alacaklar',
  },
  bySubTopic: {
    propertyRegime: {
      subject: 'Edinilmiş mallara katılma rejiminin tasfiyesi',
      values: {
        regimeName: 'edinilmiş mallara katılma',
        regimeEndGround: 'boşanma',
        regimeEndDate: '2025-03-10',
        maritalAssets: [
          { asset: FLAT_IN_SHORT, value: 6_000_000, party: 'kemal' },
          { asset: 'Konut kredisinin kalan borcu', value: 400_000, party: 'kemal' },
          { asset: 'Örnek Bankası’ndaki vadeli mevduat', value: 600_000, party: 'zeynep' },
        ],
        participationAmount: 2_500_000,
        propertyRegimeDueDate: '2027-04-30',
        parcelInLieu: { share: '1/1' },
        assetInLieu:
          '35 ÖRN 350 plakalı, 2021 model, ÖRN00000000000350 şasi numaralı otomobil (900.000,00 TL)',
        inLieuDate: '2027-03-31',
      },
      withOptional: { participationAmount: 300_000 },
    },
    contributionClaim: {
      subject: 'Konutun alımına yapılan katkıdan doğan değer artış payı',
      values: {
        contributedAsset: FLAT_IN_SHORT,
        contributionDescription: 'Mayıs 2016’da peşinatın, miras kalan parayla ödenmesi',
        assetValue: 6_000_000,
        contributionRatio: 20,
        contributionAmount: 1_200_000,
        contributionClaimDueDate: '2027-04-30',
      },
    },
    jewellery: {
      subject: 'Düğünde takılan ziynet eşyasının iadesi',
      values: {
        jewelleryItems: [
          { kind: 'burma bilezik', carat: 22, grams: 20, number: 4, value: 560_000 },
          { kind: 'çeyrek altın', carat: 22, grams: 1.75, number: 12, value: 147_000 },
        ],
        jewelleryMode: 'aynen',
        jewelleryHolder: 'kemal',
        jewelleryOwner: 'zeynep',
        jewelleryPlace: LAWYERS_OFFICE,
        jewelleryDate: '2027-01-22',
        jewelleryAmount: 707_000,
        jewelleryDueDate: '2027-01-29',
      },
    },
    householdGoods: {
      parties: [
        ['zeynep', 'applicant', 'eş'],
        ['kemal', 'respondent', 'eş'],
      ],
      subject: 'Ayrı yaşayan eşlerin birbirinde kalan çeyiz ve kişisel eşyası',
      values: {
        relationship: 'evli',
        householdItems: [
          { asset: 'Ceviz yemek masası ve altı sandalye', value: 45_000, from: 'kemal', to: 'zeynep' },
          { asset: 'El dokuması Milas halısı (6 m²)', value: 30_000, from: 'kemal', to: 'zeynep' },
          { asset: 'Kılıfıyla birlikte bağlama', value: 12_000, from: 'zeynep', to: 'kemal' },
        ],
        collectionPlace: 'Örnek Mah. Defne Sok. No: 4, Karşıyaka/İzmir',
        collectionDate: '2027-01-23',
        householdAmount: 40_000,
        householdGoodsDueDate: '2027-01-29',
      },
    },
    familyHome: {
      subject: 'Eski aile konutunun boşanmadan sonraki durumu',
      values: {
        home: FLAT,
        homeOutcome: 'kullanım',
        homeOwner: 'kemal',
        homeOccupier: 'zeynep',
        homeRecipient: 'zeynep',
        homeNoteHolder: 'zeynep',
        handoverDate: '2027-03-31',
        homeCostBearer: 'zeynep',
        homeVacateDate: '2028-06-30',
        registrationDate: '2027-03-31',
        homeAmount: 180_000,
        familyHomePayer: 'zeynep',
        familyHomeDueDate: '2027-01-29',
      },
    },
    spousalMaintenance: {
      subject: 'Yoksulluk nafakasının yeniden belirlenmesi',
      values: {
        maintenanceOrder: 'boşanma kararıyla aylık 8.000,00 TL yoksulluk nafakasına hükmedilmiştir',
        maintenanceMode: 'aylık',
        monthlyMaintenance: 11_000,
        maintenanceStartDate: '2027-02-01',
        maintenanceDay: 10,
        maintenanceIban: 'zeynep',
        maintenanceEnd: '31.01.2032 tarihine kadar',
        maintenanceCapital: 480_000,
        spousalMaintenanceDueDate: '2027-01-29',
        maintenanceArrears: [
          { month: 'Kasım 2026', amount: 8_000 },
          { month: 'Aralık 2026', amount: 8_000 },
        ],
        maintenanceArrearsDueDate: '2027-01-15',
      },
    },
    divorceDamages: {
      subject: 'Boşanma nedeniyle maddi ve manevi tazminat',
      values: {
        damagesStatus: 'karara bağlanmadı',
        materialDamages: 150_000,
        moralDamages: 90_000,
        divorceDamagesDueDate: '2027-02-26',
      },
    },
    brokenEngagement: {
      parties: [
        ['zeynep', 'applicant', 'eski nişanlı'],
        ['murat', 'applicant', 'nişanlının ana veya babası'],
        ['kemal', 'respondent', 'eski nişanlı'],
      ],
      subject: 'Nişanın bozulması üzerine hediyelerin geri verilmesi ve yapılan giderler',
      values: {
        relationship: 'eski nişanlı',
        engagementEndDate: '2026-09-12',
        gifts: [
          { asset: 'Tek taş pırlanta yüzük (0,40 karat)', value: 85_000, from: 'zeynep', to: 'kemal' },
          { asset: 'Altın kaplama kol saati', value: 60_000, from: 'kemal', to: 'murat' },
        ],
        giftReturnPlace: LAWYERS_OFFICE,
        giftReturnDate: '2027-01-22',
        engagementItems: [
          { payer: 'kemal', payee: 'murat', claim: 'nişan giderleri', iban: 'murat', amount: 70_000 },
          { payer: 'kemal', payee: 'zeynep', claim: 'manevi tazminat', iban: 'zeynep', amount: 40_000 },
        ],
        brokenEngagementDueDate: '2027-02-26',
      },
    },
    relativeSupport: {
      parties: [
        ['elif', 'applicant', 'ergin çocuk'],
        ['kemal', 'respondent', 'nafaka yükümlüsü'],
        ['zeynep', 'respondent', 'nafaka yükümlüsü'],
      ],
      subject: 'Üniversite öğrenimi süren ergin çocuğun geçim ve eğitim giderleri',
      values: {
        relationship: 'hısım',
        supportGround: 'alacaklı, yükümlülerin kızıdır; üniversite öğrenimi sürmektedir ve geliri yoktur',
        supportShares: [
          { party: 'kemal', amount: 14_000 },
          { party: 'zeynep', amount: 6_000 },
        ],
        supportStartDate: '2027-02-01',
        supportDay: 3,
        supportIban: 'elif',
        supportEnd: '30.06.2030 tarihine kadar',
        supportItems: [
          { claim: '2026–2027 bahar dönemi yurt ücreti', amount: 45_000 },
          { claim: 'kitap ve ders gereci gideri', amount: 7_500 },
        ],
        relativeSupportPayer: 'kemal',
        relativeSupportDueDate: '2027-02-05',
      },
    },
  },
};
