import type { Agenda } from '../agenda';
import type { ClockTime, Day } from '../day';

/** Each kind has its own Android channel. */
export const REMINDER_KINDS = ['deadline', 'briefing', 'weekly'] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];

export const REMINDER_TOGGLES = ['deadline', 'dayBefore', 'briefing', 'weekly'] as const;
export type ReminderToggle = (typeof REMINDER_TOGGLES)[number];

export function kindOf(toggle: ReminderToggle): ReminderKind {
  return toggle === 'dayBefore' ? 'deadline' : toggle;
}

export interface ReminderChoices extends Record<ReminderToggle, boolean> {
  briefingTime: ClockTime;
}

export const DEFAULT_REMINDER_CHOICES: ReminderChoices = {
  deadline: true,
  dayBefore: false,
  briefing: true,
  weekly: true,
  briefingTime: '08:00',
};

/** A moment at which the mediator is told of these deadlines and sessions. A day has at most one of each kind. */
export interface Reminder extends Agenda {
  /** The same in every plan, so that scheduling it again replaces it. */
  id: string;
  kind: ReminderKind;
  day: Day;
  at: Date;
}
