import type { ScheduleKind } from '@weather/core';
import type { MailOutcome } from '../../platform/mail/mailer';
import type { Platform } from '../../platform/platform';
import { dropDeadTokens, type PushOutcome } from '../push';
import { stopEmailAfterBounce } from './email/channel';
import { createMailComposer } from './email/compose';
import type { SummaryNeeds } from './needs';
import type { Carrier } from './tables';
import type { Summary } from './writer';

export interface Recipient {
  carrier: Carrier;
  /** A push token or a mail address. */
  address: string;
  sandbox: boolean;
  userId: string | null;
}

interface Occasion {
  kind: ScheduleKind;
  /** Names the day's delivery, so that a repeat of it is known for one. "Send one now" has none. */
  deliveryId?: string;
}

export type SendOutcome = PushOutcome | { status: 'bounced' } | { status: 'relay_down' };

const MAIL_OUTCOMES: Record<MailOutcome, SendOutcome> = {
  sent: { status: 'sent' },
  bad_address: { status: 'bounced' },
  unreachable: { status: 'relay_down' },
  // The mailer has had its one retry.
  failed: { status: 'fault', reason: 'refused by the relay' },
};

/** Takes a written summary to one recipient, and acts on what the carriers say of their addresses. */
export function createCourier(platform: Platform, needs: SummaryNeeds) {
  const { db, now, log } = platform;
  const { pushSender, mailer } = needs;
  const composeMail = createMailComposer(platform, needs);

  async function send(summary: Summary, recipient: Recipient, { kind, deliveryId }: Occasion): Promise<SendOutcome> {
    const { carrier, address, sandbox, userId } = recipient;
    if (carrier === 'email') {
      if (!mailer || !userId) return { status: 'fault', reason: 'not set up' };
      return MAIL_OUTCOMES[await mailer.send(composeMail(summary, { to: address, userId, deliveryId }))];
    }
    const { title, body, placeId, date, lang } = summary;
    // By place and day, so that this morning's summary replaces last night's.
    const collapseId = `${placeId}-${deliveryId ? date : 'now'}`;
    return pushSender.send(
      { platform: carrier, token: address, sandbox },
      { notification: { title, body }, data: { placeId, kind, date }, lang, collapseId },
    );
  }

  async function followUp(results: { recipient: Recipient; outcome: SendOutcome }[]) {
    const deadTokens = [];
    const failures = new Map<string, number>();
    for (const { recipient, outcome } of results) {
      if (outcome.status === 'dead_token') deadTokens.push({ token: recipient.address, since: outcome.since ?? now() });
      if (outcome.status === 'bounced' && recipient.userId) await stopEmailAfterBounce(db, recipient.userId, now());
      if ('reason' in outcome) {
        const failure = `${recipient.carrier} ${outcome.status}: ${outcome.reason}`;
        failures.set(failure, (failures.get(failure) ?? 0) + 1);
      }
    }
    await dropDeadTokens(db, deadTokens);
    if (failures.size > 0) log.error({ failures: Object.fromEntries(failures) }, 'Summaries were not sent');
  }

  return { send, followUp };
}
export type Courier = ReturnType<typeof createCourier>;
