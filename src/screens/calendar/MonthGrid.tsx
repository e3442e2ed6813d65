import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { layout } from '../../components/layout';
import { LinkButton } from '../../components/LinkButton';
import { Text } from '../../components/Text';
import { EMPTY_AGENDA, type Agenda } from '../../domain/agenda';
import { plusMonths, type Day } from '../../domain/day';
import { DAYS_IN_WEEK, type Month } from '../../domain/month';
import { useToday } from '../../stores/nowStore';
import { space, TOUCH_SIZE } from '../../theme/tokens';
import { DayCell } from './DayCell';
import { DayMark } from './DayMark';

interface MonthGridProps {
  month: Month;
  /** Null while the month is being read. */
  days: Map<Day, Agenda> | null;
  selected: Day;
  onSelect(day: Day): void;
}

const SWIPE_DISTANCE = 30;

export function MonthGrid({ month, days, selected, onSelect }: MonthGridProps) {
  const { t } = useTranslation();
  const today = useToday();
  const turn = (months: number) => onSelect(plusMonths(selected, months));
  const swipe = Gesture.Pan()
    .withTestId('monthSwipe')
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .failOffsetY([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onEnd(({ translationX }, completed) => {
      if (completed) turn(translationX < 0 ? 1 : -1);
    });

  return (
    <Card style={styles.card}>
      <View style={[layout.row, styles.inset]}>
        <IconButton icon="chevron-back" label={t('calendar.previousMonth')} onPress={() => turn(-1)} />
        <Text variant="heading" role="heading" aria-live="polite" style={[layout.fill, layout.centredText]}>
          {month.name}
        </Text>
        <IconButton icon="chevron-forward" label={t('calendar.nextMonth')} onPress={() => turn(1)} />
      </View>
      <View aria-hidden style={[styles.week, styles.weekdays]}>
        {t('calendar.weekdays', { returnObjects: true }).map((weekday) => (
          <Text
            key={weekday}
            variant="small"
            ink="secondary"
            maxFontSizeMultiplier={1.4}
            style={[layout.fill, layout.centredText]}
          >
            {weekday}
          </Text>
        ))}
      </View>
      <GestureDetector gesture={swipe}>
        <View collapsable={false}>
          {month.weeks.map((week, row) => (
            <View key={row} style={styles.week}>
              {week.map((day, column) =>
                day ? (
                  <DayCell
                    key={column}
                    day={day}
                    agenda={days?.get(day) ?? EMPTY_AGENDA}
                    selected={day === selected}
                    onSelect={onSelect}
                  />
                ) : (
                  <View key={column} style={layout.fill} />
                ),
              )}
            </View>
          ))}
        </View>
      </GestureDetector>
      <View style={[layout.spread, styles.inset, styles.foot]}>
        <Legend />
        {selected !== today && (
          <LinkButton label={t('calendar.backToToday')} onPress={() => onSelect(today)} />
        )}
      </View>
    </Card>
  );
}

function Legend() {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={layout.row}>
      <DayMark of="session" ink="brand" />
      <Text variant="small" ink="secondary" style={styles.legendWord}>
        {t('sessions.one')}
      </Text>
      <DayMark of="deadline" ink="red" />
      <Text variant="small" ink="secondary">
        {t('files.deadline.title')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // On the narrowest phones the card takes from the page's margin, so that each day stays wide enough for a thumb.
  card: {
    alignSelf: 'center',
    width: '100%',
    minWidth: DAYS_IN_WEEK * TOUCH_SIZE,
    gap: 0,
    paddingHorizontal: 0,
    paddingTop: space.md,
    paddingBottom: 0,
  },
  inset: { paddingHorizontal: space.lg },
  week: { flexDirection: 'row' },
  weekdays: { paddingVertical: space.sm },
  foot: { minHeight: TOUCH_SIZE, alignContent: 'center' },
  legendWord: { marginRight: space.sm },
});
