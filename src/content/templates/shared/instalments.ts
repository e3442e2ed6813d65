import type { SubTopic } from '../template';
import { totalDebt } from './totalDebt';

export const instalments: SubTopic = {
  key: 'instalments',
  name: 'Taksitle ödeme',
  base: totalDebt,
  claims: [],
  articles: 'TBK 93, 96, 100, 162; TKHK 20; İİK 32',
  conflicts: ['lumpSum'],
  placeholders: {
    plan: { kind: 'plan', label: 'Taksit planı', totalFrom: 'outstandingAmount' },
  },
  clauses: [
    {
      key: 'plan',
      title: 'Taksitler',
      text:
        '{{debtor|Borçlu|Borçlular}} {{debtor}}, {{outstandingAmount}} tutarındaki borcu ' +
        '{{creditor|alacaklıya|alacaklılara}} aşağıdaki taksitlerle, her taksidi en geç karşısında yazılı vade ' +
        'gününde ödemeyi kabul ve taahhüt eder:\n{{plan}}',
      note: 'Peşinat varsa planın ilk satırına yazın.',
    },
    {
      key: 'account',
      title: 'Taksitlerin ödeneceği hesap',
      text:
        'Taksitler {{creditorIban}} hesabına yatırılacak; her taksit bu hesaba geçtiği gün ödenmiş ' +
        'sayılacaktır. {{debtor|Borçlu|Borçlular}}, taksitlerin tamamını veya bir kısmını vadesinden önce ' +
        'ödeyebilir.',
    },
  ],
};
