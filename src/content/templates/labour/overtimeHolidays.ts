import type { SubTopic } from '../template';
import { claimColumns, PERIOD_COLUMN } from './claimColumns';
import { employment } from './employment';

const STATUTORY_CLAIMS = [
  'fazla çalışma ücreti',
  'hafta tatili ücreti',
  'ulusal bayram ve genel tatil ücreti',
];
const CLAIM_NAMES = [...STATUTORY_CLAIMS, 'gece vardiyası zammı'];

export const overtimeHolidays: SubTopic = {
  key: 'overtimeHolidays',
  name: 'Fazla çalışma, hafta tatili ve genel tatil ücreti',
  shortName: 'Fazla çalışma ve tatil',
  base: employment,
  claims: STATUTORY_CLAIMS,
  articles: '4857 md. 41, 46, 47',
  conflicts: [],
  placeholders: {
    overtimeItems: {
      kind: 'items',
      label: 'Fazla çalışma ve tatil kalemleri',
      columns: claimColumns(CLAIM_NAMES, [PERIOD_COLUMN]),
    },
    overtimeNotOwed: {
      kind: 'items',
      label: 'Alacak bulunmayan kalemler',
      columns: [{ key: 'item', label: 'Alacak kalemi', kind: 'text', options: CLAIM_NAMES }],
    },
  },
  clauses: [
    {
      key: 'items',
      title: 'Fazla çalışma ve tatil kalemleri',
      text:
        'Taraflar, aşağıda türü ve dönemi yazılı çalışmaların ödenmemiş karşılığını şöyle belirlemiştir:\n' +
        '{{overtimeItems}}',
    },
    {
      key: 'payment',
      title: 'Fazla çalışma ve tatil kalemlerinin ödenmesi',
      pay: {
        debt: 'fazla çalışma ve tatil alacağı',
        amounts: ['overtimeItems'],
        payer: 'employer',
        payee: 'employee',
      },
      text:
        '{{overtimeHolidaysPayer.titled}}, fazla çalışma ve tatil kalemlerinin toplamı olan ' +
        '{{overtimeHolidaysTotal}} tutarını {{overtimeHolidaysPayee.dative}} {{overtimeHolidaysTerms}} ödemeyi ' +
        'kabul ve taahhüt eder. Bu borç, serbest zaman veya izin kullandırılarak ifa edilemez.',
    },
    {
      key: 'notOwed',
      title: 'Alacak bulunmayan kalemler',
      optional: true,
      text:
        'Taraflar, bu belgenin tarihine kadarki çalışmadan dolayı aşağıdaki ' +
        '{{overtimeNotOwed|kalemde|kalemlerde}} işçi alacağı bulunmadığı konusunda anlaşmıştır:\n' +
        '{{overtimeNotOwed}}',
      note: 'Buraya yazılan kalem için de dava açılamaz (6325 md. 18/5). Yalnız gerçekten görüşülenleri yazın.',
    },
  ],
};
