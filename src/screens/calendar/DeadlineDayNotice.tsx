import { isWeekend } from 'date-fns/isWeekend';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Notice } from '../../components/Notice';
import { holidayOn } from '../../content/holidays';
import { toDate, type Day } from '../../domain/day';

interface DeadlineDayNoticeProps {
  deadline: Day;
  style?: StyleProp<ViewStyle>;
}

/** Says when a deadline falls on a weekend, a holiday or a half day. Draws nothing on a working day. */
export function DeadlineDayNotice({ deadline, style }: DeadlineDayNoticeProps) {
  const { t } = useTranslation();
  const holiday = holidayOn(deadline);
  // The eve of a feast on a Saturday is no half working day.
  const reason = isWeekend(toDate(deadline)) && holiday?.extent !== 'whole' ? 'weekend' : holiday?.extent;
  if (!reason) return null;
  return (
    <View style={style}>
      <Notice
        icon="calendar"
        text={`${t(`calendar.deadlineOn.${reason}`, { name: holiday?.name ?? '' })} ${t('calendar.deadlineOn.notMoved')}`}
      />
    </View>
  );
}
