import { overlap } from '../../domain/overlap';
import { partyIdsIn, partyValue, type Values } from '../../domain/value';
import type { ValueOf } from '../values/valueLookup';
import type { Debt } from './debts';

/** Where a draft remembers for whom its plan and account were entered. */
export const PLANNED_FOR = { debtor: 'plannedDebtor', creditor: 'plannedCreditor' };

/**
 * Whom the shared clauses start from: the two sides of the largest debt. Once a plan or an account is entered,
 * only debts in its direction count, so a larger debt the other way cannot turn the plan against the creditor.
 */
export function debtorAndCreditor(debts: readonly Debt[], valueOf: ValueOf): Values {
  if (debts.length === 0) return {};

  const planned = { debtor: valueOf(PLANNED_FOR.debtor), creditor: valueOf(PLANNED_FOR.creditor) };
  const fits = (partyIds: readonly string[], side: keyof typeof planned) =>
    !planned[side] || overlap(partyIdsIn(planned[side]), partyIds);
  const [largest] = debts
    .filter(({ payerIds, payeeIds }) => fits(payerIds, 'debtor') && fits(payeeIds, 'creditor'))
    .sort((a, b) => (b.amount?.amount ?? 0) - (a.amount?.amount ?? 0));
  if (!largest) return planned;

  const ifKnown = (partyIds: string[]) => (partyIds.length > 0 ? partyValue(partyIds) : undefined);
  return { debtor: ifKnown(largest.payerIds), creditor: ifKnown(largest.payeeIds) };
}
