import type { WarningPhrases } from '../../en/interface/warnings';

export const warnings: WarningPhrases = {
  title: '官方预警',
  dateAndTime: (date, time) => `${date} ${time}`,
  until: (end) => `持续至${end}`,
  from: (start) => `${start}起生效`,
  untilFurtherNotice: '解除时间另行通知',
  more: (count) => `另有${count}条`,
  severities: { minor: '一般', moderate: '较重', severe: '严重', extreme: '特别严重' },
  whatToDo: '防御指南',
  issuedBy: (issuer) => `发布机构：${issuer}`,
  original: '查看预警原文',
  none: '目前没有生效的官方预警。',
  notCovered: '无法提供此地的官方预警，请查询当地气象部门。',
  missing: '暂时无法查询官方预警。',
  checking: '正在查询官方预警…',
  checkAgain: '重新查询',
};
