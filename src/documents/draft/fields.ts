import { findClause, placeholderOf } from '../../content/templates/catalogue';
import type { Condition } from '../../content/templates/template';
import { isComplete } from '../values/valueTable';
import type { Line } from './clauseLines';
import { unmetConditions, type ClauseRow, type ShownClause } from './shownClauses';
import type { PlacedPiece, Wording } from './placePieces';

/** A placeholder that the mediator can fill. */
export interface Field {
  key: string;
  label: string;
  filled: boolean;
  /** The document is whole without it. */
  optional: boolean;
}

/** The document needs it and lacks it. */
export function isUnfilled({ filled, optional }: Field): boolean {
  return !filled && !optional;
}

function fieldsFor(key: string, optional: boolean, { valueOf, parties, inputs }: Wording): Field[] {
  return (inputs?.[key] ?? [key]).flatMap((input) => {
    const placeholder = placeholderOf(input);
    if (placeholder.computed) return [];

    const value = valueOf(input);
    const filled = value !== undefined && isComplete(placeholder, value, parties);
    return { key: input, label: placeholder.label, filled, optional };
  });
}

/** A word that agrees in number with a placeholder speaks of it, so the placeholder may not stay empty. */
function pieceFields({ piece, optional }: PlacedPiece, wording: Wording): Field[] {
  if (piece.type === 'text' || (piece.type === 'plural' && wording.valueOf(piece.key))) return [];
  return fieldsFor(piece.key, optional, wording);
}

function conditionFields(condition: Condition, wording: Wording): Field[] {
  return fieldsFor(condition.key, 'filled' in condition, wording);
}

/** Each key once, where it first stands. It is optional, or filled, only if it is so everywhere. */
export function distinctFields(fields: readonly Field[]): Field[] {
  const byKey = new Map<string, Field>();
  for (const field of fields) {
    const { optional, filled } = byKey.get(field.key) ?? field;
    byKey.set(field.key, { ...field, optional: optional && field.optional, filled: filled && field.filled });
  }
  return [...byKey.values()];
}

/** A sum prints as a blank, though its inputs are filled, when more is deducted than is owed. */
function printedBlanks(lines: readonly Line[]): Field[] {
  return lines
    .flatMap((line) => (line.type === 'paragraph' ? line.segments : []))
    .filter((segment) => segment.type === 'blank')
    .map(({ key, label }) => ({ key, label, filled: false, optional: false }));
}

export function clauseFields(
  { template, pinned }: ShownClause,
  pieces: readonly PlacedPiece[],
  lines: readonly Line[],
  wording: Wording,
): Field[] {
  const conditions = pinned ? [] : (template?.when ?? []);
  return distinctFields([
    ...pieces.flatMap((placed) => pieceFields(placed, wording)),
    ...printedBlanks(lines),
    ...(template?.asks ?? []).flatMap((key) => fieldsFor(key, false, wording)),
    ...conditions.flatMap((condition) => conditionFields(condition, wording)),
  ]);
}

/** What a hidden clause waits for: its first unmet condition, unless a value has already ruled the clause out. */
export function awaitedFields({ originKey }: ClauseRow, wording: Wording): Field[] {
  const unmet = unmetConditions(findClause(originKey), wording.valueOf);
  const ruledOut = unmet.some(({ key }) => wording.valueOf(key));
  return unmet[0] && !ruledOut ? conditionFields(unmet[0], wording) : [];
}

/** The fields that no tap on the lines reaches. */
export function fieldsBeside(lines: readonly Line[], fields: readonly Field[]): Field[] {
  const tappable = lines.flatMap((line) =>
    line.type === 'table'
      ? line.key
      : line.segments.flatMap((segment) => (segment.type === 'text' ? [] : segment.key)),
  );
  return fields.filter(({ key }) => !tappable.includes(key));
}
