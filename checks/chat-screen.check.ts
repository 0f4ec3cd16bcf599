import { chromium, expect as expectOnPage } from '@playwright/test';
import { afterAll, beforeAll, test } from 'vitest';
import { ask } from '../e2e/support/chat';
import { chromiumOptions } from '../scripts/chromium';
import { startReplayedServer } from './replayed-server';

const NEW_YORK = '5128581';
const LONDON = '2643743';
const expect = expectOnPage.configure({ timeout: 20_000 });

let browser;
let server;

beforeAll(async () => {
  [browser, server] = await Promise.all([chromium.launch(chromiumOptions()), startReplayedServer()]);
});
afterAll(async () => {
  await browser.close();
  await server.stop();
});

/** Gives the text of each day that Main showed on the way. */
async function openChatAt(placeId) {
  const page = await browser.newPage({ baseURL: server.url, locale: 'en-GB', viewport: { width: 390, height: 844 } });
  await page.goto(`/place/${placeId}`);
  const week = page.getByTestId('week').getByRole('button');
  await expect(week).toHaveCount(7);
  const days = await week.allInnerTexts();
  await page.getByRole('button', { name: 'Ask about the weather' }).click();
  return { page, days };
}

test("the chat answers about New York's recorded week with the screen's figures, and gives its heat warning", async () => {
  const { page, days } = await openChatAt(NEW_YORK);
  await expect(await ask(page, 'any warnings?')).toContainText(/heat warning.*NWS Upton NY/i);
  for (let ahead = 1; ahead < days.length; ahead++) {
    const [high, low] = days[ahead].match(/-?\d+°/g);
    const [force] = days[ahead].match(/\d+\s*$/);
    const temperature = await ask(page, `What is the temperature in ${ahead} days?`);
    await expect(temperature.locator('[lang]')).toContainText(new RegExp(`(?=.*\\b${high})(?=.*\\b${low})`));
    await expect(await ask(page, 'And the wind?')).toContainText(new RegExp(`force\\s${force.trim()}\\b`, 'i'));
  }
});

test('London is not told that it has no warnings', async () => {
  const { page } = await openChatAt(LONDON);
  await expect(await ask(page, 'any warnings?')).toContainText(
    /can’t check the official warnings|don’t receive official warnings/,
  );
});
