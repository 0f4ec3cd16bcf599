import type { WarningPhrases } from '../../en/interface/warnings';

export const warnings: WarningPhrases = {
  title: '警報・注意報',
  dateAndTime: (date, time) => `${date} ${time}`,
  until: (end) => `${end}まで`,
  from: (start) => `${start}から`,
  untilFurtherNotice: '解除されるまで',
  more: (count) => `ほか${count}件`,
  severities: { minor: '留意', moderate: '注意', severe: '警戒', extreme: '厳重警戒' },
  whatToDo: 'とるべき行動',
  issuedBy: (issuer) => `発表：${issuer}`,
  original: '警報の原文を開く',
  none: '発表中の警報・注意報はありません。',
  notCovered: 'この地点の警報・注意報には対応していません。現地の気象機関の情報をご確認ください。',
  missing: '警報・注意報を確認できませんでした。',
  checking: '警報・注意報を確認中…',
  checkAgain: 'もう一度確認',
};
