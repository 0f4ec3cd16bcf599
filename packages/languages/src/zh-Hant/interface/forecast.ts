import type { ForecastPhrases } from '../../en/interface/forecast';

export const forecast: ForecastPhrases = {
  changePlace: '切換地點',
  refresh: '重新整理預報',
  updated: (time) => `${time}更新`,
  altitude: (height) => `海拔${height}`,
  savedAt: (time) => `${time}儲存的預報`,
  savedOn: (date, time) => `${date} ${time}儲存的預報`,
  failed: '無法載入天氣預報',
  expired: '儲存的預報已過期',

  comma: '，',
  feelsLike: '體感',
  humidity: '濕度',
  wind: '風力',
  gusts: '陣風',
  precipitation: '降雨量',
  high: '最高溫',
  low: '最低溫',
  chance: '降雨機率',
  force: '蒲福風級',

  week: '一週預報',
  shortToday: '今天',
  restOfToday: '今天接下來',
  hours: '逐時預報',
  noHours: '這一天沒有逐時預報。',
  dry: '無降雨',
  allDay: '整天',
  mainly: (condition, span) => `${condition}，集中在${span}`,

  nextTwoHours: '未來兩小時',
  now: '現在',
  staysDry: '未來兩小時不會下雨。',
  minutes: { other: '#分鐘' },
  rain: {
    name: '降雨',
    starts: (minutes) => `約${minutes}後開始下雨。`,
    stops: (minutes) => `雨約${minutes}後會停。`,
    continues: '未來兩小時持續下雨。',
  },
  snow: {
    name: '降雪',
    starts: (minutes) => `約${minutes}後開始下雪。`,
    stops: (minutes) => `雪約${minutes}後會停。`,
    continues: '未來兩小時持續下雪。',
  },
  rainSoonMissing: '目前無法取得兩小時降雨預報。',

  hazards: '天氣提醒',
  notOfficial: '依據預報整理，並非官方警特報。',

  source: '氣象資料：',
  derived: '每日數值和圖示由其逐時資料計算而得。',
};
