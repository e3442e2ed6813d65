import { useRef, useState } from 'react';
import * as rules from '../../../components/form/rules';
import { TextField, type TextFieldProps } from '../../../components/form/TextField';
import { useAutosave } from '../../../stores/useAutosave';

interface AutosavedFieldProps extends Pick<TextFieldProps, 'label' | 'hint' | 'value' | 'multiline'> {
  onSave(text: string): Promise<unknown>;
}

export function AutosavedField({ onSave, ...field }: AutosavedFieldProps) {
  const typed = useRef(field.value);
  const [error, setError] = useState<string>();
  const autosave = useAutosave(async () => {
    const parsed = rules.paragraphs.safeParse(typed.current);
    setError(parsed.error?.issues[0]?.message);
    if (parsed.success) await onSave(parsed.data);
  });

  function type(text: string) {
    typed.current = text;
    autosave.touch();
  }

  return <TextField {...field} dictation error={error} onChange={type} onBlur={autosave.flush} />;
}
