import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '~/shared/i18n';
import type { Push, PushPermission } from '~/shared/services';

const CHANNEL_ID = 'alerts';

// Without a handler, a notification is dropped while the app is open.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function ensureChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('alerts.title'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

function convertPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export const localPush: Push = {
  getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    // Android 13 shows the prompt only once a channel exists.
    await ensureChannel();
    return (await Notifications.requestPermissionsAsync()).granted ? 'granted' : 'denied';
  },

  // There is no push provider, and expo-notifications throws when asked for a token without one.
  getToken: async () => null,

  onMessage(listener) {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      const url = response?.notification.request.content.data?.url;
      if (typeof url !== 'string') return;
      Notifications.clearLastNotificationResponse();
      listener({ url });
    }

    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },

  async schedule({ id, title, body, url, deliverAt }) {
    await ensureChannel();
    const immediateTrigger = Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null;
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: { url } },
      trigger: deliverAt
        ? {
            type: Notifications.SchedulableTriggerInputTypes.DATE,
            date: deliverAt,
            channelId: CHANNEL_ID,
          }
        : immediateTrigger,
    });
  },

  cancelScheduled: () => Notifications.cancelAllScheduledNotificationsAsync(),
};
