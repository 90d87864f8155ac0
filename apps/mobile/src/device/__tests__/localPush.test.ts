import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { localPush } from '../localPush';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: () => ({
    notification: { request: { content: { data: { url: '/gap' } } } },
  }),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
}));

const NOTIFICATION = { id: 'gap-1', title: 'Title', body: 'Body', url: '/gap' };

beforeEach(() => jest.clearAllMocks());

it('has no push token', async () => {
  expect(await localPush.getToken()).toBeNull();
});

it('reports a refused request as denied', async () => {
  expect(await localPush.requestPermission()).toBe('denied');
});

it('creates a channel for the permission request on Android only', async () => {
  await localPush.requestPermission();

  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
    Platform.select({ android: 1, ios: 0 })
  );
});

it.each([
  [undefined, Platform.OS === 'android' ? { channelId: 'alerts' } : null],
  [new Date(0), { type: 'date', date: new Date(0), channelId: 'alerts' }],
])('schedules deliverAt=%s with the trigger %j', async (deliverAt, trigger) => {
  await localPush.schedule({ ...NOTIFICATION, deliverAt });

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'gap-1',
    content: { title: 'Title', body: 'Body', data: { url: '/gap' } },
    trigger,
  });
});

it('reports the tap that launched the app', () => {
  const listener = jest.fn();

  localPush.onMessage(listener);

  expect(listener).toHaveBeenCalledWith({ url: '/gap' });
});
