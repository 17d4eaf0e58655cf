import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationChannelId, NotificationPermissionState, NotificationService } from './types';

const CHANNELS: Record<NotificationChannelId, Notifications.NotificationChannelInput> = {
  alerts: {
    name: 'SOS and Safe',
    importance: Notifications.AndroidImportance.MAX,
    vibrationPattern: [0, 600, 200, 600, 200, 600],
  },
  'plan-changes': { name: 'Plan changes', importance: Notifications.AndroidImportance.DEFAULT },
  invitations: { name: 'Invitations', importance: Notifications.AndroidImportance.DEFAULT },
};

/** Android 13 shows the permission prompt only once a channel exists. Creating one again changes nothing. */
async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Promise.all(
    Object.entries(CHANNELS).map(([id, channel]) => Notifications.setNotificationChannelAsync(id, channel)),
  );
}

function convertPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermissionState {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export function createNotificationService(): NotificationService {
  // Without a handler, the system hides a notification while the app is on screen.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: () => Notifications.getPermissionsAsync().then(convertPermission),
    async requestPermission() {
      await createChannels();
      return convertPermission(await Notifications.requestPermissionsAsync());
    },
    async showNotification({ id, channelId, title, body, path }) {
      if (!(await Notifications.getPermissionsAsync()).granted) return;
      await createChannels();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: {
          title,
          body,
          data: { path },
          sound: true,
          interruptionLevel: channelId === 'alerts' ? 'timeSensitive' : 'active',
        },
        trigger: Platform.OS === 'android' ? { channelId } : null,
      });
    },
    dismissNotifications: (id) =>
      id ? Notifications.dismissNotificationAsync(id) : Notifications.dismissAllNotificationsAsync(),
    addPressListener(listener) {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        const path = response?.notification.request.content.data?.path;
        if (typeof path !== 'string') return;
        Notifications.clearLastNotificationResponse();
        listener(path);
      }
      // The press that launched the app happened before any listener existed.
      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
