import { MINUTE, timestamp } from '@weather/core';
import * as v from 'valibot';
import { type ProviderFetch, readJson } from '../../../platform/providers/fetch';
import { MET_NORWAY_CREDIT, MET_NORWAY_TERMS } from '../../forecast';
import { OutlineSchema } from '../outlines';
import type { IssuedWarning, WarningSource } from '../source';
import { link, readableOnes, severity, severityOfColour, text } from './fields';
import { kindOfAwarenessType } from './kinds';

const COUNTRIES = new Set(['NO', 'SJ']);

const AlertSchema = v.object({
  geometry: OutlineSchema,
  when: v.object({ interval: v.tuple([timestamp, timestamp]) }),
  properties: v.object({
    id: v.string(),
    status: v.string(),
    type: text,
    geographicDomain: text,
    severity,
    awareness_level: text,
    awareness_type: text,
    event: v.string(),
    eventAwarenessName: text,
    description: text,
    consequences: text,
    instruction: text,
    area: text,
    web: link,
  }),
});
type Alert = v.InferOutput<typeof AlertSchema>;

const isInForceOnLand = ({ properties: { status, type, geographicDomain } }: Alert) =>
  status === 'Actual' && type !== 'Cancel' && geographicDomain !== 'marine';

const toWarning = ({ properties: alert, when }: Alert, index: number): IssuedWarning => ({
  id: alert.id,
  kind: kindOfAwarenessType(alert.awareness_type, alert.event),
  severity: severityOfColour(alert.awareness_level) ?? alert.severity,
  lang: 'en',
  event: alert.eventAwarenessName ?? alert.event,
  // Its title only strings the other fields together, with times in UTC.
  headline: null,
  description: [alert.description, alert.consequences].filter(Boolean).join('\n\n') || null,
  instruction: alert.instruction,
  area: alert.area,
  areas: [{ name: alert.area, outlines: [String(index)] }],
  startsAt: when.interval[0],
  endsAt: when.interval[1],
  expiresAt: when.interval[1],
  issuer: MET_NORWAY_CREDIT.name,
  url: alert.web,
  credit: MET_NORWAY_CREDIT,
});

export const metAlertsSource = (origin: string, get: ProviderFetch): WarningSource => ({
  terms: { ...MET_NORWAY_TERMS, name: 'met-norway-alerts' },
  freshForMs: 10 * MINUTE,
  feedAt: (point) => (COUNTRIES.has(point.countryCode) ? 'norway' : undefined),
  async fetch() {
    const reply = await get(`${origin}/weatherapi/metalerts/2.0/current.json?lang=en`);
    const { items, complete } = readJson(v.object({ features: readableOnes(AlertSchema) }), reply).features;
    const alerts = items.filter(isInForceOnLand);
    const outlines = Object.fromEntries(alerts.map((alert, index) => [index, alert.geometry]));
    return { complete, outlines, warnings: alerts.map(toWarning) };
  },
});
