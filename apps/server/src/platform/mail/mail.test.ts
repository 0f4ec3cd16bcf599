import { once } from 'node:events';
import fc from 'fast-check';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { LOOPBACK_CA, rsaKeys } from '../../../test/gateways/loopback-tls';
import { freePort } from '../../../test/loopback';
import { startSmtp } from '../../../test/smtp';
import { createLog } from '../log';
import { html } from './html';
import { createSmtpMailer } from './smtp-mailer';

describe('the SMTP mailer', () => {
  const logged = [];
  const log = createLog('debug', { write: (line) => logged.push(line) });
  const settings = { PUBLIC_URL: 'https://weather.example', MAIL_FROM: 'Météo <hello@weather.example>' };
  const mail = { to: 'ada@example.com', subject: 'الطقس', text: 'Dry', html: '<p>Dry</p>' };
  let smtp;
  let mailer;

  beforeAll(async () => {
    smtp = await startSmtp();
    mailer = createSmtpMailer({ ...settings, SMTP_URL: smtp.url }, log);
  });
  afterAll(() => {
    mailer.close();
    return smtp.close();
  });

  async function sendAgainst(...refusals) {
    let tries = 0;
    smtp.refuse(() => refusals[tries++]);
    return { outcome: await mailer.send(mail), tries };
  }

  test('sends text and HTML, and a line break in the subject adds no header', async () => {
    await mailer.send({ ...mail, subject: 'الطقس\r\nBcc: eve@example.com', envelopeFrom: 'bounce+1@weather.example' });
    expect(smtp.mails).toMatchObject([
      {
        from: { value: [{ name: 'Météo', address: 'hello@weather.example' }] },
        envelope: { from: 'bounce+1@weather.example', to: ['ada@example.com'] },
        subject: 'الطقس Bcc: eve@example.com',
        text: 'Dry',
        html: '<p>Dry</p>',
      },
    ]);
  });

  test('retries a temporary refusal once, and logs it without the address', async () => {
    const later = { code: 451, message: '4.3.0 <ada@example.com> Try later' };
    expect(await sendAgainst(later)).toEqual({ outcome: 'sent', tries: 2 });
    expect(await sendAgainst(later, later)).toEqual({ outcome: 'failed', tries: 2 });
    expect(logged).toHaveLength(3);
    expect(logged.join()).not.toContain('ada@');
  });

  test.each([
    [550, '5.1.1 User unknown in relay recipient table', 'bad_address'],
    [550, '<author@example.com>: no such user', 'bad_address'],
    [550, 'Relay not permitted', 'failed'],
    [550, '5.7.1 Refused by policy', 'failed'],
    [552, '5.2.2 Mailbox full', 'failed'],
    [530, 'Authentication required', 'failed'],
  ])('does not repeat after %i %s, which is %s', async (code, message, outcome) => {
    expect(await sendAgainst({ code, message })).toEqual({ outcome, tries: 1 });
  });

  test('sends through a relay on this machine whose certificate is self-signed', async () => {
    const relay = new SMTPServer({
      key: rsaKeys.privateKey,
      cert: LOOPBACK_CA,
      authOptional: true,
      disableReverseLookup: true,
      onMailFrom: (_address, { secure }, done) => done(secure ? null : new Error('Start TLS first')),
    });
    await once(relay.listen(0, '127.0.0.1'), 'listening');
    const local = createSmtpMailer({ ...settings, SMTP_URL: `smtp://127.0.0.1:${relay.server.address().port}` }, log);
    expect(await local.send(mail)).toBe('sent');
    local.close();
    relay.close();
  });

  test('tells a relay that is down from one that refuses', async () => {
    const unreachable = createSmtpMailer({ ...settings, SMTP_URL: `smtp://127.0.0.1:${await freePort()}` }, log);
    expect(await unreachable.send(mail)).toBe('unreachable');
    unreachable.close();
  });
});

test('any text stays text in a mail, however deeply it is nested', () => {
  const unescaped = (markup) => markup.replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code));
  fc.assert(
    fc.property(fc.string(), (text) => {
      const [, inner] = /^<p><b>([^<>"']*)<\/b><\/p>$/.exec(html`<p>${[html`<b>${text}</b>`]}</p>`.markup);
      expect(unescaped(inner)).toBe(text);
    }),
  );
});
