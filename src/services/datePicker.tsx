import DateTimePicker from '@react-native-community/datetimepicker';
import { memo, type ComponentType } from 'react';
import { Platform } from 'react-native';

export interface DatePickerProps {
  mode: 'date' | 'time';
  value: Date;
  scheme: 'light' | 'dark';
  accentColor: string;
  onChange(value: Date): void;
  onDismiss(): void;
}

export interface DatePicker {
  /** A `dialog` opens and closes itself; an `inline` picker needs a sheet around it. */
  presentation: 'dialog' | 'inline';
  View: ComponentType<DatePickerProps>;
}

const MONDAY = 1;

function IosPicker({ mode, value, scheme, accentColor, onChange }: DatePickerProps) {
  return (
    <DateTimePicker
      mode={mode}
      value={value}
      display={mode === 'date' ? 'inline' : 'spinner'}
      locale="tr-TR"
      themeVariant={scheme}
      accentColor={accentColor}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

/** Each render turns the open dialog back to `value`, so its props must keep their identity. */
const AndroidPicker = memo(function AndroidPicker({ mode, value, onChange, onDismiss }: DatePickerProps) {
  return (
    <DateTimePicker
      mode={mode}
      value={value}
      is24Hour
      firstDayOfWeek={MONDAY}
      onValueChange={(_event, date) => onChange(date)}
      onDismiss={onDismiss}
    />
  );
});

export const DATE_PICKERS = {
  ios: { presentation: 'inline', View: IosPicker },
  android: { presentation: 'dialog', View: AndroidPicker },
} satisfies Record<string, DatePicker>;

export const systemDatePicker: DatePicker = Platform.OS === 'ios' ? DATE_PICKERS.ios : DATE_PICKERS.android;
