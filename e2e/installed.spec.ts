import { cp, mkdtemp, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildServiceWorker } from '../scripts/build-service-worker';
import { openApp } from './support/app';
import { ask } from './support/chat';
import { test as base, expect, WEB_ROOT } from './support/fixtures';

/** Serves a copy of the build, so that a flow can release over it. */
const test = base.extend({
  serviceWorkers: 'allow',
  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern.
  siteOptions: async ({}, use) => {
    const webRoot = await mkdtemp(join(tmpdir(), 'weather-release-'));
    await cp(WEB_ROOT, webRoot, { recursive: true, filter: (path) => !/\.(gz|br)$/.test(path) });
    await use({ webRoot });
    await rm(webRoot, { recursive: true });
  },
});

async function install(page, options?) {
  await openApp(page, options);
  await expect(page.getByTestId('week')).toBeVisible();
  await page.waitForFunction(() => navigator.serviceWorker.controller);
}

/** As in a real release, a script changes its name. */
async function release(webRoot) {
  const html = await readFile(join(webRoot, 'index.html'), 'utf8');
  const [, script] = html.match(/<script src="([^"]+)"/);
  const renamed = script.replace('.js', '-next.js');
  for (const ending of ['', '.map']) await rename(join(webRoot, script + ending), join(webRoot, renamed + ending));
  await writeFile(
    join(webRoot, 'index.html'),
    html.replace(script, renamed).replace('<body>', '<body id="new-release">'),
  );
  await buildServiceWorker(webRoot);
}

test('the installed app opens offline on the saved forecast, and on any other screen', async ({ page, context }) => {
  await install(page, { lang: 'es' });
  await page.reload();
  await expect(page.getByTestId('week')).toBeVisible();
  const devTools = await context.newCDPSession(page);
  const { errors, manifest } = await devTools.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  expect(manifest.icons).toHaveLength(2);

  await devTools.send('Network.clearBrowserCache');
  await context.setOffline(true);
  await page.reload();
  await expect(page.getByTestId('week')).toBeVisible();
  await page.goto('/settings');
  await expect(page.getByRole('heading', { name: 'Ajustes' })).toBeVisible();
  await page.goto('/chat');
  await expect(await ask(page, '¿Lloverá mañana?')).toContainText('conexión');
  expect(context.serviceWorkers().map((worker) => new URL(worker.url()).search)).toEqual(['?lang=es']);
});

test('a new release waits while the user types, and takes over at the next opening', async ({ page, siteOptions }) => {
  await install(page);
  await page.getByRole('button', { name: /Change place/ }).click();
  await page.getByRole('textbox').fill('osl');

  await release(siteOptions.webRoot);
  await page.evaluate(() => dispatchEvent(new Event('online')));
  const isWaiting = async () => (await navigator.serviceWorker.ready).waiting !== null;
  await expect.poll(() => page.evaluate(isWaiting)).toBe(true);
  await expect(page.getByRole('textbox')).toHaveValue('osl');

  await page.goto('/');
  await expect(page.locator('#new-release').getByTestId('week')).toBeVisible();
});
