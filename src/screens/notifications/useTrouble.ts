import { useTranslation } from 'react-i18next';
import type { IconName } from '../../components/Icon';
import type { Action } from '../../components/LinkButton';
import { kindOf, REMINDER_KINDS, REMINDER_TOGGLES, type ReminderKind } from '../../domain/reminders/reminder';
import { useApp } from '../../stores/appCore';
import { usePreferences } from '../../stores/preferencesStore';
import { askForPermission } from '../../stores/reminders/notificationActions';
import { useSchedule } from '../../stores/reminders/scheduleStore';
import type { Tone } from '../../theme/palettes';

interface Trouble {
  icon: IconName;
  tone: Tone;
  text: string;
  action: Action;
}

/** What keeps reminders of these kinds from arriving, with the way to mend it, as a `Notice` takes it. */
export function useTrouble(kinds: readonly ReminderKind[] = REMINDER_KINDS): Trouble | null {
  const { t } = useTranslation();
  const app = useApp();
  const { permission, mutedChannels, failed, refresh } = useSchedule();
  const { reminders: choices } = usePreferences();
  const wanted = REMINDER_TOGGLES.filter((toggle) => choices[toggle]).map(kindOf);
  const mutedNames = kinds
    .filter((kind) => wanted.includes(kind) && mutedChannels.includes(kind))
    .map((kind) => t(`notifications.toggles.${kind}.title`));

  if (failed) {
    return {
      icon: 'alert-circle',
      tone: 'red',
      text: t('notifications.trouble.failed'),
      action: { icon: 'refresh', label: t('common.retry'), onPress: refresh },
    };
  }
  if (permission === 'unasked') {
    return {
      icon: 'notifications',
      tone: 'blue',
      text: t('notifications.trouble.unasked'),
      action: {
        icon: 'checkmark-circle-outline',
        label: t('notifications.permission.allow'),
        onPress: () => askForPermission(app),
      },
    };
  }
  if (permission === 'refused' || mutedNames.length > 0) {
    return {
      icon: 'notifications-off',
      tone: 'amber',
      text:
        permission === 'refused'
          ? t('notifications.trouble.refused')
          : t('notifications.trouble.muted', { names: mutedNames.join(', ') }),
      action: {
        icon: 'open-outline',
        label: t('notifications.openSystemSettings'),
        onPress: () => app.services.notifications.openSystemSettings(),
      },
    };
  }
  return null;
}
