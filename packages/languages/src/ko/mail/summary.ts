import type { SummaryMailPhrases } from '../../en/mail/summary';

export const summaryMail: SummaryMailPhrases = {
  temperature: '기온',
  rain: '강수',
  wind: '바람',
  open: '시간별 예보 보기',
  credit: (source) => `날씨 데이터: ${source}`,
  change: '요약 설정 변경',
  unsubscribe: '수신 거부',
  confirmStop: '매일 오는 날씨 메일을 그만 받으시겠습니까?',
  stopped: '이제 날씨 요약을 이메일로 보내지 않습니다.',
  brokenLink: '링크가 완전하지 않습니다. 앱에서도 이메일 수신을 끌 수 있습니다.',
};
