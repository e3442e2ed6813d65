import type { Column } from '../template';

/** The columns of a list of works that may fall to either neighbour. */
export const WORK_COLUMNS: readonly Column[] = [
  { key: 'work', label: 'Yapılacak iş', kind: 'text' },
  { key: 'party', label: 'Yapacak taraf', kind: 'party' },
  { key: 'lastDay', label: 'Son gün', kind: 'date' },
  { key: 'costBearer', label: 'Gideri karşılayan', kind: 'party', optional: true },
];
