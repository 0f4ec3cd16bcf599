import type { ChatPhrases } from '../../en/interface/chat';

export const chat: ChatPhrases = {
  title: 'Zapytaj',
  askBar: 'Zapytaj o pogodę',
  forecastFrom: (when) => `prognoza z ${when}`,
  welcome: 'Co chcesz wiedzieć?',
  scope: 'Deszcz, wiatr, jak się ubrać i kiedy najlepiej wyjść – tutaj lub w dowolnym mieście.',
  conversation: 'Rozmowa',
  question: 'Twoje pytanie',
  placeholder: 'Pytaj w swoim języku',
  send: 'Wyślij',
  startOver: 'Nowa rozmowa',
  suggestions: 'Proponowane pytania',
  answering: 'Sprawdzam prognozę',
  busy: 'Duży ruch, spróbuj za chwilę.',
  measures: {
    precipProb: 'Szansa opadów',
    precipMm: 'Opady',
    tempC: 'Temperatura',
    windKmh: 'Wiatr',
    uvIndex: 'Indeks UV',
  },
  upTo: (value) => `do ${value}`,
};
