import { useTranslation } from 'react-i18next';
import { Text } from '../../components/Text';
import type { FileDay } from '../../domain/agenda';
import { daysBetween, formatDayMonth } from '../../domain/day';
import { useToday } from '../../stores/nowStore';
import { daysLeftText } from '../files/DeadlineBadge';
import { AgendaCard } from './AgendaCard';
import { deadlineTone } from './DayMark';
import { DeadlineDayNotice } from './DeadlineDayNotice';

export function DueCard({ deadline }: { deadline: FileDay }) {
  const { t } = useTranslation();
  const daysLeft = daysBetween(useToday(), deadline.day);
  const tone = deadlineTone(daysLeft);
  const countdown = (
    <Text variant="label" ink={tone}>
      {daysLeft !== 0 && `${t('files.deadline.title')} · `}
      {daysLeftText(t, daysLeft)}
    </Text>
  );
  return (
    <AgendaCard
      about={deadline}
      tone={tone}
      when={formatDayMonth(deadline.day).split(' ')}
      detail={countdown}
    >
      <DeadlineDayNotice deadline={deadline.day} />
    </AgendaCard>
  );
}
