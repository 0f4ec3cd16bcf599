import { type Credit, MINUTE, orNull, roundTo, timestamp, type Warning, type WarningText } from '@weather/core';
import * as v from 'valibot';
import { type ProviderFetch, readJson, withQuery } from '../../../platform/providers/fetch';
import type { Point } from '../../places';
import type { WarningSource } from '../source';
import { readableOnes, severityOfColour, text } from './fields';
import { kindOfName } from './kinds';

const BOX_DEGREES = 0.001;
const MOST_ALERTS = 100;

const CREDIT: Credit = {
  name: 'Environment and Climate Change Canada',
  url: 'https://weather.gc.ca/',
  licence: 'Data Services End-use Licence',
  licenceUrl: 'https://eccc-msc.github.io/open-data/licence/readme_en/',
};

const AlertSchema = v.object({
  id: v.string(),
  properties: v.object({
    alert_type: text,
    alert_name_en: v.string(),
    alert_name_fr: text,
    alert_text_en: text,
    alert_text_fr: text,
    risk_colour_en: text,
    status_en: text,
    feature_name_en: text,
    publication_datetime: timestamp,
    validity_datetime: orNull(timestamp),
    event_end_datetime: orNull(timestamp),
    expiration_datetime: timestamp,
  }),
});
type Alert = v.InferOutput<typeof AlertSchema>;

const ReplySchema = v.object({ features: readableOnes(AlertSchema) });

const boxAround = ({ lat, lon }: Point) =>
  [lon - BOX_DEGREES, lat - BOX_DEGREES, lon + BOX_DEGREES, lat + BOX_DEGREES].map((edge) => roundTo(edge, 4)).join();

const isInForce = ({ properties }: Alert) => !/ended|cancel/i.test(properties.status_en ?? '');

const textIn = (lang: string, name: string, description: string | null): WarningText => ({
  lang,
  event: name.charAt(0).toUpperCase() + name.slice(1),
  headline: null,
  description,
  instruction: null,
});

function toWarning({ id, properties: alert }: Alert, now: number): Warning {
  const end = alert.event_end_datetime;
  return {
    id,
    kind: kindOfName(alert.alert_name_en),
    severity: severityOfColour(alert.risk_colour_en) ?? (alert.alert_type === 'warning' ? 'moderate' : 'minor'),
    ...textIn('en', alert.alert_name_en, alert.alert_text_en),
    translations: alert.alert_name_fr ? [textIn('fr', alert.alert_name_fr, alert.alert_text_fr)] : [],
    area: alert.feature_name_en,
    issuedAt: alert.publication_datetime,
    startsAt: alert.validity_datetime ?? alert.publication_datetime,
    // The end is an estimate. An alert that outlives it stands until it is ended or expires.
    endsAt: end && Date.parse(end) > now ? end : null,
    expiresAt: alert.expiration_datetime,
    issuer: CREDIT.name,
    url: CREDIT.url,
    credit: CREDIT,
  };
}

export const environmentCanadaSource = (origin: string, get: ProviderFetch): WarningSource => ({
  terms: {
    name: 'environment-canada',
    concurrency: 8,
    quota: { name: 'environment-canada', limits: [{ calls: 300, windowMs: MINUTE }] },
  },
  freshForMs: 3 * MINUTE,
  feedAt: (point) => (point.countryCode === 'CA' ? boxAround(point) : undefined),
  async fetch(bbox, { now }) {
    const query = { f: 'json', bbox, skipGeometry: 'true', limit: MOST_ALERTS };
    const reply = await get(withQuery(`${origin}/collections/weather-alerts/items`, query));
    const { items, complete } = readJson(ReplySchema, reply).features;
    return { complete, warnings: items.filter(isInForce).map((alert) => toWarning(alert, now)) };
  },
});
