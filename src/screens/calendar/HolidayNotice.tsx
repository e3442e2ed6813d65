import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { holidayOn } from '../../content/holidays';
import type { Day } from '../../domain/day';

export function holidayText(t: TFunction, day: Day): string | null {
  const holiday = holidayOn(day);
  return holiday && t(`calendar.holiday.${holiday.extent}`, { name: holiday.name });
}

export function HolidayNotice({ day }: { day: Day }) {
  const { t } = useTranslation();
  const text = holidayText(t, day);
  return text !== null && <Notice tone="violet" icon="flag" text={text} />;
}
