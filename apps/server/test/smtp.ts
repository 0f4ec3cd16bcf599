import { EventEmitter, once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { createSmtpMailer } from '../src/platform/mail/smtp-mailer';

/** A real SMTP server on a free loopback port, which keeps and parses what it is sent. */
export async function startSmtp() {
  const mails = [];
  const arrivals = new EventEmitter().setMaxListeners(0);
  let refusalOf = (_address) => undefined;

  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onRcptTo({ address }, _session, done) {
      const refusal = refusalOf(address);
      done(refusal && Object.assign(new Error(refusal.message), { responseCode: refusal.code }));
    },
    async onData(stream, { envelope }, done) {
      const from = envelope.mailFrom.address;
      const to = envelope.rcptTo.map(({ address }) => address);
      const mail = await simpleParser(stream).catch(() => undefined);
      if (!mail) return done(new Error('The mail was cut short'));
      mails.push({ ...mail, envelope: { from, to } });
      arrivals.emit('mail');
      done();
    },
  });
  // Tests kill senders mid-conversation, which the server reports as an error.
  server.on('error', () => {});
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.server.address();
  const mailsTo = (address) => mails.filter((mail) => mail.envelope.to.includes(address));

  return {
    port,
    url: `smtp://127.0.0.1:${port}`,
    mails,
    mailsTo,
    /** Gives the `count`th mail to an address, once it has come. */
    async waitForMail(address, count = 1) {
      while (mailsTo(address).length < count) await once(arrivals, 'mail');
      return mailsTo(address)[count - 1];
    },
    /** `decide(address)` gives `{ code, message }` to refuse a recipient. */
    refuse(decide) {
      refusalOf = decide;
    },
    close: () => new Promise((closed) => server.close(closed)),
  };
}

/** Options for `startTestApp` that send its mail through the real mailer to `smtp`. */
export const withSmtp = (smtp, { env, adapters, ...options } = {}) => ({
  ...options,
  env: { SMTP_URL: smtp.url, ...env },
  adapters: async (context) => ({
    mailer: createSmtpMailer(context.settings, context.log),
    ...(typeof adapters === 'function' ? await adapters(context) : adapters),
  }),
});
