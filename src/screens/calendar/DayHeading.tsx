import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { SectionHeader } from '../../components/SectionHeader';
import { formatDayNear, type Day } from '../../domain/day';
import { useToday } from '../../stores/nowStore';
import { HolidayNotice } from './HolidayNotice';

export function dayTitle(t: TFunction, day: Day, today: Day): string {
  const date = formatDayNear(day, today);
  return day === today ? t('calendar.today', { day: date }) : date;
}

export function DayHeading({ day, onAddSession }: { day: Day; onAddSession(day: Day): void }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader
        title={dayTitle(t, day, useToday())}
        action={{ icon: 'add', label: t('sessions.one'), onPress: () => onAddSession(day) }}
      />
      <HolidayNotice day={day} />
    </>
  );
}
