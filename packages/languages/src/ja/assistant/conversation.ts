import type { ConversationSentences, Note, Suggestions } from '../../assistant/replies';
import { maybe } from '../../assistant/wording';
import { at, of } from '../grammar';
import { FALLS } from './forecast-sentences';

const NOTES: Record<Note, string> = {
  greeting: 'はい、天気のアシスタントです！何をお調べしましょうか？',
  thanks: 'どういたしまして！',
  farewell: 'またいつでもどうぞ！',
  agreement: 'ほかにも天気について知りたいことはありますか？',
  help:
    '天気のアシスタントです。この地点やほかの街の雨、気温、風、日差し、空気質、警報について、' +
    '7日分の予報からお答えします。服装や、お出かけによい時間もご案内できます。',
  declined: 'すみません、お答えできるのは天気のことだけです。',
  lacking: 'すみません、その情報はありません。雨、気温、風、日差し、空気質、警報ならお答えできます。',
  complaint: '申し訳ありません。予報が外れたり、質問を取り違えたりすることがあります。別の言い方でお試しください。',
  accuracy: '精度が高いのは2、3日先までです。',
  someSun: '晴れ間があります。',
  noSun: '日差しはほとんどありません。',
  overLand: 'わかるのは陸上の風だけで、波の情報はありません。',
  noSnowDepth: 'ゲレンデの積雪量はわかりません。',
  noHail: 'ひょうの心配はなさそうです。',
  maybeHail: 'ひょうが降る可能性もあります。',
  warningsNotCovered: 'この地点の警報・注意報は受信していないため、現地の気象機関の発表をご確認ください。',
  pollenNotCovered: 'この地点の花粉予報には対応していません。',
  warningsUnavailable: '現在、警報・注意報を確認できません。',
  airUnavailable: '現在、空気質と花粉の情報を取得できません。',
  forecastUnavailable: 'その地点の最新の予報を取得できません。少し待ってからお試しください。',
  nearestTown: 'いちばん近い地点の予報です。',
  townsOnly: '山や広い地域の予報はありません。近くの市や町でお試しください。',
  placeOffline: 'オフラインのため、お答えできるのは登録地点の天気だけです。',
  dry: '降水なし。',
};

export const conversationSentences: ConversationSentences = {
  note: ({ note }) => NOTES[note],
  outOfRange: ({ last }) => `予報でわかるのは、今から${last}までの7日間だけです。`,
  partly: ({ last }) => `予報は${last}までの7日間なので、お答えできるのはここまでです。`,
  missing: ({ when }) => `${of(when)}予報には、その情報がありません。`,
  unknownPlace: ({ name }) => `「${name}」の予報は見つかりませんでした。近くの市や町の名前でお試しください。`,
  source: ({ name, updated }) => `${at(updated)}更新された${maybe`${name}の`}予報をもとにしています。`,
  otherLanguage: ({ languages }) =>
    `すみません、よくわかりませんでした。天気の質問には、${languages}でお答えできます。`,
  offline: ({ when }) => `オフラインのため、${at(when)}保存した予報でお答えしています。`,
  summaryTitle: ({ weekday, place }) => `${place} ${weekday}の天気`,
  summaryWarning: ({ kinds }) => `${kinds}が発表中。`,
  summarySky: ({ sky, temperature }) => `${sky}、${temperature}。`,
  summaryFall: ({ what, isLikely, hours, chance }) =>
    `${maybe`${hours}は`}${FALLS[what]}の${isLikely ? '見込み' : '可能性'}${maybe`（${chance}）`}。`,
  summaryWind: ({ force, speed }) => `風力${force}（${speed}）。`,
};

export const suggestions: Suggestions = {
  andTomorrow: 'じゃあ明日は？',
  andWeekend: 'じゃあ週末は？',
  andWind: 'じゃあ風は？',
  rain: '雨は降る？',
  temperature: '気温は何度？',
  clothes: '何を着ればいい？',
  sunscreen: '日焼け止めはいる？',
  rainStops: '雨はいつやむ？',
  umbrellaToday: '今日、傘はいる？',
  weatherTomorrow: '明日の天気は？',
  weatherWeekend: '週末の天気は？',
  frostTonight: '今夜、霜は降りる？',
  windToday: '今日は風が強い？',
  bestDayOut: '散歩に一番いい日は？',
  warnings: '警報は出ている？',
};
