import { HOUR, MINUTE } from '@weather/core';
import { openApp } from './support/app';
import { expect, test } from './support/fixtures';

test.use({ siteOptions: { time: '2027-06-10T14:05:00+02:00' } });

const SEVERAL_FRAMES_MS = 500;

const pictureOn = (page) => page.getByTestId('webcam-picture').filter({ visible: true }).locator('img');

test('acceptance 4: a picture from three hours ago is stale, and a new one is live once it shows', async ({
  page,
  site,
}) => {
  site.adapters.webcams.ageMs = 3 * HOUR;
  await openApp(page);
  const card = page.getByTestId('webcam-card');
  await expect(card).toContainText('Stale – 11:05');
  const oldAddress = await pictureOn(page).getAttribute('src');

  const asked = new Promise((resolve) => page.route('**/webcams/image?*', resolve, { times: 1 }));
  site.adapters.webcams.ageMs = 5 * MINUTE;
  await page.getByRole('button', { name: 'Refresh' }).click();
  const heldBack = await asked;
  await expect(card).toContainText('Stale – 11:05');
  await expect(pictureOn(page)).toHaveAttribute('src', oldAddress);

  await heldBack.continue();
  await expect(card).toContainText('Live');
  await expect(pictureOn(page)).not.toHaveAttribute('src', oldAddress);
});

test('acceptance 5: the timelapse plays, pauses and scrubs inside the app', async ({ page, context, site }) => {
  const origins = new Set();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));
  await openApp(page);
  await page.getByRole('button', { name: 'Timelapse' }).click();
  const scrubber = page.getByRole('slider', { name: 'Time of the picture' });
  const frameTime = page.getByTestId('frame-time');
  await expect(page.getByTestId('frame-range')).toHaveText(/9 June, 14:30\s*14:00/);
  await expect(scrubber).not.toHaveValue('0');

  const blankPaints = await scrubber.evaluate(async (slider) => {
    const [main, start] = [slider.closest('main'), slider.valueAsNumber];
    let blank = 0;
    while (slider.valueAsNumber < start + 6) {
      await new Promise(requestAnimationFrame);
      if (!main.querySelector('[data-testid=webcam-picture] img')?.naturalWidth) blank++;
    }
    return blank;
  });
  expect(blankPaints).toBe(0);

  await page.getByRole('button', { name: 'Pause' }).click();
  const pausedAt = await scrubber.inputValue();
  await page.waitForTimeout(SEVERAL_FRAMES_MS);
  await expect(scrubber).toHaveValue(pausedAt);

  await scrubber.click({ position: { x: 1, y: 22 } });
  await expect(frameTime).toHaveText('9 June, 14:30');
  await scrubber.press('End');
  await scrubber.press('ArrowLeft');
  await expect(frameTime).toHaveText('13:30');
  await expect(scrubber).toHaveAttribute('aria-valuetext', '13:30');

  await page.getByRole('button', { name: 'Play' }).click();
  await expect(frameTime).toHaveText('14:00');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByTestId('webcam-card')).toBeVisible();
  expect(context.pages()).toHaveLength(1);
  expect([...origins]).toEqual([site.url]);
});

test("Windy's player loads in the viewer on a tap, and never from a link", async ({ page }) => {
  const player = 'https://webcams.windy.com/player/1/day';
  let playerLoads = 0;
  let picture;
  await page.route('https://*.windy.com/**', async (route) => {
    if (route.request().url() !== player) return route.fulfill({ response: picture });
    playerLoads++;
    return route.fulfill({ contentType: 'text/html', body: '<p>The player</p>' });
  });
  await page.route('**/webcams/nearest?*', async (route) => {
    const webcam = await (await route.fetch()).json();
    picture = await page.request.get(webcam.imageUrl);
    const windy = { pageUrl: 'https://windy.com/webcams/1', width: 400 };
    await route.fulfill({
      json: { ...webcam, windy, imageUrl: 'https://images.windy.com/1.jpg', timelapseUrl: player },
    });
  });
  await openApp(page);
  await expect(page.getByTestId('webcam-card')).toContainText('Live');
  await expect(page.getByRole('link', { name: 'Add a webcam' })).toBeVisible();
  expect(playerLoads).toBe(0);

  await page.getByRole('button', { name: 'Timelapse' }).click();
  await expect(page.frameLocator('iframe').getByText('The player')).toBeVisible();

  await page.reload();
  await expect(page.getByTestId('webcam-card')).toContainText('Live');
  await expect(page).toHaveURL('/');
  expect(playerLoads).toBe(1);
});
