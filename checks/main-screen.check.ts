import { chromium, expect as expectOnPage } from '@playwright/test';
import { afterAll, afterEach, beforeAll, beforeEach, test } from 'vitest';
import { chromiumOptions } from '../scripts/chromium';
import { startReplayedServer } from './replayed-server';

const NEW_YORK = '5128581';
const LONDON = '2643743';
const expect = expectOnPage.configure({ timeout: 20_000 });

let browser;
let server;
let page;

beforeAll(async () => {
  browser = await chromium.launch(chromiumOptions());
});
afterAll(() => browser.close());

beforeEach(async () => {
  server = await startReplayedServer();
  page = await browser.newPage({ baseURL: server.url, locale: 'en-GB', viewport: { width: 390, height: 844 } });
});
afterEach(async () => {
  await page.close();
  await server.stop();
});

async function expectWeekOnScreen(placeId, source) {
  const answered = page.waitForResponse('**/forecast?*');
  await page.goto(`/place/${placeId}`);
  const { daily } = await (await answered).json();
  expect(daily.map(({ maxC }) => typeof maxC)).toEqual(Array(7).fill('number'));
  const highsAndLows = daily.map(({ maxC, minC }) => `${Math.round(maxC)}°${Math.round(minC)}°`);
  await expect(page.getByTestId('week').getByRole('button')).toContainText(highsAndLows);
  await expect(page.getByTestId('forecast-credit').getByRole('link')).toHaveText([source, 'CC BY 4.0']);
}

test("Main shows New York's recorded week and its heat warning", async () => {
  await expectWeekOnScreen(NEW_YORK, 'Open-Meteo.com');
  await page.getByRole('button', { name: 'Extreme Heat Warning' }).click();
  await expect(page.getByTestId('warning').first()).toContainText(/WHAT\.\.\..*US National Weather Service/s);
});

test('London is not told that it has no warnings', async () => {
  await expectWeekOnScreen(LONDON, 'Open-Meteo.com');
  await expect(page.getByTestId('warning-coverage')).toHaveText('Official warnings could not be checked.');
});

test.each(['500', '429', 'hang', 'cut'])("with Open-Meteo's fault %s, Main shows MET Norway's week", async (fault) => {
  server.faults['open-meteo'] = fault;
  await expectWeekOnScreen(NEW_YORK, 'MET Norway');
  await page.getByTestId('week').getByRole('button').nth(5).click();
  await expect(page.getByTestId('hour').nth(1)).toHaveAccessibleName(/^\d\d:00–\d\d:00/);
});
