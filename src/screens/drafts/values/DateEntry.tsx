import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DateField } from '../../../components/form/DateField';
import { IconButton } from '../../../components/IconButton';
import { layout } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { dayOf, formatDayInFull, toDate } from '../../../domain/day';
import { useApp } from '../../../stores/appCore';
import { space, TOUCH_SIZE } from '../../../theme/tokens';
import { SchemeContext, useTheme } from '../../../theme/useTheme';
import { dayPicks } from './picks';
import { QuickPicks } from './QuickPicks';
import type { EntryProps } from './useEntryText';

export function DateEntry(props: EntryProps) {
  const { column, entry, form, alone, onChange } = props;
  const { presentation } = useApp().services.datePicker;
  return (
    <>
      {alone && presentation === 'inline' ? (
        <OpenCalendar {...props} />
      ) : (
        <DateField
          label={column.label}
          labelHidden={alone}
          hint={entry.text && formatDayInFull(entry.text)}
          value={entry.text || null}
          onChange={(text) => onChange({ text })}
          onClear={() => onChange({ text: '' })}
        />
      )}
      {alone && <QuickPicks {...props} picks={dayPicks(form.draft)} />}
    </>
  );
}

/** In a sheet of its own, the calendar would cost two more taps for every date. */
function OpenCalendar({ column, entry, form, onChange }: EntryProps) {
  const { t } = useTranslation();
  const picker = useApp().services.datePicker;
  return (
    <>
      <View style={[layout.row, styles.chosen]}>
        <Text
          variant="heading"
          ink={entry.text ? 'brand' : 'secondary'}
          aria-live="polite"
          style={layout.fill}
        >
          {entry.text ? formatDayInFull(entry.text) : t('drafts.value.pickDay')}
        </Text>
        {entry.text !== '' && (
          <IconButton
            icon="backspace-outline"
            label={t('common.clearField', { label: column.label })}
            onPress={() => onChange({ text: '' })}
          />
        )}
      </View>
      <View style={[layout.centred, styles.calendar]}>
        <picker.View
          mode="date"
          value={toDate(entry.text || form.draft.source.today)}
          scheme={useContext(SchemeContext)}
          accentColor={useTheme().brand}
          onChange={(date) => onChange({ text: dayOf(date) })}
          onDismiss={form.onBlur}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  chosen: { minHeight: TOUCH_SIZE, marginVertical: -space.sm },
  calendar: { marginHorizontal: -space.lg },
});
