import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { dayOf, formatDay, toDate, type Day } from '../../domain/day';
import { useToday } from '../../stores/nowStore';
import { TOUCH_SIZE } from '../../theme/tokens';
import { Icon } from '../Icon';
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
  const clear = value ? onClear : undefined;
  return (
    <Field {...field}>
      <View>
        <Touchable aria-label={field.label} aria-valuetext={text} onPress={() => setPicking(true)}>
          <PickerBox text={text} icon={clear ? undefined : 'calendar-outline'} error={field.error} />
        </Touchable>
        {clear && (
          <Touchable
            aria-label={t('common.clearField', { label: field.label })}
            onPress={clear}
            style={[layout.centred, styles.clear]}
          >
            <Icon name="close-circle" ink="secondary" size={18} />
          </Touchable>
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

const styles = StyleSheet.create({
  // Beside the box, it would leave a field of half the width too little room for the date.
  clear: { position: 'absolute', top: 0, right: 0, bottom: 0, width: TOUCH_SIZE },
});
