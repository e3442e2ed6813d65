import { chosenSubTopics } from '../../content/templates/catalogue';
import { sharedSubTopics } from '../../content/templates/shared';
import type { CaseFile } from '../../domain/caseFile';
import {
  itemsValue,
  moneyValue,
  optionIn,
  textIn,
  textValue,
  type Item,
  type Value,
} from '../../domain/value';
import type { ValueOf } from '../values/valueLookup';
import { isBetween, type Debt } from './debts';

/** An employee's release must name each claim with its amount (TBK 420), so a list of claims gives a row for each. */
function claimsBehind({ name, amount, items }: Debt): Item[] {
  const named = items.flatMap((row) => {
    const claim = textIn(row.item ?? row.claim);
    const details = [textIn(row.period), optionIn(row.basis)].filter(Boolean).join(', ');
    return claim ? { claim: textValue(details ? `${claim} (${details})` : claim), amount: row.amount } : [];
  });
  if (named.length > 0 && named.length === items.length) return named;
  return [{ claim: textValue(name), amount: amount ? moneyValue(amount) : undefined }];
}

/** What a release starts from: the debts that the released party pays. */
export function releasedClaims(file: CaseFile, debts: readonly Debt[], valueOf: ValueOf): Value | undefined {
  // With shared sub-topics alone, the sum is paid for the file's claims. Elsewhere a claim may be a duty to vacate.
  if (chosenSubTopics(file).every((subTopic) => sharedSubTopics.includes(subTopic)))
    return valueOf('settledClaims');

  const released = debts.filter(
    (debt) => debt.payment && isBetween(debt, valueOf('releasee'), valueOf('releasor')),
  );
  return itemsValue(released.flatMap(claimsBehind));
}
