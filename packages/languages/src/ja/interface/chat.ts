import type { ChatPhrases } from '../../en/interface/chat';

export const chat: ChatPhrases = {
  title: '質問する',
  askBar: '天気について質問',
  forecastFrom: (when) => `${when}時点の予報`,
  welcome: '何をお調べしますか？',
  scope: '雨や風、服装、お出かけに良い時間など。この地点でも、ほかの街でもお答えします。',
  conversation: '会話',
  question: '質問',
  placeholder: 'いつもの言葉でどうぞ',
  send: '送信',
  startOver: '新しい会話',
  suggestions: '質問の候補',
  answering: '予報を確認しています',
  busy: '混み合っています。少し待ってからお試しください。',
  measures: { precipProb: '降水確率', precipMm: '降水量', tempC: '気温', windKmh: '風速', uvIndex: 'UV指数' },
  upTo: (value) => `最高${value}`,
};
