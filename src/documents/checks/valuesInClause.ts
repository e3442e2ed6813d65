import type { Value, Values } from '../../domain/value';
import type { RenderedClause } from '../draft/renderDraft';

/** Every value that a clause uses, with the cells of its lists, each under its field's label. */
export function valuesInClause(
  { fields }: RenderedClause,
  values: Values,
): { label: string; value: Value }[] {
  return fields.flatMap(({ key, label }) => {
    const whole = values[key];
    const parts = whole?.kind === 'items' ? whole.items.flatMap((item) => Object.values(item)) : [whole];
    return parts.flatMap((value) => (value ? { label, value } : []));
  });
}
