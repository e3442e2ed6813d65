import { useState } from 'react';
import { timeOf, toDate, type ClockTime } from '../../domain/day';
import { useToday } from '../../stores/nowStore';
import { Touchable } from '../Touchable';
import { DateTimePrompt } from './DateTimePrompt';
import { Field, type FieldProps } from './Field';
import { PickerBox } from './PickerBox';

interface TimeFieldProps extends FieldProps {
  value: ClockTime;
  onChange(time: ClockTime): unknown;
}

export function TimeField({ value, onChange, ...field }: TimeFieldProps) {
  const today = useToday();
  const [picking, setPicking] = useState(false);
  return (
    <Field {...field}>
      <Touchable aria-label={field.label} aria-valuetext={value} onPress={() => setPicking(true)}>
        <PickerBox text={value} icon="time-outline" error={field.error} />
      </Touchable>
      {picking && (
        <DateTimePrompt
          title={field.label}
          mode="time"
          initial={toDate(today, value)}
          onPick={(date) => onChange(timeOf(date))}
          onClose={() => setPicking(false)}
        />
      )}
    </Field>
  );
}
