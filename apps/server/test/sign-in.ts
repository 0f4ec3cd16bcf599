import { randomUUID } from 'node:crypto';
import { decodeJwt } from 'jose';
import { createSessions } from '../src/features/accounts';
import { accountOfVerifiedAddress } from '../src/features/accounts/account-rows';

const sessionsOf = (app) => createSessions({ db: app.db, now: app.clock.now, appSecret: app.settings.APP_SECRET });

export const newAddress = () => `${randomUUID()}@example.com`;

export const codeIn = (mail) => /^\d{6}$/m.exec(mail.text)[0];

/** One more signed-in device of an address's account, with no mail and no wait. */
export async function signIn(app, email = newAddress()) {
  const account = await accountOfVerifiedAddress(app.db, email, app.clock.now());
  const token = await sessionsOf(app).open(app.db, account.id);
  return { token, email, userId: account.id, deviceId: decodeJwt(token).sid };
}

export async function createGuest(app) {
  const token = await sessionsOf(app).openForGuest();
  return { token, deviceId: decodeJwt(token).sid };
}

/** Signs in to a listening server as any client would, reading the code from `smtp`. Gives the token. */
export async function signInByCode(url, smtp, email) {
  async function post(path, body) {
    const headers = { 'content-type': 'application/json' };
    const response = await fetch(url + path, { method: 'POST', headers, body: JSON.stringify(body) });
    if (!response.ok) throw new Error(`${path} answered ${response.status}: ${await response.text()}`);
    return response.json();
  }
  const { challengeId } = await post('/auth/email/start', { email, lang: 'en' });
  const { token } = await post('/auth/email/verify', { challengeId, code: codeIn(smtp.mailsTo(email).at(-1)) });
  return token;
}

/** The error's code, or `ok`. */
export const outcomeOf = (response) => (response.statusCode < 300 ? 'ok' : response.json().error.code);

/** How many of the responses had each outcome. */
export async function tally(responses) {
  const counts = {};
  for (const outcome of (await Promise.all(responses)).map(outcomeOf)) counts[outcome] = (counts[outcome] ?? 0) + 1;
  return counts;
}
