import { findClause } from '../../content/templates/catalogue';
import { addClause } from '../../documents/agreement/addClause';
import type { RenderedClause } from '../../documents/draft/renderDraft';
import { unmetConditions, type ClauseRow } from '../../documents/draft/shownClauses';
import { filledValues } from '../../documents/suggestions/filledValues';
import type { LearnedClause } from '../../domain/suggestions/learnedClause';
import { clauseEdit, ownClause, valueSteps, type Edit } from '../drafts/edits';
import type { Draft } from '../drafts/loadDraft';

/** A reworded bundled clause takes the place of its untouched original. Beside it, a debt would be owed twice. */
export function clauseReplacedBy(
  { originKey }: LearnedClause,
  { rendered }: Draft,
): RenderedClause | undefined {
  return rendered.clauses.find((clause) => !clause.rewritten && clause.originKey === originKey);
}

/** A clause that came from a template stays that template's, so that its checks and its payment still count. */
function rowFor(draft: Draft, { originKey }: LearnedClause, newId: string): ClauseRow {
  const { document, source, rendered } = draft;
  const template = findClause(originKey);
  const isReworded = (row: ClauseRow) => row.originKey === originKey && row.text !== template?.text;
  if (!template || source.clauses.some(isReworded)) return ownClause(draft, newId);

  const { row } = addClause(template, document, source.clauses, rendered.valueOf);
  return { ...row, pinned: unmetConditions(template, rendered.valueOf).length > 0 };
}

export function suggestionEdit(draft: Draft, clause: LearnedClause, newId: string): Edit {
  const row = rowFor(draft, clause, newId);
  const { subject, steps } = clauseEdit(row, { title: clause.title, text: clause.text, pinned: row.pinned });
  const values = filledValues(clause, row.id, draft.source.dossier, draft.rendered.valueOf);
  return { subject, steps: [...steps, ...valueSteps(values)] };
}
