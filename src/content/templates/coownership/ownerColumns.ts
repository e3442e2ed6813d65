import type { Column } from '../template';

/** Who holds what fraction of which asset. */
export const SHARE_COLUMNS: readonly Column[] = [
  { key: 'asset', label: 'Mal', kind: 'text' },
  { key: 'party', label: 'Malik', kind: 'party' },
  { key: 'share', label: 'Pay', kind: 'share' },
];

/** Sums that owners pay each other, one debt a row. */
export const OWNER_PAYMENT_COLUMNS: readonly Column[] = [
  { key: 'payer', label: 'Borçlu', kind: 'party' },
  { key: 'payee', label: 'Alacaklı', kind: 'party' },
  { key: 'iban', label: 'Alacaklının hesabı', kind: 'iban', optional: true },
  { key: 'amount', label: 'Tutar', kind: 'money' },
];
