import type { SampleParty, TypeScenarios } from '../scenario';

const BUILDING = { district: 'Bornova', block: '512', parcel: '7', nature: 'kargir apartman', areaM2: 860 };
const flat = (unit: string) => ({ ...BUILDING, nature: 'mesken', areaM2: null, unit, landShare: '1/12' });

const MANAGER_AND_OWNER: SampleParty[] = [
  ['hasan', 'applicant', 'yönetici'],
  ['kemal', 'respondent', 'kat maliki'],
];
const BUILDING_AND_FLAT = {
  affectedParty: 'hasan',
  affectedProperty: BUILDING,
  responsibleParty: 'kemal',
  responsibleProperty: flat('5'),
};

const NEIGHBOURS: SampleParty[] = [
  ['elif', 'applicant', 'komşu malik'],
  ['hasan', 'respondent', 'komşu malik'],
];
const ADJOINING_PLOTS = {
  affectedParty: 'elif',
  affectedProperty: { nature: 'bahçeli ev' },
  responsibleParty: 'hasan',
  responsibleProperty: { parcel: '5', nature: 'bahçeli ev', areaM2: 1_200 },
};

const TENANT_APPLIES: SampleParty[] = [
  ['zeynep', 'applicant', 'kiracı'],
  ['kemal', 'respondent', 'kiraya veren'],
];

export const rent: TypeScenarios = {
  parties: [
    ['kemal', 'applicant', 'kiraya veren'],
    ['zeynep', 'respondent', 'kiracı'],
  ],
  debtSubTopic: 'rentArrears',
  values: {
    premisesAddress: 'Örnek Mah. Manolya Sok. No: 12 D: 5, Bornova/İzmir',
    leaseKind: 'konut',
    leaseStartDate: '2023-11-01',
    currentRent: 28_000,
    rentDay: 5,
    rentIban: 'kemal',
    accessTimes: 'hafta içi 09.00–18.00',
    suitCourt: 'İzmir 3. Sulh Hukuk Mahkemesi',
  },
  bySubTopic: {
    eviction: {
      parties: [
        ['kemal', 'applicant', 'kiraya veren'],
        ['zeynep', 'respondent', 'kiracı'],
        ['murat', 'respondent', 'kiracı'],
      ],
      subject: 'Bornova’daki konutun, kiraya verenin gereksinimi sebebiyle tahliyesi',
      values: {
        leaseEndDate: '2027-03-31',
        evictionDate: '2027-03-31',
        interimRent: 28_000,
        isFamilyHome: 'hayır',
        tenantSpouse: 'murat',
        movingContribution: 35_000,
        evictionDueDate: '2027-03-31',
      },
      withOptional: { isFamilyHome: 'evet' },
    },
    rentDetermination: {
      subject: 'Bornova’daki taşınmazın yeni dönem kira bedeli',
      values: {
        newRent: 34_500,
        newRentDate: '2026-11-01',
        rentGround: 'yıllık artış',
        rentBasis: 'net',
        cpiAverage: 25,
        nextIncreaseDate: '2027-11-01',
        rentDifference: 19_500,
        rentDeterminationDueDate: '2027-01-29',
        rentSteps: [
          { firstDay: '2027-02-01', lastDay: '2027-03-31', monthlyAmount: 31_000 },
          { firstDay: '2027-04-01', lastDay: '2027-05-31', monthlyAmount: 33_000 },
        ],
      },
    },
    rentArrears: {
      subject: 'Ekim ve Kasım 2026 kiraları ile yan giderler',
      values: {
        arrearsItems: [
          { period: 'Ekim 2026', item: 'kira bedeli', amount: 28_000 },
          { period: 'Kasım 2026', item: 'kira bedeli', amount: 28_000 },
          { period: 'Kasım 2026', item: 'yan gider', amount: 2_450.5 },
        ],
        arrearsInterest: 'vazgeçildi',
        rentArrearsDueDate: '2027-01-29',
      },
    },
    depositReturn: {
      parties: TENANT_APPLIES,
      subject: 'Boşaltılan kiralanan için verilmiş depozitonun iadesi',
      values: {
        depositPaid: 24_000,
        depositDate: '2023-11-01',
        depositHolder: 'kiraya veren',
        depositValue: 56_000,
        depositRefund: 56_000,
        depositAccount: 'kemal',
        depositReturnDueDate: '2027-01-22',
      },
      withOptional: {
        depositDeductions: [
          { reason: 'Aralık 2026 su faturası', amount: 850 },
          { reason: 'Kırılan balkon camı', amount: 4_150 },
        ],
        depositRefund: 51_000,
      },
    },
    earlySurrender: {
      subject: 'Kiralananın sözleşme süresi dolmadan boşaltılması',
      values: {
        surrenderDate: '2026-11-30',
        leaseEndDate: '2026-11-30',
        relettingAmount: 56_000,
        earlySurrenderDueDate: '2027-01-29',
        utilitiesCloseDate: '2027-01-15',
      },
    },
    premisesDamage: {
      subject: 'Kiralananın geri verilmesinde saptanan hasarlar',
      values: {
        damageItems: [
          { place: 'Salon', damage: 'Sudan kabarmış 14 m² parke', amount: 18_200 },
          { place: 'Mutfak', damage: 'Kırık tezgâh', amount: 12_500 },
        ],
        premisesDamageDueDate: '2027-01-29',
        restorationWorks: [{ work: 'Salondaki alçı bölmenin sökülmesi', lastDay: '2027-01-22' }],
      },
    },
    premisesRepairs: {
      parties: TENANT_APPLIES,
      subject: 'Kiralananın ısıtma ve pencere ayıplarının giderilmesi',
      values: {
        repairWorks: [
          { defect: 'Çalışmayan kombi', work: '24 kW yeni kombi takılması', lastDay: '2027-01-15' },
          { defect: 'Su alan salon penceresi', work: 'PVC doğramanın yenilenmesi', lastDay: '2027-02-26' },
        ],
        reducedRent: 22_000,
        reductionFrom: '2027-02-01',
        reductionTo: '2027-02-28',
        tenantOutlay: 31_500,
        premisesRepairsDueDate: '2027-01-29',
        setOffMonths: 'Mart 2027 ve Nisan 2027',
      },
    },
    condoDues: {
      parties: [...MANAGER_AND_OWNER, ['zeynep', 'respondent', 'kiracı']],
      subject: 'Manolya Apartmanı’nın 5 numaralı bağımsız bölümüne düşen ortak giderler',
      values: {
        ...BUILDING_AND_FLAT,
        duesItems: [
          { period: 'Temmuz–Aralık 2026', basis: '2026 yılı işletme projesi', amount: 14_700 },
          { period: 'Ekim 2026', basis: '12.09.2026 tarihli çatı onarımı kararı', amount: 22_000 },
        ],
        delayCompensation: 'vazgeçildi',
        managerAuthority: 'kat malikleri kurulunun 12.12.2026 tarihli ve 4 sayılı kararı',
        condoDuesDueDate: '2027-02-05',
        tenantDuesPart: 14_700,
      },
    },
    condoCommonAreas: {
      parties: MANAGER_AND_OWNER,
      subject: 'Manolya Apartmanı’nın sığınağının depo olarak kullanılması',
      values: {
        ...BUILDING_AND_FLAT,
        commonArea: 'projede sığınak olan bodrumun kuzeyindeki 18 m² duvarla çevrilip depo yapılmıştır',
        removalWorks: [
          {
            work: '6 m uzunluğundaki tuğla duvarın ve demir kapının sökülmesi',
            party: 'kemal',
            lastDay: '2027-02-12',
          },
          {
            work: 'Söküm yerlerinin sıvanıp boyanması',
            party: 'hasan',
            lastDay: '2027-02-26',
            costBearer: 'kemal',
          },
        ],
        bannedUse: 'sığınakta eşya depolamak ve sığınağın kapısını kilitli tutmak',
        useStopDate: '2027-02-01',
        ownersDecision:
          'bodrum girişindeki rampa (bütün kat maliklerinin imzaladığı 12.12.2026 tarihli karar)',
      },
    },
    condoDamage: {
      parties: [
        ['kemal', 'applicant', 'kat maliki'],
        ['hasan', 'respondent', 'kat maliki'],
      ],
      subject: 'Üst kattan sızan suyun 5 numaralı bağımsız bölüme verdiği zarar',
      values: {
        affectedParty: 'kemal',
        affectedProperty: flat('5'),
        responsibleParty: 'hasan',
        responsibleProperty: flat('7'),
        damageSource: '7 numaralı bağımsız bölümün banyo giderindeki kaçak',
        sourceWorks: [
          { work: 'Banyo giderinin ve zemin yalıtımının yenilenmesi', party: 'hasan', lastDay: '2027-01-29' },
        ],
        unitDamageItems: [
          { damage: 'Banyo ve koridor tavanının sıvası ve boyası', amount: 16_000 },
          { damage: 'Banyo dolabı', amount: 7_800 },
        ],
        condoDamageDueDate: '2027-02-05',
      },
    },
    neighbourNuisance: {
      parties: NEIGHBOURS,
      subject: 'Komşu taşınmazdaki marangoz atölyesinin gürültüsü ve dumanı',
      values: {
        ...ADJOINING_PLOTS,
        nuisanceSource: '5 parselin bahçesindeki atölyeden gelen makine gürültüsü ve talaş dumanı',
        restrictions: [
          {
            conduct: 'Kesim makinesi çalıştırmak',
            limit: 'Yalnız hafta içi 10.00–17.00',
            firstDay: '2027-01-11',
          },
          { conduct: 'Bahçede talaş yakmak', limit: 'Hiç yapılmayacak', firstDay: '2027-01-08' },
        ],
        preventiveWorks: [
          { work: 'Atölyenin batı duvarına 8 cm taş yünü yalıtım', party: 'hasan', lastDay: '2027-02-26' },
        ],
        nuisanceAmount: 15_000,
        neighbourNuisanceDueDate: '2027-01-29',
      },
    },
    boundaryPassage: {
      parties: NEIGHBOURS,
      subject: 'Urla’daki iki komşu parselin ortak sınırındaki şeridin kullanımı',
      values: {
        ...ADJOINING_PLOTS,
        boundaryRemedy: 'irtifak',
        sketchRef: 'Örnek Lisanslı Harita Bürosunun 14.12.2026 tarihli ve 318 sayılı krokisi',
        stripDescription: 'ortak sınır boyunca (A) harfiyle gösterilen, 3 m genişliğinde ve 96 m² şerit',
        easementContent: 'genel yola yaya ve araçla çıkmak için süresiz geçit hakkı',
        boundaryDate: '2027-03-31',
        boundaryPrice: 180_000,
        boundaryPassageDueDate: '2027-01-22',
        boundaryCompensationDueDate: '2027-01-22',
        registrationCostBearer: 'elif',
      },
    },
  },
};
