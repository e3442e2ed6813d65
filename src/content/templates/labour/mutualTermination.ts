import type { SubTopic } from '../template';
import { employment } from './employment';

export const mutualTermination: SubTopic = {
  key: 'mutualTermination',
  name: 'İkale (anlaşarak sona erdirme)',
  shortName: 'İkale',
  voluntaryOnly: true,
  base: employment,
  claims: ['iş sözleşmesinin anlaşmayla sona erdirilmesi'],
  articles: 'TBK 26, 420; GVK 25; 4447 md. 51',
  conflicts: ['reinstatement', 'noReinstatement'],
  placeholders: {
    existingDispute: {
      kind: 'text',
      label: 'İkaleden önceki uyuşmazlık',
      hint: 'Örnek: görev yeri değişikliğinin işçiyi bağlayıp bağlamadığı',
    },
    proposingParty: { kind: 'party', label: 'İkaleyi öneren taraf' },
    extraBenefit: { kind: 'money', label: 'İkale ek menfaati' },
    exitHandovers: {
      kind: 'items',
      label: 'Ayrılırken teslim edilecekler',
      columns: [
        { key: 'asset', label: 'Eşya veya belge', kind: 'text' },
        { key: 'from', label: 'Teslim edecek', kind: 'party' },
        { key: 'date', label: 'Son gün', kind: 'date' },
      ],
    },
  },
  clauses: [
    {
      key: 'dispute',
      title: 'İkalenin nedeni',
      text:
        'Taraflar arasında, arabuluculuğa başvurulmadan önce şu konuda uyuşmazlık doğmuştur: ' +
        '{{existingDispute}}. İş sözleşmesinin anlaşmayla sona erdirilmesi {{proposingParty}} tarafından ' +
        'önerilmiştir; taraflar bu bilginin belgeye yazılmasına rıza gösterir.',
    },
    {
      key: 'lastDay',
      title: 'Sözleşmenin anlaşmayla sona ermesi',
      text:
        '{{employee.titled}} ile {{employer.titled}}, iş sözleşmesini karşılıklı ve serbest iradeleriyle ' +
        '{{employmentEndDate}} günü mesai bitimi itibarıyla sona erdirir. O güne kadar işleyen ücret ve ' +
        'sosyal haklar ayrıca ödenir.',
      note:
        'İşsizlik ödeneği veya belirli bir SGK çıkış kodu vaat etmeyin: ikale, ödeneğe hak kazandıran sona ' +
        'erme hâlleri arasında sayılmamıştır (4447 md. 51).',
    },
    {
      key: 'payment',
      title: 'Ek menfaat',
      pay: { debt: 'ikale ek menfaati', amounts: ['extraBenefit'], payer: 'employer', payee: 'employee' },
      text:
        '{{mutualTerminationPayer.titled}}, sözleşmenin anlaşmayla sona ermesi karşılığında {{amountBasis}} ' +
        '{{extraBenefit}} tutarındaki ek menfaati {{mutualTerminationPayee.dative}} {{mutualTerminationTerms}} ' +
        'ödemeyi kabul ve taahhüt eder. Ek menfaat, kanundan doğan işçilik alacaklarından ayrıdır ve onlara ' +
        'mahsup edilemez.',
    },
    {
      key: 'handovers',
      title: 'Eşya ve belgelerin teslimi',
      optional: true,
      text:
        'Aşağıda adı yazılı {{exitHandovers|taraf|her taraf}}, karşısında gösterilen eşya veya belgeyi son ' +
        'güne kadar işyerinde, tutanak karşılığında diğer tarafa teslim etmeyi kabul ve taahhüt eder:\n' +
        '{{exitHandovers}}',
    },
  ],
};
