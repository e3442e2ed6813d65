import type { SubTopic } from '../template';
import { employment } from './employment';

export const reinstatement: SubTopic = {
  key: 'reinstatement',
  name: 'İşe iade (işe başlatma)',
  base: employment,
  claims: ['işe iade', 'boşta geçen süre ücreti', 'işe başlatmama tazminatı'],
  articles: '4857 md. 18, 20, 21; 7036 md. 3/13',
  conflicts: ['severanceNotice', 'noReinstatement', 'annualLeave', 'mutualTermination'],
  placeholders: {
    restartDate: { kind: 'date', label: 'İşe başlatma tarihi' },
    restartTerms: {
      kind: 'text',
      label: 'İşe dönüşte görev, yer ve ücret',
      hint: 'Görevi, çalışılacak işyerini ve aylık brüt ücreti yazın.',
    },
    idlePeriodPay: {
      kind: 'money',
      label: 'Boşta geçen süre ücreti',
      hint: 'Ay sayısını değil, ücret ve diğer hakların para olarak toplamını yazın.',
    },
    nonRestartCompensation: {
      kind: 'money',
      label: 'İşe başlatmama tazminatı',
      hint: 'Ay sayısını değil, para olarak tutarı yazın.',
    },
    nonRestartDueDate: { kind: 'date', label: 'İşe başlatmama tazminatının vadesi' },
    severanceSetOff: { kind: 'money', label: 'Mahsup edilen kıdem ve ihbar tutarı' },
  },
  clauses: [
    {
      key: 'restart',
      title: 'İşe başlatma',
      text:
        '{{employer.titled}}, {{employee|işçiyi|işçileri}} ({{employee}}) {{restartDate}} tarihinde işe ' +
        'başlatmayı kabul ve taahhüt eder. Görev, çalışma yeri ve ücret şöyledir: {{restartTerms}}. İşe ' +
        'başlamayla fesih geçersiz sayılır ve iş ilişkisi, önceki kıdem korunarak sürer.',
      note:
        'Asıl işveren ile alt işverenin görüşmelere birlikte katılmasını ve birlikte anlaşmasını arayan ' +
        'kural (7036 md. 3/15) 03.06.2025 tarihli kararla iptal edildi (AYM E. 2024/157, K. 2025/121). ' +
        'Birden çok işveren varsa işçinin hangisinin işyerinde başlayacağını yazın.',
    },
    {
      key: 'idlePay',
      title: 'Boşta geçen süre ücreti',
      text:
        'Çalıştırılmayan süreye ait ücret ve diğer hakların parasal miktarı {{amountBasis}} ' +
        '{{idlePeriodPay}} olarak belirlenmiştir.',
    },
    {
      key: 'setOff',
      title: 'Ödenmiş kıdem ve ihbar tazminatının mahsubu',
      optional: true,
      text:
        'Fesih nedeniyle {{employee|işçiye|işçilere}} daha önce ödenen kıdem ve ihbar tazminatından ' +
        '{{severanceSetOff}}, boşta geçen süre ücretinden mahsup edilmiştir. Mahsup edilen tutar ayrıca ' +
        'geri istenemez.',
      note:
        'Ödenmiş tazminat boşta geçen süre ücretini aşıyorsa yalnız o ücret kadarını yazın ve ödeme ' +
        'maddesini silin. Kalanın iadesi için “İşveren alacakları” alt konusunu ekleyin.',
    },
    {
      key: 'payment',
      title: 'Boşta geçen süre ücretinin ödenmesi',
      pay: {
        debt: 'boşta geçen süre ücreti',
        amounts: ['idlePeriodPay'],
        deductions: ['severanceSetOff'],
        payer: 'employer',
        payee: 'employee',
      },
      text:
        '{{reinstatementPayer.titled}}, boşta geçen süre için ödenecek {{reinstatementTotal}} tutarını ' +
        '{{reinstatementPayee.dative}} {{reinstatementTerms}} ödemeyi kabul ve taahhüt eder.',
    },
    {
      key: 'compensation',
      title: 'İşe başlatmama tazminatı',
      text:
        'İşe başlatmama tazminatının parasal miktarı {{amountBasis}} {{nonRestartCompensation}} olarak ' +
        'belirlenmiştir. {{employer.titled}}, {{employee|işçinin|işçilerin}} {{restartDate}} tarihinde işe ' +
        'başlatılmaması hâlinde bu tazminatı {{employee.dative}} en geç {{nonRestartDueDate}} tarihine kadar ' +
        '{{reinstatementIban}} hesabına ödemeyi kabul ve taahhüt eder. Kıdem ve ihbar tazminatı bu tutarın ' +
        'dışındadır.',
    },
    {
      key: 'failureToStart',
      title: 'İşçinin işe başlamaması',
      text:
        '{{employee|İşçi|İşçilerden biri}} kararlaştırılan tarihte işe başlamazsa fesih ' +
        '{{employee||o işçi yönünden }}geçerli hâle gelir ve {{employer|işveren|işverenler}} yalnız ' +
        'geçerli feshin hukuki sonuçlarından sorumlu olur.',
    },
  ],
};
