import { HOUR } from '@weather/core';
import { AMSTERDAM } from '@weather/core/dev';
import { TOKYO, TROMSO } from '../apps/server/test/weather/towns';
import { openApp } from './support/app';
import { expect, test } from './support/fixtures';

const NOW = Date.parse('2027-06-21T10:05:00+02:00');
const MARKUP = '<img src=x onerror="document.title=1"> <b>Stay in</b> &amp; drink';

test.use({ siteOptions: { time: NOW } });

test("a warning's banner opens the issuer's text as text, and goes from the saved copy when it ends", async ({
  page,
  site,
  context,
}) => {
  site.adapters.warningSources[0].warnings = [
    { event: 'Fog advisory', severity: 'minor', startsAt: NOW + 20 * HOUR, endsAt: NOW + 23 * HOUR },
    { event: 'Extreme heat', description: MARKUP, endsAt: NOW + 2 * HOUR },
  ];
  await page.clock.install({ time: NOW });
  await openApp(page);
  const banner = page.getByTestId('warning-banner');
  await expect(banner).toHaveText('Extreme heatUntil 12:05 · 1 more');
  await expect(page.getByTestId('week')).toBeInViewport({ ratio: 1 });

  await banner.click();
  const gravest = page.getByTestId('warning').first();
  await expect(gravest).toContainText(MARKUP);
  await expect(gravest).toContainText('Issued by Sample weather service · 21 June, 09:00');

  await page.getByRole('button', { name: 'Back' }).click();
  await context.setOffline(true);
  await page.clock.fastForward(3 * HOUR);
  await expect(banner).toHaveText('Fog advisory22 June, 06:05 – 09:05');
  await expect(page.getByTestId('warning-coverage')).toHaveText('Official warnings could not be checked.');
  await expect(page.getByTestId('rain-soon')).toHaveText('The two-hour rain forecast is unavailable right now.');
});

test('Main shows rain soon, hazards, UV, the sun, air and pollen, and the all-clear', async ({ page, site }) => {
  site.adapters.nowcastSource.rainInMinutes = 30;
  await openApp(page);
  await expect(page.getByTestId('current-weather')).toContainText('Rain starts in about 30 minutes.');
  await expect(page.getByTestId('rain-soon').getByRole('img')).toHaveAccessibleName(/^10:35 0.3 mm, 10:50 0.9 mm/);
  await expect(page.getByTestId('hazards')).toContainText(/ThunderstormsSunday 15:00–17:00.*not an official warning/);
  await expect(page.getByTestId('uv')).toHaveText('UV index2LowUp to 3 today');
  await expect(page.getByTestId('daylight')).toHaveText(/Sunrise05:1\dSunset22:0\d/);
  await expect(page.getByTestId('air')).toContainText(/European index35Fair.*Grass · High/);
  await expect(page.getByTestId('warning-coverage')).toHaveText('No official warnings are in force.');
});

test('a place that no feed covers is not told that it has no warnings, nor that it stays dry', async ({ page }) => {
  const answered = page.waitForResponse('**/nowcast?*');
  await openApp(page, { place: { ...AMSTERDAM, ...TOKYO, name: 'Tokyo' } });
  await answered;
  await expect(page.getByTestId('warning-coverage')).toContainText('Official warnings are not available here.');
  await expect(page.getByTestId('rain-soon')).toHaveCount(0);
});

test('with the other providers down the forecast shows, and each missing part says so', async ({ page, site }) => {
  const { airSource, nowcastSource, warningSources } = site.adapters;
  for (const source of [airSource, nowcastSource, ...warningSources]) source.fault = 'fail';
  await openApp(page);
  await expect(page.getByTestId('week').getByRole('button')).toHaveCount(7);
  await expect(page.getByTestId('air')).toHaveText('Air quality is unavailable right now.');
  await expect(page.getByTestId('rain-soon')).toHaveText('The two-hour rain forecast is unavailable right now.');
  await expect(page.getByTestId('warning-coverage')).toHaveText('Official warnings could not be checked.');
});

test('in Tromsø the sun does not set in June, nor rise in December', async ({ page, site }) => {
  await openApp(page, { place: { ...AMSTERDAM, ...TROMSO, name: 'Tromsø' } });
  await expect(page.getByTestId('daylight')).toHaveText('SunThe sun does not set today.');
  site.clock.set('2027-12-21T12:00:00+01:00');
  await page.getByRole('button', { name: 'Refresh the forecast' }).click();
  await expect(page.getByTestId('daylight')).toHaveText('SunThe sun does not rise today.');
});
