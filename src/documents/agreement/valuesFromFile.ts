import { referencesOn } from '../../content/references';
import { claimsOf } from '../../content/templates/catalogue';
import { FULL_AGREEMENT, PARTIAL_AGREEMENT } from '../../content/templates/skeleton/scope';
import { fold, joinWithAnd } from '../../domain/turkishText';
import { choiceValue, dateValue, itemsValue, ofKind, textValue, type Values } from '../../domain/value';
import type { DraftSource } from '../draft/renderDraft';
import { valuesFromDossier } from '../values/valuesFromDossier';
import type { ValueOf } from '../values/valueLookup';
import { feeSplit } from './feeSplit';

/** Late severance pay and wages carry the highest deposit interest (1475 md. 14; 4857 md. 34). */
const DEPOSIT_INTEREST_SUB_TOPICS = ['severanceNotice', 'unpaidWages'];

function scopeValues({ dossier: { file } }: DraftSource, given: ValueOf): Values {
  const presumedExtent = file.ending?.outcome === 'partialAgreement' ? PARTIAL_AGREEMENT : FULL_AGREEMENT;
  const extent = ofKind('choice', given('agreementExtent'))?.option ?? presumedExtent;

  const openMatters =
    extent === PARTIAL_AGREEMENT ? (ofKind('items', given('openMatters'))?.items ?? []) : [];
  const open = openMatters.map(({ claim }) => fold(ofKind('text', claim)?.text ?? ''));
  const settled = claimsOf(file).filter((claim) => !open.includes(fold(claim)));

  return {
    agreementExtent: choiceValue(extent),
    settledClaims: itemsValue(settled.map((claim) => ({ claim: textValue(claim) }))),
    suitClaims: textValue(joinWithAnd(settled)),
  };
}

/** What an agreement need not ask. `given` reads what the mediator and the caller have supplied. */
export function valuesFromFile(source: DraftSource, given: ValueOf): Values {
  const { dossier, today } = source;
  const { file, parties, profile } = dossier;
  const depositInterestIsDue = file.subTopics.some((key) => DEPOSIT_INTEREST_SUB_TOPICS.includes(key));

  return {
    ...valuesFromDossier(dossier, today),
    ...scopeValues(source, given),
    agreementDate: dateValue(file.ending?.day ?? today),
    agreementPlace: textValue(profile.city),
    agreementReferences: textValue(referencesOn('agreement', file, 'brief')),
    feeReferences: textValue(referencesOn('fee', file, 'brief')),
    feeSplit: textValue(feeSplit(parties, given('feeShares') !== undefined)),
    interestBasis: depositInterestIsDue ? choiceValue('en yüksek mevduat faizi') : undefined,
  };
}
