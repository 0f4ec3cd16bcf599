import { MADRID } from '../apps/mobile/test/towns';
import { openApp } from './support/app';
import { expect, test } from './support/fixtures';

const button = (page, name) => page.getByRole('button', { name });
const placeButton = (page) => button(page, /Change place/);

test('a new user shares their location, and the app follows them', async ({ page, context }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 52.3731, longitude: 4.8922, accuracy: 20 });
  await page.goto('/');
  await button(page, 'Use my location').click();
  await expect(placeButton(page)).toContainText('Amsterdam');
  await expect(page.getByTestId('week')).toBeVisible();

  await context.setGeolocation({ latitude: 45.9763, longitude: 7.6586, accuracy: 5000 });
  await page.reload();
  await expect(placeButton(page)).toContainText('Near ');
  await expect(page.getByText(/location is approximate/)).toBeVisible();
});

test('a new user who refuses location searches instead', async ({ page, context }) => {
  await context.grantPermissions([]);
  await page.goto('/');
  await button(page, 'Use my location').click();
  await expect(page.getByText(/Location access is off/)).toBeVisible();
  await page.keyboard.type('lodz\n');
  await expect(placeButton(page)).toContainText(/Łódź|Lodz/);
  await expect(page.getByTestId('week')).toBeVisible();
});

test('places are saved, ordered, removed, brought back and opened offline', async ({ page, context }) => {
  await openApp(page, { saved: [MADRID] });
  await page.getByTestId('forecast-credit').scrollIntoViewIfNeeded();
  await placeButton(page).click();
  await page.getByRole('textbox').fill('oslo');
  await button(page, /^Save Oslo$/)
    .first()
    .click();
  await button(page, 'Clear the search').click();
  await button(page, 'Save Amsterdam').click();

  await button(page, 'Edit').click();
  await button(page, 'Move Oslo up').click();
  await button(page, 'Remove Madrid').click();
  await expect(button(page, 'Remove Madrid')).toBeHidden();
  await button(page, 'Undo').click();
  await button(page, 'Done').click();
  await expect(button(page, /\d°/)).toHaveText([/^Oslo/, /^Madrid/, /^Amsterdam/]);

  await context.setOffline(true);
  await button(page, /^Oslo/).click();
  await expect(placeButton(page)).toContainText('Oslo');
  await expect(page.getByTestId('current-weather')).toBeInViewport();
});

test('a shared link opens the place for someone new', async ({ page, context, browser }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  // A share sheet belongs to the system, so the flow takes the way of a browser that has none.
  await page.addInitScript(() => delete Navigator.prototype.canShare);
  await openApp(page, { saved: [MADRID], path: '/search' });
  await button(page, 'Share Madrid').click();
  await expect(page.getByText('Link copied')).toBeVisible();

  const friend = await browser.newPage();
  await friend.goto(await page.evaluate(() => navigator.clipboard.readText()));
  await expect(placeButton(friend)).toContainText('Madrid');
  await expect(friend).toHaveTitle('Madrid · Weather');
  await friend.close();
});

test('two tabs keep the places that each other saves', async ({ page, context }) => {
  await openApp(page, { path: '/search' });
  const otherTab = await context.newPage();
  await otherTab.goto('/search');
  await otherTab.getByRole('textbox').fill('oslo');
  await button(page, 'Save Amsterdam').click();
  await button(otherTab, /^Save Oslo$/)
    .first()
    .click();
  await expect(button(page, 'Share Oslo')).toBeVisible();
  await expect(button(page, 'Share Amsterdam')).toBeVisible();
});
