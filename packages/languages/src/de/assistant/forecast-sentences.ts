import type { Breeze, Feel, WeatherEvent } from '../../assistant/concepts';
import type { ForecastSentences } from '../../assistant/replies';
import { lower, maybe } from '../../assistant/wording';
import { clause, inSentence, lowerFirst } from '../grammar';

const FALLS = {
  rain: { noun: 'Regen', spell: 'der Regen', verb: 'regnet', infinitive: 'regnen' },
  snow: { noun: 'Schnee', spell: 'der Schneefall', verb: 'schneit', infinitive: 'schneien' },
};

const EVENTS: Record<WeatherEvent, string> = {
  storm: 'Sturm oder Gewitter',
  thunder: 'Gewittern',
  gale: 'Sturm',
  fog: 'Nebel',
  frost: 'Frost',
  ice: 'Glätte',
  heat: 'großer Hitze',
};

const FEELS: Record<Feel, string> = {
  freezing: 'eisig',
  cold: 'kalt',
  cool: 'kühl',
  mild: 'mild',
  warm: 'warm',
  hot: 'heiß',
};
const KINDS_OF_DAY = { sunny: 'sonnig', dry: 'trocken', warm: 'warm', calm: 'windarm' };
const STRENGTHS = { light: 'Es regnet nur leicht.', moderate: 'Es regnet mäßig stark.', heavy: 'Es regnet kräftig.' };
const HUMIDITIES = { low: 'niedrig', moderate: 'normal', high: 'hoch' };

const BREEZES: Record<Breeze, string> = {
  calm: 'kaum Wind',
  light: 'schwacher Wind',
  moderate: 'mäßiger bis frischer Wind',
  strong: 'starker Wind',
  gale: 'Sturm',
};
const WIND_VERDICTS: Record<Breeze, string> = {
  calm: 'Fast windstill.',
  light: 'Nur wenig Wind.',
  moderate: 'Recht windig.',
  strong: 'Sehr windig.',
  gale: 'Stürmisch.',
};
const withWind = (breeze?: Breeze, force?: string) => maybe`, dazu ${breeze && BREEZES[breeze]} (Stärke ${force})`;

export const forecastSentences: ForecastSentences = {
  now: ({ sky, temperature, feelsLike, breeze, force }) =>
    `Zurzeit ${inSentence(sky)} bei ${temperature}${maybe`, gefühlt ${feelsLike}`}${withWind(breeze, force)}.`,
  conditions: ({ when, sky, isDry, temperature, breeze, force }) =>
    sky
      ? `${when} ${inSentence(sky)}${isDry ? ' und trocken' : ''} bei ${temperature}${withWind(breeze, force)}.`
      : `${clause(when, 'liegt', 'die Temperatur')} bei ${temperature}${withWind(breeze, force)}.`,
  days: ({ when, highs, low }) =>
    `${clause(when, 'liegen', 'die Höchstwerte')} bei ${highs}, der Tiefstwert bei ${low}.`,
  temperature: ({ when, isNow, feel, temperature, feelsLike }) =>
    `${clause(when, isNow ? 'ist' : 'wird')} ${FEELS[feel]}: ${temperature}${maybe`, gefühlt ${feelsLike}`}.`,
  high: ({ when, temperature }) => `${clause(when, 'liegt', 'der Höchstwert')} bei ${temperature}.`,
  highLow: ({ when, high, low }) =>
    `${clause(when, 'liegt', 'der Höchstwert')} bei ${high} und der Tiefstwert bei ${low}.`,
  low: ({ when, temperature }) => `${clause(when, 'liegt', 'der Tiefstwert')} bei ${temperature}.`,
  feelsLike: ({ when, feelsLike, temperature }) =>
    `${clause(when, 'fühlt')} sich wie ${feelsLike} an, bei tatsächlich ${temperature}.`,
  fall: ({ what, isLikely, when, chance, hours, amount }) => {
    const { verb, infinitive } = FALLS[what];
    const verdict = isLikely ? `${clause(when, verb)} wahrscheinlich` : `${clause(when, 'kann')} ${infinitive}`;
    return `${verdict}${maybe` (${chance})`}${maybe`, vor allem ${hours}`}${maybe`, etwa ${amount}`}.`;
  },
  noFall: ({ what, when, chance }) =>
    chance
      ? `${clause(when, 'ist', FALLS[what].noun)} unwahrscheinlich (${chance}).`
      : `${when || 'es'} ist kein ${FALLS[what].noun} zu erwarten.`,
  fallDays: ({ what, when, likely, possible }) => {
    const { verb, infinitive } = FALLS[what];
    const days = likely
      ? `${likely} ${verb} es wahrscheinlich${maybe`, vielleicht auch ${possible}`}`
      : `${possible} kann es ${infinitive}`;
    return `${when && `${when} ist ${FALLS[what].noun} in Sicht – `}${days}.`;
  },
  fallNow: ({ what, isFalling }) => `Es ${FALLS[what].verb} gerade${isFalling ? '' : ' nicht'}.`,
  amount: ({ what, when, amount }) => `${when} voraussichtlich etwa ${amount} ${FALLS[what].noun}.`,
  rainStrength: ({ strength }) => STRENGTHS[strength],
  starts: ({ what, isLikely, when, stops }) =>
    `Es ${isLikely ? 'dürfte' : 'könnte'} ${when} zu ${FALLS[what].infinitive} beginnen` +
    `${maybe` und ${stops} wieder aufhören`}.`,
  stops: ({ what, when, starts }) =>
    `${FALLS[what].spell} dürfte ${when} aufhören.${maybe` Er beginnt voraussichtlich ${starts}.`}`,
  continues: ({ what, when }) => `${FALLS[what].spell} hört ${when} voraussichtlich nicht auf.`,
  event: ({ what, when, mainly }) =>
    `${when || 'es'} ist mit ${EVENTS[what]} zu rechnen${maybe`, vor allem ${mainly}`}.`,
  noEvent: ({ what, when }) => `Mit ${EVENTS[what]} ist ${when} nicht zu rechnen.`,
  sky: ({ when, sky, cover, hours }) =>
    `${when} ${inSentence(sky)}${maybe`, die Bewölkung liegt bei ${cover}`}.${maybe` Am klarsten ist es ${hours}.`}`,
  sunHours: ({ when, length }) => `${clause(when, 'scheint', 'die Sonne')} etwa ${length} lang.`,
  clears: ({ isClearing, when }) => `${clause(when, 'klart')} voraussichtlich ${isClearing ? '' : 'nicht '}auf.`,
  daysThatAre: ({ kind, isFound, when }) =>
    isFound
      ? `${clause(when, 'dürfte')} ${KINDS_OF_DAY[kind]} sein.`
      : `${when || 'es'} ist kein ${KINDS_OF_DAY[kind]}er Tag in Sicht.`,
  threshold: ({ isAbove, isMet, limit, when, figure }) => {
    const [past, utmost] = isAbove ? ['über', 'Höchstwert'] : ['unter', 'Tiefstwert'];
    return `${clause(when, 'geht')} ${isMet ? '' : 'nicht '}${past} ${limit}: Der ${utmost} liegt bei ${figure}.`;
  },
  breeze: ({ breeze }) => WIND_VERDICTS[breeze],
  wind: ({ when, isPeak, name, force, speed, direction, gusts }) =>
    `${clause(when, isPeak ? 'erreicht' : 'weht', 'der Wind')} ${isPeak ? '' : 'mit '}Stärke ${force} ` +
    `(${inSentence(name)}): ${speed}${maybe` ${direction}`}${maybe`, in Böen ${gusts}`}.`,
  windDrops: ({ when, force }) => `Der Wind dürfte ${when} auf Stärke ${force} abflauen.`,
  gusts: ({ when, speed }) => `${clause(when, 'erreichen', 'die Böen')} ${speed}.`,
  humidity: ({ when, isNow, percent, level }) =>
    `${clause(when, 'ist', 'die Luftfeuchtigkeit')} ${HUMIDITIES[level]}: ${isNow ? '' : 'etwa '}${percent}.`,
  uv: ({ when, isPeak, index, band }) =>
    `${clause(when, isPeak ? 'erreicht' : 'beträgt', 'der UV-Index')} ${index} (${lower(band)}).`,
  sun: ({ what, when, at }) => `${what === 'sunrise' ? 'Sonnenaufgang' : 'Sonnenuntergang'} ist ${when} ${at}.`,
  daylight: ({ when, length }) => `${clause(when, 'ist')} ${length} lang hell.`,
  polar: ({ when, isDay }) =>
    `Die Sonne geht ${when} nicht ${isDay ? 'unter: Es ist Polartag' : 'auf: Es ist Polarnacht'}.`,
  air: ({ when, band, index }) => `${clause(when, 'ist', 'die Luftqualität')} ${lowerFirst(band)} (Index ${index}).`,
  pollen: ({ when, levels }) => (levels ? `Pollenflug ${when}: ${levels}.` : `${when || 'es'} fliegen kaum Pollen.`),
  beaufort: ({ force, name, from, to }) =>
    `Stärke ${force} auf der Beaufortskala heißt „${name}“: ${from} ${to ? `bis ${to}` : 'oder mehr'}.`,
  conversion: ({ from, to }) => `${from} sind ${to}.`,
  warning: ({ kind, issuer, starts, ends }) =>
    `${kind} (${issuer}): Sie ${starts ? `beginnt ${starts}` : 'gilt bereits'}${maybe` und endet ${ends}`}.`,
  noWarnings: ({ when }) => `Nach jetzigem Stand gelten ${when} keine amtlichen Warnungen.`,
  hazard: ({ when, hazards }) => `Die Vorhersage zeigt ${when} ${hazards} (keine amtliche Warnung).`,
};
