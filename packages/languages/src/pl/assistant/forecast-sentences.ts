import type { Breeze, Feel, KindOfDay, WeatherEvent } from '../../assistant/concepts';
import type { ForecastSentences } from '../../assistant/replies';
import { lower, maybe } from '../../assistant/wording';

export const FALL = { rain: 'deszcz', snow: 'śnieg' };
const OF_FALL = { rain: 'deszczu', snow: 'śniegu' };

const EVENTS: Record<WeatherEvent, [expected: string, none: string]> = {
  storm: ['możliwe są burze lub wichury', 'burz ani wichur'],
  thunder: ['możliwe są burze', 'burz'],
  gale: ['prognozowana jest wichura', 'wichury'],
  fog: ['prognozowana jest mgła', 'mgły'],
  frost: ['prognozowany jest mróz', 'mrozu ani przymrozków'],
  ice: ['może być ślisko', 'oblodzenia'],
  heat: ['prognozowany jest upał', 'upałów'],
};

const FEELS: Record<Feel, string> = {
  freezing: 'bardzo zimno',
  cold: 'zimno',
  cool: 'chłodno',
  mild: 'dość ciepło',
  warm: 'ciepło',
  hot: 'gorąco',
};

const DAYS: Record<KindOfDay, [found: string, none: string]> = {
  sunny: ['słonecznie', 'słoneczny dzień'],
  dry: ['sucho', 'dzień bez opadów'],
  warm: ['ciepło', 'ciepły dzień'],
  calm: ['prawie bezwietrznie', 'bezwietrzny dzień'],
};

const HUMIDITY = { low: 'niska', moderate: 'umiarkowana', high: 'wysoka' };

const BREEZES: Record<Breeze, string> = {
  calm: 'prawie bezwietrznie',
  light: 'wiatr słaby',
  moderate: 'wiatr umiarkowany',
  strong: 'wiatr silny',
  gale: 'wichura',
};
const WINDINESS: Record<Breeze, string> = {
  calm: 'Prawie bezwietrznie.',
  light: 'Dość spokojnie.',
  moderate: 'Dość wietrznie.',
  strong: 'Bardzo wietrznie.',
  gale: 'Niebezpiecznie silny wiatr.',
};

const RAIN_STRENGTHS = { light: 'słabe', moderate: 'umiarkowane', heavy: 'intensywne' };

const withWind = (breeze?: Breeze, force?: string) =>
  maybe`, ${breeze && BREEZES[breeze]} (${force} w skali Beauforta)`;
const itIs = (isNow: boolean) => (isNow ? 'jest' : 'będzie');

/** Spoken figures come in the nominative, so no sentence puts one after a preposition that needs another case. */
export const forecastSentences: ForecastSentences = {
  now: ({ sky, temperature, feelsLike, breeze, force }) =>
    `Teraz ${lower(sky)}, ${temperature}${maybe`, odczuwalna ${feelsLike}`}${withWind(breeze, force)}.`,
  conditions: ({ when, sky, isDry, temperature, breeze, force }) =>
    sky
      ? `${when} ${lower(sky)}${isDry ? ', bez opadów' : ''}, ${temperature}${withWind(breeze, force)}.`
      : `Temperatura ${when} ${temperature}${withWind(breeze, force)}.`,
  days: ({ when, highs, low }) => `${when} temperatura maksymalna ${highs}, a w najchłodniejszą noc ${low}.`,
  temperature: ({ when, isNow, feel, temperature, feelsLike }) =>
    `${when} ${itIs(isNow)} ${FEELS[feel]}: ${temperature}${maybe`, odczuwalna ${feelsLike}`}.`,
  high: ({ when, temperature }) => `${when} temperatura maksymalna to ${temperature}.`,
  highLow: ({ when, high, low }) => `${when} maksymalnie ${high}, minimalnie ${low}.`,
  low: ({ when, temperature }) => `${when} temperatura minimalna to ${temperature}.`,
  feelsLike: ({ when, isNow, feelsLike, temperature }) =>
    `${when} temperatura odczuwalna ${isNow ? 'wynosi' : 'wyniesie'} ${feelsLike}, a rzeczywista ${temperature}.`,
  fall: ({ what, isLikely, when, chance, hours, amount }) =>
    `${when} ${isLikely ? 'prawdopodobnie będzie' : 'może'} padać ${FALL[what]}${maybe` (${chance})`}` +
    `${maybe`, głównie ${hours}`}${maybe`, mniej więcej ${amount}`}.`,
  noFall: ({ what, when, chance }) =>
    chance ? `${when} ${FALL[what]} jest mało prawdopodobny (${chance}).` : `${when} nie powinno być ${OF_FALL[what]}.`,
  fallDays: ({ what, when, likely, possible }) =>
    `${when} ${FALL[what]} jest ` +
    `${[maybe`prawdopodobny ${likely}`, maybe`możliwy ${possible}`].filter(Boolean).join(', a ')}.`,
  fallNow: ({ what, isFalling }) => `W tej chwili ${isFalling ? `pada ${FALL[what]}` : `${FALL[what]} nie pada`}.`,
  amount: ({ what, when, amount }) => `${when} prognoza przewiduje mniej więcej ${amount} ${OF_FALL[what]}.`,
  rainStrength: ({ strength }) => `Opady raczej ${RAIN_STRENGTHS[strength]}.`,
  starts: ({ what, isLikely, when, stops }) =>
    `${FALL[what]} ${isLikely ? 'powinien' : 'może'} zacząć się ${when}${maybe`, a skończyć ${stops}`}.`,
  stops: ({ what, when, starts }) => `${FALL[what]} powinien ustać ${when}${maybe` (zacznie padać ${starts})`}.`,
  continues: ({ what, when }) => `${when} ${FALL[what]} raczej nie przestanie padać.`,
  event: ({ what, when, mainly }) => `${when} ${EVENTS[what][0]}${maybe`, głównie ${mainly}`}.`,
  noEvent: ({ what, when }) => `${when} nie powinno być ${EVENTS[what][1]}.`,
  sky: ({ when, sky, cover, hours }) =>
    `${when} ${lower(sky)}${/zachmurz/i.test(sky) ? maybe` (${cover})` : maybe`, zachmurzenie ${cover}`}` +
    `${maybe`, najpogodniej ${hours}`}.`,
  sunHours: ({ when, length }) => `${when} mniej więcej ${length} słońca.`,
  clears: ({ isClearing, when }) =>
    isClearing ? `Powinno się przejaśnić ${when}.` : `${when} raczej się nie przejaśni.`,
  daysThatAre: ({ kind, isFound, when }) =>
    isFound ? `${DAYS[kind][0]} powinno być ${when}.` : `${when} nie zapowiada się żaden ${DAYS[kind][1]}.`,
  threshold: ({ isAbove, isMet, limit, when, figure }) => {
    const [past, utmost] = isAbove ? ['więcej', 'maksymalnie'] : ['mniej', 'minimalnie'];
    return `${when} ${isMet ? '' : 'nie '}powinno być ${past} niż ${limit}: ${utmost} ${figure}.`;
  },
  breeze: ({ breeze }) => WINDINESS[breeze],
  wind: ({ when, isPeak, name, force, speed, direction, gusts }) =>
    `${when} wiatr${maybe` ${direction}`} ${isPeak ? 'osiągnie' : 'ma prędkość'} ${speed} ` +
    `(${force} w skali Beauforta, ${lower(name)})${maybe`, w porywach ${gusts}`}.`,
  windDrops: ({ when, force }) => `${when} wiatr powinien osłabnąć do ${force} w skali Beauforta.`,
  gusts: ({ when, speed }) => `Najsilniejsze porywy ${when} to ${speed}.`,
  humidity: ({ when, isNow, percent, level }) =>
    `${when} wilgotność ${itIs(isNow)} ${HUMIDITY[level]}: ${isNow ? '' : 'około '}${percent}.`,
  uv: ({ when, isPeak, index, band }) =>
    `${when} indeks UV ${isPeak ? 'osiągnie' : 'wynosi'} ${index} (${lower(band)}).`,
  sun: ({ what, when, at }) => `${when} słońce ${what === 'sunrise' ? 'wschodzi' : 'zachodzi'} ${at}.`,
  daylight: ({ when, length }) => `Długość dnia ${when}: ${length}.`,
  polar: ({ when, isDay }) =>
    `${when} słońce nie ${isDay ? 'zachodzi: trwa dzień polarny' : 'wschodzi: trwa noc polarna'}.`,
  air: ({ when, band, index }) => `Jakość powietrza ${when}: ${lower(band)} (indeks ${index}).`,
  pollen: ({ when, levels }) =>
    levels ? `Stężenie pyłków ${when}: ${lower(levels)}.` : `${when} prawie nic nie pyli.`,
  beaufort: ({ force, name, from, to }) =>
    `${force} w skali Beauforta to „${lower(name)}”: co najmniej ${from}${maybe`, najwyżej ${to}`}.`,
  conversion: ({ from, to }) => `${from} to ${to}.`,
  warning: ({ kind, issuer, starts, ends }) =>
    `${kind} (${issuer}) ${starts ? `zacznie obowiązywać ${starts}` : 'już obowiązuje'}${maybe` i wygaśnie ${ends}`}.`,
  noWarnings: ({ when }) => `Według obecnych danych ${when} nie obowiązują żadne oficjalne ostrzeżenia.`,
  hazard: ({ when, hazards }) => `${when} w prognozie: ${lower(hazards)} (to nie jest oficjalne ostrzeżenie).`,
};
