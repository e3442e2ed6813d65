import { findPayment } from '../../content/templates/catalogue';
import { impliedKeys } from '../../content/templates/impliedPlaceholders';
import { amountInFigures, amountInFiguresAndWords } from '../../domain/amountInWords';
import type { Kurus } from '../../domain/money';
import { joinWithAnd } from '../../domain/turkishText';
import { moneyValue, textValue, type Money, type Value, type Values } from '../../domain/value';
import type { ShownClause } from '../draft/shownClauses';
import type { Wording } from '../draft/placePieces';
import { singleTotalOf } from '../values/totals';
import type { ValueOf } from '../values/valueLookup';
import { debtorAndCreditor } from './debtorAndCreditor';
import { statedDebts, type Debt } from './debts';
import { paymentTerms } from './paymentTerms';
import { paymentTotal } from './paymentTotal';
import { coverDebts, scheduleAsDebt, scheduleIn } from './schedule';

export interface Payments extends Pick<Wording, 'phrases' | 'inputs'> {
  debts: Debt[];
  values: Values;
}

const OUTSTANDING = { amounts: ['totalAmount'], deductions: ['paidAmount'] };

/** `4. maddesindeki kira borcu (45.000,00 TL) ve 6. maddesindeki ...`; a lone debt's amount is the total itself. */
function mentionsOf(covered: readonly Debt[]): string {
  const firstOfEachClause = covered.filter((debt, index) => debt.clauseId !== covered[index - 1]?.clauseId);
  const mentions = firstOfEachClause.map(({ clauseId, clauseNumber, name }) => {
    const total = singleTotalOf(
      covered.filter((debt) => debt.clauseId === clauseId).map(({ amount }) => amount),
    );
    const mention = `${clauseNumber}. maddesindeki ${name}`;
    return total && firstOfEachClause.length > 1 ? `${mention} (${amountInFigures(total)})` : mention;
  });
  return joinWithAnd(mentions);
}

/** The file's agreed amount is the total only where no clause states a debt, which it would then repeat. */
function totalDebtValues(debts: readonly Debt[], agreedAmount: Kurus | null): Values {
  if (debts.length === 0 && agreedAmount) {
    return { totalAmount: moneyValue({ amount: agreedAmount, currency: 'TRY' }) };
  }

  const covered = debts.filter((debt) => debt.covered);
  const total = singleTotalOf(covered.map(({ amount }) => amount));
  return { totalAmount: total ? moneyValue(total) : undefined, coveredDebts: textValue(mentionsOf(covered)) };
}

function totalValue(totals: readonly Money[]): Value {
  const total = singleTotalOf(totals);
  return total ? moneyValue(total) : textValue(joinWithAnd(totals.map(amountInFiguresAndWords)));
}

/**
 * Works out who owes whom what, and which debts the lump sum or the instalments cover. Each step needs the one
 * before it, so `lookUpWith` gives the draft's values with more laid under the mediator's own.
 */
export function settlePayments(
  clauses: readonly ShownClause[],
  lookUpWith: (derived: Values) => ValueOf,
  agreedAmount: Kurus | null,
): Payments {
  const given = lookUpWith({});
  const stated = statedDebts(clauses, given);
  const parties = debtorAndCreditor(stated, given);

  const withParties = lookUpWith(parties);
  const schedule = scheduleIn(clauses, withParties);
  const debts = schedule ? coverDebts(stated, schedule, withParties) : stated;

  const totalDebt = { ...parties, ...totalDebtValues(debts, agreedAmount) };
  const valueOf = lookUpWith(totalDebt);
  const standsAlone = schedule && !debts.some(({ covered }) => covered);

  const printed = [...new Set(clauses.flatMap(({ keys }) => keys.flatMap((key) => findPayment(key) ?? [])))];
  const sums = [
    { key: 'outstandingAmount', ...paymentTotal(OUTSTANDING, clauses, valueOf) },
    ...printed.map((payment) => ({
      key: impliedKeys(payment).total,
      ...paymentTotal(payment, clauses, valueOf),
    })),
  ];

  return {
    debts: standsAlone ? [...debts, scheduleAsDebt(schedule, valueOf)] : debts,
    values: { ...totalDebt, ...Object.fromEntries(sums.map(({ key, totals }) => [key, totalValue(totals)])) },
    inputs: Object.fromEntries(sums.map(({ key, inputs }) => [key, inputs])),
    phrases: Object.fromEntries(
      printed.map((payment) => [impliedKeys(payment).terms, paymentTerms(payment, debts, schedule)]),
    ),
  };
}
