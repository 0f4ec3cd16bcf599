import { type Credit, DAY, orNull, timestamp, type Warning, type WarningText, warningEnd } from '@weather/core';
import * as v from 'valibot';
import { CC_BY } from '../../../forecast';
import { link, readableOnes, severity, severityOfColour, text } from '../fields';
import { kindOfAwarenessType } from '../kinds';

const CREDIT: Credit = { name: 'EUMETNET – MeteoAlarm', url: 'https://www.meteoalarm.org/', ...CC_BY };
/** Its terms require these very words. */
const NOTICE =
  'Time delays between this website and the www.meteoalarm.org website are possible. For the most up-to-date ' +
  'awareness information as published by the participating National Meteorological and Hydrological Services, ' +
  'please refer to www.meteoalarm.org.';

const list = <Item extends v.GenericSchema>(item: Item) => v.nullish(v.array(item), () => []);
const namedValues = list(v.object({ valueName: v.string(), value: v.string() }));

const AreaSchema = v.object({ areaDesc: text, geocode: namedValues, polygon: list(v.string()) });
export type CapArea = v.InferOutput<typeof AreaSchema>;

const InfoSchema = v.object({
  language: v.nullish(v.string(), 'en'),
  event: v.string(),
  headline: text,
  description: text,
  instruction: text,
  severity,
  responseType: list(v.string()),
  effective: orNull(timestamp),
  onset: orNull(timestamp),
  expires: orNull(timestamp),
  senderName: text,
  web: link,
  parameter: namedValues,
  area: list(AreaSchema),
});
type Info = v.InferOutput<typeof InfoSchema>;

const AlertSchema = v.object({
  identifier: v.string(),
  status: v.string(),
  msgType: v.string(),
  sent: timestamp,
  /** Earlier messages, each as `sender,identifier,sent`. */
  references: text,
  info: list(InfoSchema),
});
type Alert = v.InferOutput<typeof AlertSchema>;

export const FeedSchema = v.object({ warnings: readableOnes(v.object({ alert: AlertSchema })) });

export type CapWarning = Warning & { areas: CapArea[] };

const parameterOf = (info: Info, name: string) => info.parameter.find(({ valueName }) => valueName === name)?.value;

const isAllClear = (info: Info) =>
  info.responseType.includes('AllClear') || /green/i.test(parameterOf(info, 'awareness_level') ?? '');

const textOf = ({ language, event, headline, description, instruction }: Info): WarningText => ({
  lang: language,
  event,
  headline,
  description,
  instruction,
});

const toWarning = (alert: Alert, info: Info): Omit<CapWarning, 'id'> => ({
  kind: kindOfAwarenessType(parameterOf(info, 'awareness_type'), info.event),
  severity: severityOfColour(parameterOf(info, 'awareness_level')) ?? info.severity,
  ...textOf(info),
  area: null,
  areas: info.area,
  issuedAt: alert.sent,
  startsAt: info.onset ?? info.effective ?? alert.sent,
  endsAt: info.expires,
  expiresAt: info.expires ?? new Date(Date.parse(alert.sent) + DAY).toISOString(),
  issuer: info.senderName ?? CREDIT.name,
  url: info.web,
  credit: CREDIT,
  notice: NOTICE,
});

/** A message has one block for each event in each language. English leads where there is any. */
function warningsOf(alert: Alert): CapWarning[] {
  const languages = [...new Set(alert.info.map((info) => info.language))];
  const leading = languages.find((language) => language.startsWith('en')) ?? languages[0];
  const blocksIn = (language?: string) => alert.info.filter((info) => info.language === language);
  const events = blocksIn(leading);
  const parallel = languages
    .filter((language) => language !== leading)
    .map(blocksIn)
    .filter((blocks) => blocks.length === events.length);

  return events.flatMap((info, index) => {
    if (isAllClear(info)) return [];
    const translations = parallel.flatMap((blocks) => blocks[index] ?? []).map(textOf);
    return { id: `${alert.identifier}/${index}`, ...toWarning(alert, info), translations };
  });
}

/** The feed also holds what has ended, what a later message replaced, and green "no warning" entries. */
export function warningsInForce(messages: Alert[], now: number): CapWarning[] {
  const actual = messages.filter((alert) => alert.status === 'Actual');
  const replaced = new Set(
    actual.flatMap(({ identifier, references }) => references?.split(',').filter((part) => part !== identifier) ?? []),
  );
  return actual
    .filter((alert) => alert.msgType !== 'Cancel' && !replaced.has(alert.identifier))
    .flatMap(warningsOf)
    .filter((warning) => warningEnd(warning) > now);
}
