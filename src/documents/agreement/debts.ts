import { findPayment, placeholderOf } from '../../content/templates/catalogue';
import { impliedKeys, type KeyedPayment } from '../../content/templates/impliedPlaceholders';
import type { Day } from '../../domain/day';
import { lowerTr } from '../../domain/turkishText';
import {
  dayIn,
  itemsIn,
  ofKind,
  partyIdsIn,
  textValue,
  type Item,
  type Money,
  type Value,
} from '../../domain/value';
import type { ShownClause } from '../draft/shownClauses';
import { singleTotalOf } from '../values/totals';
import type { ValueOf } from '../values/valueLookup';
import { paymentTotal } from './paymentTotal';

/** One undertaking to pay. What is not yet known is null or empty. */
export interface Debt {
  clauseId: string;
  clauseNumber: number;
  /** Null for a lump sum or instalments that cover no other clause, and so are a debt of their own. */
  payment: KeyedPayment | null;
  name: string;
  payerIds: string[];
  payeeIds: string[];
  /** Also null where it is owed in several currencies. */
  amount: Money | null;
  /** The rows, or the several sums, that add up to it. None once anything is deducted. */
  items: Item[];
  /** Under instalments, the last one's day. */
  dueDay: Day | null;
  iban: string | null;
  /** Its clause leaves the day and account to `<key>Terms`, so a lump sum or instalments can set them. */
  coverable: boolean;
  /** The lump sum or the instalments set its day and account. */
  covered: boolean;
}

export const ibanIn = (value: Value | undefined) => ofKind('iban', value)?.iban || null;
export const moneyIn = (value: Value | undefined) => singleTotalOf([ofKind('money', value) ?? null]);

function sameIds(some: readonly string[], others: readonly string[]): boolean {
  return some.length === others.length && new Set([...some, ...others]).size === some.length;
}

export function isBetween(debt: Debt, payer: Value | undefined, payee: Value | undefined): boolean {
  return sameIds(debt.payerIds, partyIdsIn(payer)) && sameIds(debt.payeeIds, partyIdsIn(payee));
}

/** The list in which each row is a debt, if the payment has one. */
export function debtListOf({ amounts }: KeyedPayment): string | undefined {
  return amounts.find((key) => {
    const placeholder = placeholderOf(key);
    return placeholder.kind === 'items' && placeholder.columns.some((column) => column.key === 'payer');
  });
}

/** A learned clause has no template, but still undertakes the payment whose terms it prints. */
function paymentOf({ template, keys }: ShownClause): KeyedPayment | undefined {
  if (template) return template.pay;
  return keys
    .flatMap((key) => findPayment(key) ?? [])
    .find((payment) => keys.includes(impliedKeys(payment).terms));
}

function partsOf(inputs: readonly string[], valueOf: ValueOf): Item[] {
  return inputs.flatMap((key) => {
    const amount = ofKind('money', valueOf(key));
    if (amount && inputs.length > 1) return { claim: textValue(lowerTr(placeholderOf(key).label)), amount };
    return itemsIn(valueOf(key));
  });
}

/** The debts as their own clauses state them, before a lump sum or instalments cover any. */
export function statedDebts(clauses: readonly ShownClause[], valueOf: ValueOf): Debt[] {
  return clauses.flatMap((clause): Debt[] => {
    const payment = paymentOf(clause);
    if (!payment) return [];

    const keys = impliedKeys(payment);
    const common = {
      clauseId: clause.id,
      clauseNumber: clause.number,
      payment,
      name: payment.debt,
      dueDay: dayIn(valueOf(keys.dueDate)) ?? null,
      coverable: clause.keys.includes(keys.terms),
      covered: false,
    };

    const list = debtListOf(payment);
    if (list) {
      const unfilledRow: Item = {};
      return (ofKind('items', valueOf(list))?.items ?? [unfilledRow]).map((row) => ({
        ...common,
        payerIds: partyIdsIn(row.payer),
        payeeIds: partyIdsIn(row.payee),
        amount: moneyIn(row.amount),
        items: [row],
        iban: ibanIn(row.iban),
      }));
    }

    const { totals, inputs } = paymentTotal(payment, clauses, valueOf);
    const isPlainSum = inputs.every((key) => payment.amounts.includes(key));
    return [
      {
        ...common,
        payerIds: partyIdsIn(valueOf(keys.payer)),
        payeeIds: partyIdsIn(valueOf(keys.payee)),
        amount: singleTotalOf(totals),
        items: isPlainSum ? partsOf(inputs, valueOf) : [],
        iban: ibanIn(valueOf(keys.iban)),
      },
    ];
  });
}
