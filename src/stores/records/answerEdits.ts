import { claimsIn, claimsValue, isAmong } from '../../documents/records/claimLists';
import { accountsIn, accountsValue } from '../../documents/records/contactAttemptValues';
import type { ValueOf } from '../../documents/values/valueLookup';
import { valueEdit, type Edit } from '../drafts/edits';
import type { Draft } from '../drafts/loadDraft';

/** The keys of a partial agreement's two lists. */
export const CLAIM_RESULTS = ['settledClaims', 'openMatters'] as const;
type ClaimResult = (typeof CLAIM_RESULTS)[number];

/** The file's claims, and any other that stands on one of the lists. */
export function claimResultsOf(valueOf: ValueOf): { claim: string; result: ClaimResult | undefined }[] {
  return ['disputedClaims', ...CLAIM_RESULTS]
    .flatMap((key) => claimsIn(valueOf(key)))
    .filter((claim, index, all) => !isAmong(all.slice(0, index), claim))
    .map((claim) => ({ claim, result: CLAIM_RESULTS.find((key) => isAmong(claimsIn(valueOf(key)), claim)) }));
}

/** With no result, the claim leaves both lists. */
export function claimResultEdit(draft: Draft, claim: string, result: ClaimResult | undefined): Edit {
  const results = claimResultsOf(draft.rendered.valueOf).map((entry) =>
    entry.claim === claim ? { claim, result } : entry,
  );
  const listOf = (key: ClaimResult) =>
    claimsValue(results.flatMap((entry) => (entry.result === key ? entry.claim : [])));
  return { subject: claim, steps: CLAIM_RESULTS.flatMap((key) => valueEdit(draft, key, listOf(key)).steps) };
}

/** Only what the mediator wrote is stored, so that the other parties' rows go on following the file. */
export function contactAttemptEdit(draft: Draft, partyIds: readonly string[], account: string): Edit {
  const accounts = accountsIn(draft.source.values.contactAttempts);
  for (const id of partyIds) accounts.set(id, account);
  return valueEdit(draft, 'contactAttempts', accountsValue(accounts));
}
