import type { ForecastPhrases } from '../../en/interface/forecast';

export const forecast: ForecastPhrases = {
  changePlace: '지역 변경',
  refresh: '예보 새로고침',
  updated: (time) => `${time} 업데이트`,
  altitude: (height) => `해발 ${height}`,
  savedAt: (time) => `${time}에 저장된 예보`,
  savedOn: (date, time) => `${date} ${time}에 저장된 예보`,
  failed: '예보를 불러오지 못했습니다',
  expired: '저장된 예보의 기간이 지났습니다',

  comma: ', ',
  feelsLike: '체감',
  humidity: '습도',
  wind: '바람',
  gusts: '돌풍',
  precipitation: '강수량',
  high: '최고 기온',
  low: '최저 기온',
  chance: '강수확률',
  force: '풍력',

  week: '주간 예보',
  shortToday: '오늘',
  restOfToday: '오늘 남은 시간',
  hours: '시간별 예보',
  noHours: '이날은 시간별 예보가 없습니다.',
  dry: '강수 없음',
  allDay: '종일',
  mainly: (condition, span) => `${condition}, 주로 ${span}`,

  nextTwoHours: '앞으로 2시간',
  now: '지금',
  staysDry: '앞으로 2시간 동안 비 소식이 없습니다.',
  minutes: { other: '#분' },
  rain: {
    name: '비',
    starts: (minutes) => `약 ${minutes} 후 비가 시작됩니다.`,
    stops: (minutes) => `약 ${minutes} 후 비가 그칩니다.`,
    continues: '앞으로 2시간 동안 비가 이어집니다.',
  },
  snow: {
    name: '눈',
    starts: (minutes) => `약 ${minutes} 후 눈이 시작됩니다.`,
    stops: (minutes) => `약 ${minutes} 후 눈이 그칩니다.`,
    continues: '앞으로 2시간 동안 눈이 이어집니다.',
  },
  rainSoonMissing: '지금은 2시간 강수 예보를 가져올 수 없습니다.',

  hazards: '주의할 날씨',
  notOfficial: '예보에 따른 안내이며 공식 특보가 아닙니다.',

  source: '날씨 데이터:',
  derived: '일별 수치와 아이콘은 시간별 데이터로 계산합니다.',
};
