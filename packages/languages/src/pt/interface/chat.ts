import type { ChatPhrases } from '../../en/interface/chat';

export const chat: ChatPhrases = {
  title: 'Perguntar',
  askBar: 'Pergunte sobre o tempo',
  forecastFrom: (when) => `previsão: ${when}`,
  welcome: 'O que você quer saber?',
  scope: 'Chuva, vento, o que vestir ou a melhor hora para sair, aqui ou em qualquer cidade.',
  conversation: 'Conversa',
  question: 'Sua pergunta',
  placeholder: 'Pergunte no seu idioma',
  send: 'Enviar',
  startOver: 'Nova conversa',
  suggestions: 'Sugestões de perguntas',
  answering: 'Consultando a previsão',
  busy: 'Serviço ocupado, tente daqui a pouco.',
  measures: {
    precipProb: 'Chance de precipitação',
    precipMm: 'Precipitação',
    tempC: 'Temperatura',
    windKmh: 'Vento',
    uvIndex: 'Índice UV',
  },
  upTo: (value) => `até ${value}`,
};
