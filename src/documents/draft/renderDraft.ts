import type { Day } from '../../domain/day';
import type { Dossier } from '../../domain/dossier';
import type { Values } from '../../domain/value';
import type { ValueOf } from '../values/valueLookup';
import { clauseLines, type Line } from './clauseLines';
import { awaitedFields, clauseFields, distinctFields, fieldsBeside, isUnfilled, type Field } from './fields';
import { inOrder, shownClauses, type ClauseRow, type ShownClause } from './shownClauses';
import { placePieces, type Wording } from './placePieces';

/** All that a document is written from. */
export interface DraftSource {
  dossier: Dossier;
  today: Day;
  /** Every row of the draft, in any order. */
  clauses: readonly ClauseRow[];
  /** What the mediator entered. */
  values: Values;
  /** What the caller knows beyond the dossier, such as a saved fee calculation. The mediator's values come first. */
  known?: Values;
}

export interface RenderedClause extends ShownClause {
  lines: Line[];
  /** What it prints, asks and depends on. A computed placeholder gives way to its inputs. */
  fields: Field[];
  /** Those of `fields` that its lines do not show, to be offered beside the clause. */
  asides: Field[];
}

export interface RenderedDraft {
  /** Without the rows whose conditions do not hold. */
  clauses: RenderedClause[];
  /** Every field once, in reading order, with the choices that hidden clauses wait for. */
  fields: Field[];
  /** Those that the document needs and lacks. */
  unfilled: Field[];
  /** The values of `fields` alone, without any that a deleted clause or another branch left behind. */
  values: Values;
  /** Any placeholder's value, in use or not, computed ones too. */
  valueOf: ValueOf;
}

function renderClause(clause: ShownClause, wording: Wording): RenderedClause {
  const pieces = placePieces(clause, wording);
  const lines = clauseLines(pieces, wording);
  const fields = clauseFields(clause, pieces, lines, wording);
  return { ...clause, lines, fields, asides: fieldsBeside(lines, fields) };
}

export function renderDraft(rows: readonly ClauseRow[], wording: Wording): RenderedDraft {
  const { valueOf } = wording;
  const clauses = shownClauses(rows, valueOf).map((clause) => renderClause(clause, wording));

  const fieldsById = new Map(clauses.map(({ id, fields }) => [id, fields]));
  const fields = distinctFields(
    inOrder(rows).flatMap((row) => fieldsById.get(row.id) ?? awaitedFields(row, wording)),
  );

  return {
    clauses,
    fields,
    unfilled: fields.filter(isUnfilled),
    values: Object.fromEntries(
      fields.filter(({ key }) => valueOf(key)).map(({ key }) => [key, valueOf(key)]),
    ),
    valueOf,
  };
}

export function clausesUsing(key: string, { clauses }: RenderedDraft): RenderedClause[] {
  return clauses.filter(({ fields }) => fields.some((field) => field.key === key));
}
