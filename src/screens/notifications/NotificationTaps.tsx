import { useEffect } from 'react';
import type { NotificationTarget } from '../../domain/reminders/notification';
import { useStackNavigation } from '../../navigation/routes';
import { useApp } from '../../stores/appCore';
import { isFileGone } from '../../stores/reminders/notificationActions';
import { reportFailure } from '../../stores/toastStore';

/** Opens what a tapped notification is about. Mounted after the navigator, so a cold start finds that ready. */
export function NotificationTaps() {
  const app = useApp();
  const navigation = useStackNavigation();

  useEffect(() => {
    async function open(target: NotificationTarget) {
      if (target.screen === 'schedule') return navigation.navigate('ScheduledNotifications');
      if (target.screen === 'calendar') {
        const { day, view } = target;
        return navigation.navigate('Tabs', { screen: 'Calendar', params: { day, view } }, { pop: true });
      }
      const { fileId } = target;
      navigation.navigate('Tabs', { screen: 'Files' }, { pop: true });
      if (!(await isFileGone(app, fileId))) navigation.navigate('FileDetail', { fileId });
    }
    return app.services.notifications.onTap(
      (target) => void open(target).catch((error: unknown) => reportFailure(app, error)),
    );
  }, [app, navigation]);

  return null;
}
