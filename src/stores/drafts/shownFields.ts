import type { Field } from '../../documents/draft/fields';
import { describeParcel } from '../../documents/values/describeParcel';
import { printValue } from '../../documents/values/printValue';
import { partiesById } from '../../documents/values/valueLookup';
import { i18n } from '../../i18n';
import type { Draft } from './loadDraft';

export interface ShownField extends Field {
  /** Empty while it has no value. */
  summary: string;
}

/** A placeholder's value in a line or two. */
export function valueSummary({ source, rendered }: Draft, key: string): string {
  const value = rendered.valueOf(key);
  if (!value) return '';
  switch (value.kind) {
    case 'signing':
      return '';
    case 'items':
      return i18n.t('drafts.list.rowCount', { count: value.items.length });
    case 'plan':
      return i18n.t('drafts.plan.rowCount', { count: value.instalments.length });
    case 'parcel':
      return value.parcels.map(describeParcel).join('; ');
    default:
      return printValue(value, partiesById(source.dossier.parties));
  }
}

export function shownFields(draft: Draft, fields: readonly Field[]): ShownField[] {
  return fields.map((field) => ({ ...field, summary: valueSummary(draft, field.key) }));
}
