import { startGateways } from '../apps/server/test/gateways';
import { summariesOn, TOWN_IDS } from '../apps/server/test/summaries';
import { openApp } from './support/app';
import { test as base, expect, startSite } from './support/fixtures';

const test = base.extend({
  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern
  site: async ({}, use) => {
    const gateways = await startGateways(() => site.clock.now());
    const site = await startSite({ time: '2027-06-14T06:00+02:00', env: gateways.env, adapters: gateways.adapters });
    await use({ ...site, pushService: gateways.web });
    await Promise.all([site.close(), site.adapters.pushSender.close()]);
    await gateways.close();
  },
});
test.use({ permissions: ['notifications'], serviceWorkers: 'allow' });

/** Chromium's own subscription would call its maker's servers, so the page gets one at the loopback service. */
async function subscribeOnLoopback(page, pushService) {
  await page.exposeFunction('subscribeOnLoopback', (serverKey) => pushService.subscribe(serverKey, 'browser'));
  await page.addInitScript(() => {
    PushManager.prototype.getSubscription = async () => null;
    PushManager.prototype.subscribe = async (options) =>
      JSON.parse(await window.subscribeOnLoopback(options.applicationServerKey));
  });
}

async function deliverToServiceWorker(page, origin, data) {
  const devtools = await page.context().newCDPSession(page);
  const registered = new Promise((resolve) =>
    devtools.on('ServiceWorker.workerRegistrationUpdated', ({ registrations: [first] }) => first && resolve(first)),
  );
  await devtools.send('ServiceWorker.enable');
  await devtools.send('ServiceWorker.deliverPushMessage', {
    origin,
    registrationId: (await registered).registrationId,
    data,
  });
}

const shownNotifications = (page) =>
  page.evaluate(async () => {
    const shown = await (await navigator.serviceWorker.ready).getNotifications();
    return shown.map(({ title, body, data }) => ({ title, body, link: data }));
  });

test('acceptance 8: a guest asks for a push at 07:00, and at 07:00 the browser shows it', async ({ page, site }) => {
  await subscribeOnLoopback(page, site.pushService);
  await openApp(page, { path: '/notifications' });
  await page.getByRole('switch', { name: 'Today summary' }).click();
  await page.getByRole('switch', { name: 'Tomorrow summary' }).click();
  await page.getByLabel('Tomorrow summary · Time').fill('20:30');
  await expect(page.getByText('Next: Monday, 20:30 (Europe/Amsterdam)')).toBeVisible();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('This device gets the push')).toBeVisible();

  await summariesOn(site).tickAt('2027-06-14T07:00+02:00');
  expect(site.pushService.pushes).toHaveLength(1);
  await deliverToServiceWorker(page, site.url, site.pushService.pushes[0].decrypt());

  await expect.poll(() => shownNotifications(page)).toHaveLength(1);
  const [{ title, body, link }] = await shownNotifications(page);
  expect([title, link]).toEqual(['Monday in Amsterdam', `/place/${TOWN_IDS.amsterdam}?date=2027-06-14`]);
  await expect(page.getByRole('group', { name: 'Preview' }).first()).toContainText(body);
});
