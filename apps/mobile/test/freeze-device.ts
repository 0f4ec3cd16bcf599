// Freezes what this release keeps on a device: npm run build && npx tsx apps/mobile/test/freeze-device.ts v1
// The app writes the same keys and texts on a phone as in the browser that is steered here.
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { signInThroughScreens } from '../../../e2e/support/account';
import { ask } from '../../../e2e/support/chat';
import { startSite } from '../../../e2e/support/fixtures';
import { chromiumOptions } from '../../../scripts/chromium';

const folder = join(import.meta.dirname, 'frozen', process.argv[2]);
const site = await startSite({ time: '2027-06-14T10:05+02:00' });
const browser = await chromium.launch(chromiumOptions());
const page = await browser.newPage({
  baseURL: site.url,
  locale: 'en-GB',
  serviceWorkers: 'block',
  permissions: ['geolocation'],
  geolocation: { latitude: 52.3731, longitude: 4.8922 },
});
const press = (role, name) => page.getByRole(role, { name }).first().click();

async function choosePlaces() {
  await page.goto('/');
  await press('button', 'Use my location');
  await press('button', /Change place/);
  await page.getByRole('textbox').fill('oslo');
  await press('button', /^Save Oslo$/);
  await page.waitForFunction(() => Object.keys(localStorage).filter((key) => key.endsWith('/forecast')).length === 2);
}

async function chooseSettings() {
  await page.goto('/settings');
  await press('radio', '°F');
  await press('radio', /^kn/);
  await press('switch', 'Spoken replies');
}

async function subscribe() {
  await page.goto('/notifications');
  await press('switch', 'Today summary');
  await press('radio', 'Email');
  await press('button', 'Save');
  await page.waitForFunction(() => Object.values(localStorage).some((text) => text.includes('"isUnsent":false')));
}

try {
  site.adapters.warningSources[0].warnings = [{}];
  site.adapters.nowcastSource.rainInMinutes = 30;
  await choosePlaces();
  await chooseSettings();
  await signInThroughScreens(page, site, 'ada@example.com');
  await subscribe();
  await page.goto('/chat');
  await ask(page, 'Will it rain?');

  const { 'v1.session': secureStore, ...storage } = await page.evaluate(() => ({ ...localStorage }));
  const device = { deviceTime: Date.now(), secureStore, storage: Object.fromEntries(Object.entries(storage).sort()) };
  mkdirSync(folder, { recursive: true });
  writeFileSync(join(folder, 'device.json'), `${JSON.stringify(device, null, 2)}\n`, { flag: 'wx' });
} finally {
  await browser.close();
  await site.close();
}
