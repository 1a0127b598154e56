// Runs inside the service worker, which shows pushes while the app is closed.

self.addEventListener('push', (event) => {
  const { title, body, tag, path } = event.data.json();
  const options = { body, tag, renotify: true, icon: '/icons/192.png', data: { path } };
  event.waitUntil(self.registration.showNotification(title, options));
});

async function openScreen(path) {
  const [open] = await self.clients.matchAll({ type: 'window' });
  if (!open) return self.clients.openWindow(path);
  open.postMessage({ type: 'notification-tap', path });
  return open.focus();
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openScreen(event.notification.data.path));
});
