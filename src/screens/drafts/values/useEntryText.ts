import type { Column } from '../../../content/templates/template';
import { readEntry, type Entry } from './entry';
import type { QuickPick } from './picks';
import { useLateError } from './useLateError';
import type { ValueForm } from './useValueForm';

export interface EntryProps {
  column: Pick<Column, 'label' | 'kind' | 'options'>;
  entry: Entry;
  form: ValueForm;
  onChange(fields: Partial<Entry>): void;
  /** It is all that its sheet asks for, so the sheet's title is its label. */
  alone?: boolean;
  /** Ready answers for a column with no options of its own. */
  picks?: QuickPick[];
  multiline?: boolean;
  onSubmit?: () => void;
}

/** The props of an entry's text field, and the value in it. */
export function useEntryText({ column, entry, form, onChange, alone, onSubmit }: EntryProps) {
  const { value, error } = readEntry(column.kind, entry);
  const typing = useLateError(form, error, (text) => onChange({ text }));
  const field = {
    ...typing,
    label: column.label,
    labelHidden: alone,
    autoFocus: alone,
    value: entry.text,
    onSubmit,
  };
  return { field, value };
}
