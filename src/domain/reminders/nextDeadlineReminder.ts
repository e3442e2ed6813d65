import type { CaseFile } from '../caseFile';
import { runningDeadlineOf } from '../deadline';
import { planReminders } from './planReminders';
import type { Reminder, ReminderChoices } from './reminder';

export function nextDeadlineReminder(
  file: CaseFile,
  choices: ReminderChoices,
  now: Date,
): Reminder | undefined {
  const day = runningDeadlineOf(file);
  const deadlines = day ? [{ fileId: file.id, fileNo: file.fileNo, type: file.type, day }] : [];
  return planReminders({ deadlines, sessions: [] }, choices, now).find(({ kind }) => kind === 'deadline');
}
