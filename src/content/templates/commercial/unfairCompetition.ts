import type { SubTopic } from '../template';
import { commercialBase } from './commercialBase';

export const unfairCompetition: SubTopic = {
  key: 'unfairCompetition',
  name: 'Haksız rekabet ve fikrî hak ihlali',
  shortName: 'Haksız rekabet',
  base: commercialBase,
  claims: ['haksız rekabetin veya hak ihlalinin durdurulması'],
  articles: 'TTK 4, 54, 56; İİK 30',
  conflicts: [],
  placeholders: {
    rightHolder: { kind: 'party', label: 'Korunan hakkın sahibi', capacities: ['hak sahibi'] },
    infringer: { kind: 'party', label: 'Eyleme son verecek taraf', capacities: ['ihlal eden'] },
    protectedRight: {
      kind: 'text',
      label: 'Korunan hak ve uyuşmazlık konusu eylem',
      hint: 'Örnek: 2019/48213 tescil numaralı markanın benzerinin ambalajlarda kullanılması',
    },
    stoppedActs: {
      kind: 'items',
      label: 'Son verilecek eylemler',
      columns: [
        { key: 'act', label: 'Eylem', kind: 'text' },
        { key: 'firstDay', label: 'Yasağın ilk günü', kind: 'date' },
      ],
    },
    correctiveSteps: {
      kind: 'items',
      label: 'Kaldırma, düzeltme ve imha işlemleri',
      columns: [
        { key: 'step', label: 'İşlem ve yeri', kind: 'text' },
        { key: 'lastDay', label: 'Son gün', kind: 'date' },
      ],
    },
    infringementDamages: { kind: 'money', label: 'Haksız rekabet veya ihlal tazminatı' },
  },
  clauses: [
    {
      key: 'right',
      title: 'Korunan hak',
      text:
        '{{rightHolder.titled}} ile {{infringer.titled}} arasında uyuşmazlığa konu olan hak ve eylem ' +
        'şudur: {{protectedRight}}. Bu anlaşma, hakkın devri veya kullanılmasına izin verilmesi anlamına ' +
        'gelmez.',
    },
    {
      key: 'cessation',
      title: 'Eyleme son verilmesi',
      text:
        '{{infringer.titled}}, aşağıdaki {{stoppedActs|eylemi|eylemlerin hiçbirini}}, karşısında yazılı ' +
        'günden başlayarak doğrudan veya başkası aracılığıyla yapmamayı kabul ve taahhüt eder:\n' +
        '{{stoppedActs}}',
      note:
        '“Haksız rekabet yapmamak” gibi genel bir söz icra edilemez. Hangi işaretin veya beyanın, hangi ' +
        'mal ve ortamda kullanılmayacağını; yasak süreliyse son gününü de yazın (İİK 30).',
    },
    {
      key: 'correction',
      title: 'Sonuçların ortadan kaldırılması',
      optional: true,
      text:
        '{{infringer.titled}}, aşağıdaki {{correctiveSteps|işlemi|işlemlerin her birini}}, giderini karşılayarak ' +
        'karşısında yazılı son güne kadar yapmayı ve yapıldığını gösteren belgeyi aynı süre içinde ' +
        '{{rightHolder.dative}} vermeyi kabul ve taahhüt eder:\n{{correctiveSteps}}',
    },
    {
      key: 'damages',
      title: 'Geçmiş eylemler için tazminat',
      optional: true,
      text:
        '{{unfairCompetitionPayer.titled}}, uyuşmazlık konusu eylemden bu belgenin tarihine kadar doğan zarar ' +
        'için kararlaştırılan {{infringementDamages}} tutarındaki tazminatı {{unfairCompetitionPayee.dative}} ' +
        '{{unfairCompetitionTerms}} ödemeyi kabul ve taahhüt eder. Bu tazminat sonraki eylemleri kapsamaz.',
      pay: {
        debt: 'haksız rekabet veya ihlal tazminatı',
        amounts: ['infringementDamages'],
        payer: 'infringer',
        payee: 'rightHolder',
      },
    },
  ],
};
