import type { Breeze, Feel, WeatherEvent } from '../../assistant/concepts';
import type { ForecastSentences } from '../../assistant/replies';
import { maybe } from '../../assistant/wording';
import { asFor, asSubject, at } from '../grammar';

export const FALLS = { rain: '비', snow: '눈' };
const FALLING = { rain: '비가', snow: '눈이' };
const AMOUNTS = { rain: '강수량', snow: '적설량' };
const LEVELS = { low: '건조한 편', moderate: '적당한 편', high: '습한 편' };
const KINDS_OF_DAY = {
  sunny: { found: '맑겠습니다', none: '맑은 날이 없겠습니다' },
  dry: { found: '비가 오지 않겠습니다', none: '비가 안 오는 날이 없겠습니다' },
  calm: { found: '바람이 약하겠습니다', none: '바람이 약한 날이 없겠습니다' },
  warm: { found: '따뜻하겠습니다', none: '따뜻한 날이 없겠습니다' },
};
const STRENGTHS = {
  light: '비는 약하게 오겠습니다.',
  moderate: '비가 제법 오겠지만 폭우는 아닙니다.',
  heavy: '비가 강하게 오겠습니다.',
};
const FEELS: Record<Feel, { now: string; ahead: string }> = {
  freezing: { now: '매우 춥습니다', ahead: '매우 춥겠습니다' },
  cold: { now: '춥습니다', ahead: '춥겠습니다' },
  cool: { now: '쌀쌀합니다', ahead: '쌀쌀하겠습니다' },
  mild: { now: '선선합니다', ahead: '선선하겠습니다' },
  warm: { now: '따뜻합니다', ahead: '따뜻하겠습니다' },
  hot: { now: '덥습니다', ahead: '덥겠습니다' },
};
const EVENTS: Record<WeatherEvent, string> = {
  storm: '폭풍',
  thunder: '천둥·번개',
  gale: '강풍',
  fog: '안개',
  frost: '서리',
  ice: '빙판길',
  heat: '폭염',
};
const BREEZES: Record<Breeze, { now: string; ahead: string }> = {
  calm: { now: '거의 없습니다', ahead: '거의 없겠습니다' },
  light: { now: '약합니다', ahead: '약하겠습니다' },
  moderate: { now: '약간 강합니다', ahead: '약간 강하겠습니다' },
  strong: { now: '강합니다', ahead: '강하겠습니다' },
  gale: { now: '매우 강합니다', ahead: '매우 강하겠습니다' },
};

/** The sky comes as a label, such as 구름 많음, which reads as part of a sentence only in quotes. */
const skyAnd = (sky: string) => `날씨는 ‘${sky}’이고,`;

const endWithWind = (tense: 'now' | 'ahead', breeze?: Breeze, force?: string) =>
  breeze ? `이며, 바람은 ${BREEZES[breeze][tense]}(풍력 ${force}).` : '입니다.';

export const forecastSentences: ForecastSentences = {
  now: ({ sky, temperature, feelsLike, breeze, force }) =>
    `현재 ${skyAnd(sky)} 기온은 ${temperature}${maybe`, 체감 온도는 ${feelsLike}`}${endWithWind('now', breeze, force)}`,
  conditions: ({ when, sky, isDry, temperature, breeze, force }) =>
    `${when} ${sky ? `${skyAnd(sky)} ` : ''}${isDry ? '비 소식 없이 ' : ''}` +
    `기온은 ${temperature}${endWithWind('ahead', breeze, force)}`,
  days: ({ when, highs, low }) => `${when} 최고 기온은 ${highs}이고, 최저 기온은 ${low}까지 내려가겠습니다.`,
  temperature: ({ when, isNow, feel, temperature, feelsLike }) =>
    `${when} 기온은 ${temperature}${maybe`, 체감 온도는 ${feelsLike}`}로 ${FEELS[feel][isNow ? 'now' : 'ahead']}.`,
  high: ({ when, temperature }) => `${when} 최고 기온은 ${temperature}입니다.`,
  highLow: ({ when, high, low }) => `${when} 최고 기온은 ${high}, 최저 기온은 ${low}입니다.`,
  low: ({ when, temperature }) => `${when} 최저 기온은 ${temperature}입니다.`,
  feelsLike: ({ when, isNow, feelsLike, temperature }) =>
    `${when} 체감 온도는 ${feelsLike}, 실제 기온은 ${temperature}${isNow ? '입니다' : '로 예상됩니다'}.`,
  fall: ({ what, isLikely, when, chance, hours, amount }) =>
    `${asFor(when)} ${maybe`주로 ${hours} `}${FALLING[what]} ${isLikely ? '오겠습니다' : '올 수 있습니다'}` +
    `${maybe`(강수확률 ${chance})`}.${maybe` 예상 ${AMOUNTS[what]}은 약 ${amount}입니다.`}`,
  noFall: ({ what, when, chance }) =>
    chance
      ? `${asFor(when)} ${FALLING[what]} 올 가능성이 낮습니다(강수확률 ${chance}).`
      : `${asFor(when)} ${FALLS[what]} 소식이 없습니다.`,
  fallDays: ({ what, when, likely, possible }) => {
    const clauses = [
      likely && `${asFor(likely)} ${FALLING[what]} 오겠`,
      possible && `${asFor(possible)} ${FALLING[what]} 올 수 있`,
    ];
    return `${when && `${when} 예보를 보면 `}${clauses.filter(Boolean).join('고, ')}습니다.`;
  },
  fallNow: ({ what, isFalling }) => `지금은 ${FALLING[what]} ${isFalling ? '오고 있습니다' : '오지 않습니다'}.`,
  amount: ({ what, when, amount }) => `${when} 예상 ${AMOUNTS[what]}은 약 ${amount}입니다.`,
  rainStrength: ({ strength }) => STRENGTHS[strength],
  starts: ({ what, isLikely, when, stops }) =>
    `${at(when)} ${FALLING[what]} ${isLikely ? '시작되겠' : '시작될 수 있'}${maybe`고, ${stops && at(stops)} 그치겠`}습니다.`,
  stops: ({ what, when, starts }) =>
    `${at(when)} ${FALLING[what]} 그치겠습니다.${maybe` 내리기 시작하는 때는 ${starts}입니다.`}`,
  continues: ({ what, when }) => `${asFor(when)} ${FALLING[what]} 그치지 않고 이어지겠습니다.`,
  event: ({ what, when, mainly }) =>
    `${asFor(when)} ${maybe`주로 ${mainly && at(mainly)} `}${asSubject(EVENTS[what])} 예상됩니다.`,
  noEvent: ({ what, when }) => `${asFor(when)} ${EVENTS[what]} 예보가 없습니다.`,
  sky: ({ when, sky, cover, hours }) =>
    `${when} 날씨는 ‘${sky}’${maybe`이고, 구름양은 ${cover}`}입니다.${maybe` ${hours} 가장 맑겠습니다.`}`,
  sunHours: ({ when, length }) => `${when} 일조 시간은 약 ${length}입니다.`,
  clears: ({ isClearing, when }) =>
    isClearing ? `${at(when)} 날이 개겠습니다.` : `${asFor(when)} 날이 개지 않겠습니다.`,
  daysThatAre: ({ kind, isFound, when }) => `${asFor(when)} ${KINDS_OF_DAY[kind][isFound ? 'found' : 'none']}.`,
  threshold: ({ isAbove, isMet, limit, when, figure }) => {
    const [passes, utmost] = isAbove ? ['위로 올라가', '최고'] : ['아래로 내려가', '최저'];
    return `${asFor(when)} ${limit} ${passes}${isMet ? '' : '지 않'}겠습니다. ${utmost} ${figure}입니다.`;
  },
  breeze: ({ breeze }) => `바람이 ${BREEZES[breeze].now}.`,
  wind: ({ when, isPeak, name, force, speed, direction, gusts }) =>
    `${when} ${maybe`풍향은 ${direction}, `}풍속은 ${isPeak ? '최대 ' : ''}${speed}` +
    `(풍력 ${force}, ${name})${maybe`, 최대 순간 풍속은 ${gusts}`}입니다.`,
  windDrops: ({ when, force }) => `${at(when)} 바람이 풍력 ${force}까지 약해지겠습니다.`,
  gusts: ({ when, speed }) => `${when} 최대 순간 풍속은 ${speed}입니다.`,
  humidity: ({ when, isNow, percent, level }) =>
    `${when} 습도는 ${isNow ? '' : '약 '}${percent}로 ${LEVELS[level]}입니다.`,
  uv: ({ when, isPeak, index, band }) =>
    `${when} 자외선 지수는 ${isPeak ? '최고 ' : ''}${index}, ‘${band}’ 단계입니다.`,
  sun: ({ what, when, at: clock }) => `${when} ${what === 'sunrise' ? '일출' : '일몰'} 시각은 ${clock}입니다.`,
  daylight: ({ when, length }) => `${when} 낮의 길이는 ${length}입니다.`,
  polar: ({ when, isDay }) => `${asFor(when)} ${isDay ? '백야여서 해가 지지' : '극야여서 해가 뜨지'} 않습니다.`,
  air: ({ when, band, index }) => `${when} 대기질은 ‘${band}’ 수준이고, 지수는 ${index}입니다.`,
  pollen: ({ when, levels }) =>
    levels ? `${when} 꽃가루 예보는 ${levels}입니다.` : `${asFor(when)} 꽃가루가 거의 없습니다.`,
  beaufort: ({ force, name, from, to }) =>
    `보퍼트 풍력 ${force}등급은 ‘${name}’이고, 풍속은 ${from}${to ? `에서 ${to}` : ' 이상'}입니다.`,
  conversion: ({ from, to }) => `${from}는 ${to}입니다.`,
  warning: ({ kind, issuer, starts, ends }) =>
    `${issuer}에서 발표한 ${asSubject(kind)} ${maybe`${starts}부터 `}${maybe`${ends}까지 `}${starts ? '발효됩니다' : '발효 중입니다'}.`,
  noWarnings: ({ when }) => `${at(when)} 적용되는 기상 특보는 발표되지 않았습니다.`,
  hazard: ({ when, hazards }) => `예보상 ${asFor(when)} ${asSubject(hazards)} 예상됩니다(공식 특보는 아닙니다).`,
};
