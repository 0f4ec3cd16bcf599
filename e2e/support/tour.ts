import { expect, test } from '@playwright/test';
import { MADRID, OSLO } from '../../apps/mobile/test/towns';
import { codeIn } from '../../apps/server/test/sign-in';
import { addVirtualAuthenticator } from './account';
import { openApp } from './app';
import { ask } from './chat';

/**
 * How to reach each screen of the app's table and its states, in any language. Each stop starts where the last one
 * ended. `look(state, locator)` waits for the locator and then has the page inspected.
 */
export const STOPS = {
  async Onboarding({ page, phrases: { places }, button, look }) {
    await look('welcome', button(places.search));
    await button(places.useMyLocation).click();
    await look('denied', page.getByText(places.locationProblems.denied));
    await page.getByRole('textbox').fill('Garmisch-Partenkirchen');
    await page.keyboard.press('Enter');
  },

  async Main({ page, phrases: { forecast }, button, look }) {
    for (const card of ['week', 'warning-banner', 'rain-soon', 'air']) await page.getByTestId(card).waitFor();
    await look('full', page.getByTestId('webcam-picture'));
    await page.context().setOffline(true);
    await button(forecast.refresh).click();
    await look('offline', page.getByTestId('warning-coverage'));
    await page.context().setOffline(false);
  },

  async Warnings({ page, back, look }) {
    await page.getByTestId('warning-banner').click();
    await look('two', page.getByTestId('warning'));
    await back();
  },

  async Timelapse({ page, phrases: { webcam }, button, back, look }) {
    await button(webcam.timelapse).click();
    await look('player', page.getByTestId('frame-time'));
    await back();
  },

  async Places({ page, phrases: { places, forecast }, button, back, look }) {
    await page.getByRole('button', { name: forecast.changePlace }).click();
    await look('saved', button(places.edit));
    await button(places.edit).click();
    await look('editing', button(places.done));
    await button(places.done).click();
    await page.getByRole('textbox').fill('Springfield');
    await look('results', page.getByRole('button').nth(5));
    await back();
  },

  async Chat({ page, lang, phrases: { chat, voice }, button, back, look }) {
    await button(chat.askBar).click();
    await look('empty', page.getByRole('group', { name: chat.suggestions }).getByRole('button'));
    const { examples } = await import(`../../packages/languages/src/${lang}/assistant/examples.ts`);
    const aboutRain = Object.keys(examples).find((question) => examples[question] === 'rain Tue');
    await look('reply', await ask(page, aboutRain));
    await page.route('**/chat', (route) => route.fulfill({ status: 429 }), { times: 1 });
    await page.getByRole('textbox').fill(aboutRain);
    await page.keyboard.press('Enter');
    await page.getByTestId('error').waitFor();
    await button(voice.ask).click();
    await look('failed', page.getByTestId('voice-notice'));
    await back();
  },

  async Settings({ page, phrases: { settings }, button, look }) {
    await button(settings.title).click();
    await look('guest', page.getByRole('switch'));
  },

  Language: ({ phrases, glance }) => glance(phrases.settings.language),
  Credits: ({ phrases, glance }) => glance(phrases.settings.credits),
  Privacy: ({ phrases, glance }) => glance(phrases.account.privacy),

  async Notifications({ page, phrases: { summaries }, button, row, back, look }) {
    await row(summaries.title).click();
    await page.getByRole('switch', { name: summaries.kinds.today }).click();
    await look('on', page.getByRole('group', { name: summaries.preview }).getByText('°'));
    await back();
    await look('unsaved', button(summaries.discard));
    await button(summaries.discard).click();
  },

  async SignIn({ page, site, phrases: { account }, button, row, look }) {
    await row(account.signIn).click();
    await button(account.sendCode).click();
    await look('no address', page.getByRole('alert'));
    await page.getByRole('textbox').fill('ada.lovelace@example.com');
    await page.keyboard.press('Enter');
    const boxes = page.getByRole('textbox', { name: account.code });
    await boxes.waitFor();
    const code = codeIn(site.adapters.mailer.sent.at(-1));
    await boxes.fill(code === '123456' ? '654321' : '123456');
    await look('wrong code', page.getByRole('alert'));
    await boxes.fill(code);
    await look('passkey offer', button(account.notNow));
    await button(account.addPasskey).click();
  },

  async Passkeys({ page, phrases: { account }, button, row, back, look }) {
    await row(account.deleteAccount).waitFor();
    await button(account.passkeys).click();
    await button(account.removeNamed(account.passkey)).press('Enter');
    await look('removing', page.getByText(account.removeQuestion));
    await back();
  },

  DeleteAccount: ({ phrases, glance }) => glance(phrases.account.deleteAccount),

  async PlaceLink({ page, site, phrases: { places }, look }) {
    await page.goto('/place/1');
    await look('unknown', page.getByText(places.notFound));
    site.adapters.forecastSources[0].fault = 'fail';
    await page.goto('/place/2643743');
    await look('no forecast', page.getByTestId('no-forecast'));
  },
};

function controlsOn(page, phrases) {
  const button = (name) => page.getByRole('button', { name, exact: true });
  return {
    button,
    row: (title) => page.getByRole('button').filter({ has: page.getByText(title, { exact: true }) }),
    back: () => button(phrases.common.back).press('Enter'),
  };
}

/** Takes a new user through every stop on a frosty day with every card, and calls `inspect(name)` in each state. */
export async function tour(page, site, lang, inspect) {
  const { phrases } = await import(`../../packages/languages/src/${lang}/interface/index.ts`);
  const controls = controlsOn(page, phrases);
  site.adapters.forecastSources[0].change = (day, hour) => ({ tempC: hour < 12 ? -25 : day - 12 });
  site.adapters.warningSources[0].warnings = [{}, { event: 'Dense fog', severity: 'minor' }];
  site.adapters.nowcastSource.rainInMinutes = 30;
  await page.context().grantPermissions([]);
  await addVirtualAuthenticator(page);
  await openApp(page, { lang, place: null, saved: [MADRID, OSLO] });

  for (const [screen, stop] of Object.entries(STOPS)) {
    async function look(state, locator) {
      await expect(locator.filter({ visible: true }).first()).toBeVisible();
      await inspect(`${screen}, ${state}`);
    }
    async function glance(title) {
      await controls.row(title).click();
      await look('open', page.getByRole('heading', { name: title, level: 1 }));
      await controls.back();
    }
    await test.step(screen, () => stop({ page, site, lang, phrases, ...controls, look, glance }));
  }
}
