import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../components/Pill';
import { urgencyOf } from '../../domain/deadline';

export function daysLeftText(t: TFunction, daysLeft: number): string {
  if (daysLeft < 0) return t('files.deadline.overdue', { days: -daysLeft });
  return daysLeft === 0 ? t('files.deadline.today') : t('files.deadline.daysLeft', { days: daysLeft });
}

export function DeadlineBadge({ daysLeft }: { daysLeft: number }) {
  const { t } = useTranslation();
  const tone = urgencyOf(daysLeft) ?? 'neutral';
  return (
    <Pill tone={tone} icon={tone === 'red' ? 'alert-circle' : 'time'} label={daysLeftText(t, daysLeft)} />
  );
}
