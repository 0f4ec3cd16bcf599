import cors from '@fastify/cors';
import { MailDev } from 'maildev';
import type { Adapters } from '../src/adapters';
import { buildApp, type Dependencies } from '../src/app';
import { createLog, type Log } from '../src/platform/log';
import type { Mailer } from '../src/platform/mail/mailer';
import { createSmtpMailer } from '../src/platform/mail/smtp-mailer';
import { serve } from '../src/serve';
import { readSettings, type Settings } from '../src/settings';
import { createPushesByMail } from './pushes-by-mail';
import { createStandIns } from './stand-ins';

/** The dev app is served by Metro, on a port of its own. */
async function buildForDevApp(dependencies: Dependencies) {
  const app = await buildApp(dependencies);
  await app.server.register(cors, {
    origin: new RegExp(`^http://[^/]+:${new URL(dependencies.settings.PUBLIC_URL).port}$`),
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
    exposedHeaders: ['date', 'retry-after'],
  });
  return app;
}

/** Links in mail open the dev app, except the one to a page that the server draws itself. */
function linkingToServer(mailer: Mailer, { PUBLIC_URL, PORT }: Settings): Mailer {
  const relink = (text: string) =>
    text.replaceAll(`${PUBLIC_URL}/unsubscribe/`, `http://localhost:${PORT}/unsubscribe/`);
  return { ...mailer, send: (mail) => mailer.send(JSON.parse(relink(JSON.stringify(mail)))) };
}

/** The real server with a local inbox, and stand-ins for all that `realParts` does not give. */
export async function startDevServer(realParts?: (settings: Settings, log: Log) => Promise<Partial<Adapters>>) {
  const { INBOX_PORT, INBOX_SMTP_PORT } = process.env;
  const inbox = new MailDev({
    ip: '127.0.0.1',
    smtp: Number(INBOX_SMTP_PORT),
    webIp: 'localhost',
    web: Number(INBOX_PORT),
    silent: true,
  });
  await inbox.start();

  const settings = readSettings({ ...process.env, SMTP_URL: `smtp://127.0.0.1:${INBOX_SMTP_PORT}` });
  const log = createLog(settings.LOG_LEVEL);
  const mailer = linkingToServer(createSmtpMailer(settings, log) as Mailer, settings);
  const pushSender = createPushesByMail(mailer, settings.PUBLIC_URL);
  await serve(
    { settings, log, ...createStandIns(Date.now), mailer, pushSender, ...(await realParts?.(settings, log)) },
    buildForDevApp,
  );
}
