import type { SubTopic } from '../template';
import { claimColumns } from './claimColumns';
import { employment } from './employment';

export const severanceNotice: SubTopic = {
  key: 'severanceNotice',
  name: 'Kıdem ve ihbar tazminatı',
  base: employment,
  claims: ['kıdem tazminatı', 'ihbar tazminatı'],
  articles: '1475 md. 14; 4857 md. 17, 27, 28; GVK 25',
  conflicts: ['reinstatement'],
  placeholders: {
    serviceLength: { kind: 'text', label: 'Kıdem süresi', hint: 'Örnek: 6 yıl 8 ay 12 gün' },
    wageWithBenefits: {
      kind: 'money',
      label: 'Giydirilmiş aylık brüt ücret',
      hint: 'Ücret ile yol, yemek, ikramiye gibi süreklilik taşıyan menfaatlerin toplamı.',
    },
    severanceItems: {
      kind: 'items',
      label: 'Kıdem ve ihbar kalemleri',
      columns: claimColumns(['kıdem tazminatı', 'ihbar tazminatı', 'iş arama izni ücreti']),
    },
    certificateDate: { kind: 'date', label: 'Çalışma belgesinin teslim tarihi' },
  },
  clauses: [
    {
      key: 'service',
      title: 'Kıdem süresi ve hesaba esas ücret',
      text:
        'Taraflar, {{employmentEndDate}} tarihi itibarıyla kıdem süresini {{serviceLength}}, giydirilmiş ' +
        'aylık brüt ücreti ise {{wageWithBenefits}} olarak hesaba esas almıştır.',
    },
    {
      key: 'items',
      title: 'Kıdem ve ihbar kalemleri',
      text:
        'İş sözleşmesinin sona ermesi nedeniyle aşağıdaki {{severanceItems|kalemin|kalemlerin}} ödenmesi ' +
        'kararlaştırılmıştır:\n' +
        '{{severanceItems}}',
      note:
        'Kıdem tazminatı tavanı dönem dönem değiştiği için belgeye yazılmaz; sözleşmenin sona erdiği ' +
        'tarihteki tavanı kontrol edin. Tavanı aşan kısım gelir vergisi istisnasına girmez (1475 md. 14; ' +
        'GVK 25).',
    },
    {
      key: 'payment',
      title: 'Kıdem ve ihbar kalemlerinin ödenmesi',
      pay: {
        debt: 'kıdem ve ihbar alacağı',
        amounts: ['severanceItems'],
        payer: 'employer',
        payee: 'employee',
      },
      text:
        '{{severanceNoticePayer.titled}}, kıdem ve ihbar kalemlerinin toplamı olan {{severanceNoticeTotal}} ' +
        'tutarını {{severanceNoticePayee.dative}} {{severanceNoticeTerms}} ödemeyi kabul ve taahhüt eder.',
      note:
        'Geç ödenen kıdem tazminatına mevduata uygulanan en yüksek faiz işler (1475 md. 14). Temerrüt ' +
        'maddesi eklerseniz bu faiz türünü önerin.',
    },
    {
      key: 'certificate',
      title: 'Çalışma belgesi',
      optional: true,
      text:
        '{{employer.titled}}, işin çeşidini ve süresini gösteren imzalı çalışma belgesini en geç ' +
        '{{certificateDate}} tarihine kadar {{employee|işçiye|işçilere}} işyerinde teslim etmeyi kabul ve ' +
        'taahhüt eder.',
    },
  ],
};
