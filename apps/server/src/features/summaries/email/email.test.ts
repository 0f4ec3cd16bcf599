import fc from 'fast-check';
import { createTransport } from 'nodemailer';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { freePort } from '../../../../test/loopback';
import { signIn } from '../../../../test/sign-in';
import { startSmtp, withSmtp } from '../../../../test/smtp';
import { summariesOn } from '../../../../test/summaries';
import { startTestApp } from '../../../../test/test-app';
import { reportsBadAddress } from './delivery-report';

const [MONDAY, TUESDAY, WEDNESDAY] = [14, 15, 16].map((day) => `2027-06-${day}T07:00+02:00`);

const smtp = await startSmtp();
const bouncePort = await freePort();
const env = { HOST: '127.0.0.1', BOUNCE_SMTP_PORT: String(bouncePort), MAIL_FROM: 'Weather <weather@example.com>' };
const app = await startTestApp(withSmtp(smtp, { env }));
const { save, schedulesOf, tickAt, startOver, withPush } = summariesOn(app);

let user;
const mails = () => smtp.mailsTo(user.email);
const isFlagged = async () => (await app.request('GET', '/account', { token: user.token })).json().emailBounced;

beforeEach(async () => {
  await startOver('2027-06-14T06:00+02:00');
  smtp.refuse(() => undefined);
  user = await withPush(await signIn(app));
  await save(user, { channels: ['email'] });
});
afterAll(() => Promise.all([app.close(), smtp.close()]));

describe('the mail', () => {
  test("adds the day's course, links to the day, and loads nothing remote", async () => {
    await tickAt(MONDAY);
    const [{ subject, text, html, messageId }] = mails();
    expect(subject).toBe('Monday in Amsterdam');
    expect(messageId).toMatch(/^<summary\.\d+\.2027-06-14@localhost>$/);
    for (const part of [text, html]) {
      expect(part).toMatch(/19°.*Morning.*Afternoon.*Evening.*Sample data/s);
      expect(part).toContain('http://localhost:3000/place/2759794?date=2027-06-14');
    }
    expect(html).not.toMatch(/src=|url\(|<link|@import/);
    expect(user.pushes()).toEqual([]);
  });

  test('runs from right to left in Arabic', async () => {
    await save(user, { channels: ['email'], lang: 'ar' });
    await tickAt(MONDAY);
    expect(mails()[0].html).toMatch(/lang="ar" dir="rtl".*text-align:right.*إلغاء الاشتراك/s);
  });

  test('is retried once and logged when the relay refuses it', async () => {
    let tries = 0;
    smtp.refuse(() => ++tries && { code: 451, message: '4.3.0 Try later' });
    await tickAt(MONDAY, '2027-06-14T07:30+02:00');
    expect(tries).toBe(2);
    expect(app.logged.join()).toContain('Summaries were not sent');
    expect(app.logged.join()).not.toContain(user.email);
    expect(await isFlagged()).toBe(false);
  });

  test('waits for a relay that is down', async () => {
    const cutOff = await startTestApp(withSmtp({ url: `smtp://127.0.0.1:${await freePort()}` }, { beside: app }));
    await summariesOn(cutOff).tickAt(MONDAY);
    await cutOff.close();
    await tickAt('2027-06-14T07:30+02:00');
    expect(mails()).toHaveLength(1);
  });
});

describe('unsubscribing', () => {
  async function link() {
    await tickAt(MONDAY);
    const [{ headerLines, text }] = mails();
    const headers = headerLines.map(({ line }) => line).join('\n');
    expect(headers).toContain('List-Unsubscribe-Post: List-Unsubscribe=One-Click');
    const [, path] = /List-Unsubscribe:\s+<http:\/\/localhost:3000(\S+)>/.exec(headers);
    expect(text).toContain(path);
    return path;
  }

  test.each([
    ['application/x-www-form-urlencoded', 'List-Unsubscribe=One-Click'],
    [
      'multipart/form-data; boundary=b',
      '--b\r\nContent-Disposition: form-data; name="List-Unsubscribe"\r\n\r\nOne-Click\r\n--b--',
    ],
  ])('one click as %s stops the mail and leaves the push', async (type, body) => {
    await save(user, { kind: 'tomorrow', localTime: '20:00', channels: ['push', 'email'] });
    const reply = await app.request('POST', await link(), { body, headers: { 'content-type': type } });
    expect(reply.statusCode).toBe(200);
    expect(await schedulesOf(user)).toMatchObject([{ enabled: false }, { enabled: true, channels: ['push'] }]);
    await tickAt('2027-06-14T20:00+02:00', TUESDAY);
    expect([mails().length, user.pushes().length]).toEqual([1, 1]);
  });

  test('opening the link only asks, and an altered link does nothing', async () => {
    const path = await link();
    expect((await app.request('GET', path)).body).toContain('<form method="post">');
    expect((await app.request('POST', path.replace(/\w{20}\?/, `${'0'.repeat(20)}?`))).statusCode).toBe(404);
    expect(await schedulesOf(user)).toMatchObject([{ enabled: true }]);
  });
});

describe('bounces', () => {
  const report = (action, status) =>
    [
      'From: MAILER-DAEMON@example.com',
      'Content-Type: multipart/report; report-type=delivery-status; boundary=b',
      '\n--b\nContent-Type: text/plain\n\nYour message could not be delivered.',
      '--b\nContent-Type: message/delivery-status\n\nReporting-MTA: dns; example.com',
      `\nFinal-Recipient: rfc822; reader@example.com\nAction: ${action}\nStatus: ${status}\n\n--b--`,
    ].join('\n');
  const sendBack = (to, raw) =>
    createTransport({ host: '127.0.0.1', port: bouncePort }).sendMail({ envelope: { from: false, to }, raw });

  test('a refused mailbox turns the channel off until the reader turns it on again', async () => {
    await save(user, { kind: 'tomorrow', localTime: '20:00', channels: ['push', 'email'] });
    smtp.refuse(() => ({ code: 550, message: '5.1.1 No such user' }));
    await tickAt(MONDAY);
    smtp.refuse(() => undefined);
    await tickAt(TUESDAY);
    expect([await isFlagged(), mails()]).toEqual([true, []]);
    expect(await schedulesOf(user)).toMatchObject([{ enabled: false }, { channels: ['push'] }]);

    await app.request('DELETE', '/account/bounce', { token: user.token });
    await tickAt(WEDNESDAY);
    expect([await isFlagged(), mails().length]).toEqual([false, 1]);
    expect(await schedulesOf(user)).toMatchObject([{ channels: ['email'] }, { channels: ['push', 'email'] }]);
  });

  test('a report that comes back later counts only at our signed address, and only for a bad address', async () => {
    await tickAt(MONDAY);
    const returnPath = mails()[0].envelope.from;
    expect(returnPath).toMatch(/^[^@]{1,64}@example\.com$/);
    const forged = returnPath.replace(/\w{20}@/, `${'0'.repeat(20)}@`);
    await expect(sendBack(forged, report('failed', '5.1.1'))).rejects.toMatchObject({ responseCode: 550 });
    await sendBack(returnPath, 'Subject: On holiday\n\nAction: failed\nStatus: 5.1.1');
    expect(await isFlagged()).toBe(false);

    await sendBack(returnPath.toUpperCase(), report('failed', '5.1.1'));
    await save(user, { channels: ['email'] });
    await tickAt(TUESDAY);
    expect([await isFlagged(), mails().length]).toEqual([true, 1]);
  });

  test.each([
    ['FAILED', '5.1.2 (no such domain)', true],
    ['failed', '5.2.1', true],
    ['failed', '5.0.0\nDiagnostic-Code: smtp; 550-5.1.1 No such account', true],
    ['failed', '5.0.0\nDiagnostic-Code: smtp; 550 5.7.1 Refused by policy', false],
    ['failed', '5.0.0', false],
    ['delayed', '4.1.1', false],
    ['failed', '5.2.2', false],
    ['failed', '5.7.1', false],
    ['delivered', '2.0.0', false],
  ])('a report of %s, %s means a bad address: %s', async (action, status, isBad) => {
    for (const lineEnd of ['\n', '\r\n'])
      expect(await reportsBadAddress(Buffer.from(report(action, status).replaceAll('\n', lineEnd)))).toBe(isBad);
  });

  test('no damage to the report of a delay makes it a bounce, or an error', () => {
    const delay = Buffer.from(report('delayed', '4.4.1'));
    return fc.assert(
      fc.asyncProperty(fc.nat(delay.length), fc.nat(40), fc.uint8Array(), async (start, length, noise) => {
        const damaged = Buffer.concat([delay.subarray(0, start), noise, delay.subarray(start + length)]);
        expect(await reportsBadAddress(damaged)).toBe(false);
      }),
    );
  });
});
