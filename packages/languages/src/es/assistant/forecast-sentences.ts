import type { Breeze, Feel, WeatherEvent } from '../../assistant/concepts';
import type { ForecastSentences } from '../../assistant/replies';
import { lower, maybe } from '../../assistant/wording';

export const FALLS = { rain: 'lluvia', snow: 'nieve' };
const TO_FALL = { rain: 'llover', snow: 'nevar' };
const MAY_FALL = { rain: 'llueva', snow: 'nieve' };
const FALLING = { rain: 'lloviendo', snow: 'nevando' };
const LEVELS = { low: 'baja', moderate: 'moderada', high: 'alta' };
const FEELS: Record<Feel, string> = {
  freezing: 'mucho frío',
  cold: 'frío',
  cool: 'fresco',
  mild: 'una temperatura suave',
  warm: 'una temperatura agradable',
  hot: 'calor',
};
const EVENTS: Record<WeatherEvent, string> = {
  storm: 'se esperan tormentas',
  thunder: 'se esperan tormentas',
  gale: 'se espera temporal de viento',
  fog: 'se espera niebla',
  frost: 'se esperan heladas',
  ice: 'hay riesgo de hielo',
  heat: 'se espera calor extremo',
};

const KINDS_OF_DAY = { sunny: 'soleado', dry: 'seco', warm: 'cálido', calm: 'de poco viento' };
const RAIN_STRENGTHS = { light: 'Solo lluvia débil.', moderate: 'Lluvia moderada.', heavy: 'Lluvia fuerte.' };
const WINDINESS: Record<Breeze, string> = {
  calm: 'Casi nada de viento.',
  light: 'Poco viento.',
  moderate: 'Bastante viento.',
  strong: 'Mucho viento.',
  gale: 'Viento peligroso.',
};
const BREEZES: Record<Breeze, string> = {
  calm: 'sin apenas viento',
  light: 'con viento flojo',
  moderate: 'con viento moderado',
  strong: 'con viento fuerte',
  gale: 'con temporal',
};
const withWind = (breeze?: Breeze, force?: string) => maybe`, ${breeze && BREEZES[breeze]} (fuerza ${force})`;

export const forecastSentences: ForecastSentences = {
  now: ({ sky, temperature, feelsLike, breeze, force }) =>
    `Ahora mismo, ${lower(sky)} y ${temperature}${maybe` (sensación de ${feelsLike})`}${withWind(breeze, force)}.`,
  conditions: ({ when, sky, isDry, temperature, breeze, force }) =>
    sky
      ? `${when}, ${lower(sky)}${isDry ? ' y sin lluvia' : ''}, ${temperature}${withWind(breeze, force)}.`
      : `${when} habrá ${temperature}${withWind(breeze, force)}.`,
  days: ({ when, highs, low }) => `${when} habrá máximas de ${highs} y mínimas de hasta ${low}.`,
  temperature: ({ when, isNow, feel, temperature, feelsLike }) =>
    `${when} ${isNow ? 'hace' : 'hará'} ${FEELS[feel]}: ${temperature}${maybe`, con sensación de ${feelsLike}`}.`,
  high: ({ when, temperature }) => `${when}, la máxima es de ${temperature}.`,
  highLow: ({ when, high, low }) => `${when}, la máxima es de ${high} y la mínima de ${low}.`,
  low: ({ when, temperature }) => `${when}, la mínima es de ${temperature}.`,
  feelsLike: ({ when, isNow, feelsLike, temperature }) =>
    `${when} la sensación térmica ${isNow ? 'es' : 'será'} de ${feelsLike}, ` +
    `con una temperatura real de ${temperature}.`,
  fall: ({ what, isLikely, when, chance, hours, amount }) =>
    `${isLikely ? 'Es probable' : 'Puede'} que ${MAY_FALL[what]} ${when}${maybe` (${chance})`}` +
    `${maybe`, sobre todo ${hours}`}${maybe`: alrededor de ${amount}`}.`,
  noFall: ({ what, when, chance }) =>
    `${when} no se espera ${FALLS[what]}${maybe` (solo un ${chance} de probabilidad)`}.`,
  fallDays: ({ what, when, likely, possible }) =>
    likely
      ? `${when}, es probable que ${MAY_FALL[what]} ${likely}${maybe`, y puede que también ${possible}`}.`
      : `${when}, puede que ${MAY_FALL[what]} ${possible}.`,
  fallNow: ({ what, isFalling }) => `Ahora mismo ${isFalling ? '' : 'no '}está ${FALLING[what]}.`,
  amount: ({ what, when, amount }) => `${when} se esperan cerca de ${amount} de ${FALLS[what]}.`,
  rainStrength: ({ strength }) => RAIN_STRENGTHS[strength],
  starts: ({ what, isLikely, when, stops }) =>
    `${isLikely ? 'Se espera' : 'Puede'} que empiece a ${TO_FALL[what]} ${when}${maybe` y pare ${stops}`}.`,
  stops: ({ what, when, starts }) =>
    `Se espera que deje de ${TO_FALL[what]} ${when}${maybe`, tras empezar ${starts}`}.`,
  continues: ({ what, when }) => `No parece que vaya a dejar de ${TO_FALL[what]} ${when}.`,
  event: ({ what, when, mainly }) => `${when} ${EVENTS[what]}${maybe`, sobre todo ${mainly}`}.`,
  noEvent: ({ what, when }) => `${when} no ${EVENTS[what]}.`,
  sky: ({ when, sky, cover, hours }) =>
    `${when}, ${lower(sky)}${maybe`, con un ${cover} de nubosidad`}${maybe` y más claros ${hours}`}.`,
  sunHours: ({ when, length }) => `${when} habrá alrededor de ${length} de sol.`,
  clears: ({ isClearing, when }) =>
    `${isClearing ? 'Se espera que se despeje' : 'No parece que vaya a despejarse'} ${when}.`,
  daysThatAre: ({ kind, isFound, when }) =>
    isFound ? `Habrá tiempo ${KINDS_OF_DAY[kind]} ${when}.` : `No se espera ningún día ${KINDS_OF_DAY[kind]} ${when}.`,
  threshold: ({ isAbove, isMet, limit, when, figure }) => {
    const [passes, utmost] = isAbove ? ['pasará', 'máximo'] : ['bajará', 'mínimo'];
    return `${isMet ? '' : 'no '}se ${passes} de ${limit} ${when}: el ${utmost} es de ${figure}.`;
  },
  breeze: ({ breeze }) => WINDINESS[breeze],
  wind: ({ when, isPeak, name, force, speed, direction, gusts }) =>
    `${when} el viento ${isPeak ? 'llega a' : 'es de'} fuerza ${force} (${lower(name)}): ` +
    `${speed}${maybe` ${direction}`}${maybe`, con rachas de ${gusts}`}.`,
  windDrops: ({ when, force }) => `Se espera que el viento amaine a fuerza ${force} ${when}.`,
  gusts: ({ when, speed }) => `${when} las rachas llegan a ${speed}.`,
  humidity: ({ when, isNow, percent, level }) =>
    `${when} la humedad ${isNow ? 'es' : 'será'} ${LEVELS[level]}, en torno al ${percent}.`,
  uv: ({ when, isPeak, index, band }) =>
    `${when} el índice UV ${isPeak ? 'llega a' : 'es de'} ${index} (${lower(band)}).`,
  sun: ({ what, when, at }) => `${when} el sol ${what === 'sunrise' ? 'sale' : 'se pone'} ${at}.`,
  daylight: ({ when, length }) => `${when} hay ${length} de luz.`,
  polar: ({ when, isDay }) =>
    isDay ? `${when} el sol no se pone: es día polar.` : `${when} el sol no sale: es noche polar.`,
  air: ({ when, band, index }) => `${when} la calidad del aire es ${lower(band)}, con un índice de ${index}.`,
  pollen: ({ when, levels }) =>
    levels ? `Niveles de polen ${when}: ${lower(levels)}.` : `${when} apenas hay polen en el aire.`,
  beaufort: ({ force, name, from, to }) =>
    `La fuerza ${force} de la escala Beaufort es «${lower(name)}»: viento de ${from} ${to ? `a ${to}` : 'o más'}.`,
  conversion: ({ from, to }) => `${from} equivalen a ${to}.`,
  warning: ({ kind, issuer, starts, ends }) =>
    `${kind}, emitido por ${issuer}: ${starts ? `empieza ${starts}` : 'está en vigor'}${maybe` y termina ${ends}`}.`,
  noWarnings: ({ when }) => `De momento no hay avisos oficiales ${when}.`,
  hazard: ({ when, hazards }) => `El pronóstico indica ${lower(hazards)} ${when} (no es un aviso oficial).`,
};
