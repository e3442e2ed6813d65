import type { SubTopic } from '../template';
import { commonProperty } from './commonProperty';
import { OWNER_PAYMENT_COLUMNS } from './ownerColumns';

export const estatePartition: SubTopic = {
  key: 'estatePartition',
  name: 'Mirasın paylaşılması',
  base: commonProperty,
  claims: ['mirasın paylaşılması'],
  articles: 'TMK 640, 642, 646, 669, 676, 677, 681; 6325 md. 17/B, 18/B',
  conflicts: [],
  placeholders: {
    deceasedName: { kind: 'text', label: 'Mirasbırakanın adı soyadı' },
    laterAssets: {
      kind: 'text',
      label: 'Sonradan bulunan malların paylaşımı',
      options: ['her mirasçı miras payı oranında hak sahibi olur'],
    },
    deathDate: { kind: 'date', label: 'Mirasbırakanın ölüm tarihi' },
    estateScope: {
      kind: 'choice',
      label: 'Terekenin ne kadarı paylaşılıyor?',
      options: ['tamamı', 'bir kısmı'],
    },
    estateAssets: {
      kind: 'items',
      label: 'Tereke malları ve alan mirasçılar',
      hint: 'Taşınmazı ada ve parseliyle yazın. Eşit olmayan payları ayrı satırlarda gösterin.',
      columns: [
        { key: 'asset', label: 'Mal veya hak', kind: 'text' },
        { key: 'value', label: 'Değeri', kind: 'money' },
        { key: 'party', label: 'Alan mirasçı', kind: 'party' },
      ],
    },
    heirPayments: { kind: 'items', label: 'Mirasçılara yapılacak ödemeler', columns: OWNER_PAYMENT_COLUMNS },
    estateDebts: {
      kind: 'items',
      label: 'Tereke borçları',
      hint: 'Bilinen borç yoksa boş bırakın.',
      columns: [
        { key: 'debt', label: 'Borç ve alacaklısı', kind: 'text' },
        { key: 'party', label: 'Üstlenen mirasçı', kind: 'party' },
        { key: 'amount', label: 'Tutar', kind: 'money' },
      ],
    },
  },
  clauses: [
    {
      key: 'estate',
      title: 'Paylaşılan miras',
      text:
        'Mirasbırakan {{deceasedName}}, {{deathDate}} tarihinde ölmüştür. Bilinen terekesinin ' +
        '{{estateScope}} bu belgeyle paylaşılmaktadır. Bu belge, mirasçılar arasında 4721 sayılı Türk ' +
        'Medeni Kanunu’nun 676. maddesi anlamında yazılı paylaşma sözleşmesidir.',
    },
    {
      key: 'allocation',
      title: 'Tereke mallarının paylaşılması ve teslimi',
      text:
        'Aşağıdaki her mal ve hak, karşısında adı yazılı mirasçıya; birden çok mirasçı yazılıysa eşit ' +
        'paylarla bunlara bırakılmıştır:\n' +
        '{{estateAssets}}\n' +
        'Her mirasçı, başkasına bırakılan mallardan elinde bulunanları en geç {{handoverDate}} tarihinde, ' +
        'bulundukları yerde ve belgeleriyle birlikte o mirasçıya teslim etmeyi; bunlar arasında kendi ' +
        'kullandığı taşınmaz varsa aynı tarihe kadar boşaltmayı kabul ve taahhüt eder.',
      note:
        'Paylaşılan her taşınmazı “Ortak taşınmazlar” listesine de yazın; tescile rıza maddesi o liste ' +
        'doluyken eklenir.',
    },
    {
      key: 'registrationConsent',
      title: 'Tereke taşınmazlarının tesciline rıza',
      text:
        'Mirasçıların her biri, paylaşma tablosundaki {{commonParcels|taşınmazın|her taşınmazın}}, gereken ' +
        'intikal işlemiyle birlikte, tabloya göre bırakıldığı mirasçı adına tapu siciline tescilini kabul ' +
        'eder.',
      when: [{ key: 'commonParcels', filled: true }],
      conveysLand: true,
    },
    {
      key: 'equalisation',
      title: 'Miras paylarının denkleştirilmesi',
      text:
        'Alınan malların değeri ile miras payları arasındaki fark, mirasbırakanın sağlığında yaptığı ' +
        'denkleştirmeye tabi kazandırmalar da hesaba katılarak belirlenmiştir. Aşağıda borçlu olarak ' +
        'gösterilen {{heirPayments|mirasçı|her mirasçı}}, kendi satırındaki tutarı o satırdaki alacaklıya, ' +
        '{{estatePartitionTerms}} ödemeyi kabul ve taahhüt eder:\n' +
        '{{heirPayments}}',
      optional: true,
      pay: { debt: 'miras payı farkı', amounts: ['heirPayments'] },
    },
    {
      key: 'debts',
      title: 'Tereke borçları',
      text:
        '[[Aşağıdaki {{estateDebts|borcu|borçların her birini}}, karşısında adı yazılı mirasçı ödemeyi ' +
        'üstlenir:\n' +
        '{{estateDebts}}\n' +
        ']]Bu belgeyle bir mirasçıya yüklenmeyen tereke borçlarına mirasçılar miras payları oranında ' +
        'katlanır. Bu paylaşım yalnız mirasçılar arasında geçerlidir; tereke alacaklılarını bağlamaz. ' +
        'Kendisine düşenden fazlasını ödeyen mirasçı diğerlerine rücu edebilir.',
      note:
        'Alacaklı rıza göstermedikçe mirasçılar paylaşmadan sonra da beş yıl müteselsilen sorumlu kalır ' +
        '(TMK 681).',
    },
    {
      key: 'laterAssets',
      title: 'Sonradan ortaya çıkan tereke malları',
      text:
        'Bu belgenin tarihinde bilinmeyen bir tereke malının sonradan ortaya çıkması, yapılan paylaşmayı ' +
        'etkilemez. Böyle bir mal hakkında şu kural uygulanır: {{laterAssets}}.',
    },
    {
      key: 'undividedRest',
      title: 'Paylaşılmayan tereke malları',
      text:
        'Bilindiği hâlde bu belgeye konu edilmeyen tereke malları üzerinde miras ortaklığı sürer; her ' +
        'mirasçının bunların paylaşılmasını isteme hakkı saklıdır.',
      when: [{ key: 'estateScope', is: ['bir kısmı'] }],
    },
  ],
};
