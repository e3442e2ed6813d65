import type { SubTopic } from '../template';
import { employment } from './employment';

export const nonCompete: SubTopic = {
  key: 'nonCompete',
  name: 'Rekabet yasağı',
  base: employment,
  claims: ['rekabet yasağından doğan talepler'],
  articles: 'TBK 444, 445, 446, 447',
  conflicts: [],
  placeholders: {
    restraintOutcome: {
      kind: 'choice',
      label: 'Rekabet yasağının akıbeti',
      options: ['kaldırıldı', 'daraltıldı'],
    },
    restraintArea: {
      kind: 'text',
      label: 'Yasağın geçerli olduğu yer',
      hint: 'Örnek: İzmir ve Manisa illeri',
    },
    restraintWork: { kind: 'text', label: 'Yasaklanan iş türü', hint: 'Örnek: endüstriyel ambalaj satışı' },
    restraintEndDate: { kind: 'date', label: 'İşçinin rekabet yasağının son günü' },
    restraintAmount: { kind: 'money', label: 'Rekabet yasağı için ödenecek tutar' },
  },
  clauses: [
    {
      key: 'restraint',
      title: 'Rekabet yasağı',
      asks: ['restraintOutcome'],
      text:
        '{{employee|İşçinin|İşçilerin}}, iş sözleşmesinin sona ermesinden sonrası için ' +
        '{{employer|işverene|işverenlere}} karşı üstlendiği rekabet yasağı bu anlaşmanın konusudur.',
    },
    {
      key: 'lifted',
      title: 'Çalışma serbestliği',
      when: [{ key: 'restraintOutcome', is: ['kaldırıldı'] }],
      text:
        'Rekabet yasağı kaldırılmıştır. {{employee.titled}}, bu belgenin imzalanmasından itibaren rakip bir ' +
        'işletmede çalışmakta, böyle bir işletme kurmakta veya ona ortak olmakta serbesttir; imzadan sonraki bu ' +
        'faaliyetler için ceza koşulu veya tazminat istenemez. Kanundan doğan sır saklama yükümlülüğü sürer.',
    },
    {
      key: 'narrowed',
      title: 'Yasağın yeni sınırları',
      when: [{ key: 'restraintOutcome', is: ['daraltıldı'] }],
      text:
        'Rekabet yasağı, yer bakımından {{restraintArea}}, iş türü bakımından {{restraintWork}} ile ' +
        'sınırlandırılmıştır. {{employee.titled}}, {{employmentEndDate}} tarihinden {{restraintEndDate}} ' +
        'gününün sonuna kadar bu sınırlar içinde rakip bir işletme kurmamayı, böyle bir işletmede ' +
        'çalışmamayı ve ona ortak olmamayı kabul ve taahhüt eder. Yasağın bunu aşan kısmı kalkmıştır.',
      note:
        'Sözleşmeyi işveren haklı bir sebep olmadan ya da işçi işverene yüklenebilen bir nedenle ' +
        'feshetmişse yasak zaten sona ermiştir (TBK 447/2).',
    },
    {
      key: 'payment',
      title: 'Rekabet yasağına ilişkin ödeme',
      optional: true,
      pay: { debt: 'rekabet yasağı ödemesi', amounts: ['restraintAmount'] },
      text:
        '{{nonCompetePayer.titled}}, rekabet yasağından doğan para talebinin karşılığı olarak ' +
        '{{restraintAmount}} tutarını {{nonCompetePayee.dative}} {{nonCompeteTerms}} ödemeyi kabul ve taahhüt ' +
        'eder.',
      note:
        'Geçmiş bir ihlalin karşılığını işçi, yasağa uymanın karşılığını işveren öder (TBK 445/2, 446); ' +
        'borçluyu buna göre seçin.',
    },
  ],
};
