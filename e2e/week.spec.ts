import { AMSTERDAM } from '@weather/core/dev';
import { AUCKLAND } from '../apps/server/test/weather/towns';
import { openApp } from './support/app';
import { expect, test } from './support/fixtures';
import { centreOf } from './support/layout';

test.use({ siteOptions: { time: '2027-05-03T14:05:00+02:00' }, timezoneId: 'America/Toronto', hasTouch: true });

const daysOn = (page) => page.getByTestId('week').getByRole('button');
const hourOn = (page, time) => page.getByTestId('hours').getByRole('img', { name: new RegExp(`^${time}`) });

test("the days are the place's, wherever the phone is", async ({ page, site }) => {
  site.clock.set('2027-06-11T20:00:00Z');
  await openApp(page, { place: { ...AMSTERDAM, ...AUCKLAND, name: 'Auckland' } });
  await expect(daysOn(page)).toHaveText([/^Today12/, /^Sun13/, /^Mon14/, /^Tue15/, /^Wed16/, /^Thu17/, /^Fri18/]);
  await expect(page.getByTestId('hour').first()).toHaveText(/^08:00/);
});

test("a tap or a key opens a day's hours at its morning, and a drag from the chart scrolls the page", async ({
  page,
}) => {
  await openApp(page);
  const title = page.getByTestId('hours').getByRole('heading');
  await expect(page.getByTestId('week')).toBeInViewport({ ratio: 1 });
  await expect(title).toHaveText('Today');

  await daysOn(page).nth(3).tap();
  await expect(title).toHaveText('Thursday');
  await daysOn(page).nth(1).press('Space');
  await expect(daysOn(page).nth(1)).toHaveAttribute('aria-pressed', 'true');
  await expect(hourOn(page, '07:00')).toBeInViewport();
  await expect(hourOn(page, '05:00')).not.toBeInViewport();
  await expect(hourOn(page, '14:00')).toHaveAccessibleName(
    '14:00, Rain, 15°, Chance of precipitation 80%, Wind force 7, from the west, Gusts 73 km/h, Humidity 90%',
  );

  const { x, y } = await centreOf(daysOn(page).nth(4));
  const devTools = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) => devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', { x, y });
  for (const distance of [50, 150, 300]) await touch('touchMove', { x, y: y - distance });
  await touch('touchEnd');
  await expect(page.getByTestId('current-weather')).not.toBeInViewport();
  await expect(title).toHaveText('Tuesday');
});

test('in Arabic the week runs from the right, each point under its figure, and a minus stays in front', async ({
  page,
  site,
}) => {
  site.adapters.forecastSources[0].change = (day, hour) => ({ tempC: hour === 14 ? -7 : 10 + day });
  await openApp(page, { lang: 'ar' });
  const points = page.getByTestId('week-lines').locator('circle');
  await expect(points).toHaveCount(14);
  const highs = page.getByTestId('week-lines').locator('path[fill="none"]').first();
  const passesThrough = (line, { x, y }) =>
    line.isPointInStroke(new DOMPoint(x, y).matrixTransform(line.getScreenCTM().inverse()));

  for (const day of [0, 3, 6]) {
    const figure = await centreOf(
      daysOn(page)
        .nth(day)
        .getByText(`${10 + day}°`),
    );
    const point = await centreOf(points.nth(6 - day));
    expect(point.x).toBeCloseTo(figure.x, 0);
    expect(point.y - figure.y).toBeCloseTo(16, 0);
    expect(await highs.evaluate(passesThrough, point)).toBe(true);
  }

  await daysOn(page).nth(1).tap();
  await expect(hourOn(page, '07:00')).toBeInViewport();
  await expect(hourOn(page, '05:00')).not.toBeInViewport();
  await page.touchscreen.tap(360, (await centreOf(page.getByTestId('week'))).y);
  await expect(page.getByTestId('hours').getByRole('heading')).toHaveText('اليوم');
  await expect(page.getByTestId('current-weather')).toContainText('\u2066-7°\u2069');
});

test("a returning user's first frame holds the forecast, and nothing moves after it", async ({ page }) => {
  await openApp(page);
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage).join())).toMatch(/\/forecast/);
  await page.addInitScript(() => {
    window.seen = { shifts: [] };
    new PerformanceObserver((list) => seen.shifts.push(...list.getEntries().map(({ value }) => value))).observe({
      type: 'layout-shift',
    });
    new MutationObserver(() => {
      seen.firstFrame ??= document.querySelector('main')?.textContent;
    }).observe(document, { childList: true, subtree: true });
  });

  await page.reload();
  await expect(page.getByTestId('webcam-card')).toContainText('Live');
  expect(await page.evaluate(() => seen)).toEqual({
    shifts: [],
    firstFrame: expect.stringMatching(/Fresh breeze.*Sun9/),
  });
});
