// Draws the README's pictures from the production build with sample data: npm run build && npx tsx e2e/screenshots.ts
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { AMSTERDAM } from '@weather/core/dev';
import sharp from 'sharp';
import { chromiumOptions } from '../scripts/chromium';
import { openApp } from './support/app';
import { ask } from './support/chat';
import { startSite } from './support/fixtures';

const FOLDER = join(import.meta.dirname, '../docs/screenshots');
const PHONE = { viewport: { width: 390, height: 844 }, deviceScaleFactor: 2, locale: 'en-GB' };

async function chooseTomorrow(page) {
  await page.getByTestId('week').getByRole('button').nth(1).click();
  await page.getByTestId('webcam-picture').waitFor();
  await page.getByTestId('hour').getByText('07:00').waitFor();
}

async function scrollToHours(page) {
  await chooseTomorrow(page);
  await page.getByTestId('hours').evaluate((card) => card.scrollIntoView());
}

async function converse(page) {
  for (const question of ['Will it rain tomorrow?', 'best day for a bike ride?', '¿Hace frío en Sevilla ahora?'])
    await ask(page, question);
}

const PICTURES = {
  'main-light': {},
  'main-dark': { colorScheme: 'dark', prepare: scrollToHours },
  chat: { path: '/chat', prepare: converse },
  'main-arabic': { lang: 'ar', place: { ...AMSTERDAM, name: 'أمستردام' } },
};

await mkdir(FOLDER, { recursive: true });
const site = await startSite({ time: '2027-05-10T14:05:00+02:00' });
const browser = await chromium.launch(chromiumOptions());
try {
  for (const [name, { colorScheme, prepare = chooseTomorrow, ...state }] of Object.entries(PICTURES)) {
    const page = await browser.newPage({ ...PHONE, baseURL: site.url, colorScheme });
    await openApp(page, state);
    await prepare(page);
    await sharp(await page.screenshot())
      .png({ palette: true })
      .toFile(join(FOLDER, `${name}.png`));
  }
} finally {
  await browser.close();
  await site.close();
}
