import type { Column } from '../template';

/** Things that pass between the parties, each with the value collected if it is not found (İİK 24). */
export function handoverColumns(thingLabel: string): Column[] {
  return [
    { key: 'asset', label: thingLabel, kind: 'text' },
    { key: 'value', label: 'Değer', kind: 'money' },
    { key: 'from', label: 'Teslim edecek', kind: 'party' },
    { key: 'to', label: 'Teslim alacak', kind: 'party' },
  ];
}
