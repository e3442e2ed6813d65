import type { SubTopic } from '../template';
import { commercialBase } from './commercialBase';

export const worksContract: SubTopic = {
  key: 'worksContract',
  name: 'Eser ve inşaat sözleşmesi, hakediş',
  shortName: 'Eser ve hakediş',
  base: commercialBase,
  claims: ['hakediş hesabından doğan alacak'],
  articles: 'TBK 470, 475, 479, 480, 484; İİK 30',
  conflicts: [],
  placeholders: {
    worksOwner: { kind: 'party', label: 'İş sahibi', capacities: ['iş sahibi'] },
    contractor: { kind: 'party', label: 'Yüklenici', capacities: ['yüklenici'] },
    worksSite: { kind: 'text', label: 'İşin yapıldığı adres' },
    workStatus: {
      kind: 'text',
      label: 'İş ve geldiği aşama',
      hint: 'Örnek: depo binası yapımı; kaba inşaat ve çatı bitmiş, zemin kaplaması yapılmamıştır',
    },
    worksOutcome: { kind: 'choice', label: 'Eser sözleşmesinin durumu', options: ['devam', 'sona erme'] },
    worksBalance: {
      kind: 'money',
      label: 'Hakediş bakiyesi',
      hint: 'Ödemeler, kesintiler ve gecikme cezaları düşüldükten sonra kalan tutar.',
    },
    remainingWorks: {
      kind: 'items',
      label: 'Eserdeki eksik ve ayıplı işler',
      columns: [
        { key: 'work', label: 'Yapılacak iş', kind: 'text' },
        { key: 'standard', label: 'Uyulacak ölçüt', kind: 'text' },
        { key: 'lastDay', label: 'Son gün', kind: 'date' },
      ],
    },
    siteHandoverDate: { kind: 'date', label: 'İş sahasının teslim tarihi' },
    retentions: {
      kind: 'items',
      label: 'Yükleniciye geri verilecek teminatlar',
      hint: 'Teminat mektubunu bankası, tarihi ve numarasıyla yazın.',
      columns: [
        { key: 'description', label: 'Teminat', kind: 'text' },
        { key: 'returnDate', label: 'Son gün', kind: 'date' },
        { key: 'amount', label: 'Tutar', kind: 'money' },
      ],
    },
    retentionIban: { kind: 'iban', label: 'Nakit teminatın ödeneceği hesap' },
  },
  clauses: [
    {
      key: 'status',
      title: 'İş ve geldiği aşama',
      text:
        '{{contractor.titled}} tarafından {{worksOwner.titled}} için {{worksSite}} adresinde üstlenilen iş ve ' +
        'işin bu belgenin tarihindeki durumu şöyledir: {{workStatus}}.',
      asks: ['worksOutcome'],
    },
    {
      key: 'continuation',
      title: 'Eser sözleşmesinin devamı',
      when: [{ key: 'worksOutcome', is: ['devam'] }],
      text:
        'Eser sözleşmesi, bu belgeyle değiştirilmeyen hükümleriyle yürürlükte kalır. Bu belgenin tarihinden ' +
        'sonra doğacak hakedişler bu anlaşmanın dışındadır.',
    },
    {
      key: 'termination',
      title: 'Eser sözleşmesinin sona ermesi',
      when: [{ key: 'worksOutcome', is: ['sona erme'] }],
      text:
        'Eser sözleşmesi, bu belgenin tarihi itibarıyla ileriye etkili olarak sona ermiştir. İşin yapılmış kısmı ' +
        '{{worksOwner|iş sahibinde|iş sahiplerinde}} kalır. Bu belgede açıkça üstlenilmeyen işlerin tamamlanması ' +
        've yapılmamış işlerin bedeli istenemez. Sonradan ortaya çıkacak gizli ayıplardan doğan haklar saklıdır.',
    },
    {
      key: 'payment',
      title: 'Hakediş bakiyesinin ödenmesi',
      text:
        'Taraflar, bu belgenin tarihine kadar yapılan işin bedelini ödemeler, kesintiler ve varsa gecikme ' +
        'cezalarıyla karşılaştırmış ve hesabın bakiyesini {{worksBalance}} olarak belirlemiştir. ' +
        '{{worksContractPayer.titled}}, bu tutarı {{worksContractPayee.dative}} {{worksContractTerms}} ödemeyi ' +
        'kabul ve taahhüt eder.',
      pay: { debt: 'hakediş bakiyesi', amounts: ['worksBalance'] },
      note:
        'Bakiyeyi çoğunlukla iş sahibi öder; avans ve cezalar yapılan işin bedelini aşıyorsa ödeyen ' +
        'yüklenicidir.',
    },
    {
      key: 'remainingWorks',
      title: 'Eksik ve ayıplı işlerin tamamlanması',
      optional: true,
      text:
        '{{contractor.titled}}, aşağıdaki {{remainingWorks|işi|işlerin her birini}} {{worksSite}} ' +
        'adresinde, ek bedel istemeksizin, karşısında yazılı ölçüte uygun olarak ve son güne kadar ' +
        'tamamlamayı kabul ve taahhüt eder:\n' +
        '{{remainingWorks}}\n' +
        '{{worksOwner.titled}}, bu süre boyunca iş sahasına girilmesine izin vermeyi kabul ve taahhüt eder.',
      note:
        'İşi ve ölçütü, bir bilirkişinin bedelini hesaplayabileceği açıklıkta yazın: yer, miktar, malzeme, ' +
        'proje veya şartname maddesi (İİK 30).',
    },
    {
      key: 'siteHandover',
      title: 'İş sahasının teslimi',
      optional: true,
      text:
        '{{contractor.titled}}, {{worksSite}} adresindeki iş sahasını kendi personel, makine ve malzemelerinden ' +
        'boşaltarak en geç {{siteHandoverDate}} tarihine kadar {{worksOwner.dative}} tutanakla teslim etmeyi ' +
        'kabul ve taahhüt eder.',
    },
    {
      key: 'retentions',
      title: 'Yüklenici teminatlarının geri verilmesi',
      optional: true,
      text:
        '{{worksOwner.titled}}, aşağıdaki {{retentions|teminatı|teminatların her birini}} karşısında yazılı son ' +
        'güne kadar {{contractor.dative}} geri vermeyi kabul ve taahhüt eder:\n{{retentions}}\nBu borç hakediş ' +
        'bakiyesinden ayrıdır. Belgeye bağlı teminat, belgenin aslı teslim edilerek geri verilir.[[ Nakit ' +
        'teminat {{retentionIban}} hesabına ödenir.]]',
    },
  ],
};
