import { type Channel, completeMeasures, dateOf, HOUR, routes } from '@weather/core';
import type { Database } from '../../platform/database';
import type { Caller } from '../../platform/http/api';
import { HttpError, notFound } from '../../platform/http/errors';
import { createGuard } from '../../platform/limits';
import type { Platform } from '../../platform/platform';
import { timeIn } from '../../platform/zones';
import type { Courier, Recipient } from './courier';
import type { SummaryNeeds } from './needs';
import { requirePlace } from './schedules/routes';
import { schedulesOf } from './schedules/store';
import { describedDate, turnAfter } from './schedules/turns';
import { subjectOf, type Writer } from './writer';

const SENDS_AN_HOUR = 5;

/** The device that asks, and the account's mailbox. */
async function recipientsFor(db: Database, { deviceId, userId }: Caller, channels: Channel[]): Promise<Recipient[]> {
  const tokens = channels.includes('push')
    ? await db.selectFrom('push_tokens').selectAll().where('device_id', '=', deviceId).execute()
    : [];
  const mailboxes = channels.includes('email')
    ? await db
        .selectFrom('accounts')
        .select('email')
        .where('id', '=', userId)
        .where('email_bounced', '=', false)
        .execute()
    : [];
  return [
    ...tokens.map(({ platform, token, sandbox }) => ({ carrier: platform, address: token, sandbox, userId })),
    ...mailboxes.map(({ email }) => ({ carrier: 'email' as const, address: email, sandbox: false, userId })),
  ];
}

/** The preview and "Send one now". Neither touches the ledger, so the day's own summary still goes out. */
export function handleSamples({ api, db, now }: Platform, { places }: SummaryNeeds, writer: Writer, courier: Courier) {
  const admitSend = createGuard({ uses: SENDS_AN_HOUR, windowMs: HOUR, now });

  api.handle(routes.previewSummary, async ({ params: { kind }, body: draft, network }) => {
    const { id: placeId, timezone } = requirePlace(places, draft);
    const turn = turnAfter(now(), { ...draft, timezone });
    const date = describedDate(kind, turn.date);
    const summary = await writer.writeFor(network, {
      placeId,
      date,
      lang: draft.lang,
      measures: completeMeasures(draft),
    });
    return {
      nextAt: timeIn(timezone, turn.at),
      notification: summary ? { title: summary.title, body: summary.body } : null,
    };
  });

  api.handle(routes.sendSummaryNow, async ({ caller, params: { kind }, network }) => {
    const schedule = await schedulesOf(db, caller).where('kind', '=', kind).executeTakeFirst();
    if (!schedule) throw notFound('Save this schedule first.');
    const recipients = await recipientsFor(db, caller, schedule.channels);
    if (recipients.length === 0)
      throw new HttpError(409, 'no_recipient', 'There is no push token or address to send to.');
    admitSend(caller.userId ?? caller.deviceId);

    const date = describedDate(kind, dateOf(timeIn(schedule.timezone, now())));
    const summary = await writer.writeFor(network, subjectOf(schedule, date));
    if (!summary) throw new HttpError(503, 'unavailable', 'There is no forecast for that day just now.');
    const results = await Promise.all(
      recipients.map(async (recipient) => ({ recipient, outcome: await courier.send(summary, recipient, { kind }) })),
    );
    await courier.followUp(results);
    const sent = results.filter(({ outcome }) => outcome.status === 'sent');
    if (sent.length === 0) throw new HttpError(503, 'not_sent', 'The summary could not be sent.');
    return { sentBy: sent.map(({ recipient }): Channel => (recipient.carrier === 'email' ? 'email' : 'push')) };
  });
}
