import { runningDeadlineOf } from '../deadline';
import type { Dossier } from '../dossier';
import { planReminders } from './planReminders';
import type { Reminder, ReminderChoices } from './reminder';

/** The reminders that will mention this file, nearest first. */
export function remindersOfFile(
  { file, sessions }: Pick<Dossier, 'file' | 'sessions'>,
  choices: ReminderChoices,
  now: Date,
): Reminder[] {
  const about = { fileId: file.id, fileNo: file.fileNo, type: file.type };
  const deadline = runningDeadlineOf(file);
  const agenda = {
    deadlines: deadline ? [{ ...about, day: deadline }] : [],
    sessions: sessions.map((session) => ({ ...session, ...about })),
  };
  return planReminders(agenda, choices, now);
}
