import { subMinutes } from 'date-fns/subMinutes';
import {
  nearestFirst,
  type NotificationTarget,
  type PhoneNotification,
} from '../../src/domain/reminders/notification';
import type { ReminderKind } from '../../src/domain/reminders/reminder';
import type { Clock } from '../../src/services/clock';
import type { NotificationPermission, Notifications } from '../../src/services/notifications';

const IOS_PENDING_LIMIT = 64;

/** What only the system or the mediator's hand can change. */
export interface NotificationSystem {
  permission: NotificationPermission;
  /** What the mediator will say to the prompt. */
  answer: NotificationPermission;
  mutedChannels: ReminderKind[];
  failsToSchedule: boolean;
  /** An inexact Android alarm goes off after its time. */
  minutesLate: number;
}

export interface MemoryNotifications extends Notifications {
  system: NotificationSystem;
  /** Those that have gone off, oldest first. */
  delivered(): PhoneNotification[];
  /** With the app closed, the tap waits for the next launch. */
  tap(notification: PhoneNotification): void;
  forgetSchedule(): void;
}

/** A phone's notification centre, in memory, with the limits that a real one has. */
export function createMemoryNotifications(clock: Clock): MemoryNotifications {
  const system: NotificationSystem = {
    permission: 'granted',
    answer: 'granted',
    mutedChannels: [],
    failsToSchedule: false,
    minutesLate: 0,
  };
  const scheduled = new Map<string, PhoneNotification>();
  const delivered: PhoneNotification[] = [];
  let tapListener: ((target: NotificationTarget) => void) | null = null;
  let waitingTap: NotificationTarget | null = null;

  function deliverWhatIsDue() {
    const dueUpTo = subMinutes(clock.now(), system.minutesLate).toISOString();
    const due = [...scheduled.values()].filter(({ at }) => at <= dueUpTo);
    for (const { id } of due) scheduled.delete(id);
    delivered.push(...due.sort(nearestFirst));
  }

  return {
    system,
    prepare: async () => {},
    permission: async () => system.permission,
    async askPermission() {
      if (system.permission === 'unasked') system.permission = system.answer;
    },
    mutedChannels: async () => system.mutedChannels,
    openSystemSettings: async () => {},
    async pending() {
      deliverWhatIsDue();
      return [...scheduled.values()];
    },
    async schedule(notification) {
      if (system.failsToSchedule) throw new Error('Failed to schedule notification');
      if (new Date(notification.at) <= clock.now())
        throw new Error('The time interval must be greater than 0');
      if (scheduled.has(notification.id) || scheduled.size < IOS_PENDING_LIMIT)
        scheduled.set(notification.id, notification);
    },
    cancel: async (id) => void scheduled.delete(id),
    showNow: async (notification) => void delivered.push(notification),
    onTap(listener) {
      tapListener = listener;
      if (waitingTap) listener(waitingTap);
      waitingTap = null;
      return () => {
        tapListener = null;
      };
    },
    delivered() {
      deliverWhatIsDue();
      return delivered;
    },
    tap({ target }) {
      if (tapListener) tapListener(target);
      else waitingTap = target;
    },
    forgetSchedule: () => scheduled.clear(),
  };
}
