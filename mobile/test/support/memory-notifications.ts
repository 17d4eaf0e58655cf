/** A `NotificationService` that records its calls. */
export function createMemoryNotifications() {
  const shownNotifications = [];
  const dismissedIds = [];
  return {
    shownNotifications,
    dismissedIds,
    getPermission: async () => 'granted',
    requestPermission: async () => 'granted',
    showNotification: async (notification) => void shownNotifications.push(notification),
    dismissNotifications: async (id) => void dismissedIds.push(id),
    addPressListener: () => () => {},
  };
}
