import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { idNumberProblem } from '../../domain/idNumber';
import { idNumber } from './rules';
import { TextField, type TextFieldProps } from './TextField';

const NATIONAL_ID_LENGTH = 11;

/** Warns of a wrong number once it is whole or the field is left, not while it is half typed. */
export function IdNumberField({ onChange, onBlur, ...field }: TextFieldProps) {
  const { t } = useTranslation();
  const [typing, setTyping] = useState(false);
  const digits = idNumber.safeParse(field.value).data ?? '';
  const problem = typing && digits.length !== NATIONAL_ID_LENGTH ? null : idNumberProblem(digits);
  return (
    <TextField
      {...field}
      keyboardType="number-pad"
      warning={problem ? t(`parties.idProblem.${problem}`) : undefined}
      onChange={(text) => {
        setTyping(true);
        onChange(text);
      }}
      onBlur={() => {
        setTyping(false);
        onBlur?.();
      }}
    />
  );
}
