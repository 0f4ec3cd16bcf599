import type { Breeze, WeatherEvent } from '../../assistant/concepts';
import type { ForecastSentences } from '../../assistant/replies';
import { lower, maybe } from '../../assistant/wording';

const EVENTS: Record<WeatherEvent, [expected: string, none: string]> = {
  storm: ['Storms are forecast', 'No storms are forecast'],
  thunder: ['Thunderstorms are forecast', 'No thunderstorms are forecast'],
  gale: ['Gales are forecast', 'No gales are forecast'],
  fog: ['Fog is forecast', 'No fog is forecast'],
  frost: ['Expect frost', 'No frost is expected'],
  ice: ['It could be icy', 'No ice is expected'],
  heat: ['Very hot weather is forecast', 'No heat wave is in sight'],
};

const itIs = (isNow: boolean) => (isNow ? 'It’s' : 'It will be');

const BREEZES: Record<Breeze, string> = {
  calm: 'hardly any wind',
  light: 'a light breeze',
  moderate: 'moderate wind',
  strong: 'strong wind',
  gale: 'gales',
};
const WINDINESS: Record<Breeze, string> = {
  calm: 'Hardly any wind.',
  light: 'Not much wind.',
  moderate: 'Fairly breezy.',
  strong: 'Very windy.',
  gale: 'Dangerously windy.',
};
const withWind = (breeze?: Breeze, force?: string) => maybe`, with ${breeze && BREEZES[breeze]} (force ${force})`;

export const forecastSentences: ForecastSentences = {
  now: ({ sky, temperature, feelsLike, breeze, force }) =>
    `${sky} and ${temperature} right now${maybe`, feeling like ${feelsLike}`}${withWind(breeze, force)}.`,
  conditions: ({ when, sky, isDry, temperature, breeze, force }) =>
    sky
      ? `${sky}${isDry ? ' and dry' : ''} ${when}, ${temperature}${withWind(breeze, force)}.`
      : `Expect ${temperature} ${when}${withWind(breeze, force)}.`,
  days: ({ when, highs, low }) => `Expect highs of ${highs} ${when}, and lows down to ${low}.`,
  temperature: ({ when, isNow, feel, temperature, feelsLike }) =>
    `${itIs(isNow)} ${feel} ${when}, ${temperature}${maybe`, feeling like ${feelsLike}`}.`,
  high: ({ when, temperature }) => `The high ${when} is ${temperature}.`,
  highLow: ({ when, high, low }) => `The high ${when} is ${high} and the low ${low}.`,
  low: ({ when, temperature }) => `The low ${when} is ${temperature}.`,
  feelsLike: ({ when, isNow, feelsLike, temperature }) =>
    `It ${isNow ? 'feels' : 'will feel'} like ${feelsLike} ${when}, with the air at ${temperature}.`,
  fall: ({ what, isLikely, when, chance, hours, amount }) =>
    `${what} is ${isLikely ? 'likely' : 'possible'} ${when}${maybe` (${chance})`}` +
    `${maybe`, mainly ${hours}`}${maybe`, about ${amount}`}.`,
  noFall: ({ what, when, chance }) =>
    chance ? `${what} is unlikely ${when} (${chance}).` : `No ${what} is expected ${when}.`,
  fallDays: ({ what, when, likely, possible }) =>
    `${when}, ${what} is ${[maybe`likely ${likely}`, maybe`possible ${possible}`].filter(Boolean).join(', and ')}.`,
  fallNow: ({ what, isFalling }) => `It’s ${isFalling ? '' : 'not '}${what}ing right now.`,
  amount: ({ what, when, amount }) => `Expect about ${amount} of ${what} ${when}.`,
  rainStrength: ({ strength }) => `${strength === 'light' ? 'Only light' : strength} rain.`,
  starts: ({ what, isLikely, when, stops }) =>
    `${what} ${isLikely ? 'should' : 'could'} start ${when}${maybe` and stop ${stops}`}.`,
  stops: ({ what, when, starts }) => `The ${what} should stop ${when}${maybe`, after starting ${starts}`}.`,
  continues: ({ what, when }) => `The ${what} is not expected to stop ${when}.`,
  event: ({ what, when, mainly }) => `${EVENTS[what][0]} ${when}${maybe`, mainly ${mainly}`}.`,
  noEvent: ({ what, when }) => `${EVENTS[what][1]} ${when}.`,
  sky: ({ when, sky, cover, hours }) =>
    `${sky} ${when}${maybe`, with ${cover} cloud cover`}${maybe`, clearest ${hours}`}.`,
  sunHours: ({ when, length }) => `Expect about ${length} of sunshine ${when}.`,
  clears: ({ isClearing, when }) => `It ${isClearing ? 'should' : 'isn’t expected to'} clear up ${when}.`,
  daysThatAre: ({ kind, isFound, when }) =>
    isFound ? `It should be ${kind} ${when}.` : `There’s no ${kind} day in sight ${when}.`,
  threshold: ({ isAbove, isMet, limit, when, figure }) => {
    const [past, reaching, utmost] = isAbove ? ['more', 'up', 'most'] : ['less', 'down', 'the lowest'];
    return isMet
      ? `Expect ${past} than ${limit} ${when}, ${reaching} to ${figure}.`
      : `Don’t expect ${past} than ${limit} ${when}: ${figure} at ${utmost}.`;
  },
  breeze: ({ breeze }) => WINDINESS[breeze],
  wind: ({ when, isPeak, name, force, speed, direction, gusts }) =>
    `The wind ${when} ${isPeak ? 'reaches' : 'is'} force ${force} (${lower(name)}), ` +
    `${speed}${maybe` ${direction}`}${maybe`, with gusts of ${gusts}`}.`,
  windDrops: ({ when, force }) => `The wind should ease to force ${force} ${when}.`,
  gusts: ({ when, speed }) => `Gusts reach ${speed} ${when}.`,
  humidity: ({ when, isNow, percent, level }) =>
    isNow ? `Humidity is ${level} ${when}, at ${percent}.` : `Humidity will be ${level} ${when}, around ${percent}.`,
  uv: ({ when, isPeak, index, band }) =>
    `The UV index ${when} ${isPeak ? 'peaks at' : 'is'} ${index}, which is ${lower(band)}.`,
  sun: ({ what, when, at }) => `${what} ${when} is ${at}.`,
  daylight: ({ when, length }) => `Daylight lasts ${length} ${when}.`,
  polar: ({ when, isDay }) =>
    isDay ? `The sun doesn’t set ${when}: it’s polar day.` : `The sun doesn’t rise ${when}: it’s polar night.`,
  air: ({ when, band, index }) => `Air quality ${when} is ${lower(band)}, with an index of ${index}.`,
  pollen: ({ when, levels }) =>
    levels ? `Pollen ${when}: ${lower(levels)}.` : `There is hardly any pollen in the air ${when}.`,
  beaufort: ({ force, name, from, to }) =>
    `Force ${force} on the Beaufort scale is “${lower(name)}”: wind of ${from} ${to ? `to ${to}` : 'or more'}.`,
  conversion: ({ from, to }) => `${from} is ${to}.`,
  warning: ({ kind, issuer, starts, ends }) =>
    `${kind} from ${issuer}, ${starts ? `starting ${starts}` : 'in force now'}${maybe` and ending ${ends}`}.`,
  noWarnings: ({ when }) => `No official warnings apply ${when}, as things stand.`,
  hazard: ({ when, hazards }) => `The forecast shows ${lower(hazards)} ${when} (not an official warning).`,
};
