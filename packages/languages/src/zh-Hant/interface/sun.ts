import type { SunPhrases } from '../../en/interface/sun';

export const sun: SunPhrases = {
  uvIndex: '紫外線指數',
  peakToday: (index) => `今天最高${index}`,
  peakTomorrow: (index) => `明天最高${index}`,
  missing: '這份預報未提供。',
  title: '日出日落',
  sunrise: '日出',
  sunset: '日落',
  polar: { day: '今天是永晝，太陽不會落下。', night: '今天是永夜，太陽不會升起。' },
};
