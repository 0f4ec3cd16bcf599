import type { Breeze, Feel, WeatherEvent } from '../../assistant/concepts';
import type { ForecastSentences } from '../../assistant/replies';
import { lower, maybe } from '../../assistant/wording';

export const FALLS = { rain: 'pluie', snow: 'neige' };
const FALLING = { rain: 'pleut', snow: 'neige' };
const LEVELS = { low: 'faible', moderate: 'modérée', high: 'élevée' };
const KINDS_OF_DAY = { sunny: 'ensoleillé', dry: 'sec', warm: 'chaud', calm: 'peu venteux' };
const STRENGTHS = { light: 'La pluie restera faible.', moderate: 'La pluie sera modérée.', heavy: 'Il pleuvra fort.' };
const FEELS: Record<Feel, string> = {
  freezing: 'très froid',
  cold: 'froid',
  cool: 'frais',
  mild: 'doux',
  warm: 'bon',
  hot: 'chaud',
};
const EVENTS: Record<WeatherEvent, [expected: string, none: string]> = {
  storm: ['Un temps agité est prévu', 'Ni orage ni tempête en vue'],
  thunder: ['Des orages sont prévus', 'Aucun orage n’est prévu'],
  gale: ['Un coup de vent est prévu', 'Aucun coup de vent n’est prévu'],
  fog: ['Du brouillard est prévu', 'Pas de brouillard prévu'],
  frost: ['Des gelées sont attendues', 'Pas de gel prévu'],
  ice: ['Il y a un risque de verglas', 'Pas de verglas prévu'],
  heat: ['De fortes chaleurs sont prévues', 'Pas de fortes chaleurs en vue'],
};
const BREEZES: Record<Breeze, string> = {
  calm: 'presque sans vent',
  light: 'avec un vent faible',
  moderate: 'avec un vent modéré',
  strong: 'avec un vent fort',
  gale: 'avec un vent violent',
};
const WIND_VERDICTS: Record<Breeze, string> = {
  calm: 'Presque pas de vent.',
  light: 'Peu de vent.',
  moderate: 'Pas mal de vent.',
  strong: 'Beaucoup de vent.',
  gale: 'Vent violent.',
};

const withWind = (breeze?: Breeze, force?: string) => maybe`, ${breeze && BREEZES[breeze]} (force ${force})`;

/** Inside a sentence, a label that is an adjective needs a noun: "temps couvert". */
const skyPhrase = (sky: string) => lower(/(ensoleillé|nuageux|couvert)$/i.test(sky) ? `temps ${sky}` : sky);

/** A range brings its own preposition: "de 10° à 15°". */
const ofDegrees = (degrees: string) => (degrees.startsWith('de ') ? degrees : `de ${degrees}`);

export const forecastSentences: ForecastSentences = {
  now: ({ sky, temperature, feelsLike, breeze, force }) =>
    `${skyPhrase(sky)} et ${temperature} en ce moment${maybe` (ressenti ${feelsLike})`}${withWind(breeze, force)}.`,
  conditions: ({ when, sky, isDry, temperature, breeze, force }) =>
    sky
      ? `${when}, ${skyPhrase(sky)}${isDry ? ', sans pluie' : ''}, ${temperature}${withWind(breeze, force)}.`
      : `${when}, il fera ${temperature}${withWind(breeze, force)}.`,
  days: ({ when, highs, low }) =>
    `${when}, les maximales seront ${ofDegrees(highs)} et les minimales descendront à ${low}.`,
  temperature: ({ when, isNow, feel, temperature, feelsLike }) =>
    `${when}, il ${isNow ? 'fait' : 'fera'} ${FEELS[feel]}\u00a0: ${temperature}` +
    `${maybe`, avec un ressenti ${feelsLike && ofDegrees(feelsLike)}`}.`,
  high: ({ when, temperature }) => `${when}, la maximale est de ${temperature}.`,
  highLow: ({ when, high, low }) => `${when}, la maximale est de ${high} et la minimale de ${low}.`,
  low: ({ when, temperature }) => `${when}, la minimale est de ${temperature}.`,
  feelsLike: ({ when, isNow, feelsLike, temperature }) =>
    `${when}, le ressenti ${isNow ? 'est' : 'sera'} ${ofDegrees(feelsLike)}, pour une température ` +
    `${ofDegrees(temperature)}.`,
  fall: ({ what, isLikely, when, chance, hours, amount }) =>
    `${FALLS[what]} ${isLikely ? 'probable' : 'possible'} ${when}${maybe` (${chance})`}` +
    `${maybe`, surtout ${hours}`}${maybe`, pour un cumul d’environ ${amount}`}.`,
  noFall: ({ what, when, chance }) =>
    chance ? `Faible risque de ${FALLS[what]} ${when} (${chance}).` : `Pas de ${FALLS[what]} prévue ${when}.`,
  fallDays: ({ what, when, likely, possible }) =>
    `${when}, la ${FALLS[what]} est ` +
    `${[maybe`probable ${likely}`, maybe`possible ${possible}`].filter(Boolean).join(', et ')}.`,
  fallNow: ({ what, isFalling }) => `Il ${isFalling ? FALLING[what] : `ne ${FALLING[what]} pas`} en ce moment.`,
  amount: ({ what, when, amount }) => `On attend environ ${amount} de ${FALLS[what]} ${when}.`,
  rainStrength: ({ strength }) => STRENGTHS[strength],
  starts: ({ what, isLikely, when, stops }) =>
    `La ${FALLS[what]} ${isLikely ? 'devrait' : 'pourrait'} commencer ${when}${maybe` et s’arrêter ${stops}`}.`,
  stops: ({ what, when, starts }) =>
    `La ${FALLS[what]} devrait s’arrêter ${when}${maybe`, après avoir commencé ${starts}`}.`,
  continues: ({ what, when }) => `La ${FALLS[what]} ne devrait pas s’arrêter ${when}.`,
  event: ({ what, when, mainly }) => `${EVENTS[what][0]} ${when}${maybe`, surtout ${mainly}`}.`,
  noEvent: ({ what, when }) => `${EVENTS[what][1]} ${when}.`,
  sky: ({ when, sky, cover, hours }) =>
    `${skyPhrase(sky)} ${when}${maybe`, avec ${cover} de couverture nuageuse`}${maybe`, plus dégagé ${hours}`}.`,
  sunHours: ({ when, length }) => `${when}, comptez environ ${length} de soleil.`,
  clears: ({ isClearing, when }) => `Le ciel ${isClearing ? 'devrait' : 'ne devrait pas'} se dégager ${when}.`,
  daysThatAre: ({ kind, isFound, when }) =>
    isFound
      ? `Le temps devrait être ${KINDS_OF_DAY[kind]} ${when}.`
      : `Aucun jour ${KINDS_OF_DAY[kind]} en vue ${when}.`,
  threshold: ({ isAbove, isMet, limit, when, figure }) => {
    const [goes, beyond, utmost] = isAbove
      ? ['montera', 'au-dessus de', 'plus haut']
      : ['descendra', 'en dessous de', 'plus bas'];
    return `${when}, on ${isMet ? goes : `ne ${goes} pas`} ${beyond} ${limit}\u00a0: ${figure} au ${utmost}.`;
  },
  breeze: ({ breeze }) => WIND_VERDICTS[breeze],
  wind: ({ when, isPeak, name, force, speed, direction, gusts }) =>
    `${when}, le vent${maybe` ${direction}`} ${isPeak ? 'atteint la' : 'est de'} force ${force} ` +
    `(${lower(name)}), soit ${speed}${maybe`, avec des rafales à ${gusts}`}.`,
  windDrops: ({ when, force }) => `Le vent devrait retomber à force ${force} ${when}.`,
  gusts: ({ when, speed }) => `Les rafales atteignent ${speed} ${when}.`,
  humidity: ({ when, isNow, percent, level }) =>
    `${when}, l’humidité ${isNow ? 'est' : 'sera'} ${LEVELS[level]}, autour de ${percent}.`,
  uv: ({ when, isPeak, index, band }) =>
    `${when}, l’indice UV ${isPeak ? 'atteint' : 'est de'} ${index} (${lower(band)}).`,
  sun: ({ what, when, at }) => `${when}, le soleil se ${what === 'sunrise' ? 'lève' : 'couche'} ${at}.`,
  daylight: ({ when, length }) => `${when}, il fait jour pendant ${length}.`,
  polar: ({ when, isDay }) =>
    isDay
      ? `${when}, le soleil ne se couche pas\u00a0: c’est le jour polaire.`
      : `${when}, le soleil ne se lève pas\u00a0: c’est la nuit polaire.`,
  air: ({ when, band, index }) => `${when}, la qualité de l’air est ${lower(band)}, avec un indice de ${index}.`,
  pollen: ({ when, levels }) =>
    levels ? `${when}, côté pollens\u00a0: ${lower(levels)}.` : `Il n’y a presque pas de pollen dans l’air ${when}.`,
  beaufort: ({ force, name, from, to }) =>
    `Sur l’échelle de Beaufort, la force ${force} («\u00a0${lower(name)}\u00a0») est un vent de ${from} ` +
    `${to ? `à ${to}` : 'ou plus'}.`,
  conversion: ({ from, to }) => `${from}, cela fait ${to}.`,
  warning: ({ kind, issuer, starts, ends }) =>
    `${kind} émise par ${issuer}\u00a0: elle ${starts ? `débute ${starts}` : 'est en cours'}` +
    `${maybe` et prend fin ${ends}`}.`,
  noWarnings: ({ when }) => `Pour l’instant, aucune alerte officielle ${when}.`,
  hazard: ({ when, hazards }) =>
    `${lower(hazards)} à surveiller ${when}, d’après les prévisions (ce n’est pas une alerte officielle).`,
};
