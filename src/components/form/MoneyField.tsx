import { formatAmount, parseMoney } from '../../domain/money';
import { TextField, type TextFieldProps } from './TextField';

/** Holds a sum as typed, and writes it out in full only on leaving, so that the cursor never jumps. */
export function MoneyField({ onBlur, ...field }: TextFieldProps) {
  function leave() {
    const parsed = parseMoney(field.value);
    if ('kurus' in parsed && formatAmount(parsed.kurus) !== field.value)
      field.onChange(formatAmount(parsed.kurus));
    onBlur?.();
  }
  return <TextField keyboardType="decimal-pad" suffix="TL" onBlur={leave} {...field} />;
}
