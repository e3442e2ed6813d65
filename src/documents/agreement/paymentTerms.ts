import { impliedKeys, type KeyedPayment } from '../../content/templates/impliedPlaceholders';
import { debtListOf, type Debt } from './debts';
import type { Schedule } from './schedule';

function ownTerms(payment: KeyedPayment, uncovered: readonly Debt[]): string {
  const keys = impliedKeys(payment);
  const byDueDate = `en geç {{${keys.dueDate}}} tarihine kadar`;
  if (!debtListOf(payment)) return `${byDueDate} {{${keys.iban}}} hesabına`;

  const withAccount = uncovered.filter(({ iban }) => iban).length;
  if (withAccount === 0) return byDueDate;
  return `${byDueDate} ${withAccount < uncovered.length ? 'varsa ' : ''}tabloda gösterilen hesaba`;
}

/** The notation that `<key>Terms` stands for. A covered debt has no day of its own, so none is promised twice. */
export function paymentTerms(
  payment: KeyedPayment,
  allDebts: readonly Debt[],
  schedule: Schedule | null,
): string {
  const debts = allDebts.filter((debt) => debt.payment?.key === payment.key);
  const uncovered = debts.filter(({ covered }) => !covered);

  if (!schedule || uncovered.length === debts.length) return ownTerms(payment, uncovered);
  if (uncovered.length === 0) return schedule.reference;
  return (
    `{{debtor}} tarafından {{creditor}} lehine yapılacak ödeme bakımından ${schedule.reference}, ` +
    `diğer ödemeler bakımından ${ownTerms(payment, uncovered)}`
  );
}
