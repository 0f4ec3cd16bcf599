import type { ChatPhrases } from '../../en/interface/chat';

export const chat: ChatPhrases = {
  title: '問天氣',
  askBar: '問問天氣',
  forecastFrom: (when) => `${when}的預報`,
  welcome: '想知道什麼呢？',
  scope: '會不會下雨、風大不大、該穿什麼、何時適合出門，這裡或其他城市都能問。',
  conversation: '對話',
  question: '你的問題',
  placeholder: '用你的語言發問',
  send: '傳送',
  startOver: '新對話',
  suggestions: '建議的問題',
  answering: '正在查看預報',
  busy: '系統忙碌中，請稍後再試。',
  measures: { precipProb: '降雨機率', precipMm: '降雨量', tempC: '氣溫', windKmh: '風速', uvIndex: '紫外線指數' },
  upTo: (value) => `最高${value}`,
};
