import { placeholderOf, type BundledClause } from '../../src/content/templates/catalogue';
import { addClause } from '../../src/documents/agreement/addClause';
import { offeredClauses } from '../../src/documents/agreement/offeredClauses';
import { renderAgreement } from '../../src/documents/agreement/renderAgreement';
import { seedAgreement } from '../../src/documents/agreement/seedAgreement';
import type { DraftSource } from '../../src/documents/draft/renderDraft';
import type { SeededDocument } from '../../src/documents/draft/reseed';
import type { Dossier } from '../../src/domain/dossier';
import { expandValues } from './expandValues';
import { genericValue } from './genericValue';
import { SAMPLE_DAY } from './sampleDossier';
import type { Shorthand } from './scenario';

/** An agreement's draft as the app would store it, made by the steps that the mediator takes. */
export interface SampleDraft extends DraftSource {
  document: SeededDocument;
}

export function seededDraft(dossier: Dossier, shorthands: Record<string, Shorthand> = {}): SampleDraft {
  const document = { id: 'agreement', fileId: dossier.file.id, seededSets: [] };
  const values = expandValues(shorthands);
  const { add, seededSets } = seedAgreement(document, { dossier, clauses: [], values });
  return { dossier, today: SAMPLE_DAY, clauses: add, values, document: { ...document, seededSets } };
}

export function withClause(draft: SampleDraft, clause: BundledClause): SampleDraft {
  const { row, values } = addClause(clause, draft.document, draft.clauses, renderAgreement(draft).valueOf);
  const others = draft.clauses.filter(({ id }) => id !== row.id);
  return { ...draft, clauses: [...others, row], values: { ...draft.values, ...values } };
}

/** Takes every offer of the sub-topics, but not the extra terms that any agreement is offered. */
export function withOptionalClauses(draft: SampleDraft): SampleDraft {
  const offer = offeredClauses(draft.document, renderAgreement(draft)).find(
    ({ setKey }) => setKey !== 'extraTerms',
  );
  return offer ? withOptionalClauses(withClause(draft, offer)) : draft;
}

/** One blank at a time, since a value can fill other blanks or bring in a clause with more. */
export function withBlanksFilled(draft: SampleDraft): SampleDraft {
  const agreement = renderAgreement(draft);
  const key = agreement.unfilled[0]?.key;
  if (!key) return draft;
  if (draft.values[key]) throw new Error(`The sample value of ${key} leaves a blank`);

  const value = expandValues({ [key]: genericValue(key, placeholderOf(key), agreement) });
  return withBlanksFilled({ ...draft, values: { ...draft.values, ...value } });
}
