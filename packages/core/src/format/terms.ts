import type { Lang } from '../lang';
import type { AirScale, Pollen } from '../schemas/air';
import type { ClockStyle, WindUnit } from '../schemas/measures';
import type { WarningKind } from '../schemas/warnings';
import type { PollenLevel } from '../weather/air';
import type { Condition } from '../weather/conditions';
import type { Hazard } from '../weather/hazards';
import type { UvBand } from '../weather/uv';
import type { CompassPoint } from '../weather/wind';

type PluralCategory = 'zero' | 'one' | 'two' | 'few' | 'many' | 'other';

/** A phrase for each CLDR plural category that the language has. `#` stands for the number. */
export type Plural = Partial<Record<PluralCategory, string>> & { other: string };

/** Exactly `Length` phrases. */
export type Phrases<Length extends number, Built extends string[] = []> = Built['length'] extends Length
  ? Readonly<Built>
  : Phrases<Length, [...Built, string]>;

export type Unit =
  WindUnit | 'degrees' | 'celsius' | 'fahrenheit' | 'percent' | 'mm' | 'cm' | 'inch' | 'km' | 'mile' | 'metre' | 'foot';

/** A language's weather words, shared by screen, text and speech. Names stand alone, cased as labels. */
export interface Terms {
  lang: Lang;
  pluralOf(count: number): PluralCategory;
  decimalSeparator: string;
  /** With the number: `# km/h`. */
  writtenUnits: Record<Unit, string>;
  spokenUnits: Record<Unit, Plural>;
  /** Makes spoken degrees negative: "minus 4 degrees". */
  spokenBelowZero(degrees: string): string;
  /** `time` is "7" or "7:30"; `hour` runs from 0 to 23. */
  twelveHourTime(time: string, hour: number): string;
  spokenTime(hour: number, minute: number, clock: ClockStyle): string;
  today: string;
  tomorrow: string;
  /** From Monday. */
  weekdays: Phrases<7>;
  shortWeekdays: Phrases<7>;
  /** In the form that they take in a date. */
  months: Phrases<12>;
  dayAndMonth(day: number, month: string): string;
  /** `sunny` and `mainlySunny` are the daytime forms of `clear` and `mainlyClear`. */
  conditions: Record<Condition | 'sunny' | 'mainlySunny', string>;
  /** The short unit beside a force: "Bft". */
  beaufortUnit: string;
  /** Forces 0 to 12, as the language's weather service names them. */
  beaufortNames: Phrases<13>;
  /** "from the west" */
  windFrom: Record<CompassPoint, string>;
  uvBands: Record<UvBand, string>;
  airBands: Record<AirScale, Phrases<6>>;
  pollens: Record<Pollen, string>;
  pollenLevels: Record<PollenLevel, string>;
  hazards: Record<Hazard, string>;
  /** "Heat warning" */
  warningKinds: Record<WarningKind, string>;
}
