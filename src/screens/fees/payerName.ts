import { i18n } from '../../i18n';

/** A null position is the Ministry's. */
export function payerName(payers: readonly { name: string }[], position: number | null): string {
  if (position === null) return i18n.t('fees.ministry');
  return payers[position]?.name || i18n.t('fees.unnamedParty', { number: position + 1 });
}
