import type { SubTopic } from '../template';
import { consumerBase } from './consumerBase';
import { notesReturnClause } from './notesReturnClause';

export const holidayContract: SubTopic = {
  key: 'holidayContract',
  name: 'Paket tur ve devre tatil',
  base: consumerBase,
  claims: ['tatil sözleşmesinden doğan bedel iadesi veya tazminat'],
  articles: 'TKHK 50, 51; 6325 md. 17/B',
  conflicts: [],
  placeholders: {
    holidayKind: {
      kind: 'choice',
      label: 'Tatil sözleşmesinin türü',
      options: ['paket tur', 'devre tatil', 'devre mülk'],
    },
    holidayOutcome: { kind: 'choice', label: 'Tatil sözleşmesinin durumu', options: ['sona erme', 'devam'] },
    holidayItems: {
      kind: 'items',
      label: 'Tatil sözleşmesi için ödenecekler',
      columns: [
        {
          key: 'claim',
          label: 'Alacak',
          kind: 'text',
          options: [
            'bedel iadesi',
            'bedel indirimi',
            'boşa harcanan tatil zamanı tazminatı',
            'ek ulaşım ve konaklama gideri',
          ],
        },
        { key: 'amount', label: 'Tutar', kind: 'money' },
      ],
    },
    substituteHoliday: {
      kind: 'items',
      label: 'Telafi tatili',
      hint: 'Tesisi, gece ve kişi sayısını, konaklama türünü ve ulaşımı yazın.',
      columns: [
        { key: 'content', label: 'Tatilin içeriği', kind: 'text' },
        { key: 'lastDay', label: 'Son gün', kind: 'date' },
        { key: 'value', label: 'Değer', kind: 'money' },
      ],
    },
    duesStopDate: { kind: 'date', label: 'Tesis giderlerinin kesileceği tarih' },
    timeshareUnit: { kind: 'parcel', label: 'Geri devredilecek devre mülk' },
    timesharePeriod: { kind: 'text', label: 'Devre mülkün dönemi', hint: 'Örnek: 1–15 Ağustos' },
    timeshareTransferDate: { kind: 'date', label: 'Devre mülkün geri devir tarihi' },
  },
  clauses: [
    {
      key: 'termination',
      title: 'Tatil sözleşmesinin sona ermesi',
      when: [{ key: 'holidayOutcome', is: ['sona erme'] }],
      text:
        'Taraflar arasındaki {{holidayKind}} sözleşmesi, bu belgenin tarihi itibarıyla sona ermiştir. ' +
        '{{trader.titled}}, sözleşme bedelinin ödenmemiş kısmını istememeyi ve sona erme nedeniyle iptal bedeli ' +
        'veya ceza almamayı kabul ve taahhüt eder.',
    },
    {
      key: 'continuation',
      title: 'Tatil sözleşmesinin geçerli kalması',
      when: [{ key: 'holidayOutcome', is: ['devam'] }],
      text:
        'Taraflar arasındaki {{holidayKind}} sözleşmesi, bu belgeyle değiştirilmeyen hükümleriyle geçerli ' +
        'kalır. {{consumer|Tüketicinin|Tüketicilerin}} henüz kullanmadığı tatil hakları bu anlaşmadan ' +
        'etkilenmez.',
    },
    {
      key: 'payment',
      title: 'Tatil sözleşmesinden doğan alacağın ödenmesi',
      text:
        'Taraflar, {{holidayKind}} sözleşmesi nedeniyle ödenecek {{holidayItems|alacağı|alacakları}} şöyle ' +
        'belirlemiştir:\n{{holidayItems}}\n{{holidayContractPayer.titled}}, {{holidayItems.total}} tutarındaki ' +
        'bu borcu {{holidayContractPayee.dative}} {{holidayContractTerms}} ödemeyi kabul ve taahhüt eder. Ödeme ' +
        'yerine kupon, puan veya tatil çeki verilemez.',
      pay: {
        debt: 'tatil sözleşmesinden doğan alacak',
        amounts: ['holidayItems'],
        payer: 'trader',
        payee: 'consumer',
      },
      asks: ['holidayOutcome'],
    },
    {
      key: 'substitute',
      title: 'Telafi tatili',
      optional: true,
      text:
        '{{trader.titled}}, aşağıdaki {{substituteHoliday|tatili|tatillerin her birini}}, ek bedel istemeksizin, ' +
        'karşısında yazılı son güne kadar {{consumer.titled}} için sağlamayı kabul ve taahhüt ' +
        'eder:\n{{substituteHoliday}}\n{{trader.titled}}, süresinde sağlanmayan tatilin tabloda yazılı değerini ' +
        'son günü izleyen gün {{consumer|tüketiciye|tüketicilere}} ödemeyi kabul ve taahhüt eder.',
      note:
        'Tatilin sağlanıp sağlanmadığını icra dairesi araştıramaz. Çekişmeyi önlemek için giriş ve çıkış ' +
        'günlerini tatilin içeriğine yazın.',
    },
    {
      key: 'duesStop',
      title: 'Tesis giderlerinin sona ermesi',
      optional: true,
      when: [
        { key: 'holidayOutcome', is: ['sona erme'] },
        { key: 'holidayKind', is: ['devre tatil', 'devre mülk'] },
      ],
      text:
        '{{trader.titled}}, {{duesStopDate}} tarihinden sonraki dönem için ' +
        '{{consumer|tüketiciden|tüketicilerden}} aidat, bakım veya işletme gideri adı altında ödeme ' +
        'istememeyi; tesis yönetiminin bu dönem için isteyeceği giderleri de karşılamayı kabul ve taahhüt ' +
        'eder.',
    },
    { ...notesReturnClause, optional: true, when: [{ key: 'holidayOutcome', is: ['sona erme'] }] },
    {
      key: 'transferBack',
      title: 'Devre mülkün geri devri',
      conveysLand: true,
      optional: true,
      when: [
        { key: 'holidayOutcome', is: ['sona erme'] },
        { key: 'holidayKind', is: ['devre mülk'] },
      ],
      text:
        'Her yılın {{timesharePeriod}} dönemine ait devre mülk hakkı, {{timeshareUnit}} taşınmazdaki paya ' +
        'bağlıdır. {{consumer.titled}}, bu payı devre mülk hakkıyla birlikte en geç ' +
        '{{timeshareTransferDate}} tarihine kadar devretmeyi; {{trader.titled}} ise tapu harç ve ' +
        'giderlerini karşılayarak devralmayı kabul ve taahhüt eder. Taraflar, payın ' +
        '{{trader|devralan adına|devralanlar adına eşit oranda}} tapuya tesciline rıza gösterir.',
    },
  ],
};
