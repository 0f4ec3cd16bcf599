import type { Breeze, Feel, WeatherEvent } from '../../assistant/concepts';
import type { ForecastSentences } from '../../assistant/replies';
import { maybe } from '../../assistant/wording';

export const FALLS = { rain: '雨', snow: '雪' };
const LEVELS = { low: '比较干燥', moderate: '湿度适中', high: '比较潮湿' };
const FEELS: Record<Feel, string> = {
  freezing: '非常冷',
  cold: '比较冷',
  cool: '偏凉',
  mild: '不算太冷',
  warm: '比较暖和',
  hot: '很热',
};
const EVENTS: Record<WeatherEvent, string> = {
  storm: '暴风雨',
  thunder: '雷雨',
  gale: '大风',
  fog: '雾',
  frost: '霜冻',
  ice: '结冰风险',
  heat: '高温天气',
};

const KINDS_OF_DAY = {
  sunny: { found: '是晴天', none: '都没有晴天' },
  dry: { found: '不下雨', none: '每天都可能有雨' },
  warm: { found: '比较暖和', none: '都不太暖和' },
  calm: { found: '风比较小', none: '每天都有风' },
};
const BREEZES: Record<Breeze, string> = {
  calm: '几乎无风',
  light: '有微风',
  moderate: '风稍大',
  strong: '风很大',
  gale: '有大风',
};
const WINDINESS: Record<Breeze, string> = { ...BREEZES, light: '风不大', moderate: '风有点大', gale: '风非常大' };
const STRENGTHS = { light: '雨不大，只是小雨。', moderate: '雨势中等。', heavy: '雨比较大。' };
const withWind = (breeze?: Breeze, force?: string) => maybe`，${breeze && BREEZES[breeze]}（${force}级）`;

export const forecastSentences: ForecastSentences = {
  now: ({ sky, temperature, feelsLike, breeze, force }) =>
    `现在${sky}，气温${temperature}${maybe`，体感${feelsLike}`}${withWind(breeze, force)}。`,
  conditions: ({ when, sky, isDry, temperature, breeze, force }) =>
    `${when}${maybe`${sky}，`}${isDry ? '无雨，' : ''}气温${temperature}${withWind(breeze, force)}。`,
  days: ({ when, highs, low }) => `${when}最高气温${highs}，最低气温${low}。`,
  temperature: ({ when, feel, temperature, feelsLike }) =>
    `${when}${FEELS[feel]}，气温${temperature}${maybe`，体感${feelsLike}`}。`,
  high: ({ when, temperature }) => `${when}最高气温${temperature}。`,
  highLow: ({ when, high, low }) => `${when}最高${high}，最低${low}。`,
  low: ({ when, temperature }) => `${when}最低气温${temperature}。`,
  feelsLike: ({ when, feelsLike, temperature }) => `${when}体感温度${feelsLike}，实际气温${temperature}。`,
  fall: ({ what, isLikely, when, chance, hours, amount }) =>
    `${when}${isLikely ? '很可能' : '可能会'}下${FALLS[what]}${maybe`（概率${chance}）`}` +
    `${maybe`，主要在${hours}`}${maybe`，${FALLS[what]}量约${amount}`}。`,
  noFall: ({ what, when, chance }) => `${when}应该不会下${FALLS[what]}${maybe`（概率${chance}）`}。`,
  fallDays: ({ what, when, likely, possible }) =>
    `${when}${maybe`，${likely}很可能下${FALLS[what]}`}${maybe`，${possible}可能有${FALLS[what]}`}。`,
  fallNow: ({ what, isFalling }) => `现在${isFalling ? '正在' : '没有'}下${FALLS[what]}。`,
  amount: ({ what, when, amount }) => `预计${when}降${FALLS[what]}量约${amount}。`,
  rainStrength: ({ strength }) => STRENGTHS[strength],
  starts: ({ what, isLikely, when, stops }) =>
    `${isLikely ? '预计' : '可能在'}${when}开始下${FALLS[what]}${maybe`，${stops}停`}。`,
  stops: ({ what, when, starts }) => `预计${when}${FALLS[what]}停${maybe`（${starts}开始下）`}。`,
  continues: ({ what, when }) => `预计${when}${FALLS[what]}不会停。`,
  event: ({ what, when, mainly }) => `预计${when}有${EVENTS[what]}${maybe`，主要在${mainly}`}。`,
  noEvent: ({ what, when }) => `预计${when}没有${EVENTS[what]}。`,
  sky: ({ when, sky, cover, hours }) => `${when}${sky}${maybe`，云量${cover}`}${maybe`，${hours}最晴朗`}。`,
  sunHours: ({ when, length }) => `预计${when}日照约${length}。`,
  clears: ({ isClearing, when }) => `预计${when}${isClearing ? '' : '不会'}转晴。`,
  daysThatAre: ({ kind, isFound, when }) => `${when}${KINDS_OF_DAY[kind][isFound ? 'found' : 'none']}。`,
  threshold: ({ isAbove, isMet, limit, when, figure }) =>
    `${when}${isMet ? '会' : '不会'}${isAbove ? `超过${limit}，最高` : `低于${limit}，最低`}${figure}。`,
  breeze: ({ breeze }) => `${WINDINESS[breeze]}。`,
  wind: ({ when, isPeak, name, force, speed, direction, gusts }) =>
    `${when}${maybe`吹${direction}，`}${isPeak ? '最大' : ''}风力${force}级（${name}），` +
    `风速${speed}${maybe`，阵风${gusts}`}。`,
  windDrops: ({ when, force }) => `预计${when}风力减弱到${force}级。`,
  gusts: ({ when, speed }) => `${when}阵风可达${speed}。`,
  humidity: ({ when, isNow, percent, level }) => `${when}${LEVELS[level]}，相对湿度${isNow ? '' : '约'}${percent}。`,
  uv: ({ when, isPeak, index, band }) => `${when}紫外线${band}，指数${isPeak ? '最高' : ''}为${index}。`,
  sun: ({ what, when, at }) => `${when}${what === 'sunrise' ? '日出' : '日落'}时间是${at}。`,
  daylight: ({ when, length }) => `${when}白昼长${length}。`,
  polar: ({ when, isDay }) => (isDay ? `${when}是极昼，太阳不会落下。` : `${when}是极夜，太阳不会升起。`),
  air: ({ when, band, index }) => `${when}空气质量${band}，指数为${index}。`,
  pollen: ({ when, levels }) => (levels ? `${when}花粉浓度：${levels}。` : `${when}空气中几乎没有花粉。`),
  beaufort: ({ force, name, from, to }) => `蒲福风级${force}级叫“${name}”，风速为${from}${to ? `至${to}` : '以上'}。`,
  conversion: ({ from, to }) => `${from}等于${to}。`,
  warning: ({ kind, issuer, starts, ends }) =>
    `${issuer}发布了${kind}，${starts ? `${starts}生效` : '正在生效'}${maybe`，${ends}结束`}。`,
  noWarnings: ({ when }) => `${when}暂无官方预警。`,
  hazard: ({ when, hazards }) => `预报显示${when}有${hazards}（非官方预警）。`,
};
