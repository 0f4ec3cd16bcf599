import { openApp } from './support/app';
import { expect, test } from './support/fixtures';

test('wind speed shows in the chosen unit beside the force', async ({ page }) => {
  await openApp(page);
  for (const [unit, speed] of Object.entries({ mph: 19, 'm/s': 8, kn: 16, 'km/h': 30 })) {
    await page.getByRole('button', { name: 'Settings' }).click();
    await page.getByRole('radio', { name: unit }).click();
    await page.goBack();
    await expect(page.getByTestId('current-weather')).toContainText(new RegExp(`5\\s*Bft.*${speed}\\s${unit}`));
  }
});

test('choosing Arabic turns the layout round with no restart', async ({ page }) => {
  await openApp(page, { path: '/language' });
  await page.getByRole('radio', { name: 'العربية' }).click();
  const back = page.getByRole('button', { name: 'رجوع' });
  expect((await back.boundingBox()).x).toBeGreaterThan(page.viewportSize().width / 2);
  await expect(page.locator('html')).toHaveAttribute('lang', 'ar');
  await back.click();
  await expect(page).toHaveTitle('أمستردام · الطقس');
});
