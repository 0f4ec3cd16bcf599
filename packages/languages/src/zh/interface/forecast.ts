import type { ForecastPhrases } from '../../en/interface/forecast';

export const forecast: ForecastPhrases = {
  changePlace: '切换地点',
  refresh: '刷新预报',
  updated: (time) => `${time}更新`,
  altitude: (height) => `海拔${height}`,
  savedAt: (time) => `预报保存于${time}`,
  savedOn: (date, time) => `预报保存于${date} ${time}`,
  failed: '无法加载天气预报',
  expired: '已保存的预报已过期',

  comma: '，',
  feelsLike: '体感',
  humidity: '湿度',
  wind: '风力',
  gusts: '阵风',
  precipitation: '降水',
  high: '最高',
  low: '最低',
  chance: '降水概率',
  force: '风力等级',

  week: '7天预报',
  shortToday: '今天',
  restOfToday: '今天剩余时段',
  hours: '逐小时预报',
  noHours: '这一天没有逐小时预报。',
  dry: '无降水',
  allDay: '全天',
  mainly: (condition, span) => `${condition}，集中在${span}`,

  nextTwoHours: '未来两小时',
  now: '现在',
  staysDry: '未来两小时无降水。',
  minutes: { other: '#分钟' },
  rain: {
    name: '有雨',
    starts: (minutes) => `约${minutes}后开始下雨。`,
    stops: (minutes) => `约${minutes}后雨停。`,
    continues: '未来两小时持续有雨。',
  },
  snow: {
    name: '有雪',
    starts: (minutes) => `约${minutes}后开始下雪。`,
    stops: (minutes) => `约${minutes}后雪停。`,
    continues: '未来两小时持续有雪。',
  },
  rainSoonMissing: '暂时无法获取两小时降水预报。',

  hazards: '天气提示',
  notOfficial: '根据预报得出，并非官方预警。',

  source: '天气数据：',
  derived: '每日数值和图标由其逐小时数据计算得出。',
};
