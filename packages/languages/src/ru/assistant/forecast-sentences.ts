import type { Breeze, Feel, KindOfDay, WeatherEvent } from '../../assistant/concepts';
import type { ForecastSentences } from '../../assistant/replies';
import { lower, maybe } from '../../assistant/wording';

export const FALL = { rain: 'дождь', snow: 'снег' };
const OF_FALL = { rain: 'дождя', snow: 'снега' };

const EVENTS: Record<WeatherEvent, [expected: string, none: string]> = {
  storm: ['возможны гроза или шквалы', 'ни гроз, ни штормового ветра'],
  thunder: ['возможна гроза', 'грозы'],
  gale: ['ожидается штормовой ветер', 'штормового ветра'],
  fog: ['ожидается туман', 'тумана'],
  frost: ['ожидается температура ниже нуля', 'заморозков'],
  ice: ['возможна гололедица', 'гололедицы'],
  heat: ['ожидается сильная жара', 'сильной жары'],
};

const FEELS: Record<Feel, string> = {
  freezing: 'очень холодно',
  cold: 'холодно',
  cool: 'прохладно',
  mild: 'умеренно тепло',
  warm: 'тепло',
  hot: 'жарко',
};

const DAYS: Record<KindOfDay, [found: string, none: string]> = {
  sunny: ['солнечно', 'солнечных'],
  dry: ['сухо', 'сухих'],
  warm: ['тепло', 'тёплых'],
  calm: ['почти безветренно', 'безветренных'],
};

const HUMIDITY = { low: 'низкая', moderate: 'умеренная', high: 'высокая' };

const BREEZES: Record<Breeze, string> = {
  calm: 'почти безветренно',
  light: 'ветер слабый',
  moderate: 'ветер умеренный',
  strong: 'ветер сильный',
  gale: 'ветер штормовой',
};

const WINDINESS: Record<Breeze, string> = {
  calm: 'Почти безветренно.',
  light: 'Ветер несильный.',
  moderate: 'Довольно ветрено.',
  strong: 'Очень ветрено.',
  gale: 'Ветер опасной силы.',
};

const RAIN_STRENGTHS = { light: 'небольшой', moderate: 'умеренный', heavy: 'сильный' };

const POINTS: Record<string, string> = { 1: 'балл', 2: 'балла', 3: 'балла', 4: 'балла' };
const points = (force: string) => `${force} ${POINTS[force] ?? 'баллов'}`;
const upTo = (force: string) => `до ${force} ${force === '1' ? 'балла' : 'баллов'}`;
const withWind = (breeze?: Breeze, force?: string) => maybe`, ${breeze && BREEZES[breeze]} (${force && points(force)})`;
export const windOf = (force: string) => `ветер ${points(force)}`;

/** Spoken figures come in the nominative, so no sentence puts one after a preposition that needs another case. */
export const forecastSentences: ForecastSentences = {
  now: ({ sky, temperature, feelsLike, breeze, force }) =>
    `Сейчас ${lower(sky)}, ${temperature}${maybe`, ощущается как ${feelsLike}`}${withWind(breeze, force)}.`,
  conditions: ({ when, sky, isDry, temperature, breeze, force }) =>
    sky
      ? `${when} ${lower(sky)}${isDry ? ', без осадков' : ''}, ${temperature}${withWind(breeze, force)}.`
      : `Температура ${when} ${temperature}${withWind(breeze, force)}.`,
  days: ({ when, highs, low }) => `${when} дневная температура ${highs}, ночной минимум — ${low}.`,
  temperature: ({ when, isNow, feel, temperature, feelsLike }) =>
    `${when} ${isNow ? '' : 'будет '}${FEELS[feel]}: ${temperature}${maybe`, по ощущениям ${feelsLike}`}.`,
  high: ({ when, temperature }) => `Максимальная температура ${when} — ${temperature}.`,
  highLow: ({ when, high, low }) => `${when} максимум ${high}, минимум ${low}.`,
  low: ({ when, temperature }) => `Минимальная температура ${when} — ${temperature}.`,
  feelsLike: ({ when, isNow, feelsLike, temperature }) =>
    `${when} по ощущениям ${isNow ? '' : 'будет '}${feelsLike}, на термометре ${temperature}.`,
  fall: ({ what, isLikely, when, chance, hours, amount }) =>
    `${when} ${isLikely ? 'ожидается' : 'возможен'} ${FALL[what]}${maybe` (вероятность ${chance})`}${maybe`, в основном ${hours}`}${maybe`, примерно ${amount}`}.`,
  noFall: ({ what, when, chance }) =>
    chance ? `${when} ${FALL[what]} маловероятен (${chance}).` : `${when} ${OF_FALL[what]} не ожидается.`,
  fallDays: ({ what, when, likely, possible }) =>
    `${when} ${FALL[what]} ${[maybe`ожидается ${likely}`, maybe`возможен ${possible}`].filter(Boolean).join(', а ещё ')}.`,
  fallNow: ({ what, isFalling }) => (isFalling ? `Сейчас идёт ${FALL[what]}.` : `Сейчас ${OF_FALL[what]} нет.`),
  amount: ({ what, when, amount }) => `${when} выпадет примерно ${amount} ${what === 'rain' ? 'осадков' : 'снега'}.`,
  rainStrength: ({ strength }) => `Дождь ${RAIN_STRENGTHS[strength]}.`,
  starts: ({ what, isLikely, when, stops }) =>
    `${FALL[what]} ${isLikely ? 'должен' : 'может'} начаться ${when}${maybe` и закончиться ${stops}`}.`,
  stops: ({ what, when, starts }) => `${FALL[what]} должен закончиться ${when}${maybe` (а начнётся ${starts})`}.`,
  continues: ({ what, when }) => `${when} ${FALL[what]}, по прогнозу, не прекратится.`,
  event: ({ what, when, mainly }) => `${when} ${EVENTS[what][0]}${maybe`, в основном ${mainly}`}.`,
  noEvent: ({ what, when }) => `${when} ${EVENTS[what][1]} не ожидается.`,
  sky: ({ when, sky, cover, hours }) =>
    `${when} ${lower(sky)}${/облачн/i.test(sky) ? maybe` (${cover})` : maybe`, облачность ${cover}`}${maybe`, яснее всего ${hours}`}.`,
  sunHours: ({ when, length }) => `Солнца ${when} — примерно ${length}.`,
  clears: ({ isClearing, when }) =>
    isClearing ? `Небо должно проясниться ${when}.` : `${when} прояснений не ожидается.`,
  daysThatAre: ({ kind, isFound, when }) =>
    isFound ? `${DAYS[kind][0]} будет ${when}.` : `${when} ${DAYS[kind][1]} дней не ожидается.`,
  threshold: ({ isAbove, isMet, limit, when, figure }) => {
    const [past, utmost] = isAbove ? ['больше', 'максимум'] : ['меньше', 'минимум'];
    return `${when} ${isMet ? '' : 'не '}ожидается ${past} чем ${limit}: ${utmost} ${figure}.`;
  },
  breeze: ({ breeze }) => WINDINESS[breeze],
  wind: ({ when, isPeak, name, force, speed, direction, gusts }) =>
    `${when} ветер${maybe` ${direction},`} ${isPeak ? 'максимум ' : ''}${speed} (${points(force)}, ${lower(name)})${maybe`, в порывах ${gusts}`}.`,
  windDrops: ({ when, force }) => `${when} ветер должен ослабнуть ${upTo(force)}.`,
  gusts: ({ when, speed }) => `Самые сильные порывы ${when} — ${speed}.`,
  humidity: ({ when, isNow, percent, level }) =>
    `${when} влажность ${HUMIDITY[level]}: ${isNow ? '' : 'примерно '}${percent}.`,
  uv: ({ when, isPeak, index, band }) =>
    `${isPeak ? 'Максимальный ' : ''}УФ-индекс ${when} — ${index} (${lower(band)}).`,
  sun: ({ what, when, at }) => `${what === 'sunrise' ? 'Восход' : 'Закат'} ${when} ${at}.`,
  daylight: ({ when, length }) => `Долгота дня ${when} — ${length}.`,
  polar: ({ when, isDay }) => `${when} солнце не ${isDay ? 'заходит: полярный день' : 'восходит: полярная ночь'}.`,
  air: ({ when, band, index }) => `${when} качество воздуха ${lower(band)}, индекс ${index}.`,
  pollen: ({ when, levels }) => (levels ? `Пыльца ${when}: ${lower(levels)}.` : `${when} пыльцы в воздухе почти нет.`),
  beaufort: ({ force, name, from, to }) =>
    `${points(force)} по шкале Бофорта — это «${lower(name)}»: минимум ${from}${maybe`, максимум ${to}`}.`,
  conversion: ({ from, to }) => `${from} — это ${to}.`,
  warning: ({ kind, issuer, starts, ends }) =>
    `${kind} (${issuer}) ${starts ? `вступит в силу ${starts}` : 'уже действует'}${maybe` и истечёт ${ends}`}.`,
  noWarnings: ({ when }) => `По текущим данным, ${when} официальных предупреждений нет.`,
  hazard: ({ when, hazards }) => `По прогнозу ${when} — ${lower(hazards)} (это не официальное предупреждение).`,
};
