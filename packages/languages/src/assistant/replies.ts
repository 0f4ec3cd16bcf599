import type { Phrases, Plural, Weekday } from '@weather/core';
import type {
  Activity,
  Breeze,
  Courtesy,
  DayPart,
  Fall,
  Feel,
  Gear,
  KindOfDay,
  Obstacle,
  Quality,
  WeatherEvent,
} from './concepts';

/**
 * One whole sentence. Its strings come formatted, for the eye or for the ear, and its first letter is capitalised
 * afterwards. `when` is always an adverbial made by `TimePhrases`: "now", "on Friday morning". `hours` is one too:
 * "from 13:00 to 17:00". Words from `Terms` (`sky`, `name`, `band`, `kind`) come cased as labels. A verdict never
 * says yes or no, since the question may have been "can I leave my coat?".
 */
type Sentence<Values> = (values: Values) => string;

export interface TimePhrases {
  now: string;
  today: string;
  restOfToday: string;
  tomorrow: string;
  /** "on Monday", from Monday. */
  weekdays: Phrases<7>;
  weekend: string;
  /**
   * Stands in for a `when` that the sentence before has just given. With '', stray spaces and a leading comma are
   * tidied away, so every sentence must then read well without its `when`. Left out, the time is repeated.
   * A space that must stay before a colon has to be a no-break one.
   */
  sameTime?: string;
  /** `day` is one of the phrases above, and `daysAhead` is 0 for today: "this evening", "on Friday night". */
  part(values: { part: DayPart; day: string; daysAhead: number }): string;
  at(time: string): string;
  between(from: string, to: string): string;
  /** Until midnight: "from 13:00". */
  from(time: string): string;
  /** From now: "until 17:00". */
  until(time: string): string;
  /** Puts days before or after `at` or `between`: "tomorrow at 7:30". */
  dayAndHours(day: string, hours: string): string;
  /** "from Monday to Friday". `labels` are the weekdays as `Terms` has them. */
  dayRange(first: Weekday, last: Weekday, labels: Phrases<7>): string;
  inMinutes: Plural;
  nextHours: Plural;
  nextDays: Plural;
  /** Plain lengths of time: "# hours". */
  hours: Plural;
  minutes: Plural;
}

export interface Joiners {
  /** What stands between sentences, and between hours and minutes: a space or nothing. */
  space: string;
  /** Between hours and minutes, where more than `space` is needed: " y ". */
  hoursAnd?: string;
  /** Two or more: "a, b and c". */
  list(items: string[]): string;
  /** "10° to 15°". It stands wherever one temperature can. */
  range(from: string, to: string): string;
  /** A day in two words, for use as a figure inside a sentence: "sunny and 21°". */
  brief(sky: string, temperature: string): string;
  /** "grass (high)" */
  aside(text: string, remark: string): string;
  /** Leads a reply with a place, so that its name is never inflected: "Madrid: …". */
  label(name: string, text: string): string;
  /** A town with its region or country: "Valencia, Spain". */
  place(town: string, area: string): string;
}

/** `isNow` asks for the present tense. `isPeak` says that the figure is the highest of several hours. */
export interface ForecastSentences {
  /** `sky` may be an adjective ("Cloudy") or a noun ("Showers"). `breeze` and `force` come together. */
  now: Sentence<{ sky: string; temperature: string; feelsLike?: string; breeze?: Breeze; force?: string }>;
  /** "Sunny and dry on Friday, 10° to 21°, with a light breeze (force 2)." After a sentence on rain it has no `sky`. */
  conditions: Sentence<{
    when: string;
    sky?: string;
    isDry: boolean;
    temperature: string;
    breeze?: Breeze;
    force?: string;
  }>;
  /** Several days: the range of their highs, and the lowest low. */
  days: Sentence<{ when: string; highs: string; low: string }>;
  temperature: Sentence<{ when: string; isNow: boolean; feel: Feel; temperature: string; feelsLike?: string }>;
  high: Sentence<{ when: string; temperature: string }>;
  highLow: Sentence<{ when: string; high: string; low: string }>;
  low: Sentence<{ when: string; temperature: string }>;
  feelsLike: Sentence<{ when: string; isNow: boolean; feelsLike: string; temperature: string }>;
  /** Likely, or else possible. */
  fall: Sentence<{ what: Fall; isLikely: boolean; when: string; chance?: string; hours?: string; amount?: string }>;
  /** Unlikely; with no `chance`, not expected at all. */
  noFall: Sentence<{ what: Fall; when: string; chance?: string }>;
  /** `likely` and `possible` list days, as adverbials. At least one is given. */
  fallDays: Sentence<{ what: Fall; when: string; likely?: string; possible?: string }>;
  fallNow: Sentence<{ what: Fall; isFalling: boolean }>;
  amount: Sentence<{ what: Fall; when: string; amount: string }>;
  /** A short verdict on "how heavy?", before the amount. */
  rainStrength: Sentence<{ strength: 'light' | 'moderate' | 'heavy' }>;
  /** `stops` and `starts` are the spell's other end, as an adverbial. */
  starts: Sentence<{ what: Fall; isLikely: boolean; when: string; stops?: string }>;
  stops: Sentence<{ what: Fall; when: string; starts?: string }>;
  continues: Sentence<{ what: Fall; when: string }>;
  /** `mainly` is the hours that it is expected in. `heat` is a heat wave's. */
  event: Sentence<{ what: WeatherEvent; when: string; mainly?: string }>;
  noEvent: Sentence<{ what: WeatherEvent; when: string }>;
  /** `cover` is the share of cloud, and `hours` the clearest spell. */
  sky: Sentence<{ when: string; sky: string; cover?: string; hours?: string }>;
  /** About how long the sun shines. */
  sunHours: Sentence<{ when: string; length: string }>;
  /** The sky clears at `when`, or does not clear during it. */
  clears: Sentence<{ isClearing: boolean; when: string }>;
  /** It is so at `when`, or no such day falls within it. */
  daysThatAre: Sentence<{ kind: KindOfDay; isFound: boolean; when: string }>;
  /** For any measure: whether it goes above or below `limit`. `figure` is the furthest that it goes that way. */
  threshold: Sentence<{ isAbove: boolean; isMet: boolean; limit: string; when: string; figure: string }>;
  /** A verdict of two or three words with no tense, before `wind`: "Quite windy." */
  breeze: Sentence<{ breeze: Breeze }>;
  /** `name` is the Beaufort name, and `direction` one of `Terms.windFrom`. */
  wind: Sentence<{
    when: string;
    isPeak: boolean;
    name: string;
    force: string;
    speed: string;
    direction?: string;
    gusts?: string;
  }>;
  windDrops: Sentence<{ when: string; force: string }>;
  gusts: Sentence<{ when: string; speed: string }>;
  humidity: Sentence<{ when: string; isNow: boolean; percent: string; level: 'low' | 'moderate' | 'high' }>;
  uv: Sentence<{ when: string; isPeak: boolean; index: string; band: string }>;
  /** Worded so that it holds before and after the event. */
  sun: Sentence<{ what: 'sunrise' | 'sunset'; when: string; at: string }>;
  daylight: Sentence<{ when: string; length: string }>;
  /** The sun does not set, or does not rise. */
  polar: Sentence<{ when: string; isDay: boolean }>;
  air: Sentence<{ when: string; band: string; index: string }>;
  /** `levels` lists plants with their level. Without it there is no pollen to speak of. */
  pollen: Sentence<{ when: string; levels?: string }>;
  /** Force 12 has no `to`. */
  beaufort: Sentence<{ force: string; name: string; from: string; to?: string }>;
  /** "20°C is 68°F." */
  conversion: Sentence<{ from: string; to: string }>;
  /** `kind` is "Heat warning"; `starts` and `ends` are adverbials. Without `starts` it is in force. */
  warning: Sentence<{ kind: string; issuer: string; starts?: string; ends?: string }>;
  noWarnings: Sentence<{ when: string }>;
  /** From our own forecast, and plainly not an official warning. */
  hazard: Sentence<{ when: string; hazards: string }>;
}

export interface AdviceSentences {
  /** `need` is whether to take or do it; for `windscreen`, whether it ices over; for `windows`, whether to close them. */
  gear: Sentence<{ what: Gear; need: 'yes' | 'maybe' | 'no' }>;
  clothes: Sentence<{ feel: Feel }>;
  /** A short verdict. The next sentence gives the time and the figures, and tells of any rain or wind. */
  activity: Sentence<{ activity: Activity; rating: 'good' | 'fair' | 'poor'; obstacle?: Obstacle }>;
  /** The verdict on a day that is good only in part. It must not open by calling the weather good. */
  goodHours: Sentence<{ activity: Activity; hours: string }>;
  bestTime: Sentence<{ activity: Activity; when: string }>;
  /** `best` is the time chosen within `when`: "This weekend it will be warmest on Sunday: 23°." */
  extreme: Sentence<{ quality: Quality; when: string; best: string; figure: string }>;
  /** "It turns warmer on Friday", or else "It gets no warmer over the next 7 days". */
  turn: Sentence<{ quality: Quality; isFound: boolean; when: string }>;
  /** "It's 4° colder tomorrow: 15°, against 19° today." `other` is an adverbial. With no `quality`, they hardly differ. */
  compareTimes: Sentence<Comparison>;
  /** The same for `place` and `other`, whose names must not need inflecting. */
  comparePlaces: Sentence<Comparison & { place: string }>;
}

export interface Comparison {
  quality?: Quality;
  gap?: string;
  when: string;
  figure: string;
  other: string;
  otherFigure: string;
}

export type Note =
  | Courtesy
  | 'declined'
  // Weather that we do not have, such as tides.
  | 'lacking'
  // Follows `source`: a forecast is surest for the first few days.
  | 'accuracy'
  // Short verdicts on "is it sunny?".
  | 'someSun'
  | 'noSun'
  // We know the wind over land, and no waves.
  | 'overLand'
  | 'noSnowDepth'
  // Before the sentence on thunder: hail is unlikely, or cannot be ruled out.
  | 'noHail'
  | 'maybeHail'
  // No feed covers the place. It must not sound like "there are none".
  | 'warningsNotCovered'
  | 'pollenNotCovered'
  // These cannot be had just now.
  | 'warningsUnavailable'
  | 'airUnavailable'
  | 'forecastUnavailable'
  // Follows an answer for the listed town next to the one that was asked for.
  | 'nearestTown'
  // A mountain or a wide area has no forecast.
  | 'townsOnly'
  // With no connection, only saved places can be answered for.
  | 'placeOffline'
  // For a summary, in a word or two: no rain or snow.
  | 'dry';

export interface ConversationSentences {
  note: Sentence<{ note: Note }>;
  /** The forecast covers only 7 days, from now to the date `last`. Also the reply about the past. */
  outOfRange: Sentence<{ last: string }>;
  /** Follows an answer for the part of a span that the forecast covers. */
  partly: Sentence<{ last: string }>;
  /** The forecast lacks the figure that was asked for. */
  missing: Sentence<{ when: string }>;
  unknownPlace: Sentence<{ name: string }>;
  /** Ends the answer to "why?", and answers "how accurate is this?": whose forecast we go by, and from when. */
  source: Sentence<{ name?: string; updated: string }>;
  /** Not understood: we answer weather questions, in these languages. */
  otherLanguage: Sentence<{ languages: string }>;
  /** With no connection, this comes from the forecast saved at that time. */
  offline: Sentence<{ when: string }>;
  /** A summary must fit a lock screen, so these are as short as can be. `weekday` is a label. */
  summaryTitle: Sentence<{ weekday: string; place: string }>;
  summaryWarning: Sentence<{ kinds: string }>;
  summarySky: Sentence<{ sky: string; temperature: string }>;
  summaryFall: Sentence<{ what: Fall; isLikely: boolean; hours?: string; chance?: string }>;
  summaryWind: Sentence<{ force: string; speed: string }>;
}

export type Sentences = ForecastSentences & AdviceSentences & ConversationSentences;

/** Questions offered for a tap, which the language's own lexicon must understand. */
export interface Suggestions {
  andTomorrow: string;
  andWeekend: string;
  andWind: string;
  /** These four name no time, so that they keep the conversation's. */
  rain: string;
  temperature: string;
  clothes: string;
  sunscreen: string;
  rainStops: string;
  umbrellaToday: string;
  weatherTomorrow: string;
  weatherWeekend: string;
  frostTonight: string;
  windToday: string;
  bestDayOut: string;
  warnings: string;
}

export interface Replies {
  time: TimePhrases;
  join: Joiners;
  sentences: Sentences;
  suggestions: Suggestions;
  /** Headings in the email's table of the day. */
  partLabels: Record<'morning' | 'afternoon' | 'evening', string>;
}
