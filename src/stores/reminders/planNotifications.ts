import { addMinutes } from 'date-fns/addMinutes';
import type { Agenda } from '../../domain/agenda';
import { formatDayWeekday, timeOf } from '../../domain/day';
import type { PhoneNotification } from '../../domain/reminders/notification';
import { planReminders } from '../../domain/reminders/planReminders';
import type { Reminder, ReminderChoices } from '../../domain/reminders/reminder';
import { i18n } from '../../i18n';
import { wordReminder } from './wordReminder';

/** iOS keeps this many, and drops the rest in silence. */
const MOST_PENDING = 64;

export const RENEWAL_ID = 'renewal';

/** Follows the last reminder that fitted at once, to leave all the time there is before the first that did not. */
function renewalAfter({ kind, day, at }: Reminder): PhoneNotification {
  return {
    id: RENEWAL_ID,
    channel: kind,
    at: addMinutes(at, 1).toISOString(),
    title: i18n.t('notifications.texts.renewalTitle'),
    body: i18n.t('notifications.texts.renewalBody', { when: `${formatDayWeekday(day)} ${timeOf(at)}` }),
    target: { screen: 'schedule' },
  };
}

/** What the phone should have pending, nearest first. */
export function planNotifications(agenda: Agenda, choices: ReminderChoices, now: Date): PhoneNotification[] {
  const reminders = planReminders(agenda, choices, now);
  if (reminders.length <= MOST_PENDING) return reminders.map(wordReminder);
  const fitting = reminders.slice(0, MOST_PENDING - 1);
  return [...fitting.map(wordReminder), ...fitting.slice(-1).map(renewalAfter)];
}
