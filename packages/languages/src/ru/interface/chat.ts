import type { ChatPhrases } from '../../en/interface/chat';

export const chat: ChatPhrases = {
  title: 'Спросить',
  askBar: 'Спросите о погоде',
  forecastFrom: (when) => `прогноз от ${when}`,
  welcome: 'Что вы хотите узнать?',
  scope: 'Дождь, ветер, что надеть и когда лучше выйти — здесь или в любом городе.',
  conversation: 'Разговор',
  question: 'Ваш вопрос',
  placeholder: 'Спросите на своём языке',
  send: 'Отправить',
  startOver: 'Новый разговор',
  suggestions: 'Примеры вопросов',
  answering: 'Смотрю прогноз',
  busy: 'Сервис занят, повторите чуть позже.',
  measures: {
    precipProb: 'Вероятность осадков',
    precipMm: 'Осадки',
    tempC: 'Температура',
    windKmh: 'Ветер',
    uvIndex: 'УФ-индекс',
  },
  upTo: (value) => `до ${value}`,
};
