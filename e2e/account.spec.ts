import { MINUTE } from '@weather/core';
import { startSmtp, withSmtp } from '../apps/server/test/smtp';
import { addVirtualAuthenticator, enterMailedCode, signInThroughScreens } from './support/account';
import { openApp } from './support/app';
import { expect, test } from './support/fixtures';

const EMAIL = 'ada@example.com';

const testWithSmtp = test.extend({
  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern
  smtp: async ({}, use) => {
    const smtp = await startSmtp();
    await use(smtp);
    await smtp.close();
  },
  siteOptions: ({ smtp }, use) => use(withSmtp(smtp)),
});

const press = (page, name) => page.getByRole('button', { name }).click();
const fahrenheit = (page) => page.getByRole('radio', { name: '°F' });

testWithSmtp('an account from first code to deletion, in two browsers', async ({ page, browser, site, smtp }) => {
  const readMail = () => smtp.mails.at(-1);
  await addVirtualAuthenticator(page);
  await openApp(page, { path: '/settings', preferences: { units: 'metric' } });

  await test.step('sign in by code, and add a passkey', async () => {
    await press(page, 'Sign in');
    await enterMailedCode(page, EMAIL, readMail);
    await press(page, 'Add passkey');
    await expect(page.getByText('Passkey added')).toBeVisible();
  });

  await test.step('sign out, and in again with the passkey', async () => {
    await press(page, 'Sign out');
    await expect.poll(async () => (await site.pool.query('select from devices')).rowCount).toBe(0);
    await press(page, 'Sign in');
    await press(page, 'Continue with passkey');
    await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
  });

  const other = await browser.newPage({ baseURL: site.url });
  await test.step('a link takes a second browser through sign-in to the passkeys', async () => {
    site.clock.advance(MINUTE);
    await openApp(other, { path: '/passkeys', preferences: { units: 'metric' } });
    await enterMailedCode(other, EMAIL, readMail);
    await expect(other.getByText(/^Added \d+ \w+ \d{4}, /)).toBeVisible();
  });

  await test.step('change the units, and see them in the second browser', async () => {
    const sent = page.waitForResponse((response) => response.request().postData()?.includes('imperial'));
    await fahrenheit(page).click();
    await sent;
    await other.goto('/settings');
    await expect(fahrenheit(other)).toBeChecked();
  });

  await test.step('delete the account, which makes guests of both', async () => {
    await press(page, 'Delete account');
    await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('DELETE');
    await press(page, 'Delete account');
    await expect(page.getByText('Your account has been deleted')).toBeVisible();
    expect((await site.pool.query('select from accounts')).rowCount).toBe(0);
    expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/ada@|imperial/);
    await other.reload();
    await expect(other.getByRole('button', { name: 'Sign in' })).toBeVisible();
  });
  await other.close();
});

test("a signed-in user's forecast, place, webcam and chat requests carry no token and no cookie", async ({
  page,
  site,
}) => {
  const requests = [];
  site.server.server.on('request', ({ url, headers }) => requests.push({ path: url.split('?')[0], url, headers }));
  const requestsTo = (path) => requests.filter((request) => request.path === path);
  await signInThroughScreens(page, site, EMAIL);
  await page.goto('/place/2643743');
  await expect.poll(() => requestsTo('/webcams/nearest').length).toBeGreaterThan(0);
  await page.goto('/chat');
  await page.getByRole('textbox').fill('Will it rain tomorrow?');
  await page.keyboard.press('Enter');

  const { rows } = await site.pool.query('select id, user_id from devices');
  const identity = new RegExp(`authorization|cookie|${rows[0].id}|${rows[0].user_id}`);
  expect(JSON.stringify(requestsTo('/account'))).toMatch(identity);
  for (const path of ['/forecast', '/places/2643743', '/webcams/nearest', '/chat']) {
    await expect.poll(() => requestsTo(path).some(({ headers }) => headers['sec-fetch-dest'] === 'empty')).toBe(true);
    expect(JSON.stringify(requestsTo(path))).not.toMatch(identity);
  }
});
