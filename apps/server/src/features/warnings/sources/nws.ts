import { type Credit, MINUTE, orNull, positionKey, timestamp, type Warning } from '@weather/core';
import * as v from 'valibot';
import { ProviderRefusal } from '../../../platform/providers/errors';
import { type ProviderFetch, readJson } from '../../../platform/providers/fetch';
import type { WarningSource } from '../source';
import { link, readableOnes, severity, text } from './fields';
import { kindOfName } from './kinds';

const COUNTRIES = new Set(['US', 'PR', 'VI', 'GU', 'AS', 'MP']);
const OUT_OF_BOUNDS = 400;
/** The action in a VTEC line: cancelled, or upgraded to another warning. */
const CALLED_OFF = /^\/\w\.(CAN|UPG)\./;

const CREDIT: Credit = {
  name: 'US National Weather Service',
  url: 'https://www.weather.gov/',
  licence: null,
  licenceUrl: null,
};

const AlertSchema = v.object({
  id: v.string(),
  status: v.string(),
  messageType: v.string(),
  severity,
  event: v.string(),
  headline: text,
  description: text,
  instruction: text,
  areaDesc: text,
  senderName: text,
  web: link,
  sent: timestamp,
  effective: timestamp,
  onset: orNull(timestamp),
  ends: orNull(timestamp),
  expires: timestamp,
  parameters: v.nullish(v.object({ VTEC: v.optional(v.array(v.string())) })),
});
type Alert = v.InferOutput<typeof AlertSchema>;

const ReplySchema = v.object({ features: readableOnes(v.object({ properties: AlertSchema })) });

function isInForce({ status, messageType, parameters }: Alert) {
  const lastAction = parameters?.VTEC?.at(-1) ?? '';
  return status === 'Actual' && messageType !== 'Cancel' && !CALLED_OFF.test(lastAction);
}

const toWarning = (alert: Alert): Warning => ({
  id: alert.id,
  kind: kindOfName(alert.event),
  severity: alert.severity,
  lang: 'en',
  event: alert.event,
  headline: alert.headline,
  description: alert.description,
  instruction: alert.instruction,
  area: alert.areaDesc,
  issuedAt: alert.sent,
  startsAt: alert.onset ?? alert.effective,
  endsAt: alert.ends,
  expiresAt: alert.expires,
  issuer: alert.senderName ?? CREDIT.name,
  url: alert.web,
  credit: CREDIT,
});

export const nwsSource = (origin: string, get: ProviderFetch): WarningSource => ({
  // Its limit is not published, so this one is ours.
  terms: { name: 'nws', concurrency: 8, quota: { name: 'nws', limits: [{ calls: 10, windowMs: 1000 }] } },
  freshForMs: 3 * MINUTE,
  feedAt: (point) => (COUNTRIES.has(point.countryCode) ? positionKey(point) : undefined),
  async fetch(position) {
    try {
      const reply = await get(`${origin}/alerts/active?point=${position}`, {
        headers: { accept: 'application/geo+json' },
      });
      const { items, complete } = readJson(ReplySchema, reply).features;
      return {
        complete,
        warnings: items
          .map((feature) => feature.properties)
          .filter(isInForce)
          .map(toWarning),
      };
    } catch (error) {
      if (error instanceof ProviderRefusal && error.status === OUT_OF_BOUNDS) return { complete: false, warnings: [] };
      throw error;
    }
  },
});
