import type { Agenda } from '../domain/agenda';
import { i18n } from '../i18n';

/** `2 oturum, 1 son gün` */
export function describeAgenda({ sessions, deadlines }: Agenda): string {
  return [
    sessions.length > 0 && i18n.t('calendar.sessionCount', { sessions: sessions.length }),
    deadlines.length > 0 && i18n.t('calendar.deadlineCount', { deadlines: deadlines.length }),
  ]
    .filter(Boolean)
    .join(', ');
}
