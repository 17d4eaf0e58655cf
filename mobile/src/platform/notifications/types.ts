/** `unsupported` is a browser without the Notification API. */
export type NotificationPermissionState = 'undetermined' | 'granted' | 'denied' | 'unsupported';

/** An Android notification channel. */
export type NotificationChannelId = 'alerts' | 'plan-changes' | 'invitations';

export interface LocalNotification {
  /** Showing an `id` again replaces that notification. */
  id: string;
  channelId: NotificationChannelId;
  title: string;
  body: string;
  /** The route that pressing the notification opens. */
  path: string;
}

/** System notifications that the device raises itself. */
export interface NotificationService {
  getPermission(): Promise<NotificationPermissionState>;
  requestPermission(): Promise<NotificationPermissionState>;
  /** Does nothing without the permission. */
  showNotification(notification: LocalNotification): Promise<void>;
  /** Without an `id`, dismisses all of the app's notifications. */
  dismissNotifications(id?: string): Promise<void>;
  /** Returns a function that removes `listener`. */
  addPressListener(listener: (path: string) => void): () => void;
}
