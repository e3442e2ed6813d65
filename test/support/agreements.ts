import { expandValues } from '../../dev/samples/expandValues';
import { readableText } from '../../dev/samples/readableText';
import { sampleDossier } from '../../dev/samples/sampleDossier';
import { seededDraft, withClause, type SampleDraft } from '../../dev/samples/sampleDraft';
import type { SampleParty, Shorthand } from '../../dev/samples/scenario';
import { findClause } from '../../src/content/templates/catalogue';
import { positionForNewClause } from '../../src/documents/agreement/addClause';
import { renderAgreement } from '../../src/documents/agreement/renderAgreement';
import { seedAgreement } from '../../src/documents/agreement/seedAgreement';
import { lineBlocks } from '../../src/documents/layout/clauseBlocks';
import type { CaseFile, DisputeType } from '../../src/domain/caseFile';

// The steps that a mediator takes on an agreement's draft, without the database or the screens.

const USUAL_PARTIES: Partial<Record<DisputeType, SampleParty[]>> = {
  rent: [
    ['kemal', 'applicant', 'kiraya veren'],
    ['zeynep', 'respondent', 'kiracı'],
  ],
  labour: [
    ['hasan', 'applicant', 'işçi'],
    ['ornek', 'respondent', 'işveren'],
  ],
};
const CREDITOR_AND_DEBTOR: SampleParty[] = [
  ['kemal', 'applicant', 'alacaklı'],
  ['zeynep', 'respondent', 'borçlu'],
];

/** A newly seeded draft; of a precondition rent file, unless `file` says otherwise. */
export function newDraft(
  file: Partial<CaseFile> = {},
  values: Record<string, Shorthand> = {},
  parties?: SampleParty[],
): SampleDraft {
  const { type = 'rent' } = file;
  const cast = parties ?? USUAL_PARTIES[type] ?? CREDITOR_AND_DEBTOR;
  return seededDraft(sampleDossier({ kind: 'precondition', type, ...file }, cast), values);
}

export function withValues(draft: SampleDraft, values: Record<string, Shorthand>): SampleDraft {
  return { ...draft, values: { ...draft.values, ...expandValues(values) } };
}

export function withBundledClause(draft: SampleDraft, originKey: string): SampleDraft {
  return withClause(draft, findClause(originKey)!);
}

export function withOwnClause(draft: SampleDraft, text: string, id = 'own'): SampleDraft {
  const row = {
    id,
    position: positionForNewClause(draft.clauses),
    title: '',
    text,
    originKey: null,
    pinned: false,
  };
  return { ...draft, clauses: [...draft.clauses, row] };
}

export function withText(draft: SampleDraft, originKey: string, text: string): SampleDraft {
  return {
    ...draft,
    clauses: draft.clauses.map((row) => (row.originKey === originKey ? { ...row, text } : row)),
  };
}

export function withoutClause(draft: SampleDraft, originKey: string): SampleDraft {
  return { ...draft, clauses: draft.clauses.filter((row) => row.originKey !== originKey) };
}

/** The file changes under the draft, which is not reseeded. */
export function withFile(draft: SampleDraft, changes: Partial<CaseFile>): SampleDraft {
  return { ...draft, dossier: { ...draft.dossier, file: { ...draft.dossier.file, ...changes } } };
}

export function reseeded(draft: SampleDraft, changes: Partial<CaseFile>): SampleDraft {
  const changed = withFile(draft, changes);
  const { add, removeIds, seededSets } = seedAgreement(draft.document, changed);
  const kept = draft.clauses.filter(({ id }) => !removeIds.includes(id));
  return { ...changed, clauses: [...kept, ...add], document: { ...draft.document, seededSets } };
}

/** The shown clauses in order: a bundled one by its origin, the mediator's own by its id. */
export function shownIn(draft: SampleDraft): string[] {
  return renderAgreement(draft).clauses.map(({ originKey, id }) => originKey ?? id);
}

export function clauseIn(draft: SampleDraft, originKeyOrId = 'own') {
  const clause = renderAgreement(draft).clauses.find(
    ({ originKey, id }) => (originKey ?? id) === originKeyOrId,
  );
  if (!clause) throw new Error(`The agreement does not show ${originKeyOrId}`);
  return clause;
}

export function printedClause(draft: SampleDraft, originKeyOrId = 'own'): string {
  return readableText({ blocks: lineBlocks(clauseIn(draft, originKeyOrId).lines) });
}

export function unfilledIn(draft: SampleDraft): string[] {
  return renderAgreement(draft).unfilled.map(({ key }) => key);
}
