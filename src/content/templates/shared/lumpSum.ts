import type { SubTopic } from '../template';
import { totalDebt } from './totalDebt';

export const lumpSum: SubTopic = {
  key: 'lumpSum',
  name: 'Peşin (tek seferde) ödeme',
  shortName: 'Peşin ödeme',
  base: totalDebt,
  claims: [],
  articles: 'TBK 89, 93, 99, 162; TTK 7; İİK 32',
  conflicts: ['instalments'],
  placeholders: {
    dueDate: { kind: 'date', label: 'Ödeme tarihi' },
  },
  clauses: [
    {
      key: 'payment',
      title: 'Ödeme',
      text:
        '{{debtor|Borçlu|Borçlular}} {{debtor}}, {{outstandingAmount}} tutarındaki borcu en geç {{dueDate}} ' +
        'tarihine kadar {{creditorIban}} hesabına yatırarak {{creditor|alacaklıya|alacaklılara}} tek seferde ' +
        'ödemeyi kabul ve taahhüt eder. Ödeme, tutarın bu hesaba geçtiği gün yapılmış sayılır.',
    },
  ],
};
