import { shallow } from 'zustand/vanilla/shallow';
import { readAgenda } from '../../db/agenda';
import type { Agenda } from '../../domain/agenda';
import { dayOf } from '../../domain/day';
import type { PhoneNotification } from '../../domain/reminders/notification';
import { allReminders } from '../../domain/reminders/planReminders';
import type { ReminderChoices } from '../../domain/reminders/reminder';
import type { AppCore } from '../appCore';
import { planNotifications } from './planNotifications';
import { wordReminder } from './wordReminder';

function holds(
  list: PhoneNotification[],
  { id, channel, at, title, body, target }: PhoneNotification,
): boolean {
  const held = list.find((other) => other.id === id);
  return (
    held?.at === at &&
    held.channel === channel &&
    held.title === title &&
    held.body === body &&
    shallow(held.target, target)
  );
}

/**
 * Reminders that are still true and still pending after their time: Android's alarm is late or was dropped by a force
 * stop, or the phone has come to a zone where that time has passed. Merely cancelled, they would never come.
 */
function overdueAmong(
  stale: PhoneNotification[],
  agenda: Agenda,
  choices: ReminderChoices,
  now: Date,
): PhoneNotification[] {
  if (stale.length === 0) return [];
  return allReminders(agenda, choices)
    .filter(({ id, at }) => at <= now && stale.some((notification) => notification.id === id))
    .map(wordReminder);
}

/** Makes the phone's pending notifications match the plan, touching only those that differ. False if any call failed. */
export async function reconcile({ db, services }: AppCore, choices: ReminderChoices): Promise<boolean> {
  const { clock, notifications: phone } = services;
  const pending = await phone.pending();
  const agenda = await readAgenda(db, dayOf(clock.now()));
  const now = clock.now();
  const planned = planNotifications(agenda, choices, now);

  const plannedIds = new Set(planned.map(({ id }) => id));
  const stale = pending.filter(({ id }) => !plannedIds.has(id));
  const overdue = overdueAmong(stale, agenda, choices, now);
  const missing = planned.filter((notification) => !holds(pending, notification));

  // Cancelling comes first, to make room under the limit of iOS. One failure holds up no other call.
  const cancelled = await Promise.allSettled(stale.map(({ id }) => phone.cancel(id)));
  const scheduled = await Promise.allSettled(missing.map((notification) => phone.schedule(notification)));
  const shown = await Promise.allSettled(overdue.map((notification) => phone.showNow(notification)));
  return [...cancelled, ...scheduled, ...shown].every(({ status }) => status === 'fulfilled');
}
