import {
  type Day,
  endOf,
  type Formatter,
  familyOf,
  type Hour,
  hoursIn,
  type LocalDate,
  mainWetSpell,
  placeTime,
  summarise,
  wetSpells,
} from '@weather/core';
import type { ForecastPhrases } from '@weather/languages/en/interface/forecast';
import { useMemo } from 'react';
import { useFormatter, usePhrases } from '../../state/language';
import { dotted } from '../../ui/dotted';

/** Stands where the source has no figure. */
export const GAP = '–';

const HOURS_IN_A_DAY = 24;

type Figure = number | null;
type Rain = Pick<Day, 'precipProbMax' | 'precipMm'>;
type Wind = Pick<Day, 'beaufort' | 'windDirDeg'>;
type Weather = Rain & Wind & Pick<Day, 'weatherCode' | 'isDay' | 'maxC' | 'minC'>;

export const known = (figure: Figure, write: (figure: number) => string) =>
  figure === null ? undefined : write(figure);

/** How Main puts figures into words, for the eye and for screen readers. What is unknown is left unsaid. */
function createWording(format: Formatter, phrases: ForecastPhrases) {
  const listed = (...parts: (string | undefined)[]) => parts.filter(Boolean).join(phrases.comma);

  const named = (name: string, figure: Figure, write: (figure: number) => string) =>
    known(figure, (value) => `${name} ${write(value)}`);

  const describeWind = ({ beaufort, windDirDeg }: Wind) =>
    listed(named(phrases.force, beaufort, format.number), beaufort ? known(windDirDeg, format.windFrom) : undefined);

  const describeRain = ({ precipProbMax, precipMm }: Rain) =>
    named(phrases.chance, precipProbMax, format.percent) ?? named(phrases.precipitation, precipMm, format.rain);

  function describeTemperature({ maxC, minC }: Weather) {
    if (maxC === minC) return known(maxC, format.temperature);
    return listed(named(phrases.high, maxC, format.temperature), named(phrases.low, minC, format.temperature));
  }

  const endTime = (row: Hour) => format.time(placeTime([row], endOf(row)));

  function span(rows: readonly Hour[]) {
    if (hoursIn(rows) >= HOURS_IN_A_DAY) return phrases.allDay;
    const first = rows[0];
    const last = rows.at(-1);
    return first && last ? `${format.time(first.time)}–${endTime(last)}` : '';
  }

  /** "Rain 13:00–17:00 · 6 mm" */
  function rainIn(rows: readonly Hour[]): string | undefined {
    const spell = mainWetSpell(rows);
    if (!spell) return undefined;

    const { precipMm, snowCm } = summarise(rows);
    const isSnow = familyOf(summarise(spell).weatherCode) === 'snow';
    const { name } = isSnow ? phrases.snow : phrases.rain;
    const when = wetSpells(rows).length > 1 ? phrases.mainly(name, span(spell)) : `${name} ${span(spell)}`;
    if (isSnow && snowCm) return dotted(when, format.snow(snowCm));
    return precipMm ? dotted(when, format.rain(precipMm)) : when;
  }

  return {
    format,
    phrases,
    listed,
    named,
    describeWind,
    endTime,
    span,
    rainIn,
    temperature: (celsius: Figure) => known(celsius, format.temperature) ?? GAP,
    describe: (weather: Weather) =>
      listed(
        format.condition(weather.weatherCode, weather.isDay),
        describeTemperature(weather),
        describeRain(weather),
        describeWind(weather),
      ),
    dayName({ date, partial }: { date: LocalDate; partial?: boolean }, today: LocalDate) {
      if (date !== today) return format.weekday(date);
      return partial ? phrases.restOfToday : format.terms.today;
    },
  };
}

export type Wording = ReturnType<typeof createWording>;

export function useWording(): Wording {
  const format = useFormatter();
  const { forecast } = usePhrases();
  return useMemo(() => createWording(format, forecast), [format, forecast]);
}
