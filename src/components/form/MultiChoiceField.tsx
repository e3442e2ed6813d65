import { ChipsField, type ChipOptions } from './ChipsField';

interface MultiChoiceFieldProps<T> extends ChipOptions<T> {
  value: readonly T[];
  onChange(value: T[]): unknown;
}

export function MultiChoiceField<T>({ value, onChange, ...field }: MultiChoiceFieldProps<T>) {
  const toggle = (option: T) =>
    onChange(value.includes(option) ? value.filter((chosen) => chosen !== option) : [...value, option]);
  return (
    <ChipsField {...field} role="checkbox" isChosen={(option) => value.includes(option)} onPress={toggle} />
  );
}
