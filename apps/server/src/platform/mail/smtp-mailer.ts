import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { createTransport } from 'nodemailer';
import type { Log } from '../log';
import type { Mail, Mailer, MailOutcome } from './mailer';
import { isBadAddress, isFinal, type SmtpFailure } from './refusals';

interface MailSettings {
  SMTP_URL?: string;
  MAIL_FROM?: string;
  PUBLIC_URL: string;
}

const RETRY_AFTER_MS = 500;
const CONNECT_DEADLINE_MS = 7000;
const REPLY_DEADLINE_MS = 20_000;
const MOST_CONNECTIONS = { urgent: 4, ordinary: 12 };
/** The pools' own queues have no bound, and would grow for as long as the relay hangs. */
const MOST_WAITING = 1000;

/** Mail servers come with a self-signed certificate, and nobody can stand between us and one on this machine. */
const isLoopback = (url: string) => /^(localhost|127(\.\d+){3}|\[::1\])$/i.test(new URL(url).hostname);

const openPool = (url: string, maxConnections: number) =>
  createTransport({
    url,
    ...(isLoopback(url) && { tls: { rejectUnauthorized: false } }),
    pool: true,
    maxConnections,
    // Retrying is ours, so that it happens once.
    maxRequeues: 0,
    connectionTimeout: CONNECT_DEADLINE_MS,
    greetingTimeout: CONNECT_DEADLINE_MS,
    socketTimeout: REPLY_DEADLINE_MS,
  });

/** `undefined` while `SMTP_URL` is unset. */
export function createSmtpMailer({ SMTP_URL, MAIL_FROM, PUBLIC_URL }: MailSettings, log: Log): Mailer | undefined {
  if (!SMTP_URL) {
    log.info('Email is off: SMTP_URL is not set');
    return undefined;
  }
  const { hostname } = new URL(PUBLIC_URL);
  const from = MAIL_FROM ?? `Weather <weather@${hostname}>`;
  const urgentPool = openPool(SMTP_URL, MOST_CONNECTIONS.urgent);
  const ordinaryPool = openPool(SMTP_URL, MOST_CONNECTIONS.ordinary);

  async function attempt({ to, envelopeFrom, urgent, headers, ...content }: Mail): Promise<SmtpFailure | undefined> {
    try {
      await (urgent ? urgentPool : ordinaryPool).sendMail({
        ...content,
        from,
        to,
        envelope: { from: envelopeFrom ?? from, to },
        headers: { 'Auto-Submitted': 'auto-generated', ...headers },
      });
      return undefined;
    } catch (err) {
      const failure = err as SmtpFailure;
      log.warn({ err, reply: failure.responseCode }, 'A mail was not sent');
      return failure;
    }
  }

  async function attemptTwice(mail: Mail): Promise<MailOutcome> {
    let failure = await attempt(mail);
    if (failure && !isFinal(failure)) {
      await pause(RETRY_AFTER_MS);
      failure = await attempt(mail);
    }
    if (!failure) return 'sent';
    if (!failure.responseCode) return 'unreachable';
    return isBadAddress(failure) ? 'bad_address' : 'failed';
  }

  let waiting = 0;
  return {
    senderAddress: /<(.+)>/.exec(from)?.[1] ?? from,
    async send({ messageId = `<${randomUUID()}@${hostname}>`, ...mail }) {
      if (waiting >= MOST_WAITING) return 'unreachable';
      waiting++;
      return attemptTwice({ ...mail, messageId }).finally(() => waiting--);
    },
    close() {
      urgentPool.close();
      ordinaryPool.close();
    },
  };
}
