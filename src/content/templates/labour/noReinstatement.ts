import type { SubTopic } from '../template';
import { employment } from './employment';

export const noReinstatement: SubTopic = {
  key: 'noReinstatement',
  name: 'İşe iade talebinde işe başlatmadan anlaşma',
  shortName: 'İşe başlatmadan anlaşma',
  base: employment,
  claims: ['işe iade', 'boşta geçen süre ücreti', 'işe başlatmama tazminatı'],
  articles: '4857 md. 20, 21; 7036 md. 3/13; GVK 25',
  conflicts: ['reinstatement', 'mutualTermination'],
  placeholders: {},
  clauses: [
    {
      key: 'noReturn',
      title: 'İşe dönülmemesi',
      text:
        'Taraflar, {{employee|işçinin|işçilerin}} ({{employee}}) işe başlatılmaması ve iş sözleşmesinin ' +
        '{{employmentEndDate}} tarihinde kesin olarak sona ermiş sayılması konusunda anlaşmıştır.',
    },
    {
      key: 'payment',
      title: 'İşe iade talebi karşılığında ödeme',
      pay: {
        debt: 'boşta geçen süre ücreti ve işe başlatmama tazminatı',
        amounts: ['idlePeriodPay', 'nonRestartCompensation'],
        payer: 'employer',
        payee: 'employee',
      },
      text:
        'Boşta geçen süreye ait ücret ve diğer haklar {{amountBasis}} {{idlePeriodPay}}, işe başlatmama ' +
        'tazminatı ise {{amountBasis}} {{nonRestartCompensation}} olarak belirlenmiştir. ' +
        '{{noReinstatementPayer.titled}}, bu iki kalemin toplamı olan {{noReinstatementTotal}} tutarını ' +
        '{{noReinstatementPayee.dative}} {{noReinstatementTerms}} ödemeyi kabul ve taahhüt eder.',
      note:
        'İki tutarı ayrı yazın; ödenmeyecek olana sıfır girin. Arabuluculuk ücreti ikisinin toplamından ' +
        'hesaplanır (7036 md. 3/13), gelir vergisi istisnası ise yalnız tazminat için sayılmıştır (GVK ' +
        '25). 4857 md. 21/7’deki üç zorunlu unsur, sözü gereği, yalnız işçinin işe başlatıldığı anlaşmada ' +
        'aranır.',
    },
    {
      key: 'claimSettled',
      title: 'İşe iade talebinin sonuçlanması',
      text:
        'Feshin geçersizliği ve işe iade talebi ile buna bağlı boşta geçen süre ücreti ve işe başlatmama ' +
        'tazminatı talepleri bu anlaşmayla sonuçlanmıştır. Kıdem tazminatı, ihbar tazminatı ve diğer ' +
        'işçilik alacaklarından yalnız bu belgede adıyla yazılı olanlar anlaşmanın kapsamındadır.',
    },
  ],
};
