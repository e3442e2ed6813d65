import { agendaByDay, type Agenda } from '../agenda';
import { mondayOf, plusDays, toDate, type ClockTime, type Day } from '../day';
import type { Reminder, ReminderChoices, ReminderKind } from './reminder';

/** In time order, those whose time has passed included. A day or week with nothing in it gets none. */
export function allReminders(agenda: Agenda, choices: ReminderChoices): Reminder[] {
  const times: Record<ReminderKind, ClockTime> = {
    deadline: '09:00',
    briefing: choices.briefingTime,
    weekly: '08:30',
  };
  const daysOfNotice = [...(choices.deadline ? [14, 7] : []), ...(choices.dayBefore ? [1] : [])];
  const reminders = new Map<string, Reminder>();

  function remind(kind: ReminderKind, day: Day, { deadlines = [], sessions = [] }: Partial<Agenda>) {
    if (deadlines.length + sessions.length === 0) return;
    const id = `${kind}-${day}`;
    const reminder = reminders.get(id) ?? {
      id,
      kind,
      day,
      at: toDate(day, times[kind]),
      deadlines: [],
      sessions: [],
    };
    reminder.deadlines.push(...deadlines);
    reminder.sessions.push(...sessions);
    reminders.set(id, reminder);
  }

  for (const [day, { deadlines, sessions }] of agendaByDay(agenda)) {
    for (const days of daysOfNotice) remind('deadline', plusDays(day, -days), { deadlines });
    if (choices.briefing) remind('briefing', day, { sessions });
    if (choices.weekly) remind('weekly', mondayOf(day), { deadlines, sessions });
  }

  return [...reminders.values()].sort((a, b) => a.at.getTime() - b.at.getTime());
}

/** Every reminder that is still to come, nearest first. */
export function planReminders(agenda: Agenda, choices: ReminderChoices, now: Date): Reminder[] {
  return allReminders(agenda, choices).filter(({ at }) => at > now);
}
