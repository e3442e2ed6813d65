import { Fragment, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { layout } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { RowTile } from '../../components/RowTile';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { dayOf, formatDayNear, timeOf } from '../../domain/day';
import type { PhoneNotification } from '../../domain/reminders/notification';
import { useApp } from '../../stores/appCore';
import { useToday } from '../../stores/nowStore';
import { sendTestNotification } from '../../stores/reminders/notificationActions';
import { RENEWAL_ID } from '../../stores/reminders/planNotifications';
import { useSchedule } from '../../stores/reminders/scheduleStore';
import { TOGGLE_LOOKS } from './toggleLooks';
import { useTrouble } from './useTrouble';

const dayDue = ({ at }: PhoneNotification) => dayOf(new Date(at));

export function ScheduledNotificationsScreen() {
  const { t } = useTranslation();
  const app = useApp();
  const today = useToday();
  const trouble = useTrouble();
  const { pending, permission, refresh } = useSchedule();
  const days = [...new Set(pending.map(dayDue))];
  useEffect(() => void refresh(), [refresh]);

  return (
    <Screen
      title={t('notifications.scheduled.title')}
      subtitle={
        pending.length > 0 ? t('notifications.scheduled.count', { notifications: pending.length }) : undefined
      }
      footer={
        <Button
          variant="tinted"
          icon="notifications-outline"
          label={t('notifications.scheduled.sendTest')}
          disabled={permission !== 'granted'}
          onPress={() => sendTestNotification(app)}
        />
      }
    >
      {trouble && <Notice {...trouble} />}
      {days.map((day) => (
        <Fragment key={day}>
          <SectionHeader title={formatDayNear(day, today)} />
          {pending
            .filter((notification) => dayDue(notification) === day)
            .map((notification) => (
              <NotificationCard key={notification.id} {...notification} />
            ))}
        </Fragment>
      ))}
      {pending.length === 0 && (
        <EmptyState
          icon="notifications-outline"
          title={t('notifications.scheduled.none')}
          text={t('notifications.scheduled.noneHint')}
        />
      )}
    </Screen>
  );
}

function NotificationCard({ id, channel, at, title, body }: PhoneNotification) {
  return (
    <Card accessible style={styles.card}>
      {id === RENEWAL_ID ? <RowTile icon="refresh" /> : <RowTile {...TOGGLE_LOOKS[channel]} />}
      <View style={layout.fill}>
        <View style={[layout.row, styles.head]}>
          <Text variant="rowTitle" style={layout.fill}>
            {title}
          </Text>
          <Text variant="caption" ink="secondary">
            {timeOf(new Date(at))}
          </Text>
        </View>
        <Text variant="caption" ink="secondary">
          {body}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  head: { alignItems: 'flex-start' },
});
