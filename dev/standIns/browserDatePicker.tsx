import { dayOf, timeOf, toDate } from '../../src/domain/day';
import type { DatePicker, DatePickerProps } from '../../src/services/datePicker';
import { fonts, radii, space } from '../../src/theme/tokens';

function BrowserInput({ mode, value, scheme, accentColor, onChange }: DatePickerProps) {
  return (
    <input
      type={mode}
      aria-label={mode === 'date' ? 'Tarih seçici' : 'Saat seçici'}
      defaultValue={mode === 'date' ? dayOf(value) : timeOf(value)}
      onChange={({ target }) => {
        if (target.value !== '')
          onChange(mode === 'date' ? toDate(target.value) : toDate(dayOf(value), target.value));
      }}
      style={{
        colorScheme: scheme,
        font: `18px ${fonts.regular}`,
        padding: space.lg,
        borderRadius: radii.control,
        border: `1.5px solid ${accentColor}`,
      }}
    />
  );
}

/** The phone's picker library draws nothing in a browser. */
export const browserDatePicker: DatePicker = { presentation: 'inline', View: BrowserInput };
