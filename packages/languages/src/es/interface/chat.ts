import type { ChatPhrases } from '../../en/interface/chat';

export const chat: ChatPhrases = {
  title: 'Pregunta',
  askBar: 'Pregunta por el tiempo',
  forecastFrom: (when) => `pronóstico: ${when}`,
  welcome: '¿Qué quieres saber?',
  scope: 'Lluvia, viento, qué ponerte o la mejor hora para salir, aquí o en cualquier ciudad.',
  conversation: 'Conversación',
  question: 'Tu pregunta',
  placeholder: 'Pregunta en tu idioma',
  send: 'Enviar',
  startOver: 'Nueva conversación',
  suggestions: 'Preguntas sugeridas',
  answering: 'Consultando el pronóstico',
  busy: 'Servicio ocupado. Inténtalo en un rato.',
  measures: {
    precipProb: 'Prob. de precipitación',
    precipMm: 'Precipitación',
    tempC: 'Temperatura',
    windKmh: 'Viento',
    uvIndex: 'Índice UV',
  },
  upTo: (value) => `hasta ${value}`,
};
