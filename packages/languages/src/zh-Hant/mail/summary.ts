import type { SummaryMailPhrases } from '../../en/mail/summary';

export const summaryMail: SummaryMailPhrases = {
  temperature: '氣溫',
  rain: '降雨',
  wind: '風力',
  open: '查看逐時預報',
  credit: (source) => `氣象資料：${source}`,
  change: '變更摘要設定',
  unsubscribe: '取消訂閱',
  confirmStop: '要停止接收每日天氣郵件嗎？',
  stopped: '你不會再收到天氣摘要郵件。',
  brokenLink: '這個連結不完整。你也可以在 App 中關閉郵件。',
};
