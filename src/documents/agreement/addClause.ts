import { findClause, placeholderOf, type BundledClause } from '../../content/templates/catalogue';
import { endingSets } from '../../content/templates/skeleton';
import type { DraftClause } from '../../domain/draft';
import type { Unstamped } from '../../domain/row';
import { choiceValue, type Value } from '../../domain/value';
import { placedRows, positionBetween, rowFrom, type SeededDocument } from '../draft/reseed';
import { inOrder, unmetConditions, type ClauseRow } from '../draft/shownClauses';
import type { ValueOf } from '../values/valueLookup';

/** Where a new term goes: after the last one, before the scope, the costs and the closing. */
export function positionForNewClause(rows: readonly ClauseRow[]): number {
  const ordered = inOrder(rows);
  const isEnding = ({ originKey }: ClauseRow) =>
    endingSets.some(({ key }) => key === findClause(originKey)?.setKey);
  const lastTerm = ordered.findLastIndex((row) => !isEnding(row));
  return positionBetween(ordered[lastTerm]?.position, ordered[lastTerm + 1]?.position);
}

export interface Addition {
  /** A new row, or the draft's own row of that origin with its edits kept. */
  row: Unstamped<DraftClause>;
  /** The choices that adding the clause makes. */
  values: Record<string, Value>;
}

/**
 * Adds an offered or a library clause so that it shows at once. It makes an unmade choice that only one option
 * could satisfy; any other condition in its way, it is pinned against.
 */
export function addClause(
  clause: BundledClause,
  document: SeededDocument,
  rows: readonly ClauseRow[],
  valueOf: ValueOf,
): Addition {
  const unmet = unmetConditions(clause, valueOf);
  const choices = unmet.flatMap((condition): [string, Value][] => {
    const [option, ...others] = 'is' in condition ? condition.is : [];
    const isOpen = !valueOf(condition.key) && !placeholderOf(condition.key).computed;
    return option && others.length === 0 && isOpen ? [[condition.key, choiceValue(option)]] : [];
  });
  const pinned = choices.length < unmet.length;

  const [inItsSet] = placedRows([clause], document, rows, document.seededSets);
  const row = inItsSet ?? rowFrom(clause, document, positionForNewClause(rows));
  const existing = rows.find(({ originKey }) => originKey === clause.originKey);
  return { row: { ...row, ...existing, pinned }, values: pinned ? {} : Object.fromEntries(choices) };
}
