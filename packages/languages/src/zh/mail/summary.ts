import type { SummaryMailPhrases } from '../../en/mail/summary';

export const summaryMail: SummaryMailPhrases = {
  temperature: '气温',
  rain: '降水',
  wind: '风力',
  open: '查看逐小时预报',
  credit: (source) => `天气数据：${source}`,
  change: '更改简报设置',
  unsubscribe: '退订',
  confirmStop: '不再接收每日天气邮件？',
  stopped: '你将不再收到天气简报邮件。',
  brokenLink: '链接不完整。你也可以在应用中关闭邮件。',
};
