import type { SubTopic } from '../template';
import { employment } from './employment';

export const annualLeave: SubTopic = {
  key: 'annualLeave',
  name: 'Yıllık izin ücreti',
  base: employment,
  claims: ['yıllık izin ücreti'],
  articles: '4857 md. 53, 59',
  conflicts: ['reinstatement'],
  placeholders: {
    unusedLeaveDays: { kind: 'count', label: 'Kullanılmayan izin günü sayısı' },
    leavePay: { kind: 'money', label: 'Yıllık izin ücreti' },
  },
  clauses: [
    {
      key: 'days',
      title: 'Kullanılmayan yıllık izin',
      text:
        'İş sözleşmesinin son günü olan {{employmentEndDate}} itibarıyla hak kazanılıp kullanılmayan ' +
        'yıllık ücretli izin toplam {{unusedLeaveDays}} gündür.',
      note:
        'Yıllık izin hakkından vazgeçilemez; izin ancak sözleşme sona erince ücrete dönüşür (4857 md. 53, ' +
        '59). Çalışma sürerken izin yerine para kararlaştırmayın.',
    },
    {
      key: 'value',
      title: 'Yıllık izin ücretinin tutarı',
      text:
        'Kullanılmayan izin günlerinin karşılığı, sözleşmenin sona erdiği tarihteki ücret üzerinden ' +
        '{{amountBasis}} {{leavePay}} olarak belirlenmiştir.',
    },
    {
      key: 'payment',
      title: 'Yıllık izin ücretinin ödenmesi',
      pay: { debt: 'yıllık izin ücreti', amounts: ['leavePay'], payer: 'employer', payee: 'employee' },
      text:
        '{{annualLeavePayer.titled}}, {{annualLeaveTotal}} tutarındaki yıllık izin ücretini ' +
        '{{annualLeavePayee.dative}} {{annualLeaveTerms}} ödemeyi kabul ve taahhüt eder.',
    },
  ],
};
