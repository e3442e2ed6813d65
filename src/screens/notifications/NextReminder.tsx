import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Hairline } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { layout } from '../../components/layout';
import { LinkButton, type Action } from '../../components/LinkButton';
import { Text } from '../../components/Text';
import type { CaseFile } from '../../domain/caseFile';
import { dayOf, formatDayNear, timeOf } from '../../domain/day';
import { nextDeadlineReminder } from '../../domain/reminders/nextDeadlineReminder';
import { useApp } from '../../stores/appCore';
import { useNow } from '../../stores/nowStore';
import { chooseReminders, usePreferences } from '../../stores/preferencesStore';
import { useSchedule } from '../../stores/reminders/scheduleStore';
import type { Tone } from '../../theme/palettes';
import { space, TOUCH_SIZE } from '../../theme/tokens';
import { useTrouble } from './useTrouble';

interface Status {
  icon: IconName;
  text: string;
  tone?: Tone;
  action?: Action;
}

/** The foot of the card of a running deadline. It says that a reminder is set only if the phone holds it. */
export function NextReminder({ file }: { file: CaseFile }) {
  const { icon, text, tone = 'neutral', action } = useStatus(file);
  return (
    <>
      <Hairline />
      <View style={[layout.spread, styles.line]}>
        <View style={[layout.row, styles.status]}>
          <Icon name={icon} ink={tone} size={14} />
          <Text variant="caption" ink={tone} style={layout.shrink}>
            {text}
          </Text>
        </View>
        {action && <LinkButton {...action} />}
      </View>
    </>
  );
}

function useStatus(file: CaseFile): Status {
  const { t } = useTranslation();
  const app = useApp();
  const now = useNow();
  const { reminders: choices } = usePreferences();
  const { pending } = useSchedule();
  const trouble = useTrouble(['deadline']);
  const next = nextDeadlineReminder(file, choices, now);

  if (!next && !choices.deadline) {
    const action = {
      label: t('notifications.next.turnOn'),
      onPress: () => chooseReminders(app, { deadline: true }),
    };
    return { icon: 'notifications-off-outline', text: t('notifications.next.off'), action };
  }
  if (!next) return { icon: 'notifications-off-outline', text: t('notifications.next.noneLeft') };
  if (trouble) return trouble;

  const when = `${formatDayNear(next.day, dayOf(now))} ${timeOf(next.at)}`;
  return pending.some(({ id }) => id === next.id)
    ? { icon: 'notifications-outline', text: t('notifications.next.set', { when }) }
    : { icon: 'time-outline', text: t('notifications.next.waiting', { when }) };
}

const styles = StyleSheet.create({
  line: { justifyContent: 'flex-end' },
  status: { flexGrow: 1, flexBasis: '60%', minHeight: TOUCH_SIZE, paddingVertical: space.sm },
});
