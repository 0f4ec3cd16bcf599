import type { WarningPhrases } from '../../en/interface/warnings';

export const warnings: WarningPhrases = {
  title: '기상 특보',
  dateAndTime: (date, time) => `${date} ${time}`,
  until: (end) => `${end}까지`,
  from: (start) => `${start}부터`,
  untilFurtherNotice: '해제될 때까지',
  more: (count) => `외 ${count}건`,
  severities: { minor: '관심', moderate: '주의', severe: '경계', extreme: '심각' },
  whatToDo: '행동 요령',
  issuedBy: (issuer) => `${issuer} 발표`,
  original: '특보 원문 열기',
  none: '발효 중인 기상 특보가 없습니다.',
  notCovered: '이 지역의 기상 특보는 제공되지 않습니다. 현지 기상청에서 확인하세요.',
  missing: '기상 특보를 확인하지 못했습니다.',
  checking: '기상 특보 확인 중…',
  checkAgain: '다시 확인',
};
