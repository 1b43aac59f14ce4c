// The web build's service worker. It answers with the build's own files, and never for the API.
/* global self, RELEASE_FILES */
import { clientsClaim } from 'workbox-core';
import { createHandlerBoundToURL, precacheAndRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

precacheAndRoute(RELEASE_FILES);
// As on the server, a path that names no file is one of the app's screens.
const screens = { allowlist: [/^\/app(\/[^.?]*)?(\?|$)/] };
registerRoute(new NavigationRoute(createHandlerBoundToURL('index.html'), screens));

// In Chromium, a call of the API would otherwise pass through this worker, and hold up the next.
self.addEventListener('install', (event) =>
  event.addRoutes?.([
    { condition: { urlPattern: '/app{/*}?' }, source: 'fetch-event' },
    { condition: { urlPattern: '/*' }, source: 'network' },
  ]),
);

// A new release waits for the page, which knows when no guest is at the counter.
self.addEventListener('message', ({ data }) => data === 'take over' && self.skipWaiting());
clientsClaim();
