import { useEffect, useState } from 'react';
import { formatAmount, parseMoney } from '../../domain/money';
import type { Selection } from '../../domain/retypeMoney';
import { createMoneyTyping } from './createMoneyTyping';
import { TextField, type TextFieldProps } from './TextField';

/** Groups a sum's thousands as it is typed, and writes it out in full on leaving. */
export function MoneyField({ onBlur, ...field }: TextFieldProps) {
  const [typing] = useState(createMoneyTyping);
  const [movedCaret, setMovedCaret] = useState<Selection>();
  // Held for one render only: a selection that stays set would undo the mediator's own moves of the caret.
  useEffect(() => setMovedCaret(undefined), [movedCaret]);

  function retype(before: string, after: string): string {
    const { text, caret } = typing.type(before, after);
    if (text !== after) setMovedCaret({ start: caret, end: caret });
    return text;
  }

  function leave() {
    typing.leave();
    const parsed = parseMoney(field.value);
    if ('kurus' in parsed && formatAmount(parsed.kurus) !== field.value)
      field.onChange(formatAmount(parsed.kurus));
    onBlur?.();
  }

  return (
    <TextField
      keyboardType="decimal-pad"
      suffix="TL"
      retype={retype}
      selection={movedCaret}
      onSelectionChange={({ nativeEvent }) => typing.select(nativeEvent.selection)}
      onBlur={leave}
      {...field}
    />
  );
}
