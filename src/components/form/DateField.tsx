import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { dayOf, formatDay, toDate, type Day } from '../../domain/day';
import { useToday } from '../../stores/nowStore';
import { IconButton } from '../IconButton';
import { layout } from '../layout';
import { Touchable } from '../Touchable';
import { DateTimePrompt } from './DateTimePrompt';
import { Field, type FieldProps } from './Field';
import { PickerBox } from './PickerBox';

interface DateFieldProps extends FieldProps {
  value: Day | null;
  onChange(day: Day): unknown;
  /** Makes the date optional. */
  onClear?: () => unknown;
}

export function DateField({ value, onChange, onClear, ...field }: DateFieldProps) {
  const { t } = useTranslation();
  const today = useToday();
  const [picking, setPicking] = useState(false);
  const text = value ? formatDay(value) : undefined;
  return (
    <Field {...field}>
      <View style={layout.row}>
        <Touchable
          aria-label={field.label}
          aria-valuetext={text}
          onPress={() => setPicking(true)}
          style={layout.fill}
        >
          <PickerBox text={text} icon="calendar-outline" error={field.error} />
        </Touchable>
        {onClear && value !== null && (
          <IconButton icon="close" label={t('common.clearField', { label: field.label })} onPress={onClear} />
        )}
      </View>
      {picking && (
        <DateTimePrompt
          title={field.label}
          mode="date"
          initial={toDate(value ?? today)}
          onPick={(date) => onChange(dayOf(date))}
          onClose={() => setPicking(false)}
        />
      )}
    </Field>
  );
}
