import type { SummaryMailPhrases } from '../../en/mail/summary';

export const summaryMail: SummaryMailPhrases = {
  temperature: '気温',
  rain: '降水',
  wind: '風力',
  open: '1時間ごとの予報を見る',
  credit: (source) => `気象データ：${source}`,
  change: 'お知らせの設定を変更',
  unsubscribe: '配信停止',
  confirmStop: '毎日の天気メールの配信を停止しますか？',
  stopped: '天気メールの配信を停止しました。',
  brokenLink: 'リンクが途中で切れています。メールの配信はアプリからも停止できます。',
};
