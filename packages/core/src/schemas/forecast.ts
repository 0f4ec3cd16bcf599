import * as v from 'valibot';
import { between, localDate, orNull, shortText, tableRow, timestamp, webAddress } from './fields';

export const FORECAST_DAYS = 7;

const celsius = orNull(between(-150, 150));
const percent = orNull(between(0, 100));
const kmh = orNull(between(0, 1000));
const amount = orNull(between(0, 10_000));
const degrees = orNull(between(0, 360));
const uvIndex = orNull(between(0, 50));
const beaufort = orNull(between(0, 12));
/** WMO code 4677, as Open-Meteo uses it, with 68, 69, 83 and 84 for sleet. */
const weatherCode = orNull(between(0, 999));

/** Who supplied the data, to be shown beside it. */
export const CreditSchema = v.object({
  name: shortText(200),
  url: orNull(webAddress),
  licence: orNull(shortText(200)),
  licenceUrl: orNull(webAddress),
});
export type Credit = v.InferOutput<typeof CreditSchema>;

const conditions = {
  tempC: celsius,
  feelsLikeC: celsius,
  weatherCode,
  isDay: v.optional(v.boolean(), true),
  humidity: percent,
  windKmh: kmh,
  gustKmh: kmh,
  /** Where the wind comes from. */
  windDirDeg: degrees,
  uvIndex,
  cloudCover: percent,
};

export const CurrentSchema = v.object({ ...conditions, beaufort });
export type Current = v.InferOutput<typeof CurrentSchema>;

export const HourSchema = tableRow({
  time: timestamp,
  /** How many hours the row covers from `time`. Its rain, snow, gusts and symbol are those of that span. */
  hours: v.optional(between(1, 12), 1),
  ...conditions,
  precipProb: percent,
  precipMm: amount,
  snowCm: amount,
  /** The extremes of a row longer than an hour. */
  maxC: v.optional(between(-150, 150)),
  minC: v.optional(between(-150, 150)),
});
export type Hour = v.InferOutput<typeof HourSchema>;

const SunSchema = v.object({
  sunrise: orNull(timestamp),
  sunset: orNull(timestamp),
  /** Set when the sun stays up, or down, all day. */
  polar: orNull(v.picklist(['day', 'night'])),
});
export type Sun = v.InferOutput<typeof SunSchema>;

const DaySchema = tableRow({
  date: localDate,
  maxC: celsius,
  minC: celsius,
  weatherCode,
  /** False when the symbol stands for night hours alone. */
  isDay: v.optional(v.boolean(), true),
  precipProbMax: percent,
  precipMm: amount,
  snowCm: amount,
  windMaxKmh: kmh,
  gustMaxKmh: kmh,
  windDirDeg: degrees,
  beaufort,
  humidityMean: percent,
  uvMax: uvIndex,
  /** The day's earlier hours are unknown, so its high and low are those of the rest of it. */
  partial: v.optional(v.boolean(), false),
  ...SunSchema.entries,
});
export type Day = v.InferOutput<typeof DaySchema>;

export const ForecastSnapshotSchema = v.object({
  placeId: shortText(64),
  fetchedAt: timestamp,
  timezone: v.optional(shortText(64)),
  altitudeM: orNull(between(-1000, 10_000)),
  source: orNull(shortText(64)),
  credit: orNull(CreditSchema),
  current: CurrentSchema,
  daily: v.pipe(v.array(DaySchema), v.maxLength(16, 'must hold at most 16 days')),
  hourly: v.pipe(v.array(HourSchema), v.maxLength(400, 'must hold at most 400 rows')),
});
export type ForecastSnapshot = v.InferOutput<typeof ForecastSnapshotSchema>;
