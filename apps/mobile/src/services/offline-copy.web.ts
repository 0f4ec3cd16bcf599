import { HOUR } from '@weather/core';

/** Leaves the network to the first screen. */
const START_DELAY_MS = 3000;

/** A restart loses nothing before the first touch, or on Main while nobody is looking. */
function watchIdleness(): () => boolean {
  let isUntouched = true;
  const touch = () => {
    isUntouched = false;
  };
  for (const type of ['pointerdown', 'keydown', 'input', 'wheel']) addEventListener(type, touch, { capture: true });
  document.addEventListener('visibilitychange', () => {
    isUntouched ||= document.hidden && location.pathname === '/';
  });
  return () => isUntouched;
}

function runWorker(workers: ServiceWorkerContainer, isIdle: () => boolean): void {
  let registration: ServiceWorkerRegistration | undefined;
  let ownWorker = workers.controller;

  function switchIfIdle() {
    ownWorker ??= workers.controller;
    if (!isIdle()) return;
    if (workers.controller === ownWorker) registration?.waiting?.postMessage('take-over');
    else location.reload();
  }

  async function lookForRelease() {
    try {
      registration = await workers.register(`/service-worker.js?lang=${document.documentElement.lang}`);
      switchIfIdle();
      if (!registration.installing) await registration.update();
      registration.installing?.addEventListener('statechange', switchIfIdle);
      switchIfIdle();
    } catch {
      // Offline, or the browser forbids workers. The app runs all the same.
    }
  }

  workers.addEventListener('controllerchange', switchIfIdle);
  document.addEventListener('visibilitychange', () => (document.hidden ? switchIfIdle() : lookForRelease()));
  addEventListener('online', lookForRelease);
  new MutationObserver(lookForRelease).observe(document.documentElement, { attributeFilter: ['lang'] });
  setInterval(lookForRelease, HOUR);
  void lookForRelease();
}

/** Keeps the app's files on the device, in the page's language, and moves to each new release. */
export function keepOfflineCopy(): void {
  // Browsers offer workers over https and on localhost only.
  if (!('serviceWorker' in navigator)) return;
  const isIdle = watchIdleness();
  setTimeout(() => runWorker(navigator.serviceWorker, isIdle), navigator.serviceWorker.controller ? 0 : START_DELAY_MS);
}
