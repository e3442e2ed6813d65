import type { Day } from '../../domain/day';
import { dayIn, ofKind, partyIdsIn } from '../../domain/value';
import type { ShownClause } from '../draft/shownClauses';
import type { ValueOf } from '../values/valueLookup';
import { ibanIn, isBetween, moneyIn, type Debt } from './debts';

/** The lump sum or instalment clause, which says when the debtor pays the creditor. */
export interface Schedule {
  clause: ShownClause;
  lastDay: Day | null;
  /** How a covered clause points to it, as a phrase before the verb. */
  reference: string;
}

export function scheduleIn(clauses: readonly ShownClause[], valueOf: ValueOf): Schedule | null {
  for (const clause of clauses) {
    const where = `bu belgenin ${clause.number}. maddesinde gösterilen`;
    if (clause.originKey === 'lumpSum.payment') {
      return {
        clause,
        lastDay: dayIn(valueOf('dueDate')) ?? null,
        reference: `${where} vadede ve hesaba`,
      };
    }
    if (clause.originKey === 'instalments.plan') {
      const days = ofKind('plan', valueOf('plan'))?.instalments.map(({ day }) => day);
      return { clause, lastDay: days?.sort().at(-1) ?? null, reference: `${where} taksitlerle` };
    }
  }
  return null;
}

/** The schedule has one total, so it covers the debts from debtor to creditor that are in one currency. */
export function coverDebts(debts: readonly Debt[], schedule: Schedule, valueOf: ValueOf): Debt[] {
  const candidates = debts.filter(
    (debt) => debt.coverable && isBetween(debt, valueOf('debtor'), valueOf('creditor')),
  );
  const currency = candidates.find(({ amount }) => amount)?.amount?.currency;
  const covered = new Set(candidates.filter(({ amount }) => !amount || amount.currency === currency));

  return debts.map((debt) =>
    covered.has(debt)
      ? { ...debt, covered: true, dueDay: schedule.lastDay, iban: ibanIn(valueOf('creditorIban')) }
      : debt,
  );
}

export function scheduleAsDebt({ clause, lastDay }: Schedule, valueOf: ValueOf): Debt {
  return {
    clauseId: clause.id,
    clauseNumber: clause.number,
    payment: null,
    name: 'toplam borç',
    payerIds: partyIdsIn(valueOf('debtor')),
    payeeIds: partyIdsIn(valueOf('creditor')),
    amount: moneyIn(valueOf('totalAmount')),
    items: [],
    dueDay: lastDay,
    iban: ibanIn(valueOf('creditorIban')),
    coverable: false,
    covered: false,
  };
}
