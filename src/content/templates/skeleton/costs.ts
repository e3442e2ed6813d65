import type { ClauseSet } from '../template';

export const costs: ClauseSet = {
  key: 'costs',
  placeholders: {
    mediatorFee: { kind: 'money', label: 'Arabuluculuk ücreti' },
    feeVatBasis: {
      kind: 'choice',
      label: 'Arabuluculuk ücretinde KDV',
      options: ['KDV hariç', 'KDV dahil'],
      initial: 'KDV hariç',
    },
    feeShares: {
      kind: 'items',
      label: 'Arabuluculuk ücretinin paylaşımı',
      hint: 'Ücret eşit paylaşılacaksa boş bırakabilirsiniz.',
      columns: [
        { key: 'party', label: 'Ödeyen', kind: 'party' },
        { key: 'amount', label: 'Tutar', kind: 'money' },
      ],
    },
    feeDueDate: { kind: 'date', label: 'Arabuluculuk ücretinin ödeme tarihi' },
    mediatorIban: { kind: 'iban', label: 'Arabulucunun IBAN’ı' },
    documentCostBearer: {
      kind: 'choice',
      label: 'Damga vergisi ve şerh giderleri',
      options: ['işlemi yaptıran tarafça', 'taraflarca eşit olarak', 'başvurucu tarafça', 'karşı tarafça'],
      initial: 'işlemi yaptıran tarafça',
    },
    feeSplit: { kind: 'text', label: 'Arabuluculuk ücretini ödeyenler', computed: true },
    feeReferences: { kind: 'text', label: 'Arabuluculuk ücretinin dayanağı', computed: true },
  },
  clauses: [
    {
      key: 'fee',
      title: 'Arabuluculuk ücreti',
      text:
        'Arabuluculuk ücreti, {{feeReferences}} çerçevesinde, {{feeVatBasis}} {{mediatorFee}} olarak ' +
        'belirlenmiştir. Ücret, en geç {{feeDueDate}} tarihine kadar arabulucunun {{mediatorIban}} hesabına ' +
        '{{feeSplit}} ödenecektir.[[\n{{feeShares}}]]',
    },
    {
      key: 'consumerShare',
      title: 'Tüketicinin ücret payı',
      when: [
        { key: 'fileKind', is: ['precondition'] },
        { key: 'fileType', is: ['consumer'] },
      ],
      text:
        'Tüketicinin ödemesi gereken arabuluculuk ücreti, 6502 sayılı Kanun’un 73/A-3. maddesi uyarınca, ' +
        'Arabuluculuk Ücret Tarifesinin Birinci Kısmına göre iki saatlik ücret tutarını geçmemek üzere Adalet ' +
        'Bakanlığı bütçesinden karşılanır. Bu belgede tüketicinin ödeyeceği bir ücret tutarı ayrıca ' +
        'gösterilmedikçe tüketiciden arabuluculuk ücreti istenmez.',
    },
    {
      key: 'otherCosts',
      title: 'Diğer giderler',
      text:
        'Bu belgede aksi yazılı olmadıkça her taraf kendi avukatının ücretini ve kendi yaptığı giderleri ' +
        'üstlenir. Bu belgeden doğan damga vergisi ile icra edilebilirlik şerhi istenmesi hâlinde ödenecek harç ' +
        've giderler {{documentCostBearer}} karşılanır.',
    },
  ],
};
