import type { ConversationSentences, Note, Suggestions } from '../../assistant/replies';
import { maybe } from '../../assistant/wording';
import { FALLS } from './forecast-sentences';

const NOTES: Record<Note, string> = {
  greeting: '你好！想知道什麼天氣資訊呢？',
  thanks: '不客氣！',
  farewell: '下次見！',
  agreement: '還有其他天氣問題嗎？',
  help:
    '我是天氣小幫手。你可以問我這裡或任何城市7天內的降雨、氣溫、風、日照、空氣品質和警特報。' +
    '我也能告訴你該穿什麼、什麼時候最適合出門。',
  declined: '抱歉，我只能回答跟天氣有關的問題。',
  lacking: '抱歉，我沒有這項資料。我可以告訴你降雨、氣溫、風、日照、空氣品質和警特報。',
  complaint: '不好意思。預報可能失準，我也可能誤會你的意思，請換個問法試試看。',
  accuracy: '兩三天內的預報最可靠。',
  someSun: '看得到一些陽光。',
  noSun: '幾乎看不到太陽。',
  overLand: '以上是陸地上的風力，我沒有浪況資料。',
  noSnowDepth: '我不清楚雪場的積雪狀況。',
  noHail: '應該不會下冰雹。',
  maybeHail: '不排除有冰雹。',
  warningsNotCovered: '我收不到這個地點的官方警特報，請以當地氣象單位的發布為準。',
  pollenNotCovered: '我沒有這個地點的花粉預報。',
  warningsUnavailable: '目前無法查詢官方警特報。',
  airUnavailable: '目前無法取得空氣品質和花粉資料。',
  forecastUnavailable: '目前無法取得那裡的最新預報，請稍後再試。',
  nearestTown: '這是我查得到的離那裡最近的城鎮。',
  townsOnly: '我只有城鎮的預報，沒有高山或大範圍地區的。請試試附近的城鎮。',
  placeOffline: '目前沒有網路，我只能回答已收藏地點的天氣。',
  dry: '無降雨。',
};

export const conversationSentences: ConversationSentences = {
  note: ({ note }) => NOTES[note],
  outOfRange: ({ last }) => `我只有7天的預報，從現在到${last}。`,
  partly: ({ last }) => `預報只有7天，${last}之後的還查不到。`,
  missing: ({ when }) => `預報裡沒有${when}的這項資料。`,
  unknownPlace: ({ name }) => `我找不到叫「${name}」的地方，請試試附近較大的城鎮。`,
  source: ({ name, updated }) => `我依據的是${maybe`${name}在`}${updated}更新的預報。`,
  otherLanguage: ({ languages }) => `抱歉，我不懂你的意思。我可以用${languages}回答天氣問題。`,
  offline: ({ when }) => `目前沒有網路，以上來自${when}儲存的預報。`,
  summaryTitle: ({ weekday, place }) => `${place}${weekday}天氣`,
  summaryWarning: ({ kinds }) => `${kinds}。`,
  summarySky: ({ sky, temperature }) => `${sky}，${temperature}。`,
  summaryFall: ({ what, isLikely, hours, chance }) =>
    `${hours ?? ''}${isLikely ? '很可能' : '有機會'}下${FALLS[what]}${maybe`（${chance}）`}。`,
  summaryWind: ({ force, speed }) => `風力${force}級（${speed}）。`,
};

export const suggestions: Suggestions = {
  andTomorrow: '那明天呢？',
  andWeekend: '那週末呢？',
  andWind: '那風大嗎？',
  rain: '會下雨嗎？',
  temperature: '氣溫幾度？',
  clothes: '該穿什麼？',
  sunscreen: '需要擦防曬嗎？',
  rainStops: '雨什麼時候會停？',
  umbrellaToday: '今天要帶傘嗎？',
  weatherTomorrow: '明天天氣如何？',
  weatherWeekend: '週末天氣如何？',
  frostTonight: '今晚會結霜嗎？',
  windToday: '今天風大嗎？',
  bestDayOut: '哪天最適合散步？',
  warnings: '有天氣特報嗎？',
};
