import type { TypeScenarios } from '../scenario';

const STILL_EMPLOYED = { employmentEndDate: null, terminationReason: null };

/** A storeman on 60.000 TL gross a month, dismissed after six and a half years. */
export const labour: TypeScenarios = {
  parties: [
    ['hasan', 'applicant', 'işçi'],
    ['ornek', 'respondent', 'işveren'],
  ],
  debtSubTopic: 'unpaidWages',
  values: {
    workplace: 'Örnek OSB 3. Cad. No: 18, Çiğli/İzmir',
    jobTitle: 'depo sorumlusu',
    employmentStartDate: '2020-06-01',
    employmentEndDate: '2026-11-30',
    terminationReason: 'işveren feshi',
    grossWage: 60_000,
    amountBasis: 'brüt',
    suitCourt: 'İzmir 5. İş Mahkemesi',
    reservedRights: 'kıdem ve ihbar tazminatı',
  },
  bySubTopic: {
    severanceNotice: {
      subject: 'İş sözleşmesinin bildirimsiz feshi nedeniyle kıdem ve ihbar tazminatı',
      values: {
        serviceLength: '6 yıl 6 ay',
        wageWithBenefits: 66_000,
        severanceItems: [
          { item: 'kıdem tazminatı', basis: 'net', amount: 425_000 },
          { item: 'ihbar tazminatı', basis: 'brüt', amount: 123_200 },
        ],
        severanceNoticeDueDate: '2027-01-29',
        certificateDate: '2027-01-15',
      },
    },
    reinstatement: {
      subject: 'Feshin geçersizliği ve işe iade',
      values: {
        restartDate: '2027-02-01',
        restartTerms: 'Çiğli’deki işyerinde depo sorumlusu, aylık brüt 72.000,00 TL',
        idlePeriodPay: 132_000,
        reinstatementDueDate: '2027-02-05',
        nonRestartCompensation: 300_000,
        nonRestartDueDate: '2027-02-12',
        severanceSetOff: 95_000,
      },
    },
    noReinstatement: {
      subject: 'Feshin geçersizliği ve işe iade',
      values: {
        idlePeriodPay: 66_000,
        nonRestartCompensation: 240_000,
        noReinstatementDueDate: '2027-01-29',
      },
    },
    unpaidWages: {
      subject: 'Temmuz ve Ağustos 2026 ücretlerinin ödenmemesi',
      values: {
        amountBasis: 'net',
        wageItems: [
          { item: 'ücret', period: 'Temmuz 2026', basis: 'net', amount: 28_750 },
          { item: 'ücret', period: 'Ağustos 2026', basis: 'net', amount: 43_750 },
        ],
        unpaidWagesDueDate: '2027-01-22',
        payslipDate: '2027-01-29',
      },
    },
    overtimeHolidays: {
      parties: [
        ['hasan', 'applicant', 'işçi'],
        ['ornek', 'respondent', 'asıl işveren'],
        ['taslak', 'respondent', 'alt işveren'],
      ],
      subject: '2025 ve 2026 yıllarındaki fazla çalışma ve tatil çalışmalarının karşılığı',
      values: {
        overtimeItems: [
          { item: 'fazla çalışma ücreti', period: 'Ocak 2025 – Kasım 2026', basis: 'brüt', amount: 84_000 },
          { item: 'hafta tatili ücreti', period: 'Haziran – Eylül 2026', basis: 'brüt', amount: 18_000 },
          { item: 'ulusal bayram ve genel tatil ücreti', period: '2026', basis: 'brüt', amount: 10_000 },
        ],
        overtimeNotOwed: [{ item: 'gece vardiyası zammı' }],
        overtimeHolidaysDueDate: '2027-01-29',
      },
    },
    annualLeave: {
      parties: [
        ['zeynep', 'applicant', 'mirasçı'],
        ['murat', 'applicant', 'mirasçı'],
        ['ornek', 'respondent', 'işveren'],
      ],
      subject: 'Ölen işçinin kullanmadığı yıllık izinlerin ücreti',
      values: {
        deceasedName: 'Rıza Numune',
        deathDate: '2026-11-30',
        terminationReason: 'işçinin ölümü',
        unusedLeaveDays: 26,
        leavePay: 52_000,
        annualLeaveDueDate: '2027-01-22',
      },
    },
    bonusBenefits: {
      subject: 'Ödenmeyen yıl sonu ikramiyesi ve yol parası',
      claims: ['prim ve ikramiye', 'yol parası'],
      values: {
        ...STILL_EMPLOYED,
        benefitItems: [
          {
            item: 'prim ve ikramiye',
            source: 'iş sözleşmesi',
            period: '2025',
            basis: 'brüt',
            amount: 48_000,
          },
          { item: 'yol parası', source: 'işyeri uygulaması', period: '2026', basis: 'net', amount: 21_600 },
        ],
        bonusBenefitsDueDate: '2027-02-05',
        futureBenefitTerms:
          'Ocak 2027’den itibaren aylık net 2.400,00 TL yol parası, izleyen ayın beşinci günü',
      },
    },
    specialCompensation: {
      subject: 'Feshin sendikal nedene dayandığı iddiasıyla tazminat',
      claims: ['sendikal tazminat', 'manevi tazminat'],
      values: {
        compensationItems: [
          { item: 'sendikal tazminat', basis: 'brüt', amount: 720_000 },
          { item: 'manevi tazminat', basis: 'net', amount: 30_000 },
        ],
        specialCompensationDueDate: '2027-02-26',
        workplaceMeasures: [{ step: 'İşçiye imzalı referans mektubu verilmesi', lastDay: '2027-01-15' }],
      },
    },
    mutualTermination: {
      subject: 'Görev yeri değişikliği ve iş sözleşmesinin sona erdirilmesi',
      values: {
        employmentEndDate: '2027-01-15',
        terminationReason: 'ikale',
        existingDispute: 'Manisa deposuna nakil kararının işçiyi bağlayıp bağlamadığı',
        proposingParty: 'ornek',
        extraBenefit: 240_000,
        mutualTerminationDueDate: '2027-01-22',
        exitHandovers: [
          { asset: 'Giriş kartı ve el terminali', from: 'hasan', date: '2027-01-15' },
          { asset: 'Forklift operatörlüğü belgesinin aslı', from: 'ornek', date: '2027-01-15' },
        ],
      },
    },
    workAccident: {
      subject: '12.03.2026 tarihli iş kazasından doğan maddi ve manevi tazminat',
      values: {
        ...STILL_EMPLOYED,
        amountBasis: 'net',
        accidentDate: '2026-03-12',
        accidentDescription: 'depoda raf devrilmesi sonucu işçinin sol bacağının kırıldığı iş kazası',
        disabilityRate: 12.3,
        employerFaultRate: 80,
        accidentItems: [
          { payer: 'ornek', payee: 'hasan', claim: 'maddi tazminat', iban: 'hasan', amount: 950_000 },
          { payer: 'ornek', payee: 'hasan', claim: 'manevi tazminat', iban: 'hasan', amount: 150_000 },
        ],
        workAccidentDueDate: '2027-02-26',
      },
    },
    employerClaims: {
      parties: [
        ['ornek', 'applicant', 'işveren'],
        ['hasan', 'respondent', 'işçi'],
      ],
      subject: 'Bildirimsiz istifa nedeniyle ihbar tazminatı ve kapatılmayan avans',
      claims: ['ihbar tazminatı', 'avans iadesi'],
      values: {
        terminationReason: 'istifa',
        employerItems: [
          { claim: 'ihbar tazminatı', amount: 60_000 },
          { claim: 'avans iadesi', amount: 25_000 },
        ],
        employerBalance: 85_000,
        employerClaimsDueDate: '2027-03-31',
        employerProperty: [
          { asset: 'Dizüstü bilgisayar (seri no ÖRN-4471)', value: 32_000, date: '2027-01-15' },
        ],
      },
      withOptional: { wageSetOff: 20_000, employerBalance: 65_000 },
    },
    nonCompete: {
      parties: [
        ['ornek', 'applicant', 'işveren'],
        ['hasan', 'respondent', 'işçi'],
      ],
      subject: 'İş sözleşmesindeki rekabet yasağının kapsamı',
      values: {
        jobTitle: 'bölge satış sorumlusu',
        terminationReason: 'istifa',
        restraintOutcome: 'daraltıldı',
        restraintArea: 'İzmir ve Manisa illeri',
        restraintWork: 'endüstriyel ambalaj satışı',
        restraintEndDate: '2027-11-30',
        restraintAmount: 120_000,
        nonCompetePayer: 'ornek',
        nonCompetePayee: 'hasan',
        nonCompeteDueDate: '2027-01-29',
      },
    },
  },
};
