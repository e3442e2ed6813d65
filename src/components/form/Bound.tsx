import type { ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';

export interface BindableForm<Typed extends FieldValues, Parsed> {
  control: Control<Typed, unknown, Parsed>;
  onFieldBlur?: () => void;
}

interface BoundProps<Typed extends FieldValues, Parsed, Name extends FieldPath<Typed>> {
  form: BindableForm<Typed, Parsed>;
  name: Name;
  children(field: {
    value: FieldPathValue<Typed, Name>;
    error: string | undefined;
    onChange(value: FieldPathValue<Typed, Name>): void;
    onBlur(): void;
  }): ReactNode;
}

/** Ties one control to one field of a form. Typing in it renders no other field. */
export function Bound<Typed extends FieldValues, Parsed, Name extends FieldPath<Typed>>({
  form,
  name,
  children,
}: BoundProps<Typed, Parsed, Name>) {
  const { field, fieldState } = useController({ control: form.control, name });
  return children({
    value: field.value,
    error: fieldState.error?.message,
    onChange: (value) => void field.onChange(value),
    onBlur() {
      field.onBlur();
      form.onFieldBlur?.();
    },
  });
}
