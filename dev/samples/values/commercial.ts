import type { Capacity } from '../../../src/domain/capacity';
import type { CastId } from '../cast';
import type { SampleParty, TypeScenarios } from '../scenario';
import { partnerExit } from './partnerExit';

const twoCompaniesAs = (applicant: Capacity, respondent: Capacity): SampleParty[] => [
  ['ornek', 'applicant', applicant],
  ['taslak', 'respondent', respondent],
];

const signatoriesOf = (applicant: CastId, respondent: CastId) => [
  { party: applicant, name: 'Burak Temsil', authority: '04.03.2025 tarihli imza sirküleri' },
  { party: applicant, name: 'Av. Deniz Emsal', authority: 'vekâletname' },
  { party: respondent, name: 'Aslı Örnekli', authority: '18.09.2024 tarihli imza sirküleri' },
];

const FAULTY_COMPRESSORS = {
  goods: 'VK-75 kompresör (seri no: 2611, 2612)',
  from: 'ornek',
  quantity: '2 adet',
  place: 'Alıcının Çiğli’deki fabrikası',
  date: '2027-01-29',
  value: 480_000,
};
const NEW_COMPRESSORS = { ...FAULTY_COMPRESSORS, goods: 'Kullanılmamış VK-75 kompresör', from: 'taslak' };

export const commercial: TypeScenarios = {
  parties: twoCompaniesAs('alacaklı', 'borçlu'),
  debtSubTopic: 'invoiceAccount',
  values: {
    contractDescription: 'ambalaj malzemesi tedariki',
    contractDate: '2026-02-16',
    vatBasis: 'KDV dahil',
    signatories: signatoriesOf('ornek', 'taslak'),
    suitCourt: 'İzmir 3. Asliye Ticaret Mahkemesi',
    mediatorFee: 30_000,
    admittedAmount: 200_000,
    reservedRights: '2026 yılı Aralık ayında teslim edilen malların bedeli',
  },
  bySubTopic: {
    invoiceAccount: {
      subject: 'Teslim edilen ambalaj malzemesinin bedeli',
      values: {
        accountBasis: 'fatura',
        invoices: [
          { number: 'ORN2026000000412', date: '2026-08-14', amount: 118_400 },
          { number: 'ORN2026000000507', date: '2026-09-22', amount: 96_250.5 },
        ],
        cutOffDate: '2026-11-30',
        cutOffBalance: 214_650.5,
        accountBalance: 214_650.5,
        priceDifferences: 'dahil',
        invoiceAccountDueDate: '2027-01-29',
      },
      withOptional: {
        accountDeductions: [
          { reason: 'mal iadesi', amount: 9_600 },
          { reason: 'iskonto', amount: 5_050.5 },
        ],
        accountBalance: 200_000,
      },
    },
    chequeNote: {
      parties: [...twoCompaniesAs('hamil', 'keşideci'), ['hasan', 'respondent', 'avalist']],
      subject: 'Bir çek ve bir bonodan doğan alacak',
      values: {
        instruments: [
          {
            kind: 'çek',
            bank: 'Örnek Bankası',
            number: '0048213',
            drawer: 'Taslak Pazarlama Ltd. Şti.',
            date: '2026-09-30',
            amount: 250_000,
          },
          { kind: 'bono', drawer: 'Taslak Pazarlama Ltd. Şti.', date: '2026-10-30', amount: 120_000 },
        ],
        instrumentSettlement: 370_000,
        instrumentExtras: 'dahil',
        chequeNoteDueDate: '2027-02-05',
        instrumentRecipient: 'taslak',
        instrumentReturnDate: '2027-02-12',
        chequeCase: 'İzmir 2. İcra Ceza Mahkemesi 2026/912 Esas',
        chequeNoticeDate: '2027-02-12',
      },
    },
    commercialSale: {
      parties: twoCompaniesAs('alıcı', 'satıcı'),
      subject: 'İki kompresörün satışından doğan talepler',
      values: {
        contractDescription: 'sanayi tipi kompresör satışı',
        saleProblem: 'iki adet VK-75 model vidalı kompresörün kararlaştırılan basınca ulaşmaması',
        saleRemedy: 'dönme',
        saleRepairPlace: 'Örnek OSB 3. Cad. No: 18, Çiğli/İzmir',
        saleRepairDate: '2027-01-29',
        saleGoods: [FAULTY_COMPRESSORS],
        saleAmount: 480_000,
        commercialSaleDueDate: '2027-01-29',
      },
      byOption: {
        indirim: { saleAmount: 96_000 },
        onarım: { saleAmount: 35_000 },
        değişim: { saleAmount: 35_000, saleGoods: [FAULTY_COMPRESSORS, NEW_COMPRESSORS] },
        teslim: {
          saleProblem: 'bedeli ödenen iki adet VK-75 model vidalı kompresörün teslim edilmemesi',
          saleAmount: 35_000,
          saleGoods: [NEW_COMPRESSORS],
        },
      },
    },
    worksContract: {
      parties: twoCompaniesAs('yüklenici', 'iş sahibi'),
      subject: 'Depo binası yapımından doğan hakediş alacağı',
      values: {
        contractDescription: 'birim fiyatla depo binası yapımı',
        worksSite: 'Örnek Mah. Depo Sok. No: 9, Kemalpaşa/İzmir',
        workStatus: '1.800 m² depo binası yapımı; kaba inşaat ve çatı bitmiş, çevre düzenine başlanmamıştır',
        worksOutcome: 'sona erme',
        worksBalance: 465_000,
        worksContractPayer: 'taslak',
        worksContractPayee: 'ornek',
        worksContractDueDate: '2027-02-19',
        remainingWorks: [
          {
            work: 'Kuzey cephede 40 m yağmur oluğunun yenilenmesi',
            standard: 'Teknik şartname md. 7.2',
            lastDay: '2027-02-05',
          },
          {
            work: 'İki yükleme kapısının takılması',
            standard: 'Mimari proje, pafta M-04',
            lastDay: '2027-02-12',
          },
        ],
        siteHandoverDate: '2027-02-19',
        retentions: [
          { description: 'Hakedişlerden kesilen nakit teminat', returnDate: '2027-03-19', amount: 92_000 },
          {
            description: 'Örnek Bankası, 20.02.2026 tarihli TM-0417 numaralı teminat mektubu',
            returnDate: '2027-03-19',
            amount: 300_000,
          },
        ],
        retentionIban: 'ornek',
      },
    },
    agencyDistribution: {
      parties: twoCompaniesAs('müvekkil', 'acente'),
      subject: 'Sona eren acentelik ilişkisinin hesabı',
      values: {
        contractDescription: 'endüstriyel boya satışı için Ege Bölgesi acenteliği',
        contractDate: '2020-04-01',
        agencyEndDate: '2026-09-30',
        agencyItems: [
          { claim: 'komisyon', amount: 86_500 },
          { claim: 'denkleştirme (portföy) tazminatı', amount: 310_000 },
        ],
        agencyDistributionDueDate: '2027-02-12',
        agencyReturns: [
          { thing: 'Işıklı cephe tabelası (1 adet)', value: 18_000, date: '2027-01-22' },
          { thing: 'RK-12 renk karıştırma makinesi (seri no: 7741)', value: 95_000, date: '2027-01-22' },
        ],
        agentRestraintTerms: 'İzmir ve Manisa illerinde endüstriyel boya satışına aracılık',
        agentRestraintEndDate: '2027-09-30',
        agentRestraintCompensation: 90_000,
        restraintCompensationDueDate: '2027-02-26',
      },
    },
    carriage: {
      parties: twoCompaniesAs('gönderen', 'taşıyıcı'),
      subject: 'Taşıma sırasında ıslanan yük ve taşıma ücreti',
      values: {
        contractDescription: 'karayoluyla yurt içi eşya taşıması',
        contractDate: '2026-10-05',
        consignment:
          '06.10.2026 tarihli, 58213 numaralı taşıma irsaliyesiyle İzmir’den Ankara’ya taşınan 22 palet kartonun 6 paletinin ıslanması',
        cargoCompensation: 144_000,
        freightOwed: 39_000,
        carriageBalance: 105_000,
        carriagePayer: 'taslak',
        carriagePayee: 'ornek',
        carriageDueDate: '2027-01-29',
        salvageTerms: 'ıslanan 6 palet karton, bulunduğu durumda gönderende kalır',
        cargoInsurerPaid: 60_000,
      },
    },
    insuranceClaim: {
      parties: [
        ['ornek', 'applicant', 'sigortalı'],
        ['sigorta', 'respondent', 'sigortacı'],
      ],
      subject: 'Sigorta poliçesi kapsamındaki hasar',
      values: {
        contractDescription: 'fabrika binası ve emtia için yangın sigortası',
        signatories: signatoriesOf('ornek', 'sigorta'),
        insuranceDemand: 'sigorta tazminatı',
        policyNo: '7400-2026-11852',
        claimFileNo: '2026/30417',
        lossDate: '2026-08-19',
        lossEvent: 'komşu tesisten sıçrayan yangında hammadde deposunun kısmen yanması',
        insuranceItems: [
          { head: 'hasar bedeli', amount: 412_000 },
          { head: 'işlemiş faiz', amount: 28_000 },
        ],
        insuranceClaimPayer: 'sigorta',
        insuranceClaimPayee: 'ornek',
        insuranceClaimDueDate: '2027-01-22',
        uncoveredRights: 'poliçedeki muafiyet tutarı ve üretimin durmasından doğan kazanç kaybı',
        salvageTerms: 'yanan raflar ve hammadde, bulunduğu durumda sigortalıda kalır',
      },
      byOption: {
        'rücu alacağı': {
          contractDescription: 'şirket kamyonunun zorunlu mali sorumluluk sigortası',
          lossEvent: 'ehliyetsiz bir sürücünün kullandığı kamyonun bir otomobile çarpması',
          insuranceClaimPayer: 'ornek',
          insuranceClaimPayee: 'sigorta',
          salvageTerms: 'otomobilin değiştirilen parçaları sigortacıda kalır',
        },
      },
    },
    commercialLoan: {
      parties: [
        ['banka', 'applicant', 'kredi veren'],
        ['taslak', 'respondent', 'kredi alan'],
      ],
      subject: 'Taksitli ticari krediden doğan alacak',
      values: {
        contractDescription: 'işletme kredisi kullandırılması',
        signatories: signatoriesOf('banka', 'taslak'),
        loanRef: '4410-2026-118 numaralı taksitli ticari kredi',
        loanBalanceDate: '2026-12-31',
        loanItems: [
          { part: 'anapara', amount: 380_000 },
          { part: 'akdi faiz', amount: 41_500 },
          { part: 'temerrüt faizi', amount: 24_000 },
          { part: 'masraf', amount: 4_500 },
        ],
        restructuringRate: 30,
        restructuredAmount: 480_000,
        commercialLoanDueDate: '2027-03-31',
        existingSecurities: [
          {
            security: '35 ÖRN 350 plakalı kamyon üzerinde 600.000 TL tutarlı rehin',
            giver: 'Taslak Pazarlama Ltd. Şti.',
          },
        ],
      },
      withOptional: { restructuredAmount: 456_000, writeOffAmount: 24_000 },
    },
    noDebtRestitution: {
      parties: twoCompaniesAs('borçlu', 'alacaklı'),
      subject: 'İptal edilen sipariş için verilen bonodan dolayı borçlu olunmadığı iddiası',
      values: {
        allegedDebt: 'iptal edilen sipariş için verilmiş, 15.09.2026 vadeli ve 175.000 TL bedelli bono',
        notOwedAmount: 175_000,
        restitutionAmount: 42_000,
        noDebtRestitutionDueDate: '2027-01-22',
        returnedPapers: [{ paper: '15.09.2026 vadeli, 175.000 TL bedelli bono', date: '2027-01-15' }],
      },
    },
    partnerExit,
    unfairCompetition: {
      parties: twoCompaniesAs('hak sahibi', 'ihlal eden'),
      subject: 'Tescilli markaya benzeyen bir işaretin kullanılması',
      values: {
        contractDescription: 'ambalaj pazarında rekabet',
        contractDate: null,
        protectedRight:
          '2019/00000 tescil numaralı ÖRNEKPAK markasına benzeyen ÖRNEKPACK işaretinin kullanılması',
        stoppedActs: [
          { act: 'ÖRNEKPACK işaretini koli ve etiketlere basmak', firstDay: '2027-01-15' },
          { act: 'ÖRNEKPACK işaretini internet ilanlarında kullanmak', firstDay: '2027-01-11' },
        ],
        correctiveSteps: [
          { step: 'Konak’taki depoda bulunan 12.000 baskılı etiketin imhası', lastDay: '2027-01-29' },
        ],
        infringementDamages: 150_000,
        unfairCompetitionDueDate: '2027-02-12',
      },
    },
  },
};
