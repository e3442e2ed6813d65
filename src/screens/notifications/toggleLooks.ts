import type { IconName } from '../../components/Icon';
import type { ReminderToggle } from '../../domain/reminders/reminder';
import type { Tone } from '../../theme/palettes';

export const TOGGLE_LOOKS: Record<ReminderToggle, { icon: IconName; tone: Tone }> = {
  deadline: { icon: 'hourglass', tone: 'red' },
  dayBefore: { icon: 'alarm', tone: 'red' },
  briefing: { icon: 'sunny', tone: 'amber' },
  weekly: { icon: 'calendar', tone: 'blue' },
};
