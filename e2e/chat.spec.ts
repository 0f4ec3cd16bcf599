import { openApp } from './support/app';
import { ask } from './support/chat';
import { expect, test } from './support/fixtures';

test.use({ siteOptions: { time: '2027-01-11T14:05:00+01:00' } });

test('a conversation by keyboard, from a starter to follow-ups in other languages', async ({ page }) => {
  await openApp(page);
  await page.getByRole('button', { name: 'Ask about the weather' }).press('Enter');
  await expect(page.getByRole('textbox', { name: 'Your question' })).toBeFocused();
  await page.getByRole('button', { name: 'What’s the weather tomorrow?' }).press('Enter');
  await page.getByRole('button', { name: 'Will it rain?' }).press('Enter');

  const rain = page.getByTestId('reply').nth(1);
  await expect(rain).toContainText(/likely.*80%/);
  await expect(rain.locator('span').first()).toHaveCSS('font-weight', '700');
  await expect(rain.getByRole('img')).toHaveAccessibleName(/\d\d:00 80%/);

  await expect(await ask(page, '¿Y en Sevilla?')).toContainText(/(?=.*Sevilla).*mañana/i);
  const arabic = await ask(page, 'هل ستمطر غدا؟');
  await expect(arabic.locator('[lang=ar]')).toHaveCSS('direction', 'rtl');

  // The room that an open keyboard leaves on a small phone.
  await page.setViewportSize({ width: 320, height: 400 });
  await expect(page.getByRole('textbox')).toBeInViewport({ ratio: 1 });
  await expect(arabic).toBeInViewport();
});

test.describe('beside the button for the listening language', () => {
  test.use({ siteOptions: { adapters: { transcriber: undefined } } });

  test('the longest hint is never cut off in the question field', async ({ page }) => {
    await openApp(page, { path: '/chat', lang: 'ru' });
    await expect(page.getByText('RU', { exact: true })).toBeVisible();
    const spareRoom = () =>
      page.getByRole('textbox').evaluate((input) => {
        const { font, paddingLeft } = getComputedStyle(input);
        const pen = Object.assign(document.createElement('canvas').getContext('2d'), { font });
        return input.clientWidth - 2 * Number.parseFloat(paddingLeft) - pen.measureText(input.placeholder).width;
      });
    for (const width of [320, 360, 368]) {
      await page.setViewportSize({ width, height: 700 });
      await expect.poll(spareRoom).toBeGreaterThanOrEqual(0);
    }
    await expect(page.getByPlaceholder('Спросите на своём языке')).toBeVisible();
    expect(await spareRoom()).toBeGreaterThanOrEqual(0);
  });
});

for (const isOffline of [false, true]) {
  test(`answers about warnings, rain soon and air ${isOffline ? 'offline' : 'online'}`, async ({
    page,
    context,
    site,
  }) => {
    site.adapters.warningSources[0].warnings = [{}];
    site.adapters.nowcastSource.rainInMinutes = 30;
    await openApp(page, { path: '/chat' });
    await expect(page.getByRole('button', { name: 'Are there any weather warnings?' })).toBeVisible();
    await page.waitForFunction(() => Object.keys(localStorage).filter((key) => key.includes('/weather/')).length === 4);
    await context.setOffline(isOffline);

    const answers = {
      'Any warnings?': /heat/i,
      'Will it rain in the next hour?': /30 min|14:35/,
      'How is the air quality?': /35/,
    };
    for (const [question, answer] of Object.entries(answers)) {
      const reply = await ask(page, question);
      await expect(reply).toContainText(answer);
      await expect(reply.getByText(/offline.*saved/)).toHaveCount(isOffline ? 1 : 0);
    }
  });
}
