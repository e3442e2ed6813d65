import { dayOf, timeOf } from '../../src/domain/day';
import { nearestFirst } from '../../src/domain/reminders/notification';
import type { ReminderKind } from '../../src/domain/reminders/reminder';
import type { TestApp } from './testApp';

/** When the phone will set off its notifications of one kind, or of all, as `2027-01-14 09:00`. */
export async function pendingMoments({ services }: TestApp, kind?: ReminderKind): Promise<string[]> {
  return (await services.notifications.pending())
    .filter(({ channel }) => channel === (kind ?? channel))
    .sort(nearestFirst)
    .map(({ at }) => `${dayOf(new Date(at))} ${timeOf(new Date(at))}`);
}
