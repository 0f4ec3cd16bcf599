import type { ConversationSentences, Note, Suggestions } from '../../assistant/replies';
import { maybe } from '../../assistant/wording';
import { FALLS } from './forecast-sentences';

const NOTES: Record<Note, string> = {
  greeting: '你好！想问哪天、哪里的天气？',
  thanks: '不客气！',
  farewell: '再见！',
  agreement: '还想了解别的天气吗？',
  help:
    '我是天气助手。你可以问我本地或任何城市7天内的降雨、气温、风、日照、空气质量和预警。' +
    '我也能告诉你该穿什么、什么时候最适合出门。',
  declined: '抱歉，我只能回答天气方面的问题。',
  lacking: '抱歉，我没有这项数据。我可以告诉你降雨、气温、风、日照、空气质量和预警。',
  complaint: '抱歉。预报会有偏差，我也可能理解错，可以换个问法试试。',
  accuracy: '两三天内的预报最可靠。',
  someSun: '能见到一些阳光。',
  noSun: '基本见不到太阳。',
  overLand: '以上是陆地上的风力，我没有浪高数据。',
  noSnowDepth: '我没有雪道的积雪数据。',
  noHail: '应该不会下冰雹。',
  maybeHail: '不排除下冰雹的可能。',
  warningsNotCovered: '我收不到这个地方的官方预警，请以当地气象部门的发布为准。',
  pollenNotCovered: '我没有这个地方的花粉预报。',
  warningsUnavailable: '暂时无法查询官方预警。',
  airUnavailable: '暂时无法获取空气质量和花粉数据。',
  forecastUnavailable: '暂时无法获取那里的最新预报，请稍后再试。',
  nearestTown: '这是我能查到的离那里最近的城镇。',
  townsOnly: '我只有城镇的预报，没有高山或大片地区的。请试试附近的城镇。',
  placeOffline: '当前没有网络，我只能回答已收藏地点的天气。',
  dry: '无降水。',
};

export const conversationSentences: ConversationSentences = {
  note: ({ note }) => NOTES[note],
  outOfRange: ({ last }) => `我只有7天的预报，从现在到${last}。`,
  partly: ({ last }) => `预报只有7天，${last}之后的还查不到。`,
  missing: ({ when }) => `预报里没有${when}的这项数据。`,
  unknownPlace: ({ name }) => `我找不到叫“${name}”的地方，请试试附近较大的城市。`,
  source: ({ name, updated }) => `我依据的是${maybe`${name}在`}${updated}更新的预报。`,
  otherLanguage: ({ languages }) => `抱歉，我没看懂。我可以用${languages}回答天气问题。`,
  offline: ({ when }) => `当前没有网络，以上来自${when}保存的预报。`,
  summaryTitle: ({ weekday, place }) => `${place}${weekday}天气`,
  summaryWarning: ({ kinds }) => `${kinds}。`,
  summarySky: ({ sky, temperature }) => `${sky}，${temperature}。`,
  summaryFall: ({ what, isLikely, hours, chance }) =>
    `${hours ?? ''}${isLikely ? '很可能' : '可能'}有${FALLS[what]}${maybe`（${chance}）`}。`,
  summaryWind: ({ force, speed }) => `风力${force}级（${speed}）。`,
};

export const suggestions: Suggestions = {
  andTomorrow: '那明天呢？',
  andWeekend: '那周末呢？',
  andWind: '那风大吗？',
  rain: '会下雨吗？',
  temperature: '气温多少度？',
  clothes: '该穿什么？',
  sunscreen: '需要防晒吗？',
  rainStops: '雨什么时候停？',
  umbrellaToday: '今天要带伞吗？',
  weatherTomorrow: '明天天气怎么样？',
  weatherWeekend: '周末天气怎么样？',
  frostTonight: '今晚会有霜冻吗？',
  windToday: '今天风大吗？',
  bestDayOut: '哪天最适合散步？',
  warnings: '有天气预警吗？',
};
