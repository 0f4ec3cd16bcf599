import { SMTPServer } from 'smtp-server';
import type { Platform } from '../../../platform/platform';
import { explainListenFailure } from '../../../platform/startup';
import { bounceAddresses } from './bounce-addresses';
import { stopEmailAfterBounce } from './channel';
import { reportsBadAddress } from './delivery-report';

/** A report's status comes before the mail that it returns, so its start is enough. */
const MOST_BYTES_READ = 256 * 1024;
const MOST_CLIENTS = 50;
const CLOSE_DEADLINE_MS = 2000;

const smtpRefusal = (responseCode: number, message: string) => Object.assign(new Error(message), { responseCode });

async function startOf(stream: AsyncIterable<Buffer>): Promise<Buffer> {
  const chunks = [];
  let size = 0;
  for await (const chunk of stream) {
    if (size < MOST_BYTES_READ) chunks.push(chunk);
    size += chunk.length;
  }
  return Buffer.concat(chunks);
}

/** An SMTP server for bounces that come back later. It takes mail for our own signed addresses alone. */
export function listenForBounces({ api, db, now, log, appSecret }: Platform, host: string, port: number) {
  const { userIdIn } = bounceAddresses(appSecret);

  async function receive(stream: AsyncIterable<Buffer>, addresses: string[]) {
    if (!(await reportsBadAddress(await startOf(stream)))) return;
    for (const userId of new Set(addresses.map(userIdIn))) {
      if (userId) await stopEmailAfterBounce(db, userId, now());
    }
  }

  const listener = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    maxClients: MOST_CLIENTS,
    closeTimeout: CLOSE_DEADLINE_MS,
    onRcptTo: ({ address }, _session, done) => done(userIdIn(address) ? null : smtpRefusal(550, 'No such mailbox')),
    onData(stream, { envelope }, done) {
      const addresses = envelope.rcptTo.map(({ address }) => address);
      receive(stream, addresses).then(
        () => done(),
        (err) => {
          log.error({ err }, 'A bounce could not be recorded');
          done(smtpRefusal(451, 'Try again later'));
        },
      );
    },
  });

  api.server.addHook('onReady', async () => {
    const listening = new Promise<void>((resolve, reject) =>
      listener.once('error', reject).listen(port, host, resolve),
    );
    await listening.catch((error) => {
      throw explainListenFailure(error, port, 'BOUNCE_SMTP_PORT');
    });
    listener.on('error', (err) => log.warn({ err }, 'A connection to the bounce listener failed'));
  });
  api.server.addHook('onClose', (_server, done) => listener.close(done));
}
