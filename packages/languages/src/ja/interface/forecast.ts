import type { ForecastPhrases } from '../../en/interface/forecast';

export const forecast: ForecastPhrases = {
  changePlace: '地点を変更',
  refresh: '予報を更新',
  updated: (time) => `${time}更新`,
  altitude: (height) => `標高${height}`,
  savedAt: (time) => `${time}に保存した予報`,
  savedOn: (date, time) => `${date} ${time}に保存した予報`,
  failed: '予報を読み込めませんでした',
  expired: '保存した予報の期間が過ぎました',

  comma: '、',
  feelsLike: '体感',
  humidity: '湿度',
  wind: '風',
  gusts: '瞬間風速',
  precipitation: '降水量',
  high: '最高気温',
  low: '最低気温',
  chance: '降水確率',
  force: '風力',

  week: '週間予報',
  shortToday: '今日',
  restOfToday: '今日このあと',
  hours: '1時間ごとの予報',
  noHours: 'この日の1時間ごとの予報はありません。',
  dry: '降水なし',
  allDay: '終日',
  mainly: (condition, span) => `${condition}（主に${span}）`,

  nextTwoHours: 'この先2時間',
  now: '現在',
  staysDry: 'この先2時間は降らない見込みです。',
  minutes: { other: '#分' },
  rain: {
    name: '雨',
    starts: (minutes) => `約${minutes}後に雨が降り始めます。`,
    stops: (minutes) => `約${minutes}後に雨がやみます。`,
    continues: 'この先2時間は雨が続きます。',
  },
  snow: {
    name: '雪',
    starts: (minutes) => `約${minutes}後に雪が降り始めます。`,
    stops: (minutes) => `約${minutes}後に雪がやみます。`,
    continues: 'この先2時間は雪が続きます。',
  },
  rainSoonMissing: '現在、2時間先までの降水予報を取得できません。',

  hazards: '気をつけたい天気',
  notOfficial: '予報に基づく情報で、公式の警報ではありません。',

  source: '気象データ：',
  derived: '日ごとの数値と天気マークは、1時間ごとのデータから算出しています。',
};
