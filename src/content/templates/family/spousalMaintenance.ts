import type { SubTopic } from '../template';
import { familyRelationship } from './familyRelationship';
import { MAINTENANCE_INDEXES } from './maintenanceIndexes';

export const spousalMaintenance: SubTopic = {
  key: 'spousalMaintenance',
  name: 'Yoksulluk nafakası (boşanmadan sonra)',
  shortName: 'Yoksulluk nafakası',
  voluntaryOnly: true,
  base: familyRelationship,
  claims: ['yoksulluk nafakası'],
  articles: 'TMK 175, 176, 178; TBK 144',
  conflicts: ['brokenEngagement'],
  placeholders: {
    maintenanceOrder: {
      kind: 'text',
      label: 'Mevcut nafaka kararı ve tutarı',
      hint: 'Mahkemeyi, karar numarasını ve bugünkü aylık tutarı; karar yoksa bunu yazın.',
    },
    maintenanceMode: {
      kind: 'choice',
      label: 'Yoksulluk nafakasının yeni biçimi',
      options: ['aylık', 'toptan', 'sona erme'],
    },
    monthlyMaintenance: { kind: 'money', label: 'Aylık yoksulluk nafakası' },
    maintenanceStartDate: { kind: 'date', label: 'Yeni nafaka düzeninin başlangıcı' },
    maintenanceDay: { kind: 'count', label: 'Yoksulluk nafakasının ödeme günü', hint: 'Ayın kaçıncı günü' },
    maintenanceIban: { kind: 'iban', label: 'Yoksulluk nafakasının yatacağı hesap' },
    maintenanceIndex: {
      kind: 'text',
      label: 'Yoksulluk nafakasının artış ölçütü',
      options: MAINTENANCE_INDEXES,
    },
    maintenanceEnd: {
      kind: 'text',
      label: 'Yoksulluk nafakasının süresi',
      hint: 'Örnek: 31.01.2032 tarihine kadar',
    },
    maintenanceCapital: { kind: 'money', label: 'Toptan yoksulluk nafakası' },
    maintenanceArrears: {
      kind: 'items',
      label: 'Birikmiş yoksulluk nafakası',
      columns: [
        { key: 'month', label: 'Ay', kind: 'text' },
        { key: 'amount', label: 'Tutar', kind: 'money' },
      ],
    },
  },
  clauses: [
    {
      key: 'order',
      title: 'Mevcut nafaka',
      asks: ['maintenanceMode'],
      text:
        'Yoksulluk nafakasının alacaklısı {{spousalMaintenancePayee}}, yükümlüsü ' +
        '{{spousalMaintenancePayer}} olup nafakanın bu belgenin tarihindeki durumu şöyledir: ' +
        '{{maintenanceOrder}}.',
    },
    {
      key: 'monthly',
      title: 'Aylık yoksulluk nafakası',
      when: [{ key: 'maintenanceMode', is: ['aylık'] }],
      text:
        'Nafaka yükümlüsü {{spousalMaintenancePayer}}, {{maintenanceStartDate}} tarihinden başlayarak aylık ' +
        '{{monthlyMaintenance}} yoksulluk nafakasını, nafaka alacaklısına ({{spousalMaintenancePayee}}) her ayın ' +
        'en geç {{maintenanceDay}}. günü {{maintenanceIban}} hesabına ödemeyi kabul ve taahhüt eder. Bu tutar, ' +
        'varsa önceki nafakanın yerine geçer; aynı ay için iki kez nafaka istenemez.',
    },
    {
      key: 'increase',
      title: 'Yoksulluk nafakasının yıllık artışı',
      when: [{ key: 'maintenanceMode', is: ['aylık'] }],
      text:
        'Aylık yoksulluk nafakası, {{maintenanceStartDate}} tarihinin her yıl dönümünde, Türkiye ' +
        'İstatistik Kurumunun o güne kadar açıkladığı son veri esas alınarak {{maintenanceIndex}} oranında ' +
        'kendiliğinden artar.',
    },
    {
      key: 'duration',
      title: 'Yoksulluk nafakasının süresi',
      when: [{ key: 'maintenanceMode', is: ['aylık'] }],
      text:
        'Aylık yoksulluk nafakasının ödeneceği süre şudur: {{maintenanceEnd}}. Nafaka, alacaklının yeniden ' +
        'evlenmesi veya taraflardan birinin ölümü hâlinde kendiliğinden kalkar. Kanunda sayılan diğer nedenlerle ' +
        'nafakanın kaldırılmasını, artırılmasını veya azaltılmasını mahkemeden isteme hakkı saklıdır.',
      note:
        'Süreyi açıkça kararlaştırın. TMK 175’teki “süresiz olarak” ibaresi, 30.06.2027 tarihinden geçerli ' +
        'olmak üzere iptal edildi (AYM E. 2025/156, K. 2026/131).',
    },
    {
      key: 'capital',
      title: 'Nafakanın toptan ödenmesi',
      when: [{ key: 'maintenanceMode', is: ['toptan'] }],
      pay: { debt: 'yoksulluk nafakası', amounts: ['maintenanceCapital'] },
      text:
        'Nafaka yükümlüsü {{spousalMaintenancePayer}}, {{maintenanceStartDate}} tarihinden itibaren işleyecek ' +
        'aylık yoksulluk nafakasının yerine toptan {{maintenanceCapital}} tutarını, nafaka alacaklısına ' +
        '({{spousalMaintenancePayee}}) {{spousalMaintenanceTerms}} ödemeyi kabul ve taahhüt eder. Toptan ' +
        'ödemenin karşıladığı dönem için ayrıca aylık nafaka istenemez.',
    },
    {
      key: 'ending',
      title: 'Yoksulluk nafakasının sona ermesi',
      when: [{ key: 'maintenanceMode', is: ['sona erme'] }],
      text:
        'Yoksulluk nafakası {{maintenanceStartDate}} tarihinden itibaren işlemez. Nafaka alacaklısı ' +
        '{{spousalMaintenancePayee}}, bu tarihle başlayan dönem için yoksulluk nafakası istememeyi ve icra ' +
        'takibi yapmamayı kabul ve taahhüt eder. Bu hüküm, daha önce işlemiş nafakayı etkilemez.',
    },
    {
      key: 'arrears',
      title: 'Birikmiş yoksulluk nafakası',
      optional: true,
      pay: {
        key: 'maintenanceArrears',
        debt: 'birikmiş yoksulluk nafakası',
        amounts: ['maintenanceArrears'],
        payer: 'spousalMaintenancePayer',
        payee: 'spousalMaintenancePayee',
      },
      text:
        'Nafaka yükümlüsü {{maintenanceArrearsPayer}}, aşağıdaki {{maintenanceArrears|aya|aylara}} ait toplam ' +
        '{{maintenanceArrearsTotal}} tutarındaki birikmiş nafakayı, nafaka alacaklısına ' +
        '({{maintenanceArrearsPayee}}) {{maintenanceArrearsTerms}} ödemeyi kabul ve taahhüt ' +
        'eder:\n{{maintenanceArrears}}',
    },
  ],
};
