import type { Agenda } from '../../domain/agenda';
import { formatDayWeekday } from '../../domain/day';
import type { PhoneNotification } from '../../domain/reminders/notification';
import { planReminders } from '../../domain/reminders/planReminders';
import type { Reminder, ReminderChoices } from '../../domain/reminders/reminder';
import { i18n } from '../../i18n';
import { wordReminder } from './wordReminder';

/** iOS keeps this many, and drops the rest in silence. */
const MOST_PENDING = 64;

export const RENEWAL_ID = 'renewal';

/** Goes off in place of the first reminder that did not fit, so that nothing is missed before it. */
function renewalInsteadOf({ kind, day, at }: Reminder): PhoneNotification {
  return {
    id: RENEWAL_ID,
    channel: kind,
    at: at.toISOString(),
    title: i18n.t('notifications.texts.renewalTitle'),
    body: i18n.t('notifications.texts.renewalBody', { day: formatDayWeekday(day) }),
    target: { screen: 'schedule' },
  };
}

/** What the phone should have pending, nearest first. */
export function planNotifications(agenda: Agenda, choices: ReminderChoices, now: Date): PhoneNotification[] {
  const reminders = planReminders(agenda, choices, now);
  const firstLeftOut = reminders.length > MOST_PENDING ? reminders[MOST_PENDING - 1] : undefined;
  if (!firstLeftOut) return reminders.map(wordReminder);
  return [...reminders.slice(0, MOST_PENDING - 1).map(wordReminder), renewalInsteadOf(firstLeftOut)];
}
