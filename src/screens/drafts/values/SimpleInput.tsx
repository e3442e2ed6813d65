import { EntryField } from './EntryField';
import type { EntryProps } from './useEntryText';
import { InputCard } from './InputCard';
import { likelyPicks } from './picks';
import { useValueForm, type InputProps } from './useValueForm';
import { simpleFormat } from './valueFormat';

export function SimpleInput({ column, ...props }: InputProps & Pick<EntryProps, 'column'>) {
  const { typed, change, form } = useValueForm(props, simpleFormat(column.kind));
  return (
    <InputCard question={props.question}>
      <EntryField
        alone
        multiline
        column={column}
        entry={typed}
        form={form}
        picks={likelyPicks(props.question.key, form.draft)}
        onChange={(fields) => change((entry) => ({ ...entry, ...fields }))}
        onSubmit={props.onSubmit}
      />
    </InputCard>
  );
}
