import type { ChatPhrases } from '../../en/interface/chat';

export const chat: ChatPhrases = {
  title: '물어보기',
  askBar: '날씨를 물어보세요',
  forecastFrom: (when) => `${when} 기준 예보`,
  welcome: '무엇이 궁금하세요?',
  scope: '비, 바람, 옷차림, 외출하기 좋은 시간까지. 이 지역도, 다른 도시도 물어보세요.',
  conversation: '대화',
  question: '질문',
  placeholder: '평소 쓰는 말로 물어보세요',
  send: '보내기',
  startOver: '새 대화',
  suggestions: '추천 질문',
  answering: '예보 확인 중',
  busy: '요청이 많습니다. 잠시 후 다시 시도하세요.',
  measures: { precipProb: '강수확률', precipMm: '강수량', tempC: '기온', windKmh: '풍속', uvIndex: '자외선 지수' },
  upTo: (value) => `최고 ${value}`,
};
