import type { TaxScenario } from '../../../domain/fees/feeInput';
import type { ClauseSet } from '../template';

/** How the clause words each of the fee calculator's scenarios. Drafts store these words. */
export const VAT_BASES: Record<TaxScenario, string> = {
  vatOnTop: 'KDV hariç',
  vatOnTopGrossedUp: 'KDV ve stopaj hariç',
  vatInside: 'KDV dahil',
  vatInsideGrossedUp: 'KDV dahil, stopaj hariç',
};

const feeClause = (paidInto: string) =>
  'Taraflarca ödenecek arabuluculuk ücreti, {{feeReferences}} çerçevesinde, {{feeVatBasis}} {{mediatorFee}} ' +
  `olarak belirlenmiştir. Ücret, en geç {{feeDueDate}} tarihine kadar ${paidInto} {{feeSplit}} ` +
  'ödenecektir.[[\n{{feeShares}}]]';

export const costs: ClauseSet = {
  key: 'costs',
  placeholders: {
    mediatorFee: {
      kind: 'money',
      label: 'Arabuluculuk ücreti',
      hint: 'Tarifeye göre hesaplayın veya kararlaştırılan ücreti yazın. Tutarlar veya taraflar değişirse hesabı yenileyin.',
    },
    feeVatBasis: {
      kind: 'choice',
      label: 'Arabuluculuk ücretinde KDV',
      options: Object.values(VAT_BASES),
      initial: VAT_BASES.vatOnTop,
    },
    feeShares: {
      kind: 'items',
      label: 'Arabuluculuk ücretinin paylaşımı',
      hint: 'Ücret eşit paylaşılacaksa boş bırakabilirsiniz.',
      columns: [
        { key: 'party', label: 'Ödeyen', kind: 'party' },
        { key: 'amount', label: 'Ücret payı', kind: 'money' },
        { key: 'payable', label: 'KDV ve stopajdan sonra ödenecek', kind: 'money', optional: true },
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
    ministrysConsumerFee: {
      kind: 'money',
      label: 'Bakanlığın tüketici için ödeyeceği ücret',
      computed: true,
    },
    feeSplit: { kind: 'text', label: 'Arabuluculuk ücretini ödeyenler', computed: true },
    feeReferences: { kind: 'text', label: 'Arabuluculuk ücretinin dayanağı', computed: true },
  },
  clauses: [
    {
      key: 'fee',
      title: 'Arabuluculuk ücreti',
      when: [{ key: 'mediatorStatus', is: ['selfEmployed'] }],
      text: feeClause('arabulucunun {{mediatorIban}} hesabına'),
    },
    {
      key: 'feeThroughBureau',
      title: 'Arabuluculuk ücretinin büroya ödenmesi',
      when: [{ key: 'mediatorStatus', is: ['publicServant'] }],
      text: feeClause('adliye arabuluculuk bürosu veznesine'),
      note:
        'Kamu görevlisi arabulucunun ücreti büro veznesine yatırılır; büro, yasal kesintilerden sonra kalanı ' +
        'hesabınıza gönderir. Ücreti büroya bildirin (Yön. 26/6).',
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
        'Bakanlığı bütçesinden karşılanır.[[ Bakanlıktan istenecek KDV dahil {{ministrysConsumerFee}}, taraflarca ' +
        'ödenecek ücretin dışındadır.]] Bu belgede tüketicinin ödeyeceği bir ücret tutarı ayrıca ' +
        'gösterilmedikçe tüketiciden arabuluculuk ücreti istenmez.',
      note: 'Ücreti elle yazıyorsanız tüketicinin payını katmayın; yazdığınız tutarı diğer taraf öder.',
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
