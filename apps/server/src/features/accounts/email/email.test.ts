import { DAY, HOUR, LANGS, MINUTE } from '@weather/core';
import { decodeJwt } from 'jose';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { codeIn, newAddress, outcomeOf, signIn, tally } from '../../../../test/sign-in';
import { startSmtp, withSmtp } from '../../../../test/smtp';
import { startTestApp } from '../../../../test/test-app';

let smtp;
let app;
let twin;

beforeAll(async () => {
  smtp = await startSmtp();
  app = await startTestApp(withSmtp(smtp, { time: '2027-01-11T12:00:00Z' }));
  twin = await startTestApp(withSmtp(smtp, { beside: app }));
});
afterAll(async () => {
  await twin.close();
  await app.close();
  await smtp.close();
});

const post = (path, body, { on = app, from } = {}) => on.request('POST', path, { body, remoteAddress: from });
const start = (email, { on, from, ...more } = {}) =>
  post('/auth/email/start', { email, lang: 'en', ...more }, { on, from });
const verify = (body, where?) => post('/auth/email/verify', body, where);
const wrong = ({ challengeId, code }) => ({ challengeId, code: code === '000000' ? '111111' : '000000' });
const onBoth = (count, act) => Array.from({ length: count }, (_, index) => act({ on: index % 2 ? app : twin }));
const network = (number) => ({ from: `198.51.100.${number}` });

async function askForCode(email, options?) {
  const response = await start(email, options);
  expect(outcomeOf(response)).toBe('ok');
  return { ...response.json(), code: codeIn(smtp.mails.at(-1)) };
}

describe('a mailed code', () => {
  test("gives a token whose subject is the account's id", async () => {
    const email = newAddress();
    const { token } = (await verify(await askForCode(email))).json();
    expect((await app.request('GET', '/account', { token })).json()).toEqual({
      userId: decodeJwt(token).sub,
      email,
      createdAt: new Date(app.clock.now()).toISOString(),
      emailBounced: false,
    });
  });

  test("comes as text and HTML in the user's language", async () => {
    const subjects = new Set();
    for (const lang of LANGS) {
      const { code } = await askForCode(newAddress(), { lang });
      const { html, subject } = smtp.mails.at(-1);
      expect(html).toContain(`<html lang="${lang}" dir="${lang === 'ar' ? 'rtl' : 'ltr'}">`);
      expect(html).toContain(`>${code}<`);
      subjects.add(subject);
    }
    expect(subjects.size).toBe(LANGS.length);
  });

  test('opens the same account however the address and the digits are typed', async () => {
    const { userId } = await signIn(app, 'grace@example.com');
    const { challengeId, code } = await askForCode('\u200f Grace@Example.COM\u00a0');
    const arabic = code.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]);
    const response = await verify({ challengeId, code: `${arabic.slice(0, 3)} ${arabic.slice(3)}` });
    expect(response.json().account.userId).toBe(userId);
  });

  test.each([
    '',
    'ada',
    'ada@example',
    'a da@example.com',
    'a@example.com,b@example.com',
    'a@example.com\nBcc: b@c.de',
  ])('is not sent to %j', async (email) => {
    expect((await start(email)).json().error.message).toMatch(/^email must be an email address/);
  });

  test('acceptance 10: is locked by five wrong tries, and a new one is needed', async () => {
    const email = newAddress();
    const first = await askForCode(email);
    const outcomes = [];
    for (let tries = 0; tries < 5; tries++) outcomes.push(outcomeOf(await verify(wrong(first))));
    expect(outcomes).toEqual([...Array(4).fill('wrong_code'), 'code_locked']);
    expect(outcomeOf(await verify(first))).toBe('code_locked');
    app.clock.advance(MINUTE);
    expect(outcomeOf(await verify(await askForCode(email)))).toBe('ok');
  });

  test('lasts ten minutes', async () => {
    const [early, late] = [await askForCode(newAddress()), await askForCode(newAddress())];
    app.clock.advance(10 * MINUTE - 1);
    expect(outcomeOf(await verify(early))).toBe('ok');
    app.clock.advance(1);
    expect(outcomeOf(await verify(late))).toBe('code_expired');
  });

  test('is sent once a minute, to known and unknown addresses alike', async () => {
    for (const email of [(await signIn(app)).email, newAddress()]) {
      expect((await start(email)).json()).toEqual({ challengeId: expect.any(String) });
      app.clock.advance(MINUTE - 1000);
      expect(await start(email, network(1))).toMatchObject({ statusCode: 429, headers: { 'retry-after': '1' } });
      app.clock.advance(1000);
      await start(email);
      expect(smtp.mailsTo(email)).toHaveLength(2);
    }
  });

  test("is ended by its caller's resend, and not by a stranger's request", async () => {
    const email = newAddress();
    const first = await askForCode(email);
    app.clock.advance(MINUTE);
    const resent = await askForCode(email, { previousChallengeId: first.challengeId });
    app.clock.advance(MINUTE);
    await askForCode(email, network(1));
    expect(outcomeOf(await verify(first))).toBe('code_expired');
    expect(outcomeOf(await verify(resent))).toBe('ok');
  });

  test('that our relay fails to send can be asked for again at once, while one to no mailbox is a bounce', async () => {
    const { email, token } = await signIn(app);
    const hasBounced = async () => (await app.request('GET', '/account', { token })).json().emailBounced;
    const refusals = [
      { code: 554, message: '5.7.1 Relay access denied' },
      { code: 550, message: '5.1.1 No such user' },
    ];
    smtp.refuse(() => refusals.shift());
    expect([outcomeOf(await start(email)), await hasBounced()]).toEqual(['unavailable', false]);
    expect([outcomeOf(await start(email)), await hasBounced()]).toEqual(['address_refused', true]);
    expect(outcomeOf(await start(email))).toBe('rate_limited');
  });

  test('is not offered by a server with no relay', async () => {
    const silent = await startTestApp({ beside: app, adapters: { mailer: undefined } });
    expect((await silent.request('GET', '/capabilities')).json().email).toBe(false);
    expect(outcomeOf(await start(newAddress(), { on: silent }))).toBe('email_off');
    await silent.close();
  });
});

describe('across two servers', () => {
  test('100 parallel guesses spend five tries', async () => {
    const guess = wrong(await askForCode(newAddress()));
    expect(await tally(onBoth(100, (where) => verify(guess, where)))).toEqual({ wrong_code: 4, code_locked: 96 });
    const { rows } = await app.pool.query('select tries from email_challenges where id = $1', [guess.challengeId]);
    expect(rows).toEqual([{ tries: 5 }]);
  });

  test('a right code works once', async () => {
    const right = await askForCode(newAddress());
    expect(await tally(onBoth(10, (where) => verify(right, where)))).toEqual({ ok: 1, code_expired: 9 });
  });

  test('parallel requests send one mail', async () => {
    const email = newAddress();
    expect(await tally(onBoth(20, (where) => start(email, where)))).toEqual({ ok: 1, rate_limited: 19 });
    expect(smtp.mailsTo(email)).toHaveLength(1);
  });
});

describe('strangers', () => {
  /** Asks whenever the server allows, and counts the mails. */
  async function pester(email, duration, whereFrom) {
    const end = app.clock.now() + duration;
    while (app.clock.now() < end) {
      const { headers } = await start(email, whereFrom(smtp.mailsTo(email).length));
      app.clock.advance(Math.min(Number(headers['retry-after'] ?? 0) * 1000, end - app.clock.now()));
    }
    return smtp.mailsTo(email).length;
  }

  test('on one network get few mails sent in a day, and the owner can still ask', async () => {
    const email = newAddress();
    expect(await pester(email, DAY, () => network(1))).toBe(14);
    expect(outcomeOf(await start(email, network(1)))).toBe('rate_limited');
    expect(outcomeOf(await verify(await askForCode(email)))).toBe('ok');
  });

  test('on many networks are slowed to a mail an hour', async () => {
    const email = newAddress();
    expect(await pester(email, 2 * HOUR, network)).toBe(15);
    expect(await pester(email, 5 * HOUR, network)).toBe(20);
  });

  test('cannot flood a mailbox through its other spellings', async () => {
    const spellings = Array.from({ length: 30 }, (_, index) => start(`a.da+${index}@gmail.com`, network(2)));
    expect(await tally(spellings)).toEqual({ ok: 20, rate_limited: 10 });
  });

  test('who guess across many codes meet growing waits, which spare a known device', async () => {
    const email = newAddress();
    const { deviceProof } = (await verify(await askForCode(email))).json();
    const othersProof = (await verify(await askForCode(newAddress()))).json().deviceProof;
    for (const stranger of [1, 2, 3].map(network)) {
      app.clock.advance(MINUTE);
      const guess = wrong(await askForCode(email, stranger));
      await Promise.all(onBoth(5, (where) => verify(guess, { ...where, ...stranger })));
    }
    app.clock.advance(MINUTE);
    const guess = wrong(await askForCode(email, { ...network(4), deviceProof: othersProof }));
    for (const seconds of [120, 240]) {
      app.clock.advance(2 * MINUTE);
      expect(outcomeOf(await verify(guess, network(4)))).toBe('wrong_code');
      expect((await verify(guess, network(5))).headers['retry-after']).toBe(String(seconds));
    }
    expect(outcomeOf(await verify(await askForCode(email, { deviceProof })))).toBe('ok');
  });

  test('leave nothing behind after two days', async () => {
    await askForCode(newAddress());
    app.clock.advance(2 * DAY);
    await app.runJobs('forget_sign_in_attempts');
    const left = await app.pool.query('select 1 from email_challenges union all select 1 from sign_in_limits');
    expect(left.rowCount).toBe(0);
  });
});
