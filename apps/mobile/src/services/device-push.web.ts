import type { Push } from './push';

const PERMISSIONS = { granted: 'granted', denied: 'denied', default: 'unasked' } as const;

/** Safari on an iPhone has push only once the site has been added to the home screen. */
const isSupported = 'serviceWorker' in navigator && 'PushManager' in window && 'Notification' in window;

function keyOf({ options }: PushSubscription): string {
  const base64 = btoa(String.fromCharCode(...new Uint8Array(options.applicationServerKey ?? [])));
  return base64.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}

const watchNothing = () => () => {};

export const devicePush: Push = {
  platform: isSupported ? 'web' : undefined,
  permission: async () => PERMISSIONS[Notification.permission],
  requestPermission: async () => PERMISSIONS[await Notification.requestPermission()],
  async target(applicationServerKey) {
    const { pushManager } = await navigator.serviceWorker.ready;
    const earlier = await pushManager.getSubscription();
    if (earlier && keyOf(earlier) !== applicationServerKey) await earlier.unsubscribe();
    const subscription = await pushManager.subscribe({ userVisibleOnly: true, applicationServerKey });
    return { platform: 'web', token: JSON.stringify(subscription), sandbox: false };
  },
  // The subscription is read at each opening, and the service worker turns a tap into a link.
  watchToken: watchNothing,
  watchTaps: watchNothing,
};
