import { useEffect, useRef, useState } from 'react';
import { formatAmount, parseMoney } from '../../domain/money';
import { retypeMoney, type Selection } from '../../domain/retypeMoney';
import { TextField, type TextFieldProps } from './TextField';

/** Groups a sum's thousands as it is typed, and writes it out in full on leaving. */
export function MoneyField({ onBlur, ...field }: TextFieldProps) {
  const lastSelection = useRef<Selection>(undefined);
  const [movedCaret, setMovedCaret] = useState<Selection>();
  // Held for one render only: a selection that stays set would undo the mediator's own moves of the caret.
  useEffect(() => setMovedCaret(undefined), [movedCaret]);

  function retype(before: string, after: string): string {
    const { text, caret } = retypeMoney(before, after, lastSelection.current);
    lastSelection.current = { start: caret, end: caret };
    if (text !== after) setMovedCaret(lastSelection.current);
    return text;
  }

  function leave() {
    lastSelection.current = undefined;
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
      onSelectionChange={({ nativeEvent }) => (lastSelection.current = nativeEvent.selection)}
      onBlur={leave}
      {...field}
    />
  );
}
