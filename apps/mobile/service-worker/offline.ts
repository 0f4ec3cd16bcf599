import { clientsClaim } from 'workbox-core';
import { createHandlerBoundToURL, precacheAndRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

declare const self: ServiceWorkerGlobalScope;
/** Filled in by scripts/build-service-worker.ts. `lang` marks a file that only one language needs. */
declare const RELEASE_FILES: { url: string; revision: string | null; lang?: string }[];

const langInUse = new URL(self.location.href).searchParams.get('lang');
precacheAndRoute(RELEASE_FILES.filter(({ lang }) => !lang || lang === langInUse));

// The server has pages of its own, so for any path but the root it is asked first.
const savedApp = createHandlerBoundToURL('/index.html');
registerRoute(
  new NavigationRoute(async (navigation) => {
    const page = await fetch(navigation.request).catch(() => undefined);
    return page && page.status < 500 ? page : savedApp(navigation);
  }),
);

// A new release waits for the page's word, since taking over deletes the files that the page still loads from.
self.addEventListener('message', ({ data }) => {
  if (data === 'take-over') void self.skipWaiting();
});
clientsClaim();
