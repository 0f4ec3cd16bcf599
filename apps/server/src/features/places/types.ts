import type { Place, Position } from '@weather/core';

/** The languages that the bundled list names places in. Its file refers to them by their order. */
export const PLACE_LANGS = [
  'en',
  'zh',
  'zh-Hant',
  'es',
  'ar',
  'fr',
  'de',
  'pt',
  'it',
  'ru',
  'ja',
  'ko',
  'hi',
  'tr',
  'id',
  'nl',
  'pl',
] as const;
export type PlaceLang = (typeof PLACE_LANGS)[number];

/** Where the weather of a position is fetched for: the town that it lies in, else the rounded position. */
export interface Point extends Position {
  /** The town that the position lies in or, if `near`, the nearest. */
  placeId: string;
  near: boolean;
  timezone: string;
  /** That town's, also far out at sea. */
  countryCode: string;
  /** Metres above the sea. Unknown outside a town. */
  elevation: number | null;
}

/** What a town and its region are called at home and in English. */
export interface AreaNames {
  town: string[];
  region: string[];
}

/** One thing that a name can mean. */
export interface NamedPlace {
  /** The town's id, or that of the main city of the region or country. */
  id: string;
  kind: 'town' | 'region' | 'country';
  /** Of the town, or of all listed towns in the region or country. */
  population: number;
  /** The name is only one of GeoNames' untagged or former spellings, which are noisy. */
  alias: boolean;
  /** The name is that of an unlisted town close to this one. */
  standsIn: boolean;
  countryCode: string;
}

export interface PlaceDirectory {
  /** For a search box: at most ten towns, the best first. */
  search(text: string, lang: PlaceLang): Place[];
  byId(id: string, lang: PlaceLang): Place | undefined;
  nearest(position: Position, lang: PlaceLang): Place;
  pointAt(position: Position): Point;
  areaNames(id: string): AreaNames | undefined;
  /** What has exactly this folded name, the likeliest first; `within` is a folded region, country or both. */
  named(name: string, within?: string): NamedPlace[];
  /** The same for names that are one typo away. */
  nearlyNamed(name: string, within?: string): NamedPlace[];
}
