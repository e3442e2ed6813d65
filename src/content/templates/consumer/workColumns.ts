import type { Column } from '../template';

export const workColumns: readonly Column[] = [
  { key: 'work', label: 'Yapılacak iş', kind: 'text' },
  { key: 'lastDay', label: 'Son gün', kind: 'date' },
];
