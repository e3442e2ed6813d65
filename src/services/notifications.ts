import * as Expo from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import {
  notificationSchema,
  type NotificationTarget,
  type PhoneNotification,
} from '../domain/reminders/notification';
import { REMINDER_KINDS, type ReminderKind } from '../domain/reminders/reminder';
import type { Clock } from './clock';
import type { Storage } from './storage';

export type NotificationPermission = 'unasked' | 'granted' | 'refused';

export interface Notifications {
  /** Once a launch, before the schedule is read or permission is asked for. */
  prepare(channelName: (channel: ReminderKind) => string): Promise<void>;
  permission(): Promise<NotificationPermission>;
  /** Shows the system's prompt, and ends once it is answered. */
  askPermission(): Promise<void>;
  /** The Android channels that are switched off in system settings. */
  mutedChannels(): Promise<ReminderKind[]>;
  openSystemSettings(): Promise<void>;
  pending(): Promise<PhoneNotification[]>;
  /** Replaces a pending notification that has the same id. */
  schedule(notification: PhoneNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  showNow(notification: PhoneNotification): Promise<void>;
  /** Calls back once for each tap, the one that started the app included. Returns the way to stop. */
  onTap(listener: (target: NotificationTarget) => void): () => void;
}

const ASKED_KEY = 'askedForNotifications';

const hasChannels = () => Platform.OS === 'android';

/** iOS hands a date trigger back as a number of seconds with no start, so each request carries its own record. */
function recordOf({ content }: Expo.NotificationRequest): PhoneNotification | undefined {
  return notificationSchema.safeParse(content.data).data;
}

async function request(
  notification: PhoneNotification,
  trigger: Expo.NotificationTriggerInput,
): Promise<void> {
  const { id, title, body } = notification;
  await Expo.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: notification },
    trigger,
  });
}

function schedule(notification: PhoneNotification): Promise<void> {
  const { at, channel } = notification;
  return request(notification, {
    type: Expo.SchedulableTriggerInputTypes.DATE,
    date: new Date(at),
    channelId: channel,
  });
}

async function repairSchedule(now: Date): Promise<void> {
  for (const scheduled of await Expo.getAllScheduledNotificationsAsync()) {
    const record = recordOf(scheduled);
    if (!record) await Expo.cancelScheduledNotificationAsync(scheduled.identifier);
    // A force stop drops Android's alarms, while the library's own list goes on showing them.
    else if (Platform.OS === 'android' && new Date(record.at) > now) await schedule(record);
  }
}

export function createExpoNotifications(storage: Storage, clock: Clock): Notifications {
  return {
    async prepare(channelName) {
      // Without a handler, a notification that falls due while the app is open is dropped.
      Expo.setNotificationHandler({
        handleNotification: async () => ({
          shouldShowBanner: true,
          shouldShowList: true,
          shouldPlaySound: true,
          shouldSetBadge: false,
        }),
      });
      for (const channel of hasChannels() ? REMINDER_KINDS : []) {
        const importance =
          channel === 'deadline' ? Expo.AndroidImportance.HIGH : Expo.AndroidImportance.DEFAULT;
        await Expo.setNotificationChannelAsync(channel, { name: channelName(channel), importance });
      }
      await repairSchedule(clock.now());
    },

    async permission() {
      // Not `granted`, which on Android stays true while the app's notifications are switched off.
      const { status, canAskAgain } = await Expo.getPermissionsAsync();
      if (status === Expo.PermissionStatus.GRANTED) return 'granted';
      if (status === Expo.PermissionStatus.UNDETERMINED) return 'unasked';
      // Android answers "denied, can ask again" both before its first prompt and after a first refusal.
      return canAskAgain && (await storage.getItem(ASKED_KEY)) === null ? 'unasked' : 'refused';
    },

    async askPermission() {
      await Expo.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
      await storage.setItem(ASKED_KEY, 'true');
    },

    async mutedChannels() {
      const channels = hasChannels() ? await Expo.getNotificationChannelsAsync() : [];
      return REMINDER_KINDS.filter((kind) =>
        channels.some(({ id, importance }) => id === kind && importance === Expo.AndroidImportance.NONE),
      );
    },

    openSystemSettings: () => Linking.openSettings(),
    pending: async () =>
      (await Expo.getAllScheduledNotificationsAsync()).flatMap((scheduled) => recordOf(scheduled) ?? []),
    schedule,
    cancel: (id) => Expo.cancelScheduledNotificationAsync(id),
    showNow: (notification) => request(notification, { channelId: notification.channel }),

    onTap(listener) {
      function answer(response: Expo.NotificationResponse | null) {
        if (!response) return;
        // Left in place, the same tap would be answered again each time Android rebuilds the activity.
        Expo.clearLastNotificationResponse();
        const record = recordOf(response.notification.request);
        if (record) listener(record.target);
      }
      const subscription = Expo.addNotificationResponseReceivedListener(answer);
      answer(Expo.getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
