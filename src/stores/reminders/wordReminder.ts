import { agendaByDay, type FileDay } from '../../domain/agenda';
import { formatDayMonth, formatDayWeekday } from '../../domain/day';
import { lockScreenFileNo } from '../../domain/reminders/lockScreenFileNo';
import type { PhoneNotification } from '../../domain/reminders/notification';
import type { Reminder, ReminderKind } from '../../domain/reminders/reminder';
import { i18n } from '../../i18n';
import { describeAgenda } from '../describeAgenda';

type Wording = Pick<PhoneNotification, 'title' | 'body' | 'target'>;

const MOST_LISTED = 8;
const DUE_ON = i18n.t('notifications.texts.dueOn');

/** A phone cuts a long text off without saying how much is missing. */
function listSome<T>(items: T[], word: (item: T) => string): string[] {
  const listed = items.slice(0, MOST_LISTED).map(word);
  const hidden = items.length - listed.length;
  return hidden > 0 ? [...listed, i18n.t('notifications.texts.more', { hidden })] : listed;
}

function numberOf({ fileNo }: FileDay): string {
  return lockScreenFileNo(fileNo) ?? i18n.t('notifications.texts.unnumbered');
}

function deadlineLines(deadlines: FileDay[]): string[] {
  return [...agendaByDay({ deadlines, sessions: [] })].map(
    ([day, due]) => `${listSome(due.deadlines, numberOf).join(', ')} · ${DUE_ON} ${formatDayWeekday(day)}`,
  );
}

function wordDeadlines({ day, deadlines }: Reminder): Wording {
  const body = deadlineLines(deadlines).join('\n');
  const [nearest, another] = deadlines;
  if (nearest && !another) {
    return {
      title: i18n.t('notifications.texts.oneDeadline'),
      body,
      target: { screen: 'file', fileId: nearest.fileId },
    };
  }
  return {
    title: i18n.t('notifications.texts.deadlines', { files: deadlines.length }),
    body,
    target: { screen: 'calendar', day: nearest?.day ?? day, view: 'agenda' },
  };
}

function wordBriefing(reminder: Reminder): Wording {
  const { day, sessions } = reminder;
  return {
    title: `${formatDayWeekday(day)}: ${describeAgenda(reminder)}`,
    body: listSome(sessions, (session) => `${session.time} · ${numberOf(session)}`).join('\n'),
    target: { screen: 'calendar', day, view: 'month' },
  };
}

function wordWeek(reminder: Reminder): Wording {
  const { day, deadlines, sessions } = reminder;
  const sessionLines = listSome(
    sessions,
    (session) => `${numberOf(session)} · ${formatDayWeekday(session.day)} ${session.time}`,
  );
  return {
    title: `${i18n.t('notifications.texts.week', { monday: formatDayMonth(day) })}: ${describeAgenda(reminder)}`,
    body: [...deadlineLines(deadlines), ...sessionLines].join('\n'),
    target: { screen: 'calendar', day, view: 'agenda' },
  };
}

const WORDERS: Record<ReminderKind, (reminder: Reminder) => Wording> = {
  deadline: wordDeadlines,
  briefing: wordBriefing,
  weekly: wordWeek,
};

export function wordReminder(reminder: Reminder): PhoneNotification {
  const { id, kind, at } = reminder;
  return { id, channel: kind, at: at.toISOString(), ...WORDERS[kind](reminder) };
}
