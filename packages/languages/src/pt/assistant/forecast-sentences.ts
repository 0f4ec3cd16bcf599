import type { Breeze, Feel, WeatherEvent } from '../../assistant/concepts';
import type { ForecastSentences } from '../../assistant/replies';
import { lower, maybe } from '../../assistant/wording';

export const FALLS = { rain: 'chuva', snow: 'neve' };
const TO_FALL = { rain: 'chover', snow: 'nevar' };
const FALLING = { rain: 'chovendo', snow: 'nevando' };
const LEVELS = { low: 'baixa', moderate: 'moderada', high: 'alta' };
const KINDS_OF_DAY = { sunny: 'ensolarado', dry: 'seco', warm: 'quente', calm: 'com pouco vento' };
const RAIN_STRENGTHS = { light: 'Só chuva fraca.', moderate: 'Chuva moderada.', heavy: 'Chuva forte.' };
const WINDINESS: Record<Breeze, string> = {
  calm: 'Quase sem vento.',
  light: 'Pouco vento.',
  moderate: 'Vento moderado.',
  strong: 'Muito vento.',
  gale: 'Ventania perigosa.',
};
const FEELS: Record<Feel, string> = {
  freezing: 'muito frio',
  cold: 'frio',
  cool: 'fresco',
  mild: 'ameno',
  warm: 'agradável',
  hot: 'quente',
};
const EVENTS: Record<WeatherEvent, string> = {
  storm: 'tempestade',
  thunder: 'trovoadas',
  gale: 'ventania',
  fog: 'neblina',
  frost: 'geada',
  ice: 'gelo nas ruas',
  heat: 'calor intenso',
};
const BREEZES: Record<Breeze, string> = {
  calm: 'quase sem vento',
  light: 'com vento fraco',
  moderate: 'com vento moderado',
  strong: 'com vento forte',
  gale: 'com ventania',
};

const withWind = (breeze?: Breeze, force?: string) => maybe`, ${breeze && BREEZES[breeze]} (força ${force})`;

/** Inside a sentence, a label that is an adjective needs a noun: "tempo nublado". */
const skyPhrase = (sky: string) => lower(sky.endsWith('ado') ? `tempo ${sky}` : sky);

/** A range brings its own preposition: "de 10° a 15°". */
const ofDegrees = (degrees: string) => (degrees.startsWith('de ') ? degrees : `de ${degrees}`);

export const forecastSentences: ForecastSentences = {
  now: ({ sky, temperature, feelsLike, breeze, force }) =>
    `Agora, ${skyPhrase(sky)} e ${temperature}${maybe` (sensação de ${feelsLike})`}${withWind(breeze, force)}.`,
  conditions: ({ when, sky, isDry, temperature, breeze, force }) =>
    sky
      ? `${when}, ${skyPhrase(sky)}${isDry ? ' e sem chuva' : ''}, ${temperature}${withWind(breeze, force)}.`
      : `${when}, a temperatura será ${ofDegrees(temperature)}${withWind(breeze, force)}.`,
  days: ({ when, highs, low }) => `${when}, as máximas serão ${ofDegrees(highs)} e as mínimas chegam a ${low}.`,
  temperature: ({ when, isNow, feel, temperature, feelsLike }) =>
    `${when} ${isNow ? 'está' : 'vai estar'} ${FEELS[feel]}: ${temperature}${maybe`, com sensação ${feelsLike && ofDegrees(feelsLike)}`}.`,
  high: ({ when, temperature }) => `A máxima ${when} é de ${temperature}.`,
  highLow: ({ when, high, low }) => `${when}, a máxima é de ${high} e a mínima, de ${low}.`,
  low: ({ when, temperature }) => `A mínima ${when} é de ${temperature}.`,
  feelsLike: ({ when, isNow, feelsLike, temperature }) =>
    `${when}, a sensação térmica ${isNow ? 'é' : 'será'} ${ofDegrees(feelsLike)}, com temperatura ${ofDegrees(temperature)}.`,
  fall: ({ what, isLikely, when, chance, hours, amount }) =>
    `${isLikely ? 'Deve' : 'Pode'} ${TO_FALL[what]} ${when}${maybe` (${chance} de chance)`}${maybe`, principalmente ${hours}`}${maybe`, com cerca de ${amount}`}.`,
  noFall: ({ what, when, chance }) =>
    chance ? `Não deve ${TO_FALL[what]} ${when} (${chance} de chance).` : `Não há previsão de ${FALLS[what]} ${when}.`,
  fallDays: ({ what, when, likely, possible }) =>
    `${when}, ${[maybe`deve ${TO_FALL[what]} ${likely}`, maybe`pode ${TO_FALL[what]} ${possible}`].filter(Boolean).join(', e ')}.`,
  fallNow: ({ what, isFalling }) => `${isFalling ? 'Está' : 'Não está'} ${FALLING[what]} agora.`,
  amount: ({ what, when, amount }) => `A previsão é de cerca de ${amount} de ${FALLS[what]} ${when}.`,
  rainStrength: ({ strength }) => RAIN_STRENGTHS[strength],
  starts: ({ what, isLikely, when, stops }) =>
    `${isLikely ? 'Deve' : 'Pode'} começar a ${TO_FALL[what]} ${when}${maybe` e parar ${stops}`}.`,
  stops: ({ what, when, starts }) => `Deve parar de ${TO_FALL[what]} ${when}${maybe`, depois de começar ${starts}`}.`,
  continues: ({ what, when }) => `Não deve parar de ${TO_FALL[what]} ${when}.`,
  event: ({ what, when, mainly }) =>
    `Há ${what === 'ice' ? 'risco' : 'previsão'} de ${EVENTS[what]} ${when}${maybe`, principalmente ${mainly}`}.`,
  noEvent: ({ what, when }) => `Não há previsão de ${EVENTS[what]} ${when}.`,
  sky: ({ when, sky, cover, hours }) =>
    `${when}, ${skyPhrase(sky)}${maybe`, com ${cover} de nebulosidade`}${maybe` e céu mais aberto ${hours}`}.`,
  sunHours: ({ when, length }) => `A previsão é de cerca de ${length} de sol ${when}.`,
  clears: ({ isClearing, when }) => `O tempo ${isClearing ? '' : 'não '}deve abrir ${when}.`,
  daysThatAre: ({ kind, isFound, when }) =>
    isFound
      ? `O tempo deve ficar ${KINDS_OF_DAY[kind]} ${when}.`
      : `Não há previsão de dia ${KINDS_OF_DAY[kind]} ${when}.`,
  threshold: ({ isAbove, isMet, limit, when, figure }) => {
    const [passes, utmost] = isAbove ? ['passar de', 'máximo'] : ['ficar abaixo de', 'mínimo'];
    return `${isMet ? 'Deve' : 'Não deve'} ${passes} ${limit} ${when}: o ${utmost} previsto é ${figure}.`;
  },
  breeze: ({ breeze }) => WINDINESS[breeze],
  wind: ({ when, isPeak, name, force, speed, direction, gusts }) =>
    `${when}, o vento${maybe` ${direction}`} ${isPeak ? 'atinge' : 'tem'} força ${force} (${lower(name)}): ${speed}${maybe`, com rajadas de ${gusts}`}.`,
  windDrops: ({ when, force }) => `O vento deve diminuir para força ${force} ${when}.`,
  gusts: ({ when, speed }) => `As rajadas chegam a ${speed} ${when}.`,
  humidity: ({ when, isNow, percent, level }) =>
    `${when}, a umidade ${isNow ? 'está' : 'fica'} ${LEVELS[level]}, em torno de ${percent}.`,
  uv: ({ when, isPeak, index, band }) => `${when}, o índice UV ${isPeak ? 'chega a' : 'é'} ${index} (${lower(band)}).`,
  sun: ({ what, when, at }) => `${when}, o sol ${what === 'sunrise' ? 'nasce' : 'se põe'} ${at}.`,
  daylight: ({ when, length }) => `${when}, o dia tem ${length} de luz.`,
  polar: ({ when, isDay }) =>
    isDay ? `${when}, o sol não se põe: é dia polar.` : `${when}, o sol não nasce: é noite polar.`,
  air: ({ when, band, index }) => `${when}, a qualidade do ar é ${lower(band)}, com índice ${index}.`,
  pollen: ({ when, levels }) =>
    levels ? `Nível de pólen ${when}: ${lower(levels)}.` : `Quase não há pólen no ar ${when}.`,
  beaufort: ({ force, name, from, to }) =>
    `Na escala Beaufort, força ${force} significa “${lower(name)}”: de ${from} ${to ? `a ${to}` : 'ou mais'}.`,
  conversion: ({ from, to }) => `${from} é o mesmo que ${to}.`,
  warning: ({ kind, issuer, starts, ends }) =>
    `${kind} emitido por ${issuer}: ${starts ? `começa ${starts}` : 'está em vigor'}${maybe` e termina ${ends}`}.`,
  noWarnings: ({ when }) => `Por enquanto, não há alertas oficiais ${when}.`,
  hazard: ({ when, hazards }) => `A previsão indica ${lower(hazards)} ${when} (não é um alerta oficial).`,
};
