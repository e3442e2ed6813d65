import type { Scenario } from '../scenario';

export const partnerExit: Scenario = {
  parties: [
    ['kemal', 'applicant', 'devreden ortak'],
    ['hasan', 'respondent', 'devralan ortak'],
  ],
  subject: 'Ortaklardan birinin şirketten ayrılması ve payının bedeli',
  values: {
    contractDescription: 'bir makine imalatı şirketinde ortaklık',
    contractDate: '2018-05-14',
    companyName: 'İzmir Ticaret Siciline 123 numarayla kayıtlı Misal Makine Ltd. Şti.',
    companyForm: 'limited',
    sharesDescription: 'her biri 25 TL itibarî değerli 4.000 pay',
    transferSteps: [
      {
        step: 'pay devri sözleşmesinin noterde imzalanması',
        party: ['kemal', 'hasan'],
        lastDay: '2027-01-15',
      },
      { step: 'genel kurul onayı için şirkete başvurulması', party: 'hasan', lastDay: '2027-01-18' },
      { step: 'ticaret siciline tescil başvurusunun yapılması', party: 'hasan', lastDay: '2027-02-05' },
    ],
    exitItems: [
      { claim: 'pay devir bedeli', amount: 420_000 },
      { claim: 'ortak cari hesabı bakiyesi', amount: 65_000 },
    ],
    partnerExitDueDate: '2027-02-05',
    personalGuarantees: 'Örnek Bankası ile yapılan 10.03.2023 tarihli genel kredi sözleşmesine kefalet',
    guaranteeReleaseDate: '2027-03-31',
  },
  byOption: {
    anonim: {
      companyName: 'Misal Makine A.Ş.',
      transferSteps: [
        { step: 'pay senetlerinin ciro ve teslim edilmesi', party: 'kemal', lastDay: '2027-02-05' },
        { step: 'pay defterine kayıt için şirkete başvurulması', party: 'hasan', lastDay: '2027-02-12' },
      ],
    },
    diğer: {
      companyName: 'Hasan Farazi ve Ortakları Kollektif Şirketi',
      sharesDescription: '100.000 TL tutarındaki sermaye payı',
      transferSteps: [
        { step: 'Diğer ortakların yazılı onayının alınması', party: 'hasan', lastDay: '2027-01-15' },
        { step: 'ticaret siciline tescil başvurusunun yapılması', party: 'hasan', lastDay: '2027-02-05' },
      ],
    },
  },
};
