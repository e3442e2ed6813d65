import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { DateTimePrompt } from '../../components/form/DateTimePrompt';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { SectionHeader } from '../../components/SectionHeader';
import { SwitchRow } from '../../components/SwitchRow';
import { dayOf, formatDayMonth, timeOf, toDate } from '../../domain/day';
import { kindOf, type ReminderToggle } from '../../domain/reminders/reminder';
import { useStackNavigation } from '../../navigation/routes';
import { useApp } from '../../stores/appCore';
import { useToday } from '../../stores/nowStore';
import { chooseReminders, usePreferences } from '../../stores/preferencesStore';
import { useSchedule } from '../../stores/reminders/scheduleStore';
import { PermissionSheet } from './PermissionSheet';
import { TOGGLE_LOOKS } from './toggleLooks';
import { useTrouble } from './useTrouble';

export function NotificationSettings() {
  const { t } = useTranslation();
  const trouble = useTrouble();
  return (
    <>
      <SectionHeader title={t('notifications.title')} />
      {trouble && <Notice {...trouble} />}
      <RowGroup>
        <ToggleRow toggle="deadline" />
        <ToggleRow toggle="dayBefore" />
        <ToggleRow toggle="briefing" />
        <BriefingTimeRow />
        <ToggleRow toggle="weekly" />
        <ScheduledRow />
      </RowGroup>
    </>
  );
}

function ToggleRow({ toggle }: { toggle: ReminderToggle }) {
  const { t } = useTranslation();
  const app = useApp();
  const { reminders: choices } = usePreferences();
  const { permission, mutedChannels } = useSchedule();
  const [justTurnedOn, setJustTurnedOn] = useState(false);

  const usual = {
    ...TOGGLE_LOOKS[toggle],
    subtitle: t(`notifications.toggles.${toggle}.when`),
  };
  const blocked = {
    icon: 'notifications-off',
    tone: 'neutral',
    subtitle: t(permission === 'refused' ? 'notifications.permission.off' : 'notifications.channelOff'),
    onPress: () => app.services.notifications.openSystemSettings(),
  } as const;

  function change(on: boolean) {
    setJustTurnedOn(on);
    return chooseReminders(app, { [toggle]: on });
  }

  return (
    <>
      <SwitchRow
        {...(permission === 'refused' || mutedChannels.includes(kindOf(toggle)) ? blocked : usual)}
        title={t(`notifications.toggles.${toggle}.title`)}
        value={choices[toggle]}
        onChange={change}
      />
      {justTurnedOn && permission === 'unasked' && (
        <PermissionSheet onDecline={() => setJustTurnedOn(false)} />
      )}
    </>
  );
}

function BriefingTimeRow() {
  const { t } = useTranslation();
  const app = useApp();
  const today = useToday();
  const { briefingTime } = usePreferences().reminders;
  const [picking, setPicking] = useState(false);
  const title = t('notifications.briefingTime');
  return (
    <>
      <ListRow
        icon="time"
        tone="amber"
        title={title}
        subtitle={briefingTime}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <DateTimePrompt
          title={title}
          mode="time"
          initial={toDate(today, briefingTime)}
          onPick={(picked) => chooseReminders(app, { briefingTime: timeOf(picked) })}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

function ScheduledRow() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [nearest] = useSchedule().pending;
  const at = nearest && new Date(nearest.at);
  return (
    <ListRow
      icon="notifications"
      title={t('notifications.scheduled.title')}
      subtitle={
        at
          ? t('notifications.scheduled.next', { when: `${formatDayMonth(dayOf(at))} ${timeOf(at)}` })
          : t('notifications.scheduled.none')
      }
      onPress={() => navigation.navigate('ScheduledNotifications')}
    />
  );
}
