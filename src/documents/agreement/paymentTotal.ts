import type { Payment } from '../../content/templates/template';
import type { Money } from '../../domain/value';
import type { ShownClause } from '../draft/shownClauses';
import { amountsIn, totalsOf } from '../values/totals';
import type { ValueOf } from '../values/valueLookup';

interface PaymentTotal {
  /** One for each currency. None while a sum is missing, or while more is deducted than is owed. */
  totals: Money[];
  /** The placeholders that it is worked out from. */
  inputs: string[];
}

/** Only what the agreement shows counts, so a sum left behind by a deleted clause changes no total. */
export function paymentTotal(
  payment: Pick<Payment, 'amounts' | 'deductions'>,
  clauses: readonly ShownClause[],
  valueOf: ValueOf,
): PaymentTotal {
  const usersOf = (key: string) => clauses.filter(({ keys }) => keys.includes(key));
  const isRequired = (key: string) =>
    usersOf(key).some(({ tokens }) => tokens.some((token) => token.type === 'slot' && token.key === key));
  const isShownAndFilled = (key: string) => valueOf(key) !== undefined && usersOf(key).length > 0;

  const shown = payment.amounts.filter((key) => isShownAndFilled(key) || isRequired(key));
  const added = shown.length > 0 ? shown : payment.amounts;
  const deducted = payment.deductions?.filter(isShownAndFilled) ?? [];
  const inputs = [...added, ...deducted];
  if (inputs.some((key) => !amountsIn(valueOf(key)))) return { totals: [], inputs };

  const amountsOf = (keys: readonly string[]) => keys.flatMap((key) => amountsIn(valueOf(key)) ?? []);
  const totals = totalsOf([
    ...amountsOf(added),
    ...amountsOf(deducted).map(({ amount, currency }) => ({ amount: -amount, currency })),
  ]);
  return { totals: totals.some(({ amount }) => amount < 0) ? [] : totals, inputs };
}
