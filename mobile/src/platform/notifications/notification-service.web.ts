import type { NotificationPermissionState, NotificationService } from './types';

/** Posted by public/notification-clicks.js. */
const PRESS_MESSAGE_TYPE = 'notification-press';

async function getPermission(): Promise<NotificationPermissionState> {
  if (!('Notification' in window)) return 'unsupported';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

/** Mobile browsers show notifications only through a service worker. */
async function getActiveRegistration(): Promise<ServiceWorkerRegistration | undefined> {
  const registration = await navigator.serviceWorker?.getRegistration();
  return registration?.active ? registration : undefined;
}

export function createNotificationService(): NotificationService {
  const pressListeners = new Set<(path: string) => void>();
  const pageNotifications = new Map<string, Notification>();

  function handlePress(path: string): void {
    for (const listener of pressListeners) listener(path);
  }

  navigator.serviceWorker?.addEventListener('message', ({ data }) => {
    if (data?.type === PRESS_MESSAGE_TYPE) handlePress(data.path);
  });

  return {
    getPermission,
    async requestPermission() {
      if ('Notification' in window) await Notification.requestPermission();
      return getPermission();
    },
    async showNotification({ id, channelId, title, body, path }) {
      if ((await getPermission()) !== 'granted') return;
      const options = { body, tag: id, data: { path }, requireInteraction: channelId === 'alerts' };
      const registration = await getActiveRegistration();
      if (registration) return registration.showNotification(title, options);
      const notification = new Notification(title, options);
      pageNotifications.set(id, notification);
      notification.addEventListener('click', () => {
        window.focus();
        notification.close();
        handlePress(path);
      });
    },
    async dismissNotifications(id) {
      if ((await getPermission()) !== 'granted') return;
      const workerNotifications = await (await getActiveRegistration())?.getNotifications();
      for (const notification of [...pageNotifications.values(), ...(workerNotifications ?? [])]) {
        if (id !== undefined && notification.tag !== id) continue;
        notification.close();
        pageNotifications.delete(notification.tag);
      }
    },
    addPressListener(listener) {
      pressListeners.add(listener);
      return () => void pressListeners.delete(listener);
    },
  };
}
