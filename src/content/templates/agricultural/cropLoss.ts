import type { SubTopic } from '../template';
import { productionContract } from './productionContract';

export const cropLoss: SubTopic = {
  key: 'cropLoss',
  name: 'Mücbir sebep, ürün kaybı ve sigorta',
  shortName: 'Ürün kaybı ve sigorta',
  base: productionContract,
  claims: ['mücbir sebeple oluşan ürün kaybının sözleşmeye etkisi'],
  articles: '5488 md. 13; TBK 136, 182; 5363 md. 12',
  conflicts: ['refusalPenalty'],
  placeholders: {
    lossReport: {
      kind: 'text',
      label: 'Ürün kaybını saptayan rapor',
      hint: 'Raporu düzenleyen eksperi veya komisyonu, raporun tarihini ve sayısını yazın.',
    },
    remainingDuty: {
      kind: 'text',
      label: 'Kalan teslim borcu',
      hint: 'Ertelenen teslim varsa miktarını, yerini ve yeni tarihini yazın.',
      options: [
        'teslim edilecek ürün kalmamıştır',
        'kalan ürün sözleşmedeki yerde ve zamanda teslim edilecektir',
      ],
    },
    lossRate: { kind: 'percent', label: 'Ürün kaybı oranı' },
    insuranceShares: {
      kind: 'items',
      label: 'Ürün sigortası tazminatındaki paylar',
      columns: [
        { key: 'party', label: 'Taraf', kind: 'party' },
        { key: 'share', label: 'Tazminattaki payı', kind: 'share' },
      ],
    },
    advanceRefund: { kind: 'money', label: 'Geri ödenecek avans' },
  },
  clauses: [
    {
      key: 'loss',
      title: 'Mücbir sebep ve ürün kaybı',
      text:
        'Taraflar, {{lossDate}} tarihinde meydana gelen {{lossEvent}} sonucunda sözleşme konusu üründe ' +
        '{{lossRate}} oranında kayıp oluştuğunu ve bu olayın mücbir sebep olduğunu kabul eder. Kayıp şu ' +
        'raporla saptanmıştır: {{lossReport}}.',
    },
    {
      key: 'effectOnDelivery',
      title: 'Kaybın teslim borcuna etkisi',
      text:
        'Kaybedilen ürün için {{producer|üreticinin|üreticilerin}} teslim borcu ile ' +
        '{{buyer|alıcının|alıcıların}} bedel ödeme borcu sona ermiştir. Ürünün geri kalanı için şu ' +
        'kararlaştırılmıştır: {{remainingDuty}}.\n' +
        'Taraflar, bu olay yüzünden yapılamayan veya ertelenen teslim için birbirinden ceza koşulu ve ' +
        'tazminat istememeyi kabul eder.',
    },
    {
      key: 'insurance',
      title: 'Sigorta tazminatının paylaşılması',
      text:
        'Bu kayıp için {{policyNo}} numaralı poliçeden ödenen veya ödenecek tazminat taraflar arasında ' +
        'şöyle paylaşılır:\n' +
        '{{insuranceShares}}\n' +
        'Payından fazlasını tahsil eden taraf, fazlayı tahsilden (daha önce tahsil etmişse bu belgenin ' +
        'tarihinden) başlayarak bir hafta içinde hak sahibine ödemeyi kabul ve taahhüt eder. Bu paylaşım ' +
        'sigortacıyı bağlamaz ve ona karşı olan haklardan vazgeçme sayılmaz.',
      note:
        'Tutarı belli olmayan pay doğrudan icraya konulamayabilir; tazminat belliyse tutarı ve ödeme ' +
        'gününü maddeye yazın. Sözleşmeli üretimde sigorta zorunludur (5488 md. 13/2-ç).',
    },
    {
      key: 'advanceRefund',
      title: 'Kaybedilen ürüne ait avansın geri ödenmesi',
      text:
        '{{cropLossPayer.titled}}, alınan avansın kaybedilen ürüne düşen kısmı olan {{cropLossTotal}} tutarını ' +
        '{{cropLossPayee.dative}} {{cropLossTerms}} geri ödemeyi kabul ve taahhüt eder.',
      optional: true,
      pay: {
        debt: 'kaybedilen ürünün avansı',
        amounts: ['advanceRefund'],
        payer: 'producer',
        payee: 'buyer',
      },
      note: 'Aynı avans “Avans ve girdi hesabı” alt konusunda yer alıyorsa bu maddeyi eklemeyin.',
    },
  ],
};
