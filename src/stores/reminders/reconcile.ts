import { subHours } from 'date-fns/subHours';
import { shallow } from 'zustand/vanilla/shallow';
import { readAgenda } from '../../db/agenda';
import { dayOf } from '../../domain/day';
import type { PhoneNotification } from '../../domain/reminders/notification';
import type { ReminderChoices } from '../../domain/reminders/reminder';
import type { AppCore } from '../appCore';
import { planNotifications } from './planNotifications';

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

/** Makes the phone's pending notifications match the plan, touching only those that differ. False if any call failed. */
export async function reconcile({ db, services }: AppCore, choices: ReminderChoices): Promise<boolean> {
  const { clock, notifications: phone } = services;
  const pending = await phone.pending();
  const agenda = await readAgenda(db, dayOf(clock.now()));
  const now = clock.now();
  const planned = planNotifications(agenda, choices, now);

  /** Android may set a notification off up to an hour after its time. Cancelled meanwhile, it would never come. */
  const isOnItsWay = (notification: PhoneNotification) =>
    new Date(notification.at) <= now &&
    holds(planNotifications(agenda, choices, subHours(now, 1)), notification);

  const plannedIds = new Set(planned.map(({ id }) => id));
  const stale = pending.filter(
    (notification) => !plannedIds.has(notification.id) && !isOnItsWay(notification),
  );
  const missing = planned.filter((notification) => !holds(pending, notification));

  // Cancelling comes first, to make room under the limit of iOS. One failure holds up no other call.
  const cancelled = await Promise.allSettled(stale.map(({ id }) => phone.cancel(id)));
  const scheduled = await Promise.allSettled(missing.map((notification) => phone.schedule(notification)));
  return [...cancelled, ...scheduled].every(({ status }) => status === 'fulfilled');
}
