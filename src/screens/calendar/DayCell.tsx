import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { Agenda } from '../../domain/agenda';
import { daysBetween, toDate, type Day } from '../../domain/day';
import { describeAgenda } from '../../stores/describeAgenda';
import { useToday } from '../../stores/nowStore';
import type { Ink } from '../../theme/palettes';
import { radii, space, TOUCH_SIZE } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { DayMark, deadlineTone, MARK_SIZE } from './DayMark';
import { dayTitle } from './DayHeading';
import { holidayText } from './HolidayNotice';

interface DayCellProps {
  day: Day;
  agenda: Agenda;
  selected: boolean;
  onSelect(day: Day): void;
}

export const DayCell = memo(function DayCell({ day, agenda, selected, onSelect }: DayCellProps) {
  const { t } = useTranslation();
  const theme = useTheme();
  const today = useToday();
  const holiday = holidayText(t, day);
  const inked = (usual: Ink) => (selected ? 'onBrand' : usual);

  return (
    <Touchable
      aria-label={[dayTitle(t, day, today), holiday, describeAgenda(agenda)].filter(Boolean).join(', ')}
      aria-selected={selected}
      onPress={() => onSelect(day)}
      style={[layout.fill, layout.centred]}
    >
      <View
        style={[
          layout.centred,
          styles.tile,
          holiday !== null && { backgroundColor: theme.tones.violet.background },
          day === today && !selected && { borderWidth: 1.5, borderColor: theme.brand },
          selected && { backgroundColor: theme.brandFill },
        ]}
      >
        <Text variant="rowTitle" ink={inked(holiday ? 'violet' : 'text')} maxFontSizeMultiplier={1.4}>
          {toDate(day).getDate()}
        </Text>
        <View style={[layout.row, styles.marks]}>
          {agenda.sessions.length > 0 && <DayMark of="session" ink={inked('brand')} />}
          {agenda.sessions.length > 1 && <DayMark of="session" ink={inked('brand')} />}
          {agenda.deadlines.length > 0 && (
            <DayMark of="deadline" ink={inked(deadlineTone(daysBetween(today, day)))} />
          )}
        </View>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  // Without `overflow`, Android draws square corners when the background is set after the first frame.
  tile: {
    width: TOUCH_SIZE - 2,
    minHeight: TOUCH_SIZE - 2,
    margin: 1,
    borderRadius: radii.tile,
    overflow: 'hidden',
  },
  marks: { height: MARK_SIZE + 2, gap: space.xs },
});
