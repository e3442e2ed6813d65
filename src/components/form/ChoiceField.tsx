import { ChipsField, type ChipOptions } from './ChipsField';

interface ChoiceFieldProps<T> extends ChipOptions<T> {
  value: T | null;
  onChange(value: T): unknown;
}

export function ChoiceField<T>({ value, onChange, ...field }: ChoiceFieldProps<T>) {
  return <ChipsField {...field} role="radio" isChosen={(option) => option === value} onPress={onChange} />;
}
