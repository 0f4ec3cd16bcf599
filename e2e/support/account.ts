import { codeIn } from '../../apps/server/test/sign-in';

/** Fills in the sign-in form that the page shows. `readMail` gives the latest mail to the address. */
export async function enterMailedCode(page, email, readMail) {
  await page.getByRole('textbox', { name: 'Email address' }).fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  const boxes = page.getByRole('textbox', { name: '6-digit code' });
  await boxes.waitFor();
  await boxes.fill(codeIn(readMail()));
}

/** Signs in on a site with the fake mailer, and ends on Main. An address gets one code a minute by `site.clock`. */
export async function signInThroughScreens(page, site, email) {
  await page.goto('/sign-in');
  await enterMailedCode(page, email, () => site.adapters.mailer.sent.findLast(({ to }) => to === email));
  await page.getByRole('button', { name: 'Not now' }).click();
}

/** Gives the page a device that makes passkeys and verifies its user without asking. */
export async function addVirtualAuthenticator(page) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('WebAuthn.enable');
  await devTools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}
