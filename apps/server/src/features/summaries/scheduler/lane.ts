import PQueue from 'p-queue';
import type { Counter } from 'prom-client';
import type { Platform } from '../../../platform/platform';
import { createTurnstile } from '../../../platform/turnstile';
import type { Courier, Recipient, SendOutcome } from '../courier';
import { CATCH_UP_MS, describedDate } from '../schedules/turns';
import type { Carrier } from '../tables';
import { subjectOf, type Writer } from '../writer';
import { type Delivery, leaseDeliveries, settleDeliveries } from './ledger';
import { createRecorder } from './recorder';
import { type Skip, settlementOf } from './retries';

interface LaneParts {
  writer: Writer;
  courier: Courier;
  attempts: Counter<'carrier' | 'outcome'>;
}

type Result = { delivery: Delivery } & ({ outcome: Skip } | { outcome: SendOutcome; recipient: Recipient });

const PUSH_PACE = { batchSize: 1000, batchesAtOnce: 2, sendsAtOnce: 200 };
const EMAIL_PACE = { batchSize: 200, batchesAtOnce: 1, sendsAtOnce: 12 };
const SENDS_PER_TURN = 8;
/** A send that began any later might outlast its lease, so it is handed back. */
const START_WITHIN_MS = 20_000;

/** This server's share of one carrier's deliveries. */
export function createLane({ db, now, log }: Platform, { writer, courier, attempts }: LaneParts, carrier: Carrier) {
  const { batchSize, batchesAtOnce, sendsAtOnce } = carrier === 'email' ? EMAIL_PACE : PUSH_PACE;
  const sends = new PQueue({ concurrency: sendsAtOnce });
  const passTurnstile = createTurnstile(SENDS_PER_TURN);
  let batchesInHand = 0;

  async function attempt(delivery: Delivery, mayStart: () => boolean): Promise<Result> {
    const { address, sandbox, user_id: userId, kind, schedule_id, local_date } = delivery;
    const skip = (status: Skip['status']): Result => ({ delivery, outcome: { status } });
    if (address === null) return skip('unwanted');
    if (now() - delivery.due_at > CATCH_UP_MS) return skip('too_late');
    const summary = await writer.writeShared(subjectOf(delivery, describedDate(kind, local_date)));
    if (!summary) return skip('no_forecast');

    return sends.add(async () => {
      await passTurnstile();
      if (!mayStart()) return skip('handed_back');
      const recipient = { carrier, address, sandbox, userId };
      const outcome = await courier.send(summary, recipient, { kind, deliveryId: `${schedule_id}.${local_date}` });
      return { delivery, outcome, recipient };
    });
  }

  async function record(results: Result[]) {
    await settleDeliveries(
      db,
      results.map(({ delivery, outcome }) => settlementOf(delivery, outcome, now())),
    );
    await courier.followUp(results.filter((result) => 'recipient' in result));
    for (const { outcome } of results) attempts.inc({ carrier, outcome: outcome.status });
  }

  async function sendAll(deliveries: Delivery[], stopping: AbortSignal) {
    const startBy = now() + START_WITHIN_MS;
    const mayStart = () => now() < startBy && !stopping.aborted;
    const recorder = createRecorder(record, (err) => log.error({ err, carrier }, 'Deliveries could not be recorded'));
    await Promise.all(deliveries.map((delivery) => attempt(delivery, mayStart).then(recorder.add)));
    await recorder.finished();
  }

  return {
    isBusy: () => batchesInHand >= batchesAtOnce,
    /** Sends one batch. `onMore` runs beside the sending, so that another server can take the next meanwhile. */
    async sendBatch(onMore: () => Promise<unknown>, stopping: AbortSignal) {
      batchesInHand++;
      try {
        const deliveries = await leaseDeliveries(db, carrier, batchSize, now());
        await Promise.all([deliveries.length === batchSize && onMore(), sendAll(deliveries, stopping)]);
      } finally {
        batchesInHand--;
      }
    },
  };
}
