import { placeholderOf, type BundledClause } from '../../content/templates/catalogue';
import { addClause } from '../../documents/agreement/addClause';
import { positionBetween } from '../../documents/draft/reseed';
import { inOrder, type ClauseRow } from '../../documents/draft/shownClauses';
import { SIGNING_KEY, type Signer } from '../../documents/signers';
import { ofKind, type SigningMethod, type Value } from '../../domain/value';
import { i18n } from '../../i18n';
import type { ClauseFields, Step } from './applySteps';
import type { Draft } from './loadDraft';

/** One thing that the mediator does to a draft, and can undo. */
export interface Edit {
  /** The title or label of what it changes. */
  subject: string;
  steps: Step[];
}

export function titleOf({ title }: Pick<ClauseRow, 'title'>): string {
  return title || i18n.t('drafts.clause.untitled');
}

/** With null, the placeholder goes back to whatever the file gives it. */
export function valueEdit({ kind, rendered }: Draft, key: string, value: Value | null): Edit {
  const values = (value && kind.valuesToStore?.(rendered, key, value)) ?? { [key]: value };
  return { subject: placeholderOf(key).label, steps: valueSteps(values) };
}

export function signingEdit({ source }: Draft, signers: readonly Signer[], method: SigningMethod): Edit {
  const methods = {
    ...ofKind('signing', source.values[SIGNING_KEY])?.methods,
    ...Object.fromEntries(signers.map(({ id }) => [id, method])),
  };
  return {
    subject: i18n.t('drafts.signing.title'),
    steps: valueSteps({ [SIGNING_KEY]: { kind: 'signing', methods } }),
  };
}

export function valueSteps(values: Record<string, Value | null>): Step[] {
  return Object.entries(values).map(([key, value]) => ({ type: 'writeValue', key, value }));
}

/** A clause with no words yet. `clauseEdit` puts it in the draft. */
export function ownClause({ kind, source }: Draft, id: string): ClauseRow {
  return {
    id,
    position: kind.positionForNewClause(source.clauses),
    title: '',
    text: '',
    originKey: null,
    pinned: false,
  };
}

export function clauseEdit(clause: ClauseRow, fields: ClauseFields): Edit {
  return { subject: titleOf({ ...clause, ...fields }), steps: [{ type: 'writeClause', clause, fields }] };
}

export function removalEdit(clause: ClauseRow): Edit {
  return { subject: titleOf(clause), steps: [{ type: 'removeClause', id: clause.id }] };
}

/** A hidden row of the same clause keeps any words that the mediator gave it. */
export function additionEdit({ document, source, rendered }: Draft, clause: BundledClause): Edit {
  const { row, values } = addClause(clause, document, source.clauses, rendered.valueOf);
  const { subject, steps } = clauseEdit(row, { position: row.position, pinned: row.pinned });
  return { subject, steps: [...steps, ...valueSteps(values)] };
}

/** The rows with new positions, for the shown clause at `from` to be at `to`. */
export function movedRows({ source, rendered }: Draft, from: number, to: number): ClauseRow[] {
  const [moved, target] = [rendered.clauses[from], rendered.clauses[to]];
  if (!moved || !target) return [];

  const others = inOrder(source.clauses).filter(({ id }) => id !== moved.id);
  const place = others.findIndex(({ id }) => id === target.id) + (to > from ? 1 : 0);
  const [before, after] = [others[place - 1]?.position, others[place]?.position];
  const position = positionBetween(before, after);
  if (position !== before && position !== after) return [{ ...moved, position }];

  // Two phones can give two rows one position, and then there is no room between them.
  const rows = [...others.slice(0, place), moved, ...others.slice(place)];
  return rows.map((row, index) => ({ ...row, position: index + 1 }));
}
