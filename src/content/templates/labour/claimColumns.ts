import type { Column } from '../template';

export const AMOUNT_BASES = ['net', 'brüt'];

export const PERIOD_COLUMN: Column = { key: 'period', label: 'Dönem', kind: 'text' };

/** A table of an employee's claims: each by name, with its own amount, marked net or gross. */
export function claimColumns(claimNames: readonly string[], details: readonly Column[] = []): Column[] {
  return [
    { key: 'item', label: 'Alacak kalemi', kind: 'text', options: claimNames },
    ...details,
    { key: 'basis', label: 'Net / brüt', kind: 'choice', options: AMOUNT_BASES },
    { key: 'amount', label: 'Tutar', kind: 'money' },
  ];
}
