import type { SunPhrases } from '../../en/interface/sun';

export const sun: SunPhrases = {
  uvIndex: '紫外线指数',
  peakToday: (index) => `今天最高${index}`,
  peakTomorrow: (index) => `明天最高${index}`,
  missing: '本次预报未提供。',
  title: '日出日落',
  sunrise: '日出',
  sunset: '日落',
  polar: { day: '极昼，今天太阳不落。', night: '极夜，今天太阳不升起。' },
};
