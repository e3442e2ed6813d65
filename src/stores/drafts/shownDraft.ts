import { INDEFINITE_DUTY } from '../../content/checks/enforcementTraps';
import type { Finding } from '../../documents/checks/finding';
import { isUnfilled } from '../../documents/draft/fields';
import type { RenderedClause } from '../../documents/draft/renderDraft';
import { isSameData } from '../../domain/isSameData';
import type { Draft } from './loadDraft';
import { shownFields, type ShownField } from './shownFields';

/** All that a clause's card draws. */
export interface ClauseView extends Pick<RenderedClause, 'id' | 'title' | 'lines'> {
  /** Null in a document whose clauses are not numbered. */
  number: number | null;
  asides: ShownField[];
  findings: Finding[];
}

/** A draft as the editor shows it. */
export interface ShownDraft extends Draft {
  findings: Finding[];
  views: ClauseView[];
}

/** While a clause has blanks, their highlight says well enough that its duty is not definite yet. */
function findingsBeside({ id, fields }: RenderedClause, findings: readonly Finding[]): Finding[] {
  const isFilledIn = !fields.some(isUnfilled);
  return findings.filter(
    (finding) => finding.clauseId === id && (isFilledIn || finding.id !== INDEFINITE_DUTY.id),
  );
}

/** A view that reads as it did in `previous` stays the same object, so that its card is not drawn again. */
export function shownDraft(draft: Draft, previous: ShownDraft | null): ShownDraft {
  const { kind, rendered } = draft;
  const findings = kind.findings?.(rendered) ?? [];
  const previousViews = new Map(previous?.views.map((view) => [view.id, view]));

  const views = rendered.clauses.map((clause) => {
    const { id, number, title, lines, asides } = clause;
    const view = {
      id,
      number: kind.numbered ? number : null,
      title,
      lines,
      asides: shownFields(draft, asides),
      findings: findingsBeside(clause, findings),
    };
    const previousView = previousViews.get(id);
    return previousView && isSameData(previousView, view) ? previousView : view;
  });
  return { ...draft, findings, views };
}
