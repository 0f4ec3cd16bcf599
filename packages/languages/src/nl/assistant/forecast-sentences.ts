import type { Breeze, Feel, KindOfDay, WeatherEvent } from '../../assistant/concepts';
import type { ForecastSentences } from '../../assistant/replies';
import { lower, maybe } from '../../assistant/wording';
import { clause } from '../grammar';

/** Each noun is its verb's stem too: regent, regenen. */
const FALLS = { rain: 'regen', snow: 'sneeuw' };

const EVENTS: Record<WeatherEvent, string> = {
  storm: 'storm of onweer',
  thunder: 'onweer',
  gale: 'storm',
  fog: 'mist',
  frost: 'vorst',
  ice: 'gladheid',
  heat: 'grote hitte',
};

const FEELS: Record<Feel, string> = {
  freezing: 'ijskoud',
  cold: 'koud',
  cool: 'fris',
  mild: 'zacht',
  warm: 'warm',
  hot: 'heet',
};
const HUMIDITIES = { low: 'laag', moderate: 'normaal', high: 'hoog' };

const KINDS_OF_DAY: Record<KindOfDay, [alone: string, beforeNoun: string]> = {
  sunny: ['zonnig', 'zonnige'],
  dry: ['droog', 'droge'],
  warm: ['warm', 'warme'],
  calm: ['rustig weer', 'rustige'],
};

const BREEZES: Record<Breeze, string> = {
  calm: 'nauwelijks wind',
  light: 'weinig wind',
  moderate: 'een stevige bries',
  strong: 'veel wind',
  gale: 'stormwind',
};
const WINDINESS: Record<Breeze, string> = {
  calm: 'Nauwelijks wind.',
  light: 'Weinig wind.',
  moderate: 'Aardig wat wind.',
  strong: 'Veel wind.',
  gale: 'Gevaarlijk veel wind.',
};
const RAIN_STRENGTHS = { light: 'Hooguit lichte regen.', moderate: 'Matige regen.', heavy: 'Zware regen.' };
const withWind = (breeze?: Breeze, force?: string) => maybe`, met ${breeze && BREEZES[breeze]} (windkracht ${force})`;

export const forecastSentences: ForecastSentences = {
  now: ({ sky, temperature, feelsLike, breeze, force }) =>
    `Op dit moment ${lower(sky)} bij ${temperature}${maybe`, voor het gevoel ${feelsLike}`}${withWind(breeze, force)}.`,
  conditions: ({ when, sky, isDry, temperature, breeze, force }) =>
    sky
      ? `${when} ${lower(sky)}${isDry ? ' en droog' : ''} bij ${temperature}${withWind(breeze, force)}.`
      : `${clause(when, 'wordt')} ${temperature}${withWind(breeze, force)}.`,
  days: ({ when, highs, low }) => `${clause(when, 'wordt')} ${highs}, met minima tot ${low}.`,
  temperature: ({ when, isNow, feel, temperature, feelsLike }) =>
    `${clause(when, isNow ? 'is' : 'wordt')} ${FEELS[feel]}: ${temperature}${maybe`, voor het gevoel ${feelsLike}`}.`,
  high: ({ when, temperature }) => `${clause(when, 'wordt')} maximaal ${temperature}.`,
  highLow: ({ when, high, low }) => `${clause(when, 'wordt')} maximaal ${high} en minimaal ${low}.`,
  low: ({ when, temperature }) => `${clause(when, 'is', 'de laagste temperatuur')} ${temperature}.`,
  feelsLike: ({ when, feelsLike, temperature }) =>
    `${clause(when, 'voelt')} als ${feelsLike}, bij een temperatuur van ${temperature}.`,
  fall: ({ what, isLikely, when, chance, hours, amount }) => {
    const verdict = isLikely ? `${clause(when, 'valt', 'er')} waarschijnlijk` : `${clause(when, 'is', 'er')} kans op`;
    return `${verdict} ${FALLS[what]}${maybe` (${chance})`}${maybe`, vooral ${hours}`}${maybe`, ongeveer ${amount}`}.`;
  },
  noFall: ({ what, when, chance }) =>
    chance
      ? `${clause(when, 'is', 'de kans')} op ${FALLS[what]} klein (${chance}).`
      : `${clause(when, 'wordt', 'er')} geen ${FALLS[what]} verwacht.`,
  fallDays: ({ what, when, likely, possible }) =>
    likely
      ? `${clause(when, 'valt', 'er')} vooral ${likely} ${FALLS[what]}${maybe`, en misschien ook ${possible}`}.`
      : `${clause(when, 'is', 'er')} ${possible} kans op ${FALLS[what]}.`,
  fallNow: ({ what, isFalling }) => `Het ${FALLS[what]}t nu${isFalling ? '' : ' niet'}.`,
  amount: ({ what, when, amount }) => `${clause(when, 'valt', 'er')} ongeveer ${amount} ${FALLS[what]}.`,
  rainStrength: ({ strength }) => RAIN_STRENGTHS[strength],
  starts: ({ what, isLikely, when, stops }) =>
    `${isLikely ? 'Waarschijnlijk' : 'Misschien'} gaat het ${when} ${FALLS[what]}en${maybe`, en ${stops} is het weer droog`}.`,
  stops: ({ what, when, starts }) =>
    `Waarschijnlijk stopt het ${when} met ${FALLS[what]}en${maybe`, nadat het ${starts} is begonnen`}.`,
  continues: ({ what, when }) => `${clause(when, 'blijft')} waarschijnlijk ${FALLS[what]}en.`,
  event: ({ what, when, mainly }) =>
    `${clause(when, 'wordt', 'er')} ${EVENTS[what]} verwacht${maybe`, vooral ${mainly}`}.`,
  noEvent: ({ what, when }) =>
    `${clause(when, 'wordt', 'er')} geen ${what === 'heat' ? 'hittegolf' : EVENTS[what]} verwacht.`,
  sky: ({ when, sky, cover, hours }) =>
    `${when} ${lower(sky)}${maybe`, met ${cover} bewolking`}${maybe`; de meeste opklaringen zijn er ${hours}`}.`,
  sunHours: ({ when, length }) => `${clause(when, 'schijnt', 'de zon')} ongeveer ${length}.`,
  clears: ({ isClearing, when }) => `${clause(when, 'klaart')} waarschijnlijk ${isClearing ? '' : 'niet '}op.`,
  daysThatAre: ({ kind, isFound, when }) =>
    isFound
      ? `${clause(when, 'is')} waarschijnlijk ${KINDS_OF_DAY[kind][0]}.`
      : `${clause(when, 'is', 'er')} geen ${KINDS_OF_DAY[kind][1]} dag in zicht.`,
  threshold: ({ isAbove, isMet, limit, when, figure }) => {
    const [past, utmost] = isAbove ? ['boven', 'hooguit'] : ['onder', 'minstens'];
    return isMet
      ? `${clause(when, 'komt')} ${past} de ${limit}, tot ${figure}.`
      : `${clause(when, 'komt')} niet ${past} de ${limit}: ${utmost} ${figure}.`;
  },
  breeze: ({ breeze }) => WINDINESS[breeze],
  wind: ({ when, isPeak, name, force, speed, direction, gusts }) =>
    `${clause(when, 'staat', 'er')} ${isPeak ? 'maximaal ' : ''}windkracht ${force} (${lower(name)}): ${speed}${maybe` ${direction}`}${maybe`, met windstoten tot ${gusts}`}.`,
  windDrops: ({ when, force }) => `De wind neemt ${when} waarschijnlijk af tot kracht ${force}.`,
  gusts: ({ when, speed }) => `${clause(when, 'zijn', 'er')} windstoten tot ${speed}.`,
  humidity: ({ when, isNow, percent, level }) =>
    `${clause(when, 'is', 'de luchtvochtigheid')} ${HUMIDITIES[level]}: ${isNow ? '' : 'ongeveer '}${percent}.`,
  uv: ({ when, isPeak, index, band }) =>
    `${clause(when, 'is', 'de zonkracht')} ${isPeak ? 'maximaal ' : ''}${index} (${lower(band)}).`,
  sun: ({ what, when, at }) =>
    what === 'sunrise' ? `De zon komt ${when} ${at} op.` : `De zon gaat ${when} ${at} onder.`,
  daylight: ({ when, length }) => `${clause(when, 'is')} ${length} licht.`,
  polar: ({ when, isDay }) =>
    isDay ? `De zon gaat ${when} niet onder: het is pooldag.` : `De zon komt ${when} niet op: het is poolnacht.`,
  air: ({ when, band, index }) => `${clause(when, 'is', 'de luchtkwaliteit')} ${lower(band)} (index ${index}).`,
  pollen: ({ when, levels }) =>
    levels
      ? `Pollen in de lucht ${when}: ${lower(levels)}.`
      : `${clause(when, 'zitten', 'er')} nauwelijks pollen in de lucht.`,
  beaufort: ({ force, name, from, to }) =>
    `Windkracht ${force} heet op de schaal van Beaufort ‘${lower(name)}’: ${from} ${to ? `tot ${to}` : 'of meer'}.`,
  conversion: ({ from, to }) => `${from} is gelijk aan ${to}.`,
  warning: ({ kind, issuer, starts, ends }) =>
    `${kind} (${issuer}): die ${starts ? `gaat ${starts} in` : 'geldt nu'}${maybe` en loopt ${ends} af`}.`,
  noWarnings: ({ when }) => `Vooralsnog gelden er ${when} geen officiële waarschuwingen.`,
  hazard: ({ when, hazards }) => `Houd ${when} rekening met ${lower(hazards)} (geen officiële waarschuwing).`,
};
