import { useState } from 'react';
import type { ValueForm } from './useValueForm';

/** Props for a text field whose error waits until it is left, since half a number is no error yet. */
export function useLateError(form: ValueForm, error: string | undefined, onChange: (text: string) => void) {
  const [typing, setTyping] = useState(false);
  return {
    error: typing && !form.submitted ? undefined : error,
    onChange(text: string) {
      setTyping(true);
      onChange(text);
    },
    onBlur() {
      setTyping(false);
      form.onBlur();
    },
  };
}
