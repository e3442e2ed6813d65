import { chosenSubTopics } from '../../content/templates/catalogue';
import { FULL_AGREEMENT, PARTIAL_AGREEMENT } from '../../content/templates/skeleton/scope';
import type { SubTopic } from '../../content/templates/template';
import type { CaseFile } from '../../domain/caseFile';
import { fold, joinWithAnd } from '../../domain/turkishText';
import {
  choiceValue,
  itemsIn,
  itemsValue,
  optionIn,
  textIn,
  textValue,
  type Value,
  type Values,
} from '../../domain/value';
import { parseTokens, slotsIn } from '../notation/tokens';
import type { ValueOf } from '../values/valueLookup';

export function textsInColumn(list: Value | undefined, column: string): string[] {
  return itemsIn(list).flatMap((row) => textIn(row[column]) || []);
}

/** Claims in employment are settled one by one, so a usual claim that the table leaves out must not be barred. */
function listedClaims({ clauses, claims }: SubTopic, given: ValueOf): readonly string[] {
  const listed = clauses
    .filter(({ optional }) => !optional)
    .flatMap(({ text }) => slotsIn(parseTokens(text)))
    .flatMap(({ key }) => [...textsInColumn(given(key), 'item'), ...textsInColumn(given(key), 'claim')]);
  return listed.length > 0 ? listed : claims;
}

function chosenClaims({ claimByOption, claims }: SubTopic, given: ValueOf): readonly string[] {
  const option = claimByOption && optionIn(given(claimByOption.key));
  const claim = option && claimByOption.claims[option];
  return claim ? [claim] : claims;
}

function presumedClaims(file: CaseFile, given: ValueOf): string[] {
  if (file.claims.length > 0) return file.claims;
  const claimsIn = file.type === 'labour' ? listedClaims : chosenClaims;
  return [...new Set(chosenSubTopics(file).flatMap((subTopic) => claimsIn(subTopic, given)))];
}

/** Every claim of the file starts as settled, but for those that a partial agreement leaves open. */
export function scopeValues(file: CaseFile, given: ValueOf): Values {
  const presumedExtent = file.ending?.outcome === 'partialAgreement' ? PARTIAL_AGREEMENT : FULL_AGREEMENT;
  const extent = optionIn(given('agreementExtent')) ?? presumedExtent;

  const open = extent === PARTIAL_AGREEMENT ? textsInColumn(given('openMatters'), 'claim').map(fold) : [];
  const settled = presumedClaims(file, given).filter((claim) => !open.includes(fold(claim)));
  const settledClaims =
    given('settledClaims') ?? itemsValue(settled.map((claim) => ({ claim: textValue(claim) })));

  return {
    agreementExtent: choiceValue(extent),
    settledClaims,
    suitClaims: textValue(joinWithAnd(textsInColumn(settledClaims, 'claim'))),
  };
}
