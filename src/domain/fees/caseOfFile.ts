import { changedFields } from '../changedFields';
import { isSameData } from '../isSameData';
import type { CalculatedCase, FeeCalculation, FileFacts } from './feeCalculation';
import { BLANK_FEE_CASE, type FeeCase, type Payer } from './feeCase';

/** The file's parties take the first places, and unnamed ones keep the rest. */
function inPlaceOfUnnamed(named: readonly Payer[], unnamed: readonly Payer[]): Payer[] {
  return [...named, ...unnamed.slice(named.length)];
}

function payersSince({ feeCase, facts }: FeeCalculation, inFile: readonly Payer[]): Payer[] {
  const byId = (payers: Payer[]) => new Map(payers.map((payer) => [payer.partyId, payer]));
  const chosen = byId(feeCase.payers);
  const knownThen = byId(facts.payers);

  const named = inFile.map((payer) => ({
    ...payer,
    ...chosen.get(payer.partyId),
    ...changedFields(payer, knownThen.get(payer.partyId) ?? payer),
  }));
  const addedCount = inFile.filter(({ partyId }) => !knownThen.has(partyId)).length;
  return [...named, ...feeCase.payers.filter(({ partyId }) => !partyId).slice(addedCount)];
}

/** What a file's calculator opens with: the saved case, under whatever the file has learned since. */
export function caseOfFile(facts: FileFacts, saved: FeeCalculation | null): FeeCase {
  const feeCase = saved
    ? { ...saved.feeCase, ...changedFields(facts, saved.facts), payers: payersSince(saved, facts.payers) }
    : { ...BLANK_FEE_CASE, ...facts };
  return { ...feeCase, payers: inPlaceOfUnnamed(feeCase.payers, BLANK_FEE_CASE.payers) };
}

/** A case that was typed with no file, under a file's own kind, type, ending and parties. */
export function carriedToFile(typed: FeeCase, facts: FileFacts): FeeCase {
  const named = facts.payers.map((payer, index) => ({
    ...payer,
    shareBp: typed.payers[index]?.shareBp ?? payer.shareBp,
  }));
  return {
    ...typed,
    kind: facts.kind,
    type: facts.type,
    outcome: facts.outcome ?? typed.outcome,
    endDay: facts.endDay ?? typed.endDay,
    unreachedCount: facts.unreachedCount || typed.unreachedCount,
    payers: inPlaceOfUnnamed(named, typed.payers),
  };
}

export function haveSameReceipts(one: CalculatedCase, other: CalculatedCase): boolean {
  const receiptsOf = ({ input, figures }: CalculatedCase) => [
    input.outcome,
    figures.parties,
    figures.ministry,
  ];
  return isSameData(receiptsOf(one), receiptsOf(other));
}

export function haveSamePayers(one: FeeCase, other: FeeCase): boolean {
  const idsOf = ({ payers }: FeeCase) => payers.map(({ partyId }) => partyId);
  return isSameData(idsOf(one), idsOf(other));
}
