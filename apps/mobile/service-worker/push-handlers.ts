import { type PushMessage, placeLink } from '@weather/core';

declare const self: ServiceWorkerGlobalScope;

function show({ notification: { title, body }, data, lang, collapseId }: PushMessage) {
  // Without `renotify`, the morning's summary would take the place of last night's in silence.
  const options = { body, lang, tag: collapseId, renotify: true, icon: '/icon-192.png' };
  return self.registration.showNotification(title, { ...options, data: placeLink(data.placeId, data.date) });
}

async function open(link: string) {
  const [page] = await self.clients.matchAll({ type: 'window' });
  await (page ? Promise.all([page.focus(), page.navigate(link)]) : self.clients.openWindow(link));
}

self.addEventListener('push', (event) => {
  if (event.data) event.waitUntil(show(event.data.json()));
});

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(open(event.notification.data));
});
