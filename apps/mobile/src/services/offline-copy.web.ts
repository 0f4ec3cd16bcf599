import { HOUR } from '@weather/core';

/** Leaves the network to the first screen, whose requests would also keep an old worker from handing over. */
const START_DELAY_MS = 2000;

/** A restart loses nothing before the first touch, nor after the user has left the app on Main. */
function watchIdleness(): () => boolean {
  let isIdle = true;
  const touch = () => {
    isIdle = false;
  };
  for (const type of ['pointerdown', 'keydown', 'input', 'wheel']) addEventListener(type, touch, { capture: true });
  document.addEventListener('visibilitychange', () => {
    isIdle ||= document.hidden && location.pathname === '/';
  });
  return () => isIdle;
}

/** A new worker need not bring a new release: each language has its own. */
async function isPageOutdated(): Promise<boolean> {
  const latest = await (await fetch('/')).text();
  const scripts = Array.from(document.querySelectorAll<HTMLScriptElement>('script[defer]'));
  return scripts.some(({ src }) => src.startsWith(location.origin) && !latest.includes(new URL(src).pathname));
}

function createUpdater(workers: ServiceWorkerContainer) {
  const isIdle = watchIdleness();
  let isOutdated = false;

  async function switchIfIdle() {
    if (!isIdle()) return;
    if (isOutdated) location.reload();
    else (await workers.getRegistration())?.waiting?.postMessage('take-over');
  }

  async function lookForRelease() {
    try {
      const registration = await workers.register(`/service-worker.js?lang=${document.documentElement.lang}`);
      await switchIfIdle();
      if (!registration.installing) await registration.update();
      registration.installing?.addEventListener('statechange', switchIfIdle);
    } catch {
      // Offline, or the browser forbids workers. The app runs all the same.
    }
  }

  workers.addEventListener('controllerchange', async () => {
    isOutdated = await isPageOutdated();
    await switchIfIdle();
  });
  return { switchIfIdle, lookForRelease };
}

/** Keeps the app's files on the device, in the page's language, and moves to each new release. */
export function keepOfflineCopy(): void {
  // Browsers offer workers over https and on localhost only.
  const workers = navigator.serviceWorker;
  if (!workers) return;
  const { switchIfIdle, lookForRelease } = createUpdater(workers);

  // The app sets the page's language at its first frame, and at each change.
  const onLanguage = () => setTimeout(lookForRelease, START_DELAY_MS);
  new MutationObserver(onLanguage).observe(document.documentElement, { attributeFilter: ['lang'] });
  document.addEventListener('visibilitychange', () => (document.hidden ? switchIfIdle() : lookForRelease()));
  addEventListener('online', lookForRelease);
  setInterval(lookForRelease, HOUR);
}
