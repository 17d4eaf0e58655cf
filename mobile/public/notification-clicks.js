// Imported by the service worker: focuses the app and opens the route of the pressed notification.
self.addEventListener('notificationclick', (event) => {
  const { path } = event.notification.data;
  event.notification.close();
  event.waitUntil(
    self.clients.matchAll({ type: 'window', includeUncontrolled: true }).then(([client]) => {
      if (!client) return self.clients.openWindow(path);
      client.postMessage({ type: 'notification-press', path });
      return client.focus();
    }),
  );
});
