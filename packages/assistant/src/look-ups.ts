import type { AirReport, ForecastSnapshot, Lang, Nowcast, Place, WarningReport } from '@weather/core';
import { fold } from '@weather/core/fold';

/** One thing that a name can mean. A region or a country has the id of its main city. */
export interface PlaceMatch {
  id: string;
  kind: 'town' | 'region' | 'country';
  population: number;
  /** The name is only a rare or former spelling. */
  alias: boolean;
  /** The name is that of an unlisted town close to this one. */
  standsIn?: boolean;
  countryCode?: string;
  /** It lies where the question's language is spoken. */
  isAtHome?: boolean;
}

/** Names come folded. `within` is a region, a country or both. */
export interface PlaceFinder {
  named(name: string, within?: string): PlaceMatch[];
  nearlyNamed(name: string): PlaceMatch[];
  byId(id: string, lang: Lang): Place | undefined;
}

/** Gives `undefined` when the report cannot be had. `isAsked` says that it is the answer, and so worth a wait. */
export type LookUp<Report, Asker> = (
  place: Place,
  need: { asker: Asker; isAsked: boolean },
) => Report | undefined | Promise<Report | undefined>;

export interface WeatherLookUps<Asker> {
  weatherAt: LookUp<ForecastSnapshot, Asker>;
  warningsAt: LookUp<WarningReport, Asker>;
  airAt: LookUp<AirReport, Asker>;
  nowcastAt: LookUp<Nowcast, Asker>;
}

/** Someone who saved a place means it, however small it is. */
const AS_GOOD_AS_A_CITY = 1_000_000;

/** Finds places among the few that a phone has saved. */
export function placesAmong(places: readonly Place[]): PlaceFinder {
  const liesWithin = ({ region, country }: Place, area?: string) =>
    !area || [region ?? '', country].map(fold).includes(area);
  return {
    named: (name, within) =>
      places
        .filter((place) => fold(place.name) === name && liesWithin(place, within))
        .map(({ id }) => ({ id, kind: 'town', population: AS_GOOD_AS_A_CITY, alias: false })),
    nearlyNamed: () => [],
    byId: (id) => places.find((place) => place.id === id),
  };
}
