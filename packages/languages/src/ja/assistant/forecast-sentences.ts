import type { Breeze, Feel, WeatherEvent } from '../../assistant/concepts';
import type { ForecastSentences } from '../../assistant/replies';
import { maybe } from '../../assistant/wording';
import { asFor, at, of } from '../grammar';

export const FALLS = { rain: '雨', snow: '雪' };
const AMOUNTS = { rain: '雨量', snow: '降雪量' };
const LEVELS = { low: '低め', moderate: 'ちょうどよいくらい', high: '高め' };
const KINDS_OF_DAY = { sunny: '晴れる', dry: '雨が降らない', warm: '暖かくなる', calm: '風が穏やかな' };
const STRENGTHS = {
  light: '弱い雨でしょう。',
  moderate: '本降りになりそうですが、大雨ではありません。',
  heavy: '強い雨になりそうです。',
};
const FEELS: Record<Feel, string> = {
  freezing: '厳しい寒さ',
  cold: '寒い',
  cool: '肌寒い',
  mild: '過ごしやすい',
  warm: '暖かい',
  hot: '暑い',
};
const EVENTS: Record<WeatherEvent, string> = {
  storm: '荒れた天気になる',
  thunder: '雷雨の',
  gale: '強風の',
  fog: '霧が出る',
  frost: '霜が降りる',
  ice: '路面が凍結する',
  heat: '厳しい暑さになる',
};
const BREEZES: Record<Breeze, string> = {
  calm: '穏やか',
  light: '弱め',
  moderate: 'やや強い',
  strong: '強い',
  gale: '非常に強い',
};

const is = (isNow: boolean) => (isNow ? 'です' : 'でしょう');
const endWithWind = (ending: string, breeze?: Breeze, force?: string) =>
  `${maybe`、風は${breeze && BREEZES[breeze]}`}${ending}${maybe`（風力${force}）`}。`;

export const forecastSentences: ForecastSentences = {
  now: ({ sky, temperature, feelsLike, breeze, force }) =>
    `現在は${sky}で、気温は${temperature}${maybe`、体感は${feelsLike}`}${endWithWind('です', breeze, force)}`,
  conditions: ({ when, sky, isDry, temperature, breeze, force }) =>
    `${asFor(when)}${maybe`${sky}で、`}${isDry ? '雨の心配はなく、' : ''}` +
    `気温は${temperature}${endWithWind('でしょう', breeze, force)}`,
  days: ({ when, highs, low }) => `${of(when)}最高気温は${highs}で、最低気温は${low}まで下がるでしょう。`,
  temperature: ({ when, isNow, feel, temperature, feelsLike }) =>
    `${of(when)}気温は${temperature}${maybe`、体感は${feelsLike}`}で、${FEELS[feel]}${is(isNow)}。`,
  high: ({ when, temperature }) => `${of(when)}最高気温は${temperature}です。`,
  highLow: ({ when, high, low }) => `${of(when)}最高気温は${high}、最低気温は${low}です。`,
  low: ({ when, temperature }) => `${of(when)}最低気温は${temperature}です。`,
  feelsLike: ({ when, isNow, feelsLike, temperature }) =>
    `${of(when)}体感温度は${feelsLike}、実際の気温は${temperature}${is(isNow)}。`,
  fall: ({ what, isLikely, when, chance, hours, amount }) =>
    `${asFor(when)}${maybe`${hours}を中心に`}${FALLS[what]}が` +
    `${isLikely ? '降りそうです' : '降るかもしれません'}${maybe`（降水確率${chance}）`}。` +
    `${maybe`${AMOUNTS[what]}は約${amount}の見込みです。`}`,
  noFall: ({ what, when, chance }) =>
    chance
      ? `${asFor(when)}${FALLS[what]}の可能性は低いでしょう（降水確率${chance}）。`
      : `${asFor(when)}${FALLS[what]}の予報はありません。`,
  fallDays: ({ what, when, likely, possible }) =>
    `${when && `${when}の予報では、`}${maybe`${likely}は${FALLS[what]}になりそうです。`}` +
    `${maybe`${possible}${likely ? 'も' : 'は'}${FALLS[what]}の可能性があります。`}`,
  fallNow: ({ what, isFalling }) => `現在、${FALLS[what]}${isFalling ? 'が降っています' : 'は降っていません'}。`,
  amount: ({ what, when, amount }) => `${of(when)}${AMOUNTS[what]}は約${amount}の見込みです。`,
  rainStrength: ({ strength }) => STRENGTHS[strength],
  starts: ({ what, isLikely, when, stops }) =>
    `${FALLS[what]}は${at(when)}降り始める${isLikely ? '見込みです' : 'かもしれません'}。` +
    `${maybe`やむのは${stops}でしょう。`}`,
  stops: ({ what, when, starts }) =>
    `${FALLS[what]}は${at(when)}やむ見込みです。${maybe`降り始めは${starts}でしょう。`}`,
  continues: ({ what, when }) => `${asFor(when)}${FALLS[what]}が降り続く見込みです。`,
  event: ({ what, when, mainly }) => `${asFor(when)}${maybe`${mainly}を中心に`}${EVENTS[what]}おそれがあります。`,
  noEvent: ({ what, when }) => `${asFor(when)}${EVENTS[what]}心配はなさそうです。`,
  sky: ({ when, sky, cover, hours }) =>
    `${asFor(when)}${sky}${maybe`で、雲の量は${cover}`}です。${maybe`いちばん晴れるのは${hours}です。`}`,
  sunHours: ({ when, length }) => `${of(when)}日照時間は約${length}の見込みです。`,
  clears: ({ isClearing, when }) =>
    isClearing ? `${at(when)}晴れてくる見込みです。` : `${asFor(when)}晴れそうにありません。`,
  daysThatAre: ({ kind, isFound, when }) =>
    `${asFor(when)}${KINDS_OF_DAY[kind]}${isFound ? '見込みです' : '日がなさそうです'}。`,
  threshold: ({ isAbove, isMet, limit, when, figure }) => {
    const [passes, moves, utmost] = isAbove ? ['上回', '上がる', '高くても'] : ['下回', '下がる', '低くても'];
    return isMet
      ? `${asFor(when)}${limit}を${passes}り、${figure}まで${moves}見込みです。`
      : `${asFor(when)}${limit}を${passes}らず、${utmost}${figure}の見込みです。`;
  },
  breeze: ({ breeze }) => `風は${BREEZES[breeze]}です。`,
  wind: ({ when, isPeak, name, force, speed, direction, gusts }) =>
    `${asFor(when)}${maybe`${direction}で、`}風速は${isPeak ? '最大' : ''}${speed}` +
    `（風力${force}・${name}）${maybe`、最大瞬間風速は${gusts}`}です。`,
  windDrops: ({ when, force }) => `風は${at(when)}風力${force}まで弱まる見込みです。`,
  gusts: ({ when, speed }) => `${of(when)}最大瞬間風速は${speed}です。`,
  humidity: ({ when, isNow, percent, level }) =>
    `${of(when)}湿度は${percent}${isNow ? '' : '前後'}で、${LEVELS[level]}${is(isNow)}。`,
  uv: ({ when, isPeak, index, band }) => `${of(when)}紫外線は${band}です（UV指数は${isPeak ? '最大' : ''}${index}）。`,
  sun: ({ what, when, at: clock }) => `${of(when)}${what === 'sunrise' ? '日の出' : '日の入り'}は${clock}です。`,
  daylight: ({ when, length }) => `${of(when)}昼の長さは${length}です。`,
  polar: ({ when, isDay }) => `${asFor(when)}${isDay ? '白夜で、日が沈みません' : '極夜で、日が昇りません'}。`,
  air: ({ when, band, index }) => `${of(when)}空気質は「${band}」で、指数は${index}です。`,
  pollen: ({ when, levels }) =>
    levels ? `${of(when)}花粉の飛散状況は、${levels}です。` : `${asFor(when)}花粉の飛散はほとんどありません。`,
  beaufort: ({ force, name, from, to }) =>
    `ビューフォート風力階級の風力${force}は「${name}」で、風速は${from}${to ? `から${to}` : '以上'}です。`,
  conversion: ({ from, to }) => `${from}は${to}です。`,
  warning: ({ kind, issuer, starts, ends }) =>
    `${issuer}から${kind}が出ています（${starts ?? '現在'}から${maybe`${ends}まで`}）。`,
  noWarnings: ({ when }) => `今のところ、${when && `${when}を対象とする`}警報・注意報は出ていません。`,
  hazard: ({ when, hazards }) => `予報では、${asFor(when)}${hazards}のおそれがあります（公式の警報ではありません）。`,
};
