import type { SubTopic } from '../template';
import { familyRelationship } from './familyRelationship';
import { MAINTENANCE_INDEXES } from './maintenanceIndexes';

export const relativeSupport: SubTopic = {
  key: 'relativeSupport',
  name: 'Yardım nafakası ve ergin çocuğun eğitim gideri',
  shortName: 'Yardım nafakası',
  voluntaryOnly: true,
  base: familyRelationship,
  claims: ['yardım nafakası'],
  articles: 'TMK 328, 330, 331, 364, 365',
  conflicts: [],
  placeholders: {
    supportRecipient: {
      kind: 'party',
      label: 'Yardım nafakası alacaklısı',
      capacities: ['nafaka alacaklısı', 'ergin çocuk'],
    },
    supportGround: {
      kind: 'text',
      label: 'Hısımlık ve ihtiyaç',
      hint: 'Örnek: alacaklı, yükümlünün kızıdır; üniversite öğrenimi sürmektedir ve geliri yoktur',
    },
    supportShares: {
      kind: 'items',
      label: 'Nafaka yükümlüleri ve aylık tutarlar',
      columns: [
        { key: 'party', label: 'Nafaka yükümlüsü', kind: 'party' },
        { key: 'amount', label: 'Aylık tutar', kind: 'money' },
      ],
    },
    supportStartDate: { kind: 'date', label: 'Yardım nafakasının başlangıcı' },
    supportDay: { kind: 'count', label: 'Yardım nafakasının ödeme günü', hint: 'Ayın kaçıncı günü' },
    supportIban: { kind: 'iban', label: 'Yardım nafakasının yatacağı hesap' },
    supportIndex: { kind: 'text', label: 'Yardım nafakasının artış ölçütü', options: MAINTENANCE_INDEXES },
    supportEnd: {
      kind: 'text',
      label: 'Yardım nafakasının süresi',
      hint: 'Örnek: 30.06.2030 tarihine kadar',
    },
    supportItems: {
      kind: 'items',
      label: 'Birikmiş yardım nafakası ve eğitim giderleri',
      columns: [
        {
          key: 'claim',
          label: 'Alacak kalemi',
          kind: 'text',
          options: ['birikmiş nafaka', 'öğrenim ücreti', 'yurt ücreti', 'kitap ve ders gereci gideri'],
        },
        { key: 'amount', label: 'Tutar', kind: 'money' },
      ],
    },
  },
  clauses: [
    {
      key: 'need',
      title: 'Yardım nafakasının dayanağı',
      text:
        '{{supportRecipient|Nafaka alacaklısı|Nafaka alacaklıları}} {{supportRecipient}} ergindir ve bu ' +
        'anlaşmaya kendi {{supportRecipient|adına|adlarına}} taraftır. Nafakanın dayandığı hısımlık ve ' +
        'ihtiyaç şöyledir: {{supportGround}}.',
      note: 'Ergin çocuk dosyada taraf olmalı ve kendisi imzalamalıdır; ana veya babası onun yerine anlaşamaz.',
    },
    {
      key: 'monthly',
      title: 'Aylık yardım nafakası',
      text:
        'Aşağıda adı yazılı {{supportShares|nafaka yükümlüsü|nafaka yükümlülerinden her biri}}, ' +
        '{{supportStartDate}} tarihinden başlayarak, karşısında gösterilen aylık nafakayı ' +
        '{{supportRecipient|alacaklıya|eşit paylarla alacaklılara}} ({{supportRecipient}}) her ayın en geç ' +
        '{{supportDay}}. günü {{supportIban}} hesabına ödemeyi kabul ve taahhüt eder:\n{{supportShares}}',
    },
    {
      key: 'increase',
      title: 'Yardım nafakasının süresi ve artışı',
      text:
        'Yardım nafakasının ödeneceği süre şudur: {{supportEnd}}. Aylık tutar, nafakanın başlangıcından itibaren ' +
        'her on iki ayın sonunda, ihtar gerekmeksizin {{supportIndex}} oranında artar; hesapta Türkiye ' +
        'İstatistik Kurumunun o güne kadar açıkladığı son veri kullanılır.',
    },
    {
      key: 'payment',
      title: 'Birikmiş nafaka ve eğitim giderleri',
      optional: true,
      pay: { debt: 'birikmiş nafaka ve eğitim gideri', amounts: ['supportItems'], payee: 'supportRecipient' },
      text:
        '{{relativeSupportPayer.titled}}, aylık nafakadan ayrı olarak, aşağıda dökümü yapılan toplam ' +
        '{{relativeSupportTotal}} tutarını {{relativeSupportPayee.dative}} {{relativeSupportTerms}} ödemeyi ' +
        'kabul ve taahhüt eder:\n{{supportItems}}',
    },
    {
      key: 'change',
      title: 'Durumun değişmesi',
      text:
        'İhtiyacın veya ödeme gücünün sonradan değişmesi hâlinde, yardım nafakasının artırılmasını, ' +
        'azaltılmasını veya kaldırılmasını mahkemeden isteme hakkı saklıdır.',
    },
  ],
};
