import type { ClauseSet } from '../template';

/** What a lump sum and instalments have in common, so that a change from one to the other keeps it. */
export const totalDebt: ClauseSet = {
  key: 'totalDebt',
  placeholders: {
    debtor: { kind: 'party', label: 'Borçlu', capacities: ['borçlu'] },
    creditor: { kind: 'party', label: 'Alacaklı', capacities: ['alacaklı'] },
    totalAmount: { kind: 'money', label: 'Toplam borç', hint: 'İmzadan önce ödenen kısım da dahildir.' },
    creditorIban: { kind: 'iban', label: 'Alacaklının IBAN’ı' },
    liabilityMode: { kind: 'choice', label: 'Borçluların sorumluluğu', options: ['müteselsil', 'paylı'] },
    debtorParts: {
      kind: 'items',
      label: 'Borçluların payları',
      columns: [
        { key: 'party', label: 'Borçlu', kind: 'party' },
        { key: 'amount', label: 'Payına düşen tutar', kind: 'money' },
      ],
    },
    paidAmount: { kind: 'money', label: 'İmzadan önce ödenen tutar' },
    paidDate: { kind: 'date', label: 'İmzadan önceki ödemenin tarihi' },
    coveredDebts: { kind: 'text', label: 'Toplamı oluşturan borçlar', computed: true },
    outstandingAmount: { kind: 'money', label: 'Ödenecek borç', computed: true },
  },
  clauses: [
    {
      key: 'total',
      title: 'Toplam borç',
      text:
        '{{debtor|Borçlu|Borçlular}} {{debtor}} tarafından {{creditor|alacaklıya|alacaklılara}} ({{creditor}}) ' +
        'ödenmesi kararlaştırılan toplam borç {{totalAmount}} tutarındadır.[[ Bu tutar, bu belgenin ' +
        '{{coveredDebts}} karşılığı olup ayrıca ödenecek ikinci bir borç değildir; belgede yazılı başka bir ' +
        'ödemeyi de kapsamaz.]]',
    },
    {
      key: 'jointLiability',
      title: 'Müteselsil sorumluluk',
      optional: true,
      when: [{ key: 'liabilityMode', is: ['müteselsil'] }],
      text:
        'Borçlulardan her biri, toplam borcun tamamından müteselsilen sorumlu olduğunu kabul eder. Borcun ' +
        'tamamı veya bir kısmı borçluların hepsinden ya da yalnız birinden istenebilir; birinin yaptığı ödeme ' +
        'diğerlerini de o ölçüde borçtan kurtarır.',
    },
    {
      key: 'severalLiability',
      title: 'Paylı sorumluluk',
      optional: true,
      when: [{ key: 'liabilityMode', is: ['paylı'] }],
      text:
        'Borçlulardan her biri, toplam borcun yalnız aşağıda adının karşısında yazılı kısmından sorumludur ve ' +
        'her ödemeye bu oranda katılır:\n{{debtorParts}}',
    },
    {
      key: 'alreadyPaid',
      title: 'İmzadan önce yapılan ödeme',
      optional: true,
      text:
        'Toplam borcun {{paidAmount}} tutarındaki kısmı {{paidDate}} tarihinde ödenmiş ve borçtan düşülmüştür. ' +
        'Kalan borç {{outstandingAmount}} tutarındadır.',
    },
  ],
};
