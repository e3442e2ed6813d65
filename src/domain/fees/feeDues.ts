import type { Kurus } from '../money';
import type { CalculatedCase, FeePayment } from './feeCalculation';

/** What one payer owes the mediator, and has paid. */
export interface FeeDue {
  payerKey: string;
  /** Among the case's payers. Null for the Ministry. */
  position: number | null;
  due: Kurus;
  paid: Kurus;
}

/** Leaves out those who neither owe nor have paid anything. */
export function feeDues({ feeCase, figures }: CalculatedCase, payments: readonly FeePayment[]): FeeDue[] {
  const paidBy = new Map(payments.map(({ payerKey, amount }) => [payerKey, amount]));
  const parties = figures.parties.map(({ net }, position) => ({
    payerKey: feeCase.payers[position]?.partyId ?? String(position),
    position,
    due: net,
  }));
  const ministry = { payerKey: 'ministry', position: null, due: figures.ministry?.net ?? 0 };

  return [...parties, ministry]
    .map((payer) => ({ ...payer, paid: paidBy.get(payer.payerKey) ?? 0 }))
    .filter(({ due, paid }) => due > 0 || paid > 0);
}
