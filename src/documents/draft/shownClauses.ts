import { findClause, type BundledClause } from '../../content/templates/catalogue';
import type { Condition } from '../../content/templates/template';
import type { DraftClause } from '../../domain/draft';
import { optionIn } from '../../domain/value';
import { parseTokens, slotsIn, type Token } from '../notation/tokens';
import type { ValueOf } from '../values/valueLookup';

export type ClauseRow = Pick<DraftClause, 'id' | 'position' | 'title' | 'text' | 'originKey' | 'pinned'>;

/** A row that is in the document as the values now stand. */
export interface ShownClause extends ClauseRow {
  /** From 1. */
  number: number;
  template: BundledClause | undefined;
  /** The text is the mediator's, or no longer the template's. */
  rewritten: boolean;
  tokens: Token[];
  /** The keys in its text and in its template's `asks`. */
  keys: string[];
}

/** Two phones can give two rows one position, and must still print them in one order. */
export function inOrder<T extends ClauseRow>(rows: readonly T[]): T[] {
  return [...rows].sort((a, b) => a.position - b.position || (a.id < b.id ? -1 : 1));
}

function holds(condition: Condition, valueOf: ValueOf): boolean {
  const value = valueOf(condition.key);
  if ('filled' in condition) return condition.filled === (value !== undefined);
  return condition.is.some((option) => option === optionIn(value));
}

export function unmetConditions(template: BundledClause | undefined, valueOf: ValueOf): Condition[] {
  return template?.when?.filter((condition) => !holds(condition, valueOf)) ?? [];
}

type ParsedRow = Pick<ShownClause, 'tokens' | 'keys'>;

/** An agreement goes over its rows three times, and a file's letters once for each addressee. A row never changes. */
const parsedRows = new WeakMap<ClauseRow, ParsedRow>();

function parseRow(row: ClauseRow, template: BundledClause | undefined): ParsedRow {
  const tokens = parseTokens(row.text);
  const parsed = { tokens, keys: [...slotsIn(tokens).map(({ key }) => key), ...(template?.asks ?? [])] };
  parsedRows.set(row, parsed);
  return parsed;
}

export function shownClauses(rows: readonly ClauseRow[], valueOf: ValueOf): ShownClause[] {
  const shown: ShownClause[] = [];
  const subjectsSaid = new Set<string>();

  for (const row of inOrder(rows)) {
    const { id, position, title, text, originKey, pinned } = row;
    const template = findClause(originKey);
    const rewritten = text !== template?.text;
    const repeats = !rewritten && template?.subject !== undefined && subjectsSaid.has(template.subject);
    if (!pinned && (repeats || unmetConditions(template, valueOf).length > 0)) continue;

    if (template?.subject) subjectsSaid.add(template.subject);
    const { tokens, keys } = parsedRows.get(row) ?? parseRow(row, template);
    const number = shown.length + 1;
    shown.push({ id, position, title, text, originKey, pinned, number, template, rewritten, tokens, keys });
  }
  return shown;
}

/** Whether the document already has this clause, or another on its subject. */
export function isSaid({ originKey, subject }: BundledClause, clauses: readonly ShownClause[]): boolean {
  return clauses.some(
    (clause) => clause.originKey === originKey || (subject && clause.template?.subject === subject),
  );
}
