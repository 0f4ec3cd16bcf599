import type { ChatPhrases } from '../../en/interface/chat';

export const chat: ChatPhrases = {
  title: 'Chiedi',
  askBar: 'Chiedi che tempo fa',
  forecastFrom: (when) => `previsioni: ${when}`,
  welcome: 'Che cosa vuoi sapere?',
  scope: 'Pioggia, vento, come vestirti o il momento migliore per uscire, qui o in qualsiasi città.',
  conversation: 'Conversazione',
  question: 'La tua domanda',
  placeholder: 'Chiedi nella tua lingua',
  send: 'Invia',
  startOver: 'Nuova conversazione',
  suggestions: 'Domande suggerite',
  answering: 'Guardo le previsioni',
  busy: 'Servizio occupato, riprova tra poco.',
  measures: {
    precipProb: 'Prob. di precipitazioni',
    precipMm: 'Precipitazioni',
    tempC: 'Temperatura',
    windKmh: 'Vento',
    uvIndex: 'Indice UV',
  },
  upTo: (value) => `fino a ${value}`,
};
