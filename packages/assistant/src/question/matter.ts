import { ACTIVITIES, type Activity, GEAR, type Gear, type Subject } from '@weather/languages/assistant/concepts';
import { isStrong, type Kind, type Senses } from '../text/senses';
import { holds, sensesAt, type Token } from '../text/token';
import type { Ask, Matter, Quantity } from './question';

const MOST_SUBJECTS = 3;

export const isActivity = (subject: Subject): subject is Activity =>
  (ACTIVITIES as readonly string[]).includes(subject);
export const isGear = (subject: Subject): subject is Gear => (GEAR as readonly string[]).includes(subject);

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
  gusts: ['wind', 'calm', 'high', 'beaufort'],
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
  drone: ['wind', 'calm'],
};

function subjectsOf(tokens: readonly Token[]): Subject[] {
  const said = new Set<Subject>();
  for (const { senses } of tokens) if (senses.subject) said.add(senses.subject.name);
  if (said.size <= 1) return [...said];
  // Some languages have one verb for all that falls: "pada śnieg".
  const namesRain = tokens.some(({ senses }) => senses.subject?.name === 'rain' && !senses.filler);
  if (!namesRain && (said.has('snow') || said.has('thunder'))) said.delete('rain');
  if (said.has('hot') && said.has('cold')) {
    said.delete('hot');
    said.delete('cold');
    said.add('temperature');
  }
  const all = [...said];
  const isCovered = (subject: Subject) => all.some((other) => COVERS[other]?.includes(subject));
  const left = all.filter((subject) => subject !== 'weather' && !isCovered(subject));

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
  ['byHour', 'byHour'],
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

const isAskWord = ({ stops, byHour, best, most, least, more, less, than, starts, when, whichDay, howMuch }: Senses) =>
  stops ?? byHour ?? best ?? most ?? least ?? more ?? less ?? than ?? starts ?? when ?? whichDay ?? howMuch;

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

const isKindOfDay = ({ subject, more, most }: Senses) =>
  !!subject && !(more ?? most) && ['sun', 'dry', 'hot', 'rain'].includes(subject.name);

/** "The next sunny day", "el próximo día seco", "any dry days". */
const asksForNextOfAKind = (tokens: readonly Token[]) =>
  tokens.some(({ senses }, index) => {
    const isPlural = senses.timeUnit?.name === 'day' && senses.timeUnit.weak;
    if (isPlural && [-1, 1].some((offset) => isKindOfDay(sensesAt(tokens, index + offset))) && !holds(tokens, 'next'))
      return true;
    const pair = senses.next ? tokens.slice(index + 1, index + 3).map((token) => token.senses) : [];
    const isOneDay = pair.some(({ timeUnit }) => timeUnit?.name === 'day' && timeUnit.number === 0);
    return isOneDay && pair.some(isKindOfDay);
  });

/** A number may say what it measures by its unit alone: "over 50 km/h", "above 20". */
function subjectMeasured(tokens: readonly Token[]): Subject {
  const unit = tokens.find(({ senses }) => senses.unit)?.senses.unit?.name ?? 'degrees';
  if (unit === 'millimetres' || unit === 'inches') return 'rain';
  return ['degrees', 'metric', 'imperial'].includes(unit) ? 'temperature' : 'wind';
}

export function matterOf(tokens: readonly Token[], quantity: Quantity | undefined): Matter {
  const said = subjectsOf(tokens);
  if (quantity) {
    const measured = said.filter((subject) => subject !== 'weather' && subject !== 'frost');
    return {
      subjects: measured.length > 0 ? measured : [subjectMeasured(tokens)],
      ask: 'whether',
      isReversed: false,
      byDay: false,
      quantity,
    };
  }
  if (asksForNextOfAKind(tokens)) return { subjects: said, ask: 'when', isReversed: false, byDay: true, quantity };
  const asking = tokens.filter(({ senses }) => isAskWord(senses));
  const ask = ASKS.find(([kind]) => holds(asking, kind))?.[1] ?? 'whether';
  const byDay = holds(asking, 'whichDay') || (['best', 'most', 'more', 'when'].includes(ask) && speaksOfADay(tokens));
  const picksOne = ask === 'more' && (byDay || holds(asking, 'when'));
  return {
    subjects: said,
    ask: picksOne ? 'most' : ask,
    isReversed: holds(asking, 'least') || holds(asking, 'less'),
    byDay,
    quantity,
  };
}
