import type { Agenda } from '../domain/agenda';
import { i18n } from '../i18n';

/** `1 son gün, 2 oturum` */
export function describeAgenda({ sessions, deadlines }: Agenda): string {
  return [
    deadlines.length > 0 && i18n.t('calendar.deadlineCount', { deadlines: deadlines.length }),
    sessions.length > 0 && i18n.t('calendar.sessionCount', { sessions: sessions.length }),
  ]
    .filter(Boolean)
    .join(', ');
}
