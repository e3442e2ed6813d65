import { VAT_BASES } from '../../content/templates/skeleton/costs';
import type { CalculatedCase } from '../../domain/fees/feeCalculation';
import { isSameData } from '../../domain/isSameData';
import { sum, type Kurus } from '../../domain/money';
import { choiceValue, itemsValue, moneyValue, ofKind, partyValue, type Values } from '../../domain/value';
import type { DraftSource } from '../draft/renderDraft';

export const liraValue = (amount: Kurus) => moneyValue({ amount, currency: 'TRY' });

/** The clause states what the parties pay, so its sum is without what the Ministry pays for a consumer. */
export function feeClauseValues({ feeCase, figures: { parties, ministry } }: CalculatedCase): Values {
  const rows = parties.flatMap(({ share, net }, position) => {
    const partyId = feeCase.payers[position]?.partyId;
    const party = partyValue(partyId ? [partyId] : []);
    return share > 0 ? { party, amount: liraValue(share), payable: liraValue(net) } : [];
  });
  return {
    mediatorFee: liraValue(sum(parties.map(({ share }) => share))),
    feeVatBasis: choiceValue(VAT_BASES[feeCase.scenario]),
    feeShares: itemsValue(rows),
    ministrysConsumerFee: ministry ? liraValue(ministry.share) : undefined,
  };
}

/** For a calculation whose sums no longer hold. Without its payers, the clause would say that all pay equally. */
export function withBlankSums({ feeVatBasis, feeShares }: Values): Values {
  const payers = ofKind('items', feeShares)?.items.map(({ party }) => ({ party }));
  return { feeVatBasis, feeShares: payers && itemsValue(payers), ministrysConsumerFee: undefined };
}

/** A fee or shares that the mediator writes over the calculated ones make the rest of the calculation untrue. */
export function withoutOverruledFee(source: DraftSource): DraftSource {
  const { values, known = {} } = source;
  const isOverruled = (key: string) => values[key] !== undefined && !isSameData(values[key], known[key]);
  if (!['mediatorFee', 'feeVatBasis', 'feeShares'].some(isOverruled)) return source;
  return { ...source, known: { ...known, ...withBlankSums(known) } };
}
