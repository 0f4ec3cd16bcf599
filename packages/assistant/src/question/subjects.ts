import { ACTIVITIES, type Activity, GEAR, type Gear, type Subject } from '@weather/languages/assistant/concepts';
import { sensesAt, type Token, type Utterance } from '../text/token';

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
  hail: ['thunder', 'storm', 'rain', 'ice'],
  heatWave: TEMPERATURES,
  sunHours: ['sun', 'cloud'],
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
  lacking: [...TEMPERATURES, 'high', 'low', 'rain', 'snow', 'air', 'sun', 'sunrise', 'sunset', ...ACTIVITIES],
  umbrella: ['rain', 'raincoat', 'clothes'],
  raincoat: ['rain', 'coat', 'clothes'],
  boots: ['rain', 'snow', 'clothes'],
  coat: [...TEMPERATURES, 'clothes'],
  gloves: [...TEMPERATURES, 'clothes'],
  shorts: [...TEMPERATURES, 'clothes'],
  clothes: TEMPERATURES,
  sunscreen: ['uv', 'sun', 'clothes'],
  sunglasses: ['sun', 'clothes'],
  windscreen: ['frost', 'ice', 'cold'],
  watering: ['rain', 'dry'],
  laundry: ['dry', 'clothes', 'sun', 'hot'],
  stargazing: ['sun', 'cloud'],
  sailing: ['wind', 'calm'],
  surfing: ['wind', 'calm'],
  kite: ['wind', 'calm'],
  cycling: ['wind'],
  drone: ['wind', 'calm'],
};

const ABSENCES: Partial<Record<Subject, Subject>> = { rain: 'dry', wind: 'calm', cloud: 'sun' };

/** "no rain", "without wind", "doesn't rain", 雨が降らない. */
export function isAbsentAt(tokens: readonly Token[], index: number): boolean {
  const name = sensesAt(tokens, index).subject?.name;
  return (
    !!name &&
    name in ABSENCES &&
    [0, 1, 2].some(
      (reach) => sensesAt(tokens, index - reach).without?.leads || sensesAt(tokens, index + reach).without?.trails,
    )
  );
}

/** Only a search for a time heeds "no" and "without": "won't it rain?" asks what "will it rain?" does. */
export function subjectsOf({ tokens, said }: Utterance, isSearch: boolean): Subject[] {
  const named: Subject[] = [];
  tokens.forEach(({ senses: { subject } }, index) => {
    if (subject) named.push((isSearch && isAbsentAt(tokens, index) && ABSENCES[subject.name]) || subject.name);
  });
  if (named.length <= 1) return named;
  const distinct = new Set(named);
  // Some languages have one verb for all that falls: "pada śnieg".
  const namesRain = tokens.some(({ senses }) => senses.subject?.name === 'rain' && !senses.filler);
  if (!namesRain && (distinct.has('snow') || distinct.has('thunder'))) distinct.delete('rain');
  if (distinct.has('hot') && distinct.has('cold')) {
    distinct.delete('hot');
    distinct.delete('cold');
    // "It's so hot, when does it get colder?"
    distinct.add(tokens.find(({ senses }) => senses.more && senses.subject)?.senses.subject?.name ?? 'temperature');
  }
  const all = [...distinct];
  if (all.length === 1) return all;
  const isCovered = (subject: Subject) => all.some((other) => COVERS[other]?.includes(subject));
  const left = all.filter((subject) => subject !== 'weather' && !isCovered(subject));

  // In "an umbrella for my walk" or "will it rain on my run", the activity is only the occasion.
  const others = left.filter((subject) => !isActivity(subject));
  const [activity] = left.filter(isActivity).sort((a, b) => Number(a === 'outdoors') - Number(b === 'outdoors'));
  const seeksDryHours = isSearch && others.includes('dry') && !said.inARow && !said.number;
  const isJudged =
    !others.some(
      (subject) =>
        isGear(subject) ||
        subject === 'clothes' ||
        ['frost', 'hail'].includes(subject) ||
        (subject === 'dry' && !seeksDryHours),
    ) &&
    (said.suitable || said.best || seeksDryHours);
  if (activity && (others.length === 0 || (isJudged && activity !== 'outdoors' && !others.includes('air'))))
    return [activity];
  return others.slice(0, MOST_SUBJECTS);
}
