import { sum } from '../../domain/money';
import { CURRENCIES, ofKind, type Money, type Value } from '../../domain/value';

/** The sums that a value holds: itself, or its rows' amounts. Null while it is empty or a row has no amount. */
export function amountsIn(value: Value | undefined): Money[] | null {
  switch (value?.kind) {
    case 'money':
      return [value];
    case 'plan':
      return value.instalments.map(({ amount }) => ({ amount, currency: value.currency }));
    case 'items': {
      const amounts = value.items.flatMap((item) => ofKind('money', item.amount) ?? []);
      return amounts.length === value.items.length ? amounts : null;
    }
    default:
      return null;
  }
}

/** One total for each currency, since lira and euros cannot be added. */
export function totalsOf(amounts: readonly Money[]): Money[] {
  return CURRENCIES.flatMap((currency) => {
    const inCurrency = amounts.filter((money) => money.currency === currency);
    return inCurrency.length > 0 ? { amount: sum(inCurrency.map(({ amount }) => amount)), currency } : [];
  });
}

/** The total, if every sum is known and all are in one currency. */
export function singleTotalOf(amounts: readonly (Money | null)[]): Money | null {
  const known = amounts.filter((money) => money !== null);
  const [total, ...others] = totalsOf(known);
  return total && others.length === 0 && known.length === amounts.length ? total : null;
}
