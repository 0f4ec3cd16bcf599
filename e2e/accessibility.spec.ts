import { readFile } from 'node:fs/promises';
import AxeBuilder from '@axe-core/playwright';
import { test as testWithoutSite } from '@playwright/test';
import { openApp } from './support/app';
import { ask } from './support/chat';
import { expect, test } from './support/fixtures';
import { centreOf, clippedTexts, doubleTextSize, smallTargets } from './support/layout';
import { STOPS, tour } from './support/tour';

const SMALL_PHONE = { width: 320, height: 640 };
const TABLET = { width: 1024, height: 768 };

test.use({ siteOptions: { time: '2027-01-11T14:05:00+01:00' } });

const button = (page, name) => page.getByRole('button', { name });
const title = (page, name) => page.getByRole('heading', { name, level: 1 });

async function expectSoundLayout(page, state) {
  expect.soft(await clippedTexts(page), `clipped on ${state}`).toEqual([]);
  expect.soft(await smallTargets(page), `too small on ${state}`).toEqual([]);
}

async function expectNoViolations(page, state) {
  // The default mode opens a second page for each run, only to reach into frames.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const found = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(found, `axe on ${state}`).toEqual([]);
}

async function expectTwoColumns(page, state) {
  const cards = await page.getByRole('heading', { level: 2 }).all();
  const centres = await Promise.all(cards.map(centreOf));
  const halves = new Set(centres.map(({ x }) => x < TABLET.width / 2));
  expect.soft(halves.size, `columns on ${state}`).toBe(2);
}

testWithoutSite("the tour stops at every screen of the app's table", async () => {
  const table = await readFile(new URL('../apps/mobile/src/app/screens.ts', import.meta.url), 'utf8');
  const screens = table.match(/(?<=^ {2})[A-Z]\w+(?=: \{)/gm);
  expect(Object.keys(STOPS).sort()).toEqual(['Onboarding', ...screens].sort());
});

test('every screen is accessible in the light theme at 320 points, with reduced motion', async ({ page, site }) => {
  test.slow();
  await page.setViewportSize(SMALL_PHONE);
  await page.emulateMedia({ colorScheme: 'light', reducedMotion: 'reduce' });
  await tour(page, site, 'en', async (state) => {
    await expectNoViolations(page, state);
    await expectSoundLayout(page, state);
    if (state.startsWith('Timelapse')) await expect(page.getByRole('slider')).toHaveValue('0');
  });
});

test('every screen is accessible in dark Arabic on a tablet, where cards take two columns', async ({ page, site }) => {
  test.slow();
  await page.setViewportSize(TABLET);
  await page.emulateMedia({ colorScheme: 'dark', reducedMotion: 'reduce' });
  await tour(page, site, 'ar', async (state) => {
    await expectNoViolations(page, state);
    await expectSoundLayout(page, state);
    if (/^(Main|Warnings|Settings|Credits|Privacy)/.test(state)) await expectTwoColumns(page, state);
  });
});

test('German at 320 points with double text clips nothing, and the big number grows little', async ({ page, site }) => {
  test.slow();
  await page.setViewportSize(SMALL_PHONE);
  await doubleTextSize(page);
  await tour(page, site, 'de', async (state) => {
    await expectSoundLayout(page, state);
    if (!state.startsWith('Main')) return;
    await expect(page.getByTestId('week').getByText('Donnerstag')).toHaveCSS('font-size', '32px');
    await expect(page.getByTestId('current-weather').getByText('-12°').first()).toHaveCSS('font-size', '96.8px');
  });
});

test('the focus goes to the title of a new screen, and back to the control that opened it', async ({ page }) => {
  const path = ['Settings', 'Notifications', 'Summary language'];
  await openApp(page);
  for (const name of path) {
    await button(page, name).press('Enter');
    await expect(title(page, name)).toBeFocused();
  }
  for (const name of path.toReversed()) {
    await button(page, 'Back').press('Enter');
    await expect(button(page, name)).toBeFocused();
  }
  await page.keyboard.press('Tab');
  await page.keyboard.press('Tab');
  await expect(button(page, /^Today/)).toBeFocused();
});

test('a screen reader is told each reply once', async ({ page }) => {
  await openApp(page, { path: '/chat' });
  await ask(page, 'Will it rain tomorrow?');
  await expect(page.locator('[aria-live], [role=status], [role=alert]').getByText(/likely/)).toHaveCount(1);
});
