import { referencesOn } from '../../content/references';
import { coversConsumers } from '../../domain/fees/feeInput';
import type { Party } from '../../domain/party';
import {
  choiceValue,
  dateValue,
  itemsValue,
  partyIdsIn,
  partyValue,
  textValue,
  type Values,
} from '../../domain/value';
import type { DraftSource } from '../draft/renderDraft';
import type { Signer } from '../signers';
import type { ValueOf } from '../values/valueLookup';
import { valuesFromDossier } from '../values/valuesFromDossier';
import { partiesNotBound } from './enforceabilityFacts';
import { feeSplit } from './feeSplit';
import { inferredValues } from './inferredValues';
import { scopeValues } from './scopeValues';

/** Late severance pay and wages carry the highest deposit interest (1475 md. 14; 4857 md. 34). */
const DEPOSIT_INTEREST_SUB_TOPICS = ['severanceNotice', 'unpaidWages'];

/** Who signs for the companies. Only a lawyer's source of authority goes without saying; the rest is asked. */
function signatoryValues(parties: readonly Party[], signers: readonly Signer[]): Values {
  const entityIds = new Set(parties.filter(({ entityType }) => entityType !== 'person').map(({ id }) => id));
  const rows = signers.flatMap(({ kind, method, partyIds, name }) => {
    const represented = partyIds.filter((id) => entityIds.has(id));
    if (kind === 'party' || method === 'none' || represented.length === 0) return [];
    const authority = kind === 'lawyer' ? textValue('vekâletname') : undefined;
    return { party: partyValue(represented), name: textValue(name), authority };
  });
  return { legalEntityParties: partyValue([...entityIds]), signatories: itemsValue(rows) };
}

/** What an agreement need not ask. `given` reads what the mediator and the caller have supplied. */
export function valuesFromFile(
  { dossier, today }: DraftSource,
  signers: readonly Signer[],
  given: ValueOf,
): Values {
  const { file, parties, profile } = dossier;
  const depositInterestIsDue = file.subTopics.some((key) => DEPOSIT_INTEREST_SUB_TOPICS.includes(key));
  const exemptIds = [
    ...(coversConsumers(file) ? partyIdsIn(given('consumer')) : []),
    ...partiesNotBound(parties, signers).map(({ id }) => id),
  ];

  return {
    ...valuesFromDossier(dossier, today),
    ...scopeValues(file, given),
    ...inferredValues(dossier, given),
    ...signatoryValues(parties, signers),
    agreementDate: dateValue(file.ending?.day ?? today),
    agreementPlace: textValue(profile.city),
    agreementReferences: textValue(referencesOn('agreement', file, 'brief')),
    feeReferences: textValue(referencesOn('fee', file, 'brief')),
    feeSplit: textValue(feeSplit(parties, given('feeShares') !== undefined, exemptIds)),
    interestBasis: depositInterestIsDue ? choiceValue('en yüksek mevduat faizi') : undefined,
  };
}
