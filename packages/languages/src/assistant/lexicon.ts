import type { Units, WindUnit } from '@weather/core';
import type { Activity, Courtesy, DayPart, Gear, PartHours, Topic } from './concepts';

/**
 * Words and phrases, parted by commas. Case, accents and apostrophes do not matter.
 *
 * | Notation              | Meaning                                                                              |
 * | --------------------- | ------------------------------------------------------------------------------------ |
 * | `rain(|s|ing)`        | Each alternative. Brackets may nest.                                                 |
 * | `дожд*`, `*wetter`    | With any ending; at the end of any word. Keep such stems long.                       |
 * | `-de`, `l-`           | A suffix or prefix of any known word. It may also stand detached.                    |
 * | `sonne … unter`       | With other words between, where the last one ends the clause.                        |
 * | `hot?`                | Weak: it has other uses, so it counts only where its neighbours bear it out.         |
 * | `<まで`               | It follows what it governs. Suffixes always do. List a word twice if it does both.   |
 * | `2 day after tomorrow`| In the lists marked "numbered", the value comes first.                               |
 *
 * A phrase has the sense of every list that holds it: "tonight" is under `days` and `parts`, "warmer" under
 * `topics.hot` and `asks.more`. The longest phrase wins and hides the words in it, so "sunny side up" under
 * `offTopic` beats "sunny". A word listed in full under `filler`, `offTopic` or a subject is an exception to
 * any `*` stem that fits it; listed elsewhere, it keeps that stem's subject.
 */
export type Words = string;

export interface WeatherWords {
  /**
   * A strong word makes a question ours. A weak one does when nearly all the rest is explained too.
   * A verb for all that falls ("padać") goes under both `rain` and `filler`, and then gives way to snow.
   */
  topics: Record<Topic, Words>;
  asks: Record<Ask, Words>;
  /** "in Fahrenheit", "in knots". `millimetres` takes centimetres too. */
  units: Record<Units | WindUnit | 'degrees' | 'millimetres' | 'inches', Words>;
}

export interface AdviceWords {
  gear: Record<Gear | 'clothes', Words>;
  /** Always weak: they also need `asks.suitable`, `asks.best`, `asks.whichDay` or a topic. */
  activities: Record<Activity, Words>;
}

export type Ask =
  // "when", "what time". "Best time" is this and `best`.
  | 'when'
  // Those of `when` that ask for an hour: "what time".
  | 'whatTime'
  | 'whichDay'
  // Also "coming", "on the way": with no time, the whole week is searched.
  | 'starts'
  // Also "how long", "die down". "Clear up" is this and `topics.cloud`.
  | 'stops'
  // "hourly", "hour by hour"
  | 'byHour'
  // Also "heavy", "how hard".
  | 'howMuch'
  // "best", "nicest"
  | 'best'
  // Superlatives: "most", "warmest"; "least".
  | 'most'
  | 'least'
  // Comparatives: "more", "warmer", "better"; "less". Where a word is both ("más"), list it here alone.
  | 'more'
  | 'less'
  // "than", "compared with"
  | 'than'
  // Beside a number: "above", "<or more"; "under"; "minus", "<below zero".
  | 'above'
  | 'below'
  | 'minus'
  // "can I", "good for", "safe to"
  | 'suitable'
  // "outside": it bears out a weak word.
  | 'outside'
  // Beside rain, wind or cloud, where a day or time is sought: "no", "without", "doesn't", "<ない".
  | 'without'
  // Several days are sought: "in a row", "a stretch of".
  | 'inARow'
  // The time just spoken of, by either side: "then", "that day".
  | 'thatTime'
  // Also "are you sure?" and "what are the odds?".
  | 'why'
  // "what about": a time or place beside it is a question by itself.
  | 'followUp';

export interface TimeWords {
  /** Numbered. They add up as spoken: 20 + 3, 60 + 10. A weak one ("a") needs a unit or a clock word. */
  numbers: Words;
  /** Numbered: what multiplies the number before it, as 十 and "hundred" do. */
  multipliers: Words;
  /** Numbered, as far as they cannot be added up from `numbers` and smaller ordinals. */
  ordinals: Words;
  /** Units may come before tens: "einundzwanzig". */
  unitsFirst?: boolean;

  /** Numbered from today, which is 0; 12 is days 1 to 2. A weak one ("all day?") gives way to any other day. */
  days: Words;
  /** Numbered from Monday, which is 1. Two digits make a run of days: `24 midweek` is Tuesday to Thursday. */
  weekdays: Words;
  /** "next Tuesday" is that of the next calendar week, as 下周二 is, and not simply the coming one. */
  nextMeansNextWeek?: boolean;
  /** Numbered. A weak one ("may") needs a day beside it. */
  months: Words;
  /** Numbered by month and day: `1225 christmas`. */
  holidays: Words;
  /** Numbered by days from Western Easter: `49 pentecost`. Other moving holidays go under `periods.beyond`. */
  easterDays?: Words;
  /** How 3/4 is read, where only the forecast's days do not settle it. */
  dateOrder: 'dayFirst' | 'monthFirst';
  /** A weak one counts straight after a day or `this`, so "mañana" and "Morgen" go under `days` and here. */
  parts: Record<DayPart, Words>;
  /** Where speakers mean other hours than `PART_HOURS`: the Spanish "tarde" lasts until dark. */
  partHours?: PartHours;
  /** Numbered: `24 midnight`. A weak one needs a part of the day beside it. */
  namedHours: Words;
  /** Numbered by minutes from the hour that they name: `30 half past`, `-30 halb`, `30 <y media`. */
  clockShifts: Words;
  /** May be numbered with a count of their own: `2 ساعتين`. Weak, it needs a link: `3 days?` for "the coming days". */
  timeUnits: Record<TimeUnit, Words>;
  periods: Record<Period, Words>;
  links: Record<TimeLink, Words>;
}

export type TimeUnit = 'second' | 'minute' | 'hour' | 'day' | 'week' | 'month' | 'year';

export type Period =
  // Weak, it counts where no other time is given: "raining?".
  | 'now'
  | 'soon'
  | 'later'
  | 'weekend'
  | 'workweek'
  // "the day after": the one after the day last spoken of.
  | 'dayAfter'
  // "yesterday". Weak, it needs `links.pastTense`: Hindi कल is under `days` and here.
  | 'past'
  // Seasons, Eid, "next year".
  | 'beyond';

export type TimeLink =
  | 'this'
  | 'next'
  | 'last'
  // "in" three hours, three hours "<from now".
  | 'hence'
  | 'ago'
  // Also "after".
  | 'from'
  // Also "before". Weak, it counts only between two times: "to?".
  | 'until'
  | 'between'
  // Also "or".
  | 'and'
  // Makes a number an hour: "at", "<o'clock".
  | 'clock'
  | 'am'
  | 'pm'
  // Ten "past" seven; siete "<y" diez.
  | 'minutesPast'
  // Ten "to" seven, "без" десяти семь; siete "<menos" diez.
  | 'minutesTo'
  // Makes a number a day of the month: "el", "<th". So does being listed here for an ordinal: "<пятого".
  | 'date'
  // Rules out the time or place beside it: "not" today, "instead of" Rome.
  | 'not'
  // "was", "did".
  | 'pastTense';

export interface PlaceWords {
  /**
   * What marks a place: "in", `<的`, `-de`. An unlisted word beside one is reported as an unknown place; beside
   * a weak one, only if nothing else is unexplained.
   */
  placeCues: Words;
  /** How to undo a name's inflection, at its end (`-е>а`, `-owie>ów`, `-ya>`) or its start (`d->`, `لل->ال`). */
  placeForms: Words;
  /**
   * Names that the place list lacks, and the listed name for each: `philly>philadelphia`. With `>>`, a town that only
   * lies close by, which the reply then says. With none, a mountain or an area that no town can speak for: `alps>`.
   */
  placeNicknames: Words;
  /** ISO codes of the countries whose towns come first among namesakes. Leave it out for a language of many. */
  countries?: string[];
  /** "here", "home", "my area": back to the active place. */
  here: Words;
  /** "the pool", "the office": in the town spoken of, which the reply then names. Other lists may hold them too. */
  spots: Words;
  /** Endings that verbs and other ordinary words have and names do not: `ing, ly`. Such a word is no unknown place. */
  ordinaryEndings?: Words;
}

/** `traditional` is a Han character that Simplified Chinese writes differently. */
export type Script = 'latin' | 'cyrillic' | 'arabic' | 'devanagari' | 'hangul' | 'kana' | 'han' | 'traditional';

export interface OtherWords {
  scripts: Script[];
  /** In lower case, the letters and signs that set it apart from others in its script: `ñ¿áéíóú`. */
  letters: string;
  /** Words exactly as typed, in lower case, that a close neighbour has with other accents: `é, há`. */
  ownSpellings?: Words;
  /** Words of its other lists that are borrowed, and so no sign of this language: `weather`. */
  loanWords?: Words;
  /** Known words may be written together: "Regenschirm", "morgenochtend". */
  compounds?: boolean;
  /** A capital in mid-sentence is no sign of a name. */
  capitalisesNouns?: boolean;

  /** `complaint` is "you're wrong" or an insult. `source` asks where the forecast comes from, or how good it is. */
  courtesies: Record<Courtesy | 'source', Words>;
  /** A bare "how" or "how much", which makes a question of a time or town: "завтра как?" */
  how?: Words;
  /** Other domains' words. A strong one ("play") always declines; a weak one ("oven?") unless much else speaks for us. */
  offTopic: Words;
  /** Other domains' things that are also reasons to ask: "meeting", "flight". They count against us only a little. */
  occasions: Words;
  /**
   * All else that a weather question holds: its frame, politeness, articles, affixes, everyday verbs, nouns and
   * adjectives. Be generous: it decides the language, lets weak words count, and keeps words from passing for towns.
   */
  filler: Words;
}

export type Lexicon = WeatherWords & AdviceWords & TimeWords & PlaceWords & OtherWords;
