import type { SubTopic } from '../template';
import { commercialBase } from './commercialBase';
import { salvageClause } from './salvageClause';

export const carriage: SubTopic = {
  key: 'carriage',
  name: 'Taşıma: ziya, hasar, gecikme ve taşıma ücreti',
  shortName: 'Taşıma',
  base: commercialBase,
  claims: ['taşımadan doğan tazminat veya ücret alacağı'],
  articles: 'TTK 875, 880, 882, 886, 1472; TBK 139',
  conflicts: [],
  placeholders: {
    sender: { kind: 'party', label: 'Gönderen veya yükün sahibi', capacities: ['gönderen'] },
    carrier: { kind: 'party', label: 'Taşıyıcı', capacities: ['taşıyıcı'] },
    consignment: {
      kind: 'text',
      label: 'Gönderi ve olay',
      hint: 'Yükü, taşıma belgesinin tarih ve numarasını, güzergâhı ve ne olduğunu yazın.',
    },
    cargoCompensation: {
      kind: 'money',
      label: 'Ziya, hasar veya gecikme tazminatı',
      hint: 'Tazminat kararlaştırılmadıysa boş bırakın.',
    },
    freightOwed: { kind: 'money', label: 'Ödenmemiş taşıma ücreti', hint: 'Ücret borcu yoksa boş bırakın.' },
    carriageBalance: {
      kind: 'money',
      label: 'Taşıma hesabının bakiyesi',
      hint: 'Hem tazminat hem ücret varsa aralarındaki fark.',
    },
    cargoInsurerPaid: { kind: 'money', label: 'Yük sigortacısının ödediği tutar' },
    salvageTerms: {
      kind: 'text',
      label: 'Hasarlı malın kimde kalacağı',
      hint: 'Örnek: hasarlı mal, bulunduğu durumda sahibinde kalır',
    },
  },
  clauses: [
    {
      key: 'consignment',
      title: 'Taşıma ve taşımadan doğan alacaklar',
      text:
        '{{sender.titled}} ile {{carrier.titled}} arasında uyuşmazlığa konu olan taşıma ve olay şudur: ' +
        '{{consignment}}.[[ Bu olay nedeniyle {{carrier|taşıyıcının|taşıyıcıların}} ödemesi gereken tazminat ' +
        '{{cargoCompensation}} olarak belirlenmiştir.]][[ {{carrier|Taşıyıcının|Taşıyıcıların}} ödenmemiş taşıma ' +
        'ücreti alacağı {{freightOwed}} tutarındadır.]]',
    },
    {
      key: 'setOff',
      title: 'Tazminat ile taşıma ücretinin takası',
      when: [
        { key: 'cargoCompensation', filled: true },
        { key: 'freightOwed', filled: true },
      ],
      text:
        'Taraflar, tazminat alacağı ile taşıma ücreti alacağını takas etmiştir. Her iki alacak, daha az ' +
        'olanın tutarı kadar sona ermiştir.',
    },
    {
      key: 'payment',
      title: 'Taşıma bakiyesinin ödenmesi',
      text:
        '{{carriagePayer.titled}}, bu taşımanın hesabından kalan {{carriageBalance}} tutarındaki borcu ' +
        '{{carriagePayee.dative}} {{carriageTerms}} ödemeyi kabul ve taahhüt eder.',
      pay: { debt: 'taşıma bakiyesi', amounts: ['carriageBalance'] },
    },
    salvageClause,
    {
      key: 'insurerPayment',
      title: 'Yük sigortasından alınan ödeme',
      optional: true,
      text:
        'Yük sigortacısı aynı olay için daha önce {{cargoInsurerPaid}} ödemiştir. Taşıma için ' +
        'kararlaştırılan tazminat, zararın bu ödemeyle karşılanmayan kısmına ilişkindir ve sigortacıya ' +
        'geçmiş olan hakları etkilemez.',
      note:
        'Sigortacının ödediği kısım için talep hakkı sigortacıya geçmiştir (TTK 1472). Gönderen bu kısım ' +
        'üzerinde anlaşamaz ve taşıyıcıyı ibra edemez.',
    },
  ],
};
