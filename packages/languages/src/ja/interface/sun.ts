import type { SunPhrases } from '../../en/interface/sun';

export const sun: SunPhrases = {
  uvIndex: 'UV指数',
  peakToday: (index) => `今日は最大${index}`,
  peakTomorrow: (index) => `明日は最大${index}`,
  missing: 'この予報には含まれていません。',
  title: '日の出・日の入り',
  sunrise: '日の出',
  sunset: '日の入り',
  polar: { day: '今日は白夜で、日が沈みません。', night: '今日は極夜で、日が昇りません。' },
};
