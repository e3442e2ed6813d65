import type { Value, Values } from '../../domain/value';
import type { RenderedClause } from '../draft/renderDraft';

/** A value by itself, or the filled cells of a list. */
export function withCells(whole: Value | undefined): Value[] {
  const parts = whole?.kind === 'items' ? whole.items.flatMap((item) => Object.values(item)) : [whole];
  return parts.filter((value) => value !== undefined);
}

/** Every value that a clause uses, with the cells of its lists, each under its field's label. */
export function valuesInClause(
  { fields }: RenderedClause,
  values: Values,
): { label: string; value: Value }[] {
  return fields.flatMap(({ key, label }) => withCells(values[key]).map((value) => ({ label, value })));
}
