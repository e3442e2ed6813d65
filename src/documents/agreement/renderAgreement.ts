import {
  annotationCourtOf,
  enforceabilityRuleOf,
  type EnforceabilityRule,
} from '../../content/enforceability';
import type { Dossier } from '../../domain/dossier';
import { choiceValue, partyIdsIn, partyValue, textValue, type Value, type Values } from '../../domain/value';
import { renderDraft, type DraftSource, type RenderedDraft } from '../draft/renderDraft';
import { shownClauses } from '../draft/shownClauses';
import { signersOf, type Signer } from '../signers';
import { partiesById, valueLookup } from '../values/valueLookup';
import { PLANNED_FOR } from './debtorAndCreditor';
import type { Debt } from './debts';
import { enforceabilityFacts, partiesNotBound } from './enforceabilityFacts';
import { releasedClaims } from './releasedClaims';
import { settlePayments } from './settlePayments';
import { valuesFromFile } from './valuesFromFile';

/** An agreement as it now reads. The editor, the checks and `agreementBody` all take it. */
export interface Agreement extends RenderedDraft {
  dossier: Dossier;
  debts: Debt[];
  signers: Signer[];
  enforceability: EnforceabilityRule;
}

/** Nothing worked out here is stored, so it is all still right after the file has changed. */
export function renderAgreement(source: DraftSource): Agreement {
  const { dossier, values, known = {} } = source;
  const signers = signersOf(dossier, values, partyIdsIn(known.partiesOutside));
  const fromFile = valuesFromFile(source, signers, valueLookup(dossier.parties, [values, known]));
  const lookUpWith = (derived: Values) => valueLookup(dossier.parties, [values, known, derived, fromFile]);

  const stated = lookUpWith({});
  const facts = enforceabilityFacts(dossier, shownClauses(source.clauses, stated), signers, stated);
  const enforceability = enforceabilityRuleOf(facts);
  const fromSigners = {
    enforceabilityRule: choiceValue(enforceability),
    annotationCourt: textValue(annotationCourtOf(facts)),
    unsignedParties: partyValue(partiesNotBound(dossier.parties, signers).map(({ id }) => id)),
  };

  // Payments cite clauses by number, which is final only once the enforceability clause shows.
  const clauses = shownClauses(source.clauses, lookUpWith(fromSigners));
  const payments = settlePayments(clauses, lookUpWith, dossier.file.agreedAmount);
  const released = releasedClaims(dossier.file, payments.debts, lookUpWith(payments.values));

  const draft = renderDraft(source.clauses, {
    valueOf: lookUpWith({ ...fromSigners, ...payments.values, releasedClaims: released }),
    parties: partiesById(dossier.parties),
    phrases: payments.phrases,
    inputs: payments.inputs,
  });
  return { ...draft, dossier, debts: payments.debts, signers, enforceability };
}

const SCHEDULE_KEYS = ['totalAmount', 'dueDate', 'plan', 'creditorIban'];

/** What to store when the mediator fills a placeholder: its value, and with a plan or an account, whom it is for. */
export function valuesToStore(agreement: Agreement, key: string, value: Value): Record<string, Value> {
  const debtor = agreement.valueOf('debtor');
  const creditor = agreement.valueOf('creditor');
  if (!SCHEDULE_KEYS.includes(key) || !debtor || !creditor) return { [key]: value };
  return { [key]: value, [PLANNED_FOR.debtor]: debtor, [PLANNED_FOR.creditor]: creditor };
}
