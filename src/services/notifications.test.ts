import * as Expo from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { createTestServices } from '../../test/support/testServices';
import { createExpoNotifications } from './notifications';

// The enums and the answers below are those of the library's own Kotlin and Swift sources.
jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5, HIGH: 6 },
  PermissionStatus: { GRANTED: 'granted', UNDETERMINED: 'undetermined' },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock('react-native', () => ({ Linking: { openSettings: jest.fn() }, Platform: {} }));

const REMINDER = {
  id: 'deadline-2027-01-14',
  channel: 'deadline',
  at: '2027-01-14T06:00:00.000Z',
  title: 'Son gün yaklaşıyor',
  body: '2027/41 · son gün 28 Ocak Perşembe',
  target: { screen: 'file', fileId: 'f1' },
};

const requestWith = (data) => ({
  identifier: 'deadline-2027-01-14',
  content: { data },
  trigger: { type: 'timeInterval', seconds: 601_200 },
});
const tapOn = (data) => ({ notification: { request: requestWith(data) } });
const prepare = () => notifications.prepare((channel) => `Name of ${channel}`);

let notifications;

beforeEach(() => {
  jest.resetAllMocks();
  Platform.OS = 'android';
  Expo.getAllScheduledNotificationsAsync.mockResolvedValue([]);
  const { storage, clock } = createTestServices();
  notifications = createExpoNotifications(storage, clock);
});

describe('at launch', () => {
  test('Android gets a channel for each kind, and deadlines may interrupt', async () => {
    await prepare();

    expect(Expo.setNotificationChannelAsync.mock.calls).toEqual([
      ['deadline', { name: 'Name of deadline', importance: 6 }],
      ['briefing', { name: 'Name of briefing', importance: 5 }],
      ['weekly', { name: 'Name of weekly', importance: 5 }],
    ]);
  });

  test('a notification is set to show while the app is open too', async () => {
    await prepare();

    const [{ handleNotification }] = Expo.setNotificationHandler.mock.lastCall;
    expect(await handleNotification()).toMatchObject({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
    });
  });

  test('Android’s coming alarms are set again, since a force stop drops them', async () => {
    const overdue = { ...REMINDER, id: 'deadline-2027-01-06', at: '2027-01-06T06:00:00.000Z' };
    Expo.getAllScheduledNotificationsAsync.mockResolvedValue([requestWith(overdue), requestWith(REMINDER)]);

    await prepare();

    expect(Expo.scheduleNotificationAsync.mock.calls).toMatchObject([
      [{ identifier: 'deadline-2027-01-14' }],
    ]);
  });

  test('iOS gets no channel, and keeps its schedule as it is', async () => {
    Platform.OS = 'ios';
    Expo.getAllScheduledNotificationsAsync.mockResolvedValue([requestWith(REMINDER)]);

    await prepare();

    expect([Expo.setNotificationChannelAsync.mock.calls, Expo.scheduleNotificationAsync.mock.calls]).toEqual([
      [],
      [],
    ]);
  });

  test('a request that this version cannot read is cancelled', async () => {
    Expo.getAllScheduledNotificationsAsync.mockResolvedValue([requestWith({ fileId: 'f1' })]);

    await prepare();

    expect(Expo.cancelScheduledNotificationAsync).toHaveBeenCalledWith('deadline-2027-01-14');
  });
});

describe('permission', () => {
  test.each([
    ['iOS before its prompt', { status: 'undetermined', granted: false, canAskAgain: true }, 'unasked'],
    ['Android 13 before its prompt', { status: 'denied', granted: false, canAskAgain: true }, 'unasked'],
    ['either system after a yes', { status: 'granted', granted: true, canAskAgain: true }, 'granted'],
    [
      'either system when it will not ask again',
      { status: 'denied', granted: false, canAskAgain: false },
      'refused',
    ],
  ])('on %s, %j means %s', async (_when, answer, permission) => {
    Expo.getPermissionsAsync.mockResolvedValue(answer);

    expect(await notifications.permission()).toBe(permission);
  });

  test.each([
    ['a first no on Android', { status: 'denied', granted: false, canAskAgain: true }, 'refused'],
    [
      'Android with the app’s notifications switched off',
      { status: 'denied', granted: true, canAskAgain: true },
      'refused',
    ],
    [
      'a new iPhone restored from the old one',
      { status: 'undetermined', granted: false, canAskAgain: true },
      'unasked',
    ],
  ])('once the app has asked, %s answers %j and means %s', async (_when, answer, permission) => {
    Expo.getPermissionsAsync.mockResolvedValue(answer);

    await notifications.askPermission();

    expect(await notifications.permission()).toBe(permission);
  });

  test('iOS is asked for alerts and sound, and no badge', async () => {
    await notifications.askPermission();

    expect(Expo.requestPermissionsAsync).toHaveBeenCalledWith({
      ios: { allowAlert: true, allowSound: true },
    });
  });

  test('a channel counts as muted when it is switched off, not when it is only silent', async () => {
    Expo.getNotificationChannelsAsync.mockResolvedValue([
      { id: 'deadline', importance: 4 },
      { id: 'weekly', importance: 2 },
    ]);

    expect(await notifications.mutedChannels()).toEqual(['weekly']);
  });

  test('the link leads to the app’s page in system settings', async () => {
    await notifications.openSystemSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('the schedule', () => {
  test('a reminder has its own id, date and channel, and does not repeat', async () => {
    await notifications.schedule(REMINDER);

    expect(Expo.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'deadline-2027-01-14',
      content: {
        title: 'Son gün yaklaşıyor',
        body: '2027/41 · son gün 28 Ocak Perşembe',
        sound: true,
        data: REMINDER,
      },
      trigger: { type: 'date', date: new Date('2027-01-14T06:00:00.000Z'), channelId: 'deadline' },
    });
  });

  test('a refusal to schedule reaches the caller', async () => {
    Expo.scheduleNotificationAsync.mockRejectedValue(new Error('Failed to schedule notification'));

    await expect(notifications.schedule(REMINDER)).rejects.toThrow('Failed to schedule notification');
  });

  test('a pending reminder is read back whole, though iOS gives no date for it', async () => {
    Expo.getAllScheduledNotificationsAsync.mockResolvedValue([requestWith(REMINDER), requestWith(undefined)]);

    expect(await notifications.pending()).toEqual([REMINDER]);
  });

  test('a reminder is cancelled by its id', async () => {
    await notifications.cancel('weekly-2027-01-11');

    expect(Expo.cancelScheduledNotificationAsync).toHaveBeenCalledWith('weekly-2027-01-11');
  });

  test('a test notification goes at once, on its channel', async () => {
    await notifications.showNow(REMINDER);

    expect(Expo.scheduleNotificationAsync.mock.lastCall[0].trigger).toEqual({ channelId: 'deadline' });
  });
});

describe('a tap', () => {
  const listener = jest.fn();
  const tapWhileRunning = (data) =>
    Expo.addNotificationResponseReceivedListener.mock.lastCall[0](tapOn(data));

  test('that started the app is answered once', () => {
    Expo.getLastNotificationResponse.mockReturnValue(tapOn(REMINDER));
    Expo.clearLastNotificationResponse.mockImplementation(() =>
      Expo.getLastNotificationResponse.mockReturnValue(null),
    );

    notifications.onTap(listener);
    notifications.onTap(listener);

    expect(listener.mock.calls).toEqual([[{ screen: 'file', fileId: 'f1' }]]);
  });

  test('while the app runs is answered', () => {
    notifications.onTap(listener);
    tapWhileRunning(REMINDER);

    expect(listener.mock.calls).toEqual([[{ screen: 'file', fileId: 'f1' }]]);
  });

  test('on something that this version cannot read only opens the app', () => {
    notifications.onTap(listener);
    tapWhileRunning({ ...REMINDER, target: { screen: 'elsewhere' } });

    expect(listener).not.toHaveBeenCalled();
  });

  test('is no longer listened for once the listener stops', () => {
    const remove = jest.fn();
    Expo.addNotificationResponseReceivedListener.mockReturnValue({ remove });

    notifications.onTap(listener)();

    expect(remove).toHaveBeenCalledTimes(1);
  });
});
