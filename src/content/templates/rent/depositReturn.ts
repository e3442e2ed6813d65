import type { SubTopic } from '../template';
import { lease } from './lease';

export const depositReturn: SubTopic = {
  key: 'depositReturn',
  name: 'Depozito (güvence bedeli) iadesi',
  shortName: 'Depozito iadesi',
  base: lease,
  claims: ['depozitonun iadesi'],
  articles: 'TBK 139, 334, 335, 342',
  conflicts: [],
  placeholders: {
    depositPaid: { kind: 'money', label: 'Verilen depozito' },
    depositValue: { kind: 'money', label: 'Depozitonun bugünkü değeri', oftenFrom: 'depositPaid' },
    depositRefund: {
      kind: 'money',
      label: 'İade edilecek depozito',
      hint: 'Bugünkü değerden kesintiler düşüldükten sonra kalan tutar.',
    },
    depositDate: { kind: 'date', label: 'Depozitonun verildiği tarih' },
    depositHolder: { kind: 'choice', label: 'Depozito kimde?', options: ['kiraya veren', 'banka'] },
    depositAccount: { kind: 'iban', label: 'Depozitonun tutulduğu hesap' },
    depositDeductions: {
      kind: 'items',
      label: 'Depozitodan kesintiler',
      columns: [
        { key: 'reason', label: 'Kesinti sebebi', kind: 'text' },
        { key: 'amount', label: 'Tutar', kind: 'money' },
      ],
    },
  },
  clauses: [
    {
      key: 'deposit',
      title: 'Depozito',
      text:
        'Kira sözleşmesinin güvencesi olarak {{depositDate}} tarihinde {{tenant|kiracı|kiracılar}} ' +
        'tarafından {{depositPaid}} depozito verilmiştir. Taraflar, {{depositHolder}} nezdinde bulunan ' +
        'depozitonun bu belgenin tarihindeki değerini, getirisiyle birlikte {{depositValue}} olarak kabul ' +
        'eder.',
    },
    {
      key: 'deductions',
      title: 'Depozitodan yapılan kesintiler',
      text:
        'Aşağıdaki kalemler tarafların anlaşmasıyla depozitodan düşülmüştür:\n' +
        '{{depositDeductions}}\n' +
        'Düşülen tutarlar ödenmiş sayılır ve {{tenant|kiracıdan|kiracılardan}} yeniden istenemez.',
      optional: true,
      note: 'Burada düşülen bir tutarı kira borcu veya hasar tablosuna yeniden yazmayın; iki kez tahsil edilir.',
    },
    {
      key: 'refund',
      title: 'Depozitonun iadesi',
      text:
        '{{depositReturnPayer.titled}}, depozito iadesi olarak {{depositReturnTotal}} tutarını ' +
        '{{depositReturnPayee.dative}} {{depositReturnTerms}} ödemeyi kabul ve taahhüt eder.',
      pay: { debt: 'depozito iadesi', amounts: ['depositRefund'], payer: 'landlord', payee: 'tenant' },
    },
    {
      key: 'bankRelease',
      title: 'Bankadaki depozitonun serbest bırakılması',
      text:
        'Taraflar, {{depositAccount}} hesabındaki depozitonun {{depositRefund}} tutarındaki kısmının ' +
        '{{tenant.dative}}, varsa kalanının {{landlord.dative}} bankaca ödenmesine, 6098 sayılı Türk Borçlar ' +
        'Kanunu’nun 342. maddesi uyarınca rıza gösterir ve bankanın isteyeceği talimatı iade borcunun vadesinden ' +
        'önce vermeyi taahhüt eder.\nBankanın {{tenant|kiracıya|kiracılara}} ödediği tutar, depozito iadesi ' +
        'borcundan düşülür.',
      when: [{ key: 'depositHolder', is: ['banka'] }],
    },
  ],
};
