import type { Breeze, Feel, WeatherEvent } from '../../assistant/concepts';
import type { ForecastSentences } from '../../assistant/replies';
import { lower, maybe } from '../../assistant/wording';

export const FALLS = { rain: 'pioggia', snow: 'neve' };
const TO_FALL = { rain: 'piovere', snow: 'nevicare' };
const FALLING = { rain: 'piovendo', snow: 'nevicando' };
const LEVELS = { low: 'bassa', moderate: 'moderata', high: 'alta' };
const KINDS_OF_DAY = { sunny: 'soleggiato', dry: 'asciutto', warm: 'caldo', calm: 'poco ventoso' };
const RAIN_STRENGTHS = { light: 'Solo pioggia debole.', moderate: 'Pioggia moderata.', heavy: 'Pioggia forte.' };
const WINDINESS: Record<Breeze, string> = {
  calm: 'Vento quasi assente.',
  light: 'Poco vento.',
  moderate: 'Un po’ di vento.',
  strong: 'Molto vento.',
  gale: 'Vento pericoloso.',
};
const FEELS: Record<Feel, [now: string, later: string]> = {
  freezing: ['fa molto freddo', 'farà molto freddo'],
  cold: ['fa freddo', 'farà freddo'],
  cool: ['fa fresco', 'farà fresco'],
  mild: ['la temperatura è mite', 'la temperatura sarà mite'],
  warm: ['la temperatura è gradevole', 'la temperatura sarà gradevole'],
  hot: ['fa caldo', 'farà caldo'],
};
const EVENTS: Record<WeatherEvent, string> = {
  storm: 'sono previsti temporali o burrasche',
  thunder: 'sono previsti temporali',
  gale: 'sono previsti venti di burrasca',
  fog: 'è prevista nebbia',
  frost: 'sono previste gelate',
  ice: 'c’è rischio di ghiaccio',
  heat: 'è previsto caldo intenso',
};
const BREEZES: Record<Breeze, string> = {
  calm: 'quasi assente',
  light: 'debole',
  moderate: 'moderato',
  strong: 'forte',
  gale: 'di burrasca',
};

const withWind = (breeze?: Breeze, force?: string) => maybe`, con vento ${breeze && BREEZES[breeze]} (forza ${force})`;

/** A range brings its own preposition: "di 15°", but "tra 10° e 15°". */
const ofDegrees = (degrees: string) => (degrees.startsWith('tra ') ? degrees : `di ${degrees}`);

/** Inside a sentence, a label that is an adjective needs a noun: "cielo coperto". */
function skyPhrase(sky: string): string {
  if (/soleggiato$/i.test(sky)) return lower(`tempo ${sky}`);
  return lower(/(sereno|nuvoloso|coperto)$/i.test(sky) ? `cielo ${sky}` : sky);
}

export const forecastSentences: ForecastSentences = {
  now: ({ sky, temperature, feelsLike, breeze, force }) =>
    `In questo momento ${skyPhrase(sky)} e ${temperature}${maybe` (percepiti ${feelsLike})`}` +
    `${withWind(breeze, force)}.`,
  conditions: ({ when, sky, isDry, temperature, breeze, force }) =>
    sky
      ? `${when} ${skyPhrase(sky)}${isDry ? ' e niente pioggia' : ''}, ${temperature}${withWind(breeze, force)}.`
      : `${when} la temperatura sarà ${ofDegrees(temperature)}${withWind(breeze, force)}.`,
  days: ({ when, highs, low }) => `${when} massime ${ofDegrees(highs)} e minime fino a ${low}.`,
  temperature: ({ when, isNow, feel, temperature, feelsLike }) =>
    `${when} ${FEELS[feel][isNow ? 0 : 1]}: ${temperature}${maybe`, percepiti ${feelsLike}`}.`,
  high: ({ when, temperature }) => `${when} la massima è di ${temperature}.`,
  highLow: ({ when, high, low }) => `${when} la massima è di ${high} e la minima di ${low}.`,
  low: ({ when, temperature }) => `${when} la minima è di ${temperature}.`,
  feelsLike: ({ when, isNow, feelsLike, temperature }) =>
    `${when} la temperatura percepita ${isNow ? 'è' : 'sarà'} ${ofDegrees(feelsLike)}, ` +
    `quella reale ${ofDegrees(temperature)}.`,
  fall: ({ what, isLikely, when, chance, hours, amount }) =>
    `${FALLS[what]} ${isLikely ? 'probabile' : 'possibile'} ${when}${maybe` (${chance})`}` +
    `${maybe`, soprattutto ${hours}`}${maybe`, con circa ${amount}`}.`,
  noFall: ({ what, when, chance }) =>
    chance ? `${when} la ${FALLS[what]} è poco probabile (${chance}).` : `${when} non è prevista ${FALLS[what]}.`,
  fallDays: ({ what, when, likely, possible }) =>
    `${when} la ${FALLS[what]} è ` +
    `${[maybe`probabile ${likely}`, maybe`possibile ${possible}`].filter(Boolean).join(', e ')}.`,
  fallNow: ({ what, isFalling }) => `In questo momento ${isFalling ? '' : 'non '}sta ${FALLING[what]}.`,
  amount: ({ what, when, amount }) => `${when} è previsto un accumulo di circa ${amount} di ${FALLS[what]}.`,
  rainStrength: ({ strength }) => RAIN_STRENGTHS[strength],
  starts: ({ what, isLikely, when, stops }) =>
    `${isLikely ? 'Dovrebbe' : 'Potrebbe'} iniziare a ${TO_FALL[what]} ${when}${maybe` e smettere ${stops}`}.`,
  stops: ({ what, when, starts }) =>
    `Dovrebbe smettere di ${TO_FALL[what]} ${when}${maybe`, dopo aver iniziato ${starts}`}.`,
  continues: ({ what, when }) => `${when} non dovrebbe smettere di ${TO_FALL[what]}.`,
  event: ({ what, when, mainly }) => `${when} ${EVENTS[what]}${maybe`, soprattutto ${mainly}`}.`,
  noEvent: ({ what, when }) => `${when} non ${what === 'ice' ? 'è previsto ghiaccio' : EVENTS[what]}.`,
  sky: ({ when, sky, cover, hours }) =>
    `${when} ${skyPhrase(sky)}${maybe` (nuvolosità ${cover})`}${maybe`, con più schiarite ${hours}`}.`,
  sunHours: ({ when, length }) => `${when} ci sarà il sole per circa ${length}.`,
  clears: ({ isClearing, when }) => `Il cielo ${isClearing ? '' : 'non '}dovrebbe rasserenarsi ${when}.`,
  daysThatAre: ({ kind, isFound, when }) =>
    isFound
      ? `Il tempo dovrebbe essere ${KINDS_OF_DAY[kind]} ${when}.`
      : `${when} non è previsto nessun giorno ${KINDS_OF_DAY[kind]}.`,
  threshold: ({ isAbove, isMet, limit, when, figure }) => {
    const [passes, utmost] = isAbove ? ['andrà oltre', 'massimo'] : ['scenderà sotto', 'minimo'];
    return `${when} ${isMet ? '' : 'non '}si ${passes} ${limit}: il ${utmost} previsto è ${figure}.`;
  },
  breeze: ({ breeze }) => WINDINESS[breeze],
  wind: ({ when, isPeak, name, force, speed, direction, gusts }) =>
    `${when} il vento ${isPeak ? 'arriva' : 'soffia'} a forza ${force} (${lower(name)}): ` +
    `${speed}${maybe` ${direction}`}${maybe`, con raffiche di ${gusts}`}.`,
  windDrops: ({ when, force }) => `Il vento dovrebbe calare a forza ${force} ${when}.`,
  gusts: ({ when, speed }) => `${when} le raffiche arrivano a ${speed}.`,
  humidity: ({ when, isNow, percent, level }) =>
    `${when} l’umidità ${isNow ? 'è' : 'sarà'} ${LEVELS[level]}: ${percent} circa.`,
  uv: ({ when, isPeak, index, band }) => `${when} l’indice UV ${isPeak ? 'arriva a' : 'è'} ${index} (${lower(band)}).`,
  sun: ({ what, when, at }) => `${when} il sole ${what === 'sunrise' ? 'sorge' : 'tramonta'} ${at}.`,
  daylight: ({ when, length }) => `${when} la luce del giorno dura ${length}.`,
  polar: ({ when, isDay }) =>
    isDay ? `${when} il sole non tramonta: è il giorno polare.` : `${when} il sole non sorge: è la notte polare.`,
  air: ({ when, band, index }) => `${when} la qualità dell’aria è ${lower(band)}, con un indice di ${index}.`,
  pollen: ({ when, levels }) =>
    levels ? `Livello dei pollini ${when}: ${lower(levels)}.` : `${when} i pollini sono quasi assenti.`,
  beaufort: ({ force, name, from, to }) =>
    `Nella scala Beaufort, forza ${force} significa «${lower(name)}»: da ${from} ${to ? `a ${to}` : 'in su'}.`,
  conversion: ({ from, to }) => `Una temperatura di ${from} equivale a ${to}.`,
  warning: ({ kind, issuer, starts, ends }) =>
    `${kind} emessa da ${issuer}: ${starts ? `inizia ${starts}` : 'è in corso'}${maybe` e termina ${ends}`}.`,
  noWarnings: ({ when }) => `Non risultano allerte ufficiali ${when}.`,
  hazard: ({ when, hazards }) => `Le previsioni indicano ${lower(hazards)} ${when} (non è un’allerta ufficiale).`,
};
