import type { Breeze, Feel, WeatherEvent } from '../../assistant/concepts';
import type { ForecastSentences } from '../../assistant/replies';
import { maybe } from '../../assistant/wording';

export const FALLS = { rain: '雨', snow: '雪' };
const LEVELS = { low: '偏乾燥', moderate: '濕度適中', high: '偏潮濕' };
const KINDS_OF_DAY = {
  sunny: { found: '是晴天', none: '都沒有晴天' },
  dry: { found: '不會下雨', none: '每天都可能下雨' },
  warm: { found: '天氣溫暖', none: '都不太暖和' },
  calm: { found: '風不大', none: '每天都有風' },
};
const FEELS: Record<Feel, string> = {
  freezing: '非常寒冷',
  cold: '偏冷',
  cool: '稍有涼意',
  mild: '不算太冷',
  warm: '天氣溫暖',
  hot: '天氣炎熱',
};
const EVENTS: Record<WeatherEvent, string> = {
  storm: '有暴風雨',
  thunder: '有雷雨',
  gale: '有強風',
  fog: '起霧',
  frost: '結霜',
  ice: '結冰',
  heat: '出現酷熱高溫',
};
const BREEZES: Record<Breeze, string> = {
  calm: '幾乎沒有風',
  light: '風不大',
  moderate: '風稍大',
  strong: '風很大',
  gale: '風勢非常強',
};
const STRENGTHS = { light: '雨不大，只是小雨。', moderate: '雨勢中等。', heavy: '雨勢偏大。' };
const withWind = (breeze?: Breeze, force?: string) => maybe`，${breeze && BREEZES[breeze]}（${force}級）`;

export const forecastSentences: ForecastSentences = {
  now: ({ sky, temperature, feelsLike, breeze, force }) =>
    `現在${sky}，氣溫${temperature}${maybe`，體感${feelsLike}`}${withWind(breeze, force)}。`,
  conditions: ({ when, sky, isDry, temperature, breeze, force }) =>
    `${when}${maybe`${sky}，`}${isDry ? '不會下雨，' : ''}氣溫${temperature}${withWind(breeze, force)}。`,
  days: ({ when, highs, low }) => `${when}白天高溫${highs}，低溫下探${low}。`,
  temperature: ({ when, feel, temperature, feelsLike }) =>
    `${when}${FEELS[feel]}，氣溫${temperature}${maybe`，體感${feelsLike}`}。`,
  high: ({ when, temperature }) => `${when}最高溫${temperature}。`,
  highLow: ({ when, high, low }) => `${when}最高溫${high}，最低溫${low}。`,
  low: ({ when, temperature }) => `${when}最低溫${temperature}。`,
  feelsLike: ({ when, feelsLike, temperature }) => `${when}體感溫度${feelsLike}，實際氣溫${temperature}。`,
  fall: ({ what, isLikely, when, chance, hours, amount }) =>
    `${when}${isLikely ? '很可能' : '有機會'}下${FALLS[what]}${maybe`（機率${chance}）`}` +
    `${maybe`，集中在${hours}`}${maybe`，${FALLS[what]}量約${amount}`}。`,
  noFall: ({ what, when, chance }) => `${when}應該不會下${FALLS[what]}${maybe`（機率${chance}）`}。`,
  fallDays: ({ what, when, likely, possible }) =>
    `${when}${maybe`，${likely}很可能下${FALLS[what]}`}${maybe`，${possible}有機會下${FALLS[what]}`}。`,
  fallNow: ({ what, isFalling }) => `現在${isFalling ? '正在' : '沒有'}下${FALLS[what]}。`,
  amount: ({ what, when, amount }) => `預估${when}降${FALLS[what]}量約${amount}。`,
  rainStrength: ({ strength }) => STRENGTHS[strength],
  starts: ({ what, isLikely, when, stops }) =>
    `${when}${isLikely ? '應該會' : '可能會'}開始下${FALLS[what]}${maybe`，預估${stops}會停`}。`,
  stops: ({ what, when, starts }) => `預估${when}${FALLS[what]}會停${maybe`（${starts}開始下）`}。`,
  continues: ({ what, when }) => `預估${when}${FALLS[what]}都不會停。`,
  event: ({ what, when, mainly }) => `${when}可能會${EVENTS[what]}${maybe`，主要在${mainly}`}。`,
  noEvent: ({ what, when }) => `${when}應該不會${EVENTS[what]}。`,
  sky: ({ when, sky, cover, hours }) => `${when}${sky}${maybe`，雲量${cover}`}${maybe`，${hours}最晴朗`}。`,
  sunHours: ({ when, length }) => `預估${when}日照約${length}。`,
  clears: ({ isClearing, when }) => `預估${when}${isClearing ? '會' : '不會'}放晴。`,
  daysThatAre: ({ kind, isFound, when }) => `${when}${KINDS_OF_DAY[kind][isFound ? 'found' : 'none']}。`,
  threshold: ({ isAbove, isMet, limit, when, figure }) =>
    `${when}${isMet ? '會' : '不會'}${isAbove ? `超過${limit}，最高` : `低於${limit}，最低`}${figure}。`,
  breeze: ({ breeze }) => `${BREEZES[breeze]}。`,
  wind: ({ when, isPeak, name, force, speed, direction, gusts }) =>
    `${when}${maybe`吹${direction}，`}${isPeak ? '最大' : ''}風力${force}級（${name}），` +
    `風速${speed}${maybe`，陣風${gusts}`}。`,
  windDrops: ({ when, force }) => `預估${when}風力會減弱到${force}級。`,
  gusts: ({ when, speed }) => `${when}陣風可達${speed}。`,
  humidity: ({ when, isNow, percent, level }) => `${when}${LEVELS[level]}，相對濕度${isNow ? '' : '約'}${percent}。`,
  uv: ({ when, isPeak, index, band }) => `${when}紫外線指數${isPeak ? '最高' : ''}為${index}，屬於${band}。`,
  sun: ({ what, when, at }) => `${when}${what === 'sunrise' ? '日出' : '日落'}時間是${at}。`,
  daylight: ({ when, length }) => `${when}白天長${length}。`,
  polar: ({ when, isDay }) => (isDay ? `${when}是永晝，太陽不會落下。` : `${when}是永夜，太陽不會升起。`),
  air: ({ when, band, index }) => `${when}空氣品質為「${band}」等級，指標值${index}。`,
  pollen: ({ when, levels }) => (levels ? `${when}花粉濃度：${levels}。` : `${when}空氣中幾乎沒有花粉。`),
  beaufort: ({ force, name, from, to }) => `蒲福風級${force}級稱為「${name}」，風速${from}${to ? `到${to}` : '以上'}。`,
  conversion: ({ from, to }) => `${from}等於${to}。`,
  warning: ({ kind, issuer, starts, ends }) =>
    `${issuer}已發布${kind}，${starts ? `${starts}起生效` : '目前生效中'}${maybe`，持續到${ends}`}。`,
  noWarnings: ({ when }) => `${when}暫無官方警特報。`,
  hazard: ({ when, hazards }) => `依據預報，${when}要留意${hazards}（非官方警特報）。`,
};
