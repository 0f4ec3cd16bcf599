import type { Mail, Mailer } from '../src/platform/mail/mailer';

/** Keeps what it is given in `sent`. */
export function createFakeMailer(): Mailer & { sent: Mail[] } {
  const sent: Mail[] = [];
  return {
    sent,
    senderAddress: 'weather@localhost',
    async send(mail) {
      sent.push(mail);
      return 'sent';
    },
    close() {},
  };
}
