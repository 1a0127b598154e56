// Runs inside the service worker. In Chromium, a request that reaches the old worker as it stops
// wakes it again and leaves the update waiting, so API calls go past the worker altogether.

self.addEventListener('install', (event) => {
  event.addRoutes?.({ condition: { urlPattern: '/api/*' }, source: 'network' });
});
