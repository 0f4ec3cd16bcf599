import type { DailySummary } from '@weather/assistant';
import {
  type Credit,
  completeMeasures,
  type Lang,
  type LocalDate,
  type Measures,
  MINUTE,
  type Place,
} from '@weather/core';
import { LRUCache } from 'lru-cache';
import type { Platform } from '../../platform/platform';
import { type Asker, EXTRAS_WAIT_MS, SUMMARIES } from '../../platform/providers/asker';
import { within } from '../../platform/within';
import type { SummaryNeeds } from './needs';
import type { ScheduleRow } from './tables';

/** Everything that a summary's text depends on, besides the weather. */
export interface Subject {
  placeId: string;
  date: LocalDate;
  lang: Lang;
  measures: Measures;
}
export type Summary = DailySummary & Subject & { credit: Credit | null };

const FORECAST_WAIT_MS = 15_000;
const MOST_REMEMBERED = { places: 100, texts: 2000 };

export function subjectOf(
  row: Pick<ScheduleRow, 'place_id' | 'lang' | 'units' | 'wind_unit' | 'clock'>,
  date: LocalDate,
): Subject {
  const measures = completeMeasures({
    units: row.units,
    windUnit: row.wind_unit ?? undefined,
    clock: row.clock ?? undefined,
  });
  return { placeId: row.place_id, date, lang: row.lang, measures };
}

/** The extras are asked for first and waited for last, so that a queue at the database does not lose a warning. */
async function weatherAt(needs: SummaryNeeds, place: Place, asker: Asker) {
  const askedWarnings = within(FORECAST_WAIT_MS, needs.warnings.at(place, asker));
  const askedAir = within(FORECAST_WAIT_MS, needs.air.at(place, asker));
  const forecast = await within(FORECAST_WAIT_MS, needs.forecasts.at(place, asker));
  if (!forecast) return undefined;
  const [warnings, air] = await Promise.all([within(EXTRAS_WAIT_MS, askedWarnings), within(EXTRAS_WAIT_MS, askedAir)]);
  return { forecast, warnings: warnings ?? needs.warnings.lastKnown(place), air: air ?? needs.air.lastKnown(place) };
}
type WeatherLookUp = ReturnType<typeof weatherAt>;

/** Both ways of writing give `undefined` when no forecast covers the day, and never reject. */
export function createWriter({ now, log }: Platform, needs: SummaryNeeds) {
  function oncePerMinute<Value extends object>(most: number) {
    const made = new LRUCache<string, Value, () => Value>({
      max: most,
      memoMethod: (_key, _stale, { context: make }) => make(),
    });
    return (key: string, make: () => Value) => made.memo(`${Math.floor(now() / MINUTE)} ${key}`, { context: make });
  }
  const weatherOnce = oncePerMinute<WeatherLookUp>(MOST_REMEMBERED.places);
  const textOnce = oncePerMinute<Promise<Summary | undefined>>(MOST_REMEMBERED.texts);

  async function write(subject: Subject, lookUp: (place: Place) => WeatherLookUp): Promise<Summary | undefined> {
    const { placeId, ...request } = subject;
    const place = needs.places.byId(placeId, subject.lang);
    const weather = place && (await lookUp(place));
    if (!weather) return undefined;
    try {
      const text = needs.assistant.summary({ ...request, ...weather, place }, now());
      return text && { ...text, ...subject, credit: weather.forecast.credit };
    } catch (err) {
      log.error({ err }, 'A summary could not be written');
      return undefined;
    }
  }

  return {
    /** A cache miss counts against the caller's network. */
    writeFor: (network: string, subject: Subject) => write(subject, (place) => weatherAt(needs, place, network)),
    /** For the scheduler: readers of one place share its look-ups, and those who read alike share the text. */
    writeShared(subject: Subject) {
      const { placeId, date, lang, measures } = subject;
      return textOnce(`${placeId} ${date} ${lang} ${measures.units} ${measures.windUnit} ${measures.clock}`, () =>
        write(subject, (place) => weatherOnce(placeId, () => weatherAt(needs, place, SUMMARIES))),
      );
    },
  };
}
export type Writer = ReturnType<typeof createWriter>;
