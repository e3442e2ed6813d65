import type { SubTopic } from '../template';
import { neighbouring } from './neighbouring';
import { WORK_COLUMNS } from './workColumns';

export const neighbourNuisance: SubTopic = {
  key: 'neighbourNuisance',
  name: 'Gürültü, koku ve diğer taşkınlıklar',
  shortName: 'Gürültü ve taşkınlık',
  base: neighbouring,
  claims: ['komşuluk hukukuna aykırı taşkınlığın giderilmesi'],
  articles: 'TMK 730, 737, 738, 740, 742; KMK 18; İİK 30',
  conflicts: [],
  placeholders: {
    nuisanceSource: {
      kind: 'text',
      label: 'Rahatsızlığın kaynağı',
      hint: 'Gürültü, duman, koku, su, kazı veya dallar. Örnek: arka bahçedeki soğutucunun gürültüsü',
    },
    restrictions: {
      kind: 'items',
      label: 'Komşunun uyacağı sınırlamalar',
      columns: [
        { key: 'conduct', label: 'Davranış', kind: 'text' },
        { key: 'limit', label: 'Yasak veya sınır', kind: 'text' },
        { key: 'firstDay', label: 'İlk gün', kind: 'date' },
      ],
    },
    preventiveWorks: { kind: 'items', label: 'Rahatsızlığı önleyecek işler', columns: WORK_COLUMNS },
    nuisanceAmount: { kind: 'money', label: 'Komşuya ödenecek tazminat' },
  },
  clauses: [
    {
      key: 'source',
      title: 'Rahatsızlığın kaynağı',
      text:
        'Tarafların komşuluk ilişkisinde gidermeyi kararlaştırdıkları rahatsızlık şudur: ' +
        '{{nuisanceSource}}.',
    },
    {
      key: 'restrictions',
      title: 'Uyulacak sınırlamalar',
      text:
        '{{responsibleParty.titled}}, taşınmazı kullanırken aşağıdaki ' +
        '{{restrictions|sınırlamaya|sınırlamalardan her birine}} karşısında yazılı günden başlayarak ' +
        'uymayı ve taşınmazdan {{responsibleParty|kendi izniyle|kendi izinleriyle}} yararlananların da ' +
        'uymasını sağlamayı {{affectedParty.titled}} lehine kabul ve taahhüt eder:\n' +
        '{{restrictions}}',
      note:
        'Sınırı gün, saat, uzaklık veya ölçülebilir bir değerle yazın. “Rahatsız etmeyecektir” gibi bir ' +
        'söz icra edilemez (İİK 30).',
    },
    {
      key: 'prevention',
      title: 'Rahatsızlığı önleyecek işler',
      text:
        'Rahatsızlığın yinelenmemesi için aşağıdaki {{preventiveWorks|önlem|önlemler}} alınacaktır:\n' +
        '{{preventiveWorks}}\n' +
        'Tabloda işi yapacağı gösterilen taraf, o işi son gününe kadar tamamlamayı ve sonrasında işler ' +
        'durumda tutmayı kabul ve taahhüt eder; başkası gösterilmedikçe giderini de karşılar.',
      optional: true,
    },
    {
      key: 'compensation',
      title: 'Geçmiş rahatsızlığın tazmini',
      text:
        '{{neighbourNuisancePayer.titled}}, rahatsızlık yüzünden bu belgenin tarihine kadar doğan zararın ' +
        'karşılığı olarak {{neighbourNuisanceTotal}} tutarını {{neighbourNuisancePayee.dative}} ' +
        '{{neighbourNuisanceTerms}} ödemeyi kabul ve taahhüt eder. Ödemenin kabulü, rahatsızlığın sürmesine rıza ' +
        'sayılmaz.',
      optional: true,
      pay: {
        debt: 'komşuluk tazminatı',
        amounts: ['nuisanceAmount'],
        payer: 'responsibleParty',
        payee: 'affectedParty',
      },
    },
  ],
};
