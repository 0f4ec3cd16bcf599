import type { Measures } from '@weather/core';
import { ACTIVITIES, type Activity, GEAR, type Gear, type Subject } from '@weather/languages/assistant/concepts';
import { isStrong, type Kind, type Token } from '../text/token';
import type { Ask, Matter } from './question';

const MOST_SUBJECTS = 3;
const STRONGEST_FORCE = 12;

export const isActivity = (subject: Subject): subject is Activity =>
  (ACTIVITIES as readonly string[]).includes(subject);
export const isGear = (subject: Subject): subject is Gear => (GEAR as readonly string[]).includes(subject);
export const holds = (tokens: readonly Token[], kind: Kind) => tokens.some(({ senses }) => senses[kind]);

const TEMPERATURES: Subject[] = ['temperature', 'hot', 'cold'];

/** The answer about one subject already tells of these others. */
const COVERS: Partial<Record<Subject, Subject[]>> = {
  high: TEMPERATURES,
  low: TEMPERATURES,
  feelsLike: TEMPERATURES,
  hot: ['temperature'],
  cold: ['temperature'],
  frost: [...TEMPERATURES, 'ice', 'low'],
  rain: ['dry'],
  thunder: ['storm'],
  sun: ['cloud'],
  gusts: ['wind', 'calm', 'high'],
  wind: ['calm', 'high', 'low'],
  humidity: ['dry', 'high', 'low', 'air'],
  uv: ['sun', 'high', 'low'],
  air: ['high', 'low'],
  pollen: ['high', 'low'],
  sunrise: ['sun'],
  sunset: ['sun'],
  daylight: ['sun'],
  warnings: ['storm', 'thunder', 'wind', 'rain', 'snow', 'hot', 'cold', 'fog', 'ice', 'frost'],
  beaufort: ['wind'],
  lacking: [...TEMPERATURES, 'high', 'low', 'rain', 'snow', 'air', ...ACTIVITIES],
  umbrella: ['rain', 'raincoat', 'clothes'],
  raincoat: ['rain', 'coat', 'clothes'],
  coat: [...TEMPERATURES, 'clothes'],
  gloves: [...TEMPERATURES, 'clothes'],
  shorts: [...TEMPERATURES, 'clothes'],
  clothes: TEMPERATURES,
  sunscreen: ['uv', 'sun', 'clothes'],
  sunglasses: ['sun', 'clothes'],
  windscreen: ['frost', 'ice', 'cold'],
  watering: ['rain', 'dry'],
  laundry: ['dry', 'clothes', 'sun'],
  stargazing: ['sun', 'cloud'],
  sailing: ['wind', 'calm'],
  surfing: ['wind', 'calm'],
  kite: ['wind', 'calm'],
  cycling: ['wind'],
};

function subjectsOf(tokens: readonly Token[]): Subject[] {
  const said = new Set(tokens.flatMap(({ senses }) => senses.subject?.name ?? []));
  if (said.size <= 1) return [...said];
  if (said.has('hot') && said.has('cold')) {
    said.delete('hot');
    said.delete('cold');
    said.add('temperature');
  }
  const all = [...said];
  const covered = all.flatMap((subject) => COVERS[subject] ?? []);
  const left = all.filter((subject) => subject !== 'weather' && !covered.includes(subject));

  // In "an umbrella for my walk" or "will it rain on my run", the activity is only the occasion.
  const others = left.filter((subject) => !isActivity(subject));
  const [activity] = left.filter(isActivity).sort((a, b) => Number(a === 'outdoors') - Number(b === 'outdoors'));
  const isJudged =
    !others.some((subject) => isGear(subject) || subject === 'clothes') &&
    (holds(tokens, 'suitable') || holds(tokens, 'best'));
  if (activity && (others.length === 0 || (isJudged && activity !== 'outdoors' && !others.includes('air'))))
    return [activity];
  return others.slice(0, MOST_SUBJECTS);
}

/** The first of these that a question holds decides what it wants. */
const ASKS: [Kind, Ask][] = [
  ['stops', 'stops'],
  ['best', 'best'],
  ['most', 'most'],
  ['least', 'most'],
  ['more', 'more'],
  ['less', 'more'],
  ['than', 'more'],
  ['starts', 'when'],
  ['when', 'when'],
  ['whichDay', 'when'],
  ['howMuch', 'howMuch'],
];

/** The number beside "force" or "Beaufort", which is then no hour. */
export function forceTokenIn(tokens: readonly Token[]): Token | undefined {
  const index = tokens.findIndex(({ senses }) => senses.subject?.name === 'beaufort');
  if (index < 0) return undefined;
  return [1, -1, 2, -2, -3]
    .map((offset) => tokens[index + offset])
    .find(
      (token) => token?.senses.number && !token.senses.number.weak && token.senses.number.number <= STRONGEST_FORCE,
    );
}

/** "more than 20 degrees" sets a figure, and compares no days. */
function isThreshold(tokens: readonly Token[]): boolean {
  const comparative = tokens.findIndex(({ senses }) => senses.more ?? senses.less);
  return tokens.some(({ senses }, index) => {
    const { unit, timeUnit, clock, am, pm } = tokens[index + 1]?.senses ?? {};
    const isTime = timeUnit ?? clock ?? am ?? pm ?? tokens[index - 1]?.senses.clock;
    return isStrong(senses.number) && (unit || (!isTime && index > comparative && index <= comparative + 2));
  });
}

/** "The day" as such, as in "le jour le plus chaud", and not three days, this day or the day Monday. */
function speaksOfADay(tokens: readonly Token[]): boolean {
  const pinsItDown = (token: Token | undefined) => {
    const { number, weekday, next, than } = token?.senses ?? {};
    return isStrong(number) || (weekday ?? next ?? than ?? token?.senses.this);
  };
  const isDay = ({ senses: { timeUnit } }: Token, index: number) =>
    timeUnit?.name === 'day' &&
    timeUnit.number === 0 &&
    !pinsItDown(tokens[index - 1]) &&
    !pinsItDown(tokens[index + 1]);
  return tokens.some(isDay) && !holds(tokens, 'day') && !holds(tokens, 'weekday');
}

export function matterOf(tokens: readonly Token[]): Matter {
  const force = forceTokenIn(tokens)?.senses.number?.number;
  const subjects = subjectsOf(tokens).map((subject) =>
    subject === 'beaufort' && force === undefined ? 'wind' : subject,
  );
  const ask = ASKS.find(([kind]) => holds(tokens, kind))?.[1] ?? 'whether';
  const byDay = holds(tokens, 'whichDay') || (['best', 'most', 'more'].includes(ask) && speaksOfADay(tokens));
  const isReversed = holds(tokens, 'least') || holds(tokens, 'less');
  if (ask !== 'more') return { subjects, ask, isReversed, byDay, force };
  const comparison = byDay || holds(tokens, 'when') ? 'most' : 'more';
  return { subjects, ask: isThreshold(tokens) ? 'whether' : comparison, isReversed, byDay, force };
}

export function measuresOf(tokens: readonly Token[]): Partial<Measures> {
  const measures: Partial<Measures> = {};
  for (const { senses } of tokens) {
    const unit = senses.unit?.name;
    if (unit === 'metric' || unit === 'imperial') measures.units = unit;
    else if (unit && unit !== 'degrees') measures.windUnit = unit;
  }
  return measures;
}
