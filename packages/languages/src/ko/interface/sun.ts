import type { SunPhrases } from '../../en/interface/sun';

export const sun: SunPhrases = {
  uvIndex: '자외선 지수',
  peakToday: (index) => `오늘 최고 ${index}`,
  peakTomorrow: (index) => `내일 최고 ${index}`,
  missing: '이 예보에는 없는 정보입니다.',
  title: '일출·일몰',
  sunrise: '일출',
  sunset: '일몰',
  polar: { day: '오늘은 해가 지지 않습니다.', night: '오늘은 해가 뜨지 않습니다.' },
};
