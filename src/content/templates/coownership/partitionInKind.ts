import type { SubTopic } from '../template';
import { commonProperty } from './commonProperty';
import { OWNER_PAYMENT_COLUMNS } from './ownerColumns';

export const partitionInKind: SubTopic = {
  key: 'partitionInKind',
  name: 'Aynen taksim',
  base: commonProperty,
  claims: ['ortaklığın aynen taksim yoluyla giderilmesi'],
  articles: 'TMK 642, 698, 699; 3194 md. 15, 16; 5403 md. 8; 6325 md. 17/B, 18/B',
  conflicts: [
    'shareBuyout',
    'privateSale',
    'auctionSale',
    'condoConversion',
    'conversionToShares',
    'useArrangement',
  ],
  placeholders: {
    lots: {
      kind: 'items',
      label: 'Parseller ve yeni malikleri',
      hint: 'Mevcut parseli ada ve parsel numarasıyla, yeni parseli ifraz planındaki harfiyle yazın.',
      columns: [
        { key: 'asset', label: 'Parsel', kind: 'text' },
        { key: 'origin', label: 'Durumu', kind: 'choice', options: ['mevcut parsel', 'yeni parsel'] },
        { key: 'area', label: 'Yüzölçümü (m²)', kind: 'decimal' },
        { key: 'party', label: 'Yeni maliki', kind: 'party' },
        { key: 'value', label: 'Değeri', kind: 'money' },
      ],
    },
    surveyPlanRef: {
      kind: 'text',
      label: 'İfraz planı',
      hint: 'Yeni parsel oluşuyorsa planı düzenleyeni, planın tarihini ve sayısını yazın.',
    },
    lotPayments: { kind: 'items', label: 'Taksimde ödenecek ivazlar', columns: OWNER_PAYMENT_COLUMNS },
  },
  clauses: [
    {
      key: 'partition',
      title: 'Ortaklığın aynen taksimle giderilmesi',
      text:
        'Malikler, ortak {{commonParcels|taşınmazı|taşınmazları}} taksim tablosunda gösterilen parseller ' +
        'hâlinde aynen bölüşerek ortaklığı gidermek konusunda oybirliğiyle anlaşmıştır.[[ Yeni parsellerin ' +
        'sınırları ve yüzölçümleri, bu belgenin eki olan şu ifraz planında gösterilmiştir: ' +
        '{{surveyPlanRef}}.]]',
      note: 'Bir parsel bölünüyorsa ifraz planını belgeye ekleyin ve “İfraz onayları” maddesini kullanın.',
    },
    {
      key: 'allocation',
      title: 'Taksim tablosu ve tescile rıza',
      text:
        'Her parselin tam mülkiyeti, karşısında adı yazılı malike bırakılmıştır:\n' +
        '{{lots}}\n' +
        'Maliklerin her biri, başkasına bırakılan parsellerdeki hakkının o malike geçmesini ve parsellerin ' +
        'tabloya göre tapu siciline tescilini kabul eder. Aynı parselin karşısında birden çok kişi ' +
        'yazılıysa tescil bunlar adına eşit paylarla yapılır.',
      conveysLand: true,
    },
    {
      key: 'equalisation',
      title: 'Parseller arasındaki değer farkı (ivaz)',
      text:
        'Parsellerin değerleri ile paylar arasındaki farkı denkleştirmek üzere, aşağıda borçlu olarak ' +
        'gösterilen {{lotPayments|malik|her malik}}, kendi satırındaki ivazı o satırdaki alacaklıya, ' +
        '{{partitionInKindTerms}} ödemeyi kabul ve taahhüt eder:\n' +
        '{{lotPayments}}',
      optional: true,
      pay: { debt: 'taksim ivazı', amounts: ['lotPayments'] },
    },
    {
      key: 'approvals',
      title: 'İfraz onayları',
      text:
        'Taksimin gerektirdiği ifraz için şu izin ve onaylar alınmış ve örnekleri bu belgeye eklenmiştir: ' +
        '{{approvals}}.',
      optional: true,
      note:
        'İfrazı belediye encümeni veya il idare kurulu onaylar; rızayla yapılan taksim de bu onaya tabidir ' +
        '(3194 md. 16).',
    },
    {
      key: 'handover',
      title: 'Parsellerin teslimi',
      text:
        'Her malik, taksim tablosunda başkasına bırakılan parsellerden elinde bulunanları en geç ' +
        '{{handoverDate}} tarihinde boşaltarak yeni malikine teslim etmeyi kabul ve taahhüt eder. Parselin ' +
        'yararı ve giderleri teslimle yeni malikine geçer.',
    },
  ],
};
