import type { WarningPhrases } from '../../en/interface/warnings';

export const warnings: WarningPhrases = {
  title: '官方警特報',
  dateAndTime: (date, time) => `${date} ${time}`,
  until: (end) => `持續至${end}`,
  from: (start) => `${start}起生效`,
  untilFurtherNotice: '直到另行通知',
  more: (count) => `還有${count}則`,
  severities: { minor: '輕微', moderate: '中等', severe: '嚴重', extreme: '極嚴重' },
  whatToDo: '防範措施',
  issuedBy: (issuer) => `發布單位：${issuer}`,
  original: '查看警特報原文',
  none: '目前沒有生效中的官方警特報。',
  notCovered: '無法提供這個地點的官方警特報，請查詢當地氣象單位。',
  missing: '目前無法查詢官方警特報。',
  checking: '正在查詢官方警特報…',
  checkAgain: '重新查詢',
};
