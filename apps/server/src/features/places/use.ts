import { PLACE_LANGS, type PlaceLang } from './types';

const afterLanguages = (bit: number) => 1 << (PLACE_LANGS.length + bit);

/** How a name is used: a bit for each language that shows the place under it, and these. */
export const Use = {
  everyLanguage: afterLanguages(0) - 1,
  /** Current in one of the languages, though not shown: "Santa Fe de Bogotá". */
  second: afterLanguages(0),
  /** The later words of a name: "vegas". */
  part: afterLanguages(1),
  /** Means an area only beside a town: "tx". */
  code: afterLanguages(2),
  /** An untagged or former spelling. */
  alias: afterLanguages(3),
  /** That of an unlisted town close by. */
  neighbour: afterLanguages(4),
} as const;
export const PROPER_NAME = Use.everyLanguage | Use.second;

export const bitOf = (lang: PlaceLang) => 1 << PLACE_LANGS.indexOf(lang);
