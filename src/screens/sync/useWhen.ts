import { useTranslation } from 'react-i18next';
import { dayOf, formatDay, plusDays, timeOf } from '../../domain/day';
import type { Instant } from '../../domain/row';
import { useToday } from '../../stores/nowStore';

/** Words a moment as `bugün 09:12`, `dün 18:40` or `02.01.2027 11:05`. */
export function useWhen(): (instant: Instant) => string {
  const { t } = useTranslation();
  const today = useToday();
  return (instant) => {
    const day = dayOf(new Date(instant));
    const time = timeOf(new Date(instant));
    if (day === today) return t('sync.when.today', { time });
    if (day === plusDays(today, -1)) return t('sync.when.yesterday', { time });
    return t('sync.when.earlier', { day: formatDay(day), time });
  };
}
