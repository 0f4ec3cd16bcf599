import type { ChatPhrases } from '../../en/interface/chat';

export const chat: ChatPhrases = {
  title: '问天气',
  askBar: '问问天气',
  forecastFrom: (when) => `预报更新于${when}`,
  welcome: '想了解什么？',
  scope: '下不下雨、风大不大、穿什么、何时出门最好，本地或其他城市都能问。',
  conversation: '对话',
  question: '你的问题',
  placeholder: '用你的语言提问',
  send: '发送',
  startOver: '新对话',
  suggestions: '推荐问题',
  answering: '正在查看预报',
  busy: '服务繁忙，请稍后再试。',
  measures: { precipProb: '降水概率', precipMm: '降水量', tempC: '气温', windKmh: '风速', uvIndex: '紫外线指数' },
  upTo: (value) => `最高${value}`,
};
